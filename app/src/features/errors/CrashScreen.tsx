import { useTranslation } from 'react-i18next'
import { Button, EmptyState, Screen } from '../../ui/index.ts'

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('common')
  return (
    <Screen>
      <EmptyState title={t('errors.crashTitle')} message={t('errors.crashMessage')}>
        <Button label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  )
}
