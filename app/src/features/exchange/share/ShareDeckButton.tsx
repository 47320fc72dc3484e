import { findDeckProblems, type DeckContent } from '@deck/domain/decks'
import QrCodeIcon from 'lucide-react-native/icons/qr-code'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { ShareDeckSheet } from './ShareDeckSheet.tsx'

/** A header button that opens the deck's codes. It is disabled while `deck` breaks a rule. */
export function ShareDeckButton({ deck }: { deck: DeckContent }) {
  const { t } = useTranslation('exchange')
  const isValid = findDeckProblems(deck, useCatalogue()).length === 0
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton icon={QrCodeIcon} label={t('share.shareQr')} disabled={!isValid} onPress={() => setIsOpen(true)} />
      {isOpen && isValid && <ShareDeckSheet deck={deck} onClose={() => setIsOpen(false)} />}
    </>
  )
}
