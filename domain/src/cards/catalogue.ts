import type { Card, Expansion, Printing } from './card.ts'

/** The catalogue as it is stored and transferred. Expansions and printings are in release order. */
export interface CatalogueData {
  /** Changes whenever the content changes. */
  version: string
  expansions: Expansion[]
  cards: Card[]
  printings: Printing[]
  /** Set by an operator who has the right to show card artwork. See `getArtworkUrl`. */
  imageUrlTemplate?: string
}

export interface Catalogue extends CatalogueData {
  /** Returns the playable card for the id of any of its printings. */
  findCard(printingId: string): Card | undefined
  findPrinting(printingId: string): Printing | undefined
  findExpansion(setCode: string): Expansion | undefined
  /** Returns every printing of the playable card that `printingId` belongs to, in release order. */
  listPrintings(printingId: string): readonly Printing[]
}

function groupPrintings({ cards, printings }: CatalogueData): Map<string, Printing[]> {
  const printingsByBaseId = new Map<string, Printing[]>(cards.map((card) => [card.id, []]))
  for (const printing of printings) printingsByBaseId.get(printing.baseId)?.push(printing)
  return printingsByBaseId
}

export function createCatalogue(data: CatalogueData): Catalogue {
  const cardsById = new Map(data.cards.map((card) => [card.id, card]))
  const printingsById = new Map(data.printings.map((printing) => [printing.id, printing]))
  const expansionsByCode = new Map(data.expansions.map((expansion) => [expansion.code, expansion]))
  // Built on first use, because the app's first screen does not need it.
  let printingsByBaseId: Map<string, Printing[]> | undefined

  const getBaseId = (printingId: string) => printingsById.get(printingId)?.baseId ?? printingId

  return {
    ...data,
    findCard: (printingId) => cardsById.get(getBaseId(printingId)),
    findPrinting: (printingId) => printingsById.get(printingId),
    findExpansion: (setCode) => expansionsByCode.get(setCode),
    listPrintings: (printingId) => (printingsByBaseId ??= groupPrintings(data)).get(getBaseId(printingId)) ?? [],
  }
}

/** Excludes promo sets, which gain cards long after their release date. */
export function getNewestExpansion(catalogue: CatalogueData): Expansion | undefined {
  return catalogue.expansions.findLast(({ isPromo }) => !isPromo)
}
