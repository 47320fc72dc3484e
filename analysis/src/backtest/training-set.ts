import { memoizeByIdentity } from '@deck/domain/cards'
import { partition, zipWith } from 'es-toolkit'
import { getEdge } from '../estimator/edge.ts'
import { createEvidenceModel, type EvidenceModel, type RatedDeck, type Terms } from '../estimator/evidence-model.ts'
import { playPairs, type Pair } from '../estimator/play-pairs.ts'
import type { EstimatorInputs } from '../estimator/prepare-blend.ts'
import {
  createDeckCompleter,
  NO_EVIDENCE,
  summarizeResults,
  type Evidence,
  type FormatResults,
} from '../evidence/index.ts'
import { aggregateMatches } from './archetype-table.ts'
import { countCaseMatches, createCases, type FormatCases, type PairCase } from './cases.ts'
import { createSettledCases } from './settled-cases.ts'

const MAX_MATCH_COUNT = 15_000
const SIMULATED_MATCH_COUNT = 2500
const GAMES_PER_MATCH = 4
const MIN_MATCHUP_MATCH_COUNT = 30
const MIN_SIMULATED_MATCHUP_MATCH_COUNT = 70
const GAMES_PER_MATCHUP = 64
/** With this many matches, a matchup's sampling noise equals the typical error of its prediction. */
const SATURATION_MATCH_COUNT = 100
/** The total weight of a format's single matches is 1. This gives its matchups about 1.5. */
const MATCHUP_WEIGHT = 0.55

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
  const model = await createEvidenceModel(evidence, catalogue)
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

  const [largeMatchups, smallMatchups] = partition(
    matchups,
    (matchup) => countCaseMatches(matchup) >= MIN_SIMULATED_MATCHUP_MATCH_COUNT,
  )
  const rows = [
    ...(await createRows(matches.slice(0, SIMULATED_MATCH_COUNT), GAMES_PER_MATCH)),
    ...(await createRows(matches.slice(SIMULATED_MATCH_COUNT), 0)),
    ...(await createRows(largeMatchups, GAMES_PER_MATCHUP)),
    ...(await createRows(smallMatchups, 0)),
  ]
  return { model, rows }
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

  const settledCases = createSettledCases(results)
  const earlier = previous ? [summarizeResults(aggregateMatches(previous))] : []
  return [
    withoutEvidence,
    await createTrainingSet(simulation, weekOneCases, { ...NO_EVIDENCE, current: weekOneCases.evidence }),
    await createTrainingSet(simulation, settledCases, { ...NO_EVIDENCE, current: settledCases.evidence, earlier }),
  ]
}
