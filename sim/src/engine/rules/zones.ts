import type { CardZone } from '../../language/index.ts'
import { countBits, getLowestBit, hasBit } from '../bits.ts'
import { getCardBit, getCardOwner, getCardSlot, toCardIndex } from '../indices.ts'
import type { CardIndex } from '../observer.ts'
import { RandomStream } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { clearPins, peekDeck } from './deck-order.ts'

const MAX_HAND_SIZE = 10

export function getZone(game: Game, player: number, zone: CardZone): number {
  if (zone === 'hand') return game.getHand(player)
  return zone === 'deck' ? game.getDeck(player) : game.getDiscard(player)
}

export function isHandFull(game: Game, player: number): boolean {
  return countBits(game.getHand(player)) >= MAX_HAND_SIZE
}

export function shuffleDeck(game: Game, player: number): void {
  game.setDeckOrder(player, game.nextRandom(player, RandomStream.Shuffle))
  if (game.hasPinnedCards(player)) clearPins(game, player)
}

/** Cards taken at random leave an unpinned deck in a uniformly random order, so only a pinned one needs the shuffle. */
export function shuffleSearchedDeck(game: Game, player: number): void {
  if (game.hasPinnedCards(player)) shuffleDeck(game, player)
}

export function revealInHand(game: Game, player: number, slots: number): void {
  game.setRevealedHand(player, game.getRevealedHand(player) | slots)
}

export function drawCards(game: Game, player: number, count: number, source: CardIndex): void {
  for (let index = 0; index < count && game.getDeck(player) !== 0 && !isHandFull(game, player); index++) {
    const slot = getLowestBit(peekDeck(game, player, 1))
    game.setDeck(player, game.getDeck(player) & ~(1 << slot))
    game.setHand(player, game.getHand(player) | (1 << slot))
    if (hasBit(game.getSeenInDeck(player, player ^ 1), slot)) revealInHand(game, player, 1 << slot)
    game.observer?.onDraw?.(toCardIndex(player, slot), source)
  }
}

/** Removes `card` from the hand in view of the opponent, who cannot tell it from a copy that they have seen. */
export function takeFromHand(game: Game, card: CardIndex): void {
  const player = getCardOwner(card)
  game.setHand(player, game.getHand(player) & ~getCardBit(card))
  const revealed = game.getRevealedHand(player)
  const revealedCopies = revealed & game.table.copyMasks[card]!
  if (revealedCopies === 0) return
  const slot = hasBit(revealed, getCardSlot(card)) ? getCardSlot(card) : getLowestBit(revealedCopies)
  game.setRevealedHand(player, revealed & ~(1 << slot))
}

export function addToDiscard(game: Game, player: number, slots: number): void {
  game.setDiscard(player, game.getDiscard(player) | slots)
}

/** Puts face-up cards that are in no zone into `zone`. Cards that do not fit in the hand are discarded. */
export function putCards(game: Game, player: number, slots: number, zone: CardZone, source: CardIndex): void {
  for (let rest = slots; rest !== 0; rest &= rest - 1) {
    const bit = rest & -rest
    const destination = zone === 'hand' && isHandFull(game, player) ? 'discard' : zone
    if (destination === 'discard') addToDiscard(game, player, bit)
    else if (destination === 'deck') game.setDeck(player, game.getDeck(player) | bit)
    else {
      game.setHand(player, game.getHand(player) | bit)
      revealInHand(game, player, bit)
    }
    game.observer?.onCardMoved?.(toCardIndex(player, getLowestBit(bit)), destination, source)
  }
  if (zone === 'deck' && slots !== 0) shuffleDeck(game, player)
}

export function takeCard(game: Game, card: CardIndex, zone: CardZone): void {
  const player = getCardOwner(card)
  if (zone === 'hand') takeFromHand(game, card)
  else if (zone === 'deck') game.setDeck(player, game.getDeck(player) & ~getCardBit(card))
  else game.setDiscard(player, game.getDiscard(player) & ~getCardBit(card))
}

export function moveCards(
  game: Game,
  player: number,
  slots: number,
  from: CardZone,
  to: CardZone,
  source: CardIndex,
): void {
  const isSearch = from === 'deck' && to === 'hand'
  for (let rest = slots; rest !== 0; rest &= rest - 1) {
    const card = toCardIndex(player, getLowestBit(rest))
    takeCard(game, card, from)
    if (!isSearch) continue
    game.setHand(player, game.getHand(player) | getCardBit(card))
    game.observer?.onDraw?.(card, source)
  }
  if (!isSearch) putCards(game, player, slots, to, source)
}

/** When cards leave a hand unseen, the opponent no longer knows any of the others to be in it. */
export function concealHand(game: Game, player: number): void {
  game.setRevealedHand(player, 0)
}
