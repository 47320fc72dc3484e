import { isBasicPokemon, type Card } from '@deck/domain/cards'
import { countCopies, MAX_COPIES_PER_NAME } from '@deck/domain/decks'
import { isCardSimulated } from '@deck/sim'
import { clamp, intersection, maxBy, sumBy, uniqBy } from 'es-toolkit'
import {
  listCardsNamed,
  listEvolutions,
  listMissingStageNames,
  listPayableAttacks,
  RARE_CANDY_NAME,
} from '../deck-structure.ts'
import { splitByOpeningHand, type RatedProfile } from '../findings/compare-games.ts'
import { isLostWithEmptyBoard } from '../records/deck-profile.ts'
import { getFraction, sortDescending } from '../statistics.ts'
import type { CardUsage } from './card-usage.ts'
import type { ShortlistContext } from './swap-context.ts'

// Contributions to `priorGain`.
const MISSING_STAGE_GAIN = 0.04
const COPY_DEFICIT_GAIN = 0.02
const EVOLUTION_GAIN = 0.008
const NAMED_TRAINER_GAIN = 0.008
const TYPED_TRAINER_GAIN = 0.003
const OPENING_HAND_FACTOR = 0.1
const EMPTY_BOARD_FACTOR = 0.03
/** The gain for each point of `ratePokemon` by which a Pokémon exceeds the one whose role it takes. */
const RATING_GAIN = 0.0003

const TOURNAMENT_RATING_BONUS = 30
const NEW_BASIC_COUNT = 6
/** A Trainer that lists of this many energy types play is assumed to work in any deck. */
const MIN_GENERIC_TYPE_COUNT = 3

export interface Addition {
  /** One or two copies. */
  cards: Card[]
  /** The card whose copies must make room. When omitted, any card may. */
  replacedCard?: Card
  /** The expected contribution to a swap's gain before any game is played, as a probability. */
  priorGain: number
}

interface AdditionContext {
  profile: RatedProfile
  usage: CardUsage
  deckCards: Card[]
  /** The simulated cards that the player may use. */
  availableCards: Card[]
}

/** Rates HP and damage for its cost. Returns 0 when the deck's energy pays for no attack of `card`. */
function ratePokemon({ profile, usage }: AdditionContext, card: Card): number {
  const attacks = listPayableAttacks(card, profile.deck.energyTypes)
  if (attacks.length === 0) return 0
  const efficiency = Math.max(...attacks.map(({ damage, cost }) => damage / (cost.length + 1)))
  const isProven = usage.listArchetypes(card).length > 0 && attacks.length === card.attacks.length
  return (card.hp ?? 0) / 4 + 2 * efficiency + (isProven ? TOURNAMENT_RATING_BONUS : 0)
}

function findBestCard(context: AdditionContext, cards: Card[]): Card | undefined {
  return maxBy(intersection(cards, context.availableCards), (card) => ratePokemon(context, card))
}

function findBestCardNamed(context: AdditionContext, name: string): Card | undefined {
  return findBestCard(context, listCardsNamed(name, context.profile.catalogue))
}

function addOneOrTwo(card: Card, priorGain: number): Addition[] {
  return [
    { cards: [card], priorGain },
    { cards: [card, card], priorGain: 1.5 * priorGain },
  ]
}

function listMissingStages(context: AdditionContext): Addition[] {
  const { profile, deckCards } = context
  const strandedCards = profile.cards.filter(({ defect }) => defect === 'missing_stage').map(({ card }) => card)
  return strandedCards.flatMap((card) => {
    const names = listMissingStageNames(card, deckCards, profile.catalogue)
    const stages = names.flatMap((name) => findBestCardNamed(context, name) ?? [])
    if (names.length > 1)
      return stages.length === names.length ? [{ cards: stages, priorGain: MISSING_STAGE_GAIN }] : []
    return stages.flatMap((stage) => addOneOrTwo(stage, MISSING_STAGE_GAIN))
  })
}

function listRareCandy(context: AdditionContext): Addition[] {
  const stage2Cards = context.profile.cards.filter(({ card }) => card.stage === 'stage2')
  const rareCandy = findBestCardNamed(context, RARE_CANDY_NAME)
  if (!rareCandy || stage2Cards.length === 0) return []
  const isRepair = stage2Cards.some(({ card, defect }) => {
    const missingNames = listMissingStageNames(card, [...context.deckCards, rareCandy], context.profile.catalogue)
    return defect === 'missing_stage' && missingNames.length === 0
  })
  return addOneOrTwo(rareCandy, isRepair ? MISSING_STAGE_GAIN : EVOLUTION_GAIN)
}

/** Extends each line that stops early, by its next stage or by a Stage 2 with Rare Candy. */
function listNextStages(context: AdditionContext): Addition[] {
  const { profile, deckCards, availableCards } = context
  const rareCandy = findBestCardNamed(context, RARE_CANDY_NAME)
  const lineEnds = deckCards.filter(
    (card) => card.hp && listEvolutions(card, deckCards, profile.catalogue).length === 0,
  )
  return lineEnds.flatMap((card) => {
    const evolutions = listEvolutions(card, availableCards, profile.catalogue).filter(
      (evolution) => ratePokemon(context, evolution) > 0,
    )
    const findBestEvolution = (isDirect: boolean) =>
      findBestCard(
        context,
        evolutions.filter((evolution) => (evolution.evolvesFrom === card.name) === isDirect),
      )
    const [nextStage, stage2] = [findBestEvolution(true), findBestEvolution(false)]
    return [
      ...(nextStage ? addOneOrTwo(nextStage, EVOLUTION_GAIN) : []),
      ...(stage2 && rareCandy ? [{ cards: [stage2, rareCandy], priorGain: EVOLUTION_GAIN }] : []),
    ]
  })
}

/** Replaces every copy of a Pokémon with a stronger one that has the same position in its evolution line. */
function listUpgrades(context: AdditionContext): Addition[] {
  const { profile, deckCards, availableCards } = context
  return deckCards.flatMap((replacedCard) => {
    if (replacedCard.type !== 'pokemon') return []
    const alternatives = availableCards.filter((card) =>
      replacedCard.evolvesFrom ? card.evolvesFrom === replacedCard.evolvesFrom : card.name === replacedCard.name,
    )
    const upgrade = findBestCard(context, alternatives)
    const priorGain = upgrade ? RATING_GAIN * (ratePokemon(context, upgrade) - ratePokemon(context, replacedCard)) : 0
    if (!upgrade || priorGain <= 0) return []
    const copyCount = countCopies(profile.deck.cards, replacedCard.id, profile.catalogue)
    return [{ cards: Array<Card>(copyCount).fill(upgrade), replacedCard, priorGain: copyCount * priorGain }]
  })
}

function listNewBasics(context: AdditionContext): Addition[] {
  const { profile, deckCards, availableCards } = context
  const emptyBoardGain = EMPTY_BOARD_FACTOR * getFraction(profile.games, isLostWithEmptyBoard)
  const mainRating = profile.mainAttack ? ratePokemon(context, profile.mainAttack.card) : 0
  const basics = availableCards.filter((card) => isBasicPokemon(card) && !deckCards.includes(card))
  return sortDescending(basics, (card) => ratePokemon(context, card))
    .slice(0, NEW_BASIC_COUNT)
    .filter((card) => ratePokemon(context, card) > 0)
    .flatMap((card) =>
      addOneOrTwo(card, emptyBoardGain + RATING_GAIN * Math.max(0, ratePokemon(context, card) - mainRating)),
    )
}

function listSecondCopies({ profile, deckCards, availableCards }: AdditionContext): Addition[] {
  return intersection(deckCards, availableCards).map((card) => ({
    cards: [card],
    priorGain: OPENING_HAND_FACTOR * splitByOpeningHand(profile, card.id).effect,
  }))
}

/** Lists the Trainers whose effect names a Pokémon or a type of the deck, and those that fit any deck. */
function listTrainers({ usage, deckCards, availableCards }: AdditionContext): Addition[] {
  return availableCards.flatMap((card) => {
    if (card.type !== 'trainer' || card.name === RARE_CANDY_NAME) return []
    const mentions = Object.values(card.effect?.parameters ?? {}).flat()
    if (deckCards.some(({ name }) => mentions.includes(name))) return [{ cards: [card], priorGain: NAMED_TRAINER_GAIN }]
    if (deckCards.some(({ energyType }) => energyType && mentions.includes(energyType))) {
      return [{ cards: [card], priorGain: TYPED_TRAINER_GAIN }]
    }
    const energyTypes = new Set(usage.listArchetypes(card).map((archetype) => archetype.energyTypes[0]))
    return energyTypes.size >= MIN_GENERIC_TYPE_COUNT ? [{ cards: [card], priorGain: 0 }] : []
  })
}

function listCardsOfSimilarLists({ usage, availableCards }: AdditionContext): Addition[] {
  return availableCards.flatMap((card) => {
    const copyCount = Math.round(usage.getCopyDeficit(card))
    if (copyCount < 1) return []
    return copyCount < MAX_COPIES_PER_NAME ? [{ cards: [card], priorGain: 0 }] : addOneOrTwo(card, 0)
  })
}

/** Replacing two weak cards at once doubles the gain that a fixed number of games has to detect. */
function combineBestSingles(ranked: Addition[]): Addition[] {
  const [first, second] = ranked.filter(({ cards, replacedCard }) => cards.length === 1 && !replacedCard)
  if (!first || !second) return []
  return [{ cards: [...first.cards, ...second.cards], priorGain: first.priorGain + second.priorGain }]
}

const ADDITION_SOURCES = [
  listMissingStages,
  listRareCandy,
  listNextStages,
  listUpgrades,
  listNewBasics,
  listSecondCopies,
  listTrainers,
  listCardsOfSimilarLists,
]

/** Returns the cards worth trying in the deck. */
export function listAdditions({ profile, allowedCopies }: ShortlistContext, usage: CardUsage): Addition[] {
  const availableCards = profile.catalogue.cards.filter(
    (card) => (!allowedCopies || (allowedCopies[card.id] ?? 0) > 0) && isCardSimulated(card),
  )
  const context = { profile, usage, availableCards, deckCards: profile.cards.map(({ card }) => card) }
  const additions = ADDITION_SOURCES.flatMap((listFromSource) => listFromSource(context)).map((addition) => {
    const filledDeficit = sumBy([...new Set(addition.cards)], (card) =>
      clamp(usage.getCopyDeficit(card), 0, addition.cards.filter((copy) => copy === card).length),
    )
    return { ...addition, priorGain: addition.priorGain + COPY_DEFICIT_GAIN * filledDeficit }
  })
  const ranked = uniqBy(
    sortDescending(additions, ({ priorGain }) => priorGain),
    ({ cards, replacedCard }) => [replacedCard, ...cards].map((card) => card?.id).join(),
  )
  return [...combineBestSingles(ranked), ...ranked]
}
