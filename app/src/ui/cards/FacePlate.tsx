import type { Card, Rarity } from '@deck/domain/cards'
import { memo } from 'react'
import { View } from 'react-native'
import type { TranslateTerm } from '../../i18n/index.ts'
import { Drawing } from '../art/Drawing.tsx'
import { hasRaritySymbol } from '../art/rarity-symbols.ts'
import { getFaceColors } from './face-colors.ts'
import { findCategory, findStrongestAttack, formatDamage, getPrintedName, hasLongWord } from './face-content.ts'
import type { FaceLayout } from './face-layout.ts'
import { FaceText } from './FaceText.tsx'

export interface FacePlateProps {
  card: Card | undefined
  name: string
  printingId: string
  rarity?: Rarity
  layout: FaceLayout
  t: TranslateTerm
}

export function PlateName({ card, name, layout: { size, styles } }: Pick<FacePlateProps, 'card' | 'name' | 'layout'>) {
  const printedName = card ? getPrintedName(card, name) : name
  return (
    <FaceText numberOfLines={2} style={[styles.name, hasLongWord(printedName, size) && styles.longName]}>
      {printedName}
    </FaceText>
  )
}

/** The lower part of a small or medium face. */
export const FacePlate = memo(function FacePlate({ card, name, printingId, rarity, layout, t }: FacePlateProps) {
  const { size, styles, getPlateMarks } = layout
  const colors = getFaceColors(card)
  const isSmall = size === 'small'
  const attack = card && !isSmall ? findStrongestAttack(card) : undefined
  const category = card && findCategory(card, size, t)
  const { drawing, categoryStyle } = getPlateMarks(attack?.cost ?? [], rarity, printingId.length)
  return (
    <View style={[styles.plate, colors.plate, attack && styles.plateWithAttack]}>
      <PlateName card={card} name={name} layout={layout} />
      <Drawing {...drawing} style={styles.plateMarks} />
      {attack && <FaceText style={styles.summaryDamage}>{formatDamage(attack)}</FaceText>}
      {category ? (
        <FaceText numberOfLines={1} style={[styles.footerCategory, colors.brightText, categoryStyle]}>
          {category}
        </FaceText>
      ) : null}
      {/* A medium face has no room for a word here, and a promo's id already identifies it. */}
      {isSmall && rarity && !hasRaritySymbol(rarity) && (
        <FaceText style={styles.footerRarity}>{t(`rarities.${rarity}`)}</FaceText>
      )}
      {(!isSmall || !card) && <FaceText style={styles.footerId}>{printingId}</FaceText>}
    </View>
  )
})
