import type { Card } from '@deck/domain/cards'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import type { TranslateTerm } from '../../i18n/index.ts'
import { NEUTRAL_GROUND_STYLES } from '../art/artwork.ts'
import { getCardArtwork } from '../art/card-artwork.ts'
import { Drawing } from '../art/Drawing.tsx'
import { findExStyle, getFaceColors } from './face-colors.ts'
import { listCardTypes } from './face-content.ts'
import type { FaceLayout } from './face-layout.ts'
import { FaceText } from './FaceText.tsx'

/** Slightly above centre, which moves the emblem clear of the top tabs. */
const ART_VIEW_BOX = '-57 -60 114 114'

interface FaceArtProps {
  card: Card | undefined
  layout: FaceLayout
  copies: number
  missingCount: number
  isMuted: boolean
  artworkUrl?: string
  t: TranslateTerm
}

function CardTabs({ card, layout, copies, t }: FaceArtProps & { card: Card }) {
  const { size, styles, getTypeTab } = layout
  const exStyle = findExStyle(card)
  // A small face has no room for both the full label and the copies tab.
  const megaLabelKey = size === 'small' && copies > 0 ? 'face.mega' : 'face.megaEx'
  return (
    <>
      <Drawing {...getTypeTab(listCardTypes(card))} style={styles.typeTab} />
      {card.type === 'pokemon' && (
        <FaceText style={[styles.hpTab, getFaceColors(card).plate]}>
          {size !== 'small' && <FaceText style={styles.hpUnit}>{`${t('face.hp')} `}</FaceText>}
          {card.hp}
        </FaceText>
      )}
      {exStyle && (
        <View style={[styles.exTab, exStyle]}>
          <FaceText style={styles.exLabel}>{t(card.isMega ? megaLabelKey : 'face.ex')}</FaceText>
        </View>
      )}
    </>
  )
}

/** The upper part of a face. An `artworkUrl` image covers the emblem once it has loaded. */
export function FaceArt(props: FaceArtProps) {
  const { card, layout, copies, missingCount, isMuted, artworkUrl, t } = props
  const { styles } = layout
  const { groundStyle, layers } = getCardArtwork(card)
  const pictureStyle = isMuted ? styles.mutedEmblem : StyleSheet.absoluteFill
  const isOnPaper = card?.type === 'trainer' && !isMuted
  return (
    <View style={[styles.art, isMuted ? NEUTRAL_GROUND_STYLES.missing : groundStyle]}>
      <Drawing viewBox={ART_VIEW_BOX} layers={layers} style={pictureStyle} />
      {artworkUrl ? (
        <Image source={artworkUrl} recyclingKey={artworkUrl} contentPosition="top" alt="" style={pictureStyle} />
      ) : null}
      {card && <CardTabs {...props} card={card} />}
      {missingCount > 0 && <FaceText style={styles.missingTag}>{t('face.need', missingCount)}</FaceText>}
      {copies > 0 && (
        <FaceText style={[styles.copiesTab, isOnPaper && styles.copiesTabOnPaper]}>{t('face.copies', copies)}</FaceText>
      )}
    </View>
  )
}
