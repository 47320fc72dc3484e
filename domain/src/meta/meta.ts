import type { EnergyType } from '../cards/index.ts'
import type { DeckEntry, DeckList } from '../decks/index.ts'

export const TIERS = ['S', 'A', 'B'] as const
export type Tier = (typeof TIERS)[number]

export const MAX_KEY_CARDS = 5
export const MAX_FLEXIBLE_CARDS = 5
export const TREND_PERIOD_DAYS = 7

export interface MatchRecord {
  wins: number
  losses: number
  ties: number
}

/** A card that some of an archetype's lists play and others omit. */
export interface FlexibleCard {
  cardId: string
  /** Percentage of the archetype's entries. Null for a card that is known only from a related archetype's list. */
  share: number | null
}

/** An archetype's percentage of entries in the last `TREND_PERIOD_DAYS` of the results, and in the period before. */
export interface ShareTrend {
  previousShare: number
  recentShare: number
}

export interface Archetype extends MatchRecord {
  /** UUID. */
  id: string
  name: string
  tier: Tier
  /** Percentage of decided matches won. */
  winRate: number
  /** 95% confidence interval of `winRate`. */
  range: [low: number, high: number]
  /** Decided matches: `wins + losses`. */
  matchCount: number
  /** The percentage that `getAdjustedWinRate` shrinks the record towards. */
  priorWinRate: number
  /** Percentage of all tournament entries. Shares sum to less than 100, because rare archetypes are omitted. */
  share: number
  trend: ShareTrend | null
  decklist: DeckEntry[]
  energyTypes: EnergyType[]
  /** Most characteristic card first. */
  keyCardIds: string[]
  flexibleCards: FlexibleCard[]
  strategy: string
  /** ISO timestamp. */
  updatedAt: string
}

/** The tournaments that a tier list is computed from. */
export interface MetaResults {
  /** The name of the expansion that started the format. */
  formatName: string
  /** ISO date of the first event. */
  firstResultDate: string
  /** ISO date of the last event. */
  lastResultDate: string
  eventCount: number
  entryCount: number
  /** Whether results are so few that tiers also rest on simulation and the previous format. */
  isEarly: boolean
  sourceName: string
  sourceUrl: string
}

export interface Meta extends MetaResults {
  /** Changes whenever the content changes. */
  version: string
  /** In rank order: tier S first, strongest first within a tier. */
  archetypes: Archetype[]
}

export function getArchetypeDeck({ decklist, energyTypes }: Pick<Archetype, 'decklist' | 'energyTypes'>): DeckList {
  return { cards: decklist, energyTypes }
}
