import { ENERGY_TYPES, type PokemonType } from '@deck/domain/cards'
import type { EnergyMove, EnergyStep } from '../language/index.ts'
import { splitAmount } from './amounts.ts'
import type { VerbWordings, WordingContext } from './context.ts'
import { capitalize, formatTypes, joinWords, type Fragment } from './grammar.ts'
import { describeGroup, describeTarget, isSinglePokemon } from './targets.ts'

function describeRandomType(types: readonly PokemonType[]): string {
  return ENERGY_TYPES.every((type) => types.includes(type))
    ? 'a random type'
    : `a random type among ${formatTypes(types, 'and')}`
}

function describeEnergy({ count, types, isRandom, hasDistinctTypes }: EnergyMove, context: WordingContext): string {
  if (count === 'all') return joinWords('all', types && formatTypes(types, 'and'), 'Energy')
  const { factor, scale } = splitAmount(count, context)
  return joinWords(
    String(factor),
    isRandom && 'random',
    types && formatTypes(types),
    'Energy',
    hasDistinctTypes && 'of different types',
    scale,
  )
}

function describeEnergyMove(move: EnergyMove, context: WordingContext): Fragment {
  const { from, to } = move
  const energy = describeEnergy(move, context)
  const source = from === 'discard' ? 'your discard pile' : describeGroup(from, context)
  if (to === 'discard')
    return from !== 'discard' && isSinglePokemon(from)
      ? { lead: `${source} discards`, item: energy }
      : `discard ${energy} in total from ${source}`
  const receiver = describeTarget(to, context)
  if (!move.isDistributed) return `${receiver} gets ${energy} from ${source === receiver ? 'another' : source}`
  return `spread ${energy} from ${source} over ${describeGroup({ ...to, pick: undefined }, context)}${move.hasDistinctReceivers ? ', 1 each' : ''}`
}

export const ENERGY_WORDINGS: VerbWordings<EnergyStep> = {
  attachFromZone({ target, type, count }, context) {
    const { factor, scale } = splitAmount(count, context)
    return {
      lead: `${describeTarget(target, context)} ${target.pick && target.pick.count > 1 ? 'each get' : 'gets'}`,
      item: `${factor} ${capitalize(type)}`,
      tail: joinWords('Energy from the Zone', scale),
      mergeNote: target.pick && '(pick again for each Energy)',
    }
  },
  attachRandomEnergy: ({ target, types }, context) =>
    `${describeTarget(target, context)} gets 1 Energy of ${describeRandomType(types)} from the Zone`,
  moveEnergy: describeEnergyMove,
  changeEnergyType: ({ target, types }, context) =>
    `1 random Energy on ${describeTarget(target, context)} turns into ${describeRandomType(types)}`,
  changeNextEnergy: ({ types }) => `the next Energy in your opponent's Zone turns into ${describeRandomType(types)}`,
  replaceZoneEnergy: () => 'discard the Energy waiting in your Zone to get the next one now',
}
