import type { DeckContent } from '@deck/domain/decks'
import { createImportLink, encodeAppCode, encodeGameCode, formatTextList } from '@deck/domain/exchange'
import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '../../../services/connectivity.ts'
import {
  BottomSheet,
  Button,
  Column,
  radii,
  Row,
  SegmentedTabs,
  spacing,
  Text,
  useContentWidth,
  WHITE,
} from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import type { CodeFormat } from './qr-symbol.ts'
import { QrCode } from './QrCode.tsx'
import { ShareOfflineBanner } from './ShareOfflineBanner.tsx'
import { useCopyText } from './use-copy-text.ts'
import { useShareImage } from './use-share-image.ts'

const CODE_FORMATS: CodeFormat[] = ['app_code', 'game_code']
const MAX_CODE_SIZE = 305
const IMAGE_SIZE = { width: 900, height: 900 }

interface ShareDeckSheetProps {
  deck: DeckContent
  initialFormat?: CodeFormat
  onClose(): void
}

export function ShareDeckSheet({ deck, initialFormat = 'app_code', onClose }: ShareDeckSheetProps) {
  const { t } = useTranslation('exchange')
  const copyText = useCopyText()
  const catalogue = useCatalogue()
  const isOnline = useIsOnline()
  const codeSize = Math.min(MAX_CODE_SIZE, useContentWidth() - 2 * spacing.lg)
  const [format, setFormat] = useState(initialFormat)
  const { viewRef, shareImage, isSharing } = useShareImage('deck-code.png', IMAGE_SIZE)
  const code = format === 'app_code' ? encodeAppCode(deck) : encodeGameCode(deck, catalogue)

  const copyList = () => copyText(formatTextList(deck, catalogue), t('share.listCopied'))
  const copyLink = () => copyText(createImportLink(encodeAppCode(deck)), t('share.linkCopied'))

  const actions = (
    <>
      <Button
        icon={Share}
        label={t('share.shareImage')}
        disabled={!isOnline}
        loading={isSharing}
        onPress={shareImage}
      />
      <Row>
        <Column grow>
          <Button variant="neutral" icon={Copy} label={t('share.copyList')} onPress={copyList} />
        </Column>
        <Column grow>
          <Button variant="neutral" icon={Link} label={t('share.copyLink')} onPress={copyLink} />
        </Column>
      </Row>
    </>
  )
  return (
    <BottomSheet visible title={deck.name} onClose={onClose} footer={actions}>
      {!isOnline && <ShareOfflineBanner />}
      <SegmentedTabs
        options={CODE_FORMATS.map((value) => ({ value, label: t(`share.tabs.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <View style={styles.codeFrame}>
        <View ref={viewRef} collapsable={false} style={styles.code}>
          {code && <QrCode text={code} format={format} size={codeSize} />}
        </View>
      </View>
      <Text color="text2" align="center">
        {t(`share.instructions.${format}`)}
      </Text>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  codeFrame: { alignSelf: 'center', borderRadius: radii.panel, overflow: 'hidden' },
  // Opaque, because chat apps fill the transparent corners of a picture with black.
  code: { backgroundColor: WHITE },
})
