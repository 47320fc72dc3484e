import { listMatchTimes, type FormatResults } from '../evidence/index.ts'
import { aggregateMatches } from './archetype-table.ts'
import { createCases, type FormatCases } from './cases.ts'

const TIER_ARCHETYPE_COUNT = 30

/** Imitates the bundled evidence: only the records of the leading archetypes, here over a format's first half. */
export function createSettledCases(results: FormatResults): FormatCases {
  const times = listMatchTimes(results)
  const cases = createCases(results, times[Math.floor(times.length / 2)])
  const totals = aggregateMatches(cases.evidence)
  return { ...cases, evidence: { ...totals, records: totals.records.slice(0, TIER_ARCHETYPE_COUNT), matchups: [] } }
}
