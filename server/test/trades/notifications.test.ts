import { afterAll, beforeEach, expect, test } from '@jest/globals'
import { pino } from 'pino'
import { createExpoPushSender } from '../../src/adapters/notifications/expo-push-sender.ts'
import { DAY_MS, HOUR_MS } from '../support/test-server.ts'
import { startPushService } from './push-service.ts'
import { useTradeServer, VENUSAUR } from './trade-fixtures.ts'

const TOKEN = 'ExponentPushToken[device]'

let pushService
const { server, createTrader, createPendingTrade, createAcceptedTrade, runJob, runProposalJobs } = useTradeServer(
  async () => {
    pushService = await startPushService()
    const options = { accessToken: 'access-token', httpAgent: pushService.httpAgent }
    return { pushSender: createExpoPushSender(options, pino({ level: 'silent' })) }
  },
)
beforeEach(() => void Object.assign(pushService, { messages: [], isDown: false }))
afterAll(() => pushService.stop())

const registerDevice = (player, token = TOKEN) => player.sendRequest('PUT', '/push-devices', { token, locale: 'en' })

test('a new proposal notifies its recipient', async () => {
  const { recipient, proposal } = await createPendingTrade()
  await registerDevice(recipient)
  await runProposalJobs()
  expect(pushService.messages).toMatchObject([
    {
      to: TOKEN,
      body: 'Bo offers you Charizard.',
      data: { screen: 'proposal', proposalId: proposal.id },
      authorization: 'Bearer access-token',
    },
  ])
})

test('a notification and its card name are in the language of the device', async () => {
  const { recipient } = await createPendingTrade()
  await recipient.sendRequest('PUT', '/push-devices', { token: TOKEN, locale: 'de' })
  await runProposalJobs()
  expect(pushService.messages).toMatchObject([{ body: 'Bo bietet dir Glurak an.' }])
})

test('an acceptance notifies only the sender', async () => {
  const { sender, recipient } = await createAcceptedTrade()
  await registerDevice(sender)
  await registerDevice(recipient, 'ExponentPushToken[other]')
  await runProposalJobs()
  expect(pushService.messages).toMatchObject([{ to: TOKEN, title: 'Proposal accepted' }])
})

test('an unregistered device is not notified', async () => {
  await registerDevice((await createPendingTrade()).recipient)
  await server.sendRequest('POST', '/push-devices/unregister', { token: TOKEN })
  await runProposalJobs()
  expect(pushService.messages).toEqual([])
})

test("a device that another account registers stops receiving the first account's notifications", async () => {
  await registerDevice((await createPendingTrade()).recipient)
  await registerDevice(await createTrader())
  await runProposalJobs()
  expect(pushService.messages).toEqual([])
})

test('the job rejects during an outage of the push service, so that the queue retries it', async () => {
  await registerDevice((await createPendingTrade()).recipient)
  pushService.isDown = true
  await expect(runProposalJobs()).rejects.toThrow('Unavailable')
})

test.each(['unknown', 'uninstalled'])('the token of an %s device is deleted', async (name) => {
  const { recipient } = await createPendingTrade()
  await registerDevice(recipient)
  await registerDevice(recipient, `ExponentPushToken[${name}]`)
  await runProposalJobs()
  await runJob('check_push_receipts')
  expect(await server.deps.pushDevices.listDevices(recipient.id)).toMatchObject([{ token: TOKEN }])
})

test('a new match is announced once', async () => {
  await registerDevice(await createTrader({ wants: [VENUSAUR] }))
  await createTrader({ displayName: 'Ana', offers: [VENUSAUR] })
  await runJob('announce_new_matches')
  server.clock.advanceBy(DAY_MS)
  await runJob('announce_new_matches')
  expect(pushService.messages).toMatchObject([{ body: 'Ana offers Venusaur.', data: { screen: 'matches' } }])
})

test('a further match is announced only after 12 hours', async () => {
  await registerDevice(await createTrader({ wants: [VENUSAUR] }))
  await createTrader({ offers: [VENUSAUR] })
  await runJob('announce_new_matches')
  server.clock.advanceBy(HOUR_MS)
  await createTrader({ offers: [VENUSAUR] })

  await runJob('announce_new_matches')
  expect(pushService.messages).toHaveLength(1)
  server.clock.advanceBy(11 * HOUR_MS)
  await runJob('announce_new_matches')
  expect(pushService.messages).toHaveLength(2)
})
