import type { PokemonType, Stage } from '@deck/domain/cards'

export const SPECIAL_CONDITIONS = ['poisoned', 'burned', 'asleep', 'paralyzed', 'confused'] as const
export type SpecialCondition = (typeof SPECIAL_CONDITIONS)[number]

/** A player, relative to the controller of the effect. */
export type Side = 'own' | 'opponent'

export type CardZone = 'hand' | 'deck' | 'discard'

/** Matches a card when every given key holds. A list matches any of its elements. */
export interface CardFilter {
  /** A Fossil is an `item`. */
  kind?: 'pokemon' | 'trainer' | 'item' | 'supporter' | 'tool' | 'stadium'
  stage?: Stage | 'evolution'
  types?: readonly PokemonType[]
  names?: readonly string[]
  exceptNames?: readonly string[]
  tag?: 'ultra-beast' | 'ancient' | 'future' | 'team-rocket'
  isEx?: boolean
  isMega?: boolean
  evolvesFrom?: readonly string[]
  hasAttack?: string
  hasAbility?: true
  exceptAbility?: string
  hpAtMost?: number
  retreatCostAtLeast?: number
}

export type PokemonHistory =
  | 'enteredPlayThisTurn'
  | 'evolvedThisTurn'
  | 'becameActiveThisTurn'
  | 'damagedWhileActiveLastTurn'
  | 'attackedBefore'
  | 'tookLethalAttackDamage'

/** Matches a Pokémon in play. Types, HP, Retreat Cost and Abilities are the current ones, not the printed ones. */
export interface PokemonFilter extends Omit<CardFilter, 'kind'> {
  spot?: 'active' | 'bench'
  exceptSelf?: true
  isDamaged?: boolean
  /** No effect forbids healing it. This limits what is playable, and is no part of a description. */
  canBeHealed?: true
  energy?: { type?: PokemonType; atLeast: number }
  tool?: CardFilter
  condition?: SpecialCondition | 'any'
  history?: PokemonHistory
  /** A card of one of these names is under it, which `evolvesFrom` does not imply once a Stage is skipped. */
  evolvedFrom?: readonly string[]
  anyOf?: readonly PokemonFilter[]
  not?: PokemonFilter
}

/** A set of Pokémon in play. */
export interface Selector extends PokemonFilter {
  /**
   * `self` is the Pokémon that has the attack, Ability, Tool or lasting effect; for other Trainers, the user's Active
   * Pokémon. `chosen` is the latest pick. `counterpart` is the second Pokémon of a trigger's event.
   */
  group: Side | 'all' | 'self' | 'chosen' | 'counterpart'
}

export type Picker = 'controller' | 'opponent' | 'random'

/** What a verb acts on: the whole selection, or `count` different Pokémon picked from it, which become `chosen`. */
export interface Target extends Selector {
  pick?: { by: Picker; count: number }
}

export const self: Selector = { group: 'self' }
export const chosen: Selector = { group: 'chosen' }
export const counterpart: Selector = { group: 'counterpart' }
export const allPokemon: Selector = { group: 'all' }
export const ownPokemon: Selector = { group: 'own' }
export const ownActive: Selector = { group: 'own', spot: 'active' }
export const ownBench: Selector = { group: 'own', spot: 'bench' }
export const opponentPokemon: Selector = { group: 'opponent' }
export const opponentActive: Selector = { group: 'opponent', spot: 'active' }
export const opponentBench: Selector = { group: 'opponent', spot: 'bench' }

export const where = (selector: Selector, filter: PokemonFilter): Selector => ({ ...selector, ...filter })
export const ofType = (selector: Selector, type: PokemonType): Selector => where(selector, { types: [type] })

export const pickSome = (count: number, selector: Selector, by: Picker = 'controller'): Target => ({
  ...selector,
  pick: { by, count },
})
export const pickOne = (selector: Selector, by?: Picker): Target => pickSome(1, selector, by)
