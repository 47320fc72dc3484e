import {
  ActionKind,
  ActionList,
  createAction,
  getActionCard,
  getActionKind,
  getActionTarget,
  removeTarget,
  type Action,
} from '../../engine/actions.ts'
import { applyAction } from '../../engine/apply-action.ts'
import { hasBit } from '../../engine/bits.ts'
import { CardKind } from '../../engine/compiled-card.ts'
import { NONE } from '../../engine/indices.ts'
import { listActions } from '../../engine/list-actions.ts'
import { hashSeed } from '../../engine/random.ts'
import { getRetreatCost } from '../../engine/rules/pokemon-stats.ts'
import type { CardTable } from '../../engine/state/card-table.ts'
import { Phase, TurnFlag } from '../../engine/state/flags.ts'
import type { Game } from '../../engine/state/game.ts'
import { WIN, type Evaluator } from '../evaluation/evaluator.ts'
import { ActionRole, Stage, type ActionClassifier } from './action-stages.ts'
import { findDefaultAction } from './default-actions.ts'
import { Lookahead } from './lookahead.ts'
import { isSafeEvolution } from './pruning.ts'

const FOLLOW_UP_COUNT = 2
/** How many outcomes of a search of the deck are sampled. */
const SEARCH_SAMPLE_COUNT = 2
const CARD_ROLES = (1 << ActionRole.Draw) | (1 << ActionRole.Redraw) | (1 << ActionRole.Search)

function includesAction(actions: ActionList, action: Action): boolean {
  for (let index = 0; index < actions.count; index++) if (actions.get(index) === action) return true
  return false
}

/**
 * Picks the actions of a turn one at a time. It goes through the stages in order, and takes the action of a stage that
 * improves most on finishing the turn without it. An action that does not is left out until the position changes.
 */
export class TurnPlanner {
  /** The position to decide in. The caller fills it with a game whose hidden cards are redealt. */
  readonly root: Game
  readonly classifier: ActionClassifier
  private readonly evaluator: Evaluator
  private readonly lookahead: Lookahead
  private readonly simulatedActions = new ActionList()
  /** Indexed by an action's kind and card: the mask of the targets with which it gained nothing. */
  private readonly rejectedTargets = new Uint8Array(createAction(0, 0, 1))
  /** The value of finishing the turn now, or `NONE` while it is not known. */
  private baseline = NONE
  private plannedAnswer = NONE
  private activeMask = 0
  private deck = 0

  constructor(table: CardTable, evaluator: Evaluator) {
    this.evaluator = evaluator
    this.lookahead = new Lookahead(table, evaluator)
    this.root = this.lookahead.root
    this.classifier = this.lookahead.classifier
  }

  startGame(): void {
    this.lookahead.forgetTurn()
  }

  /** Call it whenever `root` does not follow from the action that was chosen last. */
  reset(): void {
    this.lookahead.startTurn()
    this.rejectedTargets.fill(0)
    this.baseline = this.plannedAnswer = NONE
    this.activeMask = this.root.activeMask
  }

  isSupporter(action: Action): boolean {
    const isPlay = getActionKind(action) === ActionKind.PlayCard
    return isPlay && this.root.cards[getActionCard(action)]!.kind === CardKind.Supporter
  }

  /** `actions` are the legal actions in `root`. */
  chooseAction(actions: ActionList): Action {
    if (this.root.questionOptions !== 0) return this.chooseAnswer(actions)
    const improvement = this.findImprovement(actions, Stage.Supporter)
    if (improvement !== NONE) return improvement
    const defaultAction = findDefaultAction(this.root, this.evaluator.profiles, NONE)
    return defaultAction === NONE ? this.chooseEnding(actions) : defaultAction
  }

  /** Plays the turn in `root` through `lastStage`, stopping at a Supporter. Returns that Supporter, or `NONE`. */
  simulateUntilSupporter(lastStage: number): Action {
    const { root, simulatedActions } = this
    for (const { turn } = root; root.turn === turn && root.phase !== Phase.Over;) {
      listActions(root, simulatedActions)
      const action =
        root.questionOptions === 0
          ? this.findImprovement(simulatedActions, lastStage)
          : this.chooseAnswer(simulatedActions)
      if (action === NONE || this.isSupporter(action)) return action
      applyAction(root, action)
    }
    return NONE
  }

  /** Estimates the value of `root` for the player on turn, from the most important actions of that turn. */
  estimateTurnValue(): number {
    const { root } = this
    // Paying to retreat is never the reason for a promotion.
    if (getRetreatCost(root, root.getActive(root.turnPlayer)) > 0) root.turnFlags |= TurnFlag.Retreated
    this.reset()
    const supporter = this.simulateUntilSupporter(Stage.Position)
    return supporter === NONE ? this.getBaseline() : this.scoreAction(supporter)
  }

  private getBaseline(): number {
    if (this.baseline === NONE) this.baseline = this.lookahead.scoreRoot()
    return this.baseline
  }

  private chooseAnswer(actions: ActionList): Action {
    const { root, plannedAnswer } = this
    this.plannedAnswer = NONE
    if (plannedAnswer !== NONE && hasBit(root.questionOptions, plannedAnswer))
      return createAction(ActionKind.Answer, 0, plannedAnswer)
    this.baseline = NONE
    const sign = root.decidingPlayer === root.turnPlayer ? 1 : -1
    let bestAction = NONE
    let bestValue = -WIN - 1
    for (let index = 0; index < actions.count; index++) {
      const value = sign * this.lookahead.scoreRootAction(actions.get(index), 1, NONE)
      if (value <= bestValue) continue
      bestAction = actions.get(index)
      bestValue = value
    }
    return bestAction
  }

  private chooseEnding(actions: ActionList): Action {
    let endingCount = 0
    let lastEnding = NONE
    for (let index = 0; index < actions.count; index++) {
      if (this.classifier.getStage(actions.get(index)) !== Stage.Ending) continue
      endingCount++
      lastEnding = actions.get(index)
    }
    const isObvious =
      endingCount === 1 || (endingCount === 2 && this.lookahead.pruner.isHarmlessAttack(this.root, lastEnding))
    if (isObvious) return lastEnding
    const bestEnding = this.lookahead.findBestEnding()
    // After a collision of hashes, the cached ending may be illegal.
    return includesAction(actions, bestEnding) ? bestEnding : lastEnding
  }

  /** Returns `NONE` when no action up to `lastStage` improves the turn. */
  private findImprovement(actions: ActionList, lastStage: number): Action {
    const { root } = this
    this.plannedAnswer = NONE
    if (root.activeMask !== this.activeMask) this.rejectedTargets.fill(0)
    const hasNewDefender = !hasBit(this.activeMask, root.getActive(root.turnPlayer ^ 1))
    if (hasNewDefender || root.getDeck(root.turnPlayer) !== this.deck) this.baseline = NONE
    this.activeMask = root.activeMask
    this.deck = root.getDeck(root.turnPlayer)

    let stages = 0
    for (let index = 0; index < actions.count; index++) {
      if (this.isCandidate(actions.get(index))) stages |= 1 << this.classifier.getStage(actions.get(index))
    }
    for (let stage: number = Stage.FreeCharge; stage <= lastStage; stage++) {
      if (!hasBit(stages, stage)) continue
      if (stage === Stage.Position && lastStage === Stage.Supporter && this.holdsOnlyCardSupporters(actions)) {
        const supporter = this.findBestOfStage(actions, Stage.Supporter)
        if (supporter !== NONE) return supporter
      }
      const obviousAction = this.findObviousAction(actions, stage)
      if (obviousAction !== NONE) {
        this.baseline = NONE
        return obviousAction
      }
      const action = this.findBestOfStage(actions, stage)
      if (action !== NONE) return action
    }
    return NONE
  }

  /** Whether every playable card is a Supporter that gets new cards. Such a card can come before the attachment. */
  private holdsOnlyCardSupporters(actions: ActionList): boolean {
    for (let index = 0; index < actions.count; index++) {
      const action = actions.get(index)
      if (getActionKind(action) !== ActionKind.PlayCard || this.classifier.getStage(action) < Stage.Position) continue
      if (!this.isSupporter(action) || !hasBit(CARD_ROLES, this.classifier.getRole(action))) return false
    }
    return true
  }

  /** A card that was drawn only in a simulated turn is not a candidate. */
  private isCandidate(action: Action): boolean {
    const kind = getActionKind(action)
    const card = getActionCard(action)
    if (hasBit(this.rejectedTargets[removeTarget(action)]!, getActionTarget(action))) return false
    return kind !== ActionKind.PlayCard || hasBit(this.root.getRevealedHand(this.root.turnPlayer), card & 31)
  }

  private reject(action: Action): void {
    this.rejectedTargets[removeTarget(action)]! |= 1 << getActionTarget(action)
  }

  private findObviousAction(actions: ActionList, stage: number): Action {
    const { root } = this
    if (stage > Stage.Evolve && stage !== Stage.Bench) return NONE
    let onlyAction = NONE
    let candidateCount = 0
    for (let index = 0; index < actions.count; index++) {
      const action = actions.get(index)
      if (this.classifier.getStage(action) !== stage || !this.isCandidate(action)) continue
      if (stage === Stage.FreeCharge) return action
      if (stage === Stage.Bench && this.lookahead.pruner.isObviousBenching(root, getActionCard(action))) return action
      onlyAction = action
      candidateCount++
    }
    return stage === Stage.Evolve && candidateCount === 1 && isSafeEvolution(root, onlyAction) ? onlyAction : NONE
  }

  private findBestOfStage(actions: ActionList, stage: number): Action {
    const { root, lookahead } = this
    // The baseline tells the pruner whether the Active Pokémon is at risk.
    if (stage === Stage.Position && this.mayRetreat(actions)) this.getBaseline()
    let bestAction = NONE
    let bestValue = 0
    let bestAttachmentValue = 0
    let isExact = false
    for (let index = 0; index < actions.count && bestValue < WIN && this.baseline < WIN; index++) {
      const action = actions.get(index)
      if (this.classifier.getStage(action) !== stage || !this.isCandidate(action)) continue
      const value = lookahead.pruner.isPlausible(root, action) ? this.scoreAction(action) : 0
      const { isScoreExact, firstAnswer } = lookahead
      if (getActionKind(action) === ActionKind.AttachEnergy && value > bestAttachmentValue) {
        lookahead.spareEnergyTarget = value > this.getBaseline() ? getActionTarget(action) : NONE
        bestAttachmentValue = value
      }
      if (value === 0 || value <= this.getBaseline()) this.reject(action)
      else if (value > bestValue) {
        bestAction = action
        bestValue = value
        isExact = isScoreExact
        this.plannedAnswer = firstAnswer
      }
    }
    if (bestAction === NONE) return NONE
    if (stage !== Stage.Supporter && this.isSupporter(bestAction) && this.hasBetterSupporter(actions, bestValue)) {
      this.reject(bestAction)
      this.plannedAnswer = NONE
      return this.findBestOfStage(actions, stage)
    }
    this.baseline = isExact ? bestValue : NONE
    // An action that was chosen for its follow-up, or that adds Energy, gives other actions a new purpose.
    if (!isExact || this.classifier.getRole(bestAction) === ActionRole.Charge) this.rejectedTargets.fill(0)
    return bestAction
  }

  private mayRetreat(actions: ActionList): boolean {
    const { root } = this
    const active = root.getActive(root.turnPlayer)
    if (root.getBenchMask(root.turnPlayer) === 0 || root.hasTurnFlag(TurnFlag.Retreated)) return false
    if (root.getEnergyTotal(active) + 1 >= getRetreatCost(root, active)) return true
    for (let index = 0; index < actions.count; index++) {
      if (this.classifier.getRole(actions.get(index)) === ActionRole.RetreatAid) return true
    }
    return false
  }

  private hasBetterSupporter(actions: ActionList, value: number): boolean {
    for (let index = 0; index < actions.count; index++) {
      const action = actions.get(index)
      if (this.classifier.getStage(action) !== Stage.Supporter || !this.isCandidate(action)) continue
      if (value < WIN && this.scoreAction(action) > value) return true
    }
    return false
  }

  private scoreAction(action: Action): number {
    const { root, lookahead } = this
    const role = this.classifier.getRole(action)
    const baseline = role === ActionRole.Repel ? this.getBaseline() : NONE
    if (role !== ActionRole.Search) return lookahead.scoreRootAction(action, FOLLOW_UP_COUNT, baseline)
    let total = 0
    for (let sample = 0; sample < SEARCH_SAMPLE_COUNT; sample++) {
      root.seedLuck(hashSeed(root.getDeckOrder(0), sample))
      total += lookahead.scoreRootAction(action, FOLLOW_UP_COUNT, NONE)
    }
    return (total / SEARCH_SAMPLE_COUNT) | 0
  }
}
