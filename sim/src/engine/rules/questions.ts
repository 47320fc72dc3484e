import { getLowestBit } from '../bits.ts'
import { NONE, toCardIndex } from '../indices.ts'
import { QuestionKind } from '../state/flags.ts'
import type { Game } from '../state/game.ts'

/**
 * Has `player` pick one bit of the non-empty mask `options`. Returns `NONE` when the game must wait for the answer;
 * the caller then returns, and makes the same call again once the player has answered.
 */
export function ask(game: Game, player: number, kind: number, options: number): number {
  const answer = game.takeAnswer()
  if (answer !== NONE) return answer
  if ((options & (options - 1)) === 0) return getLowestBit(options)
  game.openQuestion(player, kind, options)
  return NONE
}

/** Keeps the lowest slot of each card, because copies of a card are not different choices. */
export function removeCopies(game: Game, owner: number, slots: number): number {
  let distinct = 0
  for (let rest = slots; rest !== 0;) {
    const slot = getLowestBit(rest)
    distinct |= 1 << slot
    rest &= ~game.table.copyMasks[toCardIndex(owner, slot)]!
  }
  return distinct
}

/** Like `ask`, for one of the `slots` of `owner`. */
export function askForCard(game: Game, player: number, owner: number, slots: number): number {
  const kind = player === owner ? QuestionKind.OwnCard : QuestionKind.OpponentCard
  return ask(game, player, kind, removeCopies(game, owner, slots))
}
