import { groupBy, maxBy, sortBy, sumBy } from 'es-toolkit'
import {
  getList,
  NO_RESULTS,
  selectMatches,
  tallyListRecords,
  type EvidenceList,
  type FormatResults,
  type ListRecord,
} from '../evidence/index.ts'
import { deriveSeed } from '../field.ts'
import { sortDescending } from '../statistics.ts'
import { createArchetypeTable } from './archetype-table.ts'

const EVIDENCE_MILLISECONDS = 7 * 24 * 60 * 60 * 1000
const MIN_MATCHUP_MATCH_COUNT = 100
const SAMPLED_MATCH_COUNT = 5000
const MIN_SWAP_MATCH_COUNT = 60
const MAX_SWAP_CARD_COUNT = 2
const MIN_SWAP_STANDARD_ERRORS = 2
const SWAP_OPPONENT_COUNT = 10

/** Two lists, and the decided matches that a prediction for them is scored on. */
export interface PairCase {
  a: EvidenceList
  b: EvidenceList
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
  matchups: PairCase[]
  matches: PairCase[]
  swaps: SwapCase[]
  /** The usual lists of the most played archetypes. */
  swapOpponents: EvidenceList[]
}

function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((first, index) => items.slice(index + 1).map((second): [Item, Item] => [first, second]))
}

function countMatches({ wins, losses }: ListRecord): number {
  return wins + losses
}

function hasEnoughMatches({ aWins, bWins }: PairCase): boolean {
  return aWins + bWins >= MIN_MATCHUP_MATCH_COUNT
}

/** Returns each archetype's list with the most matches, the most played archetype first. */
function listUsualLists(records: readonly ListRecord[]): EvidenceList[] {
  const archetypes = Object.values(groupBy(records, ({ archetype }) => archetype))
  return sortDescending(archetypes, (lists) => sumBy(lists, countMatches)).flatMap(
    (lists) => maxBy(lists, countMatches) ?? [],
  )
}

function countChangedCards(first: EvidenceList, second: EvidenceList): number {
  return sumBy(first.cards, ({ cardId, count }) => {
    return Math.max(0, count - (second.cards.find((entry) => entry.cardId === cardId)?.count ?? 0))
  })
}

function listSwapCases(records: readonly ListRecord[]): SwapCase[] {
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

/** Totals have no dates, so they yield matchups to score and no evidence. */
function createCasesFromTotals(results: FormatResults): FormatCases {
  const matchups = results.matchups
    .filter(({ a, b }) => a !== b)
    .map((total) => ({ ...total, a: getList(results, total.a), b: getList(results, total.b) }))
  return {
    evidence: NO_RESULTS,
    matchups: matchups.filter(hasEnoughMatches),
    matches: [],
    swaps: [],
    swapOpponents: [],
  }
}

/** Drops ties, and takes the first seven days of `results` as evidence and the rest as truth. */
export function createCases(results: FormatResults): FormatCases {
  if (results.matches.length === 0) return createCasesFromTotals(results)

  const decidedMatches = results.matches.filter(({ winner }) => winner !== 'tie')
  const startTime = decidedMatches.reduce((time, { date }) => Math.min(time, Date.parse(date)), Infinity)
  const isEvidence = ({ date }: { date: string }) => Date.parse(date) < startTime + EVIDENCE_MILLISECONDS
  const truth = { ...results, matches: decidedMatches.filter((match) => !isEvidence(match)) }

  const records = tallyListRecords(truth)
  const usualLists = listUsualLists(records)
  const countWins = createArchetypeTable(truth)
  const shuffledMatches = sortBy(
    truth.matches.map((match, index) => ({ ...match, sortKey: deriveSeed(0, index) })),
    ['sortKey'],
  )
  return {
    evidence: selectMatches(results, decidedMatches.filter(isEvidence)),
    matchups: listPairs(usualLists)
      .map(([a, b]) => ({ a, b, aWins: countWins(a, b), bWins: countWins(b, a) }))
      .filter(hasEnoughMatches),
    matches: shuffledMatches.slice(0, SAMPLED_MATCH_COUNT).map(({ a, b, winner }) => ({
      a: getList(truth, a),
      b: getList(truth, b),
      aWins: Number(winner === 'a'),
      bWins: Number(winner === 'b'),
    })),
    swaps: listSwapCases(records),
    swapOpponents: usualLists.slice(0, SWAP_OPPONENT_COUNT),
  }
}
