import { getMeta } from '@deck/contract/meta'
import type { Router } from '../../http/router.ts'
import { addContentRoute } from '../content/content-route.ts'
import type { MetaSource } from './meta-source.ts'

export function addMetaRoutes(router: Router, deps: MetaSource): void {
  addContentRoute(router, getMeta, () => deps.getMeta())
}
