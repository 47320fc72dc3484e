import type { Analysis, AnalysisResult } from '@deck/contract/analyses'
import { applyDeckEdit, formatReasons, isKnownFinding, type DeckEdit } from '@deck/domain/analyses'
import type { Catalogue } from '@deck/domain/cards'
import { findDeckProblems, type DeckList } from '@deck/domain/decks'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Column, Panel, Section, spacing } from '../../../ui/index.ts'
import { CardDetailSheet } from '../../cards/CardDetailSheet.tsx'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { openBuilderWithSwap } from '../../decks/builder-route.ts'
import { useFindingLocale } from '../use-finding-locale.ts'
import { isSameDeck, type IdentifiedDeck } from '../use-last-analysis.ts'
import { FindingRow } from './FindingList.tsx'
import { OwnedOnlyOption } from './OwnedOnlyOption.tsx'
import { SwapDetails } from './SwapDetails.tsx'

interface RecommendationListProps {
  analysis: Analysis
  recommendations: AnalysisResult['recommendations']
  /** The deck as it is now. Undefined when it has been deleted. */
  deck: IdentifiedDeck | undefined
}

function canApplyEdit(deck: DeckList, edit: DeckEdit, catalogue: Catalogue): boolean {
  const editedDeck = applyDeckEdit(deck, edit, catalogue)
  if (!editedDeck) return false
  return findDeckProblems(editedDeck, catalogue).length === 0 && !isSameDeck(deck, editedDeck, catalogue)
}

export function RecommendationList({ analysis, recommendations, deck }: RecommendationListProps) {
  const { t } = useTranslation('analyses')
  const catalogue = useCatalogue()
  const locale = useFindingLocale()
  const [detailCardId, setDetailCardId] = useState<string | null>(null)
  const hasPlayTips = recommendations.some(({ kind }) => kind === 'play_tip')

  function createApplyHandler(edit: DeckEdit) {
    if (!deck || !canApplyEdit(deck, edit, catalogue)) return undefined
    return () => openBuilderWithSwap(deck.id, edit)
  }

  return (
    <Section
      title={t(hasPlayTips ? 'swaps.titleWithTips' : 'swaps.title')}
      caption={t('swaps.found', { count: recommendations.length })}
    >
      <Column gap={spacing.sm}>
        {recommendations.map((recommendation, index) => (
          <Panel key={index} testID="recommendation">
            {recommendation.kind === 'play_tip' ? (
              <Column gap={spacing.md}>
                {recommendation.reasons.map((reason, reasonIndex) => (
                  <FindingRow key={reasonIndex} finding={reason} fallbackText={recommendation.text} />
                ))}
              </Column>
            ) : (
              <SwapDetails
                swap={recommendation}
                analysedCards={analysis.deck.cards}
                reason={
                  recommendation.reasons.every(isKnownFinding)
                    ? formatReasons(recommendation, locale)
                    : recommendation.text
                }
                isPrimary={index === 0}
                onApply={createApplyHandler(recommendation)}
                onPressCard={setDetailCardId}
              />
            )}
          </Panel>
        ))}
      </Column>
      <OwnedOnlyOption deckId={deck?.id} isOwnedOnly={analysis.isOwnedOnly} />
      <CardDetailSheet cardId={detailCardId} onClose={() => setDetailCardId(null)} />
    </Section>
  )
}
