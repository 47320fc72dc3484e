import type { Card } from '@deck/domain/cards'
import { MISSING_GRADIENT, PLATE_TEXT_COLOR, type CardType } from '../theme/card-colors.ts'
import type { Artwork } from './artwork.ts'
import { drawEmblem } from './emblem.ts'
import { drawConcentricPolygons } from './geometry.ts'
import { drawMosaic } from './mosaic.ts'

const UNKNOWN_CARD_ARTWORK: Artwork = {
  ground: MISSING_GRADIENT,
  layers: [
    { path: drawConcentricPolygons(4, [12, 28, 36]), color: PLATE_TEXT_COLOR, opacity: 0.35, fillRule: 'evenodd' },
  ],
}

const artworkCache = new Map<string, Artwork>()

export function getCardType(card: Card): CardType {
  return card.trainerKind ?? card.energyType ?? 'colorless'
}

/** Returns the card's artwork, memoised by name and type, or a neutral one for a card outside the catalogue. */
export function getCardArtwork(card: Card | undefined): Artwork {
  if (!card) return UNKNOWN_CARD_ARTWORK
  const key = `${getCardType(card)} ${card.name}`
  let artwork = artworkCache.get(key)
  if (!artwork) {
    artwork = card.trainerKind
      ? drawMosaic(card.name, card.trainerKind)
      : drawEmblem(card.name, card.energyType ?? 'colorless')
    artworkCache.set(key, artwork)
  }
  return artwork
}
