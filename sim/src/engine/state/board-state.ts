import type { CompiledCard } from '../compiled-card.ts'
import type { CardIndex, PokemonIndex } from '../observer.ts'
import type { CardTable } from './card-table.ts'

// Offsets are module-private constants because V8 folds those into optimised code, and does not fold exported ones.
const CARD = 0
const EVOLUTION_STACK = 1
const TOOLS = 2
const DAMAGE = 3
const PENDING_DAMAGE = 4
const FLAGS = 5
const DAMAGE_DETAILS = 6
const STAT_MASKS = 7
const POKEMON_SIZE = 9

const ENERGY = 8 * POKEMON_SIZE
const ENERGY_SUMMARY = 3
const ENERGY_SIZE = 4
const ENERGY_HOLDER_COUNT = 10

const IN_PLAY = ENERGY + ENERGY_HOLDER_COUNT * ENERGY_SIZE
const ACTIVE = IN_PLAY + 1
const STADIUM = IN_PLAY + 3
const PASSIVE_HOLDERS = IN_PLAY + 4
const WITHOUT_ABILITY = IN_PLAY + 5
const EVENT_MASK = IN_PLAY + 6
export const BOARD_STATE_END = IN_PLAY + 7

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

  constructor(table: CardTable, wordCount: number) {
    this.table = table
    this.cards = table.cards
    this.words = new Int32Array(wordCount)
  }

  get inPlayMask(): number {
    return this.words[IN_PLAY]!
  }
  set inPlayMask(mask: number) {
    this.words[IN_PLAY] = mask
  }

  isInPlay(pokemon: PokemonIndex): boolean {
    return ((this.words[IN_PLAY]! >> pokemon) & 1) !== 0
  }
  getPokemonMask(player: number): number {
    return this.words[IN_PLAY]! & (0b1111 << (player << 2))
  }
  getBenchMask(player: number): number {
    return this.getPokemonMask(player) & ~(1 << this.getActive(player))
  }

  /** While the Active Spot is empty, this is an index that is not in play. */
  getActive(player: number): PokemonIndex {
    return this.words[ACTIVE + player]!
  }
  setActive(player: number, pokemon: PokemonIndex): void {
    this.words[ACTIVE + player] = pokemon
  }
  get activeMask(): number {
    return (1 << this.words[ACTIVE]!) | (1 << this.words[ACTIVE + 1]!)
  }

  get stadium(): CardIndex {
    return this.words[STADIUM]!
  }
  set stadium(card: CardIndex) {
    this.words[STADIUM] = card
  }

  getTopCardIndex(pokemon: PokemonIndex): CardIndex {
    return this.words[pokemon * POKEMON_SIZE + CARD]!
  }
  getTopCard(pokemon: PokemonIndex): CompiledCard {
    return this.cards[this.words[pokemon * POKEMON_SIZE + CARD]!]!
  }
  /** The slots of the top card and of the cards that it evolved from. */
  getEvolutionStack(pokemon: PokemonIndex): number {
    return this.words[pokemon * POKEMON_SIZE + EVOLUTION_STACK]!
  }
  setPokemonCards(pokemon: PokemonIndex, topCard: CardIndex, evolutionStack: number): void {
    this.words[pokemon * POKEMON_SIZE + CARD] = topCard
    this.words[pokemon * POKEMON_SIZE + EVOLUTION_STACK] = evolutionStack
  }
  /** Leaves its Energy attached. */
  clearPokemon(pokemon: PokemonIndex): void {
    for (let field = 0; field < POKEMON_SIZE; field++) this.words[pokemon * POKEMON_SIZE + field] = 0
    this.inPlayMask &= ~(1 << pokemon)
  }

  getTools(pokemon: PokemonIndex): number {
    return this.words[pokemon * POKEMON_SIZE + TOOLS]!
  }
  setTools(pokemon: PokemonIndex, slots: number): void {
    this.words[pokemon * POKEMON_SIZE + TOOLS] = slots
  }

  getDamage(pokemon: PokemonIndex): number {
    return this.words[pokemon * POKEMON_SIZE + DAMAGE]!
  }
  setDamage(pokemon: PokemonIndex, damage: number): void {
    this.words[pokemon * POKEMON_SIZE + DAMAGE] = damage
  }

  /** Damage that the running attack has assigned and not yet done. */
  getPendingDamage(pokemon: PokemonIndex): number {
    return this.words[pokemon * POKEMON_SIZE + PENDING_DAMAGE]!
  }
  setPendingDamage(pokemon: PokemonIndex, damage: number): void {
    this.words[pokemon * POKEMON_SIZE + PENDING_DAMAGE] = damage
  }

  getDamageDetail(pokemon: PokemonIndex, detail: number): number {
    return ((this.words[pokemon * POKEMON_SIZE + DAMAGE_DETAILS]! >> (detail * 8)) & 0xff) - 1
  }
  setDamageDetail(pokemon: PokemonIndex, detail: number, value: number): void {
    const offset = pokemon * POKEMON_SIZE + DAMAGE_DETAILS
    this.words[offset] = (this.words[offset]! & ~(0xff << (detail * 8))) | ((value + 1) << (detail * 8))
  }

  getFlags(pokemon: PokemonIndex): number {
    return this.words[pokemon * POKEMON_SIZE + FLAGS]!
  }
  hasAnyFlag(pokemon: PokemonIndex, flags: number): boolean {
    return (this.words[pokemon * POKEMON_SIZE + FLAGS]! & flags) !== 0
  }
  addFlags(pokemon: PokemonIndex, flags: number): void {
    this.words[pokemon * POKEMON_SIZE + FLAGS]! |= flags
  }
  clearFlags(pokemon: PokemonIndex, flags: number): void {
    this.words[pokemon * POKEMON_SIZE + FLAGS]! &= ~flags
  }

  // Each Energy type takes a byte. The summary word holds the total and, above it, the mask of the types present.
  getEnergy(holder: EnergyHolder, type: number): number {
    return (this.words[ENERGY + holder * ENERGY_SIZE + (type >> 2)]! >> ((type & 3) * 8)) & 0xff
  }
  getEnergyTotal(holder: EnergyHolder): number {
    return this.words[ENERGY + holder * ENERGY_SIZE + ENERGY_SUMMARY]! & 0xffff
  }
  getEnergyTypeMask(holder: EnergyHolder): number {
    return this.words[ENERGY + holder * ENERGY_SIZE + ENERGY_SUMMARY]! >> 16
  }
  /** `count` may be negative. */
  addEnergy(holder: EnergyHolder, type: number, count: number): void {
    const offset = ENERGY + holder * ENERGY_SIZE
    this.words[offset + (type >> 2)]! += count << ((type & 3) * 8)
    const summary = this.words[offset + ENERGY_SUMMARY]! + count
    const typeBit = 0x10000 << type
    this.words[offset + ENERGY_SUMMARY] = this.getEnergy(holder, type) > 0 ? summary | typeBit : summary & ~typeBit
  }

  // The rest is an index of the passives in play, which `refreshPassives` rebuilds.

  /** False means that no modifier of `stat` can reach `pokemon`. */
  mayHaveStat(pokemon: PokemonIndex, stat: number): boolean {
    return ((this.words[pokemon * POKEMON_SIZE + STAT_MASKS + (stat >> 5)]! >> (stat & 31)) & 1) !== 0
  }
  markStat(pokemon: PokemonIndex, stat: number): void {
    this.words[pokemon * POKEMON_SIZE + STAT_MASKS + (stat >> 5)]! |= 1 << (stat & 31)
  }

  mayHaveTrigger(event: number): boolean {
    return ((this.words[EVENT_MASK]! >> (event & 31)) & 1) !== 0
  }
  markTrigger(event: number): void {
    this.words[EVENT_MASK]! |= 1 << (event & 31)
  }

  /** The Pokémon that have a passive Ability or a Tool. */
  get passiveHolderMask(): number {
    return this.words[PASSIVE_HOLDERS]!
  }
  set passiveHolderMask(mask: number) {
    this.words[PASSIVE_HOLDERS] = mask
  }

  /** The Pokémon whose Ability an effect has removed. */
  get withoutAbilityMask(): number {
    return this.words[WITHOUT_ABILITY]!
  }
  set withoutAbilityMask(mask: number) {
    this.words[WITHOUT_ABILITY] = mask
  }

  clearPassiveIndex(): void {
    for (let offset = STAT_MASKS; offset < ENERGY; offset += POKEMON_SIZE) {
      this.words[offset] = 0
      this.words[offset + 1] = 0
    }
    this.words[EVENT_MASK] = 0
    this.words[PASSIVE_HOLDERS] = 0
    this.words[WITHOUT_ABILITY] = 0
  }
}
