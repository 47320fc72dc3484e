import { assignBit } from '../bits.ts'
import type { CompiledCard } from '../compiled-card.ts'
import type { CardIndex, PokemonIndex } from '../observer.ts'
import type { CardTable } from './card-table.ts'

// Each field is a run of one word for each Pokémon.
const CARD = 0
const EVOLUTION_STACK = 8
const TOOLS = 16
const DAMAGE = 24
const PENDING_DAMAGE = 32
const FLAGS = 40
const DAMAGE_DETAILS = 48

const ENERGY = 56
const ENERGY_SUMMARY = ENERGY + 3
const ENERGY_SIZE = 4
const ENERGY_HOLDER_COUNT = 10
export const BOARD_STATE_END = ENERGY + ENERGY_HOLDER_COUNT * ENERGY_SIZE

/** One byte each. Sources are a `CardIndex` or `NONE`; Poison's amount is in tens. */
export const DamageDetail = { LastSource: 0, PoisonSource: 1, BurnSource: 2, PoisonTens: 3 } as const

/** A `PokemonIndex`, or a discard pile from `getDiscardHolder`. */
export type EnergyHolder = number

export const getDiscardHolder = (player: number): EnergyHolder => 8 + player

/** Accessors for the Pokémon in play, their Energy and the Stadium. */
export class BoardState {
  readonly table: CardTable
  readonly cards: readonly CompiledCard[]
  protected readonly words: Int32Array

  inPlayMask = 0
  stadium: CardIndex = 0

  // The setters keep these masks of Pokémon up to date.
  activeMask = 0
  damagedMask = 0
  /** Those whose damage is at least their printed HP. */
  printedHpReachedMask = 0
  pendingDamageMask = 0
  /** Those with an Ability that their owner activates. */
  activationHolderMask = 0
  /** Those with a passive Ability or a Tool. */
  passiveHolderMask = 0

  /** The Active Pokémon of each player, in four bits. */
  private activeIndices = 0

  constructor(table: CardTable, wordCount: number) {
    this.table = table
    this.cards = table.cards
    this.words = new Int32Array(wordCount)
  }

  protected copyBoard(source: BoardState): void {
    this.words.set(source.words)
    this.inPlayMask = source.inPlayMask
    this.stadium = source.stadium
    this.activeMask = source.activeMask
    this.damagedMask = source.damagedMask
    this.printedHpReachedMask = source.printedHpReachedMask
    this.pendingDamageMask = source.pendingDamageMask
    this.activationHolderMask = source.activationHolderMask
    this.passiveHolderMask = source.passiveHolderMask
    this.activeIndices = source.activeIndices
  }
  protected clearBoard(): void {
    this.words.fill(0)
    this.inPlayMask = this.stadium = this.activeMask = this.activeIndices = 0
    this.damagedMask = this.printedHpReachedMask = this.pendingDamageMask = 0
    this.activationHolderMask = this.passiveHolderMask = 0
  }

  isInPlay(pokemon: PokemonIndex): boolean {
    return ((this.inPlayMask >> pokemon) & 1) !== 0
  }
  getPokemonMask(player: number): number {
    return (0b1111 << (player << 2)) & this.inPlayMask
  }
  getBenchMask(player: number): number {
    return this.getPokemonMask(player) & ~this.activeMask
  }

  /** While the Active Spot is empty, this is an index that is not in play. */
  getActive(player: number): PokemonIndex {
    return (this.activeIndices >> (player << 2)) & 7
  }
  setActive(player: number, pokemon: PokemonIndex): void {
    const otherSide = ~(0b1111 << (player << 2))
    this.activeIndices = (this.activeIndices & otherSide) | (pokemon << (player << 2))
    this.activeMask = (this.activeMask & otherSide) | (1 << pokemon)
  }

  getTopCardIndex(pokemon: PokemonIndex): CardIndex {
    return this.words[pokemon + CARD]!
  }
  getTopCard(pokemon: PokemonIndex): CompiledCard {
    return this.cards[this.words[pokemon + CARD]!]!
  }
  /** The slots of the top card and of the cards that it evolved from. */
  getEvolutionStack(pokemon: PokemonIndex): number {
    return this.words[pokemon + EVOLUTION_STACK]!
  }
  setPokemonCards(pokemon: PokemonIndex, topCard: CardIndex, evolutionStack: number): void {
    this.words[pokemon + CARD] = topCard
    this.words[pokemon + EVOLUTION_STACK] = evolutionStack
    this.updateHolderMasks(pokemon)
    this.updateDamageMasks(pokemon)
  }
  /** Leaves its Energy attached. */
  clearPokemon(pokemon: PokemonIndex): void {
    for (let offset = pokemon; offset < ENERGY; offset += 8) this.words[offset] = 0
    const others = ~(1 << pokemon)
    this.inPlayMask &= others
    this.pendingDamageMask &= others
    this.activationHolderMask &= others
    this.passiveHolderMask &= others
    this.updateDamageMasks(pokemon)
  }
  private updateHolderMasks(pokemon: PokemonIndex): void {
    const { activation, passives } = this.getTopCard(pokemon)
    const holdsPassives = passives.length > 0 || this.getTools(pokemon) !== 0
    this.activationHolderMask = assignBit(this.activationHolderMask, pokemon, activation !== null)
    this.passiveHolderMask = assignBit(this.passiveHolderMask, pokemon, holdsPassives)
  }

  getTools(pokemon: PokemonIndex): number {
    return this.words[pokemon + TOOLS]!
  }
  setTools(pokemon: PokemonIndex, slots: number): void {
    this.words[pokemon + TOOLS] = slots
    if (this.isInPlay(pokemon)) this.updateHolderMasks(pokemon)
  }

  getDamage(pokemon: PokemonIndex): number {
    return this.words[pokemon + DAMAGE]!
  }
  setDamage(pokemon: PokemonIndex, damage: number): void {
    this.words[pokemon + DAMAGE] = damage
    this.updateDamageMasks(pokemon)
  }
  private updateDamageMasks(pokemon: PokemonIndex): void {
    const damage = this.getDamage(pokemon)
    const reachesPrintedHp = damage > 0 && damage >= this.getTopCard(pokemon).hp
    this.damagedMask = assignBit(this.damagedMask, pokemon, damage > 0)
    this.printedHpReachedMask = assignBit(this.printedHpReachedMask, pokemon, reachesPrintedHp)
  }

  /** Damage that the running attack has assigned and not yet done. */
  getPendingDamage(pokemon: PokemonIndex): number {
    return this.words[pokemon + PENDING_DAMAGE]!
  }
  setPendingDamage(pokemon: PokemonIndex, damage: number): void {
    this.words[pokemon + PENDING_DAMAGE] = damage
    this.pendingDamageMask = assignBit(this.pendingDamageMask, pokemon, damage !== 0)
  }

  getDamageDetail(pokemon: PokemonIndex, detail: number): number {
    return ((this.words[pokemon + DAMAGE_DETAILS]! >> (detail * 8)) & 0xff) - 1
  }
  setDamageDetail(pokemon: PokemonIndex, detail: number, value: number): void {
    const offset = pokemon + DAMAGE_DETAILS
    this.words[offset] = (this.words[offset]! & ~(0xff << (detail * 8))) | ((value + 1) << (detail * 8))
  }

  getFlags(pokemon: PokemonIndex): number {
    return this.words[pokemon + FLAGS]!
  }
  hasAnyFlag(pokemon: PokemonIndex, flags: number): boolean {
    return (this.words[pokemon + FLAGS]! & flags) !== 0
  }
  addFlags(pokemon: PokemonIndex, flags: number): void {
    this.words[pokemon + FLAGS]! |= flags
  }
  clearFlags(pokemon: PokemonIndex, flags: number): void {
    this.words[pokemon + FLAGS]! &= ~flags
  }

  // Each Energy type takes a byte. The summary word holds the total and, above it, the mask of the types present.
  getEnergy(holder: EnergyHolder, type: number): number {
    return (this.words[holder * ENERGY_SIZE + ENERGY + (type >> 2)]! >> ((type & 3) * 8)) & 0xff
  }
  getEnergyTotal(holder: EnergyHolder): number {
    return this.words[holder * ENERGY_SIZE + ENERGY_SUMMARY]! & 0xffff
  }
  getEnergyTypeMask(holder: EnergyHolder): number {
    return this.words[holder * ENERGY_SIZE + ENERGY_SUMMARY]! >> 16
  }
  /** `count` may be negative. */
  addEnergy(holder: EnergyHolder, type: number, count: number): void {
    const offset = holder * ENERGY_SIZE
    this.words[offset + ENERGY + (type >> 2)]! += count << ((type & 3) * 8)
    const summary = this.words[offset + ENERGY_SUMMARY]! + count
    const typeBit = 0x10000 << type
    this.words[offset + ENERGY_SUMMARY] = this.getEnergy(holder, type) > 0 ? summary | typeBit : summary & ~typeBit
  }
}
