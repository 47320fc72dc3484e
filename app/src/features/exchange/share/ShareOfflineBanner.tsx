import { useTranslation } from 'react-i18next'
import { refreshIsOnline } from '../../../services/connectivity.ts'
import { RetryBanner } from '../../../ui/index.ts'

export function ShareOfflineBanner() {
  const { t } = useTranslation('exchange')
  return <RetryBanner inline message={t('share.offline')} onRetry={refreshIsOnline} />
}
