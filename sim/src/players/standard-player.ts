import { ActionKind, ActionList, createAction, getActionCard, getActionKind, type Action } from '../engine/actions.ts'
import { applyAction } from '../engine/apply-action.ts'
import { getLowestBit } from '../engine/bits.ts'
import { NONE } from '../engine/indices.ts'
import { listActions } from '../engine/list-actions.ts'
import { hashSeed } from '../engine/random.ts'
import { redealHiddenCards } from '../engine/redeal.ts'
import type { CardTable } from '../engine/state/card-table.ts'
import { Phase, QuestionKind } from '../engine/state/flags.ts'
import type { Game } from '../engine/state/game.ts'
import { Evaluator, WIN } from './evaluation/evaluator.ts'
import type { CompiledWeights } from './evaluation/network.ts'
import type { Player } from './player.ts'
import { Stage } from './search/action-stages.ts'
import { END_TURN } from './search/lookahead.ts'
import { TurnPlanner } from './search/turn-planner.ts'

/** Plans its own turn, and leaves everything after it to a fitted evaluation. */
export class StandardPlayer implements Player {
  private readonly evaluator: Evaluator
  private readonly planner: TurnPlanner
  private readonly placements = new ActionList()
  private seed = 0
  /** The turn that the planner is in the middle of, or `NONE`. */
  private plannedTurn = NONE
  /** The turn in which another Supporter was preferred to one that draws. */
  private deferredDrawTurn = NONE

  constructor(table: CardTable, weights: CompiledWeights) {
    this.evaluator = new Evaluator(table, weights)
    this.planner = new TurnPlanner(table, this.evaluator)
  }

  startGame(seed: number): void {
    this.seed = seed >> 1
    this.planner.startGame()
    this.plannedTurn = this.deferredDrawTurn = NONE
  }

  chooseAction(game: Game, actions: ActionList): Action {
    if (game.phase === Phase.SetUp) return this.choosePlacement(game, actions)
    if (game.decidingPlayer !== game.turnPlayer) return this.chooseBest(game, actions)
    if (game.questionOptions === 0) {
      const draw = this.findDraw(game, actions)
      if (draw !== NONE) return draw
    }
    this.loadRoot(game)
    if (this.plannedTurn !== game.turn) this.planner.reset()
    this.plannedTurn = game.turn
    return this.planner.chooseAction(actions)
  }

  /** Gives the planner the game as the deciding player knows it. The sample is the same throughout a turn. */
  private loadRoot(game: Game): Game {
    const { root } = this.planner
    const player = game.decidingPlayer
    root.copyFrom(game)
    redealHiddenCards(root, player, hashSeed(this.seed, game.turn))
    root.setRevealedHand(player, root.getHand(player))
    return root
  }

  /** Draws come first, so that the other actions are chosen with the new cards known. */
  private findDraw(game: Game, actions: ActionList): Action {
    const { planner } = this
    let drawSupporter = NONE
    let supporterCount = 0
    for (let index = 0; index < actions.count; index++) {
      const action = actions.get(index)
      if (planner.classifier.getStage(action) === Stage.FreeDraw) return action
      if (!planner.isSupporter(action)) continue
      supporterCount++
      if (this.isFreeDraw(action)) drawSupporter = action
    }
    if (drawSupporter === NONE || this.deferredDrawTurn === game.turn) return NONE
    if (supporterCount === 1) return drawSupporter

    this.loadRoot(game)
    planner.reset()
    this.plannedTurn = NONE
    const supporter = planner.simulateUntilSupporter(Stage.Supporter)
    if (supporter === NONE) return drawSupporter
    if (this.isFreeDraw(supporter)) return this.findPlay(actions, getActionCard(supporter))
    this.deferredDrawTurn = game.turn
    return NONE
  }

  private isFreeDraw(action: Action): boolean {
    return this.evaluator.profiles[getActionCard(action)]!.card.isFreeDraw
  }

  private findPlay(actions: ActionList, card: number): Action {
    for (let index = 0; index < actions.count; index++) {
      const action = actions.get(index)
      if (getActionKind(action) === ActionKind.PlayCard && getActionCard(action) === card) return action
    }
    return NONE
  }

  /** The Bench is filled in the first turn, when the opponent's Pokémon are known, unless they can attack before. */
  private choosePlacement(game: Game, actions: ActionList): Action {
    const player = game.turnPlayer
    if (game.getPokemonMask(player) === 0) return this.chooseBest(game, actions)
    if (player === game.firstPlayer || game.getBenchMask(player) !== 0) return END_TURN
    for (let index = 0; index < actions.count; index++) {
      const action = actions.get(index)
      if (action !== END_TURN && !this.evaluator.profiles[getActionCard(action)]!.card.triggersWhenBenched)
        return action
    }
    return END_TURN
  }

  /** For a choice outside the player's own turn: compares the turns that follow each action. */
  private chooseBest(game: Game, actions: ActionList): Action {
    const player = game.decidingPlayer
    let bestAction = NONE
    let bestValue = -1
    for (let index = 0; index < actions.count; index++) {
      const root = this.loadRoot(game)
      applyAction(root, actions.get(index))
      if (game.phase === Phase.SetUp) this.skipToFirstTurn(root, player)
      if (game.questionKind === QuestionKind.Promotion) this.skipQuestions(root)
      const isOwnTurn = root.turnPlayer === player
      const turnValue = this.planner.estimateTurnValue()
      const value = isOwnTurn ? turnValue : WIN - turnValue
      if (value <= bestValue) continue
      bestAction = actions.get(index)
      bestValue = value
    }
    this.plannedTurn = NONE
    return bestAction
  }

  private skipQuestions(root: Game): void {
    while (root.questionOptions !== 0) {
      applyAction(root, createAction(ActionKind.Answer, 0, getLowestBit(root.questionOptions)))
    }
  }

  /** The opponent places one Pokémon and, if they go first, passes. */
  private skipToFirstTurn(root: Game, player: number): void {
    while (root.phase === Phase.SetUp || (root.turnPlayer !== player && root.phase !== Phase.Over)) {
      listActions(root, this.placements)
      applyAction(root, this.placements.get(0))
    }
  }
}
