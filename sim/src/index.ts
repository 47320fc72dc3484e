export {
  createEffectMatcher,
  getEffectKind,
  isCardSimulated,
  resolveCardEffects,
  type PrintedEffect,
} from './cards/index.ts'
export { compileDeck } from './compile-deck.ts'
export type { CompiledDeck } from './engine/compiled-card.ts'
export { getCardOwner, getCardSlot, getPokemonOwner, toCardIndex } from './engine/indices.ts'
export * from './engine/observer.ts'
export { createMatch, playGames, type GameSeries, type Match, type SeriesResult } from './match.ts'
export { PLAYER_NAMES, type PlayerName } from './players/index.ts'
