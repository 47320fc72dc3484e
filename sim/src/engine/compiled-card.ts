import type { Card } from '@deck/domain/cards'
import type { Clause, Step } from '../language/index.ts'
import type { Context } from './context.ts'
import type { PokemonIndex } from './observer.ts'
import type { Game } from './state/game.ts'

export type Query = (game: Game, context: Context) => number
export type Predicate = (game: Game, context: Context) => boolean
export type PokemonTest = (game: Game, pokemon: PokemonIndex, context: Context) => boolean

/**
 * Returns the distance to the next instruction, or `STOP`. After `WAIT` it runs again with a player's answer, so
 * everything that it needs in order to continue must be in the game's state.
 */
export type Instruction = (game: Game, context: Context) => number
export const WAIT = 0
export const NEXT = 1
export const STOP = 1 << 20

export const stopEffect: Instruction = () => STOP

export const CardKind = { Basic: 0, Evolution: 1, Fossil: 2, Item: 3, Supporter: 4, Tool: 5, Stadium: 6 } as const

/** The groups of a `Selector`. */
export const Group = { self: 0, own: 1, opponent: 2, all: 3, counterpart: 4, chosen: 5 } as const

/** A `Selector` whose most common keys are masks, so that they cost no call. */
export interface Criteria {
  group: number
  /** Each keeps or drops all Pokémon of its kind. */
  active: number
  benched: number
  damaged: number
  undamaged: number
  /** Whether any of the fields below can rule a Pokémon out. */
  testsEachPokemon: boolean
  /** 0 matches every Pokémon. */
  stageMask: number
  typeMask: number
  test: PokemonTest | null
}

export interface CompiledCost {
  /** Parallel arrays of Energy indices and counts, without colorless. */
  types: readonly number[]
  counts: readonly number[]
  colorlessCount: number
  totalCount: number
}

export interface CompiledAttack {
  nameId: number
  cost: CompiledCost
  /** A second cost that pays for the attack while `applies` holds. */
  alternativeCost: { applies: Predicate; cost: CompiledCost } | null
  /** An attack that copies another cannot itself be copied. */
  isCopyable: boolean
  damage: number
  steps: readonly Step[]
  isAllowed: Predicate | null
  /** The index of its first instruction. */
  entry: number
}

export interface CompiledActivation {
  isOncePerTurn: boolean
  isUsable: Predicate
  entry: number
}

export interface CompiledPassive {
  /** A `Stat` or a `GameEvent`. */
  hook: number
  /** The attack name, type, condition or Pokémon name that it is limited to, or `NONE`. */
  detail: number
  doesNotStack: boolean
  scope: Criteria
  /** Returns the amount of a modifier, or queues the effect of a trigger. */
  takeEffect: Query
  /** Present for a modifier that depends only on which cards are in play. */
  fixedModifier: { amount: number; against: Criteria | null } | null
}

/** A card in the form that the engine plays. For a Fossil, the Pokémon fields describe it while it is in play. */
export interface CompiledCard {
  definition: Card
  kind: number
  nameId: number
  evolvesFromId: number
  /** For a Stage 2 card, the name of the Basic Pokémon of its line. */
  basicNameId: number
  /** 0 for Basic. */
  stage: number
  hp: number
  typeMask: number
  weaknessMask: number
  retreatCost: number
  points: number
  hasAbility: boolean
  attacks: readonly CompiledAttack[]
  /** The script of its Ability or Trainer text. */
  clauses: readonly Clause[]
  activation: CompiledActivation | null
  passives: readonly CompiledPassive[]
  /** The passives that its lasting effects refer to by index. */
  lastingPassives: readonly CompiledPassive[]
  /** All of its programs, one after another. */
  instructions: readonly Instruction[]
  /** The names of the cards that it adds from outside the game. */
  rentalNames: readonly string[]
  /** Each matches cards that it can take from the opponent. */
  stealTests: readonly ((card: Card) => boolean)[]
}

export interface CompiledDeck {
  /** Indexed by slot. */
  cards: readonly CompiledCard[]
  /** One of each card that its cards add from outside the game. */
  rentalCards: readonly CompiledCard[]
  /** Energy indices, ascending. */
  energyTypes: readonly number[]
  /** The cards that have an effect without a script. They are played without that effect. */
  unsimulatedCardIds: readonly string[]
}
