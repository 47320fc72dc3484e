import {
  allPokemon,
  compare,
  copySupporter,
  countCards,
  countPokemon,
  countTopCards,
  drawCards,
  exchangeWithDeck,
  flip,
  flipCoins,
  headsCount,
  independently,
  isPositive,
  lookAtDeck,
  measurePlayer,
  moveCards,
  moveChosenFromOpponentHand,
  moveFromOwnHand,
  ofType,
  onHeads,
  optionally,
  ownPokemon,
  previousResult,
  putTopCardOnBottom,
  recoverCards,
  redrawHand,
  reorderDeck,
  requireThat,
  revealOpponentDeck,
  revealOpponentHand,
  searchDeck,
  shuffleAwayFromEitherHand,
  shuffleDeck,
  stealCard,
  subtract,
  takeAllFromTop,
  trainer,
  when,
  where,
} from '../../language/index.ts'

export const drawSeveral = trainer('P-A-007', ['count'], ({ count }) => drawCards(count))

export const exchangePokemonWithDeck = trainer('A2-146', [], () =>
  exchangeWithDeck({ kind: 'pokemon' }, { kind: 'pokemon' }),
)

export const pickOneFromTop = trainer('C1-127', ['count'], ({ count }) => [
  moveCards({ from: 'deck', top: count, to: 'hand', count: 1, by: 'controller' }),
  shuffleDeck,
])

export const takeStage1FromTop = trainer('B2-150', ['count'], ({ count }) => takeAllFromTop(count, { stage: 'stage1' }))

export const searchBasic = trainer('P-A-005', ['count'], ({ count }) => searchDeck({ stage: 'basic' }, count))

export const searchLowHpBasics = trainer('B1-226', ['count', 'hp'], ({ count, hp }) =>
  searchDeck({ stage: 'basic', hpAtMost: hp }, count),
)

export const searchNamed = trainer(['B1a-068', 'A2-151'], ['count', 'names'], ({ count, names }) =>
  searchDeck({ names }, count),
)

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

export const searchStadium = trainer('B3-150', ['count'], ({ count }) => searchDeck({ kind: 'stadium' }, count))

export const searchStage2 = trainer('B3a-071', ['count'], ({ count }) => searchDeck({ stage: 'stage2' }, count))

export const searchItemOnHeads = trainer('B4-145', ['count'], ({ count }) =>
  onHeads(searchDeck({ kind: 'item' }, count)),
)

export const searchItemOrTool = trainer('B2a-091', ['itemCount', 'toolCount'], ({ itemCount, toolCount }) =>
  flip({ heads: searchDeck({ kind: 'item' }, itemCount), tails: searchDeck({ kind: 'tool' }, toolCount) }),
)

export const searchTeamRocketPerHeads = trainer('B4a-069', [1], () => [
  flipCoins('untilTails'),
  searchDeck({ kind: 'pokemon', tag: 'team-rocket' }, headsCount),
])

export const takeToolsFromTop = trainer('A4a-070', ['count'], ({ count }) => takeAllFromTop(count, { kind: 'tool' }))

export const takePuppyPileFromTop = trainer('B3b-067', ['count'], ({ count }) =>
  takeAllFromTop(count, { hasAttack: 'Puppy Pile' }),
)

export const takeTypedTopCardOrPutOnBottom = trainer('A1a-065', ['type', 'type'], ({ type }) =>
  when(
    isPositive(countTopCards(1, { types: [type] })),
    moveCards({ from: 'deck', top: 1, to: 'hand', count: 'all' }),
    putTopCardOnBottom,
  ),
)

export const recoverBasic = trainer('A2a-073', ['count'], ({ count }) => recoverCards({ stage: 'basic' }, count))

export const recoverTypedBasic = trainer('A3-143', ['count', 'type'], ({ count, type }) =>
  recoverCards({ stage: 'basic', types: [type] }, count),
)

export const recoverTypePerHeads = trainer('A4-159', ['count', 'type'], ({ count, type }) => [
  flipCoins(count),
  recoverCards({ types: [type] }, headsCount),
])

export const stealDiscardedItem = trainer('B4a-067', [1, 'names'], ({ names }) =>
  stealCard({ kind: 'item', exceptNames: names }),
)

export const copySupporterFromDeck = trainer('A3b-069', ['names'], ({ names }) =>
  copySupporter('deck', { exceptNames: names }),
)

export const redrawBothHands = trainer('A2b-069', [], () =>
  independently(redrawHand('own', previousResult), redrawHand('opponent', previousResult)),
)

export const shuffleBackToDraw = trainer(
  'B2b-066',
  ['returnCount', 'count', 'returnCount'],
  ({ returnCount, count }) => [
    requireThat(compare(countCards('own', 'hand'), 'atLeast', returnCount)),
    moveFromOwnHand('deck', returnCount),
    drawCards(count),
  ],
)

export const shuffleAwayCardOfEitherPlayer = trainer('B1-213', [], () => shuffleAwayFromEitherHand)

export const trimOpponentHand = trainer('B2b-065', ['count'], ({ count }) =>
  moveCards({
    side: 'opponent',
    from: 'hand',
    to: 'discard',
    count: subtract(countCards('opponent', 'hand'), count),
    by: 'opponent',
  }),
)

export const lookAtOpponentHand = trainer('P-A-003', [], () => revealOpponentHand)

export const lookAtOpponentSupporters = trainer('A3a-068', [], () => revealOpponentDeck({ kind: 'supporter' }))

export const lookAtTopCards = trainer('P-A-004', ['count'], ({ count }) => lookAtDeck('own', count))

export const lookAndOfferShuffle = trainer('A3-145', [], () => [lookAtDeck('own', 1), optionally(shuffleDeck)])

export const reorderOwnDeckPerType = trainer('A4-161', ['type'], ({ type }) =>
  reorderDeck('own', countPokemon(ofType(ownPokemon, type))),
)

export const reorderOpponentDeckPerType = trainer('A4a-071', ['type'], ({ type }) =>
  reorderDeck('opponent', countPokemon(ofType(ownPokemon, type))),
)

export const drawPerMega = trainer('B2b-068', [], () => drawCards(countPokemon(where(allPokemon, { isMega: true }))))

export const shuffleAwayChosenSupporter = trainer('A4-158', [], () => [
  revealOpponentHand,
  moveChosenFromOpponentHand('deck', { kind: 'supporter' }),
])
