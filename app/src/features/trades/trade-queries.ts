import { listBlocks } from '@deck/contract/player-safety'
import * as endpoints from '@deck/contract/trades'
import { isProposalOpen, type TradeData, type TradeRules } from '@deck/domain/trades'
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { useApi } from '../../services/api.ts'
import { useSession } from '../../services/session.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

const ROOT_KEY = 'trades'
export const SUMMARY_QUERY_KEY = [ROOT_KEY, 'summary']
export const PROPOSALS_QUERY_KEY = [ROOT_KEY, 'proposals']

const SUMMARY_POLL_INTERVAL_MS = 60_000
const PROPOSAL_POLL_INTERVAL_MS = 5000

const FIRST_CURSOR = undefined as string | undefined

/** Returns the function that refetches all trading data. */
export function useRefreshTrades(): () => Promise<void> {
  const queryClient = useQueryClient()
  return useCallback(() => queryClient.invalidateQueries({ queryKey: [ROOT_KEY] }), [queryClient])
}

/** A tab stays mounted, and other players or a profile edit may have changed its data in the meantime. */
export function useRefreshTradesOnFocus(): void {
  const queryClient = useQueryClient()
  useFocusEffect(
    useCallback(
      () => void queryClient.invalidateQueries({ queryKey: [ROOT_KEY] }, { cancelRefetch: false }),
      [queryClient],
    ),
  )
}

export function useTradeData() {
  const api = useApi()
  const catalogue = useCatalogue()
  return useQuery({
    queryKey: ['trade-rules'],
    queryFn: () => api.call(endpoints.getTradeRules, {}),
    select: useCallback((rules: TradeRules): TradeData => ({ catalogue, rules }), [catalogue]),
  })
}

export function useTradeSummary() {
  const api = useApi()
  return useQuery({
    queryKey: SUMMARY_QUERY_KEY,
    enabled: useSession().status === 'signedIn',
    queryFn: () => api.call(endpoints.getTradeSummary, {}),
    refetchInterval: SUMMARY_POLL_INTERVAL_MS,
  })
}

/** Returns undefined when the Trade tab needs no badge. */
export function useTradeBadge(): number | undefined {
  const { data: summary } = useTradeSummary()
  return (summary && summary.newMatchCount + summary.proposalAlertCount) || undefined
}

export function useListings() {
  const api = useApi()
  return useQuery({
    queryKey: [ROOT_KEY, 'listings'],
    queryFn: async () => (await api.call(endpoints.listListings, {})).listings,
  })
}

/** Without `cardId`, the offers that meet the player's wants. With it, every offer of that card. */
export function useMatches(cardId?: string) {
  const api = useApi()
  return useInfiniteQuery({
    queryKey: [ROOT_KEY, 'matches', cardId],
    queryFn: ({ pageParam: cursor }) =>
      cardId
        ? api.call(endpoints.listCardOffers, { params: { cardId }, query: { cursor } })
        : api.call(endpoints.listMatches, { query: { cursor } }),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => {
      // An offer whose rank changes between two requests can be on both pages.
      const matches = pages.flatMap((page) => page.matches)
      return [...new Map(matches.map((match) => [match.get.listingId, match])).values()]
    },
    staleTime: 0,
  })
}

export function useRadar(cardIds: string[]) {
  const api = useApi()
  return useQuery({
    queryKey: [ROOT_KEY, 'radar', cardIds],
    enabled: useSession().status === 'signedIn',
    queryFn: async () =>
      cardIds.length > 0 ? (await api.call(endpoints.getRadar, { query: { cardIds: cardIds.join(',') } })).cards : [],
    placeholderData: keepPreviousData,
  })
}

export function useOffer(id: string) {
  const api = useApi()
  return useQuery({
    queryKey: [ROOT_KEY, 'offer', id],
    queryFn: () => api.call(endpoints.getOffer, { params: { id } }),
  })
}

export function useProposals(status: endpoints.ProposalFilter['status']) {
  const api = useApi()
  return useInfiniteQuery({
    queryKey: [...PROPOSALS_QUERY_KEY, status],
    queryFn: ({ pageParam: cursor }) => api.call(endpoints.listProposals, { query: { status, cursor } }),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.proposals),
    staleTime: 0,
  })
}

export function useProposal(id: string) {
  const api = useApi()
  return useQuery({
    queryKey: [...PROPOSALS_QUERY_KEY, id],
    queryFn: () => api.call(endpoints.getProposal, { params: { id } }),
    refetchInterval: ({ state: { data } }) => (data && isProposalOpen(data.state) ? PROPOSAL_POLL_INTERVAL_MS : false),
    staleTime: 0,
  })
}

export function useBlockedPlayers() {
  const api = useApi()
  return useQuery({ queryKey: [ROOT_KEY, 'blocks'], queryFn: async () => (await api.call(listBlocks, {})).players })
}
