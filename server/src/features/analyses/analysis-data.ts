import type { AnalysisData } from '@deck/analysis'
import type { CatalogueSource } from '../catalogue/catalogue-source.ts'
import type { MetaSource } from '../meta/meta-source.ts'
import type { EvidenceSource } from '../tournaments/tournament-store.ts'

export type AnalysisDataSource = CatalogueSource & MetaSource & EvidenceSource

export async function loadAnalysisData(source: AnalysisDataSource): Promise<AnalysisData> {
  const [catalogue, meta, evidence] = await Promise.all([source.getCatalogue(), source.getMeta(), source.getEvidence()])
  return { catalogue, meta, evidence }
}
