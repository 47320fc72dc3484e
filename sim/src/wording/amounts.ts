import type { Amount, PlayerMeasure, PokemonMeasure, Selector, Side, Step } from '../language/index.ts'
import type { WordingContext } from './context.ts'
import { describeCards, describeNoun } from './filters.ts'
import { capitalize, joinWords } from './grammar.ts'
import { describeGroup, describeZone } from './targets.ts'

const PLAYER_MEASURE_UNITS: Record<PlayerMeasure, Record<Side, string>> = {
  points: { own: 'point you have', opponent: 'point your opponent has' },
  pointsNeeded: { own: 'point you still need', opponent: 'point they still need' },
  pointsLastTurn: {
    own: 'point you scored in your last turn',
    opponent: 'point your opponent scored in their last turn',
  },
  knockOutsSuffered: { own: 'Knock Out you have suffered', opponent: 'Knock Out your opponent has suffered' },
}

const POKEMON_MEASURE_UNITS: Record<PokemonMeasure, string> = {
  damage: 'damage on',
  remainingHp: 'HP left on',
  maxHp: 'maximum HP of',
  retreatCost: 'Retreat Cost symbol of',
  tools: 'Tool on',
  conditions: 'Special Condition on',
}

function describeResultUnit(step: Step | undefined): string {
  if (step?.verb === 'repeat') return describeResultUnit(step.steps.at(-1))
  if (step?.verb === 'revealFromHand') return 'card shown'
  const isDiscard = step !== undefined && 'to' in step && step.to === 'discard'
  return `${step?.verb === 'moveEnergy' ? 'Energy' : 'card'} ${isDiscard ? 'discarded' : 'taken'}`
}

function describeCountedPokemon({ spot, ...selector }: Selector): string {
  const location = spot === 'bench' ? 'Bench' : 'side'
  if (selector.group === 'opponent') return `opposing ${describeNoun({ ...selector, spot })}`
  return `${describeNoun(selector)} on ${selector.group === 'own' ? 'your' : 'either'} ${location}`
}

/** Returns what follows "per". */
export function describeUnit(amount: Amount, context: WordingContext): string {
  if (typeof amount === 'number') return String(amount)
  switch (amount.kind) {
    case 'headsCount':
      return 'heads'
    case 'previousResult':
      return describeResultUnit(context.earlierSteps?.at(-1))
    case 'damageDone':
      return 'damage dealt'
    case 'pokemonCount':
      return describeCountedPokemon(amount.pokemon)
    case 'pokemonMeasure':
      return `${POKEMON_MEASURE_UNITS[amount.measure]} ${describeGroup(amount.pokemon, context)}`
    case 'energyCount':
      return joinWords(amount.type && capitalize(amount.type), 'Energy on', describeGroup(amount.pokemon, context))
    case 'extraEnergyCount':
      return `${capitalize(amount.type)} Energy beyond the cost`
    case 'energyTypeCount':
      return `Energy type on ${describeGroup(amount.pokemon, context)}`
    case 'pokemonTypeCount':
      return `type among ${describeGroup(amount.pokemon, context)}`
    case 'sharedEnergyTypeCount':
      return `Energy type on both ${describeGroup(amount.pokemon, context)} and ${describeGroup(amount.otherPokemon, context)}`
    case 'cardCount':
      return joinWords(
        describeCards(amount.cards),
        'in',
        amount.top !== undefined && `the top ${amount.top} of`,
        describeZone(amount.side, amount.zone),
      )
    case 'playerMeasure':
      return PLAYER_MEASURE_UNITS[amount.measure][amount.side]
    case 'attackUseCount':
      return `${amount.attackName} you have used this game`
    case 'sum':
      return `${describeUnit(amount.left, context)} and per ${describeUnit(amount.right, context)}`
    case 'product':
    case 'difference':
      return joinWords(
        describeUnit(amount.left, context),
        amount.kind === 'product' ? 'times' : 'beyond',
        describeUnit(amount.right, context),
      )
    case 'half':
      return `half the ${describeUnit(amount.amount, context)}`
  }
}

/** Splits `amount` into its factor and the words that scale it, such as 30 and "per heads". */
export function splitAmount(amount: Amount, context: WordingContext): { factor: number; scale?: string } {
  if (typeof amount === 'number') return { factor: amount }
  if (amount.kind === 'product' && typeof amount.left === 'number')
    return { factor: amount.left, scale: `per ${describeUnit(amount.right, context)}` }
  return { factor: 1, scale: `per ${describeUnit(amount, context)}` }
}

/** For an amount that is itself HP or damage, and not a count, returns a phrase such as "the damage dealt". */
export function describeHpAmount(amount: Amount, context: WordingContext): string | undefined {
  if (typeof amount === 'number') return undefined
  if (amount.kind === 'product' && amount.left === -1) return describeHpAmount(amount.right, context)
  const isHp =
    amount.kind === 'damageDone' ||
    (amount.kind === 'pokemonMeasure' && ['damage', 'remainingHp', 'maxHp'].includes(amount.measure))
  return isHp ? `the ${describeUnit(amount, context)}` : undefined
}
