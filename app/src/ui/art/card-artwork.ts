import type { Card } from '@deck/domain/cards'
import { memoizeByArguments } from '../../memoize-by-arguments.ts'
import { PLATE_TEXT_COLOR, type CardType } from '../theme/card-colors.ts'
import { NEUTRAL_GROUND_STYLES, type Artwork } from './artwork.ts'
import { drawEmblem } from './emblem.ts'
import { drawConcentricPolygons } from './geometry.ts'
import { drawMosaic } from './mosaic.ts'

const UNKNOWN_CARD_ARTWORK: Artwork = {
  groundStyle: NEUTRAL_GROUND_STYLES.missing,
  layers: [
    { path: drawConcentricPolygons(4, [12, 28, 36]), color: PLATE_TEXT_COLOR, opacity: 0.35, fillRule: 'evenodd' },
  ],
}

const getEmblem = memoizeByArguments(drawEmblem)
const getMosaic = memoizeByArguments(drawMosaic)

export function getCardType(card: Card): CardType {
  return card.trainerKind ?? card.energyType ?? 'colorless'
}

/** Returns the card's artwork, memoised by name and type, or a neutral one for a card outside the catalogue. */
export function getCardArtwork(card: Card | undefined): Artwork {
  if (!card) return UNKNOWN_CARD_ARTWORK
  return card.trainerKind
    ? getMosaic(card.name, card.trainerKind)
    : getEmblem(card.name, card.energyType ?? 'colorless')
}
