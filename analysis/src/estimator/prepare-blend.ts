import type { Catalogue } from '@deck/domain/cards'
import type { Evidence } from '../evidence/index.ts'
import type { SeriesPlayer } from '../field.ts'
import { createBlend, type Blend } from './blend.ts'
import { calibrateEvidence } from './calibration.ts'
import { createEvidenceModel } from './evidence-model.ts'
import type { Yielder } from './linear-algebra.ts'
import { fitRecordCorrection } from './record-correction.ts'
import { FITTED_WEIGHTS } from './weights.ts'

const DEFAULT_CALIBRATION_GAME_COUNT = 4000

export interface EstimatorInputs {
  catalogue: Catalogue
  evidence: Evidence
  play: SeriesPlayer
  /** Played only if `evidence` has no calibration. */
  calibrationGameCount?: number
  yieldControl?: Yielder
}

export async function prepareBlend(inputs: EstimatorInputs, weights = FITTED_WEIGHTS): Promise<Blend> {
  const { catalogue, evidence, play, calibrationGameCount = DEFAULT_CALIBRATION_GAME_COUNT } = inputs
  const calibration = evidence.calibration ?? (await calibrateEvidence(play, evidence, catalogue, calibrationGameCount))
  const blend = createBlend(await createEvidenceModel(evidence, catalogue, inputs.yieldControl), weights)
  const getCorrection = fitRecordCorrection(blend, { ...evidence, calibration }, catalogue)
  return { ...blend, rateDeck: (deck) => ({ ...blend.rateDeck(deck), correction: getCorrection(deck) }) }
}
