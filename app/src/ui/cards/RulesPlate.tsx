import type { Attack, Card, CardEffect } from '@deck/domain/cards'
import { Text, View } from 'react-native'
import type { TranslateTerm } from '../../i18n/index.ts'
import { PipStrip } from './EnergyPip.tsx'
import { getFaceColors } from './face-colors.ts'
import { findCategory, formatDamage } from './face-content.ts'
import type { FaceLayout } from './face-layout.ts'
import { PlateName, type FacePlateProps } from './FacePlate.tsx'
import { FaceText } from './FaceText.tsx'
import { RarityMark } from './RarityMark.tsx'

function AttackRow({ attack, layout: { styles, metrics } }: { attack: Attack; layout: FaceLayout }) {
  return (
    <View style={styles.attackRow}>
      <PipStrip types={attack.cost} size={metrics.costPipSize} />
      <FaceText style={styles.moveName}>{attack.name}</FaceText>
      <FaceText style={styles.damage}>{formatDamage(attack)}</FaceText>
    </View>
  )
}

function EffectDescription({ effect, layout }: { effect: CardEffect | null; layout: FaceLayout }) {
  return effect?.description ? <Text style={layout.styles.description}>{effect.description}</Text> : null
}

function Rules({ card, layout, t }: { card: Card; layout: FaceLayout; t: TranslateTerm }) {
  const { styles } = layout
  return (
    <>
      {card.ability && (
        <View>
          <View style={styles.plateRow}>
            <FaceText style={[styles.category, getFaceColors(card).brightText]}>{t('face.ability')}</FaceText>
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

/** The lower part of a large face, which grows with the card's rules text. */
export function RulesPlate({ card, name, printingId, rarity, layout, t }: FacePlateProps) {
  const { size, styles, metrics } = layout
  const colors = getFaceColors(card)
  return (
    <View style={[styles.plate, colors.plate]}>
      <PlateName card={card} name={name} layout={layout} />
      {card && <Rules card={card} layout={layout} t={t} />}
      <View style={styles.plateRow}>
        {card && (
          <FaceText numberOfLines={1} style={[styles.category, colors.brightText]}>
            {findCategory(card, size, t)}
          </FaceText>
        )}
        {rarity && <RarityMark rarity={rarity} size={metrics.raritySize} scheme="dark" />}
        <FaceText style={styles.printingId}>{printingId}</FaceText>
      </View>
    </View>
  )
}
