import type { CardIndex, PokemonIndex } from '../observer.ts'

/**
 * A passive that an effect has put in place for some turns, packed into an integer. From the lowest bit: holder (3),
 * anchor (2), card (6), index into the card's `lastingPassives` (3), first turn (6), last turn (6), copies less one (5).
 */
export type LastingEffect = number

/** What a lasting effect stays with when Pokémon switch. */
export const Anchor = { Pokemon: 0, Spot: 1, Player: 2 } as const

const COPIES_SHIFT = 26

export function createLastingEffect(
  holder: PokemonIndex,
  anchor: number,
  card: CardIndex,
  passiveIndex: number,
  firstTurn: number,
  lastTurn: number,
): LastingEffect {
  return holder | (anchor << 3) | (card << 5) | (passiveIndex << 11) | (firstTurn << 14) | (lastTurn << 20)
}

export const getLastingHolder = (effect: LastingEffect): PokemonIndex => effect & 7
export const getLastingAnchor = (effect: LastingEffect): number => (effect >> 3) & 3
export const getLastingCard = (effect: LastingEffect): CardIndex => (effect >> 5) & 63
export const getLastingPassiveIndex = (effect: LastingEffect): number => (effect >> 11) & 7
export const getFirstTurn = (effect: LastingEffect): number => (effect >> 14) & 63
export const getLastTurn = (effect: LastingEffect): number => (effect >> 20) & 63
export const getCopyCount = (effect: LastingEffect): number => (effect >> COPIES_SHIFT) + 1

export const replaceHolder = (effect: LastingEffect, holder: PokemonIndex): LastingEffect => (effect & ~7) | holder
export const addCopy = (effect: LastingEffect): LastingEffect => effect + (1 << COPIES_SHIFT)
export const toSingleCopy = (effect: LastingEffect): LastingEffect => effect & ((1 << COPIES_SHIFT) - 1)
