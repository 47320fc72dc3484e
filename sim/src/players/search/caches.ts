import type { Action } from '../../engine/actions.ts'
import { getLowestBit, hasBit } from '../../engine/bits.ts'
import { NONE } from '../../engine/indices.ts'
import { getDiscardHolder } from '../../engine/state/board-state.ts'
import { QuestionKind } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'

const ANSWER_CACHE_SIZE = 16
const ENDING_CACHE_SIZE = 64

function mixHash(hash: number, value: number): number {
  const product = Math.imul(hash ^ value, 0x2c1b3c6d)
  return product ^ (product >>> 15)
}

/** A key is never 0, which marks an empty entry, and fits in a small integer. */
const toKey = (hash: number) => (hash >> 2) | (1 << 28)

function hashEnergy(game: Game, holder: number): number {
  const types = game.getEnergyTypeMask(holder)
  return types && types | (game.getEnergyTotal(holder) << 12) | (game.getEnergy(holder, getLowestBit(types)) << 20)
}

/** Hashes what the actions of one turn can change. */
export function getPositionKey(game: Game): number {
  const player = game.turnPlayer
  let hash = mixHash(game.turn | (game.activeMask << 8) | (game.inPlayMask << 16), game.stadium << 24)
  hash = mixHash(hash, game.turnFlags)
  hash = mixHash(hash, game.getHand(player))
  hash = mixHash(hash, game.getRevealedHand(player))
  hash = mixHash(hash, game.getDeck(player))
  hash = mixHash(hash, game.getHand(player ^ 1))
  hash = mixHash(hash, game.getRevealedHand(player ^ 1))
  hash = mixHash(hash, hashEnergy(game, getDiscardHolder(player)) ^ (game.getNextEnergy(player) << 27))
  for (let index = 0; index < game.lastingCount; index++) hash = mixHash(hash, game.getLasting(index))
  for (let rest = game.inPlayMask; rest !== 0; rest &= rest - 1) {
    const pokemon = getLowestBit(rest)
    hash = mixHash(
      hash,
      game.getTopCardIndex(pokemon) | (game.getDamage(pokemon) << 6) | (game.getFlags(pokemon) << 16),
    )
    hash = mixHash(mixHash(hash, game.getTools(pokemon)), hashEnergy(game, pokemon))
  }
  return toKey(hash)
}

/** The best way to end the turn in each recent position. Different orders of actions often reach the same one. */
export class EndingCache {
  private readonly keys = new Int32Array(ENDING_CACHE_SIZE)
  private readonly values = new Int32Array(ENDING_CACHE_SIZE)
  private readonly endings = new Int32Array(ENDING_CACHE_SIZE)

  clear(): void {
    this.keys.fill(0)
  }

  /** Returns `NONE` for a position that is not cached. */
  getValue(key: number): number {
    return this.keys[key & (ENDING_CACHE_SIZE - 1)] === key ? this.values[key & (ENDING_CACHE_SIZE - 1)]! : NONE
  }

  /** The position must be cached. */
  getEnding(key: number): Action {
    return this.endings[key & (ENDING_CACHE_SIZE - 1)]!
  }

  set(key: number, ending: Action, value: number): void {
    const entry = key & (ENDING_CACHE_SIZE - 1)
    this.keys[entry] = key
    this.endings[entry] = ending
    this.values[entry] = value
  }
}

function getQuestionKey(game: Game): number {
  const source = game.hasQueuedEffect ? game.runningFrame : NONE
  return toKey(mixHash(mixHash(game.questionOptions, game.activeMask << 22), source))
}

/** The best answers to the questions that recur between the lines of a turn, such as the opponent's promotion. */
export class AnswerCache {
  private readonly keys = new Int32Array(ANSWER_CACHE_SIZE)
  private readonly answers = new Int32Array(ANSWER_CACHE_SIZE)

  clear(): void {
    this.keys.fill(0)
  }

  /** Returns the cached answer to the open question of `game`, or `NONE`. */
  get(game: Game): number {
    const key = getQuestionKey(game)
    const answer = this.answers[key & (ANSWER_CACHE_SIZE - 1)]!
    // The best branch, such as whether to flip again, depends on more than the key holds.
    const isCached = this.keys[key & (ANSWER_CACHE_SIZE - 1)] === key && game.questionKind !== QuestionKind.Branch
    return isCached && hasBit(game.questionOptions, answer) ? answer : NONE
  }

  set(game: Game, answer: number): void {
    const key = getQuestionKey(game)
    this.keys[key & (ANSWER_CACHE_SIZE - 1)] = key
    this.answers[key & (ANSWER_CACHE_SIZE - 1)] = answer
  }
}
