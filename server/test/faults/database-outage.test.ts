import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals'
import { sql } from 'kysely'
import { lockUsers } from '../../src/adapters/accounts/lock-users.ts'
import { connectDatabase } from '../../src/adapters/database/connect.ts'
import { createQueuePool } from '../../src/jobs/job-runner.ts'
import { startWorker } from '../../src/jobs/start-worker.ts'
import { createLogger } from '../../src/logger.ts'
import {
  getChargedCount,
  getOverview,
  postAnalysis,
  useAnalysisServer,
  waitForAnalysis,
} from '../analyses/analysis-server.ts'
import { fixedReport, legalDeck } from '../analyses/fixed-report.ts'
import { startDatabaseProxy } from '../support/database-proxy.ts'
import { buildTestServer, MINUTE_MS } from '../support/test-server.ts'

const TIMEOUT_MS = 1000
const UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } }

const directServer = useAnalysisServer()
let proxy, server, player

beforeEach(async () => {
  proxy = await startDatabaseProxy(directServer.databaseUrl)
  server = await buildTestServer(proxy.url, { db: connectDatabase(proxy.url, { timeoutMs: TIMEOUT_MS }) })
  player = await server.createPlayer()
})

afterEach(async () => {
  await proxy.close()
  await server.close()
})

const putDeck = (name) => player.sendRequest('PUT', `/decks/${randomUUID()}`, { name, ...legalDeck })
const getDeckNames = async () => (await player.sendRequest('GET', '/decks')).body.decks.map(({ name }) => name)

describe.each([
  ['disconnected', () => proxy.disconnect()],
  ['frozen', () => proxy.freeze()],
])('a %s database', (_state, startOutage) => {
  test('gives 503 to more concurrent requests than the pool has connections', async () => {
    startOutage()
    const replies = await Promise.all(Array.from({ length: 30 }, () => putDeck('Refused')))
    expect(replies).toMatchObject(Array(30).fill(UNAVAILABLE))
  })

  test('fails the readiness route but not the health route', async () => {
    startOutage()
    expect(await server.sendRequest('GET', '/ready')).toMatchObject(UNAVAILABLE)
    expect((await server.sendRequest('GET', '/health')).status).toBe(200)
  })

  test('holds exactly the acknowledged writes when it returns', async () => {
    await putDeck('Before')
    startOutage()
    await putDeck('During')
    proxy.restore()
    await putDeck('After')
    expect(await getDeckNames()).toEqual(['Before', 'After'])
  })

  test('uses no quota for a refused analysis', async () => {
    startOutage()
    expect(await postAnalysis(player)).toMatchObject(UNAVAILABLE)
    proxy.restore()
    expect((await getOverview(directServer.connectPlayer(player))).quota.usedCount).toBe(0)
  })

  test('rolls back an interrupted transaction and releases its locks', async () => {
    const interruptedTransaction = server.db.transaction().execute(async (transaction) => {
      await transaction.updateTable('users').set({ displayName: 'Uncommitted' }).where('id', '=', player.id).execute()
      startOutage()
      await sql`SELECT 1`.execute(transaction)
    })
    expect(await interruptedTransaction.catch(server.deps.isOutage)).toBe(true)
    await lockUsers(directServer.db, [player.id])
    expect((await directServer.deps.users.findUser(player.id)).displayName).toBe(player.displayName)
  })
})

test('a statement that waits for a lock past the timeout gives 503', async () => {
  await directServer.db.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [player.id])
    expect(await putDeck('Blocked')).toMatchObject(UNAVAILABLE)
  })
  expect(await getDeckNames()).toEqual([])
})

test('a worker that is disconnected during an analysis finishes it afterwards and charges once', async () => {
  // graphile-worker prints the expected connection error with `console.trace`.
  jest.spyOn(console, 'trace').mockImplementation(() => {})
  const owner = await directServer.createPlayer()
  const { id } = (await postAnalysis(owner)).body
  let attemptCount = 0
  async function analyse() {
    if (++attemptCount === 1) proxy.disconnect()
    return fixedReport
  }
  // The outage lasts until the queue has also failed to record the job's outcome.
  function write(logLine) {
    if (!logLine.includes('Failed to release job')) return
    proxy.restore()
    void directServer.deps.analysisQueue.recoverStalled(new Date(server.clock.now().getTime() + MINUTE_MS))
  }

  // With the default timeout, because loading the catalogue can exceed TIMEOUT_MS.
  const { deps, close } = await buildTestServer(proxy.url)
  const worker = await startWorker(proxy.url, {
    ...deps,
    analysisEngine: { analyse },
    logger: createLogger('error', { write }),
  })
  await waitForAnalysis(owner, id, ({ status }) => status === 'done').finally(() => worker.stop().then(close))
  expect(await getChargedCount(directServer, owner)).toBe(1)
})

test("the job scheduler's statements wait for the end of an outage", async () => {
  const pool = createQueuePool(proxy.url, 1)
  await pool.query('SELECT 1')
  proxy.disconnect()
  const pendingResult = pool.query('SELECT 2 AS value')
  await once(pool, 'remove')
  proxy.restore()
  expect((await pendingResult.finally(() => pool.end())).rows).toEqual([{ value: 2 }])
})
