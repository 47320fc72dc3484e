import catalogueData from '@deck/data/catalogue.json' with { type: 'json' }
import { createCatalogue } from '../../src/cards/index.ts'

export const catalogue = createCatalogue(catalogueData)

/** Converts `{ 'A1-001': 2 }` to deck entries. */
export function createEntries(countsByCardId) {
  return Object.entries(countsByCardId).map(([cardId, count]) => ({ cardId, count }))
}
