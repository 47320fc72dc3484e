import { COST_TYPES } from '@deck/domain/cards'
import { listBits } from '../../src/engine/bits.ts'
import { toCardIndex } from '../../src/engine/indices.ts'
import { getRemainingHp, getRetreatCost } from '../../src/engine/rules/pokemon-stats.ts'
import { getDiscardHolder } from '../../src/engine/state/board-state.ts'
import { SPECIAL_CONDITIONS } from '../../src/language/index.ts'

function listNames(game, player, slots) {
  return listBits(slots)
    .map((slot) => game.cards[toCardIndex(player, slot)].definition.name)
    .sort()
}

function describeEnergy(game, holder) {
  return Object.fromEntries(
    listBits(game.getEnergyTypeMask(holder)).map((type) => [COST_TYPES[type], game.getEnergy(holder, type)]),
  )
}

function describePokemon(game, pokemon) {
  return {
    index: pokemon,
    name: game.getTopCard(pokemon).definition.name,
    damage: game.getDamage(pokemon),
    remainingHp: getRemainingHp(game, pokemon),
    retreatCost: getRetreatCost(game, pokemon),
    energy: describeEnergy(game, pokemon),
    tools: listNames(game, pokemon >> 2, game.getTools(pokemon)),
    conditions: SPECIAL_CONDITIONS.filter((_, index) => game.hasAnyFlag(pokemon, 1 << index)),
  }
}

/** A snapshot of one player's side. Zones are sorted lists of card names. */
export function describeSide(game, player) {
  return {
    active: game.isInPlay(game.getActive(player)) ? describePokemon(game, game.getActive(player)) : null,
    bench: listBits(game.getBenchMask(player)).map((pokemon) => describePokemon(game, pokemon)),
    hand: listNames(game, player, game.getHand(player)),
    deck: listNames(game, player, game.getDeck(player)),
    discard: listNames(game, player, game.getDiscard(player)),
    discardedEnergy: describeEnergy(game, getDiscardHolder(player)),
    points: game.getPoints(player),
  }
}
