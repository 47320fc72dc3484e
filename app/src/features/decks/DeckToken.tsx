import { sortEntriesForDisplay, type DeckEntry } from '@deck/domain/decks'
import { CardToken } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

/** The emblem of a deck's featured card. */
export function DeckToken({ entries }: { entries: DeckEntry[] }) {
  const catalogue = useCatalogue()
  const [featuredEntry] = sortEntriesForDisplay(entries, catalogue)
  return <CardToken card={featuredEntry && catalogue.findCard(featuredEntry.cardId)} />
}
