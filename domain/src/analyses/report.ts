import type { Catalogue, CostType, EnergyType } from '../cards/index.ts'
import { applyCardSwaps, type CardSwap, type DeckList } from '../decks/index.ts'
import type { Tier } from '../meta/index.ts'
import type { Finding } from './finding.ts'
import type { Grade } from './grade.ts'

export const MIN_RECOMMENDATION_COUNT = 3

/** The low and high bounds of an 80% interval. */
export type Interval = [low: number, high: number]

export interface DeckEdit {
  /** Ids of playable cards, one copy each. */
  changes: CardSwap[]
  /** The deck's new energy types, or null when they stay the same. */
  energyTypes: EnergyType[] | null
}

export const RECOMMENDATION_KINDS = ['improvement', 'trade_off', 'play_tip'] as const
export type RecommendationKind = (typeof RECOMMENDATION_KINDS)[number]

/** A `play_tip` has no changes, and its `gain` and `gainRange` are null. */
export interface Recommendation extends DeckEdit {
  kind: RecommendationKind
  /** The change of the win rate, in percentage points. */
  gain: number | null
  gainRange: Interval | null
  reasons: Finding[]
}

export interface Matchup {
  archetypeId: string
  /** Name, tier and energy types are copied, because a report outlives the tier list that it used. */
  name: string
  tier: Tier
  energyTypes: EnergyType[]
  winRate: number
  range: Interval
  summary: Finding
}

export interface SetupCurve {
  cardId: string
  attackName: string
  cost: CostType[]
  /** Element `i` is the percentage of games in which the attacker was in play and powered by own turn `i + 1`. */
  readyByTurn: number[]
}

/** The tournament results behind a win rate. */
export interface EstimateBasis {
  /** Tournament matches played by similar decks. 0 when the estimate rests on simulation alone. */
  matchCount: number
  nearestArchetype: { id: string; name: string; sharedCardCount: number } | null
  summary: Finding
}

/** The complete (Pro) result of one analysis. Rates are percentages. */
export interface AnalysisReport {
  score: number
  grade: Grade
  winRate: number
  range: Interval
  basis: EstimateBasis
  synergies: Finding[]
  weaknesses: Finding[]
  /** Most valuable first. */
  recommendations: Recommendation[]
  /** One for each tier archetype, S tier first. */
  matchups: Matchup[]
  /** Null when no Pokémon of the deck can attack. */
  setup: SetupCurve | null
  /** Up to 3 cards, the main attacker first. */
  featuredCardIds: string[]
  unsimulatedCardIds: string[]
  gameCount: number
  seed: number
  engineVersion: string
  dataVersion: string
}

/** Returns a copy of `deck` with `edit` applied, or null if a card to remove is absent or one to add is refused. */
export function applyDeckEdit(deck: DeckList, edit: DeckEdit, catalogue: Catalogue): DeckList | null {
  const cards = applyCardSwaps(deck.cards, edit.changes, catalogue)
  return cards && { cards, energyTypes: edit.energyTypes ?? deck.energyTypes }
}
