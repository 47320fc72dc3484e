import { createAnalysis, getAnalysis, isAnalysisPending, listAnalyses } from '@deck/contract/analyses'
import type { AnalysisRequestBody, AnalysisSummary } from '@deck/contract/analyses'
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useApi } from '../../services/api.ts'
import { analysisKeys } from './query-keys.ts'
import { useStoreAnalysis, useStoredAnalyses } from './stored-analyses.ts'
import { useIsPro } from './use-quota.ts'

const POLL_INTERVAL_MS = 600

/** Returns the analysis with `id`, and polls it until it has ended. Falls back to the copy on the device. */
export function useAnalysis(id: string) {
  const api = useApi()
  const queryClient = useQueryClient()
  const storeAnalysis = useStoreAnalysis()
  const storedAnalysis = useStoredAnalyses().find((analysis) => analysis.id === id)
  const { data, error, refetch } = useQuery({
    queryKey: analysisKeys.getDetailKey(id, useIsPro()),
    async queryFn() {
      const analysis = await api.call(getAnalysis, { params: { id } })
      if (analysis.result) void storeAnalysis(analysis)
      return analysis
    },
    refetchInterval: ({ state }) => (state.data && isAnalysisPending(state.data) ? POLL_INTERVAL_MS : false),
  })

  const hasEnded = data !== undefined && !isAnalysisPending(data)
  useEffect(() => {
    if (hasEnded) void queryClient.invalidateQueries({ queryKey: analysisKeys.lists })
  }, [hasEnded, queryClient])

  return { analysis: data ?? storedAnalysis, error, refetch }
}

export function useCreateAnalysis() {
  const api = useApi()
  const queryClient = useQueryClient()
  const isPro = useIsPro()
  const storeAnalysis = useStoreAnalysis()
  return useMutation({
    mutationFn: (body: AnalysisRequestBody) => api.call(createAnalysis, { body }),
    onSuccess(analysis) {
      queryClient.setQueryData(analysisKeys.getDetailKey(analysis.id, isPro), analysis)
      if (analysis.result) void storeAnalysis(analysis)
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: analysisKeys.lists })
    },
  })
}

/** Without a reply from the server, `analyses` are those that the player has opened on this device. */
export function useAnalysisHistory(deckId: string) {
  const api = useApi()
  const storedSummaries = useStoredAnalyses()
    .filter((analysis) => analysis.deckId === deckId)
    .map((analysis): AnalysisSummary => ({ ...analysis, headline: analysis.result }))
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
  const query = useInfiniteQuery({
    queryKey: analysisKeys.getHistoryKey(deckId),
    queryFn: ({ pageParam }) => api.call(listAnalyses, { query: { deckId, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.analyses),
  })
  return { analyses: query.data ?? (query.isError ? storedSummaries : []), query }
}
