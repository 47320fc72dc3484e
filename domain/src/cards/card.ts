/** The types that a deck's Energy Zone can produce, in the game's order. */
export const ENERGY_TYPES = ['grass', 'fire', 'water', 'lightning', 'psychic', 'fighting', 'darkness', 'metal'] as const
export type EnergyType = (typeof ENERGY_TYPES)[number]

export const POKEMON_TYPES = [...ENERGY_TYPES, 'dragon', 'colorless'] as const
export type PokemonType = (typeof POKEMON_TYPES)[number]

export const COST_TYPES = [...ENERGY_TYPES, 'colorless'] as const
export type CostType = (typeof COST_TYPES)[number]

export const TRAINER_KINDS = ['item', 'supporter', 'tool', 'stadium', 'fossil'] as const
export type TrainerKind = (typeof TRAINER_KINDS)[number]

export const STAGES = ['basic', 'stage1', 'stage2'] as const
export type Stage = (typeof STAGES)[number]

export const RARITIES = ['◊1', '◊2', '◊3', '◊4', '☆1', '☆2', '☆3', '✦1', '✦2', 'crown', 'promo', 'anomaly'] as const
export type Rarity = (typeof RARITIES)[number]

/** The languages in which the game prints cards, as ISO 639-1 codes. */
export const CARD_LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'ja', 'ko', 'zh'] as const
export type CardLanguage = (typeof CARD_LANGUAGES)[number]

/** The rules text of an attack, Ability or Trainer, as a reference to a simulator script. */
export interface CardEffect {
  /** The script's name, or null when the effect is not simulated. */
  script: string | null
  parameters: Record<string, number | string | string[]>
  /** Generated from the script. Without a script, the text that an operator imported, if any. */
  description: string | null
}

export interface Attack {
  name: string
  cost: CostType[]
  damage: number
  modifier: '+' | 'x' | null
  effect: CardEffect | null
}

export interface Ability {
  name: string
  effect: CardEffect
}

/** A playable card: the facts that all of its printings share. */
export interface Card {
  /** The id of the printing that represents this card. */
  id: string
  name: string
  names: Partial<Record<CardLanguage, string>>
  type: 'pokemon' | 'trainer'
  trainerKind: TrainerKind | null
  energyType: PokemonType | null
  secondEnergyType: PokemonType | null
  stage: Stage | null
  evolvesFrom: string | null
  hp: number | null
  weakness: PokemonType | null
  retreat: number | null
  isEx: boolean
  isMega: boolean
  tags: string[]
  attacks: Attack[]
  ability: Ability | null
  /** A Trainer's effect. */
  effect: CardEffect | null
  /** One tenth of the number in the game's deck code, plus 1,000,000 for a Trainer. */
  deckBuilderNr: number
}

export interface Printing {
  id: string
  /** The id of the playable card. */
  baseId: string
  setCode: string
  number: number
  rarity: Rarity
  packs: string[]
}

export interface Expansion {
  code: string
  name: string
  /** ISO date. */
  releasedAt: string
  isPromo: boolean
  packs: string[]
}

export function isBasicPokemon(card: Card): boolean {
  return card.type === 'pokemon' && card.stage === 'basic'
}
