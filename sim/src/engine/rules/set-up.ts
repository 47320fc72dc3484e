import { NONE } from '../indices.ts'
import { ALL_DECK_SLOTS } from '../state/card-table.ts'
import { Phase } from '../state/flags.ts'
import type { Game } from '../state/game.ts'
import { peekDeck } from './deck-order.ts'
import { pickRandomBit, rollEnergy } from './luck.ts'
import { shuffleDeck } from './zones.ts'

const OPENING_HAND_SIZE = 5

export function dealOpeningHand(game: Game, player: number): void {
  const basics = game.table.basicMasks[player]!
  game.setDeck(player, ALL_DECK_SLOTS)
  let hand = peekDeck(game, player, OPENING_HAND_SIZE)
  // The same luck is used whether or not a card is exchanged, so that similar lists stay in step afterwards.
  const lacksBasic = (hand & basics) === 0
  const returnedSlot = pickRandomBit(game, player, lacksBasic ? hand : 0)
  const basicSlot = pickRandomBit(game, player, lacksBasic ? basics : 0)
  if (lacksBasic) hand ^= (1 << returnedSlot) | (1 << basicSlot)
  game.setHand(player, hand)
  game.setDeck(player, ALL_DECK_SLOTS & ~hand)
  shuffleDeck(game, player)
}

/** Resets `game` to the first decision of a new game, all of whose luck follows from `seed`. */
export function startGame(game: Game, seed: number, firstPlayer: number): void {
  game.clear()
  game.seedLuck(seed)
  game.phase = Phase.SetUp
  game.firstPlayer = firstPlayer
  game.turnPlayer = firstPlayer
  game.stadium = NONE
  game.zoneEnergy = NONE
  for (let player = 0; player < 2; player++) {
    game.setActive(player, player * 4)
    game.setNextEnergy(player, rollEnergy(game, player))
    dealOpeningHand(game, player)
  }
}

export function finishPlacement(game: Game): void {
  const opponent = game.turnPlayer ^ 1
  if (game.getPokemonMask(opponent) === 0) game.turnPlayer = opponent
  else game.phase = Phase.TurnStart
}
