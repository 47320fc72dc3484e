import type { View } from 'react-native'

export interface PixelSize {
  width: number
  height: number
}

export interface Pictures {
  /** Opens the system picker. Resolves to the picture's URI, or to null if the player cancels. */
  pickPicture(): Promise<string | null>
  /** Resolves to the text of each QR code in the picture. */
  scanQrCodes(uri: string): Promise<string[]>
  /** `view` needs `collapsable={false}`, or Android removes it from the native hierarchy. */
  capturePng(view: View, size: PixelSize): Promise<Uint8Array>
}
