import { getLowestBit } from '../bits.ts'
import { NONE } from '../indices.ts'
import { hashSeed, scaleRandom } from '../random.ts'
import { Phase, RandomStream, TurnFlag } from '../state/flags.ts'
import type { Game } from '../state/game.ts'

/**
 * Returns the bit of `mask` that comes first in the random order `seed`, or `NONE`. A bit's rank does not depend on
 * the other bits, so two lists that differ in one slot draw all other slots in the same order.
 */
export function findFirstInOrder(mask: number, seed: number): number {
  if (mask === 0) return NONE
  let lowestKey = 0x7fffffff
  for (let rest = mask; rest !== 0; rest &= rest - 1) {
    const bit = getLowestBit(rest)
    // A minimum without a branch: this comparison is unpredictable.
    const difference = ((hashSeed(seed, bit) & 0x7fffffe0) | bit) - lowestKey
    lowestKey += difference & (difference >> 31)
  }
  return lowestKey & 31
}

export function pickRandomBit(game: Game, player: number, mask: number): number {
  return findFirstInOrder(mask, game.nextRandom(player, RandomStream.Pick))
}

export function pickRandomIndex(game: Game, player: number, count: number): number {
  return scaleRandom(game.nextRandom(player, RandomStream.Pick), count)
}

export function flipCoin(game: Game, player: number): boolean {
  const forced = game.forcedCoins
  if (forced > 1) game.forcedCoins = forced >> 1
  const isHeads = ((forced > 1 ? forced : game.nextRandom(player, RandomStream.Coin)) & 1) === 1
  game.observer?.onCoin?.(player, isHeads)
  return isHeads
}

/** Flips for the effect of a card, which `TurnFlag.NextCoinIsHeads` can decide. Checkup is outside the turn. */
export function flipEffectCoin(game: Game, player: number): boolean {
  const isOwnTurn = player === game.turnPlayer && game.phase !== Phase.TurnStart
  if (!isOwnTurn || !game.hasTurnFlag(TurnFlag.NextCoinIsHeads)) return flipCoin(game, player)
  game.turnFlags &= ~TurnFlag.NextCoinIsHeads
  game.observer?.onCoin?.(player, true)
  return true
}

export function rollEnergy(game: Game, player: number): number {
  const { energyTypes } = game.table.decks[player]!
  if (energyTypes.length === 1) return energyTypes[0]!
  return energyTypes[scaleRandom(game.nextRandom(player, RandomStream.Energy), energyTypes.length)]!
}
