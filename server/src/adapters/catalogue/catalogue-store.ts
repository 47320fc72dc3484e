import { createCatalogue, type Catalogue, type CatalogueData, type Printing } from '@deck/domain/cards'
import { sql } from 'kysely'
import type { CatalogueSource } from '../../features/catalogue/catalogue-source.ts'
import { adoptScripts } from '../../features/catalogue/adopt-scripts.ts'
import type { CatalogueRows } from '../../features/catalogue/catalogue-diff.ts'
import type { SkippedRow } from '../../features/content/skipped-row.ts'
import { computeContentVersion } from '../../features/content/content-version.ts'
import { createContentCache } from '../content/content-cache.ts'
import { runBundledImport, upsertRows } from '../content/content-import.ts'
import type { Database } from '../database/schema.ts'

const RELEASE_ORDER = sql`released_at, is_promo, code COLLATE "C"`

function omitEditedColumns<Row extends { editedColumns: string[] }>({ editedColumns, ...row }: Row) {
  return row
}

function createRowMatcher(
  rows: { tableName: string; rowKey: string }[],
): (table: keyof CatalogueRows, key: string) => boolean {
  const paths = new Set(rows.map(({ tableName, rowKey }) => `${tableName}/${rowKey}`))
  return (table, key) => paths.has(`${table}/${key}`)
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

  const { imageUrlTemplate } = await db.selectFrom('catalogueSettings').selectAll().executeTakeFirstOrThrow()

  const cardIds = new Set(cardRows.map(({ id }) => id))
  const content = {
    expansions: expansionRows.map(omitEditedColumns),
    cards: cardRows.map(omitEditedColumns),
    printings: printingRows.filter(({ baseId }) => cardIds.has(baseId)).map(omitEditedColumns),
    imageUrlTemplate: imageUrlTemplate ?? undefined,
  }
  return createCatalogue({ version: computeContentVersion(content), ...content })
}

/** Adds and updates rows, and deletes none, because players' decks reference them. Call inside `runImport`. */
export async function writeCatalogue(
  transaction: Database,
  { expansions, cards, printings }: CatalogueRows,
): Promise<SkippedRow[]> {
  const tombstones = await transaction.selectFrom('contentTombstones').select(['tableName', 'rowKey']).execute()
  const isDeleted = createRowMatcher(tombstones)
  const isOrphan = ({ baseId, setCode }: Printing) => isDeleted('cards', baseId) || isDeleted('expansions', setCode)
  const reason = 'an operator deleted its card or expansion'

  return [
    ...(await upsertRows(transaction, 'expansions', 'code', expansions)),
    ...(await upsertRows(transaction, 'cards', 'id', cards)),
    ...(await upsertRows(
      transaction,
      'printings',
      'id',
      printings.filter((printing) => !isOrphan(printing)),
    )),
    ...printings.filter(isOrphan).map(({ id }) => ({ table: 'printings', key: id, reason, isDeleted: true })),
  ]
}

/** Omits the rows that an operator imported, except that their cards gain the scripts of `bundled`. */
async function preserveOperatorImports(transaction: Database, bundled: CatalogueRows): Promise<CatalogueRows> {
  const isImported = createRowMatcher(await transaction.selectFrom('operatorImportedRows').selectAll().execute())
  const cardRows = await transaction.selectFrom('cards').selectAll().execute()
  const importedCards = new Map(
    cardRows.filter(({ id }) => isImported('cards', id)).map((row) => [row.id, omitEditedColumns(row)]),
  )
  return {
    expansions: bundled.expansions.filter(({ code }) => !isImported('expansions', code)),
    cards: bundled.cards.map((card) => {
      const importedCard = importedCards.get(card.id)
      return importedCard ? adoptScripts(importedCard, card) : card
    }),
    printings: bundled.printings.filter(({ id }) => !isImported('printings', id)),
  }
}

export function importBundledCatalogue(db: Database, catalogue: CatalogueData): Promise<SkippedRow[]> {
  return runBundledImport(db, { name: 'catalogue', version: catalogue.version }, async (transaction) => {
    const skippedRows = await writeCatalogue(transaction, await preserveOperatorImports(transaction, catalogue))
    await sql`ANALYZE expansions, cards (id), printings`.execute(transaction)
    return skippedRows
  })
}

export function createCatalogueSource(db: Database): CatalogueSource {
  return { getCatalogue: createContentCache(db, 'catalogue', readCatalogue) }
}
