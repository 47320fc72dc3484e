import type { Collection } from '@deck/domain/collection'

export interface CollectionTables {
  collections: { userId: string; copies: Collection; revision: number }
}
