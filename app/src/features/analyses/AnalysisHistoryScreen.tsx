import type { AnalysisSummary } from '@deck/contract/analyses'
import { router } from 'expo-router'
import LoaderCircle from 'lucide-react-native/icons/loader-circle'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n/index.ts'
import {
  BackHeader,
  Button,
  EmptyState,
  GradeBadge,
  ListPanel,
  ListRow,
  radii,
  Screen,
  Skeleton,
  Tag,
  UnreachableState,
} from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { useDeck } from '../decks/use-decks.ts'
import { RequestErrorBanner } from '../errors/RequestErrorBanner.tsx'
import { getAnalysisPath } from './routes.ts'
import { useAnalysisHistory } from './use-analysis.ts'
import { isSameDeck } from './use-last-analysis.ts'
import { useStartAnalysis } from './use-start-analysis.ts'

/** Returns null unless both analyses used one engine and one set of data, so that the change comes from the deck. */
function getWinRateChange({ headline }: AnalysisSummary, previous: AnalysisSummary | undefined): number | null {
  if (!headline || !previous?.headline) return null
  const { winRate, engineVersion, dataVersion } = previous.headline
  const isComparable = headline.engineVersion === engineVersion && headline.dataVersion === dataVersion
  return isComparable ? headline.winRate - winRate : null
}

interface HistoryRowProps {
  analysis: AnalysisSummary
  /** In percentage points, since the previous analysis. */
  winRateChange: number | null
  isCurrentList: boolean
}

function HistoryRow({ analysis, winRateChange, isCurrentList }: HistoryRowProps) {
  const { t } = useTranslation('analyses')
  const { formatDateTime, formatPercent, formatSigned } = useFormat()
  const { id, status, headline, createdAt } = analysis
  const time = formatDateTime(createdAt)
  const rowProps = {
    subtitle: winRateChange ? t('history.change', { points: formatSigned(winRateChange), time }) : time,
    chevron: true,
    onPress: () => router.push(getAnalysisPath(id)),
  }

  if (status === 'failed') return <ListRow {...rowProps} icon={TriangleAlert} title={t('failed.title')} />
  if (!headline) return <ListRow {...rowProps} icon={LoaderCircle} title={t('run.title')} />
  const { grade, score, winRate } = headline
  return (
    <ListRow
      {...rowProps}
      leading={<GradeBadge grade={grade} size={36} />}
      title={t('result.summary', { grade: t(`grades.${grade}`), score, winRate: formatPercent(winRate) })}
      trailing={isCurrentList && <Tag label={t('history.currentList')} tone="accent" />}
    />
  )
}

export function AnalysisHistoryScreen({ deckId }: { deckId: string }) {
  const { t } = useTranslation('analyses')
  const catalogue = useCatalogue()
  const deck = useDeck(deckId)
  const startAnalysis = useStartAnalysis()
  const { analyses, query: history } = useAnalysisHistory(deckId)

  return (
    <Screen
      header={<BackHeader title={t('history.title')} subtitle={deck?.name} />}
      banner={history.isError && <RequestErrorBanner error={history.error} onRetry={history.refetch} />}
    >
      {history.isPending && <Skeleton height={190} radius={radii.panel} />}
      {history.isError && analyses.length === 0 && <UnreachableState />}
      {history.isSuccess && analyses.length === 0 && (
        <EmptyState title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
          {deck && <Button label={t('analyse')} onPress={() => startAnalysis(deck.id)} />}
        </EmptyState>
      )}
      {analyses.length > 0 && (
        <ListPanel>
          {analyses.map((analysis, index) => (
            <HistoryRow
              key={analysis.id}
              analysis={analysis}
              winRateChange={getWinRateChange(analysis, analyses[index + 1])}
              isCurrentList={deck !== undefined && isSameDeck(deck, analysis.deck, catalogue)}
            />
          ))}
        </ListPanel>
      )}
      {history.hasNextPage && (
        <Button
          variant="neutral"
          label={t('history.showOlder')}
          loading={history.isFetchingNextPage}
          onPress={() => history.fetchNextPage()}
        />
      )}
    </Screen>
  )
}
