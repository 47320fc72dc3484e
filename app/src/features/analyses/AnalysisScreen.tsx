import { isAnalysisPending } from '@deck/contract/analyses'
import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { isTransientError } from '../../services/api-error.ts'
import { BackHeader, ErrorPanel, Screen, UnreachableState } from '../../ui/index.ts'
import { RequestErrorBanner } from '../errors/RequestErrorBanner.tsx'
import { AnalysisSkeleton } from './AnalysisSkeleton.tsx'
import { ResultScreen } from './result/ResultScreen.tsx'
import { FailedAnalysis } from './run/FailedAnalysis.tsx'
import { RunProgress } from './run/RunProgress.tsx'
import { useAnalysis } from './use-analysis.ts'

/** Shows the progress, the failure or the result of the analysis with `id`. */
export function AnalysisScreen({ id }: { id: string }) {
  const { t } = useTranslation('analyses')
  const getErrorMessage = useErrorMessage()
  const { analysis, error, refetch } = useAnalysis(id)
  if (analysis?.result) return <ResultScreen analysis={analysis} result={analysis.result} />

  const canRetry = isTransientError(error)
  return (
    <Screen
      header={<BackHeader title={analysis?.deckName ?? t('title')} />}
      banner={canRetry && <RequestErrorBanner error={error} onRetry={refetch} />}
    >
      {!analysis && !error && <AnalysisSkeleton />}
      {!analysis && canRetry && <UnreachableState />}
      {error && !canRetry && <ErrorPanel message={getErrorMessage(error)} />}
      {analysis?.status === 'failed' && <FailedAnalysis key={id} analysis={analysis} />}
      {analysis && isAnalysisPending(analysis) && <RunProgress analysis={analysis} />}
    </Screen>
  )
}
