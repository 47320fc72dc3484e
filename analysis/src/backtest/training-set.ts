import { memoizeByIdentity } from '@deck/domain/cards'
import { zipWith } from 'es-toolkit'
import { getEdge } from '../estimator/edge.ts'
import { createEvidenceModel, type EvidenceModel, type RatedDeck, type Terms } from '../estimator/evidence-model.ts'
import { playPairs, type Pair } from '../estimator/play-pairs.ts'
import { addCalibration, type EstimatorInputs } from '../estimator/prepare-blend.ts'
import {
  createDeckCompleter,
  listMatchTimes,
  NO_EVIDENCE,
  summarizeResults,
  type Evidence,
  type FormatResults,
} from '../evidence/index.ts'
import { aggregateMatches } from './archetype-table.ts'
import { countCaseMatches, createCases, type FormatCases, type PairCase } from './cases.ts'

const MAX_MATCH_COUNT = 15_000
const SIMULATED_MATCH_COUNT = 1500
const GAMES_PER_MATCH = 2
const MIN_MATCHUP_MATCH_COUNT = 30
const MIN_SIMULATED_MATCHUP_MATCH_COUNT = 70
const GAMES_PER_MATCHUP = 32
const CALIBRATION_GAME_COUNT = 1000
/** With this many matches, a matchup's sampling noise equals the typical error of its prediction. */
const SATURATION_MATCH_COUNT = 100
/** The total weight of a format's single matches is 1. This gives its matchups about twice that. */
const MATCHUP_WEIGHT = 0.35
const TIER_ARCHETYPE_COUNT = 30

export interface TrainingRow extends Pair<RatedDeck> {
  terms: Terms
  realEdge: number
  matchCount: number
  /** The simulated record of `a`. Most rows have no games. */
  wins: number
  losses: number
  weight: number
}

/** One format's later results, as they look from one kind of evidence. */
export interface TrainingSet {
  model: EvidenceModel
  rows: TrainingRow[]
}

export type Simulation = Pick<EstimatorInputs, 'catalogue' | 'play'>

async function createTrainingSet(simulation: Simulation, cases: FormatCases, evidence: Evidence): Promise<TrainingSet> {
  const { catalogue, play } = simulation
  const calibrated = await addCalibration({ ...simulation, evidence, calibrationGameCount: CALIBRATION_GAME_COUNT })
  const model = createEvidenceModel(calibrated, catalogue)
  const completeDeck = memoizeByIdentity(createDeckCompleter(evidence, catalogue))
  const rateDeck = memoizeByIdentity(model.rateDeck)

  const matches = cases.matches.slice(0, MAX_MATCH_COUNT)
  const matchups = cases.matchups.filter((matchup) => countCaseMatches(matchup) >= MIN_MATCHUP_MATCH_COUNT)
  const getWeight = (matchCount: number) =>
    matchCount === 1
      ? 1 / matches.length
      : (MATCHUP_WEIGHT * (matchCount / (matchCount + SATURATION_MATCH_COUNT)) ** 2) / Math.sqrt(matchups.length)

  async function createRows(pairCases: PairCase[], gameCount: number): Promise<TrainingRow[]> {
    const deckPairs = pairCases.map((pairCase) => ({
      ...pairCase,
      a: completeDeck(pairCase.a),
      b: completeDeck(pairCase.b),
    }))
    return zipWith(deckPairs, await playPairs(play, deckPairs, catalogue, gameCount), (pair, record) => {
      const [a, b, matchCount] = [rateDeck(pair.a), rateDeck(pair.b), countCaseMatches(pair)]
      const realEdge = getEdge(pair.aWins, pair.bWins)
      return { a, b, terms: model.getTerms(a, b), realEdge, matchCount, weight: getWeight(matchCount), ...record }
    })
  }

  const isSimulated = (matchup: PairCase) => countCaseMatches(matchup) >= MIN_SIMULATED_MATCHUP_MATCH_COUNT
  const rows = [
    ...(await createRows(matches.slice(0, SIMULATED_MATCH_COUNT), GAMES_PER_MATCH)),
    ...(await createRows(matches.slice(SIMULATED_MATCH_COUNT), 0)),
    ...(await createRows(matchups.filter(isSimulated), GAMES_PER_MATCHUP)),
    ...(await createRows(
      matchups.filter((matchup) => !isSimulated(matchup)),
      0,
    )),
  ]
  return { model, rows }
}

/** Imitates the bundled evidence: the records of the leading archetypes, and the totals of the format before. */
function createTotalsEvidence(matches: FormatResults, previous: FormatResults | undefined): Evidence {
  const totals = aggregateMatches(matches)
  return {
    version: 'totals',
    current: { ...totals, records: totals.records.slice(0, TIER_ARCHETYPE_COUNT), matchups: [] },
    earlier: previous ? [summarizeResults(aggregateMatches(previous))] : [],
    // No fitted term of this kind uses it.
    calibration: [],
  }
}

/** Returns a training set for each kind of evidence that `results` can imitate. `previous` must have single matches. */
export async function createTrainingSets(
  simulation: Simulation,
  results: FormatResults,
  previous: FormatResults | undefined,
): Promise<TrainingSet[]> {
  const weekOneCases = createCases(results)
  const withoutEvidence = await createTrainingSet(simulation, weekOneCases, NO_EVIDENCE)
  if (results.matches.length === 0) return [withoutEvidence]

  const times = listMatchTimes(results)
  const settledCases = createCases(results, times[Math.floor(times.length / 2)])
  return [
    withoutEvidence,
    await createTrainingSet(simulation, weekOneCases, { ...NO_EVIDENCE, current: weekOneCases.evidence }),
    await createTrainingSet(simulation, settledCases, createTotalsEvidence(settledCases.evidence, previous)),
  ]
}
