import { countCopies, sortEntriesForDisplay, type DeckEntry } from '@deck/domain/decks'
import { memo } from 'react'
import { ScrollView, View } from 'react-native'
import { useTerms } from '../../../i18n/index.ts'
import { createStyles, getCardHeight, radii, spacing, Text } from '../../../ui/index.ts'
import { PrintingFace } from '../../cards/PrintingFace.tsx'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useBuilderState } from './builder-store.ts'
import { useCardEdits } from './use-card-edits.ts'

const CARD_WIDTH = 65

const TrayCard = memo(function TrayCard({ cardId, count, isSwappedIn }: DeckEntry & { isSwappedIn: boolean }) {
  const t = useTerms('decks')
  const styles = useStyles()
  const { removeCard, openCardDetail } = useCardEdits()
  return (
    <View>
      <PrintingFace
        size="small"
        width={CARD_WIDTH}
        cardId={cardId}
        copies={count}
        onPress={removeCard}
        onLongPress={openCardDetail}
        accessibilityHint={t('builder.removeHint')}
      />
      {isSwappedIn && <View style={styles.swapMark} />}
    </View>
  )
})

/** The deck as one scrolling row, with the cards of a suggested swap first. */
export const TrayCards = memo(function TrayCards() {
  const t = useTerms('decks')
  const styles = useStyles()
  const catalogue = useCatalogue()
  const entries = useBuilderState((state) => state.content.cards)
  const swap = useBuilderState((state) => state.swap)

  if (entries.length === 0) {
    return (
      <View style={styles.placeholder}>
        <Text color="text3" align="center">
          {t('builder.emptyTray')}
        </Text>
      </View>
    )
  }

  const appliedChanges = swap?.isApplied ? swap.changes : []
  const isSwappedIn = (entry: DeckEntry) => appliedChanges.some(({ add }) => countCopies([entry], add, catalogue) > 0)
  const otherEntries = entries.filter((entry) => !isSwappedIn(entry))
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.cards}
    >
      {[...entries.filter(isSwappedIn), ...sortEntriesForDisplay(otherEntries, catalogue)].map((entry) => (
        <TrayCard key={entry.cardId} {...entry} isSwappedIn={isSwappedIn(entry)} />
      ))}
    </ScrollView>
  )
})

const useStyles = createStyles(({ colors }) => ({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  cards: { gap: 6, paddingHorizontal: spacing.lg },
  placeholder: {
    minHeight: getCardHeight(CARD_WIDTH),
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.line,
  },
  swapMark: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.tag,
    borderWidth: 3,
    borderColor: colors.good,
    pointerEvents: 'none',
  },
}))
