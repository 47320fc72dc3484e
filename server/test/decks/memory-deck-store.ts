/** An in-memory `DeckStore`. */
export function createMemoryDeckStore() {
  const decksByOwnerId = new Map()
  let lastTransaction = Promise.resolve()

  async function runOnSnapshot(ownerId, operation) {
    const decks = new Map(decksByOwnerId.get(ownerId))
    const result = await operation({
      findDeck: async (id) => decks.get(id),
      countDecks: async () => [...decks.values()].filter((deck) => deck.content).length,
      getLatestRevision: async () => Math.max(0, ...[...decks.values()].map((deck) => deck.revision)),
      writeDeck: async (deck) => void decks.set(deck.id, deck),
    })
    decksByOwnerId.set(ownerId, decks)
    return result
  }

  return {
    async listChanges(ownerId, afterRevision) {
      const decks = [...(decksByOwnerId.get(ownerId)?.values() ?? [])]
      return decks.filter((deck) => deck.revision > afterRevision).sort((left, right) => left.revision - right.revision)
    },

    runTransaction(ownerId, operation) {
      const runOperation = () => runOnSnapshot(ownerId, operation)
      lastTransaction = lastTransaction.then(runOperation, runOperation)
      return lastTransaction
    },
  }
}
