import type { Action, ActionList } from '../engine/actions.ts'
import type { Game } from '../engine/state/game.ts'

export interface Player {
  /** Forgets the previous game. `seed` drives all of the player's own randomness in the next one. */
  startGame(seed: number): void
  /** Picks one of two or more `actions`. The choice must not depend on what is hidden from the deciding player. */
  chooseAction(game: Game, actions: ActionList): Action
}
