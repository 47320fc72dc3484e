import { verifySubscription, type Purchase } from '@deck/contract/billing'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { ApiError } from '../../services/api-error.ts'
import { useApi } from '../../services/api.ts'
import type { Billing } from '../../services/billing.ts'
import { useServices } from '../../services/services.ts'
import { useSession } from '../../services/session.ts'
import { showToast } from '../../ui/index.ts'
import { useReplaceProfile } from '../accounts/profile-queries.ts'

/** A signed-in player on a device that has a store. */
export interface BillingAccount {
  billing: Billing
  userId: string
}

/** Returns a function that has the server verify `purchases`, and resolves to whether they leave the player with Pro. */
function useVerifyPurchases(billing: Billing | undefined) {
  const api = useApi()
  const queryClient = useQueryClient()
  const replaceProfile = useReplaceProfile()

  return async (purchases: Purchase[]) => {
    let isPro = false
    for (const purchase of purchases) {
      const profile = await api.call(verifySubscription, { body: purchase })
      await replaceProfile(profile)
      // Pro is already granted, and the store delivers an unfinished purchase again.
      await billing?.finishPurchase(purchase).catch(() => {})
      isPro = profile.isPro
    }
    // Other replies, such as the quota, depend on the plan.
    void queryClient.invalidateQueries()
    return isPro
  }
}

/** Verifies purchases that were interrupted, approved later or made outside the app. */
export function usePurchaseSync(): void {
  const { billing } = useServices()
  const { userId } = useSession()
  const verifyPurchases = useVerifyPurchases(billing)
  // A failure leaves the last known status. The next start and Restore both try again.
  const verifySilently = useEffectEvent((purchase: Purchase) => verifyPurchases([purchase]).catch(() => {}))
  useEffect(() => {
    if (userId) return billing?.watchPurchases((purchase) => verifySilently(purchase))
  }, [billing, userId])
}

function useBillingErrorToast() {
  const { t } = useTranslation('billing')
  const getErrorMessage = useErrorMessage()
  return (error: Error) =>
    showToast(error instanceof ApiError ? getErrorMessage(error) : t('paywall.storeUnreachable'), 'bad')
}

export function useMonthlyPrice(billing: Billing) {
  return useQuery({ queryKey: ['monthly-price'], queryFn: () => billing.getMonthlyPrice() })
}

export function usePurchasePro({ billing, userId }: BillingAccount) {
  const { t } = useTranslation('billing')
  const verifyPurchases = useVerifyPurchases(billing)
  return useMutation({
    async mutationFn() {
      const result = await billing.purchasePro(userId)
      if (result === 'pending' || result === 'cancelled') return result
      return (await verifyPurchases([result])) ? 'purchased' : 'inactive'
    },
    onSuccess(outcome) {
      if (outcome === 'purchased') showToast(t('paywall.purchased'), 'good')
      if (outcome === 'inactive') showToast(t('paywall.purchaseFailed'), 'bad')
    },
  })
}

export function useRestorePurchases({ billing, userId }: BillingAccount) {
  const { t } = useTranslation('billing')
  const verifyPurchases = useVerifyPurchases(billing)
  return useMutation({
    async mutationFn() {
      await billing.syncPurchases()
      return verifyPurchases(await billing.listPurchases(userId))
    },
    onSuccess: (isPro) =>
      isPro ? showToast(t('paywall.restored'), 'good') : showToast(t('paywall.nothingToRestore'), 'warn'),
    onError: useBillingErrorToast(),
  })
}

export function useManageSubscription({ billing, userId }: BillingAccount) {
  const verifyPurchases = useVerifyPurchases(billing)
  return useMutation({
    async mutationFn() {
      await billing.manageSubscription(userId)
      await verifyPurchases(await billing.listPurchases(userId))
    },
    onError: useBillingErrorToast(),
  })
}
