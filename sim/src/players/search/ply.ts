import { ActionList, type Action } from '../../engine/actions.ts'
import { applyAction } from '../../engine/apply-action.ts'
import type { CardTable } from '../../engine/state/card-table.ts'
import { Game } from '../../engine/state/game.ts'

/** The memory of one depth of a search. */
export class Ply {
  readonly depth: number
  readonly game: Game
  readonly actions = new ActionList()
  /** The roles of the follow-up actions to try once the open questions are answered. */
  followUpRoles = 0
  /** Whether the line is of no use unless a follow-up action comes. */
  needsFollowUp = false
  /** Deep plies are rarely needed, so each is created on first use. */
  private child: Ply | null = null

  constructor(table: CardTable, depth: number) {
    this.depth = depth
    this.game = new Game(table)
  }

  copyToChild(): Ply {
    const child = (this.child ??= new Ply(this.game.table, this.depth + 1))
    child.game.copyFrom(this.game)
    return child
  }

  /** `coins` are the child's `forcedCoins`. */
  applyToChild(action: Action, coins: number): Ply {
    const child = this.copyToChild()
    child.game.forcedCoins = coins
    applyAction(child.game, action)
    return child
  }
}
