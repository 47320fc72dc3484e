import { useTranslation } from 'react-i18next'
import { BackHeader, EmptyState, Screen } from '../../../ui/index.ts'
import { RequestErrorBanner } from '../../errors/RequestErrorBanner.tsx'

interface NotStartedScreenProps {
  deckName: string
  error: unknown
  onRetry(): void
}

/** Shown when a request that precedes the analysis has failed. */
export function NotStartedScreen({ deckName, error, onRetry }: NotStartedScreenProps) {
  const { t } = useTranslation('analyses')
  return (
    <Screen header={<BackHeader title={deckName} />} banner={<RequestErrorBanner error={error} onRetry={onRetry} />}>
      <EmptyState title={t('start.notStartedTitle')} message={t('start.unreachable')} />
    </Screen>
  )
}
