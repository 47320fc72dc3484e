import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { isTransientError } from '../../services/api-error.ts'
import { RetryBanner } from '../../ui/index.ts'
import { useCollectionActions, useCollectionState } from './use-collection.ts'

export function CollectionSyncBanner() {
  const { t } = useTranslation('collection')
  const getErrorMessage = useErrorMessage()
  const { loadData, syncData } = useCollectionActions()
  const { status, syncError, revision } = useCollectionState((state) => state)

  if (status === 'unreadable')
    return <RetryBanner message={t('sync.unreadable')} onRetry={() => loadData().then(syncData)} />
  if (!syncError) return null
  const transientMessage = t(revision === null ? 'sync.downloadFailed' : 'sync.unreachable')
  return (
    <RetryBanner
      message={isTransientError(syncError) ? transientMessage : getErrorMessage(syncError)}
      onRetry={syncData}
    />
  )
}
