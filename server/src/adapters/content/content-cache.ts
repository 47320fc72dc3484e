import { memoize } from 'es-toolkit'
import { sql } from 'kysely'
import { createBatchedLookup } from '../database/batched-lookup.ts'
import { defineQuery } from '../database/define-query.ts'
import type { Database } from '../database/schema.ts'
import type { ContentName } from './tables.ts'

const selectRevisions = defineQuery(
  (_db, { names }: { names: readonly ContentName[] }) => sql<{ id: ContentName; revision: string }>`
    SELECT name AS id, revision FROM content_revisions WHERE name = ANY (${names})`,
)

const getRevisionLookup = memoize((db: Database) =>
  createBatchedLookup((names: readonly ContentName[]) => selectRevisions(db, { names })),
)

/**
 * Returns a getter that reads the revision of `name` on every call, and calls `loadValue` only when a trigger has
 * changed it. Concurrent callers share one load.
 */
export function createRevisionCache<Value>(
  db: Database,
  name: ContentName,
  loadValue: () => Promise<Value>,
): () => Promise<Value> {
  let entry: { revision: string | undefined; value: Promise<Value> } | undefined

  function discardEntry(error: unknown): never {
    entry = undefined
    throw error
  }

  return async () => {
    const revision = (await getRevisionLookup(db)(name))?.revision
    if (!entry || entry.revision !== revision) entry = { revision, value: loadValue().catch(discardEntry) }
    return entry.value
  }
}

/** A revision cache that reads from one snapshot, and returns the same object until its `version` changes. */
export function createContentCache<Content extends { version: string }>(
  db: Database,
  name: ContentName,
  readContent: (snapshot: Database) => Promise<Content>,
): () => Promise<Content> {
  let lastContent: Content | undefined
  return createRevisionCache(db, name, async () => {
    const content = await db.transaction().setIsolationLevel('repeatable read').execute(readContent)
    if (!lastContent || lastContent.version !== content.version) lastContent = content
    return lastContent
  })
}
