import { createCatalogue, type Catalogue, type CatalogueData } from '@deck/domain/cards'
import { sql } from 'kysely'
import type { CatalogueSource } from '../../features/catalogue/catalogue-source.ts'
import { computeContentVersion } from '../../features/content/content-version.ts'
import { createContentCache } from '../content/content-cache.ts'
import { runBundledImport, upsertRows } from '../content/content-import.ts'
import type { Database } from '../database/schema.ts'

const RELEASE_ORDER = sql`released_at, is_promo, code COLLATE "C"`

function omitEditedColumns<Row extends { editedColumns: string[] }>({ editedColumns, ...row }: Row) {
  return row
}

/** Cards are ordered by the printing with the same id. A card without that printing is omitted, with its reprints. */
export async function readCatalogue(db: Database): Promise<Catalogue> {
  const expansionRows = await db.selectFrom('expansions').selectAll().orderBy(RELEASE_ORDER).execute()
  const orderedPrintings = db
    .selectFrom('printings')
    .innerJoin('expansions', 'expansions.code', 'printings.setCode')
    .orderBy(RELEASE_ORDER)
    .orderBy('printings.number')
  const printingRows = await orderedPrintings.selectAll('printings').execute()
  const cardRows = await orderedPrintings
    .innerJoin('cards', 'cards.id', 'printings.id')
    .whereRef('printings.baseId', '=', 'printings.id')
    .selectAll('cards')
    .execute()

  const cardIds = new Set(cardRows.map(({ id }) => id))
  const content = {
    expansions: expansionRows.map(omitEditedColumns),
    cards: cardRows.map(omitEditedColumns),
    printings: printingRows.filter(({ baseId }) => cardIds.has(baseId)).map(omitEditedColumns),
  }
  return createCatalogue({ version: computeContentVersion(content), ...content })
}

/** Adds and updates rows, and deletes none, because players' decks reference them. Call inside `runImport`. */
export async function writeCatalogue(
  transaction: Database,
  { expansions, cards, printings }: Omit<CatalogueData, 'version'>,
): Promise<void> {
  await upsertRows(transaction, 'expansions', 'code', expansions)
  await upsertRows(transaction, 'cards', 'id', cards)

  // A new printing may reference a card or expansion that an operator deleted.
  const tombstones = await transaction.selectFrom('contentTombstones').selectAll().execute()
  const deletedKeys = new Set(tombstones.map(({ tableName, rowKey }) => `${tableName}/${rowKey}`))
  const importablePrintings = printings.filter(
    ({ baseId, setCode }) => !deletedKeys.has(`cards/${baseId}`) && !deletedKeys.has(`expansions/${setCode}`),
  )
  await upsertRows(transaction, 'printings', 'id', importablePrintings)
}

export function importBundledCatalogue(db: Database, catalogue: CatalogueData): Promise<void> {
  return runBundledImport(db, { name: 'catalogue', version: catalogue.version }, async (transaction) => {
    await writeCatalogue(transaction, catalogue)
    await sql`ANALYZE expansions, cards (id), printings`.execute(transaction)
  })
}

export function createCatalogueSource(db: Database): CatalogueSource {
  return { getCatalogue: createContentCache(db, 'catalogue', readCatalogue) }
}
