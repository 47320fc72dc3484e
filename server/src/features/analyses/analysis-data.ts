import type { AnalysisData } from '@deck/analysis'
import type { CatalogueSource } from '../catalogue/catalogue-source.ts'
import type { MetaSource } from '../meta/meta-source.ts'

export type AnalysisDataSource = CatalogueSource & MetaSource

export async function loadAnalysisData(source: AnalysisDataSource): Promise<AnalysisData> {
  const [catalogue, meta] = await Promise.all([source.getCatalogue(), source.getMeta()])
  return { catalogue, meta }
}
