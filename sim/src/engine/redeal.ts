import { countBits, getLowestBit } from './bits.ts'
import { vacateSpot } from './rules/board.ts'
import { peekDeck, unpinUnseenCards } from './rules/deck-order.ts'
import { dealOpeningHand } from './rules/set-up.ts'
import { Phase } from './state/flags.ts'
import type { Game } from './state/game.ts'

/**
 * Replaces everything that `viewer` cannot know with a sample drawn from `seed`: the opponent's unrevealed hand, the
 * unseen order of both decks, all future luck and, during set-up, the opponent's placement. Both lists count as known.
 */
export function redealHiddenCards(game: Game, viewer: number, seed: number): void {
  const opponent = viewer ^ 1
  game.seedLuck(seed)
  game.forcedCoins = 0
  if (game.phase === Phase.SetUp) {
    for (let rest = game.getPokemonMask(opponent); rest !== 0; rest &= rest - 1) vacateSpot(game, getLowestBit(rest))
    return dealOpeningHand(game, opponent)
  }
  const revealed = game.getRevealedHand(opponent)
  const hiddenHand = game.getHand(opponent) & ~revealed
  unpinUnseenCards(game, viewer, viewer)
  const knownInDeck = unpinUnseenCards(game, opponent, viewer)
  game.setDeck(opponent, (game.getDeck(opponent) & ~knownInDeck) | hiddenHand)
  const sampledHand = peekDeck(game, opponent, countBits(hiddenHand))
  game.setDeck(opponent, (game.getDeck(opponent) & ~sampledHand) | knownInDeck)
  game.setHand(opponent, revealed | sampledHand)
}
