import { analysisOverviewSchema, getAnalysisOverview } from '@deck/contract/analyses'
import { useQuery } from '@tanstack/react-query'
import { useApi } from '../../services/api.ts'
import { useServices } from '../../services/services.ts'
import { useSession } from '../../services/session.ts'
import type { KeyValueStorage } from '../../services/storage.ts'
import { createVersionedItem } from '../../services/versioned-storage.ts'
import { analysisKeys } from './query-keys.ts'

const POLL_INTERVAL_MS = 3000

export function createStoredOverview(storage: KeyValueStorage, userId: string | null) {
  return createVersionedItem(storage, {
    key: `analysis-overview.${userId}`,
    version: 1,
    schema: analysisOverviewSchema,
  })
}

/** Returns the quota and each deck's last grade. Until the server replies, `overview` is the copy on the device. */
export function useAnalysisOverview({ refetchOnMount = true } = {}) {
  const api = useApi()
  const { userId } = useSession()
  const storedOverview = createStoredOverview(useServices().deviceStorage, userId)
  const enabled = userId !== null

  const stored = useQuery({
    queryKey: analysisKeys.storedOverview,
    queryFn: storedOverview.read,
    enabled,
    staleTime: Infinity,
  })
  const { data, error, refetch } = useQuery({
    queryKey: analysisKeys.overview,
    async queryFn() {
      const overview = await api.call(getAnalysisOverview, {})
      // The device copy is only a cache, so a failed write loses nothing.
      storedOverview.write(overview).catch(() => {})
      return overview
    },
    enabled,
    refetchOnMount,
    refetchInterval: (query) => (query.state.data?.pending.length ? POLL_INTERVAL_MS : false),
  })

  return { overview: data ?? stored.data ?? undefined, isFromServer: data !== undefined, error, refetch }
}
