import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { isTransientError } from '../../services/api-error.ts'
import { RetryBanner } from '../../ui/index.ts'
import { useDeckActions, useDeckState } from './use-decks.ts'

export function DeckSyncBanner() {
  const { t } = useTranslation('decks')
  const getErrorMessage = useErrorMessage()
  const { syncData } = useDeckActions()
  const syncError = useDeckState((state) => state.syncError)
  if (!syncError) return null
  const message = isTransientError(syncError) ? t('sync.unreachable') : getErrorMessage(syncError)
  return <RetryBanner message={message} onRetry={syncData} />
}
