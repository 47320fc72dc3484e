import { getLowestBit } from '../../engine/bits.ts'
import { compileAmount } from '../../engine/compile/amounts.ts'
import { compileCondition } from '../../engine/compile/conditions.ts'
import { compileSelector } from '../../engine/compile/selectors.ts'
import { compileTarget } from '../../engine/compile/targets.ts'
import type { CompiledAttack, CompiledCost, Predicate, Query } from '../../engine/compiled-card.ts'
import { countEnergy, type Amount, type Condition, type Selector, type Step } from '../../language/index.ts'

/** An expected amount: a constant wherever it does not depend on the state of the game. */
type Estimate = number | Query

/** Expected values that stand in for the registers of a running attack. */
interface Expectations {
  cost: CompiledCost
  assumedCondition: Condition | undefined
  /** The coins' distance from their mean, in standard deviations. */
  luck: number
  headsCount: Estimate
  previousResult: Estimate
}

/** How often an attacker meets a condition that depends on what they do earlier in the same turn. */
const SAME_TURN_CONDITION_SHARE = 0.75

const toQuery = (estimate: Estimate): Query => (typeof estimate === 'number' ? () => estimate : estimate)

function combine(left: Estimate, right: Estimate, operator: (left: number, right: number) => number): Estimate {
  if (typeof left === 'number') {
    return typeof right === 'number' ? operator(left, right) : (game, context) => operator(left, right(game, context))
  }
  const getRight = toQuery(right)
  return (game, context) => operator(left(game, context), getRight(game, context))
}

const add = (left: Estimate, right: Estimate) => (left === 0 ? right : combine(left, right, (a, b) => a + b))
const multiply = (left: Estimate, right: Estimate) => combine(left, right, (a, b) => (a * b) | 0)

function blend(first: Estimate, second: Estimate, firstShare: number): Estimate {
  return first === second ? first : combine(first, second, (a, b) => (b + (a - b) * firstShare) | 0)
}

function select(holds: Predicate, ifTrue: Estimate, ifFalse: Estimate): Estimate {
  if (ifTrue === ifFalse) return ifTrue
  const [getIfTrue, getIfFalse] = [toQuery(ifTrue), toQuery(ifFalse)]
  return (game, context) => (holds(game, context) ? getIfTrue : getIfFalse)(game, context)
}

function isDecidedInSameTurn(condition: Condition): boolean {
  if (condition.kind === 'exists') return condition.pokemon.history?.endsWith('ThisTurn') ?? false
  return condition.kind === 'supporterPlayed'
}

function estimateBranches(condition: Condition, ifTrue: Estimate, ifFalse: Estimate, expected: Expectations): Estimate {
  if (condition === expected.assumedCondition) return ifTrue
  if (condition.kind === 'not') return estimateBranches(condition.condition, ifFalse, ifTrue, expected)
  if (isDecidedInSameTurn(condition)) return blend(ifTrue, ifFalse, SAME_TURN_CONDITION_SHARE)
  if (condition.kind === 'compare' && typeof condition.left !== 'number') {
    if (condition.left.kind === 'headsCount') return blend(ifTrue, ifFalse, (1 + 2 * expected.luck) / 4)
    if (condition.left.kind === 'previousResult') return blend(ifTrue, ifFalse, 0.5)
    if (condition.left.kind === 'extraEnergyCount') return ifFalse
  }
  return select(compileCondition(condition, expected.cost), ifTrue, ifFalse)
}

function estimateAmount(amount: Amount, expected: Expectations): Estimate {
  if (typeof amount === 'number') return amount
  if (amount.kind === 'headsCount' || amount.kind === 'previousResult') return expected[amount.kind]
  if (amount.kind !== 'product') return compileAmount(amount, expected.cost)
  return multiply(estimateAmount(amount.left, expected), estimateAmount(amount.right, expected))
}

/** The highest printed damage among the attacks that can be copied. */
function estimateCopiedDamage({ group, spot }: Selector): Query {
  const selectSources = compileSelector({ group, spot })
  return (game, context) => {
    let damage = 0
    for (let rest = selectSources(game, context); rest !== 0; rest &= rest - 1) {
      for (const attack of game.getTopCard(getLowestBit(rest)).attacks) damage = Math.max(damage, attack.damage)
    }
    return damage
  }
}

/** Takes the expected damage before `step`, and returns it after. */
function estimateStep(step: Step, damage: Estimate, expected: Expectations): Estimate {
  const estimateBlock = (steps: readonly Step[]) => estimateSteps(steps, damage, expected)
  switch (step.verb) {
    case 'flipCoins': {
      const coinCount = estimateAmount(step.count === 'untilTails' ? 2 : step.count, expected)
      expected.headsCount = combine(coinCount, expected.luck, (count, luck) => (count + luck * Math.sqrt(count)) / 2)
      return damage
    }
    case 'moveEnergy':
      if (step.count === 'all' && step.from !== 'discard' && !step.from.pick)
        expected.previousResult = compileAmount(countEnergy(step.from))
      return damage
    case 'setDamage':
      return estimateAmount(step.amount, expected)
    case 'dealDamage':
      if (step.target.group !== 'opponent' || step.target.spot === 'bench') return damage
      return add(damage, estimateAmount(step.amount, expected))
    case 'addDamage':
      return add(damage, estimateAmount(step.amount, expected))
    case 'attackAgain':
      return add(damage, step.damage)
    case 'copyAttack':
      return step.needsEnergy ? damage : estimateCopiedDamage(step.target)
    case 'afterDamage':
    case 'independently':
      return estimateBlock(step.steps)
    case 'cancelAttack':
      return 0
    case 'when':
      return estimateBranches(step.condition, estimateBlock(step.steps), estimateBlock(step.otherwise), expected)
    case 'flip':
      return blend(estimateBlock(step.heads), estimateBlock(step.tails), (1 + expected.luck) / 2)
    case 'repeat': {
      const damagePerRun = estimateSteps(step.steps, 0, expected)
      return damagePerRun === 0 ? damage : add(damage, multiply(estimateAmount(step.count, expected), damagePerRun))
    }
    case 'optionally': {
      const [firstStep] = step.steps
      if (!firstStep || !('target' in firstStep)) return estimateBlock(step.steps)
      return select(compileTarget(firstStep.target).hasCandidate, estimateBlock(step.steps), damage)
    }
    default:
      return damage
  }
}

function estimateSteps(steps: readonly Step[], damage: Estimate, expected: Expectations): Estimate {
  return steps.reduce((current, step) => estimateStep(step, current, expected), damage)
}

/** The damage of an attack to the opponent's Active Pokémon, before Weakness and modifiers. */
export interface DamageEstimate {
  /** The expected damage, unless `getDamage` is present. */
  damage: number
  getDamage: Query | null
  /** The standard deviation that coins cause. */
  deviation: number
}

/** A bonus for extra Energy counts only if its condition is `assumedCondition`. */
export function estimateAttackDamage(attack: CompiledAttack, assumedCondition?: Condition): DamageEstimate {
  const { cost, steps, damage } = attack
  const [mean, lucky] = [0, 1].map((luck) =>
    estimateSteps(steps, damage, { cost, assumedCondition, luck, headsCount: 0, previousResult: 1 }),
  )
  if (typeof mean !== 'number') return { damage, getDamage: mean!, deviation: 0 }
  return { damage: mean, getDamage: null, deviation: typeof lucky === 'number' ? Math.abs(lucky - mean) : 0 }
}
