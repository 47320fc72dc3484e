import type { Card, Catalogue } from '@deck/domain/cards'
import { listCopies } from '@deck/domain/hints'
import { DAY_MS } from '@deck/domain/time'
import { countBy, groupBy, sortBy, sumBy } from 'es-toolkit'
import { findListProblems, type Evidence, type EvidenceMatch, type FormatResults } from '../evidence/index.ts'
import { getEdge, MATCH_VARIANCE } from './edge.ts'
import { getStyle } from './style.ts'

/** The weight of a format's entries relative to those of the format after it. */
const FORMAT_DECAY = 0.25
/** Only the latest matches of a format are used, which bounds time and memory. */
const MAX_MATCH_COUNTS = { current: 25_000, earlier: 5000 }
/** For each day of age, up to `MAX_AGE_DAYS`. */
const ENTRY_DECAY_RATE = 0.3
const MATCH_DECAY_RATE = 0.08
const MAX_AGE_DAYS = 7
/** The edge in a single game and in a longer match, relative to that in the usual mix of both. */
const EDGE_SCALES = { singleGame: 0.85, match: 1.1 }
/** An archetype's totals include its variants, so they differ from the results of its usual list. */
const MATCHUP_VARIANCE = 0.12 ** 2

/** A legal list that was played in one format. */
export interface PlayedList {
  copies: Card[]
  style: number[]
  /** 0 for the current format. */
  formatIndex: number
  /** The index among the lists of its format. */
  listIndex: number
  archetype: string
  /** Its fraction of its format's entries, with recent entries and formats counting more. */
  weight: number
  matchCount: number
}

/** A measured edge of `a` over `b`. Both index the played lists. */
export interface Observation {
  a: number
  b: number
  edge: number
  variance: number
}

interface Entries {
  list: number
  weight: number
  age: number
}

type AgedMatch = EvidenceMatch & { age: number }

function selectLatestMatches(matches: EvidenceMatch[], maxCount: number): AgedMatch[] {
  const latest = sortBy(matches, ['date']).slice(-maxCount)
  const getAge = (date: string) => (Date.parse(latest.at(-1)!.date) - Date.parse(date)) / DAY_MS
  return latest.map((match) => ({ ...match, age: Math.min(getAge(match.date), MAX_AGE_DAYS) }))
}

/** Winners play more rounds, so a list's entries in an event are its most appearances in any one round. */
function countEntries({ records, matchups }: FormatResults, matches: AgedMatch[]): Entries[] {
  if (records.length > 0) return records.map(({ list, share }) => ({ list, weight: share, age: 0 }))
  if (matchups.length > 0) {
    return matchups.flatMap(({ a, b, aWins, bWins }) => [a, b].map((list) => ({ list, weight: aWins + bWins, age: 0 })))
  }
  const appearances = matches.flatMap(({ a, b, event, round, age }) =>
    [a, b].map((list) => ({ list, event, round, age })),
  )
  return Object.values(groupBy(appearances, ({ list, event }) => `${list}/${event}`)).map((group) => ({
    ...group[0]!,
    weight: Math.max(...Object.values(countBy(group, ({ round }) => round))),
  }))
}

/** `a` and `b` index the lists of `results`, and `weight` counts matches. */
function listObservations({ matchups }: FormatResults, matches: AgedMatch[]) {
  return [
    ...matchups.map(({ a, b, aWins, bWins }) => ({
      a,
      b,
      edge: getEdge(aWins, bWins),
      variance: MATCH_VARIANCE / (aWins + bWins) + MATCHUP_VARIANCE,
      weight: aWins + bWins,
    })),
    ...matches.map(({ a, b, winner, bestOf, age }) => {
      const scale = bestOf === 1 ? EDGE_SCALES.singleGame : EDGE_SCALES.match
      return {
        a,
        b,
        edge: getEdge(Number(winner === 'a'), Number(winner === 'b')) / scale,
        variance: (MATCH_VARIANCE / scale ** 2) * Math.exp(MATCH_DECAY_RATE * (age - MAX_AGE_DAYS / 2)),
        weight: Number(winner !== 'tie'),
      }
    }),
  ].filter(({ a, b, weight }) => a !== b && weight > 0)
}

/** Flattens all formats of `evidence`. Lists that are illegal in `catalogue`, and their results, are omitted. */
export function observeEvidence(evidence: Pick<Evidence, 'current' | 'earlier'>, catalogue: Catalogue) {
  const lists: PlayedList[] = []
  const observations: Observation[] = []

  for (const [formatIndex, results] of [evidence.current, ...evidence.earlier].entries()) {
    const matches = selectLatestMatches(results.matches, MAX_MATCH_COUNTS[formatIndex === 0 ? 'current' : 'earlier'])
    const entries = countEntries(results, matches).filter(({ weight }) => weight > 0)
    const sumWeights = (group: Entries[]) =>
      sumBy(group, ({ weight, age }) => weight * Math.exp(-ENTRY_DECAY_RATE * age))
    const totalWeight = sumWeights(entries)
    const entriesByList = groupBy(entries, ({ list }) => list)

    const newIndices = results.lists.map(({ cards, energyTypes, archetype }, listIndex) => {
      const listEntries = entriesByList[listIndex]
      if (!listEntries || findListProblems({ cards, energyTypes }, catalogue).length > 0) return undefined
      const copies = listCopies({ cards }, catalogue)
      const weight = (FORMAT_DECAY ** formatIndex * sumWeights(listEntries)) / totalWeight
      lists.push({ copies, style: getStyle(copies), formatIndex, listIndex, archetype, weight, matchCount: 0 })
      return lists.length - 1
    })

    for (const { weight, ...observation } of listObservations(results, matches)) {
      const [a, b] = [newIndices[observation.a], newIndices[observation.b]]
      if (a === undefined || b === undefined) continue
      observations.push({ ...observation, a, b })
      lists[a]!.matchCount += weight
      lists[b]!.matchCount += weight
    }
    for (const { list, wins, losses } of results.records) {
      const playedList = lists[newIndices[list] ?? -1]
      if (playedList) playedList.matchCount += wins + losses
    }
  }
  return { lists, observations }
}
