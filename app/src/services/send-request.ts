import type { Endpoint, EndpointInput, EndpointReply } from '@deck/contract/endpoint'
import { refusalSchema } from '@deck/contract/refusals'
import ky, { HTTPError } from 'ky'
import { i18n } from '../i18n/i18n.ts'
import { ApiError } from './api-error.ts'

/** Longer than the server's database timeout, so that its 503 arrives first. */
const REQUEST_TIMEOUT_MS = 20_000

interface RequestParts {
  params?: Record<string, string>
  query?: Record<string, string | number | boolean | undefined>
  body?: unknown
}

export interface RequestTarget {
  apiUrl: string
  accessToken?: string
}

async function convertToApiError(error: unknown): Promise<ApiError> {
  if (error instanceof HTTPError) {
    const refusal = refusalSchema.safeParse(await error.response.json().catch(() => null))
    if (refusal.success) return new ApiError(error.response.status, refusal.data)
  }
  // Includes replies from a proxy or captive portal, which say nothing about the request.
  return new ApiError(0, { code: 'unreachable', message: String(error) })
}

/** Calls `endpoint` once. Rejects with an ApiError. */
export async function sendRequest<E extends Endpoint>(
  { apiUrl, accessToken }: RequestTarget,
  endpoint: E,
  input: EndpointInput<E>,
): Promise<EndpointReply<E>> {
  const { params = {}, query, body } = input as RequestParts
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''))
  try {
    return await ky(apiUrl + path, {
      method: endpoint.method,
      searchParams: query,
      json: body,
      headers: { authorization: accessToken && `Bearer ${accessToken}`, 'accept-language': i18n.language },
      timeout: REQUEST_TIMEOUT_MS,
      retry: { limit: 1, methods: ['get'], statusCodes: [502, 504] },
    }).json()
  } catch (error) {
    throw await convertToApiError(error)
  }
}
