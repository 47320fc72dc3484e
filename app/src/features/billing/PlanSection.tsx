import type { Profile } from '@deck/contract/accounts'
import { router } from 'expo-router'
import CreditCard from 'lucide-react-native/icons/credit-card'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n/index.ts'
import { useServices } from '../../services/services.ts'
import { ListPanel, ListRow, Section } from '../../ui/index.ts'
import { useManageSubscription, useRestorePurchases, type BillingAccount } from './billing-queries.ts'

function ManageRow(account: BillingAccount) {
  const { t } = useTranslation('billing')
  const manage = useManageSubscription(account)
  return <ListRow icon={CreditCard} title={t('status.manage')} chevron onPress={() => manage.mutate()} />
}

function RestoreRow(account: BillingAccount) {
  const { t } = useTranslation('billing')
  const restore = useRestorePurchases(account)
  return <ListRow icon={RotateCcw} title={t('status.restore')} onPress={() => restore.mutate()} />
}

export function PlanSection({ profile: { id, isPro, proExpiresAt } }: { profile: Profile }) {
  const { t } = useTranslation('billing')
  const { formatDate } = useFormat()
  const { billing } = useServices()
  const StoreRow = isPro ? ManageRow : RestoreRow

  return (
    <Section title={t('status.title')}>
      <ListPanel>
        {isPro && proExpiresAt ? (
          <ListRow
            icon={Sparkles}
            title={t('status.pro')}
            subtitle={t('status.activeUntil', { date: formatDate(new Date(proExpiresAt)) })}
          />
        ) : (
          <ListRow
            icon={Sparkles}
            title={t('status.upgrade')}
            subtitle={t('status.free')}
            chevron
            onPress={() => router.push('/paywall')}
          />
        )}
        {billing && <StoreRow billing={billing} userId={id} />}
      </ListPanel>
    </Section>
  )
}
