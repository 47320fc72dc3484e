import type { z } from 'zod'

/** One HTTP route. The server validates against it, the app calls it, and the OpenAPI document lists it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Path with `:name` placeholders for the keys of `params`. */
  path: string
  summary: string
  /** `player` requires a Bearer access token. */
  access: 'public' | 'player'
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  reply: z.ZodType
  /** Defaults to 200. */
  successStatus?: number
  /** Defaults to `DEFAULT_BODY_LIMIT_BYTES`. */
  bodyLimitBytes?: number
}

export const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024

type RequestPart = 'params' | 'query' | 'body'

/** The request as a client provides it. */
export type EndpointInput<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> }
/** The request after validation. */
export type EndpointRequest<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> }
export type EndpointReply<E extends Endpoint> = z.output<E['reply']>

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint
}

/** Refusal codes with their HTTP status and English message. The app translates the code. */
export type RefusalDefinitions = Record<string, { status: number; message: string }>
