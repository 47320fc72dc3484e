import type { CardLanguage, Catalogue, Printing, Rarity } from '../cards/index.ts'

export const LISTING_KINDS = ['offer', 'want'] as const
export type ListingKind = (typeof LISTING_KINDS)[number]

export const MAX_LISTINGS = 50
export const MAX_LISTING_QUANTITY = 9

/** The operator's switches. */
export interface TradeRules {
  /** Has an entry for each tradable rarity. */
  shinedustCosts: Partial<Record<Rarity, number>>
  lockedSetCodes: string[]
}

export interface TradeData {
  catalogue: Catalogue
  rules: TradeRules
}

/** Returns undefined when the printing cannot be traded. */
export function findShinedustCost(printingId: string, { catalogue, rules }: TradeData): number | undefined {
  const printing = catalogue.findPrinting(printingId)
  if (!printing || rules.lockedSetCodes.includes(printing.setCode)) return undefined
  return rules.shinedustCosts[printing.rarity]
}

export function isTradable(printingId: string, data: TradeData): boolean {
  return findShinedustCost(printingId, data) !== undefined
}

export interface TradablePrinting extends Printing {
  shinedustCost: number
}

/** Returns the tradable printings of the playable card that `cardId` belongs to, cheapest first. */
export function listTradablePrintings(cardId: string, data: TradeData): TradablePrinting[] {
  return data.catalogue
    .listPrintings(cardId)
    .flatMap((printing) => {
      const shinedustCost = findShinedustCost(printing.id, data)
      return shinedustCost === undefined ? [] : [{ ...printing, shinedustCost }]
    })
    .sort((left, right) => left.shinedustCost - right.shinedustCost)
}

function hasSameRarity(leftPrintingId: string, rightPrintingId: string, catalogue: Catalogue): boolean {
  return catalogue.findPrinting(leftPrintingId)?.rarity === catalogue.findPrinting(rightPrintingId)?.rarity
}

/** One of the two cards of a trade. */
export interface TradeSide {
  cardId: string
  language: CardLanguage
  /** Listed copies that no accepted trade has reserved. */
  availableCount: number
  recipientLanguages: readonly CardLanguage[]
}

export const TRADE_PROBLEMS = [
  'rarity_mismatch',
  'card_not_tradable',
  'language_not_accepted',
  'card_unavailable',
] as const
export type TradeProblem = (typeof TRADE_PROBLEMS)[number]

/** Returns the catalogue rule that trading the two printings breaks, or null. */
export function findCardPairProblem(leftId: string, rightId: string, data: TradeData): TradeProblem | null {
  if (!hasSameRarity(leftId, rightId, data.catalogue)) return 'rarity_mismatch'
  return isTradable(leftId, data) && isTradable(rightId, data) ? null : 'card_not_tradable'
}

/** Returns the first rule that the trade breaks, or null. */
export function findTradeProblem(sides: readonly [TradeSide, TradeSide], data: TradeData): TradeProblem | null {
  const pairProblem = findCardPairProblem(sides[0].cardId, sides[1].cardId, data)
  if (pairProblem) return pairProblem
  if (sides.some((side) => !side.recipientLanguages.includes(side.language))) return 'language_not_accepted'
  return sides.some((side) => side.availableCount < 1) ? 'card_unavailable' : null
}

export function countAvailableCopies(listing: { quantity: number; reservedCount: number } | undefined): number {
  return listing ? listing.quantity - listing.reservedCount : 0
}
