import { ENERGY_TYPES } from '@deck/domain/cards'
import { hasBit } from '../bits.ts'
import { Stat } from '../indices.ts'
import type { PokemonIndex } from '../observer.ts'
import type { Game } from '../state/game.ts'
import { hasStat, sumStat } from './passives.ts'

export function getMaxHp(game: Game, pokemon: PokemonIndex): number {
  return game.getTopCard(pokemon).hp + sumStat(game, pokemon, Stat.hp)
}

export function getRemainingHp(game: Game, pokemon: PokemonIndex): number {
  return Math.max(0, getMaxHp(game, pokemon) - game.getDamage(pokemon))
}

export function getRetreatCost(game: Game, pokemon: PokemonIndex): number {
  if (hasStat(game, pokemon, Stat.noRetreatCost)) return 0
  return Math.max(0, game.getTopCard(pokemon).retreatCost + sumStat(game, pokemon, Stat.retreatCost))
}

export function getTypeMask(game: Game, pokemon: PokemonIndex): number {
  let { typeMask } = game.getTopCard(pokemon)
  if (!game.mayHaveStat(pokemon, Stat.extraType)) return typeMask
  for (let type = 0; type < ENERGY_TYPES.length; type++) {
    if (hasStat(game, pokemon, Stat.extraType, pokemon, type)) typeMask |= 1 << type
  }
  return typeMask
}

export function hasAbility(game: Game, pokemon: PokemonIndex): boolean {
  return game.getTopCard(pokemon).hasAbility && !hasBit(game.withoutAbilityMask, pokemon)
}
