import { countCards, sortEntriesForDisplay, type DeckEntry } from '@deck/domain/decks'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import RadarIcon from 'lucide-react-native/icons/radar'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Column,
  HeroPanel,
  Icon,
  MIN_TARGET_SIZE,
  PressableScale,
  Row,
  spacing,
  Tag,
  Text,
  useIsLargeText,
} from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import type { Deck } from '../../decks/use-decks.ts'
import type { useRadar } from '../trade-queries.ts'
import { RadarDial } from './RadarDial.tsx'

interface RadarHeroProps {
  deck: Deck
  /** Null while the collection is empty. */
  missingCards: DeckEntry[] | null
  radarQuery: ReturnType<typeof useRadar>
  onChooseDeck(): void
}

export function RadarHero({ deck, missingCards, radarQuery, onChooseDeck }: RadarHeroProps) {
  const { t } = useTranslation('trades')
  const catalogue = useCatalogue()
  const isLargeText = useIsLargeText()
  const cardCount = countCards(deck.cards)
  const missingCount = countCards(missingCards ?? [])
  const offeredCards = radarQuery.data?.filter(({ playerCount }) => playerCount > 0) ?? []
  const offeredEntries = missingCards?.filter((entry) => offeredCards.some(({ cardId }) => cardId === entry.cardId))
  const offeredCount = countCards(offeredEntries ?? [])
  const deckCards = sortEntriesForDisplay(deck.cards, catalogue).map(({ cardId }) => catalogue.findCard(cardId))

  return (
    <HeroPanel style={styles.panel}>
      <Row>
        <Column grow gap={spacing.sm}>
          <PressableScale accessibilityHint={t('radar.chooseDeck')} style={styles.deckButton} onPress={onChooseDeck}>
            <Text variant="row" numberOfLines={2} style={styles.deckName}>
              {deck.name}
            </Text>
            <Icon icon={ChevronDown} size={16} color="text" />
          </PressableScale>
          <Column style={styles.count}>
            <Row gap={spacing.xs} align="baseline">
              <Text variant="figure40">{missingCards ? cardCount - missingCount : '?'}</Text>
              <Text variant="figure24" color="text3">
                {t('radar.total', { cardCount })}
              </Text>
            </Row>
            <Text color="text2">{t('radar.cardsOwned')}</Text>
          </Column>
          {missingCards?.length === 0 && <Tag tone="good" icon={Check} label={t('radar.nothingMissing')} />}
          {missingCount > 0 && radarQuery.data && (
            <Tag
              tone={offeredCount > 0 ? 'good' : 'neutral'}
              icon={RadarIcon}
              label={t('radar.onOffer', { offeredCount, missingCount })}
            />
          )}
        </Column>
        {!isLargeText && (
          <RadarDial
            centerCard={deckCards.find((card) => card?.isEx) ?? deckCards[0]}
            traders={offeredCards.flatMap(({ traders }) => traders)}
            refreshedAt={radarQuery.dataUpdatedAt}
          />
        )}
      </Row>
    </HeroPanel>
  )
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
  deckButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: MIN_TARGET_SIZE },
  deckName: { flexShrink: 1 },
  count: { marginTop: -spacing.sm },
})
