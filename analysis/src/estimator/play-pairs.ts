import type { Catalogue } from '@deck/domain/cards'
import { getDeckKey, type DeckList } from '@deck/domain/decks'
import { sortBy, uniqBy } from 'es-toolkit'
import { getCard } from '../deck-cards.ts'
import { deriveSeed, type SeriesPlayer } from '../field.ts'

export interface Pair<Side> {
  a: Side
  b: Side
}

/** Puts the entries that variants of a list share first, so that they keep their slots in the shuffle. */
function arrangeDeck(deck: DeckList, catalogue: Catalogue) {
  const cards = sortBy(deck.cards, [
    ({ count }) => -count,
    ({ cardId }) => -(getCard(cardId, catalogue).hp ?? 0),
    'cardId',
  ])
  const mainCardId = cards[0]!.cardId
  return { deck: { ...deck, cards }, mainCardId, key: `${mainCardId} ${getDeckKey(deck, catalogue)}` }
}

/**
 * Returns the record of `a` for each pair. The games depend only on the two lists: not on their order, and not on the
 * other pairs. Variants of a list get the same seed. A mirror match is not played.
 */
export async function playPairs(
  play: SeriesPlayer,
  pairs: readonly Pair<DeckList>[],
  catalogue: Catalogue,
  gameCount: number,
): Promise<{ wins: number; losses: number }[]> {
  const schedules = pairs.map((pair) => {
    const [a, b] = [arrangeDeck(pair.a, catalogue), arrangeDeck(pair.b, catalogue)]
    const [first, second] = a.key <= b.key ? [a, b] : [b, a]
    return { first, second, isReversed: first !== a, key: `${first.key} ${second.key}` }
  })
  const played = uniqBy(schedules, ({ key }) => key).filter(({ first, second }) => first.key !== second.key)
  const results = await play(
    played.map(({ first, second }) => ({
      decks: [first.deck, second.deck],
      seed: deriveSeed(0, `${first.mainCardId} ${second.mainCardId}`),
      gameCount,
    })),
  )
  const resultsByKey = new Map(played.map(({ key }, index) => [key, results[index]]))
  return schedules.map(({ key, isReversed }) => {
    const { wins = 0, losses = 0 } = resultsByKey.get(key) ?? {}
    return isReversed ? { wins: losses, losses: wins } : { wins, losses }
  })
}
