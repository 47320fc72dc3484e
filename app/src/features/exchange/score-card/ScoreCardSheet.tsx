import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useIsOnline } from '../../../services/connectivity.ts'
import { BottomSheet, Button, radii, spacing, useContentWidth } from '../../../ui/index.ts'
import { ShareOfflineBanner } from '../share/ShareOfflineBanner.tsx'
import { useShareImage } from '../share/use-share-image.ts'
import { SCORE_CARD_SIZE } from './score-card-layout.ts'
import { ScoreCard, type ScoreCardProps } from './ScoreCard.tsx'

/** Shows the score card, and opens the system share sheet as soon as the card is on screen. */
export function ScoreCardSheet({ onClose, ...cardProps }: ScoreCardProps & { onClose(): void }) {
  const { t } = useTranslation('exchange')
  const isOnline = useIsOnline()
  const previewWidth = useContentWidth() - 2 * spacing.lg
  const { viewRef, shareImage, isSharing } = useShareImage('score-card.png', SCORE_CARD_SIZE)

  return (
    <BottomSheet
      visible
      title={t('scoreCard.title')}
      onShow={isOnline ? shareImage : undefined}
      onClose={onClose}
      footer={
        <Button
          icon={Share}
          label={t('share.shareImage')}
          disabled={!isOnline}
          loading={isSharing}
          onPress={shareImage}
        />
      }
    >
      {!isOnline && <ShareOfflineBanner />}
      <View style={styles.frame}>
        {/* The preview covers this copy, which is laid out at the exported resolution so that it is not rescaled. */}
        <View ref={viewRef} collapsable={false} aria-hidden style={styles.exportedCard}>
          <ScoreCard {...cardProps} width={SCORE_CARD_SIZE.width / PixelRatio.get()} />
        </View>
        <View testID="score-card">
          <ScoreCard {...cardProps} width={previewWidth} />
        </View>
      </View>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.panel, overflow: 'hidden' },
  exportedCard: { position: 'absolute', top: 0, left: 0 },
})
