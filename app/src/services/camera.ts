import type { ComponentType } from 'react'

export type CameraPermission = 'granted' | 'denied' | 'undetermined'

export interface ScannerViewProps {
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void
  /** Called if the camera cannot start. */
  onError(): void
}

export interface Camera {
  getPermission(): Promise<CameraPermission>
  requestPermission(): Promise<CameraPermission>
  /** A live preview that fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>
}
