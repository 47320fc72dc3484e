import { getSetCode, memoizeByCatalogue, type Catalogue, type Expansion } from '../cards/index.ts'

/** An expansion with fewer new cards, such as a reprint set, does not start a format. */
const MIN_NEW_CARD_COUNT = 40

const listFormatExpansions = memoizeByCatalogue(({ cards, expansions }) => {
  const newCardCounts = new Map<string, number>()
  for (const { id } of cards) {
    const setCode = getSetCode(id)
    newCardCounts.set(setCode, (newCardCounts.get(setCode) ?? 0) + 1)
  }
  return expansions.filter(({ code, isPromo }) => !isPromo && (newCardCounts.get(code) ?? 0) >= MIN_NEW_CARD_COUNT)
})

/** Returns the expansion that started the format in effect at `time`. */
export function findFormatExpansion(catalogue: Catalogue, time: Date): Expansion | undefined {
  return listFormatExpansions(catalogue).findLast(({ releasedAt }) => Date.parse(releasedAt) <= time.getTime())
}
