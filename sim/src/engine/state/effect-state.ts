import type { Frame } from '../context.ts'
import { HOOK_COUNT, NONE, STAT_GROUPS_BY_HOOK } from '../indices.ts'
import type { PokemonIndex } from '../observer.ts'
import type { CardTable } from './card-table.ts'
import { Register } from './flags.ts'
import type { LastingEffect } from './lasting-effect.ts'
import { getEntryHook, getEntryReach, type PassiveEntry } from './passive-entry.ts'
import { PLAYER_STATE_END, PlayerState } from './player-state.ts'

const QUEUE_CAPACITY = 24
const LASTING_CAPACITY = 20

const REGISTERS = PLAYER_STATE_END
const QUEUE = REGISTERS + Object.keys(Register).length
const LASTING = QUEUE + QUEUE_CAPACITY
const HOOK_REACH = LASTING + LASTING_CAPACITY
/** Last, because its capacity depends on the cards. */
const PASSIVES = HOOK_REACH + Math.ceil(HOOK_COUNT / Int32Array.BYTES_PER_ELEMENT)

/** Adds the queued effects, the lasting effects, and the index of passives that `refreshPassives` rebuilds. */
export class EffectState extends PlayerState {
  /** The effect that runs after the attack's knock-outs and promotions, or 0. */
  deferredFrame: Frame = 0
  lastingCount = 0
  passiveCount = 0
  /** The Pokémon whose Ability an effect has removed. */
  withoutAbilityMask = 0
  private queueLength = 0
  /** One byte for each `StatGroup`: the Pokémon that a modifier of one of its stats may reach. */
  private groupReach = 0
  /** A view of `words`: for each hook, the Pokémon that a passive on it may reach. */
  private readonly hookReach: Uint8Array

  constructor(table: CardTable) {
    super(table, PASSIVES + table.passiveCount + LASTING_CAPACITY)
    this.hookReach = new Uint8Array(this.words.buffer, HOOK_REACH * Int32Array.BYTES_PER_ELEMENT, HOOK_COUNT)
  }

  protected copyEffects(source: EffectState): void {
    this.deferredFrame = source.deferredFrame
    this.lastingCount = source.lastingCount
    this.passiveCount = source.passiveCount
    this.withoutAbilityMask = source.withoutAbilityMask
    this.queueLength = source.queueLength
    this.groupReach = source.groupReach
  }
  protected clearEffects(): void {
    this.deferredFrame = this.lastingCount = this.passiveCount = this.queueLength = 0
    this.withoutAbilityMask = this.groupReach = 0
  }

  getRegister(register: number): number {
    return this.words[register + REGISTERS]!
  }
  setRegister(register: number, value: number): void {
    this.words[register + REGISTERS] = value
  }
  addToRegister(register: number, value: number): void {
    this.words[register + REGISTERS]! += value
  }

  get hasQueuedEffect(): boolean {
    return this.queueLength !== 0
  }
  get runningFrame(): Frame {
    return this.words[QUEUE]!
  }
  set runningFrame(frame: Frame) {
    this.words[QUEUE] = frame
  }
  enqueueFrame(frame: Frame): void {
    if (this.queueLength === QUEUE_CAPACITY) throw new Error('effect queue exceeds QUEUE_CAPACITY')
    this.words[QUEUE + this.queueLength++] = frame
  }
  dequeueFrame(): void {
    const length = --this.queueLength
    for (let index = 0; index < length; index++) this.words[QUEUE + index] = this.words[QUEUE + index + 1]!
  }

  getLasting(index: number): LastingEffect {
    return this.words[index + LASTING]!
  }
  setLasting(index: number, effect: LastingEffect): void {
    this.words[index + LASTING] = effect
  }
  appendLasting(effect: LastingEffect): void {
    if (this.lastingCount === LASTING_CAPACITY) throw new Error('lasting effects exceed LASTING_CAPACITY')
    this.setLasting(this.lastingCount++, effect)
  }
  /** Moves the last effect to `index`. */
  removeLasting(index: number): void {
    this.setLasting(index, this.getLasting(--this.lastingCount))
  }

  /** The Pokémon that a passive on `hook` may reach. */
  getReach(hook: number): number {
    return this.hookReach[hook]!
  }
  /** False means that no modifier of `stat` can reach `pokemon`. */
  mayHaveStat(pokemon: PokemonIndex, stat: number): boolean {
    return ((this.hookReach[stat]! >> pokemon) & 1) !== 0
  }
  /** Like `mayHaveStat`, for all stats of a `StatGroup`. */
  mayHaveStatIn(pokemon: PokemonIndex, group: number): boolean {
    return ((this.groupReach >> (group | pokemon)) & 1) !== 0
  }
  mayHaveTrigger(event: number): boolean {
    return this.hookReach[event] !== 0
  }

  getPassive(index: number): PassiveEntry {
    return this.words[index + PASSIVES]!
  }
  appendPassive(entry: PassiveEntry): void {
    this.words[PASSIVES + this.passiveCount++] = entry
    this.hookReach[getEntryHook(entry)]! |= getEntryReach(entry)
    const group = STAT_GROUPS_BY_HOOK[getEntryHook(entry)]!
    if (group !== NONE) this.groupReach |= getEntryReach(entry) << group
  }
  clearPassiveIndex(): void {
    while (this.passiveCount > 0) this.hookReach[getEntryHook(this.getPassive(--this.passiveCount))] = 0
    this.withoutAbilityMask = this.groupReach = 0
  }
}
