import { ActionKind, createAction, getActionKind, getActionTarget, type Action } from '../../engine/actions.ts'
import { applyAction } from '../../engine/apply-action.ts'
import { getLowestBit, hasBit } from '../../engine/bits.ts'
import { NONE } from '../../engine/indices.ts'
import { listActions, listAttacks } from '../../engine/list-actions.ts'
import type { CardTable } from '../../engine/state/card-table.ts'
import { Phase, QuestionKind } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import { WIN, type Evaluator } from '../evaluation/evaluator.ts'
import { CERTAIN } from '../evaluation/hand-odds.ts'
import { ActionClassifier, ActionRole, Stage } from './action-stages.ts'
import { AnswerCache, EndingCache, getPositionKey } from './caches.ts'
import { findDefaultAction, findDefaultAnswer } from './default-actions.ts'
import { ANSWER_FOLLOW_UPS, findFollowUpRoles, FINISHERS, isOnlyPreparation } from './follow-ups.ts'
import { getLogitBonus } from './logit-bonus.ts'
import { Ply } from './ply.ts'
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
  private readonly rootPly: Ply
  private readonly answerCache = new AnswerCache()
  private readonly endingCache = new EndingCache()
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
    this.rootPly = new Ply(table, 0)
    this.rootPly.followUpRoles = ANSWER_FOLLOW_UPS
    this.root = this.rootPly.game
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
    const value = this.scoreEndings(this.rootPly)
    const ending = this.endingCache.getEnding(getPositionKey(this.root))
    if (ending === END_TURN || this.pruner.isHarmlessAttack(this.root, ending)) return ending
    return this.scoreAction(this.rootPly, END_TURN, 0) > value ? END_TURN : ending
  }

  /** The value of finishing the turn with the default actions and the best attack. */
  scoreRoot(): number {
    const child = this.rootPly.copyToChild()
    this.revealsHand = child.needsFollowUp = false
    this.baseline = NONE
    this.logitBonus = getLogitBonus(this.root)
    return this.scorePosition(child, 0, 0)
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
    return this.scoreAction(this.rootPly, action, followUpCount)
  }

  /** The mean over the coins that `action` flips. */
  private scoreAction(ply: Ply, action: Action, followUpCount: number): number {
    const child = ply.applyToChild(action, LUCKY_COINS)
    const coinCount = Math.clz32(child.game.forcedCoins) - Math.clz32(LUCKY_COINS)
    const luckyValue = this.scoreChild(ply, child, action, followUpCount)
    if (coinCount === 0) return luckyValue
    let value = (luckyValue + this.scoreChild(ply, ply.applyToChild(action, UNLUCKY_COINS), action, followUpCount)) >> 1
    if (coinCount > 1)
      value = (value + this.scoreChild(ply, ply.applyToChild(action, EVEN_COINS), action, followUpCount)) >> 1
    if (ply.depth === 0) this.firstAnswer = NONE
    if (this.classifier.getStage(action) !== Stage.Ending || getActionKind(action) === ActionKind.Answer)
      this.isScoreExact = false
    return value
  }

  private scoreChild(parent: Ply, child: Ply, action: Action, followUpCount: number): number {
    if (child.game.questionOptions === 0 && this.hasTurnEnded(child.game)) return this.evaluateLeaf(child.game)
    const role = this.classifier.getRole(action)
    if (getActionKind(action) === ActionKind.Answer) child.followUpRoles = parent.followUpRoles
    else child.followUpRoles = followUpCount > 0 ? findFollowUpRoles(parent.game, child.game, action, role) : 0
    child.needsFollowUp = isOnlyPreparation(parent.game, action, role)
    const isFirstQuestion = child.game.questionOptions !== 0 && this.classifier.getStage(action) !== Stage.Ending
    if (isFirstQuestion) return this.searchAnswers(child, followUpCount)
    return this.scorePosition(child, child.followUpRoles, followUpCount)
  }

  private scorePosition(ply: Ply, followUpRoles: number, followUpCount: number): number {
    const { game } = ply
    ply.followUpRoles = followUpRoles
    if (game.questionOptions !== 0) return this.scoreQuestion(ply, followUpCount)
    if (this.hasTurnEnded(game)) return this.evaluateLeaf(game)
    if (this.revealsHand) game.setRevealedHand(this.player, game.getHand(this.player))
    const followUpValue = followUpRoles === 0 ? 0 : this.scoreFollowUps(ply, followUpRoles, followUpCount)
    const value = ply.needsFollowUp ? 0 : this.scoreDefaults(ply)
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

  private scoreFollowUps(ply: Ply, roles: number, followUpCount: number): number {
    const { game, actions } = ply
    if (!this.classifier.mayHaveAction(game, roles)) return 0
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
      bestValue = Math.max(bestValue, this.scoreAction(ply, action, followUpCount - 1) - 1)
    }
    return bestValue
  }

  /** Changes the game of `ply`. */
  private scoreDefaults(ply: Ply): number {
    const { game } = ply
    const oldActive = this.root.getActive(this.player)
    const hasSwitched = game.getActive(this.player) !== oldActive
    const spareEnergyTarget = this.spareEnergyTarget === NONE ? oldActive : this.spareEnergyTarget
    for (;;) {
      const action = findDefaultAction(game, this.evaluator.profiles, hasSwitched ? spareEnergyTarget : NONE)
      if (action === NONE) return this.scoreEndings(ply)
      game.forcedCoins = EVEN_COINS
      applyAction(game, action)
      while (game.questionOptions !== 0 && game.questionKind !== QuestionKind.Promotion) {
        applyAction(game, findDefaultAnswer(game, this.evaluator.profiles, action))
      }
      if (game.questionOptions !== 0 || this.hasTurnEnded(game)) return this.scorePosition(ply, 0, 0)
    }
  }

  /** Passing is scored only when no attack is possible or every attack loses. */
  private scoreEndings(ply: Ply): number {
    const { game, actions } = ply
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
      const value = this.scoreAction(ply, action, 0)
      if (value <= bestValue) continue
      bestEnding = action
      bestValue = value
    }
    if (bestValue === 0) bestValue = this.scoreAction(ply, END_TURN, 0)
    this.endingCache.set(key, bestEnding, bestValue)
    return bestValue
  }

  private scoreQuestion(ply: Ply, followUpCount: number): number {
    const { game } = ply
    const cachedAnswer = this.answerCache.get(game)
    if (cachedAnswer !== NONE) return this.scoreAnswer(ply, cachedAnswer, followUpCount)
    if (ply.depth >= MAX_DEPTH) return this.scoreAnswer(ply, getLowestBit(game.questionOptions), 0)
    return this.searchAnswers(ply, followUpCount)
  }

  private scoreAnswer(ply: Ply, answer: number, followUpCount: number): number {
    return this.scoreAction(ply, createAction(ActionKind.Answer, 0, answer), followUpCount)
  }

  /** The value after the deciding player, who may be the opponent, gives the answer that suits them best. */
  private searchAnswers(ply: Ply, followUpCount: number): number {
    const { game } = ply
    const isOwnQuestion = game.decidingPlayer === this.player
    let bestAnswer = NONE
    let bestValue = isOwnQuestion ? -1 : WIN + 1
    // One answer of the opponent that refutes the root action is enough, and their previous best is the likeliest.
    const mayRefute = ply.depth === 1 && !isOwnQuestion && game.forcedCoins === LUCKY_COINS
    const cachedAnswer = this.answerCache.get(game)
    for (let rest = game.questionOptions; rest !== 0 && !(mayRefute && bestValue <= this.baseline);) {
      const answer = bestAnswer === NONE && cachedAnswer !== NONE ? cachedAnswer : getLowestBit(rest)
      const value = this.scoreAnswer(ply, answer, followUpCount)
      rest ^= 1 << answer
      if (isOwnQuestion ? value <= bestValue : value >= bestValue) continue
      bestAnswer = answer
      bestValue = value
    }
    this.answerCache.set(game, bestAnswer)
    if (ply.depth === 1 && isOwnQuestion && !this.revealsHand) this.firstAnswer = bestAnswer
    return bestValue
  }
}
