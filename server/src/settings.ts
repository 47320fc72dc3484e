import { z } from 'zod'
import { DEFAULT_ANALYSIS_LIMITS } from './features/analyses/limits.ts'
import { feedSettingsSchema } from './features/tournaments/feed-settings.ts'
import { checkSettingGroups, storeSettingsSchema } from './store-settings.ts'

const MIN_SIGNING_KEY_LENGTH = 32

const settingsSchema = z.object({
  DATABASE_URL: z.string('Expected a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  /** With fewer, requests queue behind those that wait for the database's disk. */
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  SIGNING_KEY: z
    .string(`Expected a secret of at least ${MIN_SIGNING_KEY_LENGTH} characters`)
    .min(MIN_SIGNING_KEY_LENGTH),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "Expected the server's public http(s) URL" })
    .transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('Expected a sender address').includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  /** Simulation threads of a worker process. Defaults to one per core. */
  ANALYSIS_THREADS: z.coerce.number().int().min(1).optional(),
  ANALYSIS_QUEUE_LIMIT: z.coerce.number().int().min(1).default(DEFAULT_ANALYSIS_LIMITS.maxQueuedCount),
  ANALYSIS_TIMEOUT_MS: z.coerce.number().pipe(z.int32().min(1000)).default(DEFAULT_ANALYSIS_LIMITS.timeoutMs),
  ...storeSettingsSchema.shape,
  ...feedSettingsSchema.shape,
  /** Authorises requests to Expo's push service. Without it, no push notification is sent. */
  EXPO_ACCESS_TOKEN: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
})

export type Settings = z.infer<typeof settingsSchema>

/** Throws an error that names every missing or invalid variable, without its value. An empty variable counts as unset. */
export function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv): Values {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''))
  const result = schema.safeParse(variables)
  if (result.success) return result.data
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`)
  throw new Error(['Invalid settings:', ...problems].join('\n'))
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema.superRefine(checkSettingGroups), environment)
}

export function readSettingsOrExit(): Settings {
  try {
    return parseSettings(process.env)
  } catch (error) {
    console.error((error as Error).message)
    process.exit(1)
  }
}
