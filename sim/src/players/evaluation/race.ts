import { getLowestBit } from '../../engine/bits.ts'
import { NONE, POKEMON_COUNT, Stat } from '../../engine/indices.ts'
import type { PokemonIndex } from '../../engine/observer.ts'
import { POINTS_TO_WIN } from '../../engine/rules/knock-outs.ts'
import { hasStat } from '../../engine/rules/passives.ts'
import type { Game } from '../../engine/state/game.ts'
import { HORIZON } from './pokemon-outlook.ts'
import type { SideOutlook } from './side-outlook.ts'
import type { Threat } from './threat.ts'

const RACE_TURN_COUNT = 8
const WEAKNESS_BONUS = 20

/** One player's Pokémon during a race. */
class RaceSide {
  readonly outlook: SideOutlook
  active: PokemonIndex = NONE
  reserve: PokemonIndex = NONE
  benchMask = 0
  points = 0
  canRetreat = false
  /** The points that it took, each weighted by the turns that were left. */
  score = 0

  constructor(outlook: SideOutlook) {
    this.outlook = outlook
  }

  findReserve(): PokemonIndex {
    let reserve = NONE
    let bestPotential = -1
    for (let rest = this.benchMask; rest !== 0; rest &= rest - 1) {
      const { pokemon, potential } = this.outlook.getOutlook(getLowestBit(rest))
      if (potential <= bestPotential) continue
      reserve = pokemon
      bestPotential = potential
    }
    return reserve
  }

  promoteReserve(): void {
    this.active = this.reserve
    this.benchMask &= ~(1 << this.reserve)
    this.reserve = this.findReserve()
    this.canRetreat = false
  }
}

/**
 * Plays the next turns roughly and with no cards: each side attaches one Energy a turn, attacks for its expected
 * damage, and replaces a Knocked Out Pokémon with its best reserve.
 */
export class Race {
  /** The player who won, or `NONE`, and the turns that were left. */
  winner = NONE
  spareTurnCount = 0
  private readonly sides: readonly RaceSide[]
  private readonly hp = new Int32Array(POKEMON_COUNT)
  private readonly energyTurns = new Int32Array(POKEMON_COUNT)

  constructor(outlooks: readonly SideOutlook[]) {
    this.sides = outlooks.map((outlook) => new RaceSide(outlook))
  }

  getScore(player: number): number {
    return this.sides[player]!.score
  }

  /** `firstThreat` is that of the player on turn, and replaces the rough damage of the first attack. */
  run(game: Game, firstThreat: Threat): void {
    let attackers = this.sides[game.turnPlayer]!
    let defenders = this.sides[game.turnPlayer ^ 1]!
    this.resetSide(game, attackers)
    this.resetSide(game, defenders)
    // The first attack comes before the defender can evolve.
    const delayedHp = defenders.outlook.active.expectedHpGain
    const firstDefender = defenders.active
    this.hp[firstDefender]! -= delayedHp
    this.winner = NONE
    for (let turnsLeft = RACE_TURN_COUNT; turnsLeft > 0; turnsLeft--) {
      const roughDamage = this.prepareAttack(game, attackers, defenders.active)
      const isFirstTurn = turnsLeft === RACE_TURN_COUNT
      const damage = isFirstTurn ? firstThreat.bestDamage + defenders.outlook.conditionDamage : roughDamage
      if ((this.hp[defenders.active]! -= damage + attackers.outlook.supportDamage) <= 0) {
        const { points } = defenders.outlook.getOutlook(defenders.active)
        attackers.score += Math.min(points, POINTS_TO_WIN - attackers.points) * (turnsLeft + 2)
        attackers.points += points
        if (attackers.points >= POINTS_TO_WIN || defenders.reserve === NONE) {
          this.winner = attackers.outlook.player
          this.spareTurnCount = turnsLeft
          return
        }
        defenders.promoteReserve()
      } else this.hp[defenders.active]! += Math.min(damage, defenders.outlook.supportHealing)
      if (isFirstTurn) this.hp[firstDefender]! += delayedHp
      const nextAttackers = defenders
      defenders = attackers
      attackers = nextAttackers
    }
  }

  private resetSide(game: Game, side: RaceSide): void {
    const { outlook } = side
    side.active = outlook.active.pokemon
    side.reserve = outlook.reserve?.pokemon ?? NONE
    side.benchMask = game.getBenchMask(outlook.player)
    side.points = game.getPoints(outlook.player)
    side.canRetreat = outlook.retreatCost <= outlook.active.energy || outlook.supportSwitches > 0
    side.score = 0
    for (let rest = game.getPokemonMask(outlook.player); rest !== 0; rest &= rest - 1) {
      const { pokemon, hp, expectedHpGain } = outlook.getOutlook(getLowestBit(rest))
      this.hp[pokemon] = hp + expectedHpGain
      this.energyTurns[pokemon] = 0
    }
  }

  private getDamage(side: RaceSide, pokemon: PokemonIndex, extraTurnCount: number): number {
    const turnCount = Math.min(HORIZON, this.energyTurns[pokemon]! + extraTurnCount)
    return side.outlook.getOutlook(pokemon).damageByTurns[turnCount]!
  }

  /** Retreats to a stronger attacker, attaches the turn's Energy, and returns the damage to `defender`. */
  private prepareAttack(game: Game, side: RaceSide, defender: PokemonIndex): number {
    let damage = this.getDamage(side, side.active, 1)
    if (side.canRetreat && side.reserve !== NONE && damage < this.hp[defender]!) {
      const reserveDamage = this.getDamage(side, side.reserve, 1)
      if (reserveDamage > damage + WEAKNESS_BONUS) {
        side.benchMask |= 1 << side.active
        side.promoteReserve()
        damage = reserveDamage
      }
    }
    const { active, reserve } = side
    const needsEnergy =
      reserve === NONE ||
      damage > this.getDamage(side, active, 0) ||
      this.getDamage(side, active, 3) > Math.max(damage, this.getDamage(side, reserve, 3) - 1)
    this.energyTurns[needsEnergy ? active : reserve]!++
    if (damage === 0 || hasStat(game, defender, Stat.damagePrevented, active)) return 0
    const isWeak = (game.getTopCard(defender).weaknessMask & game.getTopCard(active).typeMask) !== 0
    return isWeak ? damage + WEAKNESS_BONUS : damage
  }
}
