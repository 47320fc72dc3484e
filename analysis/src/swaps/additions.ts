import { memoizeByCard, type Card } from '@deck/domain/cards'
import { MAX_COPIES_PER_NAME } from '@deck/domain/decks'
import { countCopiesOf, listEvolutions } from '@deck/domain/hints'
import { isCardSimulated } from '@deck/sim'
import { range } from 'es-toolkit'
import { findRuleDefect } from '../cards/rule-defects.ts'
import { sortDescending } from '../statistics.ts'
import type { DeckStudy } from '../study-deck.ts'
import { getDeckCopyValue, getSimilarListValue, getTrainerValue } from './card-values.ts'

/** A second copy of a Pokémon is worth this fraction of the first. */
const SECOND_COPY_FACTOR = 0.6
/** For the second copy of an earlier stage that its Evolutions outnumber. */
const THIN_LINE_VALUE = 0.03

/** Copies that enter the deck together. */
export interface Addition {
  cards: Card[]
  value: number
  /** The copies whose role these take over. When omitted, any removal may make room. */
  replacedCards?: Card[]
  /** The card of the deck for whose sake these are added. */
  partnerCard?: Card
  /** Whether these are the missing stages of a line of which the deck has two stages. */
  completesLine?: boolean
}

export interface NewCopy {
  card: Card
  /** 1 for a card that the deck lacks, 2 for a second copy. */
  copyNumber: number
  value: number
}

const isSimulated = memoizeByCard(isCardSimulated)

/** Returns the number of copies of `card` that a recommendation may bring the deck to. */
export function getCopyLimit({ allowedCopies }: DeckStudy, card: Card): number {
  const limit = allowedCopies ? Math.min(allowedCopies[card.id] ?? 0, MAX_COPIES_PER_NAME) : MAX_COPIES_PER_NAME
  return limit > 0 && isSimulated(card) ? limit : 0
}

function getNewCopyValue(study: DeckStudy, card: Card, copyNumber: number): number {
  const similarListValue = getSimilarListValue(study, card, copyNumber)
  if (card.type === 'trainer') return getTrainerValue(study, card, copyNumber) + similarListValue
  const firstCopy = study.profile.cards.find((entry) => entry.card === card)
  if (!firstCopy) return similarListValue
  const isLineThin = listEvolutions(card, study.profile.copies, study.catalogue).length > 1
  const ownValue = SECOND_COPY_FACTOR * getDeckCopyValue(study, firstCopy, 1) + (isLineThin ? THIN_LINE_VALUE : 0)
  return (1 - study.similarLists.closeness) * ownValue + similarListValue
}

/** Lists the copies that work without other new cards: Trainers, second copies and the Pokémon of similar lists. */
export function listNewCopies(study: DeckStudy): NewCopy[] {
  const { deck, cards, copies, catalogue } = study.profile
  const liveDeck = { copies: cards.flatMap(({ card, defect }) => (defect ? [] : card)), energyTypes: deck.energyTypes }
  const newCopies = catalogue.cards
    .filter((card) => card.type === 'trainer' || copies.includes(card) || study.usage.isPlayed(card))
    .filter((card) => findRuleDefect(card, liveDeck, catalogue) === null)
    .flatMap((card) =>
      range(1, getCopyLimit(study, card) + 1)
        .slice(countCopiesOf(card, copies))
        .map((copyNumber) => ({ card, copyNumber, value: getNewCopyValue(study, card, copyNumber) })),
    )
  return sortDescending(newCopies, ({ value }) => value)
}

/** Converts each first copy to an addition, and each second copy to one together with the first if that is new too. */
export function toAdditions(newCopies: readonly NewCopy[]): Addition[] {
  return newCopies.map(({ card, copyNumber, value }) => {
    const first = newCopies.find((other) => other.card === card && other.copyNumber < copyNumber)
    return first ? { cards: [card, card], value: first.value + value } : { cards: [card], value }
  })
}
