import { setImmediate, setTimeout as sleep } from 'node:timers/promises'
import { getDataVersion, type AnalysisData, type AnalysisRequest, type SimulationEngine } from '@deck/analysis'

/** A step of a fit blocks the event loop, which also dispatches the games of a running analysis. */
const STEP_DELAY_DURING_ANALYSIS_MS = 1500

interface Preparation {
  data: AnalysisData
  engine: SimulationEngine
  isReady: boolean
  /** Never rejects. After a failure, the analysis itself prepares the engine. */
  completion: Promise<void>
}

/** Prepares one engine for each data version, outside the timeout of any analysis. */
export function createPreparedEngine(createEngine: () => SimulationEngine, onFailure: (error: unknown) => void) {
  let latest: Preparation | undefined
  /** The last engine that was ready, until `latest` is. */
  let previous: Preparation | undefined
  let runningAnalysisCount = 0

  const yieldControl = () => (runningAnalysisCount > 0 ? sleep(STEP_DELAY_DURING_ANALYSIS_MS) : setImmediate())

  async function runAnalysis(engine: SimulationEngine, request: AnalysisRequest) {
    runningAnalysisCount++
    try {
      return await engine.analyse(request)
    } finally {
      runningAnalysisCount--
    }
  }

  function startPreparation(data: AnalysisData): Preparation {
    const engine = createEngine()
    const completion = engine.prepare(data, yieldControl).then(markReady, onFailure)
    const preparation = { data, engine, isReady: false, completion }
    function markReady(): void {
      preparation.isReady = true
      if (preparation === latest) previous = undefined
    }
    return preparation
  }

  function prepareData({ catalogue, meta, evidence }: AnalysisData): Preparation {
    const data = { catalogue, meta, evidence }
    if (latest && getDataVersion(latest.data) === getDataVersion(data)) return latest
    if (latest?.isReady) previous = latest
    latest = startPreparation(data)
    return latest
  }

  /** An operator's edit has no fallback, because it must apply at once and the deck may hold a new card. */
  function findFallbackEngine(data: AnalysisData) {
    prepareData(data)
    if (!previous) return undefined
    const { data: previousData, engine } = previous
    const hasSameCatalogue = previousData.catalogue.version === data.catalogue.version
    const hasNewResults = previousData.evidence?.version !== data.evidence?.version
    if (!hasSameCatalogue || !hasNewResults) return undefined
    return { data: previousData, engine: { analyse: (request: AnalysisRequest) => runAnalysis(engine, request) } }
  }

  async function analyse(request: AnalysisRequest) {
    const { engine, completion } = prepareData(request)
    await completion
    return runAnalysis(engine, request)
  }

  return { prepareData, findFallbackEngine, analyse }
}
