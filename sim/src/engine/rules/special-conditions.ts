import { SPECIAL_CONDITIONS } from '../../language/index.ts'
import { getLowestBit } from '../bits.ts'
import { getPokemonOwner, Stat } from '../indices.ts'
import type { CardIndex, PokemonIndex } from '../observer.ts'
import { DamageDetail } from '../state/board-state.ts'
import { ALL_CONDITIONS, EXCLUSIVE_CONDITIONS, PokemonFlag } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { addDamage } from './damage.ts'
import { flipCoin } from './luck.ts'
import { hasStat, sumStat } from './passives.ts'

export const DEFAULT_POISON_DAMAGE = 10
export const BURN_DAMAGE = 20

export function cureConditions(game: Game, pokemon: PokemonIndex, conditions: number): void {
  const cured = game.getFlags(pokemon) & conditions
  game.clearFlags(pokemon, cured)
  for (let rest = cured; rest !== 0; rest &= rest - 1) {
    game.observer?.onConditionChange?.(pokemon, SPECIAL_CONDITIONS[getLowestBit(rest)]!, false)
  }
}

export function inflictConditions(
  game: Game,
  pokemon: PokemonIndex,
  conditions: number,
  poisonDamage: number,
  source: CardIndex,
): void {
  for (let rest = conditions; rest !== 0; rest &= rest - 1) {
    const index = getLowestBit(rest)
    const condition = 1 << index
    if (hasStat(game, pokemon, Stat.conditionImmunity, pokemon, index)) continue
    if (condition === PokemonFlag.Poisoned) {
      game.setDamageDetail(pokemon, DamageDetail.PoisonSource, source)
      game.setDamageDetail(pokemon, DamageDetail.PoisonTens, poisonDamage / 10)
    } else if (condition === PokemonFlag.Burned) game.setDamageDetail(pokemon, DamageDetail.BurnSource, source)
    else {
      cureConditions(game, pokemon, EXCLUSIVE_CONDITIONS & ~condition)
      game.clearFlags(pokemon, PokemonFlag.InDeepSleep)
    }
    game.addFlags(pokemon, condition)
    game.observer?.onConditionChange?.(pokemon, SPECIAL_CONDITIONS[index]!, true)
  }
}

/** A Pokémon that gains an immunity recovers from the conditions that it covers. */
export function applyImmunities(game: Game, pokemon: PokemonIndex): void {
  for (let rest = game.getFlags(pokemon) & ALL_CONDITIONS; rest !== 0; rest &= rest - 1) {
    const index = getLowestBit(rest)
    if (hasStat(game, pokemon, Stat.conditionImmunity, pokemon, index)) cureConditions(game, pokemon, 1 << index)
  }
}

export function getPoisonDamage(game: Game, pokemon: PokemonIndex): number {
  return game.getDamageDetail(pokemon, DamageDetail.PoisonTens) * 10 + sumStat(game, pokemon, Stat.poisonDamage)
}

function flipToWakeUp(game: Game, pokemon: PokemonIndex): boolean {
  const owner = getPokemonOwner(pokemon)
  const isHeads = flipCoin(game, owner)
  return game.hasAnyFlag(pokemon, PokemonFlag.InDeepSleep) ? flipCoin(game, owner) && isHeads : isHeads
}

/** The part of Pokémon Checkup that handles the Special Conditions of `player`. */
export function checkConditions(game: Game, player: number): void {
  const active = game.getActive(player)
  if (!game.hasAnyFlag(active, ALL_CONDITIONS)) return
  if (game.hasAnyFlag(active, PokemonFlag.Poisoned)) {
    const source = game.getDamageDetail(active, DamageDetail.PoisonSource)
    addDamage(game, active, getPoisonDamage(game, active), source, 'poison')
  }
  if (game.hasAnyFlag(active, PokemonFlag.Burned)) {
    addDamage(game, active, BURN_DAMAGE, game.getDamageDetail(active, DamageDetail.BurnSource), 'burn')
    if (flipCoin(game, player)) cureConditions(game, active, PokemonFlag.Burned)
  }
  if (game.hasAnyFlag(active, PokemonFlag.Asleep) && flipToWakeUp(game, active)) {
    cureConditions(game, active, PokemonFlag.Asleep)
  }
  if (player === game.turnPlayer) cureConditions(game, active, PokemonFlag.Paralyzed)
}
