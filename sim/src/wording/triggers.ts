import type { Trigger, TriggerEvent } from '../language/index.ts'
import { describeIf } from './conditions.ts'
import type { WordingContext } from './context.ts'
import { capitalize, joinSentences, joinWords } from './grammar.ts'
import { describeTarget } from './targets.ts'

/** Moments in a turn, which happen to all of a player's Pokémon at once. */
const MOMENTS: Partial<Record<TriggerEvent, string>> = {
  ownTurnStart: 'when your turn starts',
  ownTurnEnd: 'when your turn ends',
  opponentTurnEnd: "when your opponent's turn ends",
  anyTurnEnd: 'when any turn ends',
  checkup: 'at each Checkup',
}

function describeEvent({ event, type }: Trigger, subject: string): string | undefined {
  switch (event) {
    case 'benchedFromHand':
      return 'when benched from your hand'
    case 'evolvedFromHand':
      return 'when played from your hand to evolve'
    case 'energyAttachedFromZone':
      return joinWords(`when ${subject} gets`, type && capitalize(type), 'Energy from the Zone')
    case 'retreated':
      return `after ${subject} retreats`
    case 'damagedByAttack':
      return `when an opposing attack damages ${subject}`
    case 'knockedOutByAttack':
      return `when opposing attack damage Knocks Out ${subject}`
    case 'scoredKnockOut':
      return `when ${subject}'s attack damage Knocks Out an opposing Pokémon`
    default:
      return MOMENTS[event]
  }
}

export function describeTrigger(trigger: Trigger, context: WordingContext): string {
  const { event, scope, steps } = trigger
  const subject = describeTarget(scope, context, 'any')
  // The words for a moment leave the subject out, so the condition names it.
  const conditionContext = event in MOMENTS ? { ...context, selfName: subject } : context
  const isReaction = event === 'damagedByAttack' || event === 'knockedOutByAttack'
  const [firstStep] = steps
  const isOptional = steps.length === 1 && firstStep?.verb === 'optionally'
  const lead = [describeEvent(trigger, subject), trigger.when && describeIf(trigger.when, conditionContext)]
    .filter(Boolean)
    .join(', ')
  const sentences = context.describeSteps(isOptional ? firstStep.steps : steps, {
    ...context,
    counterpartName: isReaction ? 'the attacker' : 'the receiver',
  })
  return `${lead}${isOptional ? ' (optional)' : ''}: ${joinSentences(sentences)}`
}
