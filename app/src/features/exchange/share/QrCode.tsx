import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { INK, WHITE } from '../../../ui/index.ts'
import { createQrSymbol, type CodeFormat } from './qr-symbol.ts'

const CORNER_RADIUS_MODULES = 3

interface QrCodeProps {
  text: string
  format: CodeFormat
  size: number
}

export const QrCode = memo(function QrCode({ text, format, size }: QrCodeProps) {
  const { t } = useTranslation('exchange')
  const { moduleCount, path } = createQrSymbol(text, format)
  return (
    <View accessible role="img" aria-label={t('share.codeLabel')}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={CORNER_RADIUS_MODULES} fill={WHITE} />
        <Path d={path} fill={INK} />
      </Svg>
    </View>
  )
})
