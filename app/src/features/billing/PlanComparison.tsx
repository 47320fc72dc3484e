import { AVATAR_IDS, FREE_AVATAR_IDS } from '@deck/domain/accounts'
import { DAILY_ANALYSIS_LIMIT, RECOMMENDATION_LIMIT } from '@deck/domain/analyses'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createStyles, Panel, radii, spacing, Text } from '../../ui/index.ts'

const PRO_COLUMN_WIDTH = '26%'

export function PlanComparison() {
  const { t } = useTranslation('billing', { keyPrefix: 'comparison' })
  const styles = useStyles()
  const rows = [
    { feature: t('analyses'), ...DAILY_ANALYSIS_LIMIT },
    {
      feature: t('recommendations'),
      free: RECOMMENDATION_LIMIT.free,
      pro: t('upTo', { limit: RECOMMENDATION_LIMIT.pro }),
    },
    { feature: t('matchups'), free: t('no'), pro: t('yes') },
    { feature: t('avatars'), free: FREE_AVATAR_IDS.length, pro: t('all', { total: AVATAR_IDS.length }) },
    { feature: t('ad'), free: t('yes'), pro: t('none') },
  ]

  return (
    <Panel padded={false} style={styles.panel}>
      <View>
        <View style={styles.proHighlight} />
        <View aria-hidden style={styles.row}>
          <View style={styles.leadingCells}>
            <Text color="text2" style={styles.freeCell}>
              {t('free')}
            </Text>
          </View>
          <Text variant="bodyStrong" color="accent" style={styles.proCell}>
            {t('pro')}
          </Text>
        </View>
        {rows.map((row) => (
          <View key={row.feature} accessible role="group" aria-label={t('rowLabel', row)} style={styles.row}>
            <View style={[styles.leadingCells, styles.divider]}>
              <Text style={styles.featureCell}>{row.feature}</Text>
              <Text color="text2" style={styles.freeCell}>
                {row.free}
              </Text>
            </View>
            <Text variant="bodyStrong" style={styles.proCell}>
              {row.pro}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panel: { padding: spacing.sm, paddingLeft: spacing.lg },
  proHighlight: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PRO_COLUMN_WIDTH,
    borderRadius: radii.control,
    backgroundColor: colors.accentBg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  leadingCells: { flex: 1, minHeight: 38, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  divider: { borderTopWidth: 1, borderTopColor: colors.line },
  featureCell: { flex: 1 },
  freeCell: { minWidth: 56, textAlign: 'center' },
  proCell: { width: PRO_COLUMN_WIDTH, textAlign: 'center' },
}))
