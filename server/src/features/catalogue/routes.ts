import { getCatalogue } from '@deck/contract/catalogue'
import type { Router } from '../../http/router.ts'
import { addContentRoute } from '../content/content-route.ts'
import type { CatalogueSource } from './catalogue-source.ts'

export function addCatalogueRoutes(router: Router, deps: CatalogueSource): void {
  addContentRoute(router, getCatalogue, () => deps.getCatalogue())
}
