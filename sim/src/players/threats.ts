import { getLowestBit } from '../engine/bits.ts'
import type { CompiledCost } from '../engine/compiled-card.ts'
import { createContext } from '../engine/context.ts'
import { getPokemonOwner, NONE, Stat } from '../engine/indices.ts'
import type { PokemonIndex } from '../engine/observer.ts'
import { applyWeakness } from '../engine/rules/damage.ts'
import { countMissingEnergy } from '../engine/rules/energy.ts'
import { POINTS_TO_WIN } from '../engine/rules/knock-outs.ts'
import { hasStat, sumStat } from '../engine/rules/passives.ts'
import { getMaxHp, getRemainingHp } from '../engine/rules/pokemon-stats.ts'
import { PokemonFlag } from '../engine/state/flags.ts'
import type { Game } from '../engine/state/game.ts'
import type { AttackProfile, CardProfile } from './card-profiles.ts'
import { WEIGHTS } from './weights.ts'

const NO_ATTACK = -1

export function estimateBaseDamage(
  game: Game,
  { attack, estimateDamage }: AttackProfile,
  attacker: PokemonIndex,
): number {
  return estimateDamage
    ? estimateDamage(game, createContext(game.getTopCardIndex(attacker), attacker, attacker))
    : attack.damage
}

/** Counts the Energy that the owner can attach before the next chance to attack. */
function canPayInTime(game: Game, pokemon: PokemonIndex, cost: CompiledCost): boolean {
  const missingCount = countMissingEnergy(game, pokemon, cost)
  if (missingCount !== 1) return missingCount === 0
  const owner = getPokemonOwner(pokemon)
  const type = owner === game.turnPlayer ? game.zoneEnergy : game.getNextEnergy(owner)
  if (type === NONE) return false
  game.addEnergy(pokemon, type, 1)
  const isPaid = countMissingEnergy(game, pokemon, cost) === 0
  game.addEnergy(pokemon, type, -1)
  return isPaid
}

/** Returns the expected damage of the strongest attack that `attacker` can use in time, or `NO_ATTACK`. */
function estimateBestDamage(
  game: Game,
  profiles: readonly CardProfile[],
  attacker: PokemonIndex,
  defender: PokemonIndex,
): number {
  let bestDamage = NO_ATTACK
  for (const attackProfile of profiles[game.getTopCardIndex(attacker)]!.attacks) {
    const { cost, nameId } = attackProfile.attack
    if (!canPayInTime(game, attacker, cost) || hasStat(game, attacker, Stat.cannotAttack, attacker, nameId)) continue
    const damage = estimateBaseDamage(game, attackProfile, attacker)
    bestDamage = Math.max(
      bestDamage,
      0,
      damage > 0 ? damage + sumStat(game, attacker, Stat.damageDealt, defender, nameId) : 0,
    )
  }
  if (bestDamage <= 0) return bestDamage
  if (hasStat(game, defender, Stat.damagePrevented, attacker)) return 0
  return Math.max(
    0,
    applyWeakness(game, attacker, defender, bestDamage) + sumStat(game, defender, Stat.damageTaken, attacker),
  )
}

function evaluateHit(game: Game, defender: PokemonIndex, damage: number): number {
  if (damage === NO_ATTACK) return 0
  const owner = getPokemonOwner(defender)
  const { points } = game.getTopCard(defender)
  const maxHp = getMaxHp(game, defender)
  const remainingHp = maxHp - game.getDamage(defender)
  const valuePerDamage = WEIGHTS.remainingHp + (((WEIGHTS.knockOutProgress * points) / maxHp) | 0)
  if (damage < remainingHp) return valuePerDamage * Math.max(damage, WEIGHTS.attackEffect)
  if (game.getPoints(owner ^ 1) + points >= POINTS_TO_WIN || game.getBenchMask(owner) === 0)
    return WEIGHTS.winningAttack
  return (
    valuePerDamage * remainingHp +
    (WEIGHTS.point - WEIGHTS.knockOutProgress) * points +
    WEIGHTS.energy * game.getEnergyTotal(defender)
  )
}

/** In percent. */
function getAttackChance(game: Game, attacker: PokemonIndex): number {
  if (game.hasAnyFlag(attacker, PokemonFlag.Paralyzed)) return 0
  if (game.hasAnyFlag(attacker, PokemonFlag.Asleep)) return getPokemonOwner(attacker) === game.turnPlayer ? 0 : 50
  return game.hasAnyFlag(attacker, PokemonFlag.Confused) || hasStat(game, attacker, Stat.attackNeedsHeads) ? 50 : 100
}

/** Scores the attack that the turn's player can make, less the best reply to it. */
export function evaluateExchange(game: Game, profiles: readonly CardProfile[]): number {
  const opponent = game.turnPlayer ^ 1
  const attacker = game.getActive(game.turnPlayer)
  const defender = game.getActive(opponent)
  const attackChance = getAttackChance(game, attacker)
  const damage = estimateBestDamage(game, profiles, attacker, defender)
  const isKnockOut = attackChance === 100 && damage >= getRemainingHp(game, defender)

  let replyDamage = NO_ATTACK
  for (let rest = isKnockOut ? game.getBenchMask(opponent) : 1 << defender; rest !== 0; rest &= rest - 1) {
    replyDamage = Math.max(replyDamage, estimateBestDamage(game, profiles, getLowestBit(rest), attacker))
  }
  const replyChance = isKnockOut ? 100 : getAttackChance(game, defender)
  const gain = WEIGHTS.attackThisTurn * attackChance * evaluateHit(game, defender, damage)
  const loss = WEIGHTS.attackNextTurn * replyChance * evaluateHit(game, attacker, replyDamage)
  return ((gain - loss) / 100) | 0
}
