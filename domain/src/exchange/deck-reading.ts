import type { EnergyType } from '../cards/index.ts'
import { MAX_ENERGY_TYPES, type DeckEntry } from '../decks/index.ts'

export const MAX_IMPORT_BYTES = 64 * 1024

export type DeckFormat = 'text_list' | 'game_code' | 'app_code'

/** A name that fits several playable cards. */
export interface AmbiguousEntry {
  text: string
  count: number
  /** Ids of playable cards, in release order. */
  candidates: string[]
}

export type UnresolvedCause =
  | { reason: 'unknown_name' }
  | { reason: 'unknown_set'; setCode: string }
  | { reason: 'unknown_number'; setCode: string }
  /** A card number in a game code, which does not state the expansion. */
  | { reason: 'unknown_card' }
  /** `cardId` is the printing that the set and number identify. `name` belongs to a different card. */
  | { reason: 'name_id_conflict'; cardId: string; name: string }

export type UnresolvedEntry = { text: string; count: number } & UnresolvedCause

/** What an imported text states. Nothing in it is guessed, and it is not checked against the deck rules. */
export interface DeckReading {
  format: DeckFormat
  name: string | null
  cards: DeckEntry[]
  /** Null when the text states no valid energy type. */
  energyTypes: EnergyType[] | null
  /** Stated energy that the Energy Zone cannot produce, such as Dragon. */
  invalidEnergyNames: string[]
  ambiguous: AmbiguousEntry[]
  unresolved: UnresolvedEntry[]
  /** Text with neither a count nor a card, such as titles and remarks. */
  ignoredLines: string[]
}

export function exceedsImportLimit(text: string): boolean {
  return text.length > MAX_IMPORT_BYTES || new TextEncoder().encode(text).length > MAX_IMPORT_BYTES
}

export function createEmptyReading(format: DeckFormat): DeckReading {
  return {
    format,
    name: null,
    cards: [],
    energyTypes: null,
    invalidEnergyNames: [],
    ambiguous: [],
    unresolved: [],
    ignoredLines: [],
  }
}

export function addCardsToReading(reading: DeckReading, cardId: string, count: number): void {
  const entry = reading.cards.find((candidate) => candidate.cardId === cardId)
  if (entry) entry.count += count
  else reading.cards.push({ cardId, count })
}

/** Includes ambiguous and unresolved cards. */
export function countStatedCards({ cards, ambiguous, unresolved }: DeckReading): number {
  return [...cards, ...ambiguous, ...unresolved].reduce((total, { count }) => total + count, 0)
}

/** A game code must state its energy. The other formats may omit it. */
export function hasInvalidEnergy({ format, energyTypes, invalidEnergyNames }: DeckReading): boolean {
  if (invalidEnergyNames.length > 0) return true
  return energyTypes ? energyTypes.length > MAX_ENERGY_TYPES : format === 'game_code'
}

/** Returns whether a newer catalogue could resolve `entry`. */
export function isUnknownCard({ reason }: UnresolvedEntry): boolean {
  return reason === 'unknown_set' || reason === 'unknown_number' || reason === 'unknown_card'
}
