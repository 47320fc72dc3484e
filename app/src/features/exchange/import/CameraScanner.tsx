import { useIsFocused } from 'expo-router'
import CameraOff from 'lucide-react-native/icons/camera-off'
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../../services/services.ts'
import {
  Button,
  HeroPanel,
  Icon,
  radii,
  SCRIM_COLOR,
  spacing,
  Text,
  WHITE,
  type IconComponent,
} from '../../../ui/index.ts'
import { useCameraPermission } from './use-camera-permission.ts'

function CameraMessage({ icon, message, children }: { icon: IconComponent; message: string; children: ReactNode }) {
  return (
    <>
      <Icon icon={icon} color="accent" size={56} />
      <Text variant="paragraph" color="text2" align="center">
        {message}
      </Text>
      {children}
    </>
  )
}

/** Asks for the camera only on a tap, because many players come to paste a list. */
export function CameraScanner({ onScan }: { onScan(text: string): void }) {
  const { t } = useTranslation(['exchange', 'common'])
  const { camera, openSystemSettings } = useServices()
  const { permission, isPending, requestPermission } = useCameraPermission()
  const isFocused = useIsFocused()
  const [hasCameraFailed, setHasCameraFailed] = useState(false)

  function renderContent() {
    if (isPending) return null
    if (permission === 'denied') {
      return (
        <CameraMessage icon={CameraOff} message={t('camera.denied')}>
          <Button label={t('camera.settings')} onPress={openSystemSettings} />
        </CameraMessage>
      )
    }
    if (permission !== 'granted') {
      return (
        <CameraMessage icon={ScanQrCode} message={t('camera.introduction')}>
          <Button label={t('camera.start')} onPress={requestPermission} />
        </CameraMessage>
      )
    }
    if (hasCameraFailed) {
      return (
        <CameraMessage icon={CameraOff} message={t('camera.failed')}>
          <Button label={t('common:actions.retry')} onPress={() => setHasCameraFailed(false)} />
        </CameraMessage>
      )
    }
    return (
      <>
        {isFocused && <camera.ScannerView onScan={onScan} onError={() => setHasCameraFailed(true)} />}
        <View style={styles.viewfinder} />
        <View style={styles.hint}>
          <Text variant="bodyMedium" align="center">
            {t('camera.hint')}
          </Text>
        </View>
      </>
    )
  }

  return <HeroPanel style={styles.panel}>{renderContent()}</HeroPanel>
}

const styles = StyleSheet.create({
  panel: { minHeight: 300, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  viewfinder: { width: 216, height: 216, borderRadius: radii.hero, borderWidth: 3, borderColor: WHITE },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: SCRIM_COLOR,
  },
})
