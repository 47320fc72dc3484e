import { router } from 'expo-router'
import History from 'lucide-react-native/icons/history'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHeader, Button, IconButton } from '../../../ui/index.ts'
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

export function BuilderHeader({ onSave }: { onSave: SaveDeck }) {
  const { t } = useTranslation(['decks', 'common'])
  const { renameDeck } = useBuilder()
  const deckId = useBuilderState((state) => state.deckId)
  const name = useBuilderState((state) => state.content.name)
  const wasSaved = useBuilderState((state) => state.baseContent !== null)
  const saveStatus = useSaveStatus(deckId)
  const [isRenaming, setIsRenaming] = useState(false)

  return (
    <>
      <BackHeader title={name} subtitle={t(`builder.status.${saveStatus}`)}>
        <IconButton icon={Pencil} label={t('builder.rename')} onPress={() => setIsRenaming(true)} />
        <IconButton
          icon={History}
          label={t('builder.pastAnalyses')}
          disabled={!wasSaved}
          onPress={() => router.push({ pathname: '/analyses', params: { deckId } })}
        />
        <Button variant="text" label={t('common:actions.save')} disabled={saveStatus !== 'unsaved'} onPress={onSave} />
      </BackHeader>
      {isRenaming && <RenameSheet name={name} onRename={renameDeck} onClose={() => setIsRenaming(false)} />}
    </>
  )
}
