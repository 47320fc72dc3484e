import type { Meta } from '@deck/domain/meta'

export interface MetaSource {
  /** Resolves to the current tier list. The object is the same until `version` changes. */
  getMeta(): Promise<Meta>
}
