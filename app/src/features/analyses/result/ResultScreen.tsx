import type { Analysis, AnalysisResult } from '@deck/contract/analyses'
import History from 'lucide-react-native/icons/history'
import Share from 'lucide-react-native/icons/share'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import { BackHeader, Button, IconButton, Notice, Screen, Text } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useDeck } from '../../decks/use-decks.ts'
import { ScoreCardSheet } from '../../exchange/score-card/ScoreCardSheet.tsx'
import { useMeta } from '../../meta/use-meta.ts'
import { openAnalysisHistory, startAnalysis } from '../routes.ts'
import { useFindingLocale } from '../use-finding-locale.ts'
import { isSameDeck } from '../use-last-analysis.ts'
import { DeckLinks } from './DeckLinks.tsx'
import { FindingList } from './FindingList.tsx'
import { MatchupSection } from './MatchupSection.tsx'
import { RecommendationList } from './RecommendationList.tsx'
import { ResultHero } from './ResultHero.tsx'
import { SetupSection } from './SetupSection.tsx'
import { UsageCounter } from './UsageCounter.tsx'

/** The scroll offset at which the grade has left the screen, so that the header repeats it. */
const HERO_HIDDEN_OFFSET = 180

interface ResultProps {
  analysis: Analysis
  result: AnalysisResult
}

const ResultContent = memo(function ResultContent({ analysis, result }: ResultProps) {
  const { t } = useTranslation('analyses')
  const { formatList } = useFormat()
  const { getCardName } = useFindingLocale()
  const { sourceName } = useMeta()
  const catalogue = useCatalogue()
  const deck = useDeck(analysis.deckId)
  const unsimulatedNames = result.unsimulatedCardIds.map(getCardName)

  return (
    <>
      {deck && !isSameDeck(deck, analysis.deck, catalogue) && (
        <Notice tone="warn" message={t('result.deckEdited')}>
          <Button variant="text" label={t('result.analyseAgain')} onPress={() => startAnalysis(deck.id)} />
        </Notice>
      )}
      <ResultHero result={result} />
      {unsimulatedNames.length > 0 && (
        <Notice
          tone="warn"
          message={t('result.notSimulated', { count: unsimulatedNames.length, cards: formatList(unsimulatedNames) })}
        />
      )}
      <RecommendationList analysis={analysis} recommendations={result.recommendations} deck={deck} />
      <MatchupSection matchups={result.matchups} />
      {result.setup && <SetupSection setup={result.setup} />}
      <FindingList
        title={t('result.synergies')}
        findings={result.synergyFindings}
        fallbackTexts={result.synergies}
        emptyMessage={t('result.noSynergies')}
      />
      <FindingList
        title={t('result.weaknesses')}
        findings={result.weaknessFindings}
        fallbackTexts={result.weaknesses}
        emptyMessage={t('result.noWeaknesses')}
      />
      <DeckLinks analysis={analysis} />
      <Text variant="caption" color="text3" align="center">
        {t('result.credit', { count: result.gameCount, sourceName })}
      </Text>
    </>
  )
})

export function ResultScreen({ analysis, result }: ResultProps) {
  const { t } = useTranslation(['analyses', 'exchange'])
  const { formatPercent, formatRelativeTime } = useFormat()
  const [isHeroHidden, setIsHeroHidden] = useState(false)
  const [isSharing, setIsSharing] = useState(false)
  const { grade, score, winRate } = result
  const subtitle = isHeroHidden
    ? t('result.summary', { grade: t(`grades.${grade}`), score, winRate: formatPercent(winRate) })
    : t('result.analysedAt', { time: formatRelativeTime(analysis.createdAt) })

  return (
    <Screen
      header={
        <BackHeader title={analysis.deckName} subtitle={subtitle}>
          <UsageCounter />
          <IconButton icon={History} label={t('history.title')} onPress={() => openAnalysisHistory(analysis.deckId)} />
        </BackHeader>
      }
      footer={
        <Button
          variant="neutral"
          icon={Share}
          label={t('exchange:scoreCard.share')}
          onPress={() => setIsSharing(true)}
        />
      }
      onScroll={({ nativeEvent }) => setIsHeroHidden(nativeEvent.contentOffset.y > HERO_HIDDEN_OFFSET)}
    >
      <ResultContent analysis={analysis} result={result} />
      {isSharing && <ScoreCardSheet analysis={analysis} result={result} onClose={() => setIsSharing(false)} />}
    </Screen>
  )
}
