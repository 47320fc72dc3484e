import type { AnalysisReport } from '@deck/domain/analyses'
import { describeDeckProblem, findDeckProblems, normalizeEntries, type DeckList } from '@deck/domain/decks'
import { getArchetypeDeck } from '@deck/domain/meta'
import {
  DEFAULT_SEED,
  ENGINE_VERSION,
  getDataVersion,
  type AnalysisData,
  type AnalysisEngine,
  type AnalysisRequest,
  type AnalysisStage,
} from './analysis-engine.ts'
import { countPlannedGames, DEFAULT_BUDGET, type GameBudget } from './budget.ts'
import { describeDeck } from './describe-deck.ts'
import { calibrateField, createArchetypeEstimator, type CalibratedOpponent } from './estimator/index.ts'
import { createField, playField, takeGames, type SeriesPlayer } from './field.ts'
import type { GamePool } from './pool/index.ts'
import { createDeckProfile } from './records/deck-profile.ts'
import { confirmFinalists } from './swaps/confirm.ts'
import { raceCandidates } from './swaps/race.ts'

export interface SimulationEngine extends AnalysisEngine {
  /** Calibrates the estimator for `data`. Otherwise the first analysis of each data version does. */
  prepare(data: AnalysisData): Promise<void>
}

/** Makes the report independent of the printings in the list and of their order. */
function normalizeDeck({ deck, catalogue }: AnalysisRequest): DeckList {
  const [problem] = findDeckProblems(deck, catalogue)
  if (problem) throw new Error(describeDeckProblem(problem))
  return { cards: normalizeEntries(deck.cards, catalogue), energyTypes: [...new Set(deck.energyTypes)].sort() }
}

export function createSimulationEngine(pool: GamePool, budget: GameBudget = DEFAULT_BUDGET): SimulationEngine {
  let calibration: { dataVersion: string; field: CalibratedOpponent[] } | undefined

  async function getCalibratedField(data: AnalysisData, signal?: AbortSignal): Promise<CalibratedOpponent[]> {
    const dataVersion = getDataVersion(data)
    if (calibration?.dataVersion === dataVersion) return calibration.field
    const play: SeriesPlayer = (series) => pool.playSeries({ catalogue: data.catalogue, series, signal })
    const field = await calibrateField(play, createField(data), budget.calibrationGameCount)
    calibration = { dataVersion, field }
    return field
  }

  async function analyse(request: AnalysisRequest): Promise<AnalysisReport> {
    const { catalogue, allowedCopies, seed = DEFAULT_SEED, signal, onProgress } = request
    const deck = normalizeDeck(request)
    const field = await getCalibratedField(request, signal)
    const estimator = createArchetypeEstimator(field, catalogue)

    let stage: AnalysisStage = 'matchups'
    let gameCount = 0
    const onGamesPlayed = (count: number) => {
      gameCount += count
      onProgress?.({ stage, gameCount, fraction: Math.min(1, gameCount / countPlannedGames(budget)) })
    }
    const play: SeriesPlayer = (series) => pool.playSeries({ catalogue, series, signal, onGamesPlayed })

    const baseline = await playField(play, deck, {
      field,
      seed,
      gameCount: budget.fieldGameCount,
      minGamesPerOpponent: budget.minGamesPerOpponent,
      isRecorded: true,
    })
    const estimate = estimator.estimateDeck(baseline)
    const games = takeGames(baseline, budget.fieldGameCount).opponents.flatMap(({ records }) => records)
    const tournamentList = estimate.evidence ? getArchetypeDeck(estimate.evidence.archetype) : undefined
    const profile = {
      ...createDeckProfile({ deck, catalogue, games, tournamentList }),
      winRate: estimate.winRate.value,
    }
    const context = { play, estimator, budget, baseline, field, seed, profile, allowedCopies }

    stage = 'swaps'
    const finalists = await raceCandidates(context)
    stage = 'confirming'
    const swaps = await confirmFinalists(context, finalists)
    onProgress?.({ stage, gameCount, fraction: 1 })

    return {
      ...describeDeck({ baseline, estimate, profile, swaps, gameCount }),
      seed,
      engineVersion: ENGINE_VERSION,
      dataVersion: getDataVersion(request),
    }
  }

  async function prepare(data: AnalysisData): Promise<void> {
    await getCalibratedField(data)
  }

  return { analyse, prepare }
}
