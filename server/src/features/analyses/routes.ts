import { createAnalysis, getAnalysis, getAnalysisOverview, listAnalyses } from '@deck/contract/analyses'
import type { Router } from '../../http/router.ts'
import { readAnalysis, readDeckHistory, readOverview } from './read-analyses.ts'
import { startAnalysis, type StartAnalysisDependencies } from './start-analysis.ts'

export type AnalysisDependencies = StartAnalysisDependencies

export function addAnalysisRoutes(router: Router, deps: AnalysisDependencies): void {
  router.addEndpoint(createAnalysis, ({ userId, body }) => startAnalysis(deps, userId, body))
  router.addEndpoint(getAnalysisOverview, ({ userId }) => readOverview(deps, userId))
  router.addEndpoint(getAnalysis, ({ userId, params }) => readAnalysis(deps, userId, params.id))
  router.addEndpoint(listAnalyses, ({ userId, query }) => readDeckHistory(deps, userId, query))
}
