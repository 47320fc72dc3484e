import { afterAll, beforeAll, beforeEach, expect, test } from '@jest/globals'
import { createTemporaryDatabase, dropDatabase } from '@deck/dev/database'
import { pino } from 'pino'
import { createPool } from '../../src/adapters/database/pool.ts'
import { maintainLocks } from '../../src/jobs/job-locks.ts'
import { startJobRunner } from '../../src/jobs/job-runner.ts'

let databaseUrl
let pool

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL)
  pool = createPool(databaseUrl)
})
beforeEach(() => pool.query('DELETE FROM graphile_worker._private_jobs; DELETE FROM worker_heartbeats'))
afterAll(async () => {
  await pool.end()
  await dropDatabase(databaseUrl)
})

async function addLockedJob(lockAge) {
  await pool.query(`SELECT graphile_worker.add_job('example', '{"value": 7}')`)
  await pool.query(
    `UPDATE graphile_worker._private_jobs SET attempts = 1, locked_by = 'worker-1', locked_at = now() - $1::interval`,
    [lockAge],
  )
}

async function getLockHolder() {
  return (await pool.query('SELECT locked_by FROM graphile_worker.jobs')).rows[0].locked_by
}

test('a runner takes over the job of a killed worker', async () => {
  await addLockedJob('2 minutes')
  const job = { name: 'example' }
  const receivedPayload = new Promise((resolve) => (job.run = resolve))
  const runner = await startJobRunner(databaseUrl, { jobs: [job], concurrency: 1, logger: pino({ level: 'silent' }) })
  expect(await receivedPayload.finally(runner.stop)).toEqual({ value: 7 })
})

test('a job that was locked within the timeout stays locked', async () => {
  await addLockedJob('10 seconds')
  await maintainLocks(pool, [])
  expect(await getLockHolder()).toBe('worker-1')
})

test('a long job stays locked while its worker has a recent heartbeat', async () => {
  await addLockedJob('1 hour')
  await maintainLocks(pool, ['worker-1'])
  await maintainLocks(pool, [])
  expect(await getLockHolder()).toBe('worker-1')
})

test("a job is unlocked once its worker's heartbeat is older than the timeout", async () => {
  await addLockedJob('1 hour')
  await pool.query(`INSERT INTO worker_heartbeats VALUES ('worker-1', now() - interval '2 minutes')`)
  await maintainLocks(pool, [])
  expect(await getLockHolder()).toBeNull()
})
