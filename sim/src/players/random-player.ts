import type { Action, ActionList } from '../engine/actions.ts'
import { RandomSource } from '../engine/random.ts'
import type { Game } from '../engine/state/game.ts'
import type { Player } from './player.ts'

/** Picks uniformly among the legal actions. */
export class RandomPlayer implements Player {
  private readonly random = new RandomSource()

  startGame(seed: number): void {
    this.random.reset(seed)
  }

  chooseAction(_game: Game, actions: ActionList): Action {
    return actions.get(this.random.nextBelow(actions.count))
  }
}
