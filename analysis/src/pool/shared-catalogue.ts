import { randomUUID } from 'node:crypto'
import { createCatalogue, memoizeByCatalogue, type Catalogue, type CatalogueData } from '@deck/domain/cards'

/** A catalogue as JSON in shared memory, so that passing it to a worker thread with every task copies nothing. */
export interface SharedCatalogue {
  id: string
  json: SharedArrayBuffer
}

export const shareCatalogue = memoizeByCatalogue((catalogue): SharedCatalogue => {
  const text = JSON.stringify(catalogue)
  const json = new SharedArrayBuffer(Buffer.byteLength(text))
  Buffer.from(json).write(text)
  return { id: randomUUID(), json }
})

let lastParsed: { id: string; catalogue: Catalogue } | undefined

export function readSharedCatalogue({ id, json }: SharedCatalogue): Catalogue {
  if (lastParsed?.id !== id) {
    lastParsed = { id, catalogue: createCatalogue(JSON.parse(Buffer.from(json).toString()) as CatalogueData) }
  }
  return lastParsed.catalogue
}
