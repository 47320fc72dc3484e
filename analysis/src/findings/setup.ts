import type { SetupCurve } from '@deck/domain/analyses'
import { listEvolutions } from '@deck/domain/hints'
import { isReadyByTurn, type DeckProfile } from '../records/deck-profile.ts'
import { getFraction, sortDescending, toPercentage } from '../statistics.ts'

const CURVE_TURN_COUNT = 6
const FEATURED_CARD_COUNT = 3

/** Uses the Kaplan-Meier estimator, so that a game that ended early does not count as a failed set-up. */
export function measureSetupCurve({ mainAttack, games }: DeckProfile): SetupCurve | null {
  if (!mainAttack) return null
  const readyByTurn: number[] = []
  let notReadyFraction = 1
  for (let turn = 1; turn <= CURVE_TURN_COUNT; turn++) {
    const pendingGames = games.filter((game) => game.turnCount >= turn && !isReadyByTurn(game, mainAttack, turn - 1))
    notReadyFraction *= 1 - getFraction(pendingGames, (game) => isReadyByTurn(game, mainAttack, turn))
    readyByTurn.push(toPercentage(1 - notReadyFraction))
  }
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
