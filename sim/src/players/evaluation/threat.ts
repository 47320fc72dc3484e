import { Stat, StatGroup } from '../../engine/indices.ts'
import type { PokemonIndex } from '../../engine/observer.ts'
import { applyWeakness } from '../../engine/rules/damage.ts'
import { POINTS_TO_WIN } from '../../engine/rules/knock-outs.ts'
import { hasStat, sumStat } from '../../engine/rules/passives.ts'
import { IMMOBILE_CONDITIONS, PokemonFlag } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import { Role, type AttackProfile } from '../profiles/card-profile.ts'
import { CERTAIN, scaleByChance, type HandOdds } from './hand-odds.ts'
import { NO_OUTLOOK } from './outlook-cache.ts'
import { getWeaknessBonus, type PokemonOutlook } from './pokemon-outlook.ts'
import type { SideOutlook } from './side-outlook.ts'

/** What a Trainer that raises damage typically adds. */
const TYPICAL_BOOST = 20

function getAttackChance(game: Game, side: SideOutlook): number {
  const { pokemon } = side.active
  const isOnTurn = side.player === game.turnPlayer
  if (game.hasAnyFlag(pokemon, IMMOBILE_CONDITIONS)) return isOnTurn ? 0 : CERTAIN >> 1
  const needsHeads = isOnTurn && hasStat(game, pokemon, Stat.attackNeedsHeads)
  return needsHeads || game.hasAnyFlag(pokemon, PokemonFlag.Confused) ? CERTAIN >> 1 : CERTAIN
}

/** The chance that an attack gets past the coins and the one-time protection of `defender`. */
function getHitChance(game: Game, defender: PokemonIndex, attacker: PokemonIndex): number {
  const isShielded = hasStat(game, defender, Stat.firstDamagePrevented)
  if (isShielded && !game.hasAnyFlag(defender, PokemonFlag.UsedFirstDamagePrevention)) return 0
  const flipsCoin =
    hasStat(game, defender, Stat.damagePreventedOnHeads, attacker) ||
    hasStat(game, defender, Stat.survivesOnHeads) ||
    sumStat(game, defender, Stat.damageTakenOnHeads, attacker) < 0
  return flipsCoin ? CERTAIN >> 1 : CERTAIN
}

function modifyDamage(game: Game, attacker: PokemonIndex, defender: PokemonIndex, nameId: number, damage: number) {
  if (hasStat(game, defender, Stat.damagePrevented, attacker)) return 0
  const boostedDamage = damage + sumStat(game, attacker, Stat.damageDealt, defender, nameId)
  const change = sumStat(game, defender, Stat.damageTaken, attacker)
  return Math.max(0, applyWeakness(game, attacker, defender, boostedDamage) + change)
}

/** The damage that `defender` takes from an `attack` for `damage`. */
function getHitDamage(
  game: Game,
  attacker: PokemonOutlook,
  defender: PokemonOutlook,
  attack: AttackProfile,
  damage: number,
): number {
  if (damage === 0) return 0
  const mayBeModified =
    game.mayHaveStatIn(attacker.pokemon, StatGroup.Offence) || game.mayHaveStatIn(defender.pokemon, StatGroup.Defence)
  return mayBeModified
    ? modifyDamage(game, attacker.pokemon, defender.pokemon, attack.nameId, damage)
    : damage + getWeaknessBonus(attacker, defender)
}

/** `margin` is the expected damage less the HP that it must remove. */
function getKnockOutChance(margin: number, deviation: number): number {
  if (margin >= deviation) return CERTAIN
  if (margin >= 0) return 40
  if (margin >= -deviation) return 28
  return margin >= -2 * deviation ? 6 : 0
}

function findBestDamageInTwo({ active, supportDamage }: SideOutlook): number {
  let damage = 0
  for (let attacker = active; attacker !== NO_OUTLOOK; attacker = attacker.next) {
    damage = Math.max(damage, attacker.damageByTurns[2]!)
  }
  return damage + supportDamage
}

function measureGustTarget(attackers: SideOutlook, defenders: SideOutlook): number {
  let bestWorth = 0
  for (let target = defenders.active.next; target !== NO_OUTLOOK; target = target.next) {
    if (target.hp === target.maxHp) continue
    const hpShare = Math.min(16, ((16 * findBestDamageInTwo(attackers)) / target.hp) | 0)
    bestWorth = Math.max(bestWorth, target.points * hpShare)
  }
  return bestWorth
}

/** What one player can do to the other in their next turn. Reused between evaluations. */
export class Threat {
  /** The chance that the Active Pokémon can attack. */
  attackChance = 0
  /** The expected damage to the defender: by the Active Pokémon, and by the best attacker after a switch. */
  activeDamage = 0
  bestDamage = 0
  /** The HP that the defender has left after `bestDamage`. */
  survivingHp = 0
  activeKnockOutChance = 0
  knockOutChance = 0
  /** The chance that a Benched Pokémon would Knock Out the defender if it were promoted. */
  benchKnockOutChance = 0
  /** The points of the best Benched target that an attack can Knock Out, times the chance of reaching it. */
  benchTargetPoints = 0
  /** The chance of a Trainer that switches in a Benched Pokémon, within three turns. */
  laterGustChance = 0
  /** For the best damaged target on the Bench: its points, the sixteenths of its HP that a hit takes, and that chance. */
  gustPressure = 0
  /** For the best target of damage to the Bench: its points times the 32nds of its HP that one turn takes. */
  snipePressure = 0
  winChance = 0
  private hitDamage = 0
  private hitKnockOutChance = 0

  update(game: Game, attackers: SideOutlook, defenders: SideOutlook): void {
    const { active, odds } = attackers
    const defender = defenders.active
    const checkupCount = attackers.player === game.turnPlayer ? 1 : 2
    const remainingHp = defender.hp - attackers.supportDamage - checkupCount * defenders.conditionDamage
    this.attackChance = getAttackChance(game, attackers)
    let benchDamage = 0

    this.estimateHit(game, active, defender, remainingHp, this.attackChance, odds)
    this.bestDamage = this.activeDamage = this.hitDamage
    this.knockOutChance = this.activeKnockOutChance = this.hitKnockOutChance
    this.benchKnockOutChance = 0
    for (let attacker = active.next; attacker !== NO_OUTLOOK; attacker = attacker.next) {
      if (attacker.nextAttack === null && attacker.uncertainAttack === null) continue
      this.estimateHit(game, attacker, defender, remainingHp, CERTAIN, odds)
      benchDamage = Math.max(benchDamage, this.hitDamage)
      this.benchKnockOutChance = Math.max(this.benchKnockOutChance, this.hitKnockOutChance)
    }
    if (benchDamage > this.bestDamage || this.benchKnockOutChance > this.knockOutChance) {
      const switchChance = this.getSwitchChance(game, attackers)
      this.bestDamage = Math.max(this.bestDamage, scaleByChance(benchDamage, switchChance))
      this.knockOutChance = Math.max(this.knockOutChance, scaleByChance(this.benchKnockOutChance, switchChance))
    }
    this.survivingHp = Math.max(0, remainingHp - this.bestDamage)
    if (remainingHp <= 0) this.knockOutChance = this.activeKnockOutChance = CERTAIN

    const neededPoints = POINTS_TO_WIN - attackers.points
    const isDecisive = defender.points >= neededPoints || defenders.reserve === NO_OUTLOOK
    this.winChance = isDecisive ? this.knockOutChance : 0
    this.addBenchTargets(attackers, defenders, neededPoints)
    this.laterGustChance = odds.getChance(odds.groupSlots[Role.Gust]!, 2)
    this.gustPressure =
      this.laterGustChance === 0 ? 0 : scaleByChance(measureGustTarget(attackers, defenders), this.laterGustChance)
  }

  private getSwitchChance(game: Game, side: SideOutlook): number {
    const { pokemon, energy } = side.active
    if (side.supportSwitches > 0) return CERTAIN
    const effectChance = side.odds.getRoleChance(Role.Switch)
    const isHeld = game.hasAnyFlag(pokemon, IMMOBILE_CONDITIONS) || hasStat(game, pokemon, Stat.cannotRetreat)
    if (isHeld && side.player === game.turnPlayer) return effectChance
    const shortfall = side.retreatCost - energy
    if (shortfall <= 0) return CERTAIN
    const aidChance = shortfall > 2 ? 0 : side.odds.getRoleChance(Role.RetreatAid)
    // With a shortfall of one, the turn's Energy pays for the retreat but then not for the attack.
    return Math.max(effectChance, shortfall === 1 ? (CERTAIN + aidChance) >> 1 : (3 * aidChance) >> 2)
  }

  /** Sets `hitDamage` and `hitKnockOutChance` for the best next attack of `attacker`, certain or not. */
  private estimateHit(
    game: Game,
    attacker: PokemonOutlook,
    defender: PokemonOutlook,
    remainingHp: number,
    attackChance: number,
    odds: HandOdds,
  ): void {
    const { pokemon, nextAttack, uncertainAttack } = attacker
    this.hitDamage = this.hitKnockOutChance = 0
    const mayBeLocked = game.mayHaveStatIn(pokemon, StatGroup.Offence)
    if (
      nextAttack !== null &&
      !(mayBeLocked && hasStat(game, pokemon, Stat.cannotAttack, pokemon, nextAttack.nameId))
    ) {
      const damage = getHitDamage(game, attacker, defender, nextAttack, attacker.nextDamage)
      this.raiseHit(nextAttack, damage, remainingHp, attackChance, odds)
    }
    if (uncertainAttack !== null) {
      const damage = getHitDamage(game, attacker, defender, uncertainAttack, attacker.uncertainDamage)
      this.raiseHit(uncertainAttack, damage, remainingHp, attacker.uncertainChance, odds)
    }
    if (!game.mayHaveStatIn(defender.pokemon, StatGroup.Defence) || this.hitDamage === 0) return
    const hitChance = getHitChance(game, defender.pokemon, pokemon)
    this.hitDamage = scaleByChance(this.hitDamage, hitChance)
    this.hitKnockOutChance = scaleByChance(this.hitKnockOutChance, hitChance)
  }

  private raiseHit(attack: AttackProfile, damage: number, remainingHp: number, chance: number, odds: HandOdds) {
    const totalDamage = damage + attack.effectDamage
    let knockOutChance = getKnockOutChance(totalDamage - remainingHp, damage === 0 ? 0 : attack.deviation)
    if (damage > 0 && knockOutChance < CERTAIN && totalDamage + TYPICAL_BOOST >= remainingHp)
      knockOutChance = Math.max(knockOutChance, (3 * odds.getRoleChance(Role.Boost)) >> 2)
    this.hitDamage += scaleByChance(Math.max(0, totalDamage - this.hitDamage), chance)
    this.hitKnockOutChance += scaleByChance(Math.max(0, knockOutChance - this.hitKnockOutChance), chance)
  }

  private addBenchTargets(attackers: SideOutlook, defenders: SideOutlook, neededPoints: number): void {
    const { nextAttack } = attackers.active
    const snipeDamage = attackers.supportBenchDamage + (nextAttack === null ? 0 : nextAttack.benchDamage)
    const gustDamage = this.bestDamage + attackers.supportDamage
    let lowestPoints = defenders.reserve === NO_OUTLOOK ? 0 : POINTS_TO_WIN
    this.benchTargetPoints = this.snipePressure = 0
    for (let target = defenders.active.next; target !== NO_OUTLOOK; target = target.next) {
      const { hp, maxHp, points } = target
      lowestPoints = Math.min(lowestPoints, hp <= gustDamage ? points : 0)
      if (snipeDamage > 0)
        this.snipePressure = Math.max(this.snipePressure, points * Math.min(32, ((32 * snipeDamage) / hp) | 0))
      if (hp <= snipeDamage) this.addBenchTarget(points, CERTAIN, neededPoints)
      else if (hp <= gustDamage && (hp < maxHp || attackers.supportBenchDamage > 0 || attackers.deck.gustsUndamaged))
        this.addBenchTarget(points, attackers.odds.getRoleChance(Role.Gust), neededPoints)
    }
    // After a forced switch, the defender promotes the Pokémon that costs them least.
    if (lowestPoints > 0) this.addBenchTarget(lowestPoints, attackers.odds.getRoleChance(Role.Repel), neededPoints)
  }

  private addBenchTarget(points: number, chance: number, neededPoints: number): void {
    this.benchTargetPoints = Math.max(this.benchTargetPoints, points * chance)
    if (points >= neededPoints) this.winChance = Math.max(this.winChance, chance)
  }
}
