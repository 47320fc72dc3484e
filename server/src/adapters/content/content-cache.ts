import type { Database } from '../database/schema.ts'
import type { ContentName } from './tables.ts'

/**
 * Returns a getter that reads the revision of `name` on every call, and calls `readContent` only when a trigger has
 * changed it. Concurrent callers share one read.
 */
export function createContentCache<Content extends { version: string }>(
  db: Database,
  name: ContentName,
  readContent: (snapshot: Database) => Promise<Content>,
): () => Promise<Content> {
  let entry: { revision: string; content: Promise<Content> } | undefined
  let lastContent: Content | undefined

  async function reloadContent(): Promise<Content> {
    try {
      const content = await db.transaction().setIsolationLevel('repeatable read').execute(readContent)
      if (!lastContent || lastContent.version !== content.version) lastContent = content
      return lastContent
    } catch (error) {
      entry = undefined
      throw error
    }
  }

  return async () => {
    const { revision } = await db
      .selectFrom('contentRevisions')
      .select('revision')
      .where('name', '=', name)
      .executeTakeFirstOrThrow()
    if (entry?.revision !== revision) entry = { revision, content: reloadContent() }
    return entry.content
  }
}
