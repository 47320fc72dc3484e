import { rankArchetypes, summarizeRecord, type Archetype, type Meta } from '@deck/domain/meta'
import type { Selectable } from 'kysely'
import { computeContentVersion } from '../../features/content/content-version.ts'
import type { MetaSource } from '../../features/meta/meta-source.ts'
import { createContentCache } from '../content/content-cache.ts'
import { runBundledImport, upsertRows } from '../content/content-import.ts'
import type { ContentRows, ContentTables } from '../content/tables.ts'
import type { Database } from '../database/schema.ts'

function convertToArchetype({ editedColumns, ...row }: Selectable<ContentTables['archetypes']>): Archetype {
  return {
    ...row,
    ...summarizeRecord(row),
    // `decklist` and `keyCardIds` diverge when an operator edits one and an import updates the other.
    keyCardIds: [...new Set(row.keyCardIds)].filter((id) => row.decklist.some(({ cardId }) => cardId === id)),
    updatedAt: row.updatedAt.toISOString(),
  }
}

function convertToRow({ winRate, range, matchCount, ...archetype }: Archetype): ContentRows['archetypes'] {
  return { ...archetype, updatedAt: new Date(archetype.updatedAt) }
}

export async function readMeta(db: Database): Promise<Meta> {
  const { id, editedColumns, ...results } = await db.selectFrom('metaResults').selectAll().executeTakeFirstOrThrow()
  const rows = await db.selectFrom('archetypes').selectAll().execute()
  const content = { ...results, archetypes: rankArchetypes(rows.map(convertToArchetype)) }
  return { version: computeContentVersion(content), ...content }
}

/** Replaces the tier list, except for what an operator edited. Call inside `runImport`. */
export async function writeMeta(
  transaction: Database,
  { archetypes, ...results }: Omit<Meta, 'version'>,
): Promise<void> {
  await upsertRows(transaction, 'metaResults', 'id', [{ id: 1, ...results }])
  await upsertRows(transaction, 'archetypes', 'id', archetypes.map(convertToRow))
  const importedIds = archetypes.map(({ id }) => id)
  await transaction
    .deleteFrom('archetypes')
    .where((builder) => builder.not(builder('id', '=', builder.fn.any(builder.val(importedIds)))))
    .execute()
}

/** Keeps a stored tier list whose results are newer than the bundled results. */
export function importBundledMeta(db: Database, { version, ...meta }: Meta): Promise<void> {
  return runBundledImport(db, { name: 'meta', version }, async (transaction) => {
    const stored = await transaction.selectFrom('metaResults').select('lastResultDate').executeTakeFirst()
    if (!stored || stored.lastResultDate <= meta.lastResultDate) await writeMeta(transaction, meta)
  })
}

export function createMetaSource(db: Database): MetaSource {
  return { getMeta: createContentCache(db, 'meta', readMeta) }
}
