import {
  ActionKind,
  ActionList,
  createAction,
  getActionKind,
  getActionTarget,
  type Action,
} from '../../engine/actions.ts'
import { applyAction } from '../../engine/apply-action.ts'
import { getLowestBit, hasBit } from '../../engine/bits.ts'
import { NONE } from '../../engine/indices.ts'
import { listActions, listAttacks } from '../../engine/list-actions.ts'
import type { CardTable } from '../../engine/state/card-table.ts'
import { Phase, QuestionKind } from '../../engine/state/flags.ts'
import { Game } from '../../engine/state/game.ts'
import { WIN, type Evaluator } from '../evaluation/evaluator.ts'
import { CERTAIN } from '../evaluation/hand-odds.ts'
import { ActionClassifier, ActionRole, Stage } from './action-stages.ts'
import { AnswerCache, EndingCache, getPositionKey } from './caches.ts'
import { findDefaultAction } from './default-actions.ts'
import { ANSWER_FOLLOW_UPS, findFollowUpRoles, FINISHERS, isOnlyPreparation } from './follow-ups.ts'
import { getLogitBonus } from './logit-bonus.ts'
import { ActionPruner } from './pruning.ts'

const MAX_DEPTH = 8
export const END_TURN = createAction(ActionKind.EndTurn, 0, 0)

/** Runs of coins, from the lowest bit up. Weighted 1:2:1 they are exact for two coins, and unbiased for more. */
const LUCKY_COINS = 0b1_1010_1010_1011
const EVEN_COINS = 0b1_0101_0101_0101
const UNLUCKY_COINS = 0b1_1010_1010_1000

/** The chance of a knock-out from which any retreat is worth scoring. */
const NOTABLE_RISK = CERTAIN / 4

/**
 * Scores an action by playing the rest of the turn after it: its questions and coins, the follow-up actions that give
 * it its purpose, the default actions and the best attack. Values are those of the player on turn.
 */
export class Lookahead {
  /** The position whose actions are scored. */
  readonly root: Game
  readonly classifier: ActionClassifier
  readonly pruner: ActionPruner
  /** Gets the turn's Energy if a new Active Pokémon has no use for it. `NONE` stands for the old one. */
  spareEnergyTarget = NONE
  /** Whether the latest score will be the value of the position after its action, whatever happens. */
  isScoreExact = false
  /** The best answer to the question that the latest scored action asks first, or `NONE`. */
  firstAnswer = NONE
  private readonly evaluator: Evaluator
  /** Indexed by depth. Deep entries are rarely needed, and are created on first use. */
  private readonly games: Game[]
  private readonly actionLists = [new ActionList()]
  private readonly answerCache = new AnswerCache()
  private readonly endingCache = new EndingCache()
  /** Indexed by depth: the roles of the follow-up actions to try once the open questions are answered. */
  private readonly followUpRoles = [ANSWER_FOLLOW_UPS]
  /** Indexed by depth: whether the line is of no use unless a follow-up action comes. */
  private readonly needsFollowUp = [false, false]
  private player = 0
  private turn = 0
  private revealsHand = false
  private logitBonus = 0
  /** The value of the root without the scored action, or `NONE`. */
  private baseline = NONE

  constructor(table: CardTable, evaluator: Evaluator) {
    this.evaluator = evaluator
    this.classifier = new ActionClassifier(table)
    this.pruner = new ActionPruner(evaluator.profiles)
    this.root = new Game(table)
    this.games = [this.root]
  }

  /** Call it when `root` is from another game than before. */
  forgetTurn(): void {
    this.turn = NONE
  }

  /** Call it when `root` does not follow from the previous one. What was cached in the same turn stays valid. */
  startTurn(): void {
    this.spareEnergyTarget = NONE
    this.answerCache.clear()
    if (this.turn === this.root.turn) return
    this.player = this.root.turnPlayer
    this.turn = this.root.turn
    this.pruner.riskMask = 0
    this.endingCache.clear()
  }

  /** Returns the best attack or other ending in `root`, which may be to pass. */
  findBestEnding(): Action {
    this.baseline = NONE
    this.revealsHand = false
    const value = this.scoreEndings(0)
    const ending = this.endingCache.getEnding(getPositionKey(this.root))
    if (ending === END_TURN || this.pruner.isHarmlessAttack(this.root, ending)) return ending
    return this.scoreAction(0, END_TURN, 0) > value ? END_TURN : ending
  }

  /** The value of finishing the turn with the default actions and the best attack. */
  scoreRoot(): number {
    this.revealsHand = this.needsFollowUp[1] = false
    this.baseline = NONE
    this.logitBonus = getLogitBonus(this.root)
    this.copyToChild(0)
    return this.scorePosition(1, 0, 0)
  }

  /**
   * `followUpCount` limits the follow-up actions that are tried in a row. `baseline` is the result of `scoreRoot`, or
   * `NONE`; a score that does not exceed it is only an upper bound.
   */
  scoreRootAction(action: Action, followUpCount: number, baseline: number): number {
    const { root } = this
    this.baseline = baseline
    // A draw counts by its expected cards. A search has no such summary, and counts by the cards of the sample.
    this.revealsHand =
      this.classifier.getRole(action) === ActionRole.Search ||
      (root.questionOptions !== 0 && root.questionKind === QuestionKind.OwnCard)
    this.isScoreExact = !this.revealsHand && this.classifier.getRole(action) !== ActionRole.Disruption
    this.firstAnswer = NONE
    this.logitBonus = getLogitBonus(root)
    return this.scoreAction(0, action, followUpCount)
  }

  private copyToChild(depth: number): Game {
    if (this.games.length === depth + 1) {
      this.games.push(new Game(this.root.table))
      this.actionLists.push(new ActionList())
    }
    const child = this.games[depth + 1]!
    child.copyFrom(this.games[depth]!)
    return child
  }

  private applyToChild(depth: number, action: Action, coins: number): number {
    const child = this.copyToChild(depth)
    child.forcedCoins = coins
    applyAction(child, action)
    return Math.clz32(child.forcedCoins) - Math.clz32(coins)
  }

  /** The mean over the coins that `action` flips. */
  private scoreAction(depth: number, action: Action, followUpCount: number): number {
    const coinCount = this.applyToChild(depth, action, LUCKY_COINS)
    const luckyValue = this.scoreChild(depth, action, followUpCount)
    if (coinCount === 0) return luckyValue
    this.applyToChild(depth, action, UNLUCKY_COINS)
    let value = (luckyValue + this.scoreChild(depth, action, followUpCount)) >> 1
    if (coinCount > 1) {
      this.applyToChild(depth, action, EVEN_COINS)
      value = (value + this.scoreChild(depth, action, followUpCount)) >> 1
    }
    if (depth === 0) this.firstAnswer = NONE
    if (this.classifier.getStage(action) !== Stage.Ending || getActionKind(action) === ActionKind.Answer)
      this.isScoreExact = false
    return value
  }

  private scoreChild(depth: number, action: Action, followUpCount: number): number {
    const parent = this.games[depth]!
    const child = this.games[depth + 1]!
    const role = this.classifier.getRole(action)
    if (getActionKind(action) === ActionKind.Answer) this.followUpRoles[depth + 1] = this.followUpRoles[depth]!
    else this.followUpRoles[depth + 1] = followUpCount > 0 ? findFollowUpRoles(parent, child, action, role) : 0
    this.needsFollowUp[depth + 1] = isOnlyPreparation(parent, action, role)
    const isFirstQuestion = child.questionOptions !== 0 && this.classifier.getStage(action) !== Stage.Ending
    if (isFirstQuestion) return this.searchAnswers(depth + 1, followUpCount)
    return this.scorePosition(depth + 1, this.followUpRoles[depth + 1]!, followUpCount)
  }

  private scorePosition(depth: number, followUpRoles: number, followUpCount: number): number {
    const game = this.games[depth]!
    this.followUpRoles[depth] = followUpRoles
    if (game.questionOptions !== 0) return this.scoreQuestion(depth, followUpCount)
    if (this.hasTurnEnded(game)) return this.evaluateLeaf(game)
    if (this.revealsHand) game.setRevealedHand(this.player, game.getHand(this.player))
    const followUpValue = followUpRoles === 0 ? 0 : this.scoreFollowUps(depth, followUpRoles, followUpCount)
    const value = this.needsFollowUp[depth] ? 0 : this.scoreDefaults(depth)
    if (followUpValue > value) this.isScoreExact = false
    return Math.max(value, followUpValue)
  }

  private evaluateLeaf(game: Game): number {
    const { player, evaluator } = this
    const value = evaluator.evaluate(game, player, this.logitBonus)
    const active = this.root.getActive(player)
    const isThreatened = game.getActive(player) === active && evaluator.getKnockOutRisk(player) >= NOTABLE_RISK
    const isAtRisk = game.phase === Phase.Over ? value === 0 : isThreatened || !game.isInPlay(active)
    if (isAtRisk) this.pruner.riskMask |= 1 << active
    return value
  }

  private hasTurnEnded(game: Game): boolean {
    return game.turn !== this.turn || game.phase === Phase.Over
  }

  private scoreFollowUps(depth: number, roles: number, followUpCount: number): number {
    const game = this.games[depth]!
    const actions = this.actionLists[depth]!
    listActions(game, actions)
    let bestValue = 0
    for (let index = 0; index < actions.count; index++) {
      const action = actions.get(index)
      const role = this.classifier.getRole(action)
      if (!hasBit(roles, role) || this.classifier.getStage(action) === Stage.Ending) continue
      if (role === ActionRole.Attach && getActionTarget(action) !== game.getActive(this.player)) continue
      if (!this.pruner.isPlausible(game, action)) continue
      if (hasBit(FINISHERS, role) && !this.pruner.mayEnableKnockOut(game, role)) continue
      // Less one, so that the shorter of two lines to the same position wins.
      bestValue = Math.max(bestValue, this.scoreAction(depth, action, followUpCount - 1) - 1)
    }
    return bestValue
  }

  /** Changes the game at `depth`. */
  private scoreDefaults(depth: number): number {
    const game = this.games[depth]!
    const oldActive = this.root.getActive(this.player)
    const hasSwitched = game.getActive(this.player) !== oldActive
    const spareEnergyTarget = this.spareEnergyTarget === NONE ? oldActive : this.spareEnergyTarget
    for (;;) {
      const action = findDefaultAction(game, this.evaluator.profiles, hasSwitched ? spareEnergyTarget : NONE)
      if (action === NONE) return this.scoreEndings(depth)
      game.forcedCoins = EVEN_COINS
      applyAction(game, action)
      while (game.questionOptions !== 0 && game.questionKind !== QuestionKind.Promotion) {
        const activeOptions = game.questionKind === QuestionKind.Pokemon ? game.questionOptions & game.activeMask : 0
        applyAction(game, createAction(ActionKind.Answer, 0, getLowestBit(activeOptions || game.questionOptions)))
      }
      if (game.questionOptions !== 0 || this.hasTurnEnded(game)) return this.scorePosition(depth, 0, 0)
    }
  }

  /** Passing is scored only when no attack is possible or every attack loses. */
  private scoreEndings(depth: number): number {
    const game = this.games[depth]!
    const actions = this.actionLists[depth]!
    this.logitBonus = getLogitBonus(game)
    const key = getPositionKey(game)
    const cachedValue = this.endingCache.getValue(key)
    if (cachedValue !== NONE) return cachedValue

    actions.count = 0
    if (this.classifier.hasEndingEffect) listActions(game, actions)
    else listAttacks(game, actions)
    let bestEnding = END_TURN
    let bestValue = 0
    for (let index = 0; index < actions.count; index++) {
      const action = actions.get(index)
      if (action === END_TURN || this.classifier.getStage(action) !== Stage.Ending) continue
      const value = this.scoreAction(depth, action, 0)
      if (value <= bestValue) continue
      bestEnding = action
      bestValue = value
    }
    if (bestValue === 0) bestValue = this.scoreAction(depth, END_TURN, 0)
    this.endingCache.set(key, bestEnding, bestValue)
    return bestValue
  }

  private scoreQuestion(depth: number, followUpCount: number): number {
    const game = this.games[depth]!
    const cachedAnswer = this.answerCache.get(game)
    if (cachedAnswer !== NONE) return this.scoreAnswer(depth, cachedAnswer, followUpCount)
    if (depth >= MAX_DEPTH) return this.scoreAnswer(depth, getLowestBit(game.questionOptions), 0)
    return this.searchAnswers(depth, followUpCount)
  }

  private scoreAnswer(depth: number, answer: number, followUpCount: number): number {
    return this.scoreAction(depth, createAction(ActionKind.Answer, 0, answer), followUpCount)
  }

  /** The value after the deciding player, who may be the opponent, gives the answer that suits them best. */
  private searchAnswers(depth: number, followUpCount: number): number {
    const game = this.games[depth]!
    const isOwnQuestion = game.decidingPlayer === this.player
    let bestAnswer = NONE
    let bestValue = isOwnQuestion ? -1 : WIN + 1
    // One answer of the opponent that refutes the root action is enough, and their previous best is the likeliest.
    const mayRefute = depth === 1 && !isOwnQuestion && game.forcedCoins === LUCKY_COINS
    const cachedAnswer = this.answerCache.get(game)
    for (let rest = game.questionOptions; rest !== 0 && !(mayRefute && bestValue <= this.baseline);) {
      const answer = bestAnswer === NONE && cachedAnswer !== NONE ? cachedAnswer : getLowestBit(rest)
      const value = this.scoreAnswer(depth, answer, followUpCount)
      rest ^= 1 << answer
      if (isOwnQuestion ? value <= bestValue : value >= bestValue) continue
      bestAnswer = answer
      bestValue = value
    }
    this.answerCache.set(game, bestAnswer)
    if (depth === 1 && isOwnQuestion && !this.revealsHand) this.firstAnswer = bestAnswer
    return bestValue
  }
}
