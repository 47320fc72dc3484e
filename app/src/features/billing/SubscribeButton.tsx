import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { ApiError, isTransientError } from '../../services/api-error.ts'
import { Button, ErrorPanel, Notice } from '../../ui/index.ts'
import { useMonthlyPrice, usePurchasePro, type BillingAccount } from './billing-queries.ts'

export function SubscribeButton(account: BillingAccount) {
  const { t } = useTranslation('billing', { keyPrefix: 'paywall' })
  const getErrorMessage = useErrorMessage()
  const price = useMonthlyPrice(account.billing)
  const purchase = usePurchasePro(account)

  function describePurchaseError(error: Error): string {
    if (!(error instanceof ApiError)) return t('purchaseFailed')
    return isTransientError(error) ? t('verificationPending') : getErrorMessage(error)
  }

  if (price.isLoadingError) return <ErrorPanel message={t('storeUnreachable')} onRetry={() => price.refetch()} />
  return (
    <>
      {purchase.error && <ErrorPanel message={describePurchaseError(purchase.error)} />}
      {purchase.data === 'pending' && <Notice message={t('paymentPending')} />}
      <Button
        label={price.data ? t('subscribeFor', { price: price.data }) : t('subscribe')}
        loading={price.isPending || purchase.isPending}
        onPress={() => purchase.mutate()}
      />
    </>
  )
}
