import { CardKind, type CompiledCard, type CompiledDeck } from '../compiled-card.ts'
import { SLOTS_PER_PLAYER } from '../indices.ts'

/** What is constant over all games between two decks. */
export interface CardTable {
  decks: readonly [CompiledDeck, CompiledDeck]
  /** Indexed by `CardIndex`. Unused slots repeat the deck's first card, and are never in a zone. */
  cards: readonly CompiledCard[]
  /** For each `CardIndex`, the slots of the same player that hold the same card, itself included. */
  copyMasks: Int32Array
  /** For each player, the slots that hold a Basic Pokémon. */
  basicMasks: Int32Array
}

export function findSlots(deck: CompiledDeck, isMatch: (card: CompiledCard) => boolean): number {
  return deck.cards.reduce((mask, card, slot) => (isMatch(card) ? mask | (1 << slot) : mask), 0)
}

export function createCardTable(decks: readonly [CompiledDeck, CompiledDeck]): CardTable {
  const cards: CompiledCard[] = []
  const copyMasks = new Int32Array(2 * SLOTS_PER_PLAYER)
  for (const deck of decks) {
    for (let slot = 0; slot < SLOTS_PER_PLAYER; slot++) {
      const card = deck.cards[slot] ?? deck.cards[0]!
      copyMasks[cards.length] = findSlots(deck, (other) => other === card)
      cards.push(card)
    }
  }
  const basicMasks = Int32Array.from(decks, (deck) => findSlots(deck, (card) => card.kind === CardKind.Basic))
  return { decks, cards, copyMasks, basicMasks }
}
