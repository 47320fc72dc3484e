import { hasBit } from '../bits.ts'
import { hashSeed } from '../random.ts'
import type { Game } from '../state/game.ts'
import {
  appendSlot,
  dropFirstSlot,
  filterSlots,
  getFirstSlot,
  getSequenceLength,
  insertSlot,
  SEQUENCE_CAPACITY,
  toSlotMask,
} from '../state/slot-sequence.ts'
import { findFirstInOrder } from './luck.ts'

const TOP_CACHE_SIZE = 64

/** A search repeats the same draws and deals in every line of a turn, so `peekDeck` caches its recent results. */
const topCache = {
  seeds: new Int32Array(TOP_CACHE_SIZE),
  decks: new Int32Array(TOP_CACHE_SIZE),
  counts: new Int32Array(TOP_CACHE_SIZE),
  results: new Int32Array(TOP_CACHE_SIZE),
}

/** Returns the `count` cards of the deck of `player` that are nearest to the top. */
export function peekDeck(game: Game, player: number, count: number): number {
  if (game.hasPinnedCards(player)) return findTopSlots(game, player, count)
  const seed = game.getDeckOrder(player)
  const deck = game.getDeck(player)
  const entry = hashSeed(seed ^ deck, count) & (TOP_CACHE_SIZE - 1)
  if (topCache.seeds[entry] !== seed || topCache.decks[entry] !== deck || topCache.counts[entry] !== count) {
    topCache.seeds[entry] = seed
    topCache.decks[entry] = deck
    topCache.counts[entry] = count
    topCache.results[entry] = findTopSlots(game, player, count)
  }
  return topCache.results[entry]!
}

function findTopSlots(game: Game, player: number, count: number): number {
  const deck = game.getDeck(player)
  let top = 0
  for (let index = 0; index < count && top !== deck; index++) top |= 1 << findTopSlot(game, player, deck & ~top)
  return top
}

/** Returns the one of `slots`, which are in the deck of `player`, that is nearest to the top. */
export function findTopSlot(game: Game, player: number, slots: number): number {
  return game.hasPinnedCards(player)
    ? findTopSlotWithPins(game, player, slots)
    : findFirstInOrder(slots, game.getDeckOrder(player))
}

// A card that has left the deck can still be listed as pinned. It returns only with a shuffle, which clears the pins.
function findTopSlotWithPins(game: Game, player: number, slots: number): number {
  const top = filterSlots(game.getPinnedTop(player), slots)
  if (top !== 0) return getFirstSlot(top)
  const bottom = filterSlots(game.getPinnedBottom(player), slots)
  const unpinnedSlots = slots & ~toSlotMask(bottom)
  return unpinnedSlots === 0 ? getFirstSlot(bottom) : findFirstInOrder(unpinnedSlots, game.getDeckOrder(player))
}

export function clearPins(game: Game, player: number): void {
  game.setPinnedCards(player, 0, 0)
  game.setSeenInDeck(player, 0, 0)
  game.setSeenInDeck(player, 1, 0)
}

/** Pins the top `count` cards, so that a redeal for `viewer` keeps them in position, and returns their slots. */
export function showTopCards(game: Game, player: number, viewer: number, count: number): number {
  const deck = game.getDeck(player)
  let top = filterSlots(game.getPinnedTop(player), deck)
  let shownSlots = 0
  for (let index = 0; index < Math.min(count, SEQUENCE_CAPACITY) && shownSlots !== deck; index++) {
    const slot = findTopSlot(game, player, deck & ~shownSlots)
    if (!hasBit(toSlotMask(top), slot)) top = appendSlot(top, slot)
    shownSlots |= 1 << slot
  }
  game.setPinnedCards(player, top, filterSlots(game.getPinnedBottom(player), ~shownSlots))
  game.setSeenInDeck(player, viewer, game.getSeenInDeck(player, viewer) | shownSlots)
  return shownSlots
}

/** Moves `slot`, which `showTopCards` has pinned, so that `index` cards are above it. */
export function movePinnedCard(game: Game, player: number, slot: number, index: number): void {
  const otherCards = filterSlots(game.getPinnedTop(player), ~(1 << slot))
  game.setPinnedCards(player, insertSlot(otherCards, index, slot), game.getPinnedBottom(player))
}

export function putOnBottom(game: Game, player: number, slot: number): void {
  const otherSlots = game.getDeck(player) & ~(1 << slot)
  let bottom = filterSlots(game.getPinnedBottom(player), otherSlots)
  if (getSequenceLength(bottom) === SEQUENCE_CAPACITY) bottom = dropFirstSlot(bottom)
  game.setPinnedCards(player, filterSlots(game.getPinnedTop(player), otherSlots), appendSlot(bottom, slot))
}

/** Unpins the cards in the deck of `player` whose position `viewer` does not know. Returns the known top slots. */
export function unpinUnseenCards(game: Game, player: number, viewer: number): number {
  if (!game.hasPinnedCards(player)) return 0
  const seenSlots = game.getSeenInDeck(player, viewer) & game.getDeck(player)
  const top = filterSlots(game.getPinnedTop(player), seenSlots)
  const knownSlots = toSlotMask(top)
  game.setPinnedCards(player, top, player === viewer ? game.getPinnedBottom(player) : 0)
  game.setSeenInDeck(player, viewer, knownSlots)
  game.setSeenInDeck(player, viewer ^ 1, game.getSeenInDeck(player, viewer ^ 1) & knownSlots)
  return knownSlots
}
