import { DECK_SIZE } from '@deck/domain/decks'
import { countBits } from '../../engine/bits.ts'
import { SLOTS_PER_PLAYER, Stat, StatGroup } from '../../engine/indices.ts'
import type { PokemonIndex } from '../../engine/observer.ts'
import { hasStat } from '../../engine/rules/passives.ts'
import { isFirstTurn } from '../../engine/rules/turns.ts'
import { ALL_DECK_SLOTS } from '../../engine/state/card-table.ts'
import type { Game } from '../../engine/state/game.ts'
import { Role } from '../profiles/card-profile.ts'

/** Chances are integers from 0 to this value. */
export const CERTAIN = 64

export const scaleByChance = (amount: number, chance: number): number => (amount * chance) >> 6

const toTableIndex = (poolSize: number, matchCount: number, drawCount: number) =>
  (poolSize << 10) | (matchCount << 5) | drawCount

/** The chance of at least one match in a draw without replacement. */
const DRAW_CHANCES = new Uint8Array(SLOTS_PER_PLAYER ** 3)
for (let poolSize = 1; poolSize < SLOTS_PER_PLAYER; poolSize++) {
  for (let matchCount = 1; matchCount <= poolSize; matchCount++) {
    let missChance = 1
    for (let drawCount = 1; drawCount < SLOTS_PER_PLAYER; drawCount++) {
      missChance *= Math.max(0, 1 - matchCount / Math.max(1, poolSize - drawCount + 1))
      DRAW_CHANCES[toTableIndex(poolSize, matchCount, drawCount)] = Math.round(CERTAIN * (1 - missChance))
    }
  }
}

export const ALL_SLOTS = ~0

/** The kinds of card that a player may be unable to play next turn. */
export const Lock = { Items: 1, Supporters: 2, Evolutions: 4 } as const

function findTrainerLocks(game: Game, active: PokemonIndex): number {
  if (hasStat(game, active, Stat.cannotPlayTrainers)) return Lock.Items | Lock.Supporters
  return (
    (hasStat(game, active, Stat.cannotPlayItems) ? Lock.Items : 0) |
    (hasStat(game, active, Stat.cannotPlaySupporters) ? Lock.Supporters : 0)
  )
}

/** What one player may hold. It reads the revealed part of the hand, and treats the rest and the deck as one pool. */
export class HandOdds {
  readonly groupSlots: Int32Array
  knownSlots = 0
  poolSlots = 0
  poolSize = 0
  unknownCount = 0
  /** The cards of the pool that the player has seen by their next attack. */
  drawCount = 0
  /** The slots whose chance of being in the hand the latest update may have changed. */
  changedSlots = 0
  /** Together they determine `getChance` and `isLocked`. The low bits are `knownSlots` and `poolSlots`. */
  handKey = 0
  poolKey = 0
  private locks = 0

  constructor(groupSlots: Int32Array) {
    this.groupSlots = groupSlots
  }

  update(game: Game, player: number): void {
    const hand = game.getHand(player)
    const knownSlots = hand & game.getRevealedHand(player)
    const poolSlots = game.getDeck(player) | (hand ^ knownSlots)
    const unknownCount = countBits(hand ^ knownSlots)
    const movedSlots = (knownSlots ^ this.knownSlots) | (poolSlots ^ this.poolSlots)
    const hasNewOdds = unknownCount !== this.unknownCount || (unknownCount > 0 && movedSlots !== 0)
    this.changedSlots = hasNewOdds ? ALL_SLOTS : movedSlots
    this.knownSlots = knownSlots
    this.poolSlots = poolSlots
    this.unknownCount = unknownCount
    if (movedSlots !== 0) this.poolSize = countBits(poolSlots)
    const active = game.getActive(player)
    const trainerLocks = game.mayHaveStatIn(active, StatGroup.TrainerLock) ? findTrainerLocks(game, active) : 0
    this.locks = trainerLocks | (isFirstTurn(game) ? Lock.Evolutions : 0)
    // The cards that a player has kept are less often the ones that they need.
    const drawCount = player === game.turnPlayer ? (3 * this.unknownCount + 5) >> 2 : this.unknownCount + 1
    this.drawCount = drawCount + ((this.knownSlots & this.groupSlots[Role.Draw]!) === 0 ? 0 : 2)
    this.handKey = (knownSlots & ALL_DECK_SLOTS) | (((this.drawCount << 3) | this.locks) << DECK_SIZE)
    this.poolKey = (poolSlots & ALL_DECK_SLOTS) | (this.poolSize << DECK_SIZE)
  }

  isLocked(lock: number): boolean {
    return (this.locks & lock) !== 0
  }

  /** The chance of holding one of `slots` when attacking, `laterTurnCount` turns after the next. */
  getChance(slots: number, laterTurnCount: number): number {
    if ((slots & this.knownSlots) !== 0) return CERTAIN
    if ((slots & this.poolSlots) === 0) return 0
    const drawCount = this.drawCount + 2 * laterTurnCount
    return DRAW_CHANCES[toTableIndex(this.poolSize, countBits(slots & this.poolSlots), drawCount)]!
  }

  /** The chance of a playable Trainer with `role`. Most Trainers that change an attack are Supporters. */
  getRoleChance(role: number): number {
    return this.isLocked(Lock.Supporters) ? 0 : this.getChance(this.groupSlots[role]!, 0)
  }

  /** The expected number of `slots` in the hand, in eighths. */
  countExpected(slots: number): number {
    if (slots === 0) return 0
    const knownCount = 8 * countBits(slots & this.knownSlots)
    if (this.unknownCount === 0) return knownCount
    return knownCount + (((8 * this.unknownCount * countBits(slots & this.poolSlots)) / this.poolSize) | 0)
  }
}
