import { listNameKeys } from './card-names.ts'
import type { Card, PokemonType, Printing, Rarity, TrainerKind } from './card.ts'
import type { Catalogue } from './catalogue.ts'
import { memoizeByCard, memoizeByCatalogue } from './memoize-by-catalogue.ts'
import { splitIntoWords } from './text-key.ts'

export type CardTypeFilter = PokemonType | TrainerKind

/** A null field does not restrict the search. */
export interface CardFilters {
  setCode: string | null
  type: CardTypeFilter | null
  rarity: Rarity | null
}

export const EMPTY_CARD_FILTERS: CardFilters = { setCode: null, type: null, rarity: null }

export interface CardSearch extends Partial<CardFilters> {
  query?: string
  /** `card`, the default, returns only the earliest matching printing of each playable card. */
  groupBy?: 'card' | 'printing'
}

export interface CardSearchResult {
  card: Card
  printing: Printing
}

interface SearchDocument {
  englishNameKey: string
  /** The keys of the name in every language, each between spaces. */
  nameKeys: string
  /** The words of the name, attacks, Ability and effects, each preceded by a space. */
  text: string
}

/** Calling it early keeps its cost out of the first keystroke. */
export const getSearchDocument = memoizeByCard((card): SearchDocument => {
  const nameKeys = listNameKeys(card)
  const texts = [
    card.name,
    ...card.attacks.flatMap((attack) => [attack.name, attack.effect?.description]),
    card.ability?.name,
    card.ability?.effect.description,
    card.effect?.description,
  ]
  const text = ` ${splitIntoWords(texts.join(' ')).join(' ')}`
  return { englishNameKey: nameKeys[0] ?? '', nameKeys: ` ${nameKeys.join(' ')} `, text }
})

export const getSearchIndex = memoizeByCatalogue((catalogue) => catalogue.cards.map(getSearchDocument))

interface PrintingEntry {
  result: CardSearchResult
  /** The index of the printing's card in `catalogue.cards`. */
  cardIndex: number
}

const listPrintingEntries = memoizeByCatalogue(({ cards, printings }): PrintingEntry[] => {
  const indexesById = new Map(cards.map(({ id }, index) => [id, index]))
  return printings
    .filter(({ baseId }) => indexesById.has(baseId))
    .map((printing) => {
      const cardIndex = indexesById.get(printing.baseId)!
      return { result: { card: cards[cardIndex]!, printing }, cardIndex }
    })
})

/** From the best match to the worst. */
const RANKS = { exactName: 0, englishPrefix: 1, englishWords: 2, anyName: 3, text: 4 }

/** Returns the rank of each card of the catalogue, or null for a card that does not match `words`. */
function rankCards(words: string[], catalogue: Catalogue): (number | null)[] {
  const queryKey = words.join('')
  const exactKey = ` ${queryKey} `
  const wordPrefixes = words.map((word) => ` ${word}`)
  return getSearchIndex(catalogue).map(({ englishNameKey, nameKeys, text }) => {
    // Every match by name contains the first word, so this one test skips most cards.
    if (nameKeys.includes(words[0]!)) {
      if (nameKeys.includes(exactKey)) return RANKS.exactName
      if (englishNameKey.startsWith(queryKey)) return RANKS.englishPrefix
      if (words.every((word) => englishNameKey.includes(word))) return RANKS.englishWords
      if (nameKeys.includes(queryKey)) return RANKS.anyName
    }
    return wordPrefixes.every((prefix) => text.includes(prefix)) ? RANKS.text : null
  })
}

function hasType(card: Card, type: CardTypeFilter): boolean {
  return card.energyType === type || card.secondEnergyType === type || card.trainerKind === type
}

/** Returns the matching printings: best text match first, then in release order. */
export function searchCards(search: CardSearch, catalogue: Catalogue): CardSearchResult[] {
  const { query = '', setCode, type, rarity, groupBy = 'card' } = search
  const words = splitIntoWords(query)
  const ranks = words.length > 0 ? rankCards(words, catalogue) : null
  const isCardListed = new Uint8Array(catalogue.cards.length)
  const resultsByRank = Object.values(RANKS).map((): CardSearchResult[] => [])

  for (const { result, cardIndex } of listPrintingEntries(catalogue)) {
    const rank = ranks ? ranks[cardIndex] : RANKS.exactName
    if (rank === null || (groupBy === 'card' && isCardListed[cardIndex])) continue
    if (setCode && result.printing.setCode !== setCode) continue
    if (rarity && result.printing.rarity !== rarity) continue
    if (type && !hasType(result.card, type)) continue
    isCardListed[cardIndex] = 1
    resultsByRank[rank!]!.push(result)
  }
  return resultsByRank.reduce((results, rankResults) => results.concat(rankResults))
}
