import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CardFace, Column, GradeBadge, spacing, Text } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

const styles = StyleSheet.create({
  fan: { height: 204, alignItems: 'center' },
  leftCard: { position: 'absolute', transform: [{ translateX: -98 }, { translateY: 18 }, { rotate: '-11deg' }] },
  rightCard: { position: 'absolute', transform: [{ translateX: 98 }, { translateY: 18 }, { rotate: '11deg' }] },
  centerCard: { position: 'absolute' },
  badge: { position: 'absolute', transform: [{ translateX: 52 }, { translateY: 128 }] },
})

/** In drawing order. */
const FANNED_CARDS = [
  { cardId: 'A1-004', style: styles.leftCard },
  { cardId: 'A1-056', style: styles.rightCard },
  { cardId: 'A1-036', style: styles.centerCard },
]

export function SignInHero() {
  const { t } = useTranslation(['accounts', 'common'])
  const catalogue = useCatalogue()
  return (
    <Column gap={spacing.sm}>
      <View aria-hidden style={styles.fan}>
        {FANNED_CARDS.map(({ cardId, style }) => (
          <View key={cardId} style={style}>
            <CardFace card={catalogue.findCard(cardId)} size="medium" />
          </View>
        ))}
        <View style={styles.badge}>
          <GradeBadge grade="Diamond" size={72} />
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
