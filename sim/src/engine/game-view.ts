import { NONE, toConditionMask, toEnergyIndex } from './indices.ts'
import type { GameView } from './observer.ts'
import { countMissingEnergy } from './rules/energy.ts'
import { getRemainingHp } from './rules/pokemon-stats.ts'
import type { Game } from './state/game.ts'

export function createGameView(game: Game): GameView {
  return {
    get turn() {
      return game.turn
    },
    get firstPlayer() {
      return game.firstPlayer
    },
    get turnPlayer() {
      return game.turnPlayer
    },
    getCard: (card) => game.cards[card]!.definition,
    getPoints: (player) => game.getPoints(player),
    getHandMask: (player) => game.getHand(player),
    getDeckMask: (player) => game.getDeck(player),
    getStadium: () => game.stadium,
    getActive: (player) => (game.isInPlay(game.getActive(player)) ? game.getActive(player) : NONE),
    getPokemonCard: (pokemon) => (game.isInPlay(pokemon) ? game.getTopCardIndex(pokemon) : NONE),
    getDamage: (pokemon) => game.getDamage(pokemon),
    getRemainingHp: (pokemon) => getRemainingHp(game, pokemon),
    countEnergy: (pokemon, type) =>
      type ? game.getEnergy(pokemon, toEnergyIndex(type)) : game.getEnergyTotal(pokemon),
    getToolMask: (pokemon) => game.getTools(pokemon),
    hasCondition: (pokemon, condition) => game.hasAnyFlag(pokemon, toConditionMask([condition])),
    countMissingEnergy: (pokemon, attackIndex) =>
      countMissingEnergy(game, pokemon, game.getTopCard(pokemon).attacks[attackIndex]!.cost),
  }
}
