import type { KnownArchetype } from '@deck/analysis/archetypes'
import { rankArchetypes, summarizeRecord, type Archetype, type Meta } from '@deck/domain/meta'
import { sql, type Selectable } from 'kysely'
import { computeContentVersion } from '../../features/content/content-version.ts'
import type { SkippedRow } from '../../features/content/skipped-row.ts'
import type { MetaSource } from '../../features/meta/meta-source.ts'
import { createContentCache } from '../content/content-cache.ts'
import { runBundledImport, upsertRows } from '../content/content-import.ts'
import type { ContentRows, ContentTables } from '../content/tables.ts'
import type { Database } from '../database/schema.ts'

function convertToArchetype({ editedColumns, isListed, ...row }: Selectable<ContentTables['archetypes']>): Archetype {
  return {
    ...row,
    ...summarizeRecord(row),
    // `decklist` and `keyCardIds` diverge when an operator edits one and an import updates the other.
    keyCardIds: [...new Set(row.keyCardIds)].filter((id) => row.decklist.some(({ cardId }) => cardId === id)),
    updatedAt: row.updatedAt.toISOString(),
  }
}

function convertToRow({ winRate, range, matchCount, ...archetype }: Archetype): ContentRows['archetypes'] {
  return { ...archetype, isListed: true, updatedAt: new Date(archetype.updatedAt) }
}

export async function readMeta(db: Database): Promise<Meta> {
  const { id, editedColumns, ...results } = await db.selectFrom('metaResults').selectAll().executeTakeFirstOrThrow()
  const rows = await db.selectFrom('archetypes').selectAll().where('isListed', '=', true).execute()
  const content = { ...results, archetypes: rankArchetypes(rows.map(convertToArchetype)) }
  return { version: computeContentVersion(content), ...content }
}

/** Returns every stored archetype, listed or not, and those that an operator deleted. */
export async function listKnownArchetypes(db: Database): Promise<KnownArchetype[]> {
  const { rows } = await sql<KnownArchetype>`
    SELECT id, name, decklist, key_card_ids, strategy,
      CASE WHEN edited_columns = '{}' THEN 'unedited' ELSE 'edited' END AS state
    FROM archetypes
    UNION ALL
    SELECT id, name, decklist, key_card_ids, strategy, 'deleted'
    FROM (SELECT (jsonb_populate_record(NULL::archetypes, deleted_row)).* FROM content_tombstones WHERE table_name = 'archetypes') AS deleted
  `.execute(db)
  return rows
}

/** Replaces the tier list, except for what an operator edited. Call inside `runImport`. */
export async function writeMeta(
  transaction: Database,
  { archetypes, ...results }: Omit<Meta, 'version'>,
): Promise<SkippedRow[]> {
  // An edited archetype that `archetypes` omits cannot be deleted. It keeps its edits, but no record, until it returns.
  await transaction
    .updateTable('archetypes')
    .set({ isListed: false, wins: 0, losses: 0, ties: 0, share: 0, trend: null })
    .execute()
  const skippedRows = [
    ...(await upsertRows(transaction, 'metaResults', 'id', [{ id: 1, ...results }])),
    ...(await upsertRows(transaction, 'archetypes', 'id', archetypes.map(convertToRow))),
  ]
  await transaction.deleteFrom('archetypes').where('isListed', '=', false).execute()
  return skippedRows
}

/** Keeps a stored tier list whose results are newer than the bundled results. */
export function importBundledMeta(db: Database, { version, ...meta }: Meta): Promise<SkippedRow[]> {
  return runBundledImport(db, { name: 'meta', version }, async (transaction) => {
    const stored = await transaction.selectFrom('metaResults').select('lastResultDate').executeTakeFirst()
    return stored && stored.lastResultDate > meta.lastResultDate ? [] : writeMeta(transaction, meta)
  })
}

export function createMetaSource(db: Database): MetaSource {
  return { getMeta: createContentCache(db, 'meta', readMeta) }
}
