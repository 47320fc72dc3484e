import type { EnergyType } from '../cards/index.ts'
import type { DeckEntry } from '../decks/index.ts'

export const MAX_IMPORT_BYTES = 64 * 1024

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
  /** `cardId` is the printing that the set and number identify. The name belongs to a different card. */
  | { reason: 'name_id_conflict'; cardId: string }

export type UnresolvedEntry = { text: string; count: number } & UnresolvedCause

/** What an imported text states. Nothing in it is guessed, and it is not checked against the deck rules. */
export interface DeckReading {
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
