import { STAGES, type Card } from '@deck/domain/cards'
import {
  countCopiesOf,
  isRareCandy,
  listCardsNamed,
  listEarlierStageNames,
  listEvolutions,
  listFinalStages,
  listMissingStageNames,
  listPayableAttacks,
} from '@deck/domain/hints'
import { clamp, maxBy, memoize, sumBy, uniqBy } from 'es-toolkit'
import { ratePokemon } from '../cards/pokemon-rating.ts'
import { isLostWithEmptyBoard } from '../records/deck-profile.ts'
import { getFraction, sortDescending } from '../statistics.ts'
import type { DeckStudy } from '../study-deck.ts'
import { getCopyLimit, type Addition } from './additions.ts'
import { getSimilarListValue, POKEMON_VALUE } from './card-values.ts'

const MISSING_STAGE_VALUE = 0.05
/** Scales the fraction of games that are lost with an empty board. */
const EMPTY_BOARD_VALUE = 0.05
/** For each point of rating by which a Pokémon exceeds the one that it is compared with. */
const RATING_POINT_VALUE = 0.001
const MAX_RATING_VALUE = 0.1
const SECOND_COPY_FACTOR = 0.8

const TOURNAMENT_RATING_BONUS = 10
/** Scales the square root of the fraction of tournament lists that play the card. */
const ADOPTION_RATING_BONUS = 100
const SIMILAR_LIST_RATING_BONUS = 50
/** For each earlier stage that a new attacker needs. */
const STAGE_RATING_PENALTY = 20
const NEW_LINE_COUNT_PER_STAGE = 4

interface PokemonSearch extends DeckStudy {
  getRating(card: Card): number
  mainRating: number
  /** The Pokémon for whose attacks the deck's energy pays in full, best first. */
  attackers: Card[]
  rareCandy: Card | undefined
}

function findBestCard(search: PokemonSearch, cards: Card[]): Card | undefined {
  const availableCards = cards.filter((card) => getCopyLimit(search, card) > 0)
  return maxBy(availableCards, (card) => search.getRating(card))
}

function findBestCardsNamed(search: PokemonSearch, names: string[]): (Card | undefined)[] {
  return names.map((name) => findBestCard(search, listCardsNamed(name, search.catalogue)))
}

function getRatingValue(ratingDifference: number): number {
  return clamp(RATING_POINT_VALUE * ratingDifference, -MAX_RATING_VALUE, MAX_RATING_VALUE)
}

/** Returns an addition of one copy of each of `cards` and one of two copies, or none if a card is unavailable. */
function addOnceOrTwice(
  search: PokemonSearch,
  cards: (Card | undefined)[],
  baseValue: number,
  partnerCard?: Card,
): Addition[] {
  if (!cards.every((card) => card !== undefined)) return []
  const getListValue = (copyNumber: number) => sumBy(cards, (card) => getSimilarListValue(search, card, copyNumber))
  const firstValue = baseValue + getListValue(1)
  const secondValue = SECOND_COPY_FACTOR * (1 - search.similarLists.closeness) * baseValue + getListValue(2)
  return [
    { cards, value: firstValue, partnerCard },
    { cards: [...cards, ...cards], value: firstValue + secondValue, partnerCard },
  ]
}

function listMissingStages(search: PokemonSearch): Addition[] {
  const { cards, copies, catalogue } = search.profile
  const strandedCards = cards.filter(({ defect }) => defect === 'missing_stage').map(({ card }) => card)
  return strandedCards.flatMap((card) => {
    const stages = findBestCardsNamed(search, listMissingStageNames(card, copies, catalogue))
    const withRareCandy = stages.map((stage) => (stage?.stage === 'stage1' ? search.rareCandy : stage))
    const value = MISSING_STAGE_VALUE + Math.max(0, getRatingValue(search.getRating(card) - search.mainRating))
    const completesLine = copies.some((copy) => listEvolutions(copy, [card], catalogue).length > 0)
    // Two copies of an Evolution get two of each earlier stage, unless tournament lists can settle the count.
    const minCount = search.similarLists.isPlayed(card, 1) ? 1 : countCopiesOf(card, copies)
    return [stages, withRareCandy]
      .flatMap((option) => {
        const allowedCount = Math.min(...option.map((stage) => (stage ? getCopyLimit(search, stage) : 1)))
        return addOnceOrTwice(search, option, value, card).slice(Math.min(minCount, allowedCount) - 1)
      })
      .map((addition) => ({ ...addition, completesLine }))
  })
}

/** Extends each line that stops early, by its next stage or by a Stage 2 with Rare Candy. */
function listNextStages(search: PokemonSearch): Addition[] {
  const { cards, catalogue } = search.profile
  const liveCards = cards.filter(({ defect }) => !defect || defect === 'missing_evolution').map(({ card }) => card)
  return listFinalStages(liveCards, catalogue).flatMap((card) => {
    const evolutions = listEvolutions(card, search.attackers, catalogue).filter(
      (evolution) => getCopyLimit(search, evolution) > 0,
    )
    return uniqBy(evolutions, ({ stage }) => stage).flatMap((evolution) => {
      const newCards = evolution.stage === 'stage2' && !card.evolvesFrom ? [evolution, search.rareCandy] : [evolution]
      const ratingValue = getRatingValue(search.getRating(evolution) - search.getRating(card))
      return addOnceOrTwice(search, newCards, POKEMON_VALUE + ratingValue / 2, card)
    })
  })
}

/** Replaces every copy of a Pokémon with a stronger one that has the same position in its evolution line. */
function listUpgrades(search: PokemonSearch): Addition[] {
  const { cards, copies } = search.profile
  return cards.flatMap(({ card, defect }) => {
    if (card.type !== 'pokemon' || defect || search.similarLists.isPlayed(card, 1)) return []
    const alternatives = search.attackers.filter(({ name, evolvesFrom }) =>
      card.evolvesFrom ? evolvesFrom === card.evolvesFrom : name === card.name,
    )
    const upgrade = findBestCard(search, alternatives)
    const value = upgrade ? getRatingValue(search.getRating(upgrade) - search.getRating(card)) : 0
    if (!upgrade || value <= 0) return []
    const replacedCards = copies.filter((copy) => copy === card)
    return [{ cards: replacedCards.map(() => upgrade), replacedCards, value }]
  })
}

/** Lists the best attackers of each stage that are unrelated to the deck's Pokémon, with their earlier stages. */
function listNewLines(search: PokemonSearch): Addition[] {
  const { copies, games, mainAttack, catalogue } = search.profile
  const emptyBoardValue = EMPTY_BOARD_VALUE * getFraction(games, isLostWithEmptyBoard)
  const isUnrelated = (card: Card) =>
    [card.name, ...listEarlierStageNames(card, catalogue)].every((name) => !copies.some((copy) => copy.name === name))
  const mainStageCount = mainAttack ? listEarlierStageNames(mainAttack.card, catalogue).length : 0

  return STAGES.flatMap((stage, earlierStageCount) => {
    const attackers = search.attackers.filter(
      (card) => card.stage === stage && getCopyLimit(search, card) > 0 && isUnrelated(card),
    )
    return attackers.slice(0, NEW_LINE_COUNT_PER_STAGE).flatMap((attacker) => {
      const stages = findBestCardsNamed(search, listEarlierStageNames(attacker, catalogue))
      const line = [attacker, ...stages.map((card) => (card?.stage === 'stage1' ? (search.rareCandy ?? card) : card))]
      const penalty = STAGE_RATING_PENALTY * (earlierStageCount - mainStageCount)
      const ratingValue = getRatingValue(search.getRating(attacker) - penalty - search.mainRating)
      return addOnceOrTwice(search, line, POKEMON_VALUE + emptyBoardValue + ratingValue)
    })
  })
}

function getTournamentBonus({ usage, similarLists }: DeckStudy, card: Card): number {
  if (!usage.isPlayed(card)) return 0
  const similarListBonus = SIMILAR_LIST_RATING_BONUS * similarLists.closeness * similarLists.getShare(card, 1)
  return TOURNAMENT_RATING_BONUS + ADOPTION_RATING_BONUS * Math.sqrt(usage.getAdoption(card, 1)) + similarListBonus
}

/** Lists the Pokémon worth trying, each with the cards that it needs. */
export function listPokemonAdditions(study: DeckStudy): Addition[] {
  const { catalogue, profile } = study
  const getRating = memoize(
    (card: Card) => ratePokemon(card, profile.deck.energyTypes) + getTournamentBonus(study, card),
  )
  const payableCards = catalogue.cards.filter(
    (card) =>
      card.type === 'pokemon' && listPayableAttacks(card, profile.deck.energyTypes).length === card.attacks.length,
  )
  const search = {
    ...study,
    getRating,
    mainRating: profile.mainAttack ? getRating(profile.mainAttack.card) : 0,
    attackers: sortDescending(payableCards, getRating),
    rareCandy: catalogue.cards.find((card) => isRareCandy(card) && getCopyLimit(study, card) > 0),
  }
  return [listMissingStages, listNextStages, listUpgrades, listNewLines].flatMap((listOptions) => listOptions(search))
}
