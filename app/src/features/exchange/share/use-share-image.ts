import { useMutation } from '@tanstack/react-query'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { View } from 'react-native'
import type { PixelSize } from '../../../services/pictures.ts'
import { useServices } from '../../../services/services.ts'
import { showToast } from '../../../ui/index.ts'

/** `shareImage` opens the share sheet with a PNG of the view that `viewRef` is attached to. */
export function useShareImage(fileName: string, size: PixelSize) {
  const { t } = useTranslation('exchange')
  const { pictures, shareSheet } = useServices()
  const viewRef = useRef<View>(null)
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!viewRef.current) throw new Error('viewRef is not attached to a view')
      const content = await pictures.capturePng(viewRef.current, size)
      await shareSheet.shareFile({ fileName, mimeType: 'image/png', content })
    },
    onError: () => showToast(t('share.failed'), 'bad'),
  })
  return { viewRef, shareImage: () => mutate(), isSharing: isPending }
}
