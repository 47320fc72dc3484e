import type { Catalogue } from './catalogue.ts'

/** Returns the URL of a printing's artwork, if the operator has set a template. */
export function getArtworkUrl(printingId: string, catalogue: Catalogue): string | undefined {
  const printing = catalogue.findPrinting(printingId)
  if (!printing) return undefined
  return catalogue.imageUrlTemplate
    ?.replaceAll('{id}', printing.id)
    .replaceAll('{set}', printing.setCode)
    .replaceAll('{lowerCaseSet}', printing.setCode.toLowerCase())
    .replaceAll('{number}', String(printing.number))
    .replaceAll('{paddedNumber}', String(printing.number).padStart(3, '0'))
}
