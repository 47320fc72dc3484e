import {
  ActionKind,
  createAction,
  getActionCard,
  getActionKind,
  type Action,
  type ActionList,
} from '../engine/actions.ts'
import { applyAction } from '../engine/apply-action.ts'
import { countBits, getLowestBit } from '../engine/bits.ts'
import { CardKind } from '../engine/compiled-card.ts'
import { NONE } from '../engine/indices.ts'
import { RandomSource } from '../engine/random.ts'
import { redealHiddenCards } from '../engine/redeal.ts'
import { getRetreatCost } from '../engine/rules/pokemon-stats.ts'
import { canRetreat } from '../engine/rules/retreat.ts'
import type { CardTable } from '../engine/state/card-table.ts'
import { Phase } from '../engine/state/flags.ts'
import { Game } from '../engine/state/game.ts'
import { createCardProfiles, type CardProfile } from './card-profiles.ts'
import { evaluateGame } from './evaluate.ts'
import { choosePlacement } from './placement.ts'
import type { Player } from './player.ts'
import { WEIGHTS } from './weights.ts'

/** Questions that follow an action are searched to this depth, and get their first option beyond it. */
const MAX_DEPTH = 4

/** Two runs of alternating coins. Every flip is heads in exactly one of them. */
const HEADS_FIRST_COINS = 0b1_0101_0101_0101
const TAILS_FIRST_COINS = 0b1_1010_1010_1010

/** Puts a useful draw ahead of other useful actions, so that those are chosen with the new cards known. */
const DRAW_PRIORITY = 10 * WEIGHTS.point

const BELOW_ANY_VALUE = -2 * WEIGHTS.win

/** Takes actions that improve the evaluation, one at a time, and then ends the turn in the best way. */
export class StandardPlayer implements Player {
  private readonly random = new RandomSource()
  private readonly profiles: readonly CardProfile[]
  /** Indexed by search depth. The first is the redealt copy of the real game. */
  private readonly games: readonly Game[]
  private player = 0

  constructor(table: CardTable) {
    this.profiles = createCardProfiles(table)
    this.games = Array.from({ length: MAX_DEPTH + 1 }, () => new Game(table))
  }

  startGame(seed: number): void {
    this.random.reset(seed)
  }

  chooseAction(game: Game, actions: ActionList): Action {
    if (game.phase === Phase.SetUp) return choosePlacement(actions, game.cards, this.profiles)
    const root = this.games[0]!
    this.player = game.decidingPlayer
    root.copyFrom(game)
    redealHiddenCards(root, this.player, this.random.nextSeed())
    return root.questionOptions === 0 ? this.chooseTurnAction(actions) : this.chooseAnswer(actions)
  }

  private chooseAnswer(actions: ActionList): Action {
    let bestAction = NONE
    let bestValue = BELOW_ANY_VALUE
    for (let index = 0; index < actions.count; index++) {
      const value = this.evaluateOverCoins(actions.get(index))
      if (value > bestValue) {
        bestAction = actions.get(index)
        bestValue = value
      }
    }
    return bestAction
  }

  private chooseTurnAction(actions: ActionList): Action {
    const root = this.games[0]!
    const child = this.games[1]!
    const currentValue = evaluateGame(root, this.profiles, this.player)
    let bestEnding = NONE
    let bestEndingValue = BELOW_ANY_VALUE
    let bestPlay = NONE
    let bestPlayPriority = 0
    let bestSupporter = NONE
    let bestSupporterGain = 0
    let bestSupporterPriority = 0

    for (let index = 0; index < actions.count; index++) {
      const action = actions.get(index)
      const value = this.evaluateOverCoins(action)
      if (value === WEIGHTS.win) return action
      const gain = value - currentValue
      const priority = gain + (this.isPureDraw(root, child) ? DRAW_PRIORITY : 0)
      if (child.turn !== root.turn || (child.phase !== Phase.Main && child.phase !== Phase.Retreat)) {
        if (value <= bestEndingValue) continue
        bestEnding = action
        bestEndingValue = value
      } else if (
        getActionKind(action) === ActionKind.PlayCard &&
        root.cards[getActionCard(action)]!.kind === CardKind.Supporter
      ) {
        // Supporters exclude one another, so they compete on gain alone.
        if (gain <= bestSupporterGain) continue
        bestSupporter = action
        bestSupporterGain = gain
        bestSupporterPriority = priority
      } else if (gain > 0 && priority > bestPlayPriority) {
        bestPlay = action
        bestPlayPriority = priority
      }
    }
    if (bestSupporterPriority > bestPlayPriority) return bestSupporter
    return bestPlay === NONE ? bestEnding : bestPlay
  }

  /** Whether cards left the deck while at most the card that was played left the hand. */
  private isPureDraw(before: Game, after: Game): boolean {
    const { player } = this
    return (
      after.getDeck(player) !== before.getDeck(player) &&
      countBits(before.getHand(player) & ~after.getHand(player)) <= 1
    )
  }

  private evaluateOverCoins(action: Action): number {
    const root = this.games[0]!
    root.forcedCoins = HEADS_FIRST_COINS
    const value = this.evaluateAction(0, action)
    if (this.games[1]!.forcedCoins === HEADS_FIRST_COINS) return value
    root.forcedCoins = TAILS_FIRST_COINS
    return (value + this.evaluateAction(0, action)) >> 1
  }

  /** Applies `action` to a copy of the game at `parentDepth`, and scores the result. */
  private evaluateAction(parentDepth: number, action: Action): number {
    const depth = parentDepth + 1
    const parent = this.games[parentDepth]!
    const game = this.games[depth]!
    game.copyFrom(parent)
    applyAction(game, action)
    while (game.questionOptions !== 0) {
      if (depth < MAX_DEPTH) return this.evaluateBestTarget(depth, ActionKind.Answer, game.questionOptions)
      applyAction(game, createAction(ActionKind.Answer, 0, getLowestBit(game.questionOptions)))
    }
    const value = evaluateGame(game, this.profiles, this.player)
    if (depth > 1 || !this.hasEasedRetreat(parent, game)) return value
    return Math.max(value, this.evaluateBestTarget(depth, ActionKind.Retreat, game.getBenchMask(this.player)))
  }

  /** The value after the deciding player, who may be the opponent, takes the action of `kind` that suits them best. */
  private evaluateBestTarget(depth: number, kind: number, targets: number): number {
    const sign = this.games[depth]!.decidingPlayer === this.player ? 1 : -1
    let bestValue = BELOW_ANY_VALUE
    for (let rest = targets; rest !== 0; rest &= rest - 1) {
      bestValue = Math.max(bestValue, sign * this.evaluateAction(depth, createAction(kind, 0, getLowestBit(rest))))
    }
    return sign * bestValue
  }

  /** An action that makes a retreat possible or cheaper shows its worth only after that retreat. */
  private hasEasedRetreat(before: Game, after: Game): boolean {
    const active = before.getActive(this.player)
    if (before.questionOptions !== 0 || after.turn !== before.turn || after.phase !== Phase.Main) return false
    if (after.getActive(this.player) !== active || !canRetreat(after, active)) return false
    return !canRetreat(before, active) || getRetreatCost(after, active) < getRetreatCost(before, active)
  }
}
