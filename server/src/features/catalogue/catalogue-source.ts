import type { Catalogue } from '@deck/domain/cards'

export interface CatalogueSource {
  /** Resolves to the current catalogue. The object is the same until `version` changes. */
  getCatalogue(): Promise<Catalogue>
}
