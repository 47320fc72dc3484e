import type { Card, Catalogue } from '../cards/index.ts'
import { DAY_MS } from '../time/index.ts'
import type { Archetype, Meta, MetaResults } from './meta.ts'

const TITLE_SEPARATOR = ' / '

/** Older results are marked as old. About half of the time between two expansions. */
export const MAX_FRESH_RESULT_AGE_DAYS = 14

/** Counts the whole days from `start` to `end`, which are ISO dates or timestamps. */
export function countDaysBetween(start: string, end: string): number {
  return Math.floor((Date.parse(end) - Date.parse(start)) / DAY_MS)
}

export function getResultAgeDays({ lastResultDate }: Pick<MetaResults, 'lastResultDate'>, now: Date): number {
  return Math.max(0, countDaysBetween(lastResultDate, now.toISOString()))
}

/** Returns the position of an archetype within its tier, starting at 1. */
export function getRankInTier({ id, tier }: Archetype, { archetypes }: Meta): number {
  return archetypes.filter((archetype) => archetype.tier === tier).findIndex((archetype) => archetype.id === id) + 1
}

export function hasUnknownCards({ decklist }: Archetype, catalogue: Catalogue): boolean {
  return decklist.some(({ cardId }) => !catalogue.findCard(cardId))
}

export function joinTitleNames(cardNames: readonly string[]): string {
  return cardNames.join(TITLE_SEPARATOR)
}

export function splitTitleName(archetypeName: string): string[] {
  return archetypeName.split(TITLE_SEPARATOR)
}

/**
 * Returns the one or two leading key cards whose names form the archetype's name, so that the name can be split and
 * translated. Returns an empty array for any other name.
 */
export function findTitleCards(
  { name, keyCardIds }: Pick<Archetype, 'name' | 'keyCardIds'>,
  catalogue: Catalogue,
): Card[] {
  const keyCards = keyCardIds.flatMap((cardId) => catalogue.findCard(cardId) ?? [])
  const candidates = [keyCards.slice(0, 2), keyCards.slice(0, 1)]
  return candidates.find((cards) => joinTitleNames(cards.map((card) => card.name)) === name) ?? []
}
