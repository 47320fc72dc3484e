import type { Endpoint, EndpointInput, EndpointReply } from '@deck/contract/endpoint'
import { createContext, use } from 'react'

export interface Api {
  /** Calls `endpoint` as the current account, refreshing its access token when needed. Rejects with an ApiError. */
  call<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<EndpointReply<E>>
}

export const ApiContext = createContext<Api | null>(null)

export function useApi(): Api {
  const api = use(ApiContext)
  if (!api) throw new Error('useApi must be called inside the root layout')
  return api
}
