import { preparePairPredictor } from '../estimator/index.ts'
import type { EstimatorWeights } from '../estimator/weights.ts'
import { NO_EVIDENCE, NO_RESULTS, type FormatResults } from '../evidence/index.ts'
import { createArchetypeTable } from './archetype-table.ts'
import { createCases, type NamedFormat } from './cases.ts'
import heldOutWeights from './held-out-weights.json' with { type: 'json' }
import { scoreFormat, scoreSettledFormat, type Predictor, type Predictors, type Scores } from './measures.ts'
import { createSettledCases } from './settled-cases.ts'
import type { Simulation } from './training-set.ts'

/** For each format of the fit, the weights that were fitted without it. */
const WEIGHTS_BY_HELD_OUT_FORMAT: Record<string, EstimatorWeights | undefined> = heldOutWeights

const TABLE_PRIOR_WIN_COUNT = 8

export interface BacktestBudget {
  gamesPerPair: number
  gamesPerSampledMatch: number
}

export type PredictorName = 'even' | 'rawTable' | 'smoothedTable' | 'estimator'

const predictEven: Predictor = async (pairs) => pairs.map(() => ({ value: 0.5 }))

function createTablePredictor(evidence: FormatResults, priorWinCount: number): Predictor {
  const countWins = createArchetypeTable(evidence)
  return async (pairs) =>
    pairs.map(({ a, b }) => {
      const [wins, losses] = [countWins(a, b) + priorWinCount, countWins(b, a) + priorWinCount]
      return { value: wins + losses === 0 ? 0.5 : wins / (wins + losses) }
    })
}

/** Scores the estimator and the baselines on the matches after the first week of `format`. */
export async function backtestFormat(
  simulation: Simulation,
  format: NamedFormat,
  budget: BacktestBudget,
): Promise<Record<PredictorName, Scores>> {
  const cases = createCases(format.results)
  const settledCases = createSettledCases(format.results)

  async function preparePredictor(current: FormatResults): Promise<Predictor> {
    const evidence = { ...NO_EVIDENCE, current }
    const predict = await preparePairPredictor({ ...simulation, evidence }, WEIGHTS_BY_HELD_OUT_FORMAT[format.name])
    return (pairs, options) => predict(pairs, options?.isSample ? budget.gamesPerSampledMatch : budget.gamesPerPair)
  }

  async function scorePredictors({ settled, ...predictors }: Predictors & { settled?: Predictor }): Promise<Scores> {
    return { ...(await scoreFormat(cases, predictors)), ...(await scoreSettledFormat(settledCases, settled)) }
  }

  return {
    even: await scorePredictors({ dayOne: predictEven, weekOne: predictEven, settled: predictEven }),
    rawTable: await scorePredictors({ weekOne: createTablePredictor(cases.evidence, 0) }),
    smoothedTable: await scorePredictors({ weekOne: createTablePredictor(cases.evidence, TABLE_PRIOR_WIN_COUNT) }),
    estimator: await scorePredictors({
      dayOne: await preparePredictor(NO_RESULTS),
      weekOne: await preparePredictor(cases.evidence),
      settled: await preparePredictor(settledCases.evidence),
    }),
  }
}
