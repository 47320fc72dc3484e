import { TIMED_EVENTS, type Trigger, type TriggerEvent } from '../language/index.ts'
import { describeIf } from './conditions.ts'
import type { WordingContext } from './context.ts'
import { capitalize, joinSentences, joinWords } from './grammar.ts'
import { describeTarget } from './targets.ts'

const EVENT_PHRASES: Record<TriggerEvent, (subject: string, trigger: Trigger) => string> = {
  ownTurnStart: () => 'when your turn starts',
  ownTurnEnd: () => 'when your turn ends',
  opponentTurnEnd: () => "when your opponent's turn ends",
  anyTurnEnd: () => 'when any turn ends',
  checkup: () => 'at each Checkup',
  benchedFromHand: () => 'when benched from your hand',
  evolvedFromHand: () => 'when played from your hand to evolve',
  energyAttachedFromZone: (subject, { type }) =>
    joinWords(`when ${subject} gets`, type && capitalize(type), 'Energy from the Zone'),
  retreated: (subject) => `after ${subject} retreats`,
  damagedByAttack: (subject) => `when an opposing attack damages ${subject}`,
  knockedOutByAttack: (subject) => `when opposing attack damage Knocks Out ${subject}`,
  scoredKnockOut: (subject) => `when ${subject}'s attack damage Knocks Out an opposing Pokémon`,
}

export function describeTrigger(trigger: Trigger, context: WordingContext): string {
  const { event, scope, steps } = trigger
  const subject = describeTarget(scope, context, 'any')
  // The words for a timed event leave the subject out, so the condition names it.
  const conditionContext = TIMED_EVENTS.includes(event) ? { ...context, selfName: subject } : context
  const isReaction = event === 'damagedByAttack' || event === 'knockedOutByAttack'
  const [firstStep] = steps
  const isOptional = steps.length === 1 && firstStep?.verb === 'optionally'
  const lead = [EVENT_PHRASES[event](subject, trigger), trigger.when && describeIf(trigger.when, conditionContext)]
    .filter(Boolean)
    .join(', ')
  const sentences = context.describeSteps(isOptional ? firstStep.steps : steps, {
    ...context,
    counterpartName: isReaction ? 'the attacker' : 'the receiver',
  })
  return `${lead}${isOptional ? ' (optional)' : ''}: ${joinSentences(sentences)}`
}
