import type { DeckList } from './deck-list.ts'
import { MAX_DECK_NAME_LENGTH } from './deck-rules.ts'

export const MAX_DECKS_PER_USER = 1000

/** The fields of a deck that a player edits. A draft may break the deck rules. */
export interface DeckContent extends DeckList {
  name: string
}

function serializeContent({ name, cards, energyTypes }: DeckContent): string {
  const entries = cards.map(({ cardId, count }) => `${count}x${cardId}`)
  return JSON.stringify([name, entries.sort(), [...energyTypes].sort()])
}

/** Compares name, printings and energy types, ignoring their order. */
export function isSameDeckContent(left: DeckContent, right: DeckContent): boolean {
  return serializeContent(left) === serializeContent(right)
}

/** Returns `name` as one line of at most `maxLength` UTF-16 code units, without a split surrogate pair. */
export function cleanDeckName(name: string, maxLength = MAX_DECK_NAME_LENGTH): string {
  const singleLine = name.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim()
  return singleLine
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()
}
