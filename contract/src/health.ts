import { z } from 'zod'
import { defineEndpoint } from './endpoint.ts'

const statusSchema = z.object({ status: z.literal('ok') })

export const getHealth = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Succeeds while the process is running',
  access: 'public',
  reply: statusSchema,
})

export const getReadiness = defineEndpoint({
  method: 'GET',
  path: '/ready',
  summary: 'Succeeds while the database responds',
  access: 'public',
  reply: statusSchema,
})
