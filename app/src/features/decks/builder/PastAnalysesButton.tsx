import History from 'lucide-react-native/icons/history'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../../ui/index.ts'
import { openAnalysisHistory } from '../../analyses/routes.ts'
import { useAnalysisOverview } from '../../analyses/use-analysis-overview.ts'
import { useBuilderState } from './builder-store.ts'

/** Renders nothing until the deck has been analysed. */
export function PastAnalysesButton() {
  const { t } = useTranslation('decks')
  const deckId = useBuilderState((state) => state.deckId)
  const { overview } = useAnalysisOverview({ refetchOnMount: false })
  if (!overview?.latest.some((analysis) => analysis.deckId === deckId)) return null
  return <IconButton icon={History} label={t('builder.pastAnalyses')} onPress={() => openAnalysisHistory(deckId)} />
}
