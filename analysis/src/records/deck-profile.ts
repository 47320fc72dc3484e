import type { Attack, Card, Catalogue } from '@deck/domain/cards'
import type { DeckList } from '@deck/domain/decks'
import { isCardSimulated } from '@deck/sim'
import { maxBy, median, sum, sumBy } from 'es-toolkit'
import { listDistinctCards } from '../deck-cards.ts'
import { listEvolutions, listMissingStageNames, listPayableAttacks } from '../deck-structure.ts'
import { getFraction, getRatio } from '../statistics.ts'
import { getAttackKey, type GameRecord, type KnockOut } from './game-record.ts'

const POINTS_TO_WIN = 3
/** A card that is used in fewer games than this counts as unusable. */
const MIN_USE_RATE = 0.02
/** Stands in for the printed damage of an attack whose value lies in its effect. */
const MIN_ATTACK_DAMAGE = 30

export type CardDefect = 'missing_stage' | 'missing_energy' | 'missing_evolution' | 'never_played'

/** What one card did in a sample of games. Rates and shares are fractions. */
export interface CardProfile {
  card: Card
  /** False when the games say nothing of its value: it is not simulated, or only real players find a use for it. */
  isMeasured: boolean
  /** The games in which it was played, among those in which it was drawn. */
  playRate: number
  attackRate: number
  damageShare: number
  pointShare: number
  concededPointShare: number
  defect: CardDefect | null
}

export interface MainAttack {
  card: Card
  attack: Attack
  /** The key of the attack in `GameRecord.readyTurns`. */
  key: string
  medianReadyTurn: number
}

export interface DeckSample {
  deck: DeckList
  catalogue: Catalogue
  /** Opponents appear in proportion to their weight in the field. */
  games: GameRecord[]
  /** The tournament list that the deck is a variant of, if any. */
  tournamentList?: DeckList
}

export interface DeckProfile extends DeckSample {
  cards: CardProfile[]
  /** Null when the deck never attacked. */
  mainAttack: MainAttack | null
}

export function countPoints(knockOuts: readonly KnockOut[]): number {
  return sumBy(knockOuts, (knockOut) => knockOut.points)
}

export function getPointShare(knockOuts: readonly KnockOut[], predicate: (knockOut: KnockOut) => boolean): number {
  return getRatio(countPoints(knockOuts.filter(predicate)), countPoints(knockOuts))
}

export function isLostWithEmptyBoard(game: GameRecord): boolean {
  return game.result === 'loss' && countPoints(game.knockOutsConceded) < POINTS_TO_WIN
}

export function isReadyByTurn(game: GameRecord, { key }: MainAttack, turn: number): boolean {
  return (game.readyTurns[key] ?? Infinity) <= turn
}

/** Returns the median of the defined elements of `turns`, and at least 1. */
export function getMedianTurn(turns: readonly (number | undefined)[]): number {
  const definedTurns = turns.filter((turn) => turn !== undefined)
  return definedTurns.length === 0 ? 1 : Math.max(1, Math.round(median(definedTurns)))
}

/** Requires both the rules and the games to show a defect, because effects can evolve or power a card in other ways. */
function findStructuralDefect(sample: DeckSample, card: Card, playRate: number, attackRate: number): CardDefect | null {
  const { deck, catalogue } = sample
  const deckCards = listDistinctCards(deck, catalogue)
  if (playRate < MIN_USE_RATE && listMissingStageNames(card, deckCards, catalogue).length > 0) return 'missing_stage'

  const finalStages = deckCards.filter((deckCard) => listEvolutions(deckCard, deckCards, catalogue).length === 0)
  if (!finalStages.includes(card)) return null
  if (card.trainerKind === 'fossil') return 'missing_evolution'

  const canAttack = (attacker: Card) => listPayableAttacks(attacker, deck.energyTypes).length > 0
  if (card.attacks.length === 0 || canAttack(card)) return null
  const hasOtherUse = card.ability ? finalStages.some(canAttack) : attackRate >= MIN_USE_RATE
  return hasOtherUse ? null : 'missing_energy'
}

function createCardProfiles(sample: DeckSample): CardProfile[] {
  const { deck, catalogue, games, tournamentList } = sample
  const tournamentCards = tournamentList ? listDistinctCards(tournamentList, catalogue) : []
  const taken = games.flatMap((game) => game.knockOutsTaken)
  const conceded = games.flatMap((game) => game.knockOutsConceded)
  const totalDamage = sumBy(games, (game) => sum(Object.values(game.damageDealt)))

  return listDistinctCards(deck, catalogue).map((card) => {
    const drawnGames = games.filter((game) => card.id in game.drawTurns || card.id in game.playTurns)
    const playRate = getFraction(drawnGames, (game) => card.id in game.playTurns)
    const attackRate = getFraction(games, (game) => game.attacks.some(({ cardId }) => cardId === card.id))
    const damage = sumBy(games, (game) => game.damageDealt[card.id] ?? 0)
    const isNeverPlayed = playRate < MIN_USE_RATE
    const isMeasured = isCardSimulated(card) && !(isNeverPlayed && tournamentCards.includes(card))
    const structuralDefect = findStructuralDefect(sample, card, playRate, attackRate)
    return {
      card,
      isMeasured,
      playRate,
      attackRate,
      damageShare: getRatio(damage, totalDamage),
      pointShare: getPointShare(taken, ({ sourceId }) => sourceId === card.id),
      concededPointShare: getPointShare(conceded, ({ cardId }) => cardId === card.id),
      defect: structuralDefect ?? (isMeasured && isNeverPlayed ? 'never_played' : null),
    }
  })
}

function findMainAttack(cards: CardProfile[], games: GameRecord[]): MainAttack | null {
  const attackers = cards.filter(({ attackRate }) => attackRate > 0)
  const card = maxBy(attackers, ({ attackRate, damageShare, pointShare }) => {
    // The factor discounts a Pokémon whose damage comes from its Ability.
    return Math.sqrt(attackRate) * (damageShare + pointShare)
  })?.card
  if (!card) return null

  const uses = games.flatMap((game) => game.attacks).filter(({ cardId }) => cardId === card.id)
  const attack = maxBy(card.attacks, (candidate) => {
    const useCount = uses.filter(({ attackIndex }) => card.attacks[attackIndex] === candidate).length
    // Squaring prefers the attack that the deck builds towards to a cheap one that it uses on the way.
    return useCount * Math.max(candidate.damage, MIN_ATTACK_DAMAGE) ** 2
  })
  if (!attack) return null

  const key = getAttackKey(card.id, card.attacks.indexOf(attack))
  return { card, attack, key, medianReadyTurn: getMedianTurn(games.map((game) => game.readyTurns[key])) }
}

export function createDeckProfile(sample: DeckSample): DeckProfile {
  const cards = createCardProfiles(sample)
  return { ...sample, cards, mainAttack: findMainAttack(cards, sample.games) }
}
