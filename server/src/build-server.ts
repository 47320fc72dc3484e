import { DEFAULT_BODY_LIMIT_BYTES } from '@deck/contract/endpoint'
import swagger from '@fastify/swagger'
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify'
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod'
import { createAuthenticator } from './features/accounts/authenticate.ts'
import { addFeatureRoutes, type FeatureDependencies } from './features/index.ts'
import { createErrorHandler, type OutageDetector } from './http/error-handler.ts'
import { Refusal } from './http/refusal.ts'
import { compileReplySerializer } from './http/reply-serializer.ts'
import { limitPublicRequests } from './http/request-limits.ts'
import { logRequest } from './http/request-log.ts'
import { createRouter } from './http/router.ts'
import { setDataHeaders } from './http/security-headers.ts'

/** Limit on receiving a whole request. */
const REQUEST_TIMEOUT_MS = 60_000

export type ServerDependencies = FeatureDependencies & { isOutage: OutageDetector }
export type ServerOptions = Pick<FastifyServerOptions, 'loggerInstance' | 'trustProxy'>

export async function buildServer(deps: ServerDependencies, options: ServerOptions = {}): Promise<FastifyInstance> {
  const handleError = createErrorHandler(deps.isOutage)
  const fastify = Fastify({
    ...options,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    logController: new LogController({ disableRequestLogging: true }),
  })
  fastify.setValidatorCompiler(validatorCompiler)
  fastify.setSerializerCompiler(compileReplySerializer)
  fastify.setErrorHandler(handleError)
  fastify.setNotFoundHandler(() => {
    throw new Refusal('route_not_found')
  })

  fastify.addHook('onResponse', logRequest)
  fastify.addHook('onRequest', setDataHeaders)
  limitPublicRequests(fastify, deps.rateLimiter)
  await fastify.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Card Deck Analysis', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  })
  fastify.get('/openapi.json', { schema: { hide: true } }, () => fastify.swagger())

  await addFeatureRoutes(createRouter(fastify, createAuthenticator(deps)), deps)
  return fastify
}
