import type { PokemonFilter, Selector, Side, Target } from '../language/index.ts'
import type { WordingContext } from './context.ts'
import { describeNoun } from './filters.ts'
import { addArticle, joinWords } from './grammar.ts'

export const PLAYER_NOUNS: Record<Side, string> = { own: 'you', opponent: 'your opponent' }
const OWNER_WORDS: Record<Side, string> = { own: 'your', opponent: "your opponent's" }

export const ZONE_NOUNS = { hand: 'hand', deck: 'deck', discard: 'discard pile', bench: 'Bench' }

export const describeZone = (side: Side, zone: keyof typeof ZONE_NOUNS) => `${OWNER_WORDS[side]} ${ZONE_NOUNS[zone]}`

export function isSinglePokemon({ group, spot, pick }: Target): boolean {
  if (pick) return pick.count === 1
  return group === 'own' || group === 'opponent' ? spot === 'active' : group !== 'all'
}

/** Returns "the holder" or, for one that must match `filter`, a phrase such as "a Basic holder". */
function describeRole({ spot: _spot, ...filter }: PokemonFilter, role: string): string {
  if (Object.keys(filter).length === 0) return `the ${role}`
  return addArticle(filter.names ? `${describeNoun(filter)} ${role}` : describeNoun(filter, role))
}

function describeSingle({ group, ...filter }: Selector, context: WordingContext): string {
  if (group === 'chosen') return 'it'
  if (group === 'counterpart') return context.counterpartName ?? 'that Pokémon'
  if (group === 'self') return Object.keys(filter).length === 0 ? context.selfName : describeRole(filter, 'holder')
  if (group === 'opponent' && context.hasDefender) return describeRole(filter, 'defender')
  return `${group === 'own' ? 'your' : 'the opposing'} ${describeNoun(filter)}`
}

/** `quantifier` is a word such as "each", "one" or "2". */
function describeQuantified(quantifier: string, selector: Selector): string {
  if (selector.group === 'own') return `${quantifier} of your ${describeNoun(selector, 'Pokémon', true)}`
  if (selector.group === 'opponent')
    return `${quantifier} ${selector.isDamaged ? "of your opponent's" : 'opposing'} ${describeNoun(selector)}`
  return joinWords(quantifier, describeNoun(selector), selector.spot !== 'active' && 'on either side')
}

/** The result takes a singular verb, unless several Pokémon are picked. */
export function describeTarget({ pick, ...selector }: Target, context: WordingContext, quantifier = 'each'): string {
  if (!pick)
    return isSinglePokemon(selector) ? describeSingle(selector, context) : describeQuantified(quantifier, selector)
  const count = pick.count === 1 ? 'one' : String(pick.count)
  if (pick.by === 'random') return describeQuantified(`${count} random`, selector)
  return joinWords(describeQuantified(count, selector), pick.by === 'opponent' && '(your opponent picks)')
}

/** Names the Pokémon as a whole, such as "your Benched Pokémon". */
export function describeGroup(target: Target, context: WordingContext): string {
  if (target.pick || isSinglePokemon(target)) return describeTarget(target, context)
  const noun = describeNoun(target, 'Pokémon', true)
  if (target.group !== 'all') return `${target.group === 'own' ? 'your' : 'opposing'} ${noun}`
  return target.types ? noun : `the ${noun} of both sides`
}
