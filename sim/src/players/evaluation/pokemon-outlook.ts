import { DECK_SIZE } from '@deck/domain/decks'
import { countBits, getLowestBit } from '../../engine/bits.ts'
import type { CompiledCard } from '../../engine/compiled-card.ts'
import { createContext } from '../../engine/context.ts'
import { NONE, Stat } from '../../engine/indices.ts'
import type { PokemonIndex } from '../../engine/observer.ts'
import { countMissingEnergy } from '../../engine/rules/energy.ts'
import { getMaxHp } from '../../engine/rules/pokemon-stats.ts'
import { isFirstTurn } from '../../engine/rules/turns.ts'
import type { Game } from '../../engine/state/game.ts'
import type { AttackProfile } from '../profiles/card-profile.ts'
import { FULL_RATE, type AttackGoal, type DeckCardProfile, type EvolutionPath } from '../profiles/deck-profile.ts'
import { CERTAIN, scaleByChance, type HandOdds } from './hand-odds.ts'

/** The most turns of Energy that an outlook covers. */
export const HORIZON = 4

const MAX_USEFUL_DAMAGE = 250

/** The share of an attack's power that counts, indexed by the Energy that it lacks. */
const READINESS = Int32Array.of(64, 49, 37, 27, 19, 13, 8)

/** The Energy that effects can attach to one Pokémon. */
export interface EnergySupply {
  /** The type that the Energy Zone gives next. */
  zoneType: number
  perTurn: number
  /** Before the next attack. */
  nextTurn: number
  /** The chance of one more before the next attack, from a card that is not yet in play or at hand. */
  extraChance: number
}

/** Returns an integer that determines which costs `pokemon` can pay, or `NONE` if no small one does. */
function getEnergyKey(game: Game, pokemon: PokemonIndex): number {
  if (game.mayHaveStat(pokemon, Stat.attackCost) || game.mayHaveStat(pokemon, Stat.doubleEnergy)) return NONE
  const types = game.getEnergyTypeMask(pokemon)
  const key = types | (game.getEnergyTotal(pokemon) << 12)
  if ((types & (types - 1)) === 0) return key
  return countBits(types) === 2 ? key | (game.getEnergy(pokemon, getLowestBit(types)) << 20) : NONE
}

/** What one Pokémon in play can do over its next turns. The instance is reused between evaluations. */
export class PokemonOutlook {
  readonly pokemon: PokemonIndex
  card: CompiledCard
  hp = 0
  maxHp = 0
  points = 0
  energy = 0
  usefulEnergy = 0
  /** The expected damage of its best attack, indexed by the turns for which it gets the Zone's Energy. */
  readonly damageByTurns = new Int32Array(HORIZON + 1)
  /** The power of the best attack that it is working towards, discounted by the Energy and cards that it lacks. */
  potential = 0
  /** The Energy that this attack lacks. */
  missingEnergy = 0
  /** The best attack that its top card can use in its owner's next turn. */
  nextAttack: AttackProfile | null = null
  nextDamage = 0
  /** A stronger attack that needs an Evolution or extra Energy, and the chance of having that in time. */
  uncertainAttack: AttackProfile | null = null
  uncertainDamage = 0
  uncertainChance = 0
  /** The chance that it can evolve next turn, and what it can expect to gain by evolving. */
  evolutionChance = 0
  expectedHpGain = 0
  expectedSupport = 0

  /** Everything that the attack and evolution fields were computed from, so that they are kept until it changes. */
  private pokemonKey = NONE
  private energyKey = NONE
  private handKey = NONE
  private poolKey = NONE

  /** `placeholder` is the value of `card` until the first update. */
  constructor(pokemon: PokemonIndex, placeholder: CompiledCard) {
    this.pokemon = pokemon
    this.card = placeholder
  }

  update(game: Game, profile: DeckCardProfile, odds: HandOdds, supply: EnergySupply): void {
    const { pokemon } = this
    this.maxHp = getMaxHp(game, pokemon)
    this.hp = this.maxHp - game.getDamage(pokemon)
    this.energy = game.getEnergyTotal(pokemon)
    const supplyKey = supply.zoneType | (supply.perTurn << 4) | (supply.nextTurn << 9) | (supply.extraChance << 14)
    const ruleKey = (isFirstTurn(game) ? 1 : 0) | (odds.canPlayItems ? 2 : 0)
    const pokemonKey = game.getTopCardIndex(pokemon) | (ruleKey << 6) | (supplyKey << 8)
    const energyKey = profile.hasVariableDamage ? NONE : getEnergyKey(game, pokemon)
    const handKey = profile.lineSlots && (odds.knownSlots & profile.lineSlots) | (odds.drawCount << DECK_SIZE)
    const poolKey = profile.lineSlots && (odds.poolSlots & profile.lineSlots) | (odds.poolSize << DECK_SIZE)
    const hasSameCards = pokemonKey === this.pokemonKey && handKey === this.handKey && poolKey === this.poolKey
    if (hasSameCards && energyKey === this.energyKey && energyKey !== NONE) return
    this.pokemonKey = pokemonKey
    this.energyKey = energyKey
    this.handKey = handKey
    this.poolKey = poolKey
    this.updateAttacks(game, profile, odds, supply)
  }

  private updateAttacks(game: Game, profile: DeckCardProfile, odds: HandOdds, supply: EnergySupply): void {
    this.card = game.getTopCard(this.pokemon)
    this.points = this.card.points
    this.usefulEnergy = Math.min(this.energy, profile.energyNeed)
    for (let turnCount = 0; turnCount <= HORIZON; turnCount++) this.damageByTurns[turnCount] = 0
    this.potential = this.missingEnergy = this.nextDamage = this.uncertainDamage = this.uncertainChance = 0
    this.evolutionChance = this.expectedHpGain = this.expectedSupport = 0
    this.nextAttack = this.uncertainAttack = null

    const { goals, evolutions } = profile
    for (let index = 0; index < goals.length; index++) this.addOwnGoal(game, goals[index]!, supply)
    for (let index = 0; index < evolutions.length; index++) {
      this.addEvolution(game, evolutions[index]!, profile.evolvesItself, odds, supply)
    }
  }

  private addOwnGoal(game: Game, goal: AttackGoal, supply: EnergySupply): void {
    const { attack } = goal
    const missingCount = countMissingEnergy(game, this.pokemon, attack.cost)
    const firstTurn = this.countTurnsToPay(game, goal, missingCount, supply)
    if (firstTurn === NONE) return
    const damage = this.estimateDamage(game, attack, missingCount, supply)
    for (let turnCount = firstTurn; turnCount <= HORIZON; turnCount++) {
      this.damageByTurns[turnCount] = Math.max(this.damageByTurns[turnCount]!, damage + attack.effectDamage)
    }
    this.raisePotential(damage + attack.effectWorth, missingCount, CERTAIN)
    if (firstTurn <= 1 && (this.nextAttack === null || damage > this.nextDamage)) {
      this.nextAttack = attack
      this.nextDamage = damage
    }
    if (firstTurn > 1 && missingCount <= supply.nextTurn + 2)
      this.addUncertainAttack(attack, damage, supply.extraChance)
  }

  private addEvolution(game: Game, path: EvolutionPath, evolvesItself: boolean, odds: HandOdds, supply: EnergySupply) {
    let nextChance = isFirstTurn(game) ? 0 : odds.getChance(path.slots, 0)
    let laterChance = odds.getChance(path.slots, evolvesItself ? 3 : 1)
    if ((path.skipSlots | path.middleSlots) !== 0) {
      nextChance = odds.canPlayItems ? scaleByChance(nextChance, odds.getChance(path.skipSlots, 0)) : 0
      laterChance = scaleByChance(laterChance, odds.getChance(path.skipSlots | path.middleSlots, 1))
    }
    if (laterChance === 0) return
    // An Evolution in the hand is still worth less than the same card in play.
    const meanChance = (nextChance + 6 * laterChance) >> 3
    const hpGain = path.card.hp - game.getTopCard(this.pokemon).hp
    this.evolutionChance = Math.max(this.evolutionChance, nextChance)
    this.expectedHpGain = Math.max(this.expectedHpGain, scaleByChance(hpGain, meanChance))
    this.expectedSupport = Math.max(this.expectedSupport, scaleByChance(path.supportWorth, meanChance))

    for (let index = 0; index < path.goals.length; index++) {
      const goal = path.goals[index]!
      const { attack } = goal
      const missingCount = countMissingEnergy(game, this.pokemon, attack.cost)
      const firstTurn = this.countTurnsToPay(game, goal, missingCount, supply)
      if (firstTurn === NONE) continue
      const damage = this.estimateDamage(game, attack, missingCount, supply)
      for (let turnCount = firstTurn; turnCount <= HORIZON; turnCount++) {
        const gain = damage + attack.effectDamage - this.damageByTurns[turnCount]!
        if (gain > 0) this.damageByTurns[turnCount]! += scaleByChance(gain, turnCount <= 1 ? nextChance : laterChance)
      }
      this.raisePotential(damage + attack.effectWorth, missingCount, meanChance)
      if (firstTurn <= 1) this.addUncertainAttack(attack, damage, nextChance)
      else if (missingCount <= supply.nextTurn + 2)
        this.addUncertainAttack(attack, damage, scaleByChance(nextChance, supply.extraChance))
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

  /** Returns `NONE` when nothing in play produces the Energy. */
  private countTurnsToPay(game: Game, goal: AttackGoal, missingCount: number, supply: EnergySupply): number {
    if (missingCount === 0) return 0
    const zoneHelps = goal.zoneRate === FULL_RATE || this.isZoneEnergyUseful(game, goal, missingCount, supply.zoneType)
    const laterCount = missingCount - supply.nextTurn - (zoneHelps ? 1 : 0)
    if (laterCount <= 0) return 1
    const rate = (goal.zoneRate === 0 && zoneHelps ? FULL_RATE >> 1 : goal.zoneRate) + FULL_RATE * supply.perTurn
    return rate === 0 ? NONE : 1 + (((FULL_RATE * laterCount + rate - 1) / rate) | 0)
  }

  private isZoneEnergyUseful(game: Game, { attack }: AttackGoal, missingCount: number, zoneType: number): boolean {
    game.addEnergy(this.pokemon, zoneType, 1)
    const isUseful = countMissingEnergy(game, this.pokemon, attack.cost) < missingCount
    game.addEnergy(this.pokemon, zoneType, -1)
    return isUseful
  }

  /** Damage that depends on the board is estimated with the Energy that the Pokémon will have by then. */
  private estimateDamage(
    game: Game,
    attack: AttackProfile,
    missingCount: number,
    { zoneType, nextTurn }: EnergySupply,
  ): number {
    if (attack.getDamage === null) return attack.damage
    const { pokemon } = this
    const addedCount = Math.max(1 + nextTurn, missingCount)
    game.addEnergy(pokemon, zoneType, addedCount)
    const damage = attack.getDamage(game, createContext(game.getTopCardIndex(pokemon), pokemon, pokemon))
    game.addEnergy(pokemon, zoneType, -addedCount)
    return Math.min(Math.max(damage | 0, 0), MAX_USEFUL_DAMAGE)
  }
}
