import type { Amount, Condition, ControlStep } from '../language/index.ts'
import { splitAmount } from './amounts.ts'
import { describeIf } from './conditions.ts'
import { describeBlock, type VerbWordings, type WordingContext } from './context.ts'
import { formatCount, joinSentences, joinWords } from './grammar.ts'
import { describeTarget } from './targets.ts'

const isAmountOfKind = (amount: Amount, kind: string) => typeof amount === 'object' && amount.kind === kind

/** Returns a label such as "no heads" for a condition on the latest coins. */
function describeCoinResult(condition: Condition, { earlierSteps }: WordingContext): string | undefined {
  if (
    condition.kind !== 'compare' ||
    !isAmountOfKind(condition.left, 'headsCount') ||
    typeof condition.right !== 'number'
  )
    return undefined
  if (condition.comparison === 'atLeast') return `${condition.right}+ heads`
  if (condition.right === 0) return 'no heads'
  const coinCount = earlierSteps?.findLast((step) => step.verb === 'flipCoins')?.count
  return condition.right === coinCount ? 'all heads' : `exactly ${condition.right} heads`
}

function describeRequirement(condition: Condition, context: WordingContext): string {
  return condition.kind === 'not'
    ? `not usable ${describeIf(condition.condition, context)}`
    : `usable only ${describeIf(condition, context)}`
}

export const CONTROL_WORDINGS: VerbWordings<ControlStep> = {
  require: ({ condition }, context) => describeRequirement(condition, context),

  when({ condition, steps, otherwise }, context) {
    const block = describeBlock(steps, context)
    const alternative = otherwise.length > 0 ? [`otherwise, ${describeBlock(otherwise, context)}`] : []
    const coinResult = describeCoinResult(condition, context)
    if (coinResult) return [`${coinResult}: ${block}`, ...alternative]
    if (condition.kind === 'compare' && isAmountOfKind(condition.left, 'previousResult')) return `if so, ${block}`
    const isShort = steps.every(({ verb }) => verb === 'addDamage' || verb === 'cancelAttack')
    const clause = describeIf(condition, context)
    return [isShort ? `${block} ${clause}` : `${clause}, ${block}`, ...alternative]
  },

  flip: ({ heads, tails }, context) =>
    joinSentences([
      'flip a coin',
      ...(heads.length > 0 ? [`heads: ${describeBlock(heads, context)}`] : []),
      ...(tails.length > 0 ? [`tails: ${describeBlock(tails, context)}`] : []),
    ]),

  flipCoins({ count }, context) {
    if (count === 'untilTails') return 'flip until tails'
    const { factor, scale } = splitAmount(count, context)
    return joinWords('flip', formatCount(factor, 'coin'), scale)
  },

  forceNextHeads: () => 'your next coin this turn for an attack, Ability or Trainer lands on heads',

  repeat({ count, steps, isOptional }, context) {
    const { factor, scale } = splitAmount(count, context)
    if (count === 1 && !isOptional) return describeBlock(steps, context)
    // A computed limit on an optional loop only guarantees that the loop ends.
    if (isOptional && scale) return `as often as you like: ${describeBlock(steps, context)}`
    if (factor === 1 && scale) return `${scale}, ${describeBlock(steps, context)}`
    return `${joinWords(isOptional && 'up to', factor === 1 ? 'once' : `${factor} times`, scale)}: ${describeBlock(steps, context)}`
  },

  // `anyOf` only leaves out the Pokémon that the following steps could do nothing for.
  choosePokemon: ({ target: { anyOf: _usefulStates, ...target } }, context) =>
    `pick ${describeTarget(target, context)}`,
  chooseBranch: ({ branches }, context) =>
    `either ${branches.map((branch) => describeBlock(branch, context)).join(', or ')}`,
  optionally: ({ steps }, context) => `optional: ${describeBlock(steps, context)}`,
  independently: ({ steps }, context) => context.describeSteps(steps, context),
  endTurn: () => 'this ends your turn',
}
