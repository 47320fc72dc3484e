import { countCards, DECK_SIZE, findDeckProblems } from '@deck/domain/decks'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ProgressSegments, Row, Text } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useBuilderState } from './builder-store.ts'
import { RuleStatus } from './RuleStatus.tsx'

/** The number of cards, and the first rule that the deck breaks. */
export function DeckCounter() {
  const { t } = useTranslation('decks')
  const content = useBuilderState((state) => state.content)
  const cardCount = countCards(content.cards)
  const countLabel = t('cardCount', { cardCount, deckSize: DECK_SIZE })
  const [problem] = findDeckProblems(content, useCatalogue())
  return (
    <>
      <Row justify="space-between">
        <Text variant="figure24" style={styles.counter}>
          {cardCount}
          <Text variant="figure18" color="text3">{` / ${DECK_SIZE}`}</Text>
        </Text>
        <RuleStatus problem={problem} />
      </Row>
      <ProgressSegments value={cardCount} total={DECK_SIZE} label={countLabel} highlightNext />
    </>
  )
}

const styles = StyleSheet.create({ counter: { flexShrink: 0 } })
