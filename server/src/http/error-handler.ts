import { REFUSALS, type RefusalBody } from '@deck/contract/refusals'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { Refusal } from './refusal.ts'

export type OutageDetector = (error: unknown) => boolean

function convertToRefusal(error: FastifyError | Refusal, isOutage: OutageDetector): Refusal {
  if (error instanceof Refusal) return error
  if (error.statusCode === 413) return new Refusal('request_too_large')
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_request', { message: error.message })
  return new Refusal(isOutage(error) ? 'service_unavailable' : 'internal_error')
}

export function createErrorHandler(isOutage: OutageDetector) {
  return (error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) => {
    const { code, message, details, retryAfterSeconds } = convertToRefusal(error, isOutage)
    const { status } = REFUSALS[code]
    if (status >= 500) request.log.error({ err: error }, 'Request failed')
    if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds)
    return reply.status(status).send({ code, message, details } satisfies RefusalBody)
  }
}
