import type { AnalysisReport } from '@deck/domain/analyses'
import { describeDeckProblem, findDeckProblems, normalizeEntries, type DeckList } from '@deck/domain/decks'
import {
  DEFAULT_SEED,
  ENGINE_VERSION,
  getDataVersion,
  type AnalysisData,
  type AnalysisEngine,
  type AnalysisRequest,
  type AnalysisStage,
} from './analysis-engine.ts'
import { DEFAULT_BUDGET, type GameBudget } from './budget.ts'
import { createCardUsage, type CardUsage } from './cards/card-usage.ts'
import { describeDeck } from './describe-deck.ts'
import { createEstimator, prepareBlend, type Estimator } from './estimator/index.ts'
import type { Yielder } from './estimator/linear-algebra.ts'
import { createTierEvidence } from './evidence/index.ts'
import { createField, type Opponent, type SeriesPlayer } from './field.ts'
import type { GamePool } from './pool/index.ts'
import { findRecommendations } from './recommend.ts'
import { studyDeck } from './study-deck.ts'

export interface SimulationEngine extends AnalysisEngine {
  /** Fits the estimator and the card statistics to `data`. Otherwise the first analysis of each data version does. */
  prepare(data: AnalysisData, yieldControl?: Yielder): Promise<void>
}

interface PreparedData {
  dataVersion: string
  field: Opponent[]
  estimator: Estimator
  usage: CardUsage
}

/** Makes the report independent of the printings in the list and of their order. */
function normalizeDeck({ deck, catalogue }: AnalysisRequest): DeckList {
  const [problem] = findDeckProblems(deck, catalogue)
  if (problem) throw new Error(describeDeckProblem(problem))
  return { cards: normalizeEntries(deck.cards, catalogue), energyTypes: [...new Set(deck.energyTypes)].sort() }
}

export function createSimulationEngine(pool: GamePool, budget: GameBudget = DEFAULT_BUDGET): SimulationEngine {
  let prepared: PreparedData | undefined

  async function getPreparedData(
    data: AnalysisData,
    { signal, yieldControl }: { signal?: AbortSignal; yieldControl?: Yielder },
  ): Promise<PreparedData> {
    const dataVersion = getDataVersion(data)
    if (prepared?.dataVersion === dataVersion) return prepared
    const { catalogue, meta, evidence = createTierEvidence(meta) } = data
    const play: SeriesPlayer = (series) => pool.playSeries({ catalogue, series, signal })
    const blend = await prepareBlend({
      catalogue,
      evidence,
      play,
      calibrationGameCount: budget.calibrationGameCount,
      yieldControl,
    })
    const field = createField(data)
    prepared = { dataVersion, field, estimator: createEstimator(blend, field, catalogue), usage: createCardUsage(data) }
    return prepared
  }

  async function analyse(request: AnalysisRequest): Promise<AnalysisReport> {
    const { catalogue, allowedCopies, seed = DEFAULT_SEED, signal, onProgress } = request
    const deck = normalizeDeck(request)
    const { field, estimator, usage } = await getPreparedData(request, { signal })

    let stage: AnalysisStage = 'matchups'
    let gameCount = 0
    const onGamesPlayed = (count: number) => {
      gameCount += count
      onProgress?.({ stage, gameCount, fraction: Math.min(1, gameCount / budget.totalGameCount) })
    }
    const play: SeriesPlayer = (series) => pool.playSeries({ catalogue, series, signal, onGamesPlayed })

    const context = {
      catalogue,
      field,
      usage,
      estimator,
      budget,
      seed,
      allowedCopies,
      play,
      getPlayedGameCount: () => gameCount,
      setStage: (newStage: AnalysisStage) => (stage = newStage),
    }

    const study = await studyDeck(context, deck)
    const recommendations = await findRecommendations(study)
    onProgress?.({ stage, gameCount, fraction: 1 })

    return {
      ...describeDeck(study, recommendations, gameCount),
      seed,
      engineVersion: ENGINE_VERSION,
      dataVersion: getDataVersion(request),
    }
  }

  async function prepare(data: AnalysisData, yieldControl?: Yielder): Promise<void> {
    await getPreparedData(data, { yieldControl })
  }

  return { analyse, prepare }
}
