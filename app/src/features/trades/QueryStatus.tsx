import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { isTransientError } from '../../services/api-error.ts'
import { useIsOnline } from '../../services/connectivity.ts'
import { Column, ErrorPanel, Skeleton, spacing, UnreachableState } from '../../ui/index.ts'
import { RequestErrorBanner } from '../errors/RequestErrorBanner.tsx'

const SKELETON_HEIGHT = 140

export type QueryState = Pick<UseQueryResult, 'error' | 'isPending' | 'dataUpdatedAt'> & { refetch(): Promise<unknown> }

interface QueryStatusProps {
  query: QueryState
  /** Whether the screen has something to show without the query's data. */
  hasOwnContent?: boolean
}

/** Renders a query's loading, offline or error state, above whatever data it already has. */
export function QueryStatus({ query: { error, isPending, dataUpdatedAt, refetch }, hasOwnContent }: QueryStatusProps) {
  const { t } = useTranslation('trades')
  const getErrorMessage = useErrorMessage()
  const isOnline = useIsOnline()

  if (!isOnline || isTransientError(error)) {
    return (
      <>
        <RequestErrorBanner
          error={error}
          inline
          message={dataUpdatedAt ? undefined : t('needsConnection')}
          lastUpdatedAt={dataUpdatedAt}
          onRetry={refetch}
        />
        {!dataUpdatedAt && !hasOwnContent && <UnreachableState />}
      </>
    )
  }
  if (error) return <ErrorPanel message={getErrorMessage(error)} />
  if (!isPending || hasOwnContent) return null
  return (
    <Column gap={spacing.sm}>
      <Skeleton height={SKELETON_HEIGHT} />
      <Skeleton height={SKELETON_HEIGHT} />
    </Column>
  )
}
