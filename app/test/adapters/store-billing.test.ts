import { PRO_PRODUCT_ID } from '@deck/contract/billing'
import { beforeEach, expect, jest, test } from '@jest/globals'
import * as Iap from 'expo-iap'
import { Platform } from 'react-native'
import { createStoreBilling } from '../../src/adapters/store-billing.ts'

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}))

const USER_ID = '00000000-0000-4000-8000-00000000000a'
const TRANSACTION = { productId: PRO_PRODUCT_ID, purchaseState: 'purchased', purchaseToken: 'token' }
const PURCHASE = { store: Platform.select({ ios: 'app-store', android: 'google-play' }), purchaseToken: 'token' }

const createPhase = (price) => ({
  billingPeriod: 'P1M',
  formattedPrice: `${price} €`,
  priceAmountMicros: String(price * 1e6),
})
const createOffer = (token, prices) => ({
  offerTokenAndroid: token,
  pricingPhasesAndroid: { pricingPhaseList: prices.map(createPhase) },
})
const OFFERS = {
  discount: createOffer('discount', [1, 4]),
  base: createOffer('base', [4]),
  trial: createOffer('trial', [0, 4]),
}

const mockAndroidProduct = (subscriptionOffers) =>
  Iap.fetchProducts.mockResolvedValue([{ platform: 'android', displayPrice: 'Free', subscriptionOffers }])

/** Makes the purchase sheet end with `event` on the listener that was registered through `addListener`. */
function mockPurchaseSheet(addListener, event) {
  Iap.requestPurchase.mockImplementation(async () => addListener.mock.lastCall[0](event))
}

let billing
beforeEach(() => {
  jest.clearAllMocks()
  Iap.fetchProducts.mockResolvedValue([{ platform: 'ios', displayPrice: '$3.99' }])
  Iap.getAvailablePurchases.mockResolvedValue([TRANSACTION])
  Iap.purchaseUpdatedListener.mockReturnValue({ remove() {} })
  Iap.purchaseErrorListener.mockReturnValue({ remove() {} })
  mockPurchaseSheet(Iap.purchaseUpdatedListener, TRANSACTION)
  billing = createStoreBilling()
})

test("the App Store's price is shown as formatted", async () => {
  expect(await billing.getMonthlyPrice()).toBe('$3.99')
})

test("Google Play's price is the recurring one, not the trial's", async () => {
  mockAndroidProduct([OFFERS.trial, OFFERS.base])
  expect(await billing.getMonthlyPrice()).toBe('4 €')
})

test.each([
  [['discount', 'base', 'trial'], 'trial'],
  [['discount', 'base'], 'base'],
])('among the Google Play offers %j, %s is bought', async (names, offerToken) => {
  mockAndroidProduct(names.map((name) => OFFERS[name]))
  await billing.purchasePro(USER_ID)
  expect(Iap.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers).toEqual([
    { sku: PRO_PRODUCT_ID, offerToken },
  ])
})

test('a purchase carries the user id', async () => {
  await billing.purchasePro(USER_ID)
  expect(Iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: USER_ID },
    google: { obfuscatedAccountId: USER_ID },
  })
})

test('a transaction is finished only by finishPurchase', async () => {
  const purchase = await billing.purchasePro(USER_ID)
  expect(Iap.finishTransaction).not.toHaveBeenCalled()
  await billing.finishPurchase(purchase)
  expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: TRANSACTION, isConsumable: false })
})

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', PURCHASE],
])('the store error %s gives %j', async (code, expected) => {
  mockPurchaseSheet(Iap.purchaseErrorListener, { code })
  expect(await billing.purchasePro(USER_ID)).toEqual(expected)
})

test('a declined payment rejects', async () => {
  mockPurchaseSheet(Iap.purchaseErrorListener, { code: 'billing-unavailable' })
  await expect(billing.purchasePro(USER_ID)).rejects.toMatchObject({ code: 'billing-unavailable' })
})

test('an unpaid transaction is pending', async () => {
  mockPurchaseSheet(Iap.purchaseUpdatedListener, { ...TRANSACTION, purchaseState: 'pending' })
  expect(await billing.purchasePro(USER_ID)).toBe('pending')
})

test('watchPurchases reports an existing purchase', async () => {
  expect(await new Promise((resolve) => billing.watchPurchases(resolve))).toEqual(PURCHASE)
})
