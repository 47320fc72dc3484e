import type { CardIndex, PokemonIndex } from '../observer.ts'

/**
 * A passive in play, packed into an integer. From the lowest bit: the mask of the Pokémon that it may reach (8), hook
 * (7), and whether it is resolved (1).
 * - Then come `PassiveSource` (2), holder (3), card (6), and the index into the card's `passives` or the game's lasting
 *   effects (5).
 * - A resolved modifier has an exact reach, and instead holds the mask of its counterparts (8) and its amount (8).
 */
export type PassiveEntry = number

export const PassiveSource = { Ability: 0, Tool: 1, LastingEffect: 2, Stadium: 3 } as const

export const MAX_RESOLVED_AMOUNT = 127
const RESOLVED = 1 << 15

export function createPassiveEntry(
  reach: number,
  hook: number,
  source: number,
  holder: PokemonIndex,
  card: CardIndex,
  index: number,
): PassiveEntry {
  return reach | (hook << 8) | (source << 16) | (holder << 18) | (card << 21) | (index << 27)
}

export function createResolvedEntry(reach: number, stat: number, counterparts: number, amount: number): PassiveEntry {
  return reach | (stat << 8) | RESOLVED | (counterparts << 16) | (amount << 24)
}

export const getEntryReach = (entry: PassiveEntry): number => entry & 0xff
export const getEntryHook = (entry: PassiveEntry): number => (entry >> 8) & 127
export const isResolved = (entry: PassiveEntry): boolean => (entry & RESOLVED) !== 0

export const getEntrySource = (entry: PassiveEntry): number => (entry >> 16) & 3
export const getEntryHolder = (entry: PassiveEntry): PokemonIndex => (entry >> 18) & 7
export const getEntryCard = (entry: PassiveEntry): CardIndex => (entry >> 21) & 63
export const getEntryIndex = (entry: PassiveEntry): number => entry >>> 27

/** For a resolved entry. */
export const getAmountAgainst = (entry: PassiveEntry, counterpart: PokemonIndex): number =>
  ((entry >> (16 | counterpart)) & 1) === 0 ? 0 : entry >> 24
