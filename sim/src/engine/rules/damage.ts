import { getLowestBit } from '../bits.ts'
import { GameEvent, getPokemonOwner, Stat, StatGroup } from '../indices.ts'
import type { CardIndex, DamageCause, PokemonIndex } from '../observer.ts'
import { DamageDetail } from '../state/board-state.ts'
import { PokemonFlag, Register, TurnFlag } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { flipEffectCoin } from './luck.ts'
import { hasStat, raiseEvent, sumStat } from './passives.ts'
import { getMaxHp, getRemainingHp, getTypeMask } from './pokemon-stats.ts'

export const WEAKNESS_BONUS = 20
const SURVIVOR_HP = 10

export function addDamage(
  game: Game,
  target: PokemonIndex,
  amount: number,
  source: CardIndex,
  cause: DamageCause,
): void {
  if (amount <= 0) return
  game.setDamage(target, game.getDamage(target) + amount)
  game.setDamageDetail(target, DamageDetail.LastSource, source)
  game.observer?.onDamage?.(target, amount, source, cause)
}

export function canBeHealed(game: Game, pokemon: PokemonIndex): boolean {
  return (
    game.getDamage(pokemon) > 0 &&
    !game.hasAnyFlag(pokemon, PokemonFlag.KnockedOutByEffect) &&
    !hasStat(game, pokemon, Stat.cannotBeHealed)
  )
}

/** Returns the damage that was healed. */
export function healDamage(game: Game, target: PokemonIndex, amount: number, source: CardIndex): number {
  if (amount === 0 || !canBeHealed(game, target)) return 0
  const healed = Math.min(amount, game.getDamage(target))
  game.setDamage(target, game.getDamage(target) - healed)
  game.observer?.onHeal?.(target, healed, source)
  return healed
}

function isDefender(game: Game, attacker: PokemonIndex, target: PokemonIndex): boolean {
  return target === game.getActive(getPokemonOwner(attacker) ^ 1)
}

/** Assumes that `target` is in the Active Spot. */
export function applyWeakness(
  game: Game,
  attacker: PokemonIndex,
  target: PokemonIndex,
  damage: number,
  ignoresEffects = false,
): number {
  if ((game.getTopCard(target).weaknessMask & getTypeMask(game, attacker)) === 0) return damage
  if (!ignoresEffects && hasStat(game, target, Stat.noWeakness)) return damage
  return hasStat(game, attacker, Stat.doubleWeakness) ? damage * 2 : damage + WEAKNESS_BONUS
}

/** Applies the effects on `target`, flipping its coins and using up its one-time protection. */
function applyDefence(game: Game, attacker: PokemonIndex, target: PokemonIndex, incomingDamage: number): number {
  if (!game.mayHaveStatIn(target, StatGroup.Defence)) return incomingDamage
  const owner = getPokemonOwner(target)
  if (hasStat(game, target, Stat.damagePrevented, attacker)) return 0
  let damage = incomingDamage + sumStat(game, target, Stat.damageTaken, attacker)
  const changeOnHeads = sumStat(game, target, Stat.damageTakenOnHeads, attacker)
  if (damage > 0 && changeOnHeads !== 0 && flipEffectCoin(game, owner)) damage += changeOnHeads
  if (damage <= sumStat(game, target, Stat.damagePreventedUpTo, attacker)) return 0
  if (hasStat(game, target, Stat.damagePreventedOnHeads, attacker) && flipEffectCoin(game, owner)) return 0
  if (
    hasStat(game, target, Stat.firstDamagePrevented) &&
    !game.hasAnyFlag(target, PokemonFlag.UsedFirstDamagePrevention)
  ) {
    game.addFlags(target, PokemonFlag.UsedFirstDamagePrevention)
    return 0
  }
  return damage
}

export function modifyAttackDamage(
  game: Game,
  attacker: PokemonIndex,
  target: PokemonIndex,
  baseDamage: number,
  attackNameId: number,
): number {
  let damage = baseDamage + sumStat(game, attacker, Stat.damageDealt, target, attackNameId)
  if (damage <= 0) return 0
  if (!isDefender(game, attacker, target)) return applyDefence(game, attacker, target, damage)
  const ignoresEffects = game.hasTurnFlag(TurnFlag.AttackIgnoresDefenderEffects)
  if (!game.hasTurnFlag(TurnFlag.AttackIgnoresWeakness))
    damage = applyWeakness(game, attacker, target, damage, ignoresEffects)
  return ignoresEffects ? damage : applyDefence(game, attacker, target, damage)
}

function survivesLethalDamage(game: Game, target: PokemonIndex): boolean {
  if (hasStat(game, target, Stat.survives)) return true
  return hasStat(game, target, Stat.survivesOnHeads) && flipEffectCoin(game, getPokemonOwner(target))
}

function reactToAttackDamage(game: Game, attacker: PokemonIndex, target: PokemonIndex): void {
  let isLethal = getRemainingHp(game, target) === 0
  if (isLethal && survivesLethalDamage(game, target)) {
    game.setDamage(target, getMaxHp(game, target) - SURVIVOR_HP)
    isLethal = false
  }
  if (getPokemonOwner(target) === getPokemonOwner(attacker)) return
  if (isDefender(game, attacker, target)) game.addFlags(target, PokemonFlag.DamagedWhileActiveLastTurn)
  raiseEvent(game, GameEvent.damagedByAttack, 1 << target, attacker)
  if (!isLethal) return
  game.addFlags(target, PokemonFlag.TookLethalAttackDamage)
  raiseEvent(game, GameEvent.knockedOutByAttack, 1 << target, attacker)
  raiseEvent(game, GameEvent.scoredKnockOut, 1 << attacker, target)
}

/** Does all damage that the running attack has assigned. `Register.AttackDamage` then holds what the defender took. */
export function resolveAttackDamage(game: Game, attacker: PokemonIndex, attackNameId: number): void {
  const defender = game.getActive(getPokemonOwner(attacker) ^ 1)
  const mainDamage = Math.max(0, game.getRegister(Register.AttackDamage))
  game.setRegister(Register.AttackDamage, 0)
  for (let rest = game.inPlayMask & (game.pendingDamageMask | (1 << defender)); rest !== 0; rest &= rest - 1) {
    const target = getLowestBit(rest)
    const baseDamage = game.getPendingDamage(target) + (target === defender ? mainDamage : 0)
    if (baseDamage === 0) continue
    game.setPendingDamage(target, 0)
    const damage = modifyAttackDamage(game, attacker, target, baseDamage, attackNameId)
    if (damage === 0) continue
    if (target === defender) game.setRegister(Register.AttackDamage, damage)
    addDamage(game, target, damage, game.getTopCardIndex(attacker), 'attack')
    reactToAttackDamage(game, attacker, target)
  }
}
