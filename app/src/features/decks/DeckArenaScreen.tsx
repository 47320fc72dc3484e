import { getTextKey } from '@deck/domain/cards'
import { router, useFocusEffect, useIsFocused } from 'expo-router'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import Plus from 'lucide-react-native/icons/plus'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Button,
  Column,
  ConfirmDialog,
  EmptyState,
  ErrorPanel,
  FontScaleLimit,
  LIST_KEYBOARD_PROPS,
  ListPanel,
  ListRow,
  Notice,
  RecyclingList,
  Row,
  Screen,
  SearchField,
  showToast,
  Skeleton,
  spacing,
  Text,
  TitleHeader,
  UnreachableState,
} from '../../ui/index.ts'
import { openTierList } from '../meta/archetype-route.ts'
import { NEW_DECK_ID, openBuilder } from './builder-route.ts'
import { DeckRow } from './DeckRow.tsx'
import { DeckSyncBanner } from './DeckSyncBanner.tsx'
import {
  useDeckActions,
  useDecks,
  useDeckState,
  useHasFirstSyncFailed,
  useIsFirstSyncPending,
  type Deck,
} from './use-decks.ts'

const ESTIMATED_ROW_HEIGHT = 78
const SKELETON_ROW_COUNT = 3
/** Fewer decks fit one screen. */
const MIN_SEARCHABLE_DECK_COUNT = 8

function NewDeckButton() {
  const { t } = useTranslation('decks')
  return <Button icon={Plus} label={t('arena.newDeck')} onPress={() => openBuilder(NEW_DECK_ID)} />
}

function ImportButton() {
  const { t } = useTranslation('decks')
  return <Button variant="neutral" icon={QrCode} label={t('arena.importQr')} onPress={() => router.push('/import')} />
}

function DeckListActions() {
  return (
    <FontScaleLimit>
      <Row>
        <Column grow>
          <NewDeckButton />
        </Column>
        <Column grow>
          <ImportButton />
        </Column>
      </Row>
    </FontScaleLimit>
  )
}

function DeckListSkeleton() {
  const { t } = useTranslation('common')
  return (
    <>
      <DeckListActions />
      <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} height={ESTIMATED_ROW_HEIGHT - spacing.sm} />
        ))}
      </View>
    </>
  )
}

/** Offers the edits that were open when the app last closed. */
function UnsavedEditList() {
  const { t } = useTranslation('decks')
  const isFocused = useIsFocused()
  // While the builder covers this screen, every tap there changes `unsavedEdits`.
  const edits = Object.entries(useDeckState((state) => (isFocused ? state.unsavedEdits : null)) ?? {})
  if (edits.length === 0) return null
  return (
    <ListPanel>
      {edits.map(([deckId, { content }]) => (
        <ListRow
          key={deckId}
          icon={PencilLine}
          title={t('arena.resume', { name: content.name })}
          subtitle={t('arena.resumeHint')}
          onPress={() => openBuilder(deckId)}
          chevron
        />
      ))}
    </ListPanel>
  )
}

function DeckList({ decks }: { decks: Deck[] }) {
  const { t } = useTranslation(['decks', 'common'])
  const { deleteDeck } = useDeckActions()
  const [deckToDelete, setDeckToDelete] = useState<Deck | null>(null)
  const [query, setQuery] = useState('')
  const queryKey = getTextKey(query)
  const matchingDecks = queryKey ? decks.filter(({ name }) => getTextKey(name).includes(queryKey)) : decks
  const isSearchable = decks.length >= MIN_SEARCHABLE_DECK_COUNT || query !== ''

  function confirmDeletion({ id }: Deck) {
    setDeckToDelete(null)
    deleteDeck(id).catch(() => showToast(t('arena.deleteFailed'), 'bad'))
  }

  return (
    <>
      <DeckListActions />
      {isSearchable && <SearchField value={query} onChangeText={setQuery} placeholder={t('arena.search')} />}
      {matchingDecks.length === 0 && <Notice message={t('arena.noMatches')} />}
      <RecyclingList
        data={matchingDecks}
        scrollResetKey={queryKey}
        {...LIST_KEYBOARD_PROPS}
        keyExtractor={(deck) => deck.id}
        renderItem={({ item }) => <DeckRow deck={item} onDelete={setDeckToDelete} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      />
      {deckToDelete && (
        <ConfirmDialog
          visible
          destructive
          title={t('arena.deleteTitle', { name: deckToDelete.name })}
          message={t('arena.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => confirmDeletion(deckToDelete)}
          onCancel={() => setDeckToDelete(null)}
        />
      )}
    </>
  )
}

export function DeckArenaScreen() {
  const { t } = useTranslation('decks')
  const decks = useDecks()
  const isUnreadable = useDeckState((state) => state.status === 'unreadable')
  const { loadData, syncData } = useDeckActions()
  const isFirstSyncPending = useIsFirstSyncPending()
  const hasFirstSyncFailed = useHasFirstSyncFailed()
  const hasDecks = decks.length > 0
  useFocusEffect(useCallback(() => void syncData(), [syncData]))

  function renderContent() {
    if (isUnreadable) return <ErrorPanel message={t('arena.unreadable')} onRetry={() => loadData().then(syncData)} />
    if (hasDecks) return <DeckList decks={decks} />
    if (isFirstSyncPending) return <DeckListSkeleton />
    if (hasFirstSyncFailed) {
      return (
        <UnreachableState>
          <NewDeckButton />
          <ImportButton />
        </UnreachableState>
      )
    }
    return (
      <EmptyState title={t('arena.emptyTitle')} message={t('arena.emptyMessage')}>
        <NewDeckButton />
        <ImportButton />
        <Button variant="text" label={t('arena.openTierList')} onPress={openTierList} />
      </EmptyState>
    )
  }

  const header = (
    <TitleHeader title={t('arena.title')}>
      {hasDecks && (
        <Text variant="caption" color="text3">
          {t('arena.deckCount', { count: decks.length })}
        </Text>
      )}
    </TitleHeader>
  )
  return (
    <Screen header={header} banner={<DeckSyncBanner />} scroll={!hasDecks}>
      <UnsavedEditList />
      {renderContent()}
    </Screen>
  )
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.sm } })
