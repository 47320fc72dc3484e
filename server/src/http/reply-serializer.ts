import { memoize } from 'es-toolkit'
import type { FastifySerializerCompiler } from 'fastify'
import { z } from 'zod'

const getCompiledSchema = memoize((schema: z.ZodType) => z.compile(schema))

/** Parsing a reply validates it and removes every field that the contract does not declare. */
export const compileReplySerializer: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (reply) =>
    JSON.stringify(getCompiledSchema(schema).parse(reply))
