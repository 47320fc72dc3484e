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
  cardId: string
  englishNameKey: string
  nameKeys: readonly string[]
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
  return { cardId: card.id, englishNameKey: nameKeys[0] ?? '', nameKeys, text }
})

const getSearchIndex = memoizeByCatalogue((catalogue) => catalogue.cards.map(getSearchDocument))

/** Returns the rank of each card that matches `words`. A lower rank is a better match. */
function rankCards(words: string[], catalogue: Catalogue): Map<string, number> {
  const queryKey = words.join('')
  const wordPrefixes = words.map((word) => ` ${word}`)
  const matchersByRank: ((document: SearchDocument) => boolean)[] = [
    ({ nameKeys }) => nameKeys.includes(queryKey),
    ({ englishNameKey }) => englishNameKey.startsWith(queryKey),
    ({ englishNameKey }) => words.every((word) => englishNameKey.includes(word)),
    ({ nameKeys }) => nameKeys.some((nameKey) => nameKey.includes(queryKey)),
    ({ text }) => wordPrefixes.every((prefix) => text.includes(prefix)),
  ]
  const ranksByCardId = new Map<string, number>()
  for (const document of getSearchIndex(catalogue)) {
    const rank = matchersByRank.findIndex((isMatch) => isMatch(document))
    if (rank >= 0) ranksByCardId.set(document.cardId, rank)
  }
  return ranksByCardId
}

function hasType(card: Card, type: CardTypeFilter): boolean {
  return card.energyType === type || card.secondEnergyType === type || card.trainerKind === type
}

/** Returns the matching printings: best text match first, then in release order. */
export function searchCards(search: CardSearch, catalogue: Catalogue): CardSearchResult[] {
  const { query = '', setCode, type, rarity, groupBy = 'card' } = search
  const words = splitIntoWords(query)
  const ranksByCardId = words.length > 0 ? rankCards(words, catalogue) : null
  const listedCardIds = new Set<string>()
  const results: CardSearchResult[] = []

  for (const printing of catalogue.printings) {
    if (ranksByCardId && !ranksByCardId.has(printing.baseId)) continue
    if (setCode && printing.setCode !== setCode) continue
    if (rarity && printing.rarity !== rarity) continue
    if (groupBy === 'card' && listedCardIds.has(printing.baseId)) continue
    const card = catalogue.findCard(printing.id)
    if (!card || (type && !hasType(card, type))) continue
    listedCardIds.add(card.id)
    results.push({ card, printing })
  }

  if (!ranksByCardId) return results
  const getRank = ({ card }: CardSearchResult) => ranksByCardId.get(card.id) ?? 0
  return results.sort((left, right) => getRank(left) - getRank(right))
}
