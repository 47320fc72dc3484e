import type { Card, Printing } from '@deck/domain/cards'
import { memo, use } from 'react'
import { View } from 'react-native'
import { getLocalizedName, useLanguage, useTerms, type TranslateTerm } from '../../i18n/index.ts'
import { PressableScale } from '../controls/PressableScale.tsx'
import { ArtworkUrlContext } from './artwork-url-context.ts'
import { CARD_WIDTHS, type CardFaceSize } from './card-metrics.ts'
import { findExStyle, getFaceColors } from './face-colors.ts'
import { listCardTypes } from './face-content.ts'
import { getFaceLayout } from './face-layout.ts'
import { FaceArt } from './FaceArt.tsx'
import { FacePlate } from './FacePlate.tsx'
import { RulesPlate } from './RulesPlate.tsx'

export interface CardFaceProps {
  /** Undefined for an id that is not in the catalogue. */
  card: Card | undefined
  printing?: Printing
  /** The id to show when `card` is undefined. */
  cardId?: string
  size: CardFaceSize
  /** Scales the whole face. Defaults to the nominal width of `size`. */
  width?: number
  copies?: number
  missingCount?: number
  /** Greys the art, as `missingCount` does, but adds no tag. */
  isMuted?: boolean
  accessibilityHint?: string
  onPress?: (printingId: string) => void
  onLongPress?: (printingId: string) => void
}

interface FaceSummary {
  card: Card | undefined
  name: string
  printingId: string
  copies: number
  missingCount: number
}

function formatFaceLabel({ card, name, printingId, copies, missingCount }: FaceSummary, t: TranslateTerm): string {
  const parts = [name]
  if (card) parts.push(...listCardTypes(card).map((type) => t(`types.${type}`)))
  if (card?.type === 'pokemon' && card.hp) parts.push(t('label.hp', card.hp))
  parts.push(printingId)
  if (copies > 0) parts.push(t('label.copies', copies))
  if (missingCount > 0) parts.push(t('face.need', missingCount))
  return parts.join(', ')
}

export const CardFace = memo(function CardFace({
  card,
  printing,
  cardId = '',
  size,
  width = CARD_WIDTHS[size],
  copies = 0,
  missingCount = 0,
  isMuted = false,
  accessibilityHint,
  onPress,
  onLongPress,
}: CardFaceProps) {
  const language = useLanguage()
  const t = useTerms('cards')
  const findArtworkUrl = use(ArtworkUrlContext)
  const exStyle = findExStyle(card)
  const layout = getFaceLayout(size, width, exStyle !== undefined)
  const printingId = printing?.id ?? card?.id ?? cardId
  const name = card ? getLocalizedName(card, language) : t('face.unknown')
  const label = formatFaceLabel({ card, name, printingId, copies, missingCount }, t)
  const frameStyle = [layout.styles.frame, exStyle ?? getFaceColors(card).frame]
  const Plate = size === 'large' ? RulesPlate : FacePlate

  const content = (
    <>
      <FaceArt
        card={card}
        layout={layout}
        copies={copies}
        missingCount={missingCount}
        isMuted={isMuted || missingCount > 0}
        artworkUrl={findArtworkUrl(printingId)}
        t={t}
      />
      <Plate card={card} name={name} printingId={printingId} rarity={printing?.rarity} layout={layout} t={t} />
    </>
  )

  if (onPress || onLongPress) {
    return (
      <PressableScale
        aria-label={label}
        accessibilityHint={accessibilityHint}
        style={frameStyle}
        onPress={onPress && (() => onPress(printingId))}
        onLongPress={onLongPress && (() => onLongPress(printingId))}
      >
        {content}
      </PressableScale>
    )
  }
  // A large face is a group, so that screen readers reach its rules text.
  const isGroup = size === 'large'
  return (
    <View accessible={!isGroup} role={isGroup ? 'group' : 'img'} aria-label={label} style={frameStyle}>
      {content}
    </View>
  )
})
