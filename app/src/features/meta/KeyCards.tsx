import { Row, spacing, useCardColumnCount, useCardWidth, type CardFaceProps } from '../../ui/index.ts'
import { PrintingFace } from '../cards/PrintingFace.tsx'

const COLUMN_COUNT = 5

interface KeyCardsProps extends Pick<CardFaceProps, 'onPress' | 'accessibilityHint'> {
  cardIds: string[]
  /** The screen width that is outside the row. */
  inset?: number
  gap?: number
}

export function KeyCards({ cardIds, inset, gap = spacing.sm, ...faceProps }: KeyCardsProps) {
  const width = useCardWidth(useCardColumnCount(COLUMN_COUNT), { inset, gap })
  return (
    <Row wrap gap={gap}>
      {cardIds.map((cardId, index) => (
        <PrintingFace key={index} size="small" width={width} cardId={cardId} {...faceProps} />
      ))}
    </Row>
  )
}
