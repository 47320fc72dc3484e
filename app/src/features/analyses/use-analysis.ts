import { createAnalysis, getAnalysis, isAnalysisPending, listAnalyses } from '@deck/contract/analyses'
import type { AnalysisRequestBody } from '@deck/contract/analyses'
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useApi } from '../../services/api.ts'
import { analysisKeys } from './query-keys.ts'
import { useIsPro } from './use-quota.ts'

const POLL_INTERVAL_MS = 600

/** Returns the analysis with `id`, and polls it until it has ended. */
export function useAnalysis(id: string) {
  const api = useApi()
  const queryClient = useQueryClient()
  const query = useQuery({
    queryKey: analysisKeys.getDetailKey(id, useIsPro()),
    queryFn: () => api.call(getAnalysis, { params: { id } }),
    refetchInterval: ({ state }) => (state.data && isAnalysisPending(state.data) ? POLL_INTERVAL_MS : false),
  })

  const hasEnded = query.data !== undefined && !isAnalysisPending(query.data)
  useEffect(() => {
    if (hasEnded) void queryClient.invalidateQueries({ queryKey: analysisKeys.lists })
  }, [hasEnded, queryClient])

  return query
}

export function useCreateAnalysis() {
  const api = useApi()
  const queryClient = useQueryClient()
  const isPro = useIsPro()
  return useMutation({
    mutationFn: (body: AnalysisRequestBody) => api.call(createAnalysis, { body }),
    onSuccess(analysis) {
      queryClient.setQueryData(analysisKeys.getDetailKey(analysis.id, isPro), analysis)
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: analysisKeys.lists })
    },
  })
}

export function useAnalysisHistory(deckId: string) {
  const api = useApi()
  return useInfiniteQuery({
    queryKey: analysisKeys.getHistoryKey(deckId),
    queryFn: ({ pageParam }) => api.call(listAnalyses, { query: { deckId, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.analyses),
  })
}
