import { createTemporaryDatabase, dropDatabase } from '@deck/dev/database'
import { afterEach, beforeEach } from '@jest/globals'
import { feedSettingsSchema } from '../../src/features/tournaments/feed-settings.ts'
import { buildTestServer, createTestClock } from '../support/test-server.ts'
import { startLimitlessServer } from './limitless-server.ts'

/** Gives each test a server on its own database, with `limitless` as its feed. */
export function useFeed() {
  const feed = {}
  beforeEach(async () => {
    const clock = createTestClock()
    const limitless = await startLimitlessServer(clock)
    const feedSettings = feedSettingsSchema.parse({
      LIMITLESS_API_URL: limitless.apiUrl,
      LIMITLESS_ACCESS_KEY: 'test-key',
    })
    const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL)
    Object.assign(feed, await buildTestServer(databaseUrl, { clock, feedSettings }), { limitless })
  })
  afterEach(async () => {
    await Promise.all([feed.close(), feed.limitless.close()])
    await dropDatabase(feed.databaseUrl)
  })
  return feed
}
