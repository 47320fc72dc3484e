import type { CardIndex, PokemonIndex } from './observer.ts'

/** What an effect refers to, packed into an integer: its card, its `self` and its `counterpart`. */
export type Context = number

export const createContext = (card: CardIndex, self: PokemonIndex, counterpart: PokemonIndex): Context =>
  self | (counterpart << 3) | (card << 6)

export const getSelf = (context: Context): PokemonIndex => context & 7
export const getController = (context: Context): number => (context >> 2) & 1
export const getCounterpart = (context: Context): PokemonIndex => (context >> 3) & 7
export const getSourceCard = (context: Context): CardIndex => (context >> 6) & 63

/** A queued effect: its context and the index of its next instruction. */
export type Frame = number

export const createFrame = (context: Context, instructionIndex: number): Frame => context | (instructionIndex << 12)
export const getFrameContext = (frame: Frame): Context => frame & 0xfff
export const getInstructionIndex = (frame: Frame): number => frame >> 12
