import { startAnalysis } from './routes.ts'
import { useAnalysisOverview } from './use-analysis-overview.ts'

/** Returns the function that starts an analysis of a saved deck. */
export function useStartAnalysis(): (deckId: string) => void {
  // Prefetches the quota, so that a used-up quota is reported without a request.
  useAnalysisOverview()
  return startAnalysis
}
