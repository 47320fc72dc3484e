import { createFinding, referToCards, type Finding, type Matchup } from '@deck/domain/analyses'
import type { Catalogue, PokemonType } from '@deck/domain/cards'
import { groupBy, maxBy, meanBy, uniq } from 'es-toolkit'
import { getCard } from '../deck-cards.ts'
import type { Estimate } from '../estimator/index.ts'
import type { OpponentGames } from '../field.ts'
import { countPoints, getMedianTurn } from '../records/deck-profile.ts'
import type { GameRecord, KnockOut } from '../records/game-record.ts'
import { getWeightedMean, sortDescending, toPercentage, toPercentageRange } from '../statistics.ts'
import { splitGames } from './compare-games.ts'

/** A matchup within this distance of 50% is described as even. */
const EVEN_MARGIN = 0.03
/** An opposing attacker that usually starts on this turn or later can be outrun. */
const MIN_RACE_TURN = 3
const MIN_RACE_EFFECT = 0.3
/** The mean chip damage a game from which an opposing card is named for it. */
const MIN_CHIP_DAMAGE = 50

export interface RatedMatchup extends OpponentGames {
  estimate: Estimate
}

export interface TopScorer {
  cardId: string
  pointShare: number
  /** The card from which it took the most points. */
  victimId: string
}

function findLargestGroup(knockOuts: readonly KnockOut[], getKey: (knockOut: KnockOut) => string): KnockOut[] {
  return maxBy(Object.values(groupBy(knockOuts, getKey)), countPoints) ?? []
}

function findTopScorer(knockOuts: readonly KnockOut[]): TopScorer | undefined {
  const attributed = knockOuts.filter(({ sourceId }) => sourceId !== null)
  const scored = findLargestGroup(attributed, ({ sourceId }) => String(sourceId))
  const [typical] = findLargestGroup(scored, ({ cardId }) => cardId)
  if (!typical?.sourceId) return undefined
  return {
    cardId: typical.sourceId,
    victimId: typical.cardId,
    pointShare: countPoints(scored) / countPoints(knockOuts),
  }
}

/** Returns the opposing card that took the most points. */
export function findThreat(games: readonly GameRecord[]): TopScorer | undefined {
  return findTopScorer(games.flatMap((game) => game.knockOutsConceded))
}

export function getFirstAttackTurn({ opponentAttacks }: GameRecord, opposingCardId: string): number | undefined {
  return opponentAttacks.find(({ cardId }) => cardId === opposingCardId)?.turn
}

/** Orders `matchups` by the matches that each costs. The square root keeps one popular deck from always being first. */
export function rankWorstMatchups(matchups: readonly RatedMatchup[]): RatedMatchup[] {
  const meanWinRate = getWeightedMean(matchups, ({ estimate }) => estimate.value)
  return sortDescending(matchups, ({ weight, estimate }) => Math.sqrt(weight) * (meanWinRate - estimate.value))
}

function getMedianLength(games: readonly GameRecord[]): number {
  return getMedianTurn(games.map((game) => game.turnCount))
}

function findExploitedWeakness({ cardId, victimId }: TopScorer, catalogue: Catalogue): PokemonType | null {
  const { energyType, secondEnergyType } = getCard(cardId, catalogue)
  const { weakness } = getCard(victimId, catalogue)
  return weakness === energyType || weakness === secondEnergyType ? weakness : null
}

function describeRace({ records, estimate }: RatedMatchup, { cardId }: TopScorer): Finding | undefined {
  const turn = getMedianTurn(records.map((game) => getFirstAttackTurn(game, cardId)))
  const { effect, parameters } = splitGames(
    { games: records, winRate: estimate.value },
    (game) => (getFirstAttackTurn(game, cardId) ?? Infinity) <= turn,
  )
  if (turn < MIN_RACE_TURN || -effect < MIN_RACE_EFFECT) return undefined
  return createFinding('matchup_race', { threat: referToCards(cardId), turn, ...parameters })
}

function describeChipDamage(losses: GameRecord[], threat: TopScorer): Finding | undefined {
  const getMeanDamage = (cardId: string) => meanBy(losses, (game) => game.chipDamageTaken.get(cardId) ?? 0)
  const sourceIds = uniq(losses.flatMap((game) => [...game.chipDamageTaken.keys()]))
  const sourceId = maxBy(sourceIds, getMeanDamage)
  if (!sourceId || sourceId === threat.cardId || getMeanDamage(sourceId) < MIN_CHIP_DAMAGE) return undefined
  return createFinding('matchup_chip_damage', {
    source: referToCards(sourceId),
    amount: Math.round(getMeanDamage(sourceId)),
    threat: referToCards(threat.cardId),
    victim: referToCards(threat.victimId),
  })
}

function summarizeMatchup(matchup: RatedMatchup, catalogue: Catalogue): Finding {
  const { records, estimate } = matchup
  const wins = records.filter((game) => game.result === 'win')
  const losses = records.filter((game) => game.result === 'loss')
  const attacker = findTopScorer(wins.flatMap((game) => game.knockOutsTaken))
  const threat = findThreat(losses)
  const isAhead = estimate.value > 0.5
  const isEven = Math.abs(estimate.value - 0.5) <= EVEN_MARGIN
  const scorer = isAhead ? attacker : threat
  if (!scorer) return createFinding('matchup_undecided', { turn: getMedianLength(records) })

  const side = isAhead ? 'ahead' : 'behind'
  const parameters = {
    scorer: referToCards(scorer.cardId),
    victim: referToCards(scorer.victimId),
    pointShare: toPercentage(scorer.pointShare),
    turn: getMedianLength(isAhead ? wins : losses),
  }
  const weakness = isEven ? null : findExploitedWeakness(scorer, catalogue)
  if (weakness) return createFinding(`matchup_weakness_${side}`, { ...parameters, type: { types: [weakness] } })

  const pattern =
    threat && ((isAhead ? undefined : describeChipDamage(losses, threat)) ?? describeRace(matchup, threat))
  if (pattern) return pattern
  if (!isEven || !attacker || !threat) return createFinding(`matchup_${side}`, parameters)
  return createFinding('matchup_even', {
    attacker: referToCards(attacker.cardId),
    target: referToCards(attacker.victimId),
    threat: referToCards(threat.cardId),
    victim: referToCards(threat.victimId),
  })
}

export function describeMatchup(matchup: RatedMatchup, catalogue: Catalogue): Matchup {
  const { archetype, estimate } = matchup
  return {
    archetypeId: archetype.id,
    name: archetype.name,
    tier: archetype.tier,
    energyTypes: archetype.energyTypes,
    winRate: toPercentage(estimate.value, 1),
    range: toPercentageRange(estimate.range),
    summary: summarizeMatchup(matchup, catalogue),
  }
}
