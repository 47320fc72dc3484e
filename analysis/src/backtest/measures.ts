import { chunk, mean, meanBy, zipWith } from 'es-toolkit'
import type { PairEstimate } from '../estimator/index.ts'
import type { Pair } from '../estimator/play-pairs.ts'
import type { EvidenceList } from '../evidence/index.ts'
import { Z_80 } from '../statistics.ts'
import { countCaseMatches, type FormatCases, type PairCase } from './cases.ts'

const MIN_MATCHUP_MATCH_COUNT = 100
const SAMPLED_MATCH_COUNT = 5000
const MIN_DECK_MATCH_COUNT = 50

type Prediction = Pick<PairEstimate, 'value'> & Partial<PairEstimate>
type ScoredCase = PairCase & Prediction

/** `isSample` marks the thousands of single matches, for which a predictor may take less care. */
export type Predictor = (pairs: readonly Pair<EvidenceList>[], options?: { isSample: true }) => Promise<Prediction[]>

/** One value for each case, as a fraction. A measure is their mean, so the cases of several formats can be pooled. */
export interface Scores {
  dayOneError: number[]
  weekOneError: number[]
  matchSkill: number[]
  swaps: number[]
  dayOneCoverage: number[]
  weekOneCoverage: number[]
  deckCoverage: number[]
  settledError: number[]
  settledCoverage: number[]
}

export function isScoredMatchup(matchup: PairCase): boolean {
  return countCaseMatches(matchup) >= MIN_MATCHUP_MATCH_COUNT
}

function getError(scored: ScoredCase): number {
  return scored.value - scored.aWins / countCaseMatches(scored)
}

/** Whether an 80% range of half-width `margin` holds a result, allowing for the sampling noise of `matchCount` matches. */
function isCovered(error: number, margin: number, matchCount: number): boolean {
  return Math.abs(error) <= Math.hypot(margin, Z_80 * Math.sqrt(0.25 / matchCount))
}

function scoreMatchupCoverage(matchups: ScoredCase[]): number[] {
  return matchups.flatMap(({ range, ...matchup }) =>
    range ? Number(isCovered(getError(matchup), (range[1] - range[0]) / 2, countCaseMatches(matchup))) : [],
  )
}

/** Compares each much-played list's record with its mean prediction against the opponents that it met. */
function scoreDeckCoverage(matches: ScoredCase[]): number[] {
  const errorsByList = new Map<EvidenceList, { variance: number; errors: number[] }>()
  for (const match of matches) {
    if (!match.strengthVariances || match.a === match.b) continue
    for (const side of ['a', 'b'] as const) {
      const entry = errorsByList.get(match[side]) ?? { variance: match.strengthVariances[side], errors: [] }
      entry.errors.push(side === 'a' ? getError(match) : -getError(match))
      errorsByList.set(match[side], entry)
    }
  }
  return [...errorsByList.values()]
    .filter(({ errors }) => errors.length >= MIN_DECK_MATCH_COUNT)
    .map(({ variance, errors }) => Number(isCovered(mean(errors), (Z_80 * Math.sqrt(variance)) / 4, errors.length)))
}

/** Scores 1 when the better list is rated higher, and 0.5 when the two are rated the same. */
async function scoreSwaps({ swaps, swapOpponents }: FormatCases, predict: Predictor): Promise<number[]> {
  if (swaps.length === 0) return []
  const lists = swaps.flatMap(({ better, worse }) => [better, worse])
  const predictions = await predict(lists.flatMap((a) => swapOpponents.map((b) => ({ a, b }))))
  const ratings = chunk(predictions, swapOpponents.length).map((group) => meanBy(group, ({ value }) => value))
  return chunk(ratings, 2).map(([better, worse]) => (1 + Math.sign(better! - worse!)) / 2)
}

async function predictCases(
  cases: PairCase[],
  predict: Predictor,
  options?: { isSample: true },
): Promise<ScoredCase[]> {
  return zipWith(cases, await predict(cases, options), (pairCase, prediction) => ({ ...pairCase, ...prediction }))
}

export interface Predictors {
  /** Uses no evidence. */
  dayOne?: Predictor
  weekOne: Predictor
}

export async function scoreFormat(cases: FormatCases, { dayOne, weekOne }: Predictors) {
  const matchups = cases.matchups.filter(isScoredMatchup)
  const dayOneMatchups = dayOne ? await predictCases(matchups, dayOne) : []
  const weekOneMatchups = await predictCases(matchups, weekOne)
  const matches = await predictCases(cases.matches.slice(0, SAMPLED_MATCH_COUNT), weekOne, { isSample: true })
  return {
    dayOneError: dayOneMatchups.map(getError).map(Math.abs),
    weekOneError: weekOneMatchups.map(getError).map(Math.abs),
    matchSkill: matches.map((match) => 1 - getError(match) ** 2 / 0.25),
    swaps: await scoreSwaps(cases, weekOne),
    dayOneCoverage: scoreMatchupCoverage(dayOneMatchups),
    weekOneCoverage: scoreMatchupCoverage(weekOneMatchups),
    deckCoverage: scoreDeckCoverage(matches),
  }
}

export async function scoreSettledFormat(cases: FormatCases, predict?: Predictor) {
  const matchups = predict ? await predictCases(cases.matchups.filter(isScoredMatchup), predict) : []
  return { settledError: matchups.map(getError).map(Math.abs), settledCoverage: scoreMatchupCoverage(matchups) }
}
