import { countCards, DECK_SIZE, type DeckContent } from '@deck/domain/decks'
import Radar from 'lucide-react-native/icons/radar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHeader, Button, IconButton } from '../../../ui/index.ts'
import { ShareDeckButton } from '../../exchange/share/ShareDeckButton.tsx'
import { openRadar } from '../../trades/routes.ts'
import { useDeckState } from '../use-decks.ts'
import { useBuilder, useBuilderState } from './builder-store.ts'
import { RenameSheet } from './RenameSheet.tsx'
import type { SaveDeck } from './use-save-deck.ts'

function useSaveStatus(deckId: string) {
  const isDirty = useBuilderState((state) => state.isDirty)
  const record = useDeckState((state) => state.records.get(deckId))
  if (isDirty) return 'unsaved'
  if (!record?.content) return 'new'
  return record.isPending ? 'savedOnDevice' : 'saved'
}

const INCOMPLETE_DECK: DeckContent = { name: '', cards: [], energyTypes: [] }

/** No incomplete deck can be shared, so one value stands for all of them and their edits render nothing here. */
function ShareButton() {
  const deck = useBuilderState(({ content }) => (countCards(content.cards) === DECK_SIZE ? content : INCOMPLETE_DECK))
  return <ShareDeckButton deck={deck} />
}

export function BuilderHeader({ onSave }: { onSave: SaveDeck }) {
  const { t } = useTranslation(['decks', 'common'])
  const { renameDeck } = useBuilder()
  const deckId = useBuilderState((state) => state.deckId)
  const name = useBuilderState((state) => state.content.name)
  const isEmpty = useBuilderState((state) => state.content.cards.length === 0)
  const saveStatus = useSaveStatus(deckId)
  const [isRenaming, setIsRenaming] = useState(false)

  async function saveAndOpenRadar() {
    const savedId = await onSave()
    if (savedId) openRadar(savedId)
  }

  return (
    <>
      <BackHeader
        title={name}
        subtitle={t(`builder.status.${saveStatus}`)}
        titleHint={t('builder.rename')}
        onTitlePress={() => setIsRenaming(true)}
      >
        <IconButton icon={Radar} label={t('builder.radar')} disabled={isEmpty} onPress={saveAndOpenRadar} />
        <ShareButton />
        <Button variant="text" label={t('common:actions.save')} disabled={saveStatus !== 'unsaved'} onPress={onSave} />
      </BackHeader>
      {isRenaming && <RenameSheet name={name} onRename={renameDeck} onClose={() => setIsRenaming(false)} />}
    </>
  )
}
