import { onlineManager, QueryClient } from '@tanstack/react-query'
import { isTransientError } from './api-error.ts'

const STALE_TIME_MS = 30_000

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // With `networkMode: 'always'` an offline call fails instead of pausing, so that its screen can offer a retry.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && onlineManager.isOnline() && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  })
}
