import { z } from 'zod'
import { accountRefusals } from './accounts.ts'
import { analysesRefusals } from './analyses.ts'
import { billingRefusals } from './billing.ts'
import { collectionRefusals } from './collection.ts'
import { deckRefusals } from './decks.ts'
import type { RefusalDefinitions } from './endpoint.ts'
import { tradeRefusals } from './trades.ts'

export const REFUSALS = {
  invalid_request: { status: 400, message: 'The request is malformed' },
  unauthorized: { status: 401, message: 'A valid access token is required' },
  route_not_found: { status: 404, message: 'No such route' },
  request_too_large: { status: 413, message: 'The request body exceeds the size limit' },
  rate_limited: { status: 429, message: 'Too many requests' },
  internal_error: { status: 500, message: 'Internal server error' },
  service_unavailable: { status: 503, message: 'The service is temporarily unavailable' },
  ...accountRefusals,
  ...analysesRefusals,
  ...billingRefusals,
  ...collectionRefusals,
  ...deckRefusals,
  ...tradeRefusals,
} satisfies RefusalDefinitions

export type RefusalCode = keyof typeof REFUSALS

/** The body of every error reply. `code` is any string, so that an older app can parse a newer server's codes. */
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
})
export type RefusalBody = z.infer<typeof refusalSchema>
