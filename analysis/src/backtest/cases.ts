import { sortBy, sumBy } from 'es-toolkit'
import type { Pair } from '../estimator/play-pairs.ts'
import {
  getFirstWeekEnd,
  getList,
  NO_RESULTS,
  selectMatches,
  tallyListRecords,
  type EvidenceList,
  type FormatResults,
  type ListRecord,
} from '../evidence/index.ts'
import { deriveSeed } from '../field.ts'
import { listPairs } from '../statistics.ts'
import { aggregateMatches } from './archetype-table.ts'

const MIN_SWAP_MATCH_COUNT = 60
const MAX_SWAP_CARD_COUNT = 2
const MIN_SWAP_STANDARD_ERRORS = 2
const SWAP_OPPONENT_COUNT = 10

export interface NamedFormat {
  name: string
  results: FormatResults
}

/** Two lists, and the decided matches that a prediction for them is scored on. */
export interface PairCase extends Pair<EvidenceList> {
  aWins: number
  bWins: number
}

export interface SwapCase {
  better: EvidenceList
  worse: EvidenceList
}

/** A format, divided into the evidence that a predictor may see and the cases that it is scored on. */
export interface FormatCases {
  evidence: FormatResults
  /** Archetype against archetype, each played by its usual list. */
  matchups: PairCase[]
  /** In random order. */
  matches: PairCase[]
  swaps: SwapCase[]
  /** The usual lists of the most played archetypes. */
  swapOpponents: EvidenceList[]
}

export function countCaseMatches({ aWins, bWins }: Pick<PairCase, 'aWins' | 'bWins'>): number {
  return aWins + bWins
}

function countChangedCards(first: EvidenceList, second: EvidenceList): number {
  return sumBy(first.cards, ({ cardId, count }) => {
    return Math.max(0, count - (second.cards.find((entry) => entry.cardId === cardId)?.count ?? 0))
  })
}

function listSwapCases(records: readonly ListRecord[]): SwapCase[] {
  const countMatches = ({ wins, losses }: ListRecord) => wins + losses
  const playedLists = records.filter((record) => countMatches(record) >= MIN_SWAP_MATCH_COUNT)
  return listPairs(playedLists).flatMap(([first, second]) => {
    const changedCardCount = countChangedCards(first, second)
    if (changedCardCount === 0 || changedCardCount > MAX_SWAP_CARD_COUNT) return []
    const difference = first.wins / countMatches(first) - second.wins / countMatches(second)
    const standardError = Math.sqrt(0.25 / countMatches(first) + 0.25 / countMatches(second))
    if (Math.abs(difference) < MIN_SWAP_STANDARD_ERRORS * standardError) return []
    return [difference > 0 ? { better: first, worse: second } : { better: second, worse: first }]
  })
}

function listMatchupCases(totals: FormatResults): PairCase[] {
  return totals.matchups
    .filter(({ a, b }) => a !== b)
    .map((total) => ({ ...total, a: getList(totals, total.a), b: getList(totals, total.b) }))
}

/**
 * Drops ties, and takes the matches before `splitTime` as evidence and the rest as truth. By default the evidence is
 * the first seven days. Totals have no dates, so they yield only matchups.
 */
export function createCases(results: FormatResults, splitTime = getFirstWeekEnd(results)): FormatCases {
  if (results.matches.length === 0) {
    return { evidence: NO_RESULTS, matchups: listMatchupCases(results), matches: [], swaps: [], swapOpponents: [] }
  }
  const decidedMatches = results.matches.filter(({ winner }) => winner !== 'tie')
  const truthMatches = decidedMatches
    .map((match, index) => ({ ...match, sortKey: deriveSeed(0, index) }))
    .filter(({ date }) => Date.parse(date) >= splitTime)
  const truth = { ...results, matches: truthMatches }
  const totals = aggregateMatches(truth)
  return {
    evidence: selectMatches(
      results,
      decidedMatches.filter(({ date }) => Date.parse(date) < splitTime),
    ),
    matchups: listMatchupCases(totals),
    matches: sortBy(truthMatches, ['sortKey']).map(({ a, b, winner }) => ({
      a: getList(truth, a),
      b: getList(truth, b),
      aWins: Number(winner === 'a'),
      bWins: Number(winner === 'b'),
    })),
    swaps: listSwapCases(tallyListRecords(truth)),
    swapOpponents: totals.records.slice(0, SWAP_OPPONENT_COUNT).map(({ list }) => getList(totals, list)),
  }
}
