import { countCards, DECK_SIZE, findDeckProblems, MAX_ENERGY_TYPES } from '@deck/domain/decks'
import Lock from 'lucide-react-native/icons/lock'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useFormat } from '../../../i18n/index.ts'
import { useIsOnline } from '../../../services/connectivity.ts'
import {
  BottomSheet,
  Button,
  Column,
  createStyles,
  getBottomPadding,
  radii,
  Row,
  spacing,
  Text,
  useIsKeyboardVisible,
} from '../../../ui/index.ts'
import { useStartAnalysis } from '../../analyses/use-start-analysis.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { DeckCardGrid } from '../DeckCardGrid.tsx'
import { EnergyPicker } from '../EnergyPicker.tsx'
import { useBuilder, useBuilderState } from './builder-store.ts'
import { DeckCounter } from './DeckCounter.tsx'
import { DeckHints } from './DeckHints.tsx'
import { PastAnalysesButton } from './PastAnalysesButton.tsx'
import { SwapNotice } from './SwapNotice.tsx'
import { TrayCards } from './TrayCards.tsx'
import { useCardEdits } from './use-card-edits.ts'
import type { SaveDeck } from './use-save-deck.ts'

/** Below this window height, relative to the text size, the deck's cards appear only in the tray's sheet. */
const MIN_HEIGHT_WITH_CARDS = 520

const TrayControls = memo(function TrayControls({ isValid, onSave }: { isValid: boolean; onSave: SaveDeck }) {
  const { t } = useTranslation(['decks', 'cards'])
  const { formatList } = useFormat()
  const { toggleEnergy } = useBuilder()
  const energyTypes = useBuilderState((state) => state.content.energyTypes)
  const startAnalysis = useStartAnalysis()
  const isOnline = useIsOnline()
  const canAnalyse = isValid && isOnline
  const types = formatList(energyTypes.map((type) => t(`cards:types.${type}`)))

  async function analyseDeck() {
    const deckId = await onSave()
    if (deckId) startAnalysis(deckId)
  }

  return (
    <Column gap={spacing.xs}>
      <EnergyPicker selectedTypes={energyTypes} onToggle={toggleEnergy} />
      <Row>
        <Column grow>
          <Text variant="row">{energyTypes.length > 0 ? t('energy.selected', { types }) : t('energy.none')}</Text>
          <Text variant="caption" color={isOnline ? 'text3' : 'warn'}>
            {isOnline ? t('energy.hint', { limit: MAX_ENERGY_TYPES }) : t('builder.analyseOffline')}
          </Text>
        </Column>
        <PastAnalysesButton />
        <Column grow>
          <Button
            label={t('builder.analyse')}
            icon={canAnalyse ? Sparkles : Lock}
            disabled={!canAnalyse}
            onPress={analyseDeck}
          />
        </Column>
      </Row>
    </Column>
  )
})

function DeckSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('decks')
  const { removeCard } = useCardEdits()
  const entries = useBuilderState((state) => state.content.cards)
  const cardCount = countCards(entries)
  return (
    <BottomSheet visible title={t('cardCount', { cardCount, deckSize: DECK_SIZE })} onClose={onClose}>
      <Column gap={spacing.md}>
        <Text color="text3">{t(cardCount > 0 ? 'builder.removeInstruction' : 'builder.emptyTray')}</Text>
        <DeckCardGrid entries={entries} onPressCard={removeCard} accessibilityHint={t('builder.removeHint')} />
      </Column>
    </BottomSheet>
  )
}

/** Shrinks to its counter while the keyboard is open, which leaves room for search results. */
export function DeckTray({ onSave }: { onSave: SaveDeck }) {
  const { t } = useTranslation('decks')
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const catalogue = useCatalogue()
  const isValid = useBuilderState((state) => findDeckProblems(state.content, catalogue).length === 0)
  const isKeyboardVisible = useIsKeyboardVisible()
  const { height, fontScale } = useWindowDimensions()
  const hasRoomForCards = height / fontScale >= MIN_HEIGHT_WITH_CARDS
  const [isExpanded, setIsExpanded] = useState(false)
  // The tray extends below the home indicator, into the inset that Screen reserves.
  const paddingBottom = getBottomPadding(isKeyboardVisible ? 0 : insets.bottom, spacing.md)

  return (
    <View style={[styles.tray, { paddingBottom, marginBottom: -insets.bottom }]} testID="deck-tray">
      <Pressable
        role="button"
        accessibilityHint={t('builder.expandHint')}
        onPress={() => setIsExpanded(true)}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <View style={styles.handle} />
        <DeckCounter />
      </Pressable>
      <View style={isKeyboardVisible ? styles.hidden : styles.details}>
        <SwapNotice />
        {hasRoomForCards && <TrayCards />}
        <DeckHints />
        <TrayControls isValid={isValid} onSave={onSave} />
      </View>
      {isExpanded && <DeckSheet onClose={() => setIsExpanded(false)} />}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  tray: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  summary: { gap: spacing.xs, paddingTop: 6, paddingBottom: 2 },
  pressed: { opacity: 0.7 },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: colors.line },
  details: { gap: spacing.sm },
  hidden: { display: 'none' },
}))
