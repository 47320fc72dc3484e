import { isBasicPokemon, POKEMON_TYPES, type Card } from '@deck/domain/cards'
import { sumBy } from 'es-toolkit'
import { countRole, type CardRole } from '../cards/card-roles.ts'
import { getRatio } from '../statistics.ts'
import { getDotProduct, type Vector } from './linear-algebra.ts'

// A style describes a list without naming a card, so weights that are fitted on styles carry over between formats.

type Trait = (copies: readonly Card[]) => number

function getMaxDamage({ attacks }: Card): number {
  return Math.max(0, ...attacks.map(({ damage }) => damage))
}

/** Weights each Pokémon by its squared HP, so that the main ones dominate. */
function createPokemonMean(getValue: (card: Card) => number | boolean | null): Trait {
  const getWeight = ({ type, hp }: Card) => (type === 'pokemon' ? (hp ?? 0) ** 2 : 0)
  return (copies) =>
    getRatio(
      sumBy(copies, (card) => getWeight(card) * Number(getValue(card))),
      sumBy(copies, getWeight),
    )
}

function createAttackShare(type: string): Trait {
  const getWeight = (card: Card) =>
    card.attacks.length > 0 ? Math.max(30, getMaxDamage(card)) * (card.isEx ? 2 : 1) : 0
  return (copies) =>
    getRatio(
      sumBy(
        copies.filter(({ energyType }) => energyType === type),
        getWeight,
      ),
      sumBy(copies, getWeight),
    )
}

function createRoleCount(role: CardRole): Trait {
  return (copies) => countRole(role, copies)
}

/** The divisors give each trait a spread near that of a share. */
const POKEMON_TRAITS: Trait[] = [
  createPokemonMean(({ isEx }) => isEx),
  createPokemonMean(({ stage }) => stage === 'basic'),
  createPokemonMean(({ stage }) => stage === 'stage2'),
  createPokemonMean(({ ability }) => ability !== null),
  createPokemonMean(({ hp }) => (hp ?? 0) / 80),
  createPokemonMean(({ retreat }) => (retreat ?? 0) / 2),
  createPokemonMean(({ attacks }) => Math.max(0, ...attacks.map(({ cost }) => cost.length)) / 2),
  createPokemonMean((card) => getMaxDamage(card) / 80),
  (copies) => copies.filter(isBasicPokemon).length / 5,
]

const ROLES: CardRole[] = [
  'energy',
  'damageBonus',
  'chipDamage',
  'benchDamage',
  'condition',
  'gust',
  'healing',
  'durability',
  'damagePrevention',
  'cure',
  'handDisruption',
]

const TRAITS: Trait[] = [
  ...POKEMON_TYPES.map(createAttackShare),
  ...POKEMON_TYPES.map((type) => createPokemonMean(({ weakness }) => weakness === type)),
  ...POKEMON_TRAITS,
  ...ROLES.map(createRoleCount),
  (copies) => copies.filter(({ trainerKind }) => trainerKind === 'tool').length,
]

const TYPE_COUNT = POKEMON_TYPES.length
const FIRST_UNTYPED_INDEX = 2 * TYPE_COUNT
const UNTYPED_COUNT = TRAITS.length - FIRST_UNTYPED_INDEX

/** The first traits of a style, which describe its Pokémon. */
export const POKEMON_STYLE_LENGTH = FIRST_UNTYPED_INDEX + POKEMON_TRAITS.length
export const STYLE_TERM_COUNT = 1 + (UNTYPED_COUNT * (UNTYPED_COUNT + 1)) / 2

export function getStyle(copies: readonly Card[]): number[] {
  return TRAITS.map((getTrait) => getTrait(copies))
}

/**
 * Returns the advantage by Weakness, the difference in each other trait, and a term for each trait against each other,
 * such as Bench damage against many Basics. Exchanging the styles negates every term.
 */
export function listStyleTerms(aStyle: number[], bStyle: number[], meanStyle: Vector): number[] {
  const centerStyle = (style: number[]) => style.map((trait, index) => trait - meanStyle[index]!)
  const [a, b] = [centerStyle(aStyle), centerStyle(bStyle)]
  const getInteraction = (first: number, second: number) => a[first]! * b[second]! - b[first]! * a[second]!
  const terms = [0]
  for (let type = 0; type < TYPE_COUNT; type++) terms[0]! += getInteraction(type, TYPE_COUNT + type)
  for (let first = FIRST_UNTYPED_INDEX; first < TRAITS.length; first++) {
    terms.push(a[first]! - b[first]!)
    for (let second = first + 1; second < TRAITS.length; second++) terms.push(getInteraction(first, second))
  }
  return terms
}

export function getStyleEdge(weights: Vector, aStyle: number[], bStyle: number[], meanStyle: Vector): number {
  return getDotProduct(weights, listStyleTerms(aStyle, bStyle, meanStyle))
}
