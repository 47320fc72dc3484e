import { sortEntriesForDisplay, type DeckEntry } from '@deck/domain/decks'
import { useDeferredValue } from 'react'
import { View } from 'react-native'
import { getCardHeight, radii, Row, useCardColumnCount, useCardWidth, useTheme } from '../../ui/index.ts'
import { PrintingFace } from '../cards/PrintingFace.tsx'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

const COLUMN_COUNT = 5

interface DeckCardGridProps {
  entries: DeckEntry[]
  /** The copies that the player lacks, by playable card. */
  missingEntries?: DeckEntry[]
  onPressCard?(cardId: string): void
  accessibilityHint?: string
}

/** A whole deck as small card faces. The first frame has empty slots, so that the faces do not delay it. */
export function DeckCardGrid({ entries, missingEntries, onPressCard, accessibilityHint }: DeckCardGridProps) {
  const catalogue = useCatalogue()
  const width = useCardWidth(useCardColumnCount(COLUMN_COUNT))
  const { colors } = useTheme()
  const areFacesMounted = useDeferredValue(true, false)
  if (!areFacesMounted) {
    const slotStyle = { width, height: getCardHeight(width), borderRadius: radii.tag, backgroundColor: colors.raised }
    return (
      <Row wrap>
        {entries.map(({ cardId }) => (
          <View key={cardId} style={slotStyle} />
        ))}
      </Row>
    )
  }
  return (
    <Row wrap>
      {sortEntriesForDisplay(entries, catalogue).map(({ cardId, count }) => (
        <PrintingFace
          key={cardId}
          size="small"
          width={width}
          cardId={cardId}

          copies={count}
          missingCount={missingEntries?.find((entry) => entry.cardId === catalogue.findCard(cardId)?.id)?.count}
          onPress={onPressCard}
          accessibilityHint={accessibilityHint}
        />
      ))}
    </Row>
  )
}
