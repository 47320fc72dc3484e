import type { Evidence } from '@deck/analysis/evidence'
import evidenceData from '@deck/data/evidence.json' with { type: 'json' }

export const bundledEvidence = evidenceData as unknown as Evidence
