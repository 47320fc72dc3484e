import { createDevPurchase } from '@deck/dev/dev-purchase'
import { createDevPurchaseVerifier } from '@deck/dev/dev-purchase-verifier'
import { expect, test } from '@jest/globals'
import { createTestClock, useTestServer } from '../support/test-server.ts'
import { hasPro, verifyPurchase } from './billing-requests.ts'

const clock = createTestClock()
const server = useTestServer(() => ({ clock, purchaseVerifiers: [createDevPurchaseVerifier(clock)] }))

async function createSubscriber() {
  const player = await server.createPlayer()
  await verifyPurchase(player, createDevPurchase(player.id, 'active'))
  return player
}

test('a verified purchase grants Pro', async () => {
  expect(await hasPro(await createSubscriber())).toBe(true)
})

test('Pro ends when the store reports the subscription as expired', async () => {
  const player = await createSubscriber()
  await verifyPurchase(player, createDevPurchase(player.id, 'expired'))
  expect(await hasPro(player)).toBe(false)
})

test('restoring an older expired purchase keeps the active one', async () => {
  const player = await createSubscriber()
  await verifyPurchase(player, createDevPurchase('older-purchase', 'expired'))
  expect(await hasPro(player)).toBe(true)
})

test('a purchase that the store does not confirm changes nothing', async () => {
  const player = await createSubscriber()
  expect((await verifyPurchase(player, { store: 'dev', purchaseToken: 'invalid' })).body.code).toBe('purchase_invalid')
  expect(await hasPro(player)).toBe(true)
})

test('one purchase serves one account, also under simultaneous requests', async () => {
  const players = [await server.createPlayer(), await server.createPlayer()]
  const purchase = createDevPurchase('shared-purchase', 'active')
  const replies = await Promise.all(players.map((player) => verifyPurchase(player, purchase)))
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
  expect((await Promise.all(players.map(hasPro))).sort()).toEqual([false, true])
})
