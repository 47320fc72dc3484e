import type { DeckChanges, ServerDeck } from '@deck/contract/decks'
import { isSameDeckContent, MAX_DECKS_PER_USER, type DeckContent } from '@deck/domain/decks'
import type { Clock } from '../../clock.ts'
import { Refusal } from '../../http/refusal.ts'
import type { DeckStore, DeckVersion } from './deck-store.ts'

/** A retry that arrives after this many newer saves is refused as a conflict. */
const MAX_RECENT_MUTATIONS = 20

export interface DeckDependencies {
  decks: DeckStore
  clock: Clock
}

interface DeckCommand {
  userId: string
  id: string
  baseRevision: number
}

interface SaveDeckCommand extends DeckCommand {
  content: DeckContent
  mutationId?: string
}

function convertToServerDeck({ id, content, revision, updatedAt }: DeckVersion): ServerDeck | null {
  return content && { ...content, id, revision, updatedAt: updatedAt.toISOString() }
}

function createConflictRefusal(stored: DeckVersion): Refusal {
  return new Refusal('deck_conflict', { details: { deck: convertToServerDeck(stored) } })
}

export async function listDeckChanges(
  { decks }: DeckDependencies,
  userId: string,
  afterRevision: number,
): Promise<DeckChanges> {
  const changes = await decks.listChanges(userId, afterRevision)
  return {
    decks: changes.flatMap((change) => convertToServerDeck(change) ?? []),
    deletedIds: changes.filter((change) => !change.content).map((change) => change.id),
    revision: changes.at(-1)?.revision ?? afterRevision,
  }
}

/** Resolves to the revision that holds `command.content`. */
export function saveDeck({ decks, clock }: DeckDependencies, command: SaveDeckCommand): Promise<number> {
  const { userId, id, baseRevision, content, mutationId } = command
  return decks.runTransaction(userId, async (transaction) => {
    const stored = await transaction.findDeck(id)
    if (stored) {
      const appliedMutation = stored.recentMutations.find((mutation) => mutation.id === mutationId)
      if (appliedMutation) return appliedMutation.revision
      if (stored.content && isSameDeckContent(stored.content, content)) return stored.revision
      if (!stored.content || stored.revision !== baseRevision) throw createConflictRefusal(stored)
    } else if ((await transaction.countDecks()) >= MAX_DECKS_PER_USER) {
      throw new Refusal('deck_limit_reached', { details: { limit: MAX_DECKS_PER_USER } })
    }

    const revision = (await transaction.getLatestRevision()) + 1
    const mutations = [...(stored?.recentMutations ?? [])]
    if (mutationId) mutations.push({ id: mutationId, revision })
    const recentMutations = mutations.slice(-MAX_RECENT_MUTATIONS)
    await transaction.writeDeck({ id, content, revision, recentMutations, updatedAt: clock.now() })
    return revision
  })
}

/** Resolves to the revision of the tombstone. */
export function removeDeck({ decks, clock }: DeckDependencies, command: DeckCommand): Promise<number> {
  return decks.runTransaction(command.userId, async (transaction) => {
    const stored = await transaction.findDeck(command.id)
    if (!stored) throw new Refusal('deck_not_found')
    if (!stored.content) return stored.revision
    if (stored.revision !== command.baseRevision) throw createConflictRefusal(stored)

    const revision = (await transaction.getLatestRevision()) + 1
    await transaction.writeDeck({ ...stored, content: null, revision, updatedAt: clock.now() })
    return revision
  })
}
