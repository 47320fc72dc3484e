import catalogueData from '@deck/data/catalogue.json'
import { createCatalogue, type Catalogue, type CatalogueData } from '@deck/domain/cards'
import { createContext, use } from 'react'

export const bundledCatalogue = createCatalogue(catalogueData as unknown as CatalogueData)

export const CatalogueContext = createContext<Catalogue>(bundledCatalogue)

/** Returns the newest catalogue on the device. Its identity changes only when a new version arrives. */
export function useCatalogue(): Catalogue {
  return use(CatalogueContext)
}
