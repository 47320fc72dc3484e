import { STAGES, type Attack, type Card, type PokemonType } from '@deck/domain/cards'
import {
  bindAttackName,
  type Activation,
  type CardEffects,
  type Effect,
  type EffectKind,
  type Step,
} from '../../language/index.ts'
import {
  CardKind,
  STOP,
  stopEffect,
  type CompiledActivation,
  type CompiledAttack,
  type CompiledCard,
  type CompiledCost,
  type CompiledPassive,
  type Instruction,
  type Predicate,
} from '../compiled-card.ts'
import { getSelf } from '../context.ts'
import { internName, toEnergyIndex, toTypeMask } from '../indices.ts'
import { getUsedAttackNameId } from '../rules/attacks.ts'
import { resolveAttackDamage } from '../rules/damage.ts'
import { ATTACK_VERBS } from './attack-verbs.ts'
import { CARD_VERBS } from './card-verbs.ts'
import { compileCondition, requireBoth } from './conditions.ts'
import { CONTROL_VERBS } from './control-verbs.ts'
import { COPY_VERBS } from './copy-verbs.ts'
import { ENERGY_VERBS } from './energy-verbs.ts'
import { EVOLUTION_VERBS } from './evolution-verbs.ts'
import { HIDDEN_CARD_VERBS } from './hidden-card-verbs.ts'
import { LASTING_VERBS } from './lasting-verbs.ts'
import { compilePassive } from './passives.ts'
import { POKEMON_VERBS } from './pokemon-verbs.ts'
import type { CompiledStep, CompileScope, VerbCompilers } from './scope.ts'
import { SPECIAL_CONDITION_VERBS } from './special-condition-verbs.ts'

type StepCompiler = (step: Step, scope: CompileScope) => CompiledStep

const VERBS: VerbCompilers<Step> = {
  ...CONTROL_VERBS,
  ...ATTACK_VERBS,
  ...COPY_VERBS,
  ...POKEMON_VERBS,
  ...SPECIAL_CONDITION_VERBS,
  ...EVOLUTION_VERBS,
  ...LASTING_VERBS,
  ...ENERGY_VERBS,
  ...CARD_VERBS,
  ...HIDDEN_CARD_VERBS,
}

const TRAINER_CARD_KINDS = {
  item: CardKind.Item,
  supporter: CardKind.Supporter,
  tool: CardKind.Tool,
  stadium: CardKind.Stadium,
  fossil: CardKind.Fossil,
}

interface CardPrograms {
  instructions: Instruction[]
  lastingPassives: CompiledPassive[]
  rentalNames: string[]
  stealTests: ((card: Card) => boolean)[]
}

function compileRequirements(steps: readonly Step[], scope: CompileScope): Predicate[] {
  return steps.flatMap((step) => (step.verb === 'require' ? compileCondition(step.condition, scope.attack?.cost) : []))
}

/** A sequence is useful when its requirements hold and its first step that acts on something is useful. */
function compileSteps(steps: readonly Step[], scope: CompileScope): Required<CompiledStep> {
  const compiledSteps = steps.map((step) => (VERBS[step.verb] as StepCompiler)(step, scope))
  const isFirstUseful = compiledSteps.find((step) => step.isUseful)?.isUseful ?? (() => steps.length > 0)
  return {
    instructions: compiledSteps.flatMap((step) => step.instructions),
    isUseful: [...compileRequirements(steps, scope), isFirstUseful].reduce(requireBoth),
  }
}

function createScope(programs: CardPrograms, effectKind: EffectKind, attack?: CompileScope['attack']): CompileScope {
  const scope: CompileScope = {
    effectKind,
    attack,
    compileSteps: (steps) => compileSteps(steps, scope),
    addProgram(instructions) {
      const entry = programs.instructions.length
      programs.instructions.push(...instructions, stopEffect)
      return entry
    },
    addLastingPassive: (passive) => programs.lastingPassives.push(compilePassive(passive, scope)) - 1,
    addRentalName: (name) => programs.rentalNames.push(name),
    addStealTest: (canSteal) => programs.stealTests.push(canSteal),
  }
  return scope
}

function compileCost(cost: readonly PokemonType[]): CompiledCost {
  const countSymbols = (type: PokemonType) => cost.filter((symbol) => symbol === type).length
  const types = [...new Set(cost)].filter((type) => type !== 'colorless')
  return {
    types: types.map(toEnergyIndex),
    counts: types.map(countSymbols),
    colorlessCount: countSymbols('colorless'),
    totalCount: cost.length,
  }
}

function compileAlternativeCost(steps: readonly Step[]): CompiledAttack['alternativeCost'] {
  const step = steps.find((candidate) => candidate.verb === 'allowCost')
  if (!step) return null
  return {
    applies: compileCondition(step.condition),
    cost: compileCost(Array.from({ length: step.count }, () => step.type)),
  }
}

function compileAttack(attack: Attack, effect: Effect | null, programs: CardPrograms): CompiledAttack {
  const cost = compileCost(attack.cost)
  const steps = effect?.kind === 'attack' ? bindAttackName(effect.steps, attack.name) : []
  const facts = { cost, isCopyable: true }
  const scope = createScope(programs, 'attack', facts)
  const requirements = compileRequirements(steps, scope)
  const doDamage: Instruction = (game, context) => {
    resolveAttackDamage(game, getSelf(context), getUsedAttackNameId(game))
    return STOP
  }
  const entry = scope.addProgram([...scope.compileSteps(steps).instructions, doDamage])
  return {
    nameId: internName(attack.name),
    cost,
    alternativeCost: compileAlternativeCost(steps),
    isCopyable: facts.isCopyable,
    damage: attack.damage,
    steps,
    isAllowed: requirements.length > 0 ? requirements.reduce(requireBoth) : null,
    entry,
  }
}

function compileActivation({ limit, steps }: Activation, scope: CompileScope): CompiledActivation {
  const { instructions, isUseful } = scope.compileSteps(steps)
  return { isOncePerTurn: limit === 'oncePerTurn', isUsable: isUseful, entry: scope.addProgram(instructions) }
}

function getCardKind(card: Card): number {
  if (card.trainerKind) return TRAINER_CARD_KINDS[card.trainerKind]
  return card.stage === 'basic' ? CardKind.Basic : CardKind.Evolution
}

function getPoints(card: Card): number {
  if (card.isMega) return 3
  return card.isEx ? 2 : 1
}

/** `basicName` is the Basic Pokémon of a Stage 2 card's line. */
export function compileCard(card: Card, basicName: string | null, effects: CardEffects): CompiledCard {
  const programs: CardPrograms = { instructions: [], lastingPassives: [], rentalNames: [], stealTests: [] }
  const clauses = effects.main && effects.main.kind !== 'attack' ? effects.main.clauses : []
  const scope = createScope(programs, effects.main?.kind ?? 'ability')
  const activation = clauses.find((clause) => clause.kind === 'activation')
  return {
    definition: card,
    kind: getCardKind(card),
    nameId: internName(card.name),
    evolvesFromId: internName(card.evolvesFrom),
    basicNameId: internName(basicName),
    stage: STAGES.indexOf(card.stage ?? 'basic'),
    hp: card.hp ?? 0,
    typeMask: toTypeMask([card.energyType ?? 'colorless', card.secondEnergyType]),
    weaknessMask: toTypeMask([card.weakness]),
    retreatCost: card.retreat ?? 0,
    points: getPoints(card),
    hasAbility: card.ability !== null,
    attacks: card.attacks.map((attack, index) => compileAttack(attack, effects.attacks[index] ?? null, programs)),
    clauses,
    activation: activation ? compileActivation(activation, scope) : null,
    passives: clauses.flatMap((clause) => (clause.kind === 'activation' ? [] : compilePassive(clause, scope))),
    lastingPassives: programs.lastingPassives,
    instructions: programs.instructions,
    rentalNames: programs.rentalNames,
    stealTests: programs.stealTests,
  }
}
