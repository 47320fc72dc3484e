import { getHealth, getReadiness } from '@deck/contract/health'
import type { Router } from '../../http/router.ts'

export interface HealthDependencies {
  pingDatabase(): Promise<void>
}

export function addHealthRoutes(router: Router, { pingDatabase }: HealthDependencies): void {
  router.addEndpoint(getHealth, async () => ({ status: 'ok' as const }))
  router.addEndpoint(getReadiness, async () => {
    await pingDatabase()
    return { status: 'ok' as const }
  })
}
