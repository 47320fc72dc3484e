import { getCollection, patchCollection } from '@deck/contract/collection'
import { MAX_COLLECTION_ENTRIES, mergeCollection, type Collection } from '@deck/domain/collection'
import { Refusal } from '../../http/refusal.ts'
import type { Router } from '../../http/router.ts'

export interface CollectionStore {
  /** `copies` is null when the revision equals `knownRevision`. Revision 0 precedes the first change. */
  readCollection(userId: string, knownRevision?: number): Promise<{ revision: number; copies: Collection | null }>
  /** Replaces the collection atomically, and resolves to its new revision. */
  updateCollection(userId: string, update: (copies: Collection) => Collection): Promise<number>
}

export interface CollectionDependencies {
  collections: CollectionStore
}

export function addCollectionRoutes(router: Router, { collections }: CollectionDependencies): void {
  router.addEndpoint(getCollection, ({ userId, query }) => collections.readCollection(userId, query.knownRevision))

  router.addEndpoint(patchCollection, async ({ userId, body }) => {
    const revision = await collections.updateCollection(userId, (copies) => {
      const mergedCopies = mergeCollection(copies, body.copies)
      if (Object.keys(mergedCopies).length > MAX_COLLECTION_ENTRIES) throw new Refusal('collection_limit_reached')
      return mergedCopies
    })
    return { revision }
  })
}
