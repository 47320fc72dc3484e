import { COST_TYPES } from '@deck/domain/cards'
import { getLowestBit } from '../bits.ts'
import type { CompiledCost } from '../compiled-card.ts'
import { COLORLESS, GameEvent, NONE, POKEMON_COUNT, Stat, StatGroup } from '../indices.ts'
import type { CardIndex, PokemonIndex } from '../observer.ts'
import { getDiscardHolder, type EnergyHolder } from '../state/board-state.ts'
import type { Game } from '../state/game.ts'
import { rollEnergy } from './luck.ts'
import { filterByStat, hasStat, raiseEvent, sumStat } from './passives.ts'

/** How much Energy one attached Energy of `type` provides. */
export function getEnergyValue(game: Game, pokemon: PokemonIndex, type: number): number {
  return hasStat(game, pokemon, Stat.doubleEnergy, pokemon, type) ? 2 : 1
}

export function countProvidedEnergy(game: Game, pokemon: PokemonIndex, type: number): number {
  return game.getEnergy(pokemon, type) * getEnergyValue(game, pokemon, type)
}

export function countAllProvidedEnergy(game: Game, pokemon: PokemonIndex): number {
  if (!game.mayHaveStat(pokemon, Stat.doubleEnergy)) return game.getEnergyTotal(pokemon)
  let total = 0
  for (let types = game.getEnergyTypeMask(pokemon); types !== 0; types &= types - 1) {
    total += countProvidedEnergy(game, pokemon, getLowestBit(types))
  }
  return total
}

function getCurrentCost(game: Game, pokemon: PokemonIndex, type: number, printedCount: number): number {
  return Math.max(0, printedCount + sumStat(game, pokemon, Stat.attackCost, pokemon, type))
}

export function canPayCost(game: Game, pokemon: PokemonIndex, cost: CompiledCost): boolean {
  if (game.getEnergyTotal(pokemon) < cost.totalCount && !game.mayHaveStatIn(pokemon, StatGroup.AttackCost)) return false
  return countMissingEnergy(game, pokemon, cost) === 0
}

export function countMissingEnergy(game: Game, pokemon: PokemonIndex, cost: CompiledCost): number {
  const isModified = game.mayHaveStatIn(pokemon, StatGroup.AttackCost)
  const { types, counts } = cost
  let missingCount = 0
  let spareCount = isModified ? countAllProvidedEnergy(game, pokemon) : game.getEnergyTotal(pokemon)
  for (let index = 0; index < types.length; index++) {
    const type = types[index]!
    const requiredCount = isModified ? getCurrentCost(game, pokemon, type, counts[index]!) : counts[index]!
    const providedCount = isModified ? countProvidedEnergy(game, pokemon, type) : game.getEnergy(pokemon, type)
    const paidCount = Math.min(requiredCount, providedCount)
    missingCount += requiredCount - paidCount
    spareCount -= paidCount
  }
  const colorlessCount = isModified
    ? getCurrentCost(game, pokemon, COLORLESS, cost.colorlessCount)
    : cost.colorlessCount
  return missingCount + Math.max(0, colorlessCount - spareCount)
}

/** Counts the Energy of `type` that is left when `cost` is paid with other types wherever possible. */
export function countExtraEnergy(game: Game, pokemon: PokemonIndex, cost: CompiledCost, type: number): number {
  let spareOfType = countProvidedEnergy(game, pokemon, type)
  let spareTotal = countAllProvidedEnergy(game, pokemon) - getCurrentCost(game, pokemon, COLORLESS, cost.colorlessCount)
  for (let index = 0; index < cost.types.length; index++) {
    const requiredCount = getCurrentCost(game, pokemon, cost.types[index]!, cost.counts[index]!)
    spareTotal -= requiredCount
    if (cost.types[index] === type) spareOfType -= requiredCount
  }
  return Math.max(0, Math.min(spareOfType, spareTotal))
}

export function changeEnergy(game: Game, holder: EnergyHolder, type: number, count: number, source: CardIndex): void {
  game.addEnergy(holder, type, count)
  if (holder < POKEMON_COUNT) game.observer?.onEnergyChange?.(holder, COST_TYPES[type]!, count, source)
}

export function moveEnergy(
  game: Game,
  from: EnergyHolder,
  to: EnergyHolder,
  type: number,
  count: number,
  source: CardIndex,
): void {
  changeEnergy(game, from, type, -count, source)
  changeEnergy(game, to, type, count, source)
}

/** Returns those of the Pokémon in the mask `candidates` that can take Energy from the Energy Zone. */
export function findZoneEnergyTargets(game: Game, candidates: number): number {
  return candidates & ~filterByStat(game, candidates, Stat.cannotAttachFromZone)
}

export function canAttachFromZone(game: Game, pokemon: PokemonIndex): boolean {
  return findZoneEnergyTargets(game, 1 << pokemon) !== 0
}

/** Triggers fire once for the whole attachment, whatever `count` is. */
export function attachFromZone(
  game: Game,
  pokemon: PokemonIndex,
  type: number,
  count: number,
  source: CardIndex,
): void {
  if (count === 0) return
  changeEnergy(game, pokemon, type, count, source)
  raiseEvent(game, GameEvent.energyAttachedFromZone, 1 << pokemon, pokemon, type)
}

export function discardZoneEnergy(game: Game): void {
  if (game.zoneEnergy !== NONE) game.addEnergy(getDiscardHolder(game.turnPlayer), game.zoneEnergy, 1)
  game.zoneEnergy = NONE
}

export function produceZoneEnergy(game: Game): void {
  game.zoneEnergy = game.getNextEnergy(game.turnPlayer)
  game.setNextEnergy(game.turnPlayer, rollEnergy(game, game.turnPlayer))
}
