import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import {
  BackHeader,
  Button,
  EmptyState,
  radii,
  Screen,
  Skeleton,
  spacing,
  UnreachableState,
} from '../../../ui/index.ts'
import { CollectionPrompt } from '../../collection/CollectionPrompt.tsx'
import { DeckOwnershipSheet } from '../../collection/DeckOwnershipSheet.tsx'
import { useMissingCards } from '../../collection/use-collection.ts'
import { DeckPickerSheet } from '../../decks/DeckPickerSheet.tsx'
import {
  useDeckActions,
  useDecks,
  useHasFirstSyncFailed,
  useIsFirstSyncPending,
  type Deck,
} from '../../decks/use-decks.ts'
import { useRadar } from '../trade-queries.ts'
import { MissingCards } from './MissingCards.tsx'
import { RadarHero } from './RadarHero.tsx'

function DeckRadar({ deck, onChooseDeck }: { deck: Deck; onChooseDeck(): void }) {
  const { t } = useTranslation(['trades', 'collection'])
  const listMissingCards = useMissingCards()
  const missingCards = listMissingCards && listMissingCards(deck.cards)
  const radarQuery = useRadar(missingCards?.map(({ cardId }) => cardId) ?? [])
  const [isMarkingCards, setIsMarkingCards] = useState(false)
  return (
    <>
      <RadarHero deck={deck} missingCards={missingCards} radarQuery={radarQuery} onChooseDeck={onChooseDeck} />
      {!missingCards && <CollectionPrompt />}
      {missingCards && missingCards.length > 0 && <MissingCards missingCards={missingCards} radarQuery={radarQuery} />}
      <Button
        variant={missingCards ? 'neutral' : 'primary'}
        label={t('radar.markOwned')}
        onPress={() => setIsMarkingCards(true)}
      />
      {missingCards && (
        <Button variant="text" label={t('collection:title')} onPress={() => router.push('/collection')} />
      )}
      {isMarkingCards && <DeckOwnershipSheet entries={deck.cards} onClose={() => setIsMarkingCards(false)} />}
    </>
  )
}

function NoDeckState() {
  const { t } = useTranslation(['trades', 'common'])
  const { syncData } = useDeckActions()
  const isFirstSyncPending = useIsFirstSyncPending()
  const hasFirstSyncFailed = useHasFirstSyncFailed()

  if (isFirstSyncPending) return <Skeleton height={174} radius={radii.hero} />
  if (hasFirstSyncFailed) {
    return (
      <UnreachableState>
        <Button label={t('common:actions.retry')} onPress={syncData} />
      </UnreachableState>
    )
  }
  return (
    <EmptyState title={t('radar.noDeckTitle')} message={t('radar.noDeckMessage')}>
      <Button label={t('radar.openDecks')} onPress={() => router.navigate('/decks')} />
    </EmptyState>
  )
}

/** Starts on `initialDeckId`, or on the most recently changed deck. */
export function Radar({ initialDeckId }: { initialDeckId?: string }) {
  const { t } = useTranslation('trades')
  const decks = useDecks()
  const [deckId, setDeckId] = useState(initialDeckId)
  const [isChoosingDeck, setIsChoosingDeck] = useState(false)
  const deck = decks.find(({ id }) => id === deckId) ?? decks[0]

  return (
    <ScrollView style={styles.scroll} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {deck ? <DeckRadar deck={deck} onChooseDeck={() => setIsChoosingDeck(true)} /> : <NoDeckState />}
      {isChoosingDeck && (
        <DeckPickerSheet
          title={t('radar.chooseDeck')}
          decks={decks}
          selectedId={deck?.id}
          onSelect={setDeckId}
          onClose={() => setIsChoosingDeck(false)}
        />
      )}
    </ScrollView>
  )
}

export function RadarScreen({ deckId }: { deckId: string }) {
  const { t } = useTranslation('trades')
  return (
    <Screen scroll={false} header={<BackHeader title={t('radar.title')} />}>
      <Radar key={deckId} initialDeckId={deckId} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
