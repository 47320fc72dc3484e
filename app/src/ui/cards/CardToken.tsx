import type { Card } from '@deck/domain/cards'
import { memo } from 'react'
import { View } from 'react-native'
import { getCardArtwork } from '../art/card-artwork.ts'
import { Drawing } from '../art/Drawing.tsx'
import { getTileStyle } from '../art/tile-style.ts'

const TOKEN_VIEW_BOX = '-56 -56 112 112'

/** A card's emblem alone. Emblems are not unique, so show the card's name beside it. */
export const CardToken = memo(function CardToken({ card, size = 44 }: { card: Card | undefined; size?: number }) {
  const { groundStyle, layers } = getCardArtwork(card)
  return (
    <View aria-hidden style={[groundStyle, getTileStyle(size)]}>
      <Drawing viewBox={TOKEN_VIEW_BOX} layers={layers} />
    </View>
  )
})
