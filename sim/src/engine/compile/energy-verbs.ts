import { COST_TYPES } from '@deck/domain/cards'
import type { EnergyMove, EnergyStep } from '../../language/index.ts'
import { getLowestBit, hasBit } from '../bits.ts'
import { NEXT, WAIT, type Instruction, type PokemonTest, type Query } from '../compiled-card.ts'
import { getController, getSourceCard } from '../context.ts'
import { getPokemonOwner, NONE, toEnergyIndex, toEnergyMask } from '../indices.ts'
import {
  attachFromZone,
  canAttachFromZone,
  changeEnergy,
  discardZoneEnergy,
  moveEnergy,
  produceZoneEnergy,
} from '../rules/energy.ts'
import { pickRandomBit, pickRandomIndex } from '../rules/luck.ts'
import { ask } from '../rules/questions.ts'
import { getDiscardHolder } from '../state/board-state.ts'
import { QuestionKind, Register } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { compileAmount, compileCount } from './amounts.ts'
import { requireBoth } from './conditions.ts'
import { ALWAYS, compileSimpleStep, type CompiledStep, type CompileScope, type VerbCompilers } from './scope.ts'
import { compileEffectTarget, compileTarget, forEachTarget, type CompiledTarget } from './targets.ts'

/** One attached Energy, packed as `holder * 16 + type`. */
type EnergyUnit = number

const selectOwnDiscard: Query = (_game, context) => 1 << getDiscardHolder(getController(context))

function countUnits(game: Game, holders: number, typeMask: number): number {
  let count = 0
  for (let rest = holders; rest !== 0; rest &= rest - 1) {
    const holder = getLowestBit(rest)
    for (let types = game.getEnergyTypeMask(holder) & typeMask; types !== 0; types &= types - 1) {
      count += game.getEnergy(holder, getLowestBit(types))
    }
  }
  return count
}

/** Returns the unit at `index` among those that `countUnits` counts. */
function findUnit(game: Game, holders: number, typeMask: number, index: number): EnergyUnit {
  let skippedCount = 0
  for (let rest = holders; rest !== 0; rest &= rest - 1) {
    const holder = getLowestBit(rest)
    for (let types = game.getEnergyTypeMask(holder) & typeMask; types !== 0; types &= types - 1) {
      skippedCount += game.getEnergy(holder, getLowestBit(types))
      if (skippedCount > index) return holder * 16 + getLowestBit(types)
    }
  }
  return NONE
}

function pickRandomUnit(game: Game, player: number, holders: number, typeMask: number): EnergyUnit {
  return findUnit(game, holders, typeMask, pickRandomIndex(game, player, countUnits(game, holders, typeMask)))
}

/** Has `player` pick the type, unless every unit is going to move. Returns `NONE` while waiting for the answer. */
function askForUnit(game: Game, player: number, holders: number, typeMask: number): EnergyUnit {
  const firstUnit = findUnit(game, holders, typeMask, 0)
  if (countUnits(game, holders, typeMask) <= game.getRegister(Register.RemainingCount)) return firstUnit
  const holder = firstUnit >> 4
  const type = ask(game, player, QuestionKind.EnergyType, game.getEnergyTypeMask(holder) & typeMask)
  return type === NONE ? NONE : holder * 16 + type
}

const isReceiver: PokemonTest = (game, pokemon) => hasBit(game.getRegister(Register.Receivers), pokemon)

/**
 * Compiles to a loop that moves one Energy at a time. `Register.Candidates` holds the types that may still move, and
 * `Register.Receivers` the Pokémon that may still receive one.
 */
function compileEnergyMove(move: EnergyMove, scope: CompileScope): CompiledStep {
  const { from, to, isRandom, isDistributed, hasDistinctTypes, hasDistinctReceivers } = move
  const allowedTypes = toEnergyMask(move.types ?? COST_TYPES)
  const getCount = compileCount(move.count, scope.attack?.cost)
  const hasEnergy = (game: Game, holder: number) => (game.getEnergyTypeMask(holder) & allowedTypes) !== 0
  const discardPile: CompiledTarget = { instructions: [], getTargets: selectOwnDiscard, hasCandidate: ALWAYS }
  const source: CompiledTarget =
    from === 'discard'
      ? { ...discardPile, hasCandidate: (game, context) => hasEnergy(game, getDiscardHolder(getController(context))) }
      : compileEffectTarget(from, scope, hasEnergy, Register.ChosenSource)
  const destination = to === 'discard' ? discardPile : compileTarget(to, isReceiver)
  const hasDestination = to === 'discard' ? ALWAYS : compileTarget(to).hasCandidate
  const picksBeforeLoop = isDistributed ? [] : destination.instructions
  const picksInLoop = isDistributed ? destination.instructions : []

  const startLoop: Instruction = (game, context) => {
    game.setRegister(Register.RemainingCount, getCount(game, context))
    game.setRegister(Register.Receivers, ~source.getTargets(game, context))
    game.setRegister(Register.Candidates, allowedTypes)
    game.setRegister(Register.Result, 0)
    return source.hasCandidate(game, context) ? NEXT : NEXT + picksBeforeLoop.length
  }
  const testLoop: Instruction = (game, context) => {
    const canContinue =
      game.getRegister(Register.RemainingCount) > 0 &&
      destination.hasCandidate(game, context) &&
      countUnits(game, source.getTargets(game, context), game.getRegister(Register.Candidates)) > 0
    return canContinue ? NEXT : picksInLoop.length + 2
  }
  const moveUnit: Instruction = (game, context) => {
    const player = getController(context)
    const holders = source.getTargets(game, context)
    const typeMask = game.getRegister(Register.Candidates)
    const unit = (isRandom ? pickRandomUnit : askForUnit)(game, player, holders, typeMask)
    if (unit === NONE) return WAIT
    const holder = unit >> 4
    const type = unit & 15
    const receiver =
      to === 'discard' ? getDiscardHolder(getPokemonOwner(holder)) : getLowestBit(destination.getTargets(game, context))
    moveEnergy(game, holder, receiver, type, 1, getSourceCard(context))
    if (hasDistinctTypes) game.setRegister(Register.Candidates, typeMask & ~(1 << type))
    if (hasDistinctReceivers) game.addToRegister(Register.Receivers, -(1 << receiver))
    game.addToRegister(Register.RemainingCount, -1)
    game.addToRegister(Register.Result, 1)
    return -(picksInLoop.length + 1)
  }
  return {
    instructions: [...source.instructions, startLoop, ...picksBeforeLoop, testLoop, ...picksInLoop, moveUnit],
    isUseful: requireBoth(source.hasCandidate, hasDestination),
  }
}

export const ENERGY_VERBS: VerbCompilers<EnergyStep> = {
  attachFromZone({ target, type, count }, scope) {
    const energyIndex = toEnergyIndex(type)
    const getCount = compileAmount(count, scope.attack?.cost)
    return forEachTarget(compileTarget(target, canAttachFromZone), (game, pokemon, context) =>
      attachFromZone(game, pokemon, energyIndex, getCount(game, context), getSourceCard(context)),
    )
  },

  attachRandomEnergy({ target, types }) {
    const typeMask = toEnergyMask(types)
    return forEachTarget(compileTarget(target, canAttachFromZone), (game, pokemon, context) =>
      attachFromZone(game, pokemon, pickRandomBit(game, getController(context), typeMask), 1, getSourceCard(context)),
    )
  },

  moveEnergy: compileEnergyMove,

  changeEnergyType({ target, types }, scope) {
    const typeMask = toEnergyMask(types)
    const hasEnergy: PokemonTest = (game, pokemon) => game.getEnergyTotal(pokemon) > 0
    return forEachTarget(compileEffectTarget(target, scope, hasEnergy), (game, pokemon, context) => {
      const player = getController(context)
      const oldType = pickRandomUnit(game, player, 1 << pokemon, game.getEnergyTypeMask(pokemon)) & 15
      changeEnergy(game, pokemon, oldType, -1, getSourceCard(context))
      changeEnergy(game, pokemon, pickRandomBit(game, player, typeMask), 1, getSourceCard(context))
    })
  },

  changeNextEnergy({ types }) {
    const typeMask = toEnergyMask(types)
    return compileSimpleStep((game, context) => {
      const player = getController(context)
      game.setNextEnergy(player ^ 1, pickRandomBit(game, player, typeMask))
    })
  },

  replaceZoneEnergy() {
    const replaceEnergy: Instruction = (game) => {
      discardZoneEnergy(game)
      produceZoneEnergy(game)
      return NEXT
    }
    return { instructions: [replaceEnergy], isUseful: (game) => game.zoneEnergy !== NONE }
  },
}
