import type { SetupCurve } from '@deck/domain/analyses'
import { listEvolutions } from '@deck/domain/hints'
import { range } from 'es-toolkit'
import { isReadyByTurn, type DeckProfile } from '../records/deck-profile.ts'
import { getFraction, sortDescending, toPercentage } from '../statistics.ts'

const CURVE_TURN_COUNT = 6
const FEATURED_CARD_COUNT = 3

/** Each point is a fraction of all games, as in the findings that are shown beside the curve. */
export function measureSetupCurve({ mainAttack, games }: DeckProfile): SetupCurve | null {
  if (!mainAttack) return null
  const readyByTurn = range(1, CURVE_TURN_COUNT + 1).map((turn) =>
    toPercentage(getFraction(games, (game) => isReadyByTurn(game, mainAttack, turn))),
  )
  return { cardId: mainAttack.card.id, attackName: mainAttack.attack.name, cost: mainAttack.attack.cost, readyByTurn }
}

/** Returns the main attacker, then the fully evolved Pokémon that deal the most damage. */
export function selectFeaturedCardIds({ cards, mainAttack, catalogue }: DeckProfile): string[] {
  const pokemon = sortDescending(cards, ({ damageShare }) => damageShare)
    .map(({ card }) => card)
    .filter((card) => card.type === 'pokemon')
  const fullyEvolved = pokemon.filter((card) => listEvolutions(card, pokemon, catalogue).length === 0)
  const featured = new Set([...(mainAttack ? [mainAttack.card] : []), ...fullyEvolved, ...pokemon])
  return [...featured].slice(0, FEATURED_CARD_COUNT).map((card) => card.id)
}
