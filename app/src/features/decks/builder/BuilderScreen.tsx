import { countCopies } from '@deck/domain/decks'
import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTerms } from '../../../i18n/index.ts'
import {
  BackHeader,
  Button,
  CardFace,
  EmptyState,
  FontScaleLimit,
  Screen,
  spacing,
  Spinner,
} from '../../../ui/index.ts'
import type { CatalogueCellProps } from '../../cards/GridCell.tsx'
import { CatalogueBrowser } from '../../cards/CatalogueBrowser.tsx'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import type { SuggestedSwap } from '../builder-route.ts'
import { DeckSyncBanner } from '../DeckSyncBanner.tsx'
import { useIsFirstSyncPending } from '../use-decks.ts'
import { BuilderContext, useBuilderState } from './builder-store.ts'
import { BuilderCardDetail } from './BuilderCardDetail.tsx'
import { BuilderHeader } from './BuilderHeader.tsx'
import { DeckTray } from './DeckTray.tsx'
import { UnsavedChangesGuard } from './UnsavedChangesGuard.tsx'
import { useCardEdits } from './use-card-edits.ts'
import { useOpenBuilder } from './use-open-builder.ts'
import { useSaveDeck } from './use-save-deck.ts'

const BuilderCell = memo(function BuilderCell({ card, printing, width }: CatalogueCellProps) {
  const t = useTerms('decks')
  const catalogue = useCatalogue()
  const { addCard, openCardDetail } = useCardEdits()
  const copies = useBuilderState((state) => countCopies(state.content.cards, card.id, catalogue))
  return (
    <CardFace
      size="medium"
      card={card}
      printing={printing}
      width={width}
      copies={copies}
      onPress={addCard}
      onLongPress={openCardDetail}
      accessibilityHint={t('builder.addHint')}
    />
  )
})

function Builder() {
  const saveDeck = useSaveDeck()
  return (
    <Screen
      header={<BuilderHeader onSave={saveDeck} />}
      banner={<DeckSyncBanner />}
      scroll={false}
      padded={false}
      gap={0}
    >
      <View style={styles.browser}>
        <CatalogueBrowser Cell={BuilderCell} />
      </View>
      <FontScaleLimit>
        <DeckTray onSave={saveDeck} />
      </FontScaleLimit>
      <BuilderCardDetail />
      <UnsavedChangesGuard onSave={saveDeck} />
    </Screen>
  )
}

export function BuilderScreen({ deckId, swap }: { deckId: string; swap: SuggestedSwap | null }) {
  const { t } = useTranslation('decks')
  const builder = useOpenBuilder(deckId, swap)
  const isFirstSyncPending = useIsFirstSyncPending()
  if (!builder && isFirstSyncPending) {
    return (
      <Screen header={<BackHeader />}>
        <Spinner size="large" />
      </Screen>
    )
  }
  if (!builder) {
    return (
      <Screen header={<BackHeader />}>
        <EmptyState title={t('builder.notFoundTitle')} message={t('builder.notFoundMessage')}>
          <Button label={t('builder.openArena')} onPress={() => router.dismissTo('/decks')} />
        </EmptyState>
      </Screen>
    )
  }
  return (
    <BuilderContext value={builder}>
      <Builder />
    </BuilderContext>
  )
}

const styles = StyleSheet.create({ browser: { flex: 1, paddingHorizontal: spacing.lg } })
