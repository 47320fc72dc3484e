import { afterEach, expect, jest, test } from '@jest/globals'
import { moderationCommands } from '../../../cli/src/operator/moderation-commands.ts'
import { getProposal, useTradeServer } from '../trades/trade-fixtures.ts'

const { server, createPendingTrade } = useTradeServer()
afterEach(() => jest.restoreAllMocks())

async function runCommand(name, ...args) {
  const consoleLog = jest.spyOn(console, 'log').mockImplementation(() => {})
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: server.databaseUrl })
  await moderationCommands.find((command) => command.name() === name).parseAsync(args, { from: 'user' })
  return consoleLog.mock.lastCall[0]
}

async function createReportedTrade(comment = 'Asked for money') {
  const trade = await createPendingTrade()
  const report = { reportedId: trade.recipient.id, reportedName: 'Ana', reporterId: trade.sender.id, reason: 'scam' }
  await server.db
    .insertInto('playerReports')
    .values({ ...report, comment, createdAt: server.clock.now() })
    .execute()
  return trade
}

test('reports prints the reported player, the reason and the comment', async () => {
  const { recipient } = await createReportedTrade()
  expect(await runCommand('reports')).toMatch(new RegExp(`${recipient.id} "Ana".*scam.*Asked for money`, 's'))
})

test('reports prints no control character of a comment', async () => {
  await createReportedTrade('\u001b[2Jtext')
  expect(await runCommand('reports')).toContain('" [2Jtext"')
})

test.each(['ban', 'dismiss-reports'])('%s closes the reports', async (name) => {
  const { recipient } = await createReportedTrade()
  await runCommand(name, recipient.id)
  expect(await runCommand('reports')).toBe('No open reports')
})

test('ban locks the player out and cancels their proposals', async () => {
  const { sender, recipient, proposal } = await createReportedTrade()
  await runCommand('ban', recipient.email)
  expect((await recipient.sendRequest('GET', '/me')).body.code).toBe('account_banned')
  expect((await getProposal(sender, proposal)).state).toBe('cancelled')
})

test('unban restores access', async () => {
  const player = await server.createPlayer({ bannedAt: server.clock.now() })
  await runCommand('unban', player.id)
  expect((await player.sendRequest('GET', '/me')).status).toBe(200)
})

test('an unknown player is reported by name', async () => {
  await expect(runCommand('ban', 'nobody')).rejects.toThrow('No player has the id or e-mail address "nobody"')
})
