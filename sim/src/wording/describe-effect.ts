import type { Activation, Clause, Effect, Step } from '../language/index.ts'
import { ATTACK_WORDINGS } from './attack-steps.ts'
import { CARD_WORDINGS } from './card-steps.ts'
import { describeIf } from './conditions.ts'
import type { VerbWordings, WordingContext } from './context.ts'
import { CONTROL_WORDINGS } from './control-steps.ts'
import { ENERGY_WORDINGS } from './energy-steps.ts'
import { capitalize, insertPronouns, joinSentences, mergeFragments, type Fragment } from './grammar.ts'
import { describeModifier } from './modifiers.ts'
import { POKEMON_WORDINGS } from './pokemon-steps.ts'
import { describeTrigger } from './triggers.ts'

type StepWording = (step: Step, context: WordingContext) => Fragment | Fragment[]

const WORDINGS: VerbWordings<Step> = {
  ...CONTROL_WORDINGS,
  ...ATTACK_WORDINGS,
  ...POKEMON_WORDINGS,
  ...ENERGY_WORDINGS,
  ...CARD_WORDINGS,
}

function describeSteps(steps: readonly Step[], context: WordingContext): string[] {
  return mergeFragments(
    steps.flatMap((step, index) =>
      (WORDINGS[step.verb] as StepWording)(step, { ...context, earlierSteps: steps.slice(0, index) }),
    ),
  )
}

function describeActivation({ limit, steps }: Activation, context: WordingContext): string {
  if (context.effectKind === 'trainer') return joinSentences(describeSteps(steps, context))
  const requirements = steps.flatMap((step) => (step.verb === 'require' ? describeIf(step.condition, context) : []))
  const lead = [limit === 'oncePerTurn' ? 'once on your turn' : 'any time on your turn', ...requirements].join(', ')
  const actions = steps.filter((step) => step.verb !== 'require')
  return `${lead}: ${joinSentences(describeSteps(actions, context))}`
}

function describeClause(clause: Clause, context: WordingContext): Fragment {
  if (clause.kind === 'modifier') return describeModifier(clause, context)
  const text = clause.kind === 'trigger' ? describeTrigger(clause, context) : describeActivation(clause, context)
  return context.effectKind === 'stadium' ? joinSentences(['works for both players', text]) : text
}

/** Words `effect` in English, so that a player reads exactly what is simulated. */
export function describeEffect(effect: Effect): string {
  const context: WordingContext = {
    effectKind: effect.kind,
    selfName: effect.kind === 'tool' ? 'the holder' : 'this Pokémon',
    hasDefender: effect.kind === 'attack',
    describeSteps,
  }
  const sentences =
    effect.kind === 'attack'
      ? describeSteps(effect.steps, context)
      : mergeFragments(effect.clauses.map((clause) => describeClause(clause, context)))
  if (effect.kind === 'fossil') sentences.unshift('enters play as a Basic Colorless Pokémon')
  return `${insertPronouns(capitalize(joinSentences(sentences)))}.`
}
