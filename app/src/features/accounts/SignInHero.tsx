import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Column, GradeBadge, spacing, Text, useIsKeyboardVisible } from '../../ui/index.ts'
import { PrintingFace } from '../cards/PrintingFace.tsx'

const styles = StyleSheet.create({
  fan: { height: 216, alignItems: 'center', transform: [{ scale: 0.92 }] },
  hidden: { display: 'none' },
  leftCard: { position: 'absolute', transform: [{ translateX: -115 }, { translateY: 16 }, { rotate: '-5deg' }] },
  rightCard: { position: 'absolute', transform: [{ translateX: 115 }, { translateY: 16 }, { rotate: '5deg' }] },
  centerCard: { position: 'absolute' },
  badge: { position: 'absolute', transform: [{ translateY: 148 }] },
})

const FANNED_CARDS = [
  { cardId: 'A1-004', style: styles.leftCard },
  { cardId: 'A1-036', style: styles.centerCard },
  { cardId: 'A1-056', style: styles.rightCard },
]

export function SignInHero() {
  const { t } = useTranslation(['accounts', 'common'])
  // Without the cards, the e-mail field and its button fit above the keyboard of a small phone.
  const isKeyboardVisible = useIsKeyboardVisible()
  return (
    <Column gap={spacing.sm}>
      <View aria-hidden style={isKeyboardVisible ? styles.hidden : styles.fan}>
        {FANNED_CARDS.map(({ cardId, style }) => (
          <View key={cardId} style={style}>
            <PrintingFace cardId={cardId} size="medium" />
          </View>
        ))}
        <View style={styles.badge}>
          <GradeBadge grade="Diamond" size={68} />
        </View>
      </View>
      <Text variant="overline" color="accent" align="center">
        {t('common:appName')}
      </Text>
      <Text variant="title" role="heading" align="center">
        {t('signIn.title')}
      </Text>
      <Text variant="paragraph" color="text2" align="center">
        {t('signIn.subtitle')}
      </Text>
    </Column>
  )
}
