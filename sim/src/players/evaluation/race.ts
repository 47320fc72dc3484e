import { hasBit } from '../../engine/bits.ts'
import { NONE, Stat, StatGroup } from '../../engine/indices.ts'
import { WEAKNESS_BONUS } from '../../engine/rules/damage.ts'
import { POINTS_TO_WIN } from '../../engine/rules/knock-outs.ts'
import { hasStat } from '../../engine/rules/passives.ts'
import type { Game } from '../../engine/state/game.ts'
import { NO_OUTLOOK } from './outlook-cache.ts'
import { getWeaknessBonus, HORIZON, type PokemonOutlook } from './pokemon-outlook.ts'
import type { SideOutlook } from './side-outlook.ts'

const RACE_TURN_COUNT = 8
/** The least shortfall that the turn's Energy does not cover. */
const CANNOT_RETREAT = 2

function getDamage(pokemon: PokemonOutlook, extraTurnCount: number): number {
  return pokemon.damageByTurns[Math.min(HORIZON, pokemon.raceEnergyTurns + extraTurnCount)]!
}

function isBlocked(game: Game, { pokemon: attacker }: PokemonOutlook, { pokemon: defender }: PokemonOutlook): boolean {
  return game.mayHaveStatIn(defender, StatGroup.Defence) && hasStat(game, defender, Stat.damagePrevented, attacker)
}

/** One player's Pokémon during a race, and that player's result. */
export class RaceSide {
  readonly outlook: SideOutlook
  active = NO_OUTLOOK
  reserve = NO_OUTLOOK
  points = 0
  /** The points that it took, each weighted by the turns that were left. */
  score = 0
  /** The turns that were left when it won, or `NONE`. */
  spareTurnCount = NONE
  private benchMask = 0
  /** The Energy that the Active Pokémon lacks for a retreat. A side retreats at most once. */
  private retreatShortfall = 0

  constructor(outlook: SideOutlook) {
    this.outlook = outlook
  }

  reset(game: Game): void {
    const { outlook } = this
    this.active = outlook.active
    this.reserve = outlook.reserve
    this.benchMask = game.getBenchMask(outlook.player)
    this.points = outlook.points
    this.retreatShortfall = outlook.supportSwitches > 0 ? 0 : Math.max(0, outlook.retreatCost - outlook.active.energy)
    this.score = 0
    this.spareTurnCount = NONE
    for (let pokemon = outlook.active; pokemon !== NO_OUTLOOK; pokemon = pokemon.next) {
      pokemon.raceHp = pokemon.hp + pokemon.expectedHpGain
      pokemon.raceEnergyTurns = 0
    }
  }

  promoteReserve(): void {
    this.active = this.reserve
    this.benchMask &= ~(1 << this.reserve.pokemon)
    this.retreatShortfall = CANNOT_RETREAT
    let reserve = NO_OUTLOOK
    for (let other = this.outlook.active; other !== NO_OUTLOOK; other = other.next) {
      if (hasBit(this.benchMask, other.pokemon) && other.reserveRank > reserve.reserveRank) reserve = other
    }
    this.reserve = reserve
  }

  /** Retreats to a stronger attacker, attaches the turn's Energy, and returns the damage before Weakness. */
  prepareAttack(defenderHp: number): number {
    let damage = getDamage(this.active, 1)
    const { retreatShortfall } = this
    if (retreatShortfall < CANNOT_RETREAT && damage < defenderHp) {
      const reserveDamage = getDamage(this.reserve, 1 - retreatShortfall)
      if (reserveDamage > damage + WEAKNESS_BONUS) {
        this.benchMask |= 1 << this.active.pokemon
        this.promoteReserve()
        // The turn's Energy paid for the retreat.
        if (retreatShortfall > 0) return reserveDamage
        damage = reserveDamage
      }
    }
    const { active, reserve } = this
    const needsEnergy =
      reserve === NO_OUTLOOK ||
      damage > getDamage(active, 0) ||
      (getDamage(active, 3) > damage && getDamage(active, 3) >= getDamage(reserve, 3))
    if (needsEnergy) active.raceEnergyTurns++
    else reserve.raceEnergyTurns++
    if (active.chargesByAttack && reserve !== NO_OUTLOOK) reserve.raceEnergyTurns++
    return damage
  }
}

/**
 * Plays the next turns roughly and with no cards: each side attaches one Energy a turn, attacks for its expected
 * damage, and replaces a Knocked Out Pokémon with its best reserve. `firstSide` starts, with an attack for `firstDamage`.
 */
export function runRace(game: Game, firstSide: RaceSide, secondSide: RaceSide, firstDamage: number): void {
  let attackers = firstSide
  let defenders = secondSide
  attackers.reset(game)
  defenders.reset(game)
  // The first attack comes before the defender can evolve.
  defenders.active.raceHp = defenders.active.hp
  for (let turnsLeft = RACE_TURN_COUNT; turnsLeft > 0; turnsLeft--) {
    const defender = defenders.active
    let damage = attackers.prepareAttack(defender.raceHp)
    if (turnsLeft === RACE_TURN_COUNT) damage = firstDamage + defenders.outlook.conditionDamage
    else if (damage === 0 || isBlocked(game, attackers.active, defender)) damage = 0
    else damage += getWeaknessBonus(attackers.active, defender)

    defender.raceHp -= damage + attackers.outlook.supportDamage
    if (defender.raceHp > 0) {
      defender.raceHp += Math.min(damage, defenders.outlook.supportHealing)
      if (turnsLeft === RACE_TURN_COUNT) defender.raceHp += defender.expectedHpGain
    } else {
      attackers.score += Math.min(defender.points, POINTS_TO_WIN - attackers.points) * (turnsLeft + 2)
      attackers.points += defender.points
      if (attackers.points >= POINTS_TO_WIN || defenders.reserve === NO_OUTLOOK) {
        attackers.spareTurnCount = turnsLeft
        return
      }
      defenders.promoteReserve()
    }
    const nextAttackers = defenders
    defenders = attackers
    attackers = nextAttackers
  }
}
