import { getCardOwner, getCardSlot, NONE, toCardIndex } from '../indices.ts'
import type { CardIndex } from '../observer.ts'
import { hashSeed } from '../random.ts'
import { BOARD_STATE_END, BoardState } from './board-state.ts'
import type { SlotSequence } from './slot-sequence.ts'

const STREAM_COUNT = 4
/** One byte for each of a player's 15 turns. */
const ATTACK_LOG_SIZE = 4

// Each field is a run of one element for each player.
const HAND = BOARD_STATE_END
const DECK = HAND + 2
const DISCARD = HAND + 4
const REVEALED_HAND = HAND + 6
const DECK_ORDER = HAND + 8
const POINTS = HAND + 10
const NEXT_ENERGY = HAND + 12
const KNOCKED_OUT_TYPES = HAND + 14
const KNOCK_OUTS_SUFFERED = HAND + 16
const TURN_POINTS = HAND + 18
const PINNED_TOP = HAND + 20
const PINNED_BOTTOM = HAND + 22
const SEEN_IN_DECK = HAND + 24
const ATTACK_LOG = HAND + 28
const RANDOM_STREAMS = ATTACK_LOG + 2 * ATTACK_LOG_SIZE
export const PLAYER_STATE_END = RANDOM_STREAMS + 2 * STREAM_COUNT

/** Adds accessors for each player's zones, points, history and luck. A zone is a mask of slots. */
export class PlayerState extends BoardState {
  getHand(player: number): number {
    return this.words[player + HAND]!
  }
  setHand(player: number, slots: number): void {
    this.words[player + HAND] = slots
  }

  getDeck(player: number): number {
    return this.words[player + DECK]!
  }
  setDeck(player: number, slots: number): void {
    this.words[player + DECK] = slots
  }

  getDiscard(player: number): number {
    return this.words[player + DISCARD]!
  }
  setDiscard(player: number, slots: number): void {
    this.words[player + DISCARD] = slots
  }

  /** The cards in the hand of `player` that the opponent knows. */
  getRevealedHand(player: number): number {
    return this.words[player + REVEALED_HAND]!
  }
  setRevealedHand(player: number, slots: number): void {
    this.words[player + REVEALED_HAND] = slots
  }

  /** The seed that ranks the slots in the deck from top to bottom. */
  getDeckOrder(player: number): number {
    return this.words[player + DECK_ORDER]!
  }
  setDeckOrder(player: number, seed: number): void {
    this.words[player + DECK_ORDER] = seed
  }

  // Pinned cards have a fixed position at one end of the deck, whatever their rank. Both run from top to bottom.
  hasPinnedCards(player: number): boolean {
    return (this.words[player + PINNED_TOP]! | this.words[player + PINNED_BOTTOM]!) !== 0
  }
  getPinnedTop(player: number): SlotSequence {
    return this.words[player + PINNED_TOP]!
  }
  getPinnedBottom(player: number): SlotSequence {
    return this.words[player + PINNED_BOTTOM]!
  }
  setPinnedCards(player: number, top: SlotSequence, bottom: SlotSequence): void {
    this.words[player + PINNED_TOP] = top
    this.words[player + PINNED_BOTTOM] = bottom
  }

  /** The cards pinned to the top of the deck of `player` whose position `viewer` knows. */
  getSeenInDeck(player: number, viewer: number): number {
    return this.words[player * 2 + SEEN_IN_DECK + viewer]!
  }
  setSeenInDeck(player: number, viewer: number, slots: number): void {
    this.words[player * 2 + SEEN_IN_DECK + viewer] = slots
  }

  getPoints(player: number): number {
    return this.words[player + POINTS]!
  }
  addPoints(player: number, points: number): void {
    this.words[player + POINTS]! += points
  }

  /** The points that `player` scored in their own latest turn. */
  getTurnPoints(player: number): number {
    return this.words[player + TURN_POINTS]!
  }
  setTurnPoints(player: number, points: number): void {
    this.words[player + TURN_POINTS] = points
  }

  getKnockOutsSuffered(player: number): number {
    return this.words[player + KNOCK_OUTS_SUFFERED]!
  }
  addKnockOutSuffered(player: number): void {
    this.words[player + KNOCK_OUTS_SUFFERED]!++
  }

  logAttack(turn: number, card: CardIndex, attackIndex: number): void {
    const round = (turn - 1) >> 1
    const entry = ((getCardSlot(card) + 1) << 2) | attackIndex
    this.words[getCardOwner(card) * ATTACK_LOG_SIZE + ATTACK_LOG + (round >> 2)]! |= entry << ((round & 3) * 8)
  }
  /** The name of the attack that `player` used in their own `turn`, or `NONE`. */
  getLoggedAttackNameId(player: number, turn: number): number {
    const round = (turn - 1) >> 1
    const entry = (this.words[player * ATTACK_LOG_SIZE + ATTACK_LOG + (round >> 2)]! >> ((round & 3) * 8)) & 0xff
    return entry === 0 ? NONE : this.cards[toCardIndex(player, (entry >> 2) - 1)]!.attacks[entry & 3]!.nameId
  }

  getNextEnergy(player: number): number {
    return this.words[player + NEXT_ENERGY]!
  }
  setNextEnergy(player: number, type: number): void {
    this.words[player + NEXT_ENERGY] = type
  }

  /** The types of the Pokémon that `player` lost to attack damage in the opponent's latest turn. */
  getKnockedOutTypes(player: number): number {
    return this.words[player + KNOCKED_OUT_TYPES]!
  }
  setKnockedOutTypes(player: number, typeMask: number): void {
    this.words[player + KNOCKED_OUT_TYPES] = typeMask
  }

  /** Returns the next 32 bits of one `RandomStream` of `player`. */
  nextRandom(player: number, stream: number): number {
    return hashSeed(0, this.words[player * STREAM_COUNT + RANDOM_STREAMS + stream]!++)
  }

  /** Replaces all luck still to come: every random stream, and the order of both decks. */
  seedLuck(seed: number): void {
    let index = 0
    for (let player = 0; player < 2; player++) {
      this.setDeckOrder(player, hashSeed(seed, index++))
      for (let stream = 0; stream < STREAM_COUNT; stream++) {
        this.words[player * STREAM_COUNT + RANDOM_STREAMS + stream] = hashSeed(seed, index++)
      }
    }
  }
}
