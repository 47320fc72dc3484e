import type { Card, Printing } from '@deck/domain/cards'
import type { TFunction } from 'i18next'
import { memo, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useCardName } from '../../i18n/index.ts'
import { PressableScale } from '../controls/PressableScale.tsx'
import { DiagonalGradient } from '../layout/DiagonalGradient.tsx'
import { mixColors } from '../theme/mix-colors.ts'
import { ArtworkUrlContext } from './artwork-url-context.ts'
import { CARD_WIDTHS, type CardFaceSize } from './card-metrics.ts'
import { findExGradient, getFaceColors, listCardTypes } from './face-content.ts'
import { getFaceLayout } from './face-layout.ts'
import { FaceArt } from './FaceArt.tsx'
import { FacePlate } from './FacePlate.tsx'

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

function formatFaceLabel({ card, name, printingId, copies, missingCount }: FaceSummary, t: TFunction<'cards'>): string {
  const parts = [name]
  if (card) parts.push(...listCardTypes(card).map((type) => t(`types.${type}`)))
  if (card?.type === 'pokemon') parts.push(t('label.hp', { hp: card.hp }))
  parts.push(printingId)
  if (copies > 0) parts.push(t('label.copies', { count: copies }))
  if (missingCount > 0) parts.push(t('face.need', { count: missingCount }))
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
  accessibilityHint,
  onPress,
  onLongPress,
}: CardFaceProps) {
  const { t } = useTranslation('cards')
  const getCardName = useCardName()
  const findArtworkUrl = use(ArtworkUrlContext)
  const exGradient = findExGradient(card)
  const layout = getFaceLayout(size, width, exGradient !== undefined)
  const { styles } = layout
  const printingId = printing?.id ?? card?.id ?? cardId
  const name = card ? getCardName(card) : t('face.unknown')
  const label = formatFaceLabel({ card, name, printingId, copies, missingCount }, t)
  const { bright, plate } = getFaceColors(card)
  const frameStyle = [styles.frame, !exGradient && { backgroundColor: mixColors(plate, bright, 0.26) }]

  const content = (
    <>
      {exGradient && <DiagonalGradient colors={exGradient} style={styles.frameGradient} />}
      <FaceArt
        card={card}
        layout={layout}
        copies={copies}
        missingCount={missingCount}
        artworkUrl={findArtworkUrl(printingId)}
        t={t}
      />
      <FacePlate card={card} name={name} printingId={printingId} rarity={printing?.rarity} layout={layout} t={t} />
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
