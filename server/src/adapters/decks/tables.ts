import type { DeckContent } from '@deck/domain/decks'
import type { ColumnType } from 'kysely'
import type { AppliedMutation } from '../../features/decks/deck-store.ts'

export interface DeckTables {
  decks: {
    ownerId: string
    id: string
    content: ColumnType<DeckContent | null, string | null, string | null>
    revision: number
    recentMutations: ColumnType<AppliedMutation[], string | undefined, string>
    updatedAt: Date
  }
}
