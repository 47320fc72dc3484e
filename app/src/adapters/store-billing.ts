import { APP_STORE, GOOGLE_PLAY, PRO_PRODUCT_ID, type Purchase } from '@deck/contract/billing'
import Constants from 'expo-constants'
import * as Iap from 'expo-iap'
import { Platform } from 'react-native'
import type { Billing, PurchaseResult } from '../services/billing.ts'

interface Plan {
  recurringPrice: string
  /** Google Play only. */
  offerToken?: string
}

const listPhases = (offer: Iap.SubscriptionOffer) => offer.pricingPhasesAndroid?.pricingPhaseList ?? []

/** Google Play lists only the offers that the player is eligible for. The App Store applies a trial by itself. */
function selectGooglePlayPlan(offers: Iap.SubscriptionOffer[]): Plan {
  const monthlyOffers = offers.filter((offer) => listPhases(offer).at(-1)?.billingPeriod === 'P1M')
  const freeTrial = monthlyOffers.find((offer) => listPhases(offer)[0]?.priceAmountMicros === '0')
  const offer = freeTrial ?? monthlyOffers.find((candidate) => listPhases(candidate).length === 1)
  const recurringPhase = offer && listPhases(offer).at(-1)
  if (!offer?.offerTokenAndroid || !recurringPhase) throw new Error(`${PRO_PRODUCT_ID} has no monthly base plan`)
  return { recurringPrice: recurringPhase.formattedPrice, offerToken: offer.offerTokenAndroid }
}

async function fetchPlan(): Promise<Plan> {
  const product = (await Iap.fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'subs' }))?.[0]
  if (!product) throw new Error(`The store has no subscription ${PRO_PRODUCT_ID}`)
  if (product.platform === 'android') return selectGooglePlayPlan(product.subscriptionOffers ?? [])
  return { recurringPrice: product.displayPrice }
}

/** Opens the store's purchase sheet. The library reports the outcome through events. */
async function requestSubscription(userId: string, { offerToken }: Plan): Promise<Iap.Purchase> {
  const request = {
    apple: { sku: PRO_PRODUCT_ID, appAccountToken: userId },
    google: {
      skus: [PRO_PRODUCT_ID],
      obfuscatedAccountId: userId,
      subscriptionOffers: offerToken ? [{ sku: PRO_PRODUCT_ID, offerToken }] : [],
    },
  }
  const listeners: { remove(): void }[] = []
  try {
    return await new Promise((resolve, reject) => {
      // For an existing subscriber, StoreKit repeats a transaction that the library would otherwise suppress.
      listeners.push(
        Iap.purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
        Iap.purchaseErrorListener(reject),
      )
      Iap.requestPurchase({ type: 'subs', request }).catch(reject)
    })
  } finally {
    for (const listener of listeners) listener.remove()
  }
}

/** Each store call is preceded by `initConnection`, which reuses an open connection and reopens a lost one. */
export function createStoreBilling(): Billing {
  const store = Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY
  const transactionsByToken = new Map<string, Iap.Purchase>()

  /** Returns a paid Pro `transaction` as a Purchase and keeps it for `finishPurchase`, or returns null. */
  function registerTransaction(transaction: Iap.Purchase): Purchase | null {
    const { productId, purchaseState, purchaseToken } = transaction
    if (productId !== PRO_PRODUCT_ID || purchaseState !== 'purchased' || !purchaseToken) return null
    transactionsByToken.set(purchaseToken, transaction)
    return { store, purchaseToken }
  }

  async function listPurchases(): Promise<Purchase[]> {
    await Iap.initConnection()
    return (await Iap.getAvailablePurchases()).flatMap((transaction) => registerTransaction(transaction) ?? [])
  }

  async function convertPurchaseError(error: { code?: Iap.ErrorCode }): Promise<PurchaseResult> {
    if (error.code === Iap.ErrorCode.UserCancelled) return 'cancelled'
    if (error.code === Iap.ErrorCode.DeferredPayment || error.code === Iap.ErrorCode.Pending) return 'pending'
    const [ownedPurchase] = error.code === Iap.ErrorCode.AlreadyOwned ? await listPurchases() : []
    if (!ownedPurchase) throw error
    return ownedPurchase
  }

  return {
    listPurchases,

    async getMonthlyPrice() {
      await Iap.initConnection()
      return (await fetchPlan()).recurringPrice
    },

    async purchasePro(userId) {
      await Iap.initConnection()
      return requestSubscription(userId, await fetchPlan()).then(
        (transaction) => registerTransaction(transaction) ?? 'pending',
        convertPurchaseError,
      )
    },

    async syncPurchases() {
      await Iap.initConnection()
      await Iap.restorePurchases()
    },

    watchPurchases(listener) {
      let isWatching = true
      const reportPurchase = (purchase: Purchase | null) => {
        if (purchase && isWatching) listener(purchase)
      }
      const subscription = Iap.purchaseUpdatedListener((transaction) =>
        reportPurchase(registerTransaction(transaction)),
      )
      // An unreachable store leaves the last known status.
      listPurchases().then(
        (purchases) => purchases.forEach(reportPurchase),
        () => {},
      )
      return () => {
        isWatching = false
        subscription.remove()
      }
    },

    async finishPurchase({ purchaseToken }) {
      const transaction = transactionsByToken.get(purchaseToken)
      transactionsByToken.delete(purchaseToken)
      if (transaction) await Iap.finishTransaction({ purchase: transaction, isConsumable: false })
    },

    async manageSubscription() {
      await Iap.initConnection()
      await Iap.deepLinkToSubscriptions({
        skuAndroid: PRO_PRODUCT_ID,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      })
    },
  }
}
