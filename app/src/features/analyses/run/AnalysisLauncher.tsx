import type { AnalysisOverview } from '@deck/contract/analyses'
import { Redirect } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../../i18n/index.ts'
import { hasRefusalCode, isTransientError } from '../../../services/api-error.ts'
import { BackHeader, ErrorPanel, Screen } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { getAnalysisPath } from '../routes.ts'
import { useAnalysis } from '../use-analysis.ts'
import type { IdentifiedDeck } from '../use-last-analysis.ts'
import { useQuotaStatus } from '../use-quota.ts'
import { findExistingAnalyses } from './find-existing-analyses.ts'
import { NotStartedScreen } from './NotStartedScreen.tsx'
import { RunOptions } from './RunOptions.tsx'
import { RunProgress } from './RunProgress.tsx'
import { useAllowedCopies } from './use-allowed-copies.ts'
import { useAnalysisRun } from './use-analysis-run.ts'

interface AnalysisLauncherProps {
  deck: IdentifiedDeck & { name: string }
  overview: AnalysisOverview
  isOwnedOnly: boolean
}

function PolledProgress({ id }: { id: string }) {
  return <RunProgress analysis={useAnalysis(id).analysis} />
}

/** Starts an analysis of `deck` on mount, unless the quota is used up or the same answer already exists. */
export function AnalysisLauncher({ deck, overview, isOwnedOnly }: AnalysisLauncherProps) {
  const { t } = useTranslation('analyses')
  const getErrorMessage = useErrorMessage()
  const quota = useQuotaStatus(overview.quota)
  const { pending, stored } = findExistingAnalyses(overview, { deck, isOwnedOnly }, useCatalogue())
  const { id: deckId, name: deckName, cards, energyTypes } = deck
  const allowedCopies = useAllowedCopies(isOwnedOnly)
  const run = useAnalysisRun({ deckId, deckName, deck: { cards, energyTypes }, allowedCopies })

  // Decided once, so that a later upgrade or quota reset never uses an analysis without a tap.
  const [startsOnMount] = useState(quota.remainingCount > 0 && !pending && !stored)
  const submitOnMount = useEffectEvent(run.submitRequest)
  useEffect(() => {
    if (startsOnMount) submitOnMount()
  }, [startsOnMount])

  if (run.analysis && run.canShowResult) return <Redirect href={getAnalysisPath(run.analysis.id)} />
  if (pending && run.status === 'idle') return <Redirect href={getAnalysisPath(pending.id)} />

  const header = <BackHeader title={deckName} />
  const isSubmitting = run.status === 'pending' || (run.status === 'idle' && startsOnMount)
  if (run.analysis || isSubmitting) {
    return <Screen header={header}>{run.analysis ? <PolledProgress id={run.analysis.id} /> : <RunProgress />}</Screen>
  }
  if (isTransientError(run.error) && !hasRefusalCode(run.error, 'analysis_queue_full')) {
    return <NotStartedScreen deckName={deckName} error={run.error} onRetry={run.submitRequest} />
  }
  if (run.error && quota.remainingCount > 0) {
    return (
      <Screen header={header}>
        <ErrorPanel title={t('failed.title')} message={getErrorMessage(run.error)} onRetry={run.submitRequest} />
      </Screen>
    )
  }
  return (
    <Screen header={header}>
      <RunOptions quota={quota} stored={stored} onRun={run.submitRequest} />
    </Screen>
  )
}
