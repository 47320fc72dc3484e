import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import { isAnalysisPending } from '@deck/contract/analyses'
import { createTemporaryDatabase, dropDatabase } from '@deck/dev/database'
import { listSignInSecrets, startMailCatcher } from '@deck/dev/mail-catcher'
import { createTemporaryRelease, LOOPBACK_SETTINGS } from '@deck/dev/release-processes'
import { afterAll, beforeAll, expect, test } from '@jest/globals'
import ky from 'ky'
import { sql } from 'kysely'
import { lockUsers } from '../src/adapters/accounts/lock-users.ts'
import { createAnalysisQueue } from '../src/adapters/analyses/analysis-queue.ts'
import { connectDatabase } from '../src/adapters/database/connect.ts'
import { bundledCatalogue } from '../src/bundled/catalogue.ts'
import { getAnalysis, getChargedCount, postAnalysis, waitForAnalysis } from './analyses/analysis-server.ts'
import { legalDeck } from './analyses/fixed-report.ts'

let release, mailCatcher, settings, servers, db

beforeAll(async () => {
  release = await createTemporaryRelease()
  mailCatcher = await startMailCatcher()
  settings = {
    DATABASE_URL: await createTemporaryDatabase(),
    SMTP_URL: mailCatcher.smtpUrl,
    LOG_LEVEL: 'debug',
    ANALYSIS_THREADS: '1',
  }
  db = connectDatabase(settings.DATABASE_URL)
  servers = await Promise.all([release.startServer(settings), release.startServer(settings)])
})

afterAll(async () => {
  await Promise.all([release.remove(), mailCatcher.stop(), db.destroy()])
  await dropDatabase(settings.DATABASE_URL)
})

async function signIn(server) {
  const email = `${randomUUID()}@example.com`
  await ky.post(`${server.url}/auth/email`, { json: { email } })
  const [{ code, link }] = listSignInSecrets(mailCatcher.mails, email)
  const { profile, ...tokens } = await ky.post(`${server.url}/auth/email/code`, { json: { email, code } }).json()

  async function sendRequest(method, path, json) {
    const response = await ky(server.url + path, {
      method,
      json,
      retry: 0,
      headers: { authorization: `Bearer ${tokens.accessToken}` },
    })
    return { status: response.status, body: await response.json() }
  }
  return { ...profile, ...tokens, code, link: new URL(link), sendRequest }
}

async function waitForBlockedStatement() {
  const query = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
  while ((await query.execute(db)).rows.length === 0) await sleep(25)
}

test('two servers that start together on an empty database both serve the bundled catalogue', async () => {
  for (const { url } of servers) expect((await ky(`${url}/catalogue`).json()).version).toBe(bundledCatalogue.version)
})

test('the operator commands run', async () => {
  const options = { cwd: release.directory, env: { ...LOOPBACK_SETTINGS, ...settings } }
  const { stdout } = await promisify(execFile)(process.execPath, ['operator.js', 'create-review-link'], options)
  expect(stdout).toContain(`${LOOPBACK_SETTINGS.PUBLIC_URL}/sign-in/link?token=`)
})

test('the log is JSON and holds no secret of a sign-in', async () => {
  const server = await release.startServer(settings)
  const { email, code, link, accessToken, refreshToken, sendRequest } = await signIn(server)
  for (const path of [link.pathname, `${link.pathname}/`, '/%zz']) await fetch(server.url + path + link.search)
  await ky.post(`${server.url}/auth/refresh`, { json: { refreshToken } })
  await sendRequest('GET', '/me')
  await server.stop()

  const log = await server.readLog()
  const entries = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  expect(entries).toContainEqual(expect.objectContaining({ route: link.pathname, status: 200 }))
  const secrets = [
    email,
    link.searchParams.get('token'),
    accessToken,
    refreshToken,
    LOOPBACK_SETTINGS.SIGNING_KEY,
    settings.DATABASE_URL,
  ]
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([])
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`))
})

test(
  "a killed worker's analysis is finished by another, even one that is shutting down, and charged once",
  async () => {
    const player = await signIn(servers[0])
    const { id } = (await postAnalysis(player)).body
    const waitUntilClaimed = () => waitForAnalysis(player, id, ({ status }) => status !== 'queued')

    const firstWorker = await release.startWorker(settings)
    await waitUntilClaimed()
    await firstWorker.stop('SIGKILL')
    expect(isAnalysisPending(await getAnalysis(player, id))).toBe(true)
    // Stands in for the wait until the next scheduled recovery.
    await createAnalysisQueue(db).recoverStalled(new Date())

    const secondWorker = await release.startWorker(settings)
    await waitUntilClaimed()
    expect(await secondWorker.stop()).toBe(0)
    expect(await secondWorker.readLog()).not.toContain('Analysis attempt failed')
    expect((await getAnalysis(player, id)).result.gameCount).toBeGreaterThan(0)
    expect(await getChargedCount({ db }, player)).toBe(1)
  },
  Number(LOOPBACK_SETTINGS.ANALYSIS_TIMEOUT_MS),
)

test('a server answers its running request before it exits on SIGTERM', async () => {
  const server = servers.pop()
  const player = await signIn(server)
  const transaction = await db.startTransaction().execute()
  await lockUsers(transaction, [player.id])
  const pendingReply = player.sendRequest('PUT', `/decks/${randomUUID()}`, { name: 'Deck', ...legalDeck })
  await waitForBlockedStatement()

  const pendingExitStatus = server.stop()
  await server.waitForLog('Stopping')
  await transaction.commit().execute()
  expect((await pendingReply).status).toBe(200)
  expect(await pendingExitStatus).toBe(0)
})
