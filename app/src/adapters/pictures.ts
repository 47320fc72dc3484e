import BarcodeScanning from '@react-native-ml-kit/barcode-scanning'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { toUint8Array } from 'js-base64'
import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import type { Pictures } from '../services/pictures.ts'

export const pictures: Pictures = {
  async pickPicture() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] })
    return assets?.[0]?.uri ?? null
  },

  async scanQrCodes(uri) {
    const barcodes = await BarcodeScanning.scan(uri)
    return barcodes.flatMap(({ value }) => value || [])
  },

  async capturePng(view, { width, height }) {
    // view-shot takes the output size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1
    const size = { width: width / pixelsPerUnit, height: height / pixelsPerUnit }
    return toUint8Array(await captureRef(view, { ...size, format: 'png', result: 'base64' }))
  },
}
