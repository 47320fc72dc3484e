import { Camera as ExpoCamera, CameraView, type BarcodeSettings } from 'expo-camera'
import { StyleSheet } from 'react-native'
import type { Camera, ScannerViewProps } from '../services/camera.ts'

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] }

function ScannerView({ onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}

export const camera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  ScannerView,
}
