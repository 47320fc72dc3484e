import type { EnergyType } from '../cards/index.ts'
import type { DeckEntry, DeckList } from '../decks/index.ts'

export const TIERS = ['S', 'A', 'B'] as const
export type Tier = (typeof TIERS)[number]

export interface MatchRecord {
  wins: number
  losses: number
  ties: number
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
  /** Percentage of all tournament entries. Shares sum to less than 100, because rare archetypes are omitted. */
  share: number
  decklist: DeckEntry[]
  energyTypes: EnergyType[]
  /** Most characteristic card first. */
  keyCardIds: string[]
  strategy: string
  /** ISO timestamp. */
  updatedAt: string
}

/** The tournaments that a tier list is computed from. */
export interface MetaResults {
  /** The name of the newest expansion that was legal. */
  formatName: string
  /** ISO date of the first event. */
  firstResultDate: string
  /** ISO date of the last event. */
  lastResultDate: string
  eventCount: number
  entryCount: number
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
