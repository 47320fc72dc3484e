import {
  countCards,
  drawCards,
  exchangeWithDeck,
  measurePlayer,
  moveCards,
  previousResult,
  redrawHand,
  searchDeck,
  shuffleDeck,
  trainer,
} from '../../language/index.ts'

export const drawSeveral = trainer('P-A-007', ['count'], ({ count }) => drawCards(count))

export const exchangePokemonWithDeck = trainer('A2-146', [], () =>
  exchangeWithDeck({ kind: 'pokemon' }, { kind: 'pokemon' }),
)

export const pickOneFromTop = trainer('C1-127', ['count'], ({ count }) => [
  moveCards({ from: 'deck', top: count, to: 'hand', count: 1, by: 'controller' }),
  shuffleDeck,
])

export const takeStage1FromTop = trainer('B2-150', ['count'], ({ count }) => [
  moveCards({ from: 'deck', top: count, to: 'hand', cards: { stage: 'stage1' }, count: 'all' }),
  shuffleDeck,
])

export const searchBasic = trainer('P-A-005', ['count'], ({ count }) => searchDeck({ stage: 'basic' }, count))

export const searchLowHpBasics = trainer('B1-226', ['count', 'hp'], ({ count, hp }) =>
  searchDeck({ stage: 'basic', hpAtMost: hp }, count),
)

export const searchNamed = trainer('B1a-068', ['count', 'names'], ({ count, names }) => searchDeck({ names }, count))

export const searchMega = trainer('B1a-069', ['count'], ({ count }) => searchDeck({ isMega: true }, count))

export const searchPokemonAndShuffleBack = trainer('B1-223', ['count'], ({ count }) => [
  searchDeck({ kind: 'pokemon' }, count),
  moveCards({ from: 'hand', to: 'deck', cards: { kind: 'pokemon' }, count: previousResult, by: 'controller' }),
])

export const redrawToOpponentHandSize = trainer('B1-225', [], () => redrawHand('own', countCards('opponent', 'hand')))

export const redrawOpponentHand = trainer('P-A-006', ['count'], ({ count }) => redrawHand('opponent', count))

export const redrawOpponentHandByPoints = trainer('A2-155', [], () =>
  redrawHand('opponent', measurePlayer('opponent', 'pointsNeeded')),
)
