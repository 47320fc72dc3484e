import type { Finding } from '@deck/domain/analyses'
import { sortDescending } from '../statistics.ts'

export interface RankedFinding {
  finding: Finding
  /** Approximately the win rate at stake, as a fraction. */
  importance: number
}

export function selectFindings(candidates: readonly RankedFinding[], maxCount: number): Finding[] {
  return sortDescending(candidates, ({ importance }) => importance)
    .slice(0, maxCount)
    .map(({ finding }) => finding)
}
