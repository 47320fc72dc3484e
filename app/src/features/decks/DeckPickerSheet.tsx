import { useFormat } from '../../i18n/index.ts'
import { OptionSheet } from '../../ui/index.ts'
import { DeckToken } from './DeckToken.tsx'
import type { Deck } from './use-decks.ts'

interface DeckPickerSheetProps {
  title: string
  decks: Deck[]
  selectedId?: string
  onSelect(deckId: string): void
  onClose(): void
}

/** Shows each deck's emblem and last change, which tell decks of the same name apart. */
export function DeckPickerSheet({ decks, selectedId, ...sheetProps }: DeckPickerSheetProps) {
  const { formatRelativeTime } = useFormat()
  const options = decks.map(({ id, name, cards, updatedAt }) => ({
    value: id,
    label: name,
    description: formatRelativeTime(updatedAt),
    leading: <DeckToken entries={cards} />,
  }))
  return <OptionSheet {...sheetProps} visible options={options} selectedValue={selectedId} />
}
