import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { refreshIsOnline } from '../../../services/connectivity.ts'
import { RetryBanner, spacing } from '../../../ui/index.ts'

/** Extends through the gutters of a BottomSheet. */
export function ShareOfflineBanner() {
  const { t } = useTranslation('exchange')
  return (
    <View style={styles.banner}>
      <RetryBanner message={t('share.offline')} onRetry={refreshIsOnline} />
    </View>
  )
}

const styles = StyleSheet.create({ banner: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm } })
