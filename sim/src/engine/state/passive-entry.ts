import type { CardIndex, PokemonIndex } from '../observer.ts'

/**
 * A passive in play, packed into an integer. From the lowest bit: the mask of the Pokémon that it may reach (8), hook
 * (7), `PassiveSource` (2), holder (3), card (6), index into the card's `passives` or the game's lasting effects (5).
 */
export type PassiveEntry = number

export const PassiveSource = { Ability: 0, Tool: 1, LastingEffect: 2, Stadium: 3 } as const

export function createPassiveEntry(
  reach: number,
  hook: number,
  source: number,
  holder: PokemonIndex,
  card: CardIndex,
  index: number,
): PassiveEntry {
  return reach | (hook << 8) | (source << 15) | (holder << 17) | (card << 20) | (index << 26)
}

export const getEntryReach = (entry: PassiveEntry): number => entry & 0xff
export const getEntryHook = (entry: PassiveEntry): number => (entry >> 8) & 127
export const getEntrySource = (entry: PassiveEntry): number => (entry >> 15) & 3
export const getEntryHolder = (entry: PassiveEntry): PokemonIndex => (entry >> 17) & 7
export const getEntryCard = (entry: PassiveEntry): CardIndex => (entry >> 20) & 63
export const getEntryIndex = (entry: PassiveEntry): number => entry >> 26
