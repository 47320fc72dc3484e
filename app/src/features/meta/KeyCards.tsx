import { CardFace, Row, useCardColumnCount, useCardWidth, type CardFaceProps } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

const COLUMN_COUNT = 5

interface KeyCardsProps extends Pick<CardFaceProps, 'onPress' | 'accessibilityHint'> {
  cardIds: string[]
  /** The screen width that is outside the row. */
  inset?: number
  gap?: number
}

export function KeyCards({ cardIds, inset, gap, ...faceProps }: KeyCardsProps) {
  const catalogue = useCatalogue()
  const width = useCardWidth(useCardColumnCount(COLUMN_COUNT), { inset, gap })
  return (
    <Row wrap gap={gap}>
      {cardIds.map((cardId) => (
        <CardFace
          key={cardId}
          size="small"
          width={width}
          cardId={cardId}
          card={catalogue.findCard(cardId)}
          printing={catalogue.findPrinting(cardId)}
          {...faceProps}
        />
      ))}
    </Row>
  )
}
