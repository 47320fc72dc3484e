import { deleteDeck, listDecks, putDeck } from '@deck/contract/decks'
import type { Router } from '../../http/router.ts'
import { listDeckChanges, removeDeck, saveDeck, type DeckDependencies } from './sync-decks.ts'

export function addDeckRoutes(router: Router, deps: DeckDependencies): void {
  router.addEndpoint(listDecks, ({ userId, query }) => listDeckChanges(deps, userId, query.afterRevision))

  router.addEndpoint(putDeck, async ({ userId, params, body }) => {
    const { baseRevision, mutationId, ...content } = body
    return { revision: await saveDeck(deps, { userId, id: params.id, baseRevision, mutationId, content }) }
  })

  router.addEndpoint(deleteDeck, async ({ userId, params, query }) => ({
    revision: await removeDeck(deps, { userId, id: params.id, baseRevision: query.baseRevision }),
  }))
}
