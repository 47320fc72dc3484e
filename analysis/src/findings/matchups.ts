import type { Finding, Matchup } from '@deck/domain/analyses'
import { maxBy } from 'es-toolkit'
import type { Estimate } from '../estimator/index.ts'
import type { OpponentGames } from '../field.ts'
import { getMedianTurn, getPointShare } from '../records/deck-profile.ts'
import type { GameRecord, KnockOut } from '../records/game-record.ts'
import { toPercentage, toPercentageRange } from '../statistics.ts'
import { createFinding, referToCards } from './create-finding.ts'

/** A matchup within this distance of 50% is described as even. */
const EVEN_MARGIN = 0.03

export interface RatedMatchup extends OpponentGames {
  estimate: Estimate
}

export interface TopScorer {
  cardId: string
  pointShare: number
  /** The card from which it took the most points. */
  victimId: string
}

export function findTopScorer(knockOuts: readonly KnockOut[]): TopScorer | undefined {
  const sourceIds = [...new Set(knockOuts.flatMap(({ sourceId }) => sourceId ?? []))]
  const getSourceShare = (cardId: string) => getPointShare(knockOuts, ({ sourceId }) => sourceId === cardId)
  const cardId = maxBy(sourceIds, getSourceShare)
  const scored = knockOuts.filter(({ sourceId }) => sourceId === cardId)
  const victimIds = [...new Set(scored.map((knockOut) => knockOut.cardId))]
  const victimId = maxBy(victimIds, (id) => getPointShare(scored, (knockOut) => knockOut.cardId === id))
  return cardId && victimId ? { cardId, victimId, pointShare: getSourceShare(cardId) } : undefined
}

/** Returns the opposing card that took the most points. */
export function findThreat(games: readonly GameRecord[]): TopScorer | undefined {
  return findTopScorer(games.flatMap((game) => game.knockOutsConceded))
}

function getMedianLength(games: readonly GameRecord[]): number {
  return getMedianTurn(games.map((game) => game.turnCount))
}

function summarizeMatchup({ records, estimate }: RatedMatchup): Finding {
  const wins = records.filter((game) => game.result === 'win')
  const losses = records.filter((game) => game.result === 'loss')
  const attacker = findTopScorer(wins.flatMap((game) => game.knockOutsTaken))
  const threat = findThreat(losses)

  if (attacker && threat && Math.abs(estimate.value - 0.5) <= EVEN_MARGIN) {
    return createFinding('matchup_even', {
      attacker: referToCards(attacker.cardId),
      target: referToCards(attacker.victimId),
      threat: referToCards(threat.cardId),
      victim: referToCards(threat.victimId),
    })
  }
  const isAhead = estimate.value > 0.5
  const scorer = isAhead ? attacker : threat
  if (!scorer) return createFinding('matchup_undecided', { turn: getMedianLength(records) })
  return createFinding(isAhead ? 'matchup_ahead' : 'matchup_behind', {
    scorer: referToCards(scorer.cardId),
    victim: referToCards(scorer.victimId),
    pointShare: toPercentage(scorer.pointShare),
    turn: getMedianLength(isAhead ? wins : losses),
  })
}

export function describeMatchup(matchup: RatedMatchup): Matchup {
  const { archetype, estimate } = matchup
  return {
    archetypeId: archetype.id,
    name: archetype.name,
    tier: archetype.tier,
    energyTypes: archetype.energyTypes,
    winRate: toPercentage(estimate.value, 1),
    range: toPercentageRange(estimate.range),
    summary: summarizeMatchup(matchup),
  }
}
