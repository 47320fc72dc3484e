import { distance } from 'fastest-levenshtein'
import {
  findCardsByName,
  getCardsByNameKey,
  getTextKey,
  memoizeByCatalogue,
  splitIntoWords,
  type Catalogue,
} from '../cards/index.ts'
import type { UnresolvedEntry } from './deck-reading.ts'

const MAX_SUGGESTION_COUNT = 3
const MIN_QUERY_LENGTH = 3
const CHARACTERS_PER_EDIT = 3
const MAX_EDIT_DISTANCE = 3
const PARENTHESIZED_TEXT = /\(.*\)/

/** Players' nicknames that share no text with the card's name. */
const NAMES_BY_NICKNAME = new Map([
  ['oak', "Professor's Research"],
  ['profoak', "Professor's Research"],
  ['professoroak', "Professor's Research"],
])

interface IndexedName {
  name: string
  words: string[]
  initials: string
}

const getEnglishNames = memoizeByCatalogue((catalogue): IndexedName[] =>
  [...new Set(catalogue.cards.map((card) => card.name))].map((name) => {
    const words = splitIntoWords(name)
    return { name, words, initials: words.map((word) => word[0]).join('') }
  }),
)

/** Compares `queryKey` with the names in every language, and returns the English names of the closest. */
function listMisspeltNames(queryKey: string, catalogue: Catalogue): string[] {
  const maxDistance = Math.min(MAX_EDIT_DISTANCE, Math.floor(queryKey.length / CHARACTERS_PER_EDIT))
  const matches: { name: string; editCount: number }[] = []
  getCardsByNameKey(catalogue).forEach((cards, key) => {
    if (Math.abs(key.length - queryKey.length) > maxDistance) return
    const editCount = distance(key, queryKey)
    if (editCount <= maxDistance) matches.push(...cards.map(({ name }) => ({ name, editCount })))
  })
  const minEditCount = Math.min(...matches.map(({ editCount }) => editCount))
  const closestNames = matches.filter(({ editCount }) => editCount === minEditCount).map(({ name }) => name)
  // Most lists are in English, so `Blitzel` is Blitzle before it is Jolteon, whose German name is Blitza.
  const getEnglishDistance = (name: string) => distance(getTextKey(name), queryKey)
  return closestNames.sort((left, right) => getEnglishDistance(left) - getEnglishDistance(right))
}

/** Matches initials, such as `pcl`, and shortened names, such as `prof research`. */
function listAbbreviatedNames(queryWords: string[], catalogue: Catalogue): string[] {
  const queryKey = queryWords.join('')
  const isMatch = ({ words, initials }: IndexedName) =>
    initials === queryKey || queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)))
  return getEnglishNames(catalogue)
    .filter(isMatch)
    .map(({ name }) => name)
}

function suggestNames(text: string, catalogue: Catalogue): string[] {
  const queryKey = getTextKey(text)
  if (queryKey.length < MIN_QUERY_LENGTH) return []
  const nicknamedCard = NAMES_BY_NICKNAME.get(queryKey)
  if (nicknamedCard) return [nicknamedCard]
  const names = [...listAbbreviatedNames(splitIntoWords(text), catalogue), ...listMisspeltNames(queryKey, catalogue)]
  return [...new Set(names)].slice(0, MAX_SUGGESTION_COUNT)
}

/** Returns what `entry` may mean, most likely first. Each suggestion lists the ids of the cards with one name. */
export function suggestCards(entry: UnresolvedEntry, catalogue: Catalogue): string[][] {
  const listCardIds = (name: string) => findCardsByName(name, catalogue).map((card) => card.id)
  if (entry.reason === 'name_id_conflict') return [listCardIds(entry.name), [entry.cardId]]
  if (entry.reason !== 'unknown_name') return []
  const names = suggestNames(entry.text, catalogue)
  const textWithoutRemark = entry.text.replace(PARENTHESIZED_TEXT, '')
  if (names.length === 0 && textWithoutRemark !== entry.text) names.push(...suggestNames(textWithoutRemark, catalogue))
  return names.map(listCardIds).filter((cardIds) => cardIds.length > 0)
}
