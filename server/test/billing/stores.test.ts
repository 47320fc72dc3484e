import { randomUUID } from 'node:crypto'
import { PRO_PRODUCT_ID } from '@deck/contract/billing'
import { afterAll, describe, expect, test } from '@jest/globals'
import { createSubscriptionRecheckJob } from '../../src/features/billing/recheck-job.ts'
import { createTestClock, DAY_MS, MINUTE_MS, useTestServer } from '../support/test-server.ts'
import { hasPro, verifyPurchase } from './billing-requests.ts'
import { createFakeAppStore } from './fake-app-store.ts'
import { createFakeGooglePlay } from './fake-google-play.ts'

const APP_ID = 'com.example.decks'
const PERIOD_MS = 30 * DAY_MS

const clock = createTestClock()
const appStore = createFakeAppStore(clock, APP_ID)
const googlePlay = createFakeGooglePlay(clock, APP_ID)
const server = useTestServer(async () => ({
  clock,
  purchaseVerifiers: [await appStore.createVerifier(), await googlePlay.createVerifier()],
}))
afterAll(() => Promise.all([appStore.close(), googlePlay.close()]))

/** Records a new player's purchase at `fakeStore`, unknown to the server. Tests mutate `subscription`. */
async function buySubscription(fakeStore, overrides = {}) {
  const player = await server.createPlayer()
  const subscription = {
    id: randomUUID(),
    appId: APP_ID,
    productId: PRO_PRODUCT_ID,
    buyerId: player.id,
    state: 'active',
    expiryMs: clock.now().getTime() + PERIOD_MS,
    ...overrides,
  }
  fakeStore.subscriptions.set(subscription.id, subscription)
  const purchase = { store: fakeStore.store, purchaseToken: await fakeStore.createPurchaseToken(subscription) }
  return { player, subscription, purchase }
}

async function createSubscriber(fakeStore, overrides) {
  const subscriber = await buySubscription(fakeStore, overrides)
  expect((await verifyPurchase(subscriber.player, subscriber.purchase)).body.isPro).toBe(true)
  return subscriber
}

const sendNotification = ({ store }, { body, headers }) =>
  server.sendRequest('POST', `/subscriptions/notifications/${store}`, body, headers)
const notifyServer = async (fakeStore, subscription, claims) =>
  sendNotification(fakeStore, await fakeStore.createNotification(subscription, claims))
const runRecheckJob = () => createSubscriptionRecheckJob(server.deps).run()

describe.each([appStore, googlePlay])('$store', (fakeStore) => {
  test.each([
    ['active', true],
    ['trial', true],
    ['cancelled', true],
    ['gracePeriod', true],
    ['billingRetry', false],
    ['expired', false],
    ['refunded', false],
  ])('a subscription in state %s gives isPro = %j', async (state, isPro) => {
    const { player, purchase } = await buySubscription(fakeStore, { state })
    expect((await verifyPurchase(player, purchase)).body.isPro).toBe(isPro)
  })

  test.each([
    ['a forged receipt', { isForged: true }],
    ["another app's receipt", { appId: 'com.example.other' }],
    ["another product's receipt", { productId: 'other_product' }],
  ])('%s is refused', async (_description, overrides) => {
    const { player, purchase } = await buySubscription(fakeStore, overrides)
    expect((await verifyPurchase(player, purchase)).body.code).toBe('purchase_invalid')
    expect(await hasPro(player)).toBe(false)
  })

  test.each(['..', 'a.b.c', 'a/b?c', '\0'])('the malformed receipt %j is refused', async (purchaseToken) => {
    const { body } = await verifyPurchase(await server.createPlayer(), { store: fakeStore.store, purchaseToken })
    expect(body.code).toBe('purchase_invalid')
  })

  test("a player cannot claim the buyer's purchase, even first", async () => {
    const { purchase } = await buySubscription(fakeStore)
    const otherPlayer = await server.createPlayer()
    expect((await verifyPurchase(otherPlayer, purchase)).body.code).toBe('purchase_already_claimed')
    expect(await hasPro(otherPlayer)).toBe(false)
  })

  test('a new account can restore the purchase of a deleted one', async () => {
    const { player, purchase } = await createSubscriber(fakeStore)
    await player.sendRequest('DELETE', '/me')
    expect((await verifyPurchase(await server.createPlayer(), purchase)).body.isPro).toBe(true)
  })

  test('a notification grants Pro for a purchase that the app never sent', async () => {
    const { player, subscription } = await buySubscription(fakeStore)
    await notifyServer(fakeStore, subscription)
    expect(await hasPro(player)).toBe(true)
  })

  test('a renewal notification extends Pro', async () => {
    const { player, subscription } = await createSubscriber(fakeStore)
    subscription.expiryMs += PERIOD_MS
    await notifyServer(fakeStore, subscription)
    clock.advanceBy(PERIOD_MS + DAY_MS)
    expect(await hasPro(player)).toBe(true)
  })

  test('Pro ends at its expiry without a notification', async () => {
    const { player } = await createSubscriber(fakeStore)
    clock.advanceBy(PERIOD_MS)
    expect(await hasPro(player)).toBe(false)
  })

  test('a refund notification ends Pro', async () => {
    const { player, subscription } = await createSubscriber(fakeStore)
    subscription.state = 'refunded'
    await notifyServer(fakeStore, subscription)
    expect(await hasPro(player)).toBe(false)
  })

  test('an old receipt does not restore a refunded purchase', async () => {
    const { player, subscription, purchase } = await createSubscriber(fakeStore)
    subscription.state = 'refunded'
    expect((await verifyPurchase(player, purchase)).body.isPro).toBe(false)
  })

  test('an old notification does not restore a refunded purchase', async () => {
    const { player, subscription } = await createSubscriber(fakeStore)
    const oldNotification = await fakeStore.createNotification(subscription)
    subscription.state = 'refunded'
    await notifyServer(fakeStore, subscription)
    expect((await sendNotification(fakeStore, oldNotification)).status).toBe(200)
    expect(await hasPro(player)).toBe(false)
  })

  test('a forged notification is refused', async () => {
    const { subscription } = await buySubscription(fakeStore)
    expect((await notifyServer(fakeStore, { ...subscription, isForged: true })).status).toBe(401)
  })

  test('an empty notification is refused', async () => {
    expect((await sendNotification(fakeStore, { body: {} })).status).toBe(401)
  })

  test('an unavailable store leaves the last known status', async () => {
    const { player, subscription, purchase } = await createSubscriber(fakeStore)
    subscription.isUnavailable = true
    expect((await verifyPurchase(player, purchase)).body.code).toBe('store_unavailable')
    expect(await hasPro(player)).toBe(true)
  })

  test('a notification during an outage gets 503, so that the store resends it', async () => {
    const { subscription } = await buySubscription(fakeStore, { isUnavailable: true })
    expect((await notifyServer(fakeStore, subscription)).status).toBe(503)
  })

  test('the recheck job finds a renewal whose notification was lost', async () => {
    const { player, subscription } = await createSubscriber(fakeStore, { expiryMs: clock.now().getTime() + MINUTE_MS })
    subscription.expiryMs += PERIOD_MS
    clock.advanceBy(2 * MINUTE_MS)
    await runRecheckJob()
    expect(await hasPro(player)).toBe(true)
  })

  test('the recheck job finds a refund whose notification was lost', async () => {
    const { player, subscription } = await createSubscriber(fakeStore)
    subscription.state = 'refunded'
    clock.advanceBy(DAY_MS + MINUTE_MS)
    await runRecheckJob()
    expect(await hasPro(player)).toBe(false)
  })
})

test('a slow reply from before a refund does not overwrite it', async () => {
  const { player, subscription } = await createSubscriber(googlePlay)
  const staleSnapshot = {
    purchaseId: subscription.id,
    expiresAt: new Date(subscription.expiryMs),
    checkedAt: clock.now(),
  }
  clock.advanceBy(1000)
  subscription.state = 'refunded'
  await notifyServer(googlePlay, subscription)
  await server.deps.subscriptions.saveSnapshot({ ...staleSnapshot, store: googlePlay.store })
  expect(await hasPro(player)).toBe(false)
})

test("App Review's sandbox purchase grants Pro", async () => {
  const { player, purchase } = await buySubscription(appStore, { environment: 'Sandbox' })
  expect((await verifyPurchase(player, purchase)).body.isPro).toBe(true)
})

test('an App Store subscription moves to the account that bought it last', async () => {
  const { player, subscription } = await createSubscriber(appStore)
  const newBuyer = await server.createPlayer()
  subscription.buyerId = newBuyer.id.toUpperCase()
  await notifyServer(appStore, subscription)
  expect([await hasPro(player), await hasPro(newBuyer)]).toEqual([false, true])
})

test('a replaced Google Play token no longer grants Pro', async () => {
  const { player, subscription, purchase } = await createSubscriber(googlePlay)
  await createSubscriber(googlePlay, { linkedPurchaseToken: subscription.id })
  expect((await verifyPurchase(player, purchase)).body.isPro).toBe(false)
})

test('the server acknowledges a Google Play purchase', async () => {
  const { subscription } = await createSubscriber(googlePlay)
  expect(subscription.isAcknowledged).toBe(true)
})

test('an unpaid Google Play purchase grants no Pro and is not acknowledged', async () => {
  const { player, subscription, purchase } = await buySubscription(googlePlay, { state: 'pending' })
  await verifyPurchase(player, purchase)
  expect([await hasPro(player), subscription.isAcknowledged]).toEqual([false, undefined])
})

test.each([
  { email: 'other@example.com' },
  { email_verified: false },
  { aud: 'https://other.example.com' },
  { exp: 1 },
])('a Pub/Sub token with %j is refused', async (claims) => {
  const { subscription } = await buySubscription(googlePlay)
  expect((await notifyServer(googlePlay, subscription, claims)).status).toBe(401)
})
