import { readDeck, type ReadFailure } from '@deck/domain/exchange'
import { useMutation } from '@tanstack/react-query'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import ImageIcon from 'lucide-react-native/icons/image'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useServices } from '../../../services/services.ts'
import { Button, Notice, playHaptic, Row, useIsKeyboardVisible } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { CameraScanner } from './CameraScanner.tsx'

type SourceError =
  'notADeckCode' | 'newerCode' | 'noCodeInPicture' | 'severalCodesInPicture' | 'unreadablePicture' | 'emptyClipboard'

function getScanError(failure: ReadFailure): SourceError {
  return failure === 'unsupported_version' ? 'newerCode' : 'notADeckCode'
}

/** The camera, the picture picker and the clipboard. A QR code reaches `onRead` only if it holds a deck. */
export function ImportSources({ onRead }: { onRead(text: string): void }) {
  const { t } = useTranslation('exchange')
  const { pictures, clipboard } = useServices()
  const catalogue = useCatalogue()
  const isKeyboardVisible = useIsKeyboardVisible()
  const [error, setError] = useState<SourceError | null>(null)

  function submitScannedText(text: string) {
    const { failure } = readDeck(text, catalogue)
    if (failure) return setError(getScanError(failure))
    playHaptic('success')
    onRead(text)
  }

  const pictureScan = useMutation({
    async mutationFn() {
      const uri = await pictures.pickPicture()
      if (!uri) return
      const texts = [...new Set(await pictures.scanQrCodes(uri))]
      const deckTexts = texts.filter((text) => readDeck(text, catalogue).reading)
      const text = deckTexts[0] ?? texts[0]
      if (text === undefined) setError('noCodeInPicture')
      else if (deckTexts.length > 1) setError('severalCodesInPicture')
      else submitScannedText(text)
    },
    onMutate: () => setError(null),
    onError: () => setError('unreadablePicture'),
  })

  async function pasteFromClipboard() {
    const text = await clipboard.readText().catch(() => '')
    if (text.trim()) onRead(text)
    else setError('emptyClipboard')
  }

  return (
    <>
      {/* The preview would push the text field behind the keyboard. */}
      {!isKeyboardVisible && <CameraScanner onScan={submitScannedText} />}
      {error && <Notice tone="warn" message={t(`sourceErrors.${error}`)} />}
      <Row wrap>
        <Button
          variant="neutral"
          style={styles.button}
          icon={ImageIcon}
          label={t('import.choosePicture')}
          loading={pictureScan.isPending}
          onPress={() => pictureScan.mutate()}
        />
        <Button
          variant="neutral"
          style={styles.button}
          icon={ClipboardPaste}
          label={t('import.paste')}
          onPress={pasteFromClipboard}
        />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
