import type { Card } from '@deck/domain/cards'
import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'
import type { TFunction } from 'i18next'
import { StyleSheet, View } from 'react-native'
import { getCardArtwork } from '../art/card-artwork.ts'
import { Drawing } from '../art/Drawing.tsx'
import { DiagonalGradient } from '../layout/DiagonalGradient.tsx'
import { MISSING_GRADIENT } from '../theme/card-colors.ts'
import { PipStrip } from './EnergyPip.tsx'
import { findExGradient, getFaceColors, listCardTypes } from './face-content.ts'
import type { FaceLayout } from './face-layout.ts'
import { FaceText } from './FaceText.tsx'

/** Slightly above centre, which moves the emblem clear of the top tabs. */
const ART_VIEW_BOX = '-57 -60 114 114'

interface FaceArtProps {
  card: Card | undefined
  layout: FaceLayout
  copies: number
  missingCount: number
  artworkUrl?: string
  t: TFunction<'cards'>
}

function CardTabs({ card, layout, copies, t }: FaceArtProps & { card: Card }) {
  const { size, styles, typePipSize } = layout
  const plateStyle = { backgroundColor: getFaceColors(card).plate }
  const exGradient = findExGradient(card)
  // A small face has no room for both the full label and the copies tab.
  const megaLabelKey = size === 'small' && copies > 0 ? 'face.mega' : 'face.megaEx'
  return (
    <>
      <View style={[styles.typeTab, plateStyle]}>
        <PipStrip types={listCardTypes(card)} size={typePipSize} />
      </View>
      {card.type === 'pokemon' && (
        <FaceText style={[styles.hpTab, plateStyle]}>
          {size !== 'small' && <FaceText style={styles.hpUnit}>{t('face.hp')} </FaceText>}
          {card.hp}
        </FaceText>
      )}
      {exGradient && (
        <DiagonalGradient colors={exGradient} style={styles.exTab}>
          <FaceText style={styles.exLabel}>{t(card.isMega ? megaLabelKey : 'face.ex')}</FaceText>
        </DiagonalGradient>
      )}
    </>
  )
}

/** The upper part of a face. An `artworkUrl` image covers the emblem once it has loaded. */
export function FaceArt(props: FaceArtProps) {
  const { card, layout, copies, missingCount, artworkUrl, t } = props
  const { styles } = layout
  const { ground, layers } = getCardArtwork(card)
  const isMissing = missingCount > 0
  const pictureStyle = isMissing ? styles.missingEmblem : StyleSheet.absoluteFill
  const isOnPaper = card?.type === 'trainer' && !isMissing
  return (
    <LinearGradient colors={isMissing ? MISSING_GRADIENT : ground} style={styles.art}>
      <Drawing viewBox={ART_VIEW_BOX} layers={layers} style={pictureStyle} />
      {artworkUrl ? (
        <Image source={artworkUrl} recyclingKey={artworkUrl} contentPosition="top" alt="" style={pictureStyle} />
      ) : null}
      {card && <CardTabs {...props} card={card} />}
      {isMissing && <FaceText style={styles.missingTag}>{t('face.need', { count: missingCount })}</FaceText>}
      {copies > 0 && (
        <FaceText style={[styles.copiesTab, isOnPaper && styles.copiesTabOnPaper]}>
          {t('face.copies', { count: copies })}
        </FaceText>
      )}
    </LinearGradient>
  )
}
