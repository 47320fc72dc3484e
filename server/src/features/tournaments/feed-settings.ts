import { z } from 'zod'

export const feedSettingsSchema = z.object({
  /** The feed is off until this is set. */
  LIMITLESS_API_URL: z.url({ protocol: /^https?$/, error: 'Expected the http(s) base URL of the API' }).optional(),
  LIMITLESS_ACCESS_KEY: z.string().optional(),
  /** Requests in any five minutes. The default is the quota without a key. */
  LIMITLESS_REQUEST_LIMIT: z.coerce.number().int().min(10).default(50),
})

export type FeedSettings = z.infer<typeof feedSettingsSchema>
