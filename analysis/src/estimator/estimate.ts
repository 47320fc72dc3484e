import type { Interval } from '@deck/domain/analyses'
import { toProbability, Z_80 } from '../statistics.ts'

/** A probability, or a difference of probabilities, with its 80% interval. */
export interface Estimate {
  value: number
  range: Interval
}

export function createRateEstimate(logit: number, variance: number): Estimate {
  const margin = Z_80 * Math.sqrt(variance)
  return { value: toProbability(logit), range: [toProbability(logit - margin), toProbability(logit + margin)] }
}
