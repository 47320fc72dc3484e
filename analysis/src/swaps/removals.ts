import type { Card, EnergyType } from '@deck/domain/cards'
import { countCopiesOf, listEvolutions, subtractCopies } from '@deck/domain/hints'
import { range, sortBy, sumBy, uniqBy } from 'es-toolkit'
import { listDeadCopies } from '../cards/rule-defects.ts'
import type { CardProfile } from '../records/deck-profile.ts'
import type { DeckStudy } from '../study-deck.ts'
import { getDeckCopyValue } from './card-values.ts'

const MAX_CHANGE_COUNT = 8
/** Copies that leave without their line are taken from this many of the least valuable copies. */
const WEAK_COPY_COUNT = 10
const MIN_KEY_POINT_SHARE = 0.25
const MIN_KEY_LINE_POINT_SHARE = 0.4
/** A Trainer that this share of tournament lists plays is a staple. */
const MIN_STAPLE_ADOPTION = 0.7

/** Copies that leave the deck together. */
export interface Removal {
  cards: Card[]
  value: number
  /** A `group` can make room for fewer cards than it has, and the best single cards take its other slots. */
  kind: 'copies' | 'dead_group' | 'line_group'
  /** Set when the removed cards are the only ones that need one of the deck's types. */
  energyTypes?: EnergyType[]
}

interface DeckCopy extends CardProfile {
  copyNumber: number
  value: number
}

/** Whether the copy may leave on its own. A key Pokémon, or an earlier stage that is needed, leaves only with its line. */
function isRemovable(study: DeckStudy, copy: DeckCopy): boolean {
  const { cards, mainAttack, catalogue } = study.profile
  const { card, copyNumber, defect, isMeasured, pointShare } = copy
  if (defect) return true
  const isStaple = card.type === 'trainer' && study.usage.getAdoption(card, copyNumber) >= MIN_STAPLE_ADOPTION
  if (!isMeasured || isStaple) return study.similarLists.isOmitted(card, copyNumber)
  if (card.hp === null) return true

  const liveCards = cards.filter((entry) => !entry.defect).map((entry) => entry.card)
  const isKeyCard = card === mainAttack?.card || pointShare >= MIN_KEY_POINT_SHARE
  const isEarlierStage = listEvolutions(card, liveCards, catalogue).length > 0
  return !isKeyCard && !isEarlierStage && !study.similarLists.isPlayed(card, copyNumber)
}

/** Returns the least valuable copy first. */
function listDeckCopies(study: DeckStudy): DeckCopy[] {
  const deckCopies = study.profile.cards.flatMap((cardProfile) =>
    range(countCopiesOf(cardProfile.card, study.profile.copies), 0, -1).map((copyNumber) => ({
      ...cardProfile,
      copyNumber,
      value: getDeckCopyValue(study, cardProfile, copyNumber),
    })),
  )
  return sortBy(deckCopies, ['value'])
}

function createRemoval(copies: DeckCopy[], kind: Removal['kind']): Removal {
  return { cards: copies.map(({ card }) => card), value: sumBy(copies, ({ value }) => value), kind }
}

/** Returns the copies that would have no use without `removedCards`, or with only `energyTypes`. */
function listDependentCards(
  { profile: { deck, copies, catalogue } }: DeckStudy,
  removedCards: Card[],
  energyTypes = deck.energyTypes,
): Card[] {
  const remaining = copies.filter((card) => !removedCards.includes(card))
  return subtractCopies(
    listDeadCopies({ copies: remaining, energyTypes }, catalogue),
    listDeadCopies({ copies, energyTypes: deck.energyTypes }, catalogue),
  )
}

/** Lists each evolution line, and the cards of each energy type, except those of a key attacker. */
function listLineRemovals(study: DeckStudy, deckCopies: DeckCopy[]): Removal[] {
  const { deck, cards, copies, mainAttack, catalogue } = study.profile
  const roots = cards.map(({ card }) => card).filter((card) => card.hp !== null && card.evolvesFrom === null)
  const lines = roots.map((root) => {
    const line = [root, ...listEvolutions(root, copies, catalogue)]
    return { groupCards: [...line, ...listDependentCards(study, line)], energyTypes: undefined }
  })
  const colors = deck.energyTypes
    .map((dropped) => deck.energyTypes.filter((type) => type !== dropped))
    .filter((energyTypes) => energyTypes.length > 0)
    .map((energyTypes) => ({ groupCards: listDependentCards(study, [], energyTypes), energyTypes }))

  return [...lines, ...colors].flatMap(({ groupCards, energyTypes }) => {
    const group = deckCopies.filter(({ card }) => groupCards.includes(card))
    const isCore = group.some(({ card }) => card === mainAttack?.card || study.similarLists.isPlayed(card, 1))
    const isKeyLine =
      sumBy(
        uniqBy(group, ({ card }) => card),
        ({ pointShare }) => pointShare,
      ) >= MIN_KEY_LINE_POINT_SHARE
    if (isCore || isKeyLine || group.length === 0 || group.length > MAX_CHANGE_COUNT) return []
    return [{ ...createRemoval(group, 'line_group'), energyTypes }]
  })
}

export function listRemovals(study: DeckStudy): Removal[] {
  const deckCopies = listDeckCopies(study)
  const weakCopies = deckCopies.filter((copy) => isRemovable(study, copy)).slice(0, WEAK_COPY_COUNT)
  const pairs = weakCopies.flatMap((first, index) => weakCopies.slice(index + 1).map((second) => [first, second]))
  const liveCopies = weakCopies.filter(({ defect }) => !defect)
  const weakTrainers = liveCopies.filter(({ card }) => card.type === 'trainer')
  // Four slots make room for two copies of a new two-card line.
  const quadruples = [liveCopies.slice(0, 4), weakTrainers.slice(0, 4)]
  const deadCopies = deckCopies.filter(({ defect }) => defect)
  const deadGroups = range(0, deadCopies.length, 2).flatMap((start) =>
    [2, 4, 6].map((size) => deadCopies.slice(start, start + size)),
  )
  return [
    ...[...weakCopies.map((copy) => [copy]), ...pairs, ...quadruples].map((copies) => createRemoval(copies, 'copies')),
    ...deadGroups.map((copies) => createRemoval(copies, 'dead_group')),
    ...listLineRemovals(study, deckCopies),
  ].filter(({ cards }) => cards.length > 0)
}
