import { countCards, DECK_SIZE, MAX_DECK_NAME_LENGTH } from '@deck/domain/decks'
import type { DeckReading } from '@deck/domain/exchange'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice, Section, TextField } from '../../../ui/index.ts'
import { CardDetailSheet } from '../../cards/CardDetailSheet.tsx'
import { DeckCardGrid } from '../DeckCardGrid.tsx'
import { EnergyPicker } from '../EnergyPicker.tsx'
import { useDeckProblemMessage } from '../use-deck-messages.ts'
import { CardChooser } from './CardChooser.tsx'
import { SkippedLines } from './SkippedLines.tsx'
import type { DeckImport } from './use-deck-import.ts'

export function ImportPreview({ reading, deckImport }: { reading: DeckReading; deckImport: DeckImport }) {
  const { t } = useTranslation(['exchange', 'decks'])
  const getProblemMessage = useDeckProblemMessage()
  const [detailCardId, setDetailCardId] = useState<string | null>(null)
  const { content, problems, choices } = deckImport

  if (deckImport.isTooLarge) return <Notice tone="bad" message={t('import.tooManyCards')} />
  if (content.cards.length === 0) {
    return (
      <>
        <Notice message={t('import.noCards')} />
        <SkippedLines reading={reading} />
      </>
    )
  }

  return (
    <>
      <SkippedLines reading={reading} />
      {choices.map((choice, index) => (
        <CardChooser key={index} {...choice} onSelect={(cardId) => deckImport.chooseCard(index, cardId)} />
      ))}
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
      />
      <CardDetailSheet cardId={detailCardId} onClose={() => setDetailCardId(null)} />
    </>
  )
}
