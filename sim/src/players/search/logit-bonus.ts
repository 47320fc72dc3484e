import { countBits, getLowestBit } from '../../engine/bits.ts'
import type { Game } from '../../engine/state/game.ts'
import { WEIGHT_SCALE } from '../evaluation/network.ts'

/** A card drawn before the attack may still be played, which the position after the turn does not show. */
const DRAWN_CARD_BONUS = Math.round(0.06 * WEIGHT_SCALE)
/** Keeps a card whose play changes nothing. */
const KEPT_CARD_BONUS = Math.round(0.005 * WEIGHT_SCALE)
/** The evaluation takes an Evolution in the hand as certain, although the opponent can shuffle it away. */
const STAGE_BONUS = Math.round(0.1 * WEIGHT_SCALE)

/** The log-odds to add to the evaluation of a turn that ends from `game`, in units of `1 / WEIGHT_SCALE`. */
export function getLogitBonus(game: Game): number {
  const player = game.turnPlayer
  const hand = game.getHand(player)
  let bonus = KEPT_CARD_BONUS * countBits(hand) + DRAWN_CARD_BONUS * countBits(hand & ~game.getRevealedHand(player))
  for (let rest = game.getPokemonMask(player); rest !== 0; rest &= rest - 1) {
    bonus += STAGE_BONUS * game.getTopCard(getLowestBit(rest)).stage
  }
  return bonus
}
