import { createContext } from '../../engine/context.ts'
import { NONE, POKEMON_COUNT } from '../../engine/indices.ts'
import type { PokemonIndex } from '../../engine/observer.ts'
import { WEAKNESS_BONUS } from '../../engine/rules/damage.ts'
import { countMissingEnergy } from '../../engine/rules/energy.ts'
import type { Game } from '../../engine/state/game.ts'
import type { AttackProfile } from '../profiles/card-profile.ts'
import { FULL_RATE, type AttackGoal, type DeckCardProfile, type EvolutionPath } from '../profiles/deck-profile.ts'
import { getExtraChance, getNextTurnCount, getPerTurnCount, getZoneType, type EnergySupply } from './energy-supply.ts'
import { CERTAIN, Lock, scaleByChance, type HandOdds } from './hand-odds.ts'

/** The most turns of Energy that an outlook covers. */
export const HORIZON = 4

const MAX_USEFUL_DAMAGE = 250
/** Stands in for `zoneRate` while a Pokémon waits for a type that only an effect attaches. */
const FOREIGN_RATE = FULL_RATE / 3

/** The share of an attack's power that counts, indexed by the Energy that it lacks. */
const READINESS = Int32Array.of(64, 49, 37, 27, 19, 13, 8)

/** Damage that depends on the board is estimated with the Energy that `pokemon` will have by then. */
export function estimateDamage(
  game: Game,
  pokemon: PokemonIndex,
  attack: AttackProfile,
  missingCount: number,
  supply: EnergySupply,
): number {
  if (attack.getDamage === null) return attack.damage
  const addedCount = Math.max(1 + getNextTurnCount(supply), missingCount)
  game.addEnergy(pokemon, getZoneType(supply), addedCount)
  const damage = attack.getDamage(game, createContext(game.getTopCardIndex(pokemon), pokemon, pokemon))
  game.addEnergy(pokemon, getZoneType(supply), -addedCount)
  return Math.min(Math.max(damage | 0, 0), MAX_USEFUL_DAMAGE)
}

/** By the printed types, without modifiers. */
export const getWeaknessBonus = (attacker: PokemonOutlook, defender: PokemonOutlook): number =>
  (defender.weaknessMask & attacker.typeMask) === 0 ? 0 : WEAKNESS_BONUS

/** What one Pokémon in play can do over its next turns. The instance is reused between evaluations. */
export class PokemonOutlook {
  readonly pokemon: PokemonIndex

  // `SideOutlook` and `RaceSide` set these in every evaluation.
  /** The Pokémon of a side form a linked list: the Active Pokémon, the Bench by falling index, and `NO_OUTLOOK`. */
  next: PokemonOutlook = this
  hp = 0
  maxHp = 0
  raceHp = 0
  raceEnergyTurns = 0

  // `compute` sets the rest. These are copied from its top card.
  printedHp = 0
  points = 0
  stage = 0
  typeMask = 0
  weaknessMask = 0

  energy = 0
  usefulEnergy = 0
  /** The Energy that it lacks for its printed Retreat Cost. */
  retreatShortfall = 0
  /** The expected damage of its best attack, indexed by the turns for which it gets the Zone's Energy. */
  readonly damageByTurns = new Int32Array(HORIZON + 1)
  /** The power of the best attack that it is working towards, discounted by the Energy and cards that it lacks. */
  potential = 0
  /** Orders Pokémon by potential, and by lower index among equals. Always positive. */
  reserveRank = 0
  /** The Energy that the attack behind `potential` lacks. */
  missingEnergy = 0
  /** The best attack that its top card can use in its owner's next turn. */
  nextAttack: AttackProfile | null = null
  nextDamage = 0
  /** Whether an attack that it can use then attaches Energy. */
  chargesByAttack = false
  /** A stronger attack that needs an Evolution or extra Energy, and the chance of having that in time. */
  uncertainAttack: AttackProfile | null = null
  uncertainDamage = 0
  uncertainChance = 0
  /** The chance that it can evolve next turn, and what it can expect to gain by evolving. */
  evolutionChance = 0
  expectedHpGain = 0
  expectedSupport = 0

  constructor(pokemon: PokemonIndex) {
    this.pokemon = pokemon
  }

  compute(game: Game, profile: DeckCardProfile, odds: HandOdds, supply: EnergySupply): void {
    const card = game.getTopCard(this.pokemon)
    this.printedHp = card.hp
    this.points = card.points
    this.stage = card.stage
    this.typeMask = card.typeMask
    this.weaknessMask = card.weaknessMask
    this.energy = game.getEnergyTotal(this.pokemon)
    this.usefulEnergy = Math.min(this.energy, profile.energyNeed)
    this.retreatShortfall = Math.max(0, card.retreatCost - this.energy)
    for (let turnCount = 0; turnCount <= HORIZON; turnCount++) this.damageByTurns[turnCount] = 0
    this.potential = this.missingEnergy = this.nextDamage = this.uncertainDamage = this.uncertainChance = 0
    this.evolutionChance = this.expectedHpGain = this.expectedSupport = 0
    this.nextAttack = this.uncertainAttack = null
    this.chargesByAttack = false

    const { goals, evolutions } = profile
    for (let index = 0; index < goals.length; index++) this.addOwnGoal(game, goals[index]!, supply)
    for (let index = 0; index < evolutions.length; index++) {
      this.addEvolution(game, evolutions[index]!, profile.evolvesItself, odds, supply)
    }
    this.reserveRank = (this.potential + 1) * POKEMON_COUNT - this.pokemon
  }

  private addOwnGoal(game: Game, goal: AttackGoal, supply: EnergySupply): void {
    const { attack } = goal
    const missingCount = countMissingEnergy(game, this.pokemon, attack.cost)
    const firstTurn = this.countTurnsToPay(game, goal, missingCount, supply)
    if (firstTurn === NONE) return
    const damage = estimateDamage(game, this.pokemon, attack, missingCount, supply)
    for (let turnCount = firstTurn; turnCount <= HORIZON; turnCount++) {
      this.damageByTurns[turnCount] = Math.max(this.damageByTurns[turnCount]!, damage + attack.effectDamage)
    }
    this.raisePotential(damage + attack.effectWorth, missingCount + this.getForeignDelay(game, goal, supply), CERTAIN)
    if (firstTurn <= 1 && (this.nextAttack === null || damage > this.nextDamage)) {
      this.nextAttack = attack
      this.nextDamage = damage
    }
    if (firstTurn <= 1 && attack.traits.charge >= 1) this.chargesByAttack = true
    if (firstTurn > 1 && missingCount <= getNextTurnCount(supply) + 2)
      this.addUncertainAttack(attack, damage, getExtraChance(supply))
  }

  private addEvolution(game: Game, path: EvolutionPath, evolvesItself: boolean, odds: HandOdds, supply: EnergySupply) {
    let nextChance = odds.isLocked(Lock.Evolutions) ? 0 : odds.getChance(path.slots, 0)
    let laterChance = odds.getChance(path.slots, evolvesItself ? 3 : 1)
    if ((path.skipSlots | path.middleSlots) !== 0) {
      nextChance = odds.isLocked(Lock.Items) ? 0 : scaleByChance(nextChance, odds.getChance(path.skipSlots, 0))
      laterChance = scaleByChance(laterChance, odds.getChance(path.skipSlots | path.middleSlots, 1))
    }
    if (laterChance === 0) return
    // An Evolution in the hand is still worth less than the same card in play.
    const meanChance = (nextChance + 6 * laterChance) >> 3
    const hpGain = path.card.hp - this.printedHp
    this.evolutionChance = Math.max(this.evolutionChance, nextChance)
    this.expectedHpGain = Math.max(this.expectedHpGain, scaleByChance(hpGain, meanChance))
    this.expectedSupport = Math.max(this.expectedSupport, scaleByChance(path.supportWorth, meanChance))

    for (let index = 0; index < path.goals.length; index++) {
      const goal = path.goals[index]!
      const { attack } = goal
      const missingCount = countMissingEnergy(game, this.pokemon, attack.cost)
      const firstTurn = this.countTurnsToPay(game, goal, missingCount, supply)
      if (firstTurn === NONE) continue
      const damage = estimateDamage(game, this.pokemon, attack, missingCount, supply)
      for (let turnCount = firstTurn; turnCount <= HORIZON; turnCount++) {
        const gain = damage + attack.effectDamage - this.damageByTurns[turnCount]!
        if (gain > 0) this.damageByTurns[turnCount]! += scaleByChance(gain, turnCount <= 1 ? nextChance : laterChance)
      }
      this.raisePotential(
        damage + attack.effectWorth,
        missingCount + this.getForeignDelay(game, goal, supply),
        meanChance,
      )
      if (firstTurn <= 1) this.addUncertainAttack(attack, damage, nextChance)
      else if (missingCount <= getNextTurnCount(supply) + 2)
        this.addUncertainAttack(attack, damage, scaleByChance(nextChance, getExtraChance(supply)))
    }
  }

  private addUncertainAttack(attack: AttackProfile, damage: number, chance: number): void {
    const bestGain = Math.max(0, (this.uncertainDamage - this.nextDamage) * this.uncertainChance)
    if ((damage - this.nextDamage) * chance <= bestGain) return
    this.uncertainAttack = attack
    this.uncertainDamage = damage
    this.uncertainChance = chance
  }

  private raisePotential(power: number, missingCount: number, chance: number): void {
    const gain = scaleByChance(power, READINESS[Math.min(missingCount, READINESS.length - 1)]!) - this.potential
    if (gain <= 0) return
    this.potential += scaleByChance(gain, chance)
    this.missingEnergy = missingCount
  }

  /** A missing type that only an effect attaches counts as one more missing Energy, unless such an effect is ready. */
  private getForeignDelay(game: Game, { foreignTypeMask }: AttackGoal, supply: EnergySupply): number {
    return (foreignTypeMask & ~game.getEnergyTypeMask(this.pokemon)) !== 0 && getNextTurnCount(supply) === 0 ? 1 : 0
  }

  /** Returns `NONE` when nothing in the deck produces the Energy. */
  private countTurnsToPay(game: Game, goal: AttackGoal, missingCount: number, supply: EnergySupply): number {
    if (missingCount === 0) return 0
    const absentTypeMask = goal.foreignTypeMask & ~game.getEnergyTypeMask(this.pokemon)
    if ((absentTypeMask & goal.unavailableTypeMask) !== 0) return NONE
    const zoneHelps =
      (goal.zoneRate === FULL_RATE && goal.foreignTypeMask === 0) ||
      this.isZoneEnergyUseful(game, goal, missingCount, getZoneType(supply))
    const laterCount = missingCount - getNextTurnCount(supply) - (zoneHelps ? 1 : 0)
    if (laterCount <= 0) return 1
    const rate = (absentTypeMask === 0 ? goal.zoneRate : FOREIGN_RATE) + FULL_RATE * getPerTurnCount(supply)
    return 1 + (((FULL_RATE * laterCount + rate - 1) / rate) | 0)
  }

  private isZoneEnergyUseful(game: Game, { attack }: AttackGoal, missingCount: number, zoneType: number): boolean {
    game.addEnergy(this.pokemon, zoneType, 1)
    const isUseful = countMissingEnergy(game, this.pokemon, attack.cost) < missingCount
    game.addEnergy(this.pokemon, zoneType, -1)
    return isUseful
  }
}
