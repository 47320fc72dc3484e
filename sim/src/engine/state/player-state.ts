import { hashSeed } from '../random.ts'
import { BOARD_STATE_END, BoardState } from './board-state.ts'

const HAND = BOARD_STATE_END
const DECK = HAND + 1
const DISCARD = HAND + 2
const REVEALED_HAND = HAND + 3
const DECK_ORDER = HAND + 4
const POINTS = HAND + 5
const NEXT_ENERGY = HAND + 6
const KNOCKED_OUT_TYPES = HAND + 7
const RANDOM_STREAMS = HAND + 8
const STREAM_COUNT = 4
const PLAYER_SIZE = 8 + STREAM_COUNT
export const PLAYER_STATE_END = HAND + 2 * PLAYER_SIZE

/** Adds accessors for each player's zones, points and luck. A zone is a mask of slots. */
export class PlayerState extends BoardState {
  getHand(player: number): number {
    return this.words[player * PLAYER_SIZE + HAND]!
  }
  setHand(player: number, slots: number): void {
    this.words[player * PLAYER_SIZE + HAND] = slots
  }

  getDeck(player: number): number {
    return this.words[player * PLAYER_SIZE + DECK]!
  }
  setDeck(player: number, slots: number): void {
    this.words[player * PLAYER_SIZE + DECK] = slots
  }

  getDiscard(player: number): number {
    return this.words[player * PLAYER_SIZE + DISCARD]!
  }
  setDiscard(player: number, slots: number): void {
    this.words[player * PLAYER_SIZE + DISCARD] = slots
  }

  /** The cards in the hand of `player` that the opponent knows. */
  getRevealedHand(player: number): number {
    return this.words[player * PLAYER_SIZE + REVEALED_HAND]!
  }
  setRevealedHand(player: number, slots: number): void {
    this.words[player * PLAYER_SIZE + REVEALED_HAND] = slots
  }

  /** The seed that ranks the slots in the deck from top to bottom. */
  getDeckOrder(player: number): number {
    return this.words[player * PLAYER_SIZE + DECK_ORDER]!
  }
  setDeckOrder(player: number, seed: number): void {
    this.words[player * PLAYER_SIZE + DECK_ORDER] = seed
  }

  getPoints(player: number): number {
    return this.words[player * PLAYER_SIZE + POINTS]!
  }
  addPoints(player: number, points: number): void {
    this.words[player * PLAYER_SIZE + POINTS]! += points
  }

  getNextEnergy(player: number): number {
    return this.words[player * PLAYER_SIZE + NEXT_ENERGY]!
  }
  setNextEnergy(player: number, type: number): void {
    this.words[player * PLAYER_SIZE + NEXT_ENERGY] = type
  }

  /** The types of the Pokémon that `player` lost to attack damage in the opponent's latest turn. */
  getKnockedOutTypes(player: number): number {
    return this.words[player * PLAYER_SIZE + KNOCKED_OUT_TYPES]!
  }
  setKnockedOutTypes(player: number, typeMask: number): void {
    this.words[player * PLAYER_SIZE + KNOCKED_OUT_TYPES] = typeMask
  }

  /** Returns the next 32 bits of one `RandomStream` of `player`. */
  nextRandom(player: number, stream: number): number {
    return hashSeed(0, this.words[player * PLAYER_SIZE + RANDOM_STREAMS + stream]!++)
  }

  /** Replaces all luck still to come: every random stream, and the order of both decks. */
  seedLuck(seed: number): void {
    let index = 0
    for (let player = 0; player < 2; player++) {
      this.setDeckOrder(player, hashSeed(seed, index++))
      for (let stream = 0; stream < STREAM_COUNT; stream++) {
        this.words[player * PLAYER_SIZE + RANDOM_STREAMS + stream] = hashSeed(seed, index++)
      }
    }
  }
}
