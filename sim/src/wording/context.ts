import type { EffectKind, Step } from '../language/index.ts'
import type { Fragment } from './grammar.ts'

/** What the words for one part of an effect depend on. */
export interface WordingContext {
  effectKind: EffectKind
  /** The words for the selectors `self` and `counterpart`. */
  selfName: string
  counterpartName?: string
  /** In an attack's own steps the opponent's Active Pokémon is "the defender". Later it can be another Pokémon. */
  hasDefender?: boolean
  /** The steps before this one in its sequence, which `headsCount` and `previousResult` refer to. */
  earlierSteps?: readonly Step[]
  isAfterDamage?: boolean
  /** Passed along because steps contain passives and other steps, and triggers contain steps. */
  describeSteps(steps: readonly Step[], context: WordingContext): string[]
}

/** One function for each verb of the steps in `Group`. */
export type VerbWordings<Group extends Step> = {
  [Verb in Group['verb']]: (step: Group & { verb: Verb }, context: WordingContext) => Fragment | Fragment[]
}

/** Words `steps` as one fragment, so that a condition before it visibly covers all of them. */
export function describeBlock(steps: readonly Step[], context: WordingContext): string {
  return context
    .describeSteps(steps, context)
    .reduce((block, next) => `${block}${next.startsWith('+') ? ' for' : ', and'} ${next}`)
}
