import { compileAmount } from '../engine/compile/amounts.ts'
import { compileCondition } from '../engine/compile/conditions.ts'
import { compileTarget } from '../engine/compile/targets.ts'
import type { CompiledAttack, CompiledCost, Query } from '../engine/compiled-card.ts'
import type { Context } from '../engine/context.ts'
import type { Game } from '../engine/state/game.ts'
import { countEnergy, type Amount, type Step } from '../language/index.ts'

/** Takes the expected damage before some steps, and returns it after them. */
type DamageUpdate = (game: Game, context: Context, damage: number) => number

/** Expected values that stand in for the registers of a running attack. */
interface Expectations {
  cost: CompiledCost
  headsCount: Query
  previousResult: Query
}

const keepDamage: DamageUpdate = (_game, _context, damage) => damage

function estimateAmount(amount: Amount, expectations: Expectations): Query {
  if (typeof amount === 'number') return () => amount
  if (amount.kind === 'headsCount' || amount.kind === 'previousResult') return expectations[amount.kind]
  if (amount.kind !== 'product') return compileAmount(amount, expectations.cost)
  const getLeft = estimateAmount(amount.left, expectations)
  const getRight = estimateAmount(amount.right, expectations)
  return (game, context) => getLeft(game, context) * getRight(game, context)
}

function estimateStep(step: Step, expectations: Expectations): DamageUpdate {
  switch (step.verb) {
    case 'flipCoins': {
      const getCoinCount = estimateAmount(step.count === 'untilTails' ? 2 : step.count, expectations)
      expectations.headsCount = (game, context) => getCoinCount(game, context) / 2
      return keepDamage
    }
    case 'moveEnergy':
      if (step.count === 'all' && step.from !== 'discard' && !step.from.pick)
        expectations.previousResult = compileAmount(countEnergy(step.from))
      return keepDamage
    case 'setDamage':
      return estimateAmount(step.amount, expectations)
    case 'dealDamage':
    case 'addDamage': {
      if (step.verb === 'dealDamage' && (step.target.group !== 'opponent' || step.target.spot === 'bench'))
        return keepDamage
      const getAmount = estimateAmount(step.amount, expectations)
      return (game, context, damage) => damage + getAmount(game, context)
    }
    case 'cancelAttack':
      return () => 0
    case 'when': {
      const holds = compileCondition(step.condition, expectations.cost)
      const ifTrue = estimateSteps(step.steps, expectations)
      const ifFalse = estimateSteps(step.otherwise, expectations)
      if (ifTrue === ifFalse) return ifTrue
      return (game, context, damage) => (holds(game, context) ? ifTrue : ifFalse)(game, context, damage)
    }
    case 'flip': {
      const ifHeads = estimateSteps(step.heads, expectations)
      const ifTails = estimateSteps(step.tails, expectations)
      if (ifHeads === ifTails) return ifHeads
      return (game, context, damage) => (ifHeads(game, context, damage) + ifTails(game, context, damage)) / 2
    }
    case 'repeat': {
      const getCount = estimateAmount(step.count, expectations)
      const update = estimateSteps(step.steps, expectations)
      return (game, context, damage) => damage + getCount(game, context) * update(game, context, 0)
    }
    case 'optionally': {
      const [firstStep] = step.steps
      const update = estimateSteps(step.steps, expectations)
      if (!firstStep || !('target' in firstStep)) return update
      const { hasCandidate } = compileTarget(firstStep.target)
      return (game, context, damage) => (hasCandidate(game, context) ? update(game, context, damage) : damage)
    }
    default:
      return keepDamage
  }
}

function estimateSteps(steps: readonly Step[], expectations: Expectations): DamageUpdate {
  const updates = steps.map((step) => estimateStep(step, expectations)).filter((update) => update !== keepDamage)
  if (updates.length === 0) return keepDamage
  return updates.reduce(
    (first, second) => (game, context, damage) => second(game, context, first(game, context, damage)),
  )
}

/**
 * Returns a query for the expected damage of `attack` to the opponent's Active Pokémon, before Weakness and
 * modifiers, or null when that is always the printed damage.
 */
export function compileDamageEstimate(attack: CompiledAttack): Query | null {
  const update = estimateSteps(attack.steps, { cost: attack.cost, headsCount: () => 0, previousResult: () => 1 })
  return update === keepDamage ? null : (game, context) => update(game, context, attack.damage) | 0
}
