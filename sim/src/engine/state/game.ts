import { NONE } from '../indices.ts'
import type { GameObserver, Outcome } from '../observer.ts'
import { EffectState } from './effect-state.ts'

/**
 * The whole state of one game: integer fields, and one typed array for everything that has an index. This class adds the
 * turn and the open question.
 */
export class Game extends EffectState {
  observer: GameObserver | undefined = undefined
  phase = 0
  /** 0 during set-up. */
  turn = 0
  turnPlayer = 0
  firstPlayer = 0
  turnFlags = 0
  /** How often Abilities without a limit were used in this turn. */
  repeatedUseCount = 0
  /** The Energy that the turn's player may still attach, or `NONE`. */
  zoneEnergy = 0
  /** Valid once the phase is `Over`. */
  outcome: Outcome = 0
  /** The results of the next coins from the lowest bit up (1 is heads), below a terminating 1 bit. */
  forcedCoins = 0
  /** The mask of allowed answers, or 0 when no question is open. */
  questionOptions = 0
  questionKind = 0
  private questionPlayer = 0
  private answer = NONE

  /** `source` must have the same card table. The observer is not copied. */
  copyFrom(source: Game): void {
    this.copyBoard(source)
    this.copyEffects(source)
    this.phase = source.phase
    this.turn = source.turn
    this.turnPlayer = source.turnPlayer
    this.firstPlayer = source.firstPlayer
    this.turnFlags = source.turnFlags
    this.repeatedUseCount = source.repeatedUseCount
    this.zoneEnergy = source.zoneEnergy
    this.outcome = source.outcome
    this.forcedCoins = source.forcedCoins
    this.questionOptions = source.questionOptions
    this.questionKind = source.questionKind
    this.questionPlayer = source.questionPlayer
    this.answer = source.answer
  }
  clear(): void {
    this.clearBoard()
    this.clearEffects()
    this.phase = this.turn = this.turnPlayer = this.firstPlayer = this.turnFlags = this.repeatedUseCount = 0
    this.zoneEnergy = this.outcome = this.forcedCoins = 0
    this.questionOptions = this.questionKind = this.questionPlayer = 0
    this.answer = NONE
  }

  hasTurnFlag(flag: number): boolean {
    return (this.turnFlags & flag) !== 0
  }

  /** The player who takes the next action. */
  get decidingPlayer(): number {
    return this.questionOptions === 0 ? this.turnPlayer : this.questionPlayer
  }
  openQuestion(player: number, kind: number, options: number): void {
    this.questionPlayer = player
    this.questionKind = kind
    this.questionOptions = options
  }
  answerQuestion(answer: number): void {
    this.questionOptions = 0
    this.answer = answer
  }
  /** Returns the answer that has not been used yet, or `NONE`. */
  takeAnswer(): number {
    const { answer } = this
    this.answer = NONE
    return answer
  }
}
