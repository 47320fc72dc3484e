import type { AnalysisReport } from '@deck/domain/analyses'
import type { Catalogue } from '@deck/domain/cards'
import type { DeckList } from '@deck/domain/decks'
import type { Meta } from '@deck/domain/meta'
import type { Evidence } from './evidence/evidence.ts'

/** A digest of reference results, so that cached reports expire with them. engine-version.test.ts computes it. */
export const ENGINE_VERSION = '0c7a4a47'

export const DEFAULT_SEED = 1

export interface AnalysisData {
  catalogue: Catalogue
  meta: Meta
  /** Tournament results. When omitted, the records of the tier list stand in. */
  evidence?: Evidence
}

export const ANALYSIS_STAGES = ['matchups', 'swaps', 'confirming'] as const
export type AnalysisStage = (typeof ANALYSIS_STAGES)[number]

export interface AnalysisProgress {
  stage: AnalysisStage
  /** From 0 to 1, never decreasing. */
  fraction: number
  gameCount: number
}

export interface AnalysisRequest extends AnalysisData {
  /** A legal deck. */
  deck: DeckList
  /** The copies available to recommendations, by playable card id. When omitted, any card may be suggested. */
  allowedCopies?: Readonly<Record<string, number>>
  seed?: number
  signal?: AbortSignal
  onProgress?(progress: AnalysisProgress): void
}

export interface AnalysisEngine {
  /** The report depends only on the deck, `allowedCopies`, `seed`, the data version and `ENGINE_VERSION`. */
  analyse(request: AnalysisRequest): Promise<AnalysisReport>
}

export function getDataVersion({ catalogue, meta, evidence }: AnalysisData): string {
  return [catalogue, meta, evidence].flatMap((content) => content?.version ?? []).join('/')
}
