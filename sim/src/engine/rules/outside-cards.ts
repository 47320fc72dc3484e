import { getLowestBit } from '../bits.ts'
import { getCardBit, getCardOwner, NONE, toCardIndex } from '../indices.ts'
import type { CardIndex } from '../observer.ts'
import { ALL_DECK_SLOTS } from '../state/card-table.ts'
import type { Game } from '../state/game.ts'

// A card from outside the deck takes a slot that the card table has reserved for it and that is in no zone.

function getUsedSlots(game: Game, player: number): number {
  let slots = game.getHand(player) | game.getDeck(player) | game.getDiscard(player)
  for (let rest = game.getPokemonMask(player); rest !== 0; rest &= rest - 1) {
    slots |= game.getEvolutionStack(getLowestBit(rest)) | game.getTools(getLowestBit(rest))
  }
  return game.stadium !== NONE && getCardOwner(game.stadium) === player ? slots | getCardBit(game.stadium) : slots
}

/** Returns one of `slots` for a new rental card, or `NONE`. If none is free, a discarded rental card is reused. */
export function findRentalSlot(game: Game, player: number, slots: number): number {
  const rentalSlots = slots & ~ALL_DECK_SLOTS
  return getLowestBit(rentalSlots & ~getUsedSlots(game, player) || rentalSlots & game.getDiscard(player))
}

/** Returns the free slot of `player` that can hold the opponent's `card`, or `NONE`. */
export function findSlotForStolenCard(game: Game, player: number, card: CardIndex): number {
  const slot = game.table.pools[player]!.cards.indexOf(game.cards[card]!)
  if (slot === NONE) return NONE
  return getLowestBit(game.table.copyMasks[toCardIndex(player, slot)]! & ~getUsedSlots(game, player))
}
