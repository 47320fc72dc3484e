import type { Attack, Card, CardEffect, Rarity } from '@deck/domain/cards'
import type { TFunction } from 'i18next'
import { memo } from 'react'
import { Text, View } from 'react-native'
import { getCardType } from '../art/card-artwork.ts'
import { PipStrip } from './EnergyPip.tsx'
import { findStrongestAttack, formatDamage, getFaceColors, getPrintedName, hasLongWord } from './face-content.ts'
import type { FaceLayout } from './face-layout.ts'
import { FaceText } from './FaceText.tsx'
import { hasRaritySymbol, RarityMark, RaritySymbols } from './RarityMark.tsx'

interface PlateSectionProps {
  card: Card
  layout: FaceLayout
  t: TFunction<'cards'>
}

function AttackRow({ attack, layout: { size, styles, costPipSize } }: { attack: Attack; layout: FaceLayout }) {
  return (
    <View style={styles.attackRow}>
      <PipStrip types={attack.cost} size={costPipSize} />
      {size === 'large' && <FaceText style={styles.moveName}>{attack.name}</FaceText>}
      <FaceText style={styles.damage}>{formatDamage(attack)}</FaceText>
    </View>
  )
}

function EffectDescription({ effect, layout }: { effect: CardEffect | null; layout: FaceLayout }) {
  return effect?.description ? <Text style={layout.styles.description}>{effect.description}</Text> : null
}

function Rules({ card, layout, t }: PlateSectionProps) {
  const { styles } = layout
  return (
    <>
      {card.ability && (
        <View>
          <View style={styles.plateRow}>
            <FaceText style={[styles.category, { color: getFaceColors(card).bright }]}>{t('face.ability')}</FaceText>
            <FaceText style={styles.moveName}>{card.ability.name}</FaceText>
          </View>
          <EffectDescription effect={card.ability.effect} layout={layout} />
        </View>
      )}
      {card.attacks.map((attack) => (
        <View key={attack.name}>
          <AttackRow attack={attack} layout={layout} />
          <EffectDescription effect={attack.effect} layout={layout} />
        </View>
      ))}
      <EffectDescription effect={card.effect} layout={layout} />
    </>
  )
}

function Footer({
  card,
  printingId,
  rarity,
  layout,
  t,
}: PlateSectionProps & Pick<FacePlateProps, 'printingId' | 'rarity'>) {
  const { size, styles, rarityMarkSize } = layout
  const categoryStyle = [styles.category, { color: getFaceColors(card).bright }]
  const Mark = rarity && size !== 'large' && hasRaritySymbol(rarity) ? RaritySymbols : RarityMark
  const rarityMark = rarity ? <Mark rarity={rarity} size={rarityMarkSize} scheme="dark" /> : <View />
  if (size === 'small') {
    return (
      <View style={styles.plateRow}>
        {rarityMark}
        {card.stage && (
          <FaceText numberOfLines={1} style={categoryStyle}>
            {t(`shortStages.${card.stage}`)}
          </FaceText>
        )}
      </View>
    )
  }
  return (
    <View style={styles.plateRow}>
      <FaceText numberOfLines={1} style={categoryStyle}>
        {card.stage ? t(`stages.${card.stage}`) : t(`types.${getCardType(card)}`)}
      </FaceText>
      {/* A medium face has no room for a word here, and a promo's id already identifies it. */}
      {rarity && (size === 'large' || hasRaritySymbol(rarity)) && rarityMark}
      <FaceText style={styles.printingId}>{printingId}</FaceText>
    </View>
  )
}

interface FacePlateProps {
  card: Card | undefined
  name: string
  printingId: string
  rarity?: Rarity
  layout: FaceLayout
  t: TFunction<'cards'>
}

/** The lower part of a face. */
export const FacePlate = memo(function FacePlate({ card, name, printingId, rarity, layout, t }: FacePlateProps) {
  const { size, styles } = layout
  const plateStyle = [styles.plate, { backgroundColor: getFaceColors(card).plate }]
  if (!card) {
    return (
      <View style={plateStyle}>
        <FaceText numberOfLines={2} style={styles.name}>
          {name}
        </FaceText>
        <FaceText numberOfLines={1} style={styles.printingId}>
          {printingId}
        </FaceText>
      </View>
    )
  }
  const printedName = getPrintedName(card, name)
  const strongestAttack = findStrongestAttack(card)
  return (
    <View style={plateStyle}>
      <FaceText numberOfLines={2} style={[styles.name, hasLongWord(printedName, size) && styles.longName]}>
        {printedName}
      </FaceText>
      {size === 'medium' && strongestAttack && <AttackRow attack={strongestAttack} layout={layout} />}
      {size === 'large' && <Rules card={card} layout={layout} t={t} />}
      <Footer card={card} printingId={printingId} rarity={rarity} layout={layout} t={t} />
    </View>
  )
})
