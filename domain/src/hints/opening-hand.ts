import { DECK_SIZE } from '../decks/index.ts'

const OPENING_HAND_SIZE = 5

function countCombinations(itemCount: number, chosenCount: number): number {
  let combinationCount = 1
  for (let index = 0; index < chosenCount; index++) combinationCount *= Math.max(0, itemCount - index) / (index + 1)
  return combinationCount
}

/** The hypergeometric probability that 5 random cards hold exactly `dealtCount` of `copyCount` cards. */
function getDealProbability(copyCount: number, dealtCount: number): number {
  const otherHandCount = countCombinations(DECK_SIZE - copyCount, OPENING_HAND_SIZE - dealtCount)
  return (countCombinations(copyCount, dealtCount) * otherHandCount) / countCombinations(DECK_SIZE, OPENING_HAND_SIZE)
}

// When none of the 5 cards is a Basic Pokémon, the game exchanges one of them for a random Basic from the deck.

/** The probability that an opening hand holds one or more of `copyCount` cards among the deck's `basicCount` Basics. */
export function getOpeningProbability(copyCount: number, basicCount: number): number {
  return 1 - getDealProbability(copyCount, 0) + (getDealProbability(basicCount, 0) * copyCount) / basicCount
}

export function getLoneBasicProbability(basicCount: number): number {
  return getDealProbability(basicCount, 0) + getDealProbability(basicCount, 1)
}
