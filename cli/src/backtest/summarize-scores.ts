import type { PredictorName, Scores } from '@deck/analysis/backtest'
import { mapValues, mean, round } from 'es-toolkit'

const PREDICTOR_TITLES: Record<PredictorName, string> = {
  even: 'Always 50%',
  rawTable: 'Table, raw',
  smoothedTable: 'Table, smoothed',
  estimator: 'Estimator',
}

export interface ScoredFormat {
  name: string
  scores: Record<PredictorName, Scores>
}

/** Returns each measure as a percentage over the cases of all `formatScores`, or null if it has no case. */
function poolScores(formatScores: Scores[]): Record<keyof Scores, number | null> {
  return mapValues(formatScores[0]!, (_, measure) => {
    const values = formatScores.flatMap((scores) => scores[measure])
    return values.length > 0 ? round(100 * mean(values), 2) : null
  })
}

export function summarizeScores(formats: readonly ScoredFormat[]) {
  const estimatorScores = formats.map(({ scores }) => scores.estimator)
  const predictorRows = Object.entries(PREDICTOR_TITLES).map(([predictor, title]) => {
    return [title, poolScores(formats.map(({ scores }) => scores[predictor as PredictorName]))] as const
  })
  const formatRows = formats.map(({ name, scores }) => [`Estimator, ${name}`, poolScores([scores.estimator])] as const)
  return {
    Cases: mapValues(estimatorScores[0]!, (_, measure) => estimatorScores.flatMap((scores) => scores[measure]).length),
    ...Object.fromEntries([...predictorRows, ...formatRows]),
  }
}
