import type { PokemonType } from '@deck/domain/cards'
import { anyNumberOfTimes, type Clause } from './passives.ts'
import { toSteps, type Step, type Steps } from './steps.ts'

/** `trainer` covers Items and Supporters. */
export type EffectKind = 'attack' | 'ability' | 'trainer' | 'tool' | 'stadium' | 'fossil'

/** The whole meaning of one rules text, as plain data. */
export type Effect =
  { kind: 'attack'; steps: readonly Step[] } | { kind: Exclude<EffectKind, 'attack'>; clauses: readonly Clause[] }

/** An effect is null where the card has no text or the text has no script. */
export interface CardEffects {
  /** The Ability or Trainer text. */
  main: Effect | null
  /** Parallel to the card's attacks. */
  attacks: (Effect | null)[]
}

/** The end of a parameter's name gives its type. */
type ParameterValue<Name extends string> = Name extends 'type' | `${string}Type`
  ? PokemonType
  : Name extends 'types' | `${string}Types`
    ? PokemonType[]
    : Name extends 'names' | `${string}Names`
      ? string[]
      : number

/**
 * One element for each value in the rules text, in order: a name, or the only number that the script supports. Values
 * that share a name must be equal.
 */
export type ParameterList = readonly (string | number)[]

type ScriptArguments<List extends ParameterList> = { [Name in Extract<List[number], string>]: ParameterValue<Name> }

/** An effect with parameters, shared by every card whose text differs only in numbers, types and card names. */
export interface Script {
  kind: EffectKind
  /** The id of one card for each wording of the effect. The suffix `#2` selects its second attack text. */
  examples: readonly string[]
  parameters: ParameterList
  createEffect(values: Record<string, unknown>): Effect
}

function createScriptFactory<Body>(kind: EffectKind, wrapBody: (body: Body) => Effect) {
  return <const List extends ParameterList>(
    examples: string | readonly string[],
    parameters: List,
    createBody: (values: ScriptArguments<List>) => Body,
  ): Script => ({
    kind,
    examples: [examples].flat(),
    parameters,
    createEffect: (values) => wrapBody(createBody(values as ScriptArguments<List>)),
  })
}

function createClauseScriptFactory(kind: Exclude<EffectKind, 'attack'>) {
  return createScriptFactory<Clause | readonly Clause[]>(kind, (clauses) => ({ kind, clauses: [clauses].flat() }))
}

export const attack = createScriptFactory<Steps>('attack', (steps) => ({ kind: 'attack', steps: toSteps(steps) }))
export const trainer = createScriptFactory<Steps>('trainer', (steps) => ({
  kind: 'trainer',
  clauses: [anyNumberOfTimes(...toSteps(steps))],
}))
export const ability = createClauseScriptFactory('ability')
export const tool = createClauseScriptFactory('tool')
/** A Stadium's clauses apply to each player in turn, with `own` meaning that player. */
export const stadium = createClauseScriptFactory('stadium')
export const fossil = createClauseScriptFactory('fossil')
