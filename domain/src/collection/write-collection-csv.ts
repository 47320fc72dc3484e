import Papa from 'papaparse'
import type { Catalogue } from '../cards/index.ts'
import type { Collection } from './collection.ts'

const FIELDS = ['Id', 'CardName', 'NumberOwned', 'Expansion', 'Rarity']

/** The byte-order mark makes Excel read UTF-8, and `escapeFormulae` keeps a cell from running as a formula. */
export function writeCollectionCsv(collection: Collection, catalogue: Catalogue): string {
  const data = catalogue.printings
    .filter(({ id }) => collection[id])
    .map(({ id, setCode, number, rarity }) => [
      `${setCode}-${number}`,
      catalogue.findCard(id)?.name,
      collection[id],
      setCode,
      rarity,
    ])
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields: FIELDS, data }, { escapeFormulae: true })
}
