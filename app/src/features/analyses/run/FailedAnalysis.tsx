import type { Analysis } from '@deck/contract/analyses'
import { randomUUID } from 'expo-crypto'
import { Redirect } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../../i18n/index.ts'
import { ErrorPanel } from '../../../ui/index.ts'
import { getAnalysisPath } from '../routes.ts'
import { useCreateAnalysis } from '../use-analysis.ts'
import { RunProgress } from './RunProgress.tsx'
import { useAllowedCopies } from './use-allowed-copies.ts'

/** Its retry shows no ad, because the player has already watched one for this analysis. */
export function FailedAnalysis({ analysis: { deckId, deckName, deck, isOwnedOnly } }: { analysis: Analysis }) {
  const { t } = useTranslation('analyses')
  const getErrorMessage = useErrorMessage()
  const [retryId] = useState(() => randomUUID())
  const allowedCopies = useAllowedCopies(isOwnedOnly)
  const retry = useCreateAnalysis()

  if (retry.isSuccess) return <Redirect href={getAnalysisPath(retryId)} />
  if (retry.isPending) return <RunProgress />
  return (
    <ErrorPanel
      title={t('failed.title')}
      message={retry.error ? getErrorMessage(retry.error) : t('failed.message')}
      onRetry={() => retry.mutate({ id: retryId, deckId, deckName, deck, allowedCopies })}
    />
  )
}
