import { getAnalysis, type Analysis } from '@deck/contract/analyses'
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query'
import { z } from 'zod'
import { useServices } from '../../services/services.ts'
import { useSession } from '../../services/session.ts'
import type { KeyValueStorage } from '../../services/storage.ts'
import { createVersionedItem } from '../../services/versioned-storage.ts'
import { analysisKeys } from './query-keys.ts'

const MAX_STORED_ANALYSES = 50

/** The results that the player has opened, most recently opened first. */
export function createStoredAnalyses(fileStorage: KeyValueStorage, userId: string | null) {
  return createVersionedItem(fileStorage, { key: `analyses.${userId}`, version: 1, schema: z.array(getAnalysis.reply) })
}

function useAnalysisStorage() {
  const item = createStoredAnalyses(useServices().fileStorage, useSession().userId)
  const query = queryOptions({
    queryKey: analysisKeys.storedAnalyses,
    // The device copy is only a cache, so an unreadable one may be replaced.
    queryFn: async () => (await item.read().catch(() => null)) ?? [],
    staleTime: 'static',
    structuralSharing: false,
  })
  return { item, query }
}

export function useStoredAnalyses(): Analysis[] {
  return useQuery(useAnalysisStorage().query).data ?? []
}

/** Returns the function that keeps a finished analysis on the device. It never rejects. */
export function useStoreAnalysis(): (analysis: Analysis) => Promise<void> {
  const { item, query } = useAnalysisStorage()
  const queryClient = useQueryClient()
  return async (analysis) => {
    const otherAnalyses = (await queryClient.fetchQuery(query)).filter(({ id }) => id !== analysis.id)
    const analyses = [analysis, ...otherAnalyses].slice(0, MAX_STORED_ANALYSES)
    queryClient.setQueryData(query.queryKey, analyses)
    await item.write(analyses).catch(() => {})
  }
}
