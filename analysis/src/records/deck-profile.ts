import type { Attack, Card, Catalogue } from '@deck/domain/cards'
import type { DeckList } from '@deck/domain/decks'
import { listCopies, listPayableAttacks } from '@deck/domain/hints'
import { isCardSimulated } from '@deck/sim'
import { groupBy, maxBy, median, sum, sumBy, uniq } from 'es-toolkit'
import type { CardUsage } from '../cards/card-usage.ts'
import { findRuleDefect, type RuleDefect } from '../cards/rule-defects.ts'
import { getFraction, getRatio } from '../statistics.ts'
import { getAttackKey, type GameRecord, type KnockOut } from './game-record.ts'

const POINTS_TO_WIN = 3
/** A card that is used in fewer games than this counts as unusable. */
const MIN_USE_RATE = 0.02
/** A Trainer that is played less often than this is either situational or misplayed. */
const LOW_PLAY_RATE = 0.5
/** A low play rate is this deck's fault when tier decks play the card this many times as often. */
const MIN_PLAY_RATE_FACTOR = 2
const MIN_REFERENCE_PLAY_RATE = 0.1
const MIN_REFERENCE_GAME_COUNT = 30

export type CardDefect = RuleDefect | 'never_played'

/** What one card did in a sample of games. Rates and shares are fractions. */
export interface CardProfile {
  card: Card
  /** False when the games say nothing of its value: it is not simulated, or the simulated player may misplay it. */
  isMeasured: boolean
  /** The games in which it was played, among those in which it was drawn. */
  playRate: number
  /** `playRate` in the opposing tier decks. Null when they drew the card too rarely. */
  referencePlayRate: number | null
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
  /** When omitted, no card counts as played in tournaments. */
  usage?: CardUsage
}

export interface DeckProfile extends DeckSample {
  /** In slot order. */
  copies: Card[]
  cards: CardProfile[]
  /** Null when the deck never attacked. */
  mainAttack: MainAttack | null
}

export function countPoints(knockOuts: readonly KnockOut[]): number {
  return sumBy(knockOuts, (knockOut) => knockOut.points)
}

function getPointShare(knockOuts: readonly KnockOut[], predicate: (knockOut: KnockOut) => boolean): number {
  return getRatio(countPoints(knockOuts.filter(predicate)), countPoints(knockOuts))
}

/** A win counts as all points, also when the opponent ran out of Pokémon. */
export function countPointsTaken(game: GameRecord): number {
  return game.result === 'win' ? POINTS_TO_WIN : Math.min(countPoints(game.knockOutsTaken), POINTS_TO_WIN)
}

export function isLostWithEmptyBoard(game: GameRecord): boolean {
  return game.result === 'loss' && countPoints(game.knockOutsConceded) < POINTS_TO_WIN
}

export function isReadyByTurn(game: GameRecord, { key }: MainAttack, turn: number): boolean {
  return (game.readyTurns.get(key) ?? Infinity) <= turn
}

/** Returns the median of the defined elements of `turns`, and at least 1. */
export function getMedianTurn(turns: readonly (number | undefined)[]): number {
  const definedTurns = turns.filter((turn) => turn !== undefined)
  return definedTurns.length === 0 ? 1 : Math.max(1, Math.round(median(definedTurns)))
}

type CardStatistics = Omit<CardProfile, 'defect'>

/** Whether a Pokémon with an Ability is in the deck for nothing, because it cannot attack and supports no attacker. */
function isIdleAbilityHolder({ deck, games, usage }: DeckSample, copies: Card[], card: Card): boolean {
  const canAttack = (pokemon: Card) => listPayableAttacks(pokemon, deck.energyTypes).length > 0
  if (!card.ability || canAttack(card)) return false
  const isEarlierStage = copies.some(({ evolvesFrom }) => evolvesFrom === card.name)
  const givesAssists = games.some(({ assists }) => assists.some(({ sourceId }) => sourceId === card.id))
  return !copies.some(canAttack) || !(isEarlierStage || givesAssists || usage?.isPlayed(card))
}

function findDefect(sample: DeckSample, copies: Card[], statistics: CardStatistics): CardDefect | null {
  const { card, isMeasured, playRate, attackRate } = statistics
  const ruleDefect = isIdleAbilityHolder(sample, copies, card)
    ? 'missing_energy'
    : findRuleDefect(card, { copies, energyTypes: sample.deck.energyTypes }, sample.catalogue)
  // Effects can put a card into play or power it in ways that the rules do not foresee.
  if (ruleDefect === 'missing_stage' && playRate >= MIN_USE_RATE) return null
  if (ruleDefect === 'missing_energy' && attackRate >= MIN_USE_RATE) return null
  return ruleDefect ?? (isMeasured && playRate < MIN_USE_RATE ? 'never_played' : null)
}

function measureReferencePlayRate(games: GameRecord[], card: Card): number | null {
  const plays = games.map((game) => game.opponentTrainerPlays.get(card.id)).filter((isPlayed) => isPlayed !== undefined)
  return plays.length < MIN_REFERENCE_GAME_COUNT ? null : getFraction(plays, Boolean)
}

/** Whether tournament players value a Trainer for which the simulated player finds little use in any deck. */
function mayBeMisplayed(
  { usage }: DeckSample,
  card: Card,
  playRate: number,
  referencePlayRate: number | null,
): boolean {
  if (card.type !== 'trainer' || playRate >= LOW_PLAY_RATE || !usage?.isPlayed(card)) return false
  return (referencePlayRate ?? 0) < Math.max(MIN_REFERENCE_PLAY_RATE, MIN_PLAY_RATE_FACTOR * playRate)
}

function createCardProfiles(sample: DeckSample, copies: Card[]): CardProfile[] {
  const { games } = sample
  const taken = games.flatMap((game) => game.knockOutsTaken)
  const conceded = games.flatMap((game) => game.knockOutsConceded)
  const totalDamage = sumBy(games, (game) => sum([...game.damageDealt.values()]))

  return uniq(copies).map((card) => {
    const drawnGames = games.filter((game) => game.drawTurns.has(card.id) || game.playTurns.has(card.id))
    const playRate = getFraction(drawnGames, (game) => game.playTurns.has(card.id))
    const referencePlayRate = measureReferencePlayRate(games, card)
    const damage = sumBy(games, (game) => game.damageDealt.get(card.id) ?? 0)
    const statistics = {
      card,
      isMeasured: isCardSimulated(card) && !mayBeMisplayed(sample, card, playRate, referencePlayRate),
      playRate,
      referencePlayRate,
      attackRate: getFraction(games, (game) => game.attacks.some(({ cardId }) => cardId === card.id)),
      damageShare: getRatio(damage, totalDamage),
      pointShare: getPointShare(taken, ({ sourceId }) => sourceId === card.id),
      concededPointShare: getPointShare(conceded, ({ cardId }) => cardId === card.id),
    }
    return { ...statistics, defect: findDefect(sample, copies, statistics) }
  })
}

function findMainAttack({ games, catalogue }: DeckSample): MainAttack | null {
  const allUses = games.flatMap((game) => game.attacks)
  const usesByKey = groupBy(allUses, ({ cardId, attackIndex }) => getAttackKey(cardId, attackIndex))
  // The exponent prefers the attack that the deck builds towards to a cheap one that it uses on the way.
  const mainUses = maxBy(Object.values(usesByKey), (uses) => sumBy(uses, ({ damage }) => damage ** 1.5))
  const use = mainUses?.[0]
  const card = use && catalogue.findCard(use.cardId)
  const attack = use && card?.attacks[use.attackIndex]
  if (!card || !attack) return null

  const key = getAttackKey(card.id, use.attackIndex)
  return { card, attack, key, medianReadyTurn: getMedianTurn(games.map((game) => game.readyTurns.get(key))) }
}

export function createDeckProfile(sample: DeckSample): DeckProfile {
  const copies = listCopies(sample.deck, sample.catalogue)
  const cards = createCardProfiles(sample, copies)
  return { ...sample, copies, cards, mainAttack: findMainAttack(sample) }
}
