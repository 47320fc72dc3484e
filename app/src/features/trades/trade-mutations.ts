import type { Endpoint, EndpointInput } from '@deck/contract/endpoint'
import { markMatchesSeen, markProposalSeen, type Proposal } from '@deck/contract/trades'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { useErrorMessage } from '../../i18n/index.ts'
import { useApi } from '../../services/api.ts'
import { showToast } from '../../ui/index.ts'
import { PROPOSALS_QUERY_KEY, SUMMARY_QUERY_KEY, useRefreshTrades } from './trade-queries.ts'

/** A call that changes trading data. It reports its outcome in a toast, and settles once the screens are current. */
export function useTradeMutation<E extends Endpoint>(endpoint: E, successMessage?: string) {
  const api = useApi()
  const getErrorMessage = useErrorMessage()
  const refreshTrades = useRefreshTrades()
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => api.call(endpoint, input),
    // Runs quick successive changes in order.
    scope: { id: 'trades' },
    async onSuccess() {
      await refreshTrades()
      if (successMessage) showToast(successMessage, 'good')
    },
    onError(error) {
      showToast(getErrorMessage(error), 'bad')
      // A refusal usually means that the partner has acted in the meantime.
      void refreshTrades()
    },
  })
}

/** Clears the badge for the matches on screen. */
export function useMarkMatchesSeen(hasNewMatches: boolean): void {
  const api = useApi()
  const queryClient = useQueryClient()
  const isFocused = useIsFocused()
  const { mutate } = useMutation({
    mutationFn: () => api.call(markMatchesSeen, {}),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SUMMARY_QUERY_KEY }),
  })
  useEffect(() => {
    if (isFocused && hasNewMatches) mutate()
  }, [isFocused, hasNewMatches, mutate])
}

export function useMarkProposalSeen(proposal: Proposal | undefined): void {
  const api = useApi()
  const queryClient = useQueryClient()
  const { mutate } = useMutation({
    mutationFn: (id: string) => api.call(markProposalSeen, { params: { id } }),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: SUMMARY_QUERY_KEY })
      void queryClient.invalidateQueries({ queryKey: PROPOSALS_QUERY_KEY })
    },
  })
  useEffect(() => {
    if (proposal?.isUnread) mutate(proposal.id)
  }, [proposal, mutate])
}
