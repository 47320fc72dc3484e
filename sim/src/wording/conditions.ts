import {
  self,
  THIS_ATTACK,
  type Amount,
  type Comparison,
  type Condition,
  type Selector,
  type Side,
} from '../language/index.ts'
import { describeUnit } from './amounts.ts'
import type { WordingContext } from './context.ts'
import { describeCards, describeNoun, describeOne, describePredicate } from './filters.ts'
import { addArticle, capitalize, formatList, joinWords, mergeFragments, type Fragment } from './grammar.ts'
import { describeGroup, describeTarget, describeZone, isSinglePokemon, PLAYER_NOUNS, ZONE_NOUNS } from './targets.ts'

/** An amount as something that its owner has, such as "you" and "cards in hand". */
interface Possession {
  owner: string
  verb: 'has' | 'have'
  noun: string
  isCountable?: boolean
  location?: string
}

function toPossession(amount: Amount, context: WordingContext): Possession | undefined {
  if (typeof amount === 'number') return undefined
  const ofPlayer = (side: Side) =>
    ({ owner: PLAYER_NOUNS[side], verb: side === 'own' ? 'have' : 'has', isCountable: true }) as const
  const ofPokemon = (pokemon: Selector) =>
    ({
      owner: describeGroup(pokemon, context),
      verb: isSinglePokemon(pokemon) ? 'has' : 'have',
      location: isSinglePokemon(pokemon) ? undefined : 'between them',
    }) as const
  switch (amount.kind) {
    case 'energyCount':
      return { ...ofPokemon(amount.pokemon), noun: joinWords(amount.type && capitalize(amount.type), 'Energy') }
    case 'extraEnergyCount':
      return { ...ofPokemon(self), noun: describeUnit(amount, context) }
    case 'energyTypeCount':
    case 'pokemonTypeCount':
      return {
        ...ofPokemon(amount.pokemon),
        noun: amount.kind === 'energyTypeCount' ? 'Energy type' : 'type',
        isCountable: true,
      }
    case 'pokemonMeasure':
      return amount.measure === 'remainingHp' ? { ...ofPokemon(amount.pokemon), noun: 'HP left' } : undefined
    case 'pokemonCount':
      return {
        ...ofPlayer(amount.pokemon.group === 'own' ? 'own' : 'opponent'),
        noun: describeNoun(amount.pokemon),
        location: 'in play',
      }
    case 'cardCount':
      return {
        ...ofPlayer(amount.side),
        noun: describeCards(amount.cards),
        location: amount.zone === 'hand' ? 'in hand' : `in the ${ZONE_NOUNS[amount.zone]}`,
      }
    case 'playerMeasure':
      return amount.measure === 'points' ? { ...ofPlayer(amount.side), noun: 'point' } : undefined
    default:
      return undefined
  }
}

const BOUNDS: Record<Comparison, (limit: number) => string> = {
  atLeast: (limit) => `${limit}+`,
  greater: (limit) => `${limit + 1}+`,
  atMost: (limit) => `at most ${limit}`,
  less: (limit) => `under ${limit}`,
  equal: (limit) => (limit === 0 ? 'no' : String(limit)),
}

function describeComparison(
  { left, comparison, right }: Condition & { kind: 'compare' },
  context: WordingContext,
): Fragment {
  const possession = toPossession(left, context)
  if (!possession || (comparison === 'greater' && right === 0)) return describePresence(left, context)
  const { owner, verb, isCountable, location } = possession
  const isPlural = isCountable && possession.noun !== 'Pokémon' && (location !== undefined || right !== 1)
  const noun = joinWords(`${possession.noun}${isPlural ? 's' : ''}`, location)
  if (typeof right === 'number') {
    return {
      lead: joinWords(owner, verb, comparison === 'equal' && right > 0 && 'exactly'),
      item: BOUNDS[comparison](right),
      tail: noun,
    }
  }
  if (right.kind === 'half') return `${owner} ${verb} ${comparison === 'atMost' ? 'at most' : 'over'} half its ${noun}`
  const rival = toPossession(right, context)?.owner
  if (comparison === 'equal') return `${owner} ${verb} exactly as ${isCountable ? 'many' : 'much'} ${noun} as ${rival}`
  const smaller = isCountable ? 'fewer' : 'less'
  return `${owner} ${verb} ${comparison === 'greater' ? 'more' : smaller} ${noun} than ${rival}`
}

/** Says that `amount` is above 0. */
function describePresence(amount: Amount, context: WordingContext): string {
  if (typeof amount === 'number' || amount.kind !== 'cardCount')
    return `there is ${addArticle(describeUnit(amount, context))}`
  return `${describeOne(amount.cards ?? {})} is ${amount.top === 1 ? 'on top of' : 'in'} ${describeZone(amount.side, amount.zone)}`
}

function describeExistence(selector: Selector, context: WordingContext): Fragment {
  const { group, spot, ...filter } = selector
  if (group === 'self') return `${context.selfName} ${describePredicate(selector)}`
  if (isSinglePokemon(selector)) return `${describeTarget({ group, spot }, context)} ${describePredicate(filter)}`
  if (group !== 'own') return `${describeTarget({ group, spot }, context, 'any')} ${describePredicate(filter)}`
  return { lead: 'you have', item: describeOne(filter), tail: spot === 'bench' ? 'on your Bench' : 'in play' }
}

function describeStatement(condition: Condition, context: WordingContext): Fragment {
  switch (condition.kind) {
    case 'exists':
      return describeExistence(condition.pokemon, context)
    case 'compare':
      return describeComparison(condition, context)
    case 'stadiumInPlay':
      return condition.side ? `${PLAYER_NOUNS[condition.side]} played the Stadium` : 'there is a Stadium'
    case 'firstTurn':
      return 'this is your first turn'
    case 'supporterPlayed':
      return 'you played a Supporter this turn'
    case 'knockedOutLastTurn':
      return `you lost ${describeOne(condition.type ? { types: [condition.type] } : {})} to attack damage last turn`
    case 'attackUsedLastTurn':
      return `you used ${condition.attackName === THIS_ATTACK ? 'an attack of this name' : condition.attackName} in your previous turn`
    case 'not':
      return `it is not true that ${describeCondition(condition.condition, context)}`
    case 'allOf':
    case 'anyOf': {
      const conjunction = condition.kind === 'allOf' ? 'and' : 'or'
      const statements = condition.conditions.map((operand) => describeStatement(operand, context))
      return formatList(mergeFragments(statements, conjunction), conjunction)
    }
  }
}

function describeCondition(condition: Condition, context: WordingContext): string {
  return mergeFragments([describeStatement(condition, context)]).join()
}

/** Returns a clause that starts with "if" or "unless". */
export function describeIf(condition: Condition, context: WordingContext): string {
  return condition.kind === 'not'
    ? `unless ${describeCondition(condition.condition, context)}`
    : `if ${describeCondition(condition, context)}`
}
