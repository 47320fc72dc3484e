import { countCards, DECK_SIZE, MAX_DECK_NAME_LENGTH } from '@deck/domain/decks'
import type { DeckReading } from '@deck/domain/exchange'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice, Section, TextField } from '../../../ui/index.ts'
import { CardDetailSheet } from '../../cards/CardDetailSheet.tsx'
import { DeckCardGrid } from '../../decks/DeckCardGrid.tsx'
import { EnergyPicker } from '../../decks/EnergyPicker.tsx'
import { useDeckProblemMessage } from '../../decks/use-deck-messages.ts'
import { CardChooser } from './CardChooser.tsx'
import { SkippedLines } from './SkippedLines.tsx'
import { SuggestionPanel } from './SuggestionPanel.tsx'
import type { DeckImport } from './use-deck-import.ts'

function DeckFields({ deckImport }: { deckImport: DeckImport }) {
  const { t } = useTranslation(['exchange', 'decks'])
  const getProblemMessage = useDeckProblemMessage()
  const [detailCardId, setDetailCardId] = useState<string | null>(null)
  const { content, problems } = deckImport
  return (
    <>
      <Section
        title={t('import.preview')}
        caption={t('decks:cardCount', { cardCount: countCards(content.cards), deckSize: DECK_SIZE })}
      >
        <DeckCardGrid entries={content.cards} onPressCard={setDetailCardId} />
      </Section>
      {problems.length > 0 && <Notice tone="warn" message={problems.map(getProblemMessage).join('\n')} />}
      <Section
        title={t('import.energy')}
        caption={deckImport.isEnergySuggested ? t('import.energySuggested') : undefined}
      >
        <EnergyPicker selectedTypes={content.energyTypes} onToggle={deckImport.toggleEnergy} />
      </Section>
      <TextField
        label={t('decks:nameLabel')}
        error={content.name ? undefined : t('decks:nameRequired')}
        value={deckImport.name}
        onChangeText={deckImport.setName}
        maxLength={MAX_DECK_NAME_LENGTH}
        returnKeyType="done"
      />
      <CardDetailSheet cardId={detailCardId} onClose={() => setDetailCardId(null)} />
    </>
  )
}

export function ImportPreview({ reading, deckImport }: { reading: DeckReading; deckImport: DeckImport }) {
  const { content, choices, unresolvedLines, chooseCard, toggleSuggestion } = deckImport
  const correctableLines = unresolvedLines.filter(({ suggestions }) => suggestions.length > 0)
  return (
    <>
      <SkippedLines reading={reading} entries={unresolvedLines.filter(({ suggestions }) => suggestions.length === 0)} />
      {correctableLines.map((line) => (
        <SuggestionPanel key={line.key} line={line} onToggle={toggleSuggestion} />
      ))}
      {choices.map(({ key, candidates, selectedId }) => (
        <CardChooser
          key={key}
          candidates={candidates}
          selectedId={selectedId}
          onSelect={(cardId) => chooseCard(key, cardId)}
        />
      ))}
      {content.cards.length > 0 && <DeckFields deckImport={deckImport} />}
    </>
  )
}
