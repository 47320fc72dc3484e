import catalogueData from '@deck/data/catalogue.json' with { type: 'json' }
import { createCatalogue, type CatalogueData } from '@deck/domain/cards'

export const bundledCatalogue = createCatalogue(catalogueData as unknown as CatalogueData)
