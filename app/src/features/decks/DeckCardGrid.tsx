import { sortEntriesForDisplay, type DeckEntry } from '@deck/domain/decks'
import { CardFace, Row, useCardWidth } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

const COLUMN_COUNT = 5

interface DeckCardGridProps {
  entries: DeckEntry[]
  /** The copies that the player lacks, by playable card. */
  missingEntries?: DeckEntry[]
  onPressCard?(cardId: string): void
  accessibilityHint?: string
}

/** A whole deck as small card faces. */
export function DeckCardGrid({ entries, missingEntries, onPressCard, accessibilityHint }: DeckCardGridProps) {
  const catalogue = useCatalogue()
  const width = useCardWidth(COLUMN_COUNT)
  return (
    <Row wrap>
      {sortEntriesForDisplay(entries, catalogue).map(({ cardId, count }) => (
        <CardFace
          key={cardId}
          size="small"
          width={width}
          cardId={cardId}
          card={catalogue.findCard(cardId)}
          printing={catalogue.findPrinting(cardId)}
          copies={count}
          missingCount={missingEntries?.find((entry) => entry.cardId === catalogue.findCard(cardId)?.id)?.count}
          onPress={onPressCard}
          accessibilityHint={accessibilityHint}
        />
      ))}
    </Row>
  )
}
