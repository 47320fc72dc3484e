import { useDeferredValue } from 'react'
import { getCardHeight, Row, spacing, useCardColumnCount, useCardWidth, type CardFaceProps } from '../../ui/index.ts'
import { PrintingFace } from '../cards/PrintingFace.tsx'

const COLUMN_COUNT = 5
const NO_CARD_IDS: string[] = []

interface KeyCardsProps extends Pick<CardFaceProps, 'onPress' | 'accessibilityHint'> {
  cardIds: string[]
  /** The screen width that is outside the row. */
  inset?: number
  gap?: number
}

/** The faces follow their panel in an interruptible render. Until then, their space is reserved and blank. */
export function KeyCards({ cardIds, inset, gap = spacing.sm, ...faceProps }: KeyCardsProps) {
  const columnCount = useCardColumnCount(COLUMN_COUNT)
  const width = useCardWidth(columnCount, { inset, gap })
  const renderedCardIds = useDeferredValue(cardIds, NO_CARD_IDS)
  const rowCount = Math.ceil(cardIds.length / columnCount)
  const height = Math.max(0, rowCount * (getCardHeight(width) + gap) - gap)
  return (
    <Row wrap gap={gap} style={{ height, opacity: renderedCardIds === cardIds ? 1 : 0 }}>
      {renderedCardIds.map((cardId, index) => (
        <PrintingFace key={index} size="small" width={width} cardId={cardId} {...faceProps} />
      ))}
    </Row>
  )
}
