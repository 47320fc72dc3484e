import type { PokemonType } from '@deck/domain/cards'

/** Neighbouring fragments with the same `lead` and `tail` merge into one that lists their items. */
export interface MergeableFragment {
  lead: string
  item: string
  tail?: string
  /** Appended only when fragments were merged. */
  mergeNote?: string
}

/** A sentence without its capital letter and full stop. */
export type Fragment = string | MergeableFragment

const LIST_FORMATS = {
  and: new Intl.ListFormat('en-GB', { type: 'conjunction' }),
  or: new Intl.ListFormat('en-GB', { type: 'disjunction' }),
}

export const formatList = (items: readonly string[], conjunction: 'and' | 'or' = 'and') =>
  LIST_FORMATS[conjunction].format(items)
export const joinWords = (...words: (string | false | undefined)[]) => words.filter(Boolean).join(' ')
export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1)
export const addArticle = (noun: string) => `${/^[aeiou]/i.test(noun) ? 'an' : 'a'} ${noun}`
export const formatCount = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`
export const formatSigned = (value: number) => `${value < 0 ? '−' : '+'}${Math.abs(value)}`
export const formatTypes = (types: readonly PokemonType[], conjunction: 'and' | 'or' = 'or') =>
  formatList(types.map(capitalize), conjunction)

function canMerge(first: Fragment | undefined, second: Fragment | undefined): boolean {
  return (
    typeof first === 'object' && typeof second === 'object' && first.lead === second.lead && first.tail === second.tail
  )
}

export function mergeFragments(fragments: readonly Fragment[], conjunction: 'and' | 'or' = 'and'): string[] {
  const items: string[] = []
  return fragments.flatMap((fragment, index) => {
    if (typeof fragment === 'string') return fragment
    items.push(fragment.item)
    if (canMerge(fragment, fragments[index + 1])) return []
    const note = items.length > 1 && fragment.mergeNote
    return joinWords(fragment.lead, formatList(items.splice(0), conjunction), fragment.tail, note)
  })
}

/** The result is one fragment: its first letter and its end are left as they are. */
export function joinSentences(sentences: readonly string[]): string {
  return sentences.map((sentence, index) => (index === 0 ? sentence : capitalize(sentence))).join('. ')
}

/** The first group is a Pokémon that a pronoun can stand for. Any other match would make that pronoun ambiguous. */
const MENTION =
  /(this Pokémon|(?:your|the opposing) Active Pokémon(?! ex)|the holder|the defender)('s)?|Pokémon|holder|defender|attacker|you have/gi

/** Replaces a Pokémon that is named twice in a row with "it". */
export function insertPronouns(text: string): string {
  let previousSubject: string | undefined
  return text.replace(MENTION, (mention, subject?: string, possessive?: string) => {
    const isRepeated = subject !== undefined && subject.toLowerCase() === previousSubject
    previousSubject = subject?.toLowerCase()
    if (!isRepeated) return mention
    const pronoun = possessive ? 'its' : 'it'
    return mention === capitalize(mention) ? capitalize(pronoun) : pronoun
  })
}
