import { DEFAULT_BODY_LIMIT_BYTES } from '@deck/contract/endpoint'
import helmet from '@fastify/helmet'
import swagger from '@fastify/swagger'
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify'
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import { createAuthenticator } from './features/accounts/authenticate.ts'
import { addFeatureRoutes, type FeatureDependencies } from './features/index.ts'
import { createErrorHandler, type OutageDetector } from './http/error-handler.ts'
import { Refusal } from './http/refusal.ts'
import { createRouter } from './http/router.ts'

export type ServerDependencies = FeatureDependencies & { isOutage: OutageDetector }
export type ServerOptions = Pick<FastifyServerOptions, 'loggerInstance' | 'trustProxy'>

export async function buildServer(deps: ServerDependencies, options: ServerOptions = {}): Promise<FastifyInstance> {
  const handleError = createErrorHandler(deps.isOutage)
  const fastify = Fastify({ ...options, bodyLimit: DEFAULT_BODY_LIMIT_BYTES, frameworkErrors: handleError })
  fastify.setValidatorCompiler(validatorCompiler)
  fastify.setSerializerCompiler(serializerCompiler)
  fastify.setErrorHandler(handleError)
  fastify.setNotFoundHandler(() => {
    throw new Refusal('route_not_found')
  })

  await fastify.register(helmet)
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
