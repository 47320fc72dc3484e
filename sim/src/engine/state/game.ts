import type { Frame } from '../context.ts'
import type { Outcome } from '../observer.ts'
import { type GameObserver } from '../observer.ts'
import type { CardTable } from './card-table.ts'
import { Register } from './flags.ts'
import { PLAYER_STATE_END, PlayerState } from './player-state.ts'

const QUEUE_CAPACITY = 24
const LASTING_CAPACITY = 20

const PHASE = PLAYER_STATE_END
const TURN = PHASE + 1
const TURN_PLAYER = PHASE + 2
const FIRST_PLAYER = PHASE + 3
const TURN_FLAGS = PHASE + 4
const ZONE_ENERGY = PHASE + 5
const OUTCOME = PHASE + 6
const FORCED_COINS = PHASE + 7
const QUESTION = PHASE + 8
const QUESTION_OPTIONS = PHASE + 9
const ANSWER = PHASE + 10
const DEFERRED_FRAME = PHASE + 11
const REPEATED_USE_COUNT = PHASE + 12
const REGISTERS = PHASE + 13
const QUEUE_LENGTH = REGISTERS + Object.keys(Register).length
const QUEUE = QUEUE_LENGTH + 1
const LASTING_COUNT = QUEUE + QUEUE_CAPACITY
const LASTING = LASTING_COUNT + 1
const WORD_COUNT = LASTING + LASTING_CAPACITY

/** The whole state of one game, in one typed array. This class adds the turn and the effects in progress. */
export class Game extends PlayerState {
  observer: GameObserver | undefined = undefined

  constructor(table: CardTable) {
    super(table, WORD_COUNT)
  }

  /** `source` must have the same card table. The observer is not copied. */
  copyFrom(source: Game): void {
    this.words.set(source.words)
  }
  clear(): void {
    this.words.fill(0)
  }

  get phase(): number {
    return this.words[PHASE]!
  }
  set phase(phase: number) {
    this.words[PHASE] = phase
  }

  /** 0 during set-up. */
  get turn(): number {
    return this.words[TURN]!
  }
  set turn(turn: number) {
    this.words[TURN] = turn
  }

  get turnPlayer(): number {
    return this.words[TURN_PLAYER]!
  }
  set turnPlayer(player: number) {
    this.words[TURN_PLAYER] = player
  }

  get firstPlayer(): number {
    return this.words[FIRST_PLAYER]!
  }
  set firstPlayer(player: number) {
    this.words[FIRST_PLAYER] = player
  }

  get turnFlags(): number {
    return this.words[TURN_FLAGS]!
  }
  set turnFlags(flags: number) {
    this.words[TURN_FLAGS] = flags
  }
  hasTurnFlag(flag: number): boolean {
    return (this.words[TURN_FLAGS]! & flag) !== 0
  }

  /** How often Abilities without a limit were used in this turn. */
  get repeatedUseCount(): number {
    return this.words[REPEATED_USE_COUNT]!
  }
  set repeatedUseCount(count: number) {
    this.words[REPEATED_USE_COUNT] = count
  }

  /** The Energy that the turn's player may still attach, or `NONE`. */
  get zoneEnergy(): number {
    return this.words[ZONE_ENERGY]!
  }
  set zoneEnergy(type: number) {
    this.words[ZONE_ENERGY] = type
  }

  /** Valid once the phase is `Over`. */
  get outcome(): Outcome {
    return this.words[OUTCOME] as Outcome
  }
  set outcome(outcome: Outcome) {
    this.words[OUTCOME] = outcome
  }

  /** The results of the next coins from the lowest bit up (1 is heads), below a terminating 1 bit. */
  get forcedCoins(): number {
    return this.words[FORCED_COINS]!
  }
  set forcedCoins(bits: number) {
    this.words[FORCED_COINS] = bits
  }

  /** The mask of allowed answers, or 0 when no question is open. */
  get questionOptions(): number {
    return this.words[QUESTION_OPTIONS]!
  }
  get questionKind(): number {
    return this.words[QUESTION]! >> 1
  }
  /** The player who takes the next action. */
  get decidingPlayer(): number {
    return this.words[QUESTION_OPTIONS] === 0 ? this.turnPlayer : this.words[QUESTION]! & 1
  }
  openQuestion(player: number, kind: number, options: number): void {
    this.words[QUESTION] = player | (kind << 1)
    this.words[QUESTION_OPTIONS] = options
  }
  answerQuestion(answer: number): void {
    this.words[QUESTION_OPTIONS] = 0
    this.words[ANSWER] = answer + 1
  }
  /** Returns the answer that has not been used yet, or `NONE`. */
  takeAnswer(): number {
    const answer = this.words[ANSWER]! - 1
    this.words[ANSWER] = 0
    return answer
  }

  getRegister(register: number): number {
    return this.words[REGISTERS + register]!
  }
  setRegister(register: number, value: number): void {
    this.words[REGISTERS + register] = value
  }
  addToRegister(register: number, value: number): void {
    this.words[REGISTERS + register]! += value
  }

  get hasQueuedEffect(): boolean {
    return this.words[QUEUE_LENGTH] !== 0
  }
  get runningFrame(): Frame {
    return this.words[QUEUE]!
  }
  set runningFrame(frame: Frame) {
    this.words[QUEUE] = frame
  }
  enqueueFrame(frame: Frame): void {
    if (this.words[QUEUE_LENGTH] === QUEUE_CAPACITY) throw new Error('effect queue exceeds QUEUE_CAPACITY')
    this.words[QUEUE + this.words[QUEUE_LENGTH]!++] = frame
  }
  dequeueFrame(): void {
    const length = --this.words[QUEUE_LENGTH]!
    for (let index = 0; index < length; index++) this.words[QUEUE + index] = this.words[QUEUE + index + 1]!
  }

  /** The effect that runs after the attack's knock-outs and promotions, or 0. */
  get deferredFrame(): Frame {
    return this.words[DEFERRED_FRAME]!
  }
  set deferredFrame(frame: Frame) {
    this.words[DEFERRED_FRAME] = frame
  }

  get lastingCount(): number {
    return this.words[LASTING_COUNT]!
  }
  getLasting(index: number): number {
    return this.words[LASTING + index]!
  }
  setLasting(index: number, effect: number): void {
    this.words[LASTING + index] = effect
  }
  appendLasting(effect: number): void {
    if (this.lastingCount === LASTING_CAPACITY) throw new Error('lasting effects exceed LASTING_CAPACITY')
    this.words[LASTING + this.words[LASTING_COUNT]!++] = effect
  }
  /** Moves the last effect to `index`. */
  removeLasting(index: number): void {
    this.words[LASTING + index] = this.words[LASTING + --this.words[LASTING_COUNT]!]!
  }
}
