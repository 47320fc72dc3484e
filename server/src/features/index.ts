import type { Router } from '../http/router.ts'
import type { AuthenticatorDependencies } from './accounts/authenticate.ts'
import { addHealthRoutes, type HealthDependencies } from './health/routes.ts'

export type FeatureDependencies = AuthenticatorDependencies & HealthDependencies

export async function addFeatureRoutes(router: Router, deps: FeatureDependencies): Promise<void> {
  addHealthRoutes(router, deps)
}
