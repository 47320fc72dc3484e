import type { Finding, FindingCode, FindingParameter } from '@deck/domain/analyses'
import { sortDescending } from '../statistics.ts'

export interface RankedFinding {
  finding: Finding
  /** Approximately the win rate at stake, as a fraction. */
  importance: number
}

export function createFinding(code: FindingCode, parameters: Record<string, FindingParameter>): Finding {
  return { code, parameters }
}

export function referToCards(...cardIds: string[]): FindingParameter {
  return { cardIds }
}

export function selectFindings(candidates: readonly RankedFinding[], maxCount: number): Finding[] {
  return sortDescending(candidates, ({ importance }) => importance)
    .slice(0, maxCount)
    .map(({ finding }) => finding)
}
