import type { Analysis } from '@deck/contract/analyses'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ListPanel, ListRow } from '../../../ui/index.ts'
import { openBuilder } from '../../decks/builder-route.ts'
import { useDeck } from '../../decks/use-decks.ts'
import { ShareDeckSheet } from '../../exchange/share/ShareDeckSheet.tsx'

/** Leads from a result to the game, with the deck as analysed, or to the builder. */
export function DeckLinks({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation('analyses')
  const deck = useDeck(analysis.deckId)
  const [isSharing, setIsSharing] = useState(false)

  return (
    <>
      <ListPanel>
        <ListRow icon={QrCode} title={t('result.useInGame')} chevron onPress={() => setIsSharing(true)} />
        {deck && (
          <ListRow icon={PencilLine} title={t('result.editDeck')} chevron onPress={() => openBuilder(deck.id)} />
        )}
      </ListPanel>
      {isSharing && (
        <ShareDeckSheet
          deck={{ ...analysis.deck, name: analysis.deckName }}
          initialFormat="game_code"
          onClose={() => setIsSharing(false)}
        />
      )}
    </>
  )
}
