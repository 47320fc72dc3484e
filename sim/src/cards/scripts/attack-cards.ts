import {
  afterDamage,
  attack,
  boostWhen,
  cancelAttack,
  compare,
  countCards,
  countPokemon,
  countTopCards,
  damagePer,
  discardTopCards,
  drawCards,
  drawUntil,
  flipCoins,
  headsCount,
  isPositive,
  moveChosenFromOpponentHand,
  moveFromOwnHand,
  moveRandomFromOpponentHand,
  onHeads,
  ownPokemon,
  previousResult,
  recoverCards,
  redrawHand,
  removeFromPlay,
  repeat,
  repeatUpTo,
  revealOpponentHand,
  searchDeck,
  self,
  shuffleDeck,
  when,
  where,
} from '../../language/index.ts'

export const discardOwnTopCard = attack('B3a-036', [], () => afterDamage(discardTopCards('own', 1)))

export const shuffleAwayRandomCardOnHeads = attack(['A2a-031', 'B2-104'], [], () =>
  onHeads(afterDamage(moveRandomFromOpponentHand('deck', 1))),
)

export const discardChosenSupporter = attack('B1-151', [], () =>
  afterDamage(revealOpponentHand, moveChosenFromOpponentHand('discard', { kind: 'supporter' })),
)

export const searchTypedPokemon = attack('A1-005', ['count', 'type'], ({ count, type }) =>
  afterDamage(searchDeck({ types: [type] }, count)),
)

export const searchAnyPokemon = attack('A4-054', ['count'], ({ count }) =>
  afterDamage(searchDeck({ kind: 'pokemon' }, count)),
)

export const searchEvolutionOfNamed = attack('A3-098', ['count', 'names'], ({ count, names }) =>
  afterDamage(searchDeck({ evolvesFrom: names }, count)),
)

export const searchSupporter = attack('B1a-030', ['count'], ({ count }) =>
  afterDamage(searchDeck({ kind: 'supporter' }, count)),
)

export const benchNamed = attack(['A1-166', 'B2-142'], ['count', 'names'], ({ count, names }) =>
  afterDamage(searchDeck({ names }, count, 'bench')),
)

export const benchBasic = attack('A2-017', ['count'], ({ count }) =>
  afterDamage(searchDeck({ stage: 'basic' }, count, 'bench')),
)

export const recoverItem = attack('B4a-025', ['count'], ({ count }) =>
  afterDamage(recoverCards({ kind: 'item' }, count)),
)

export const drawAfterDamage = attack('A1-196', ['count'], ({ count }) => afterDamage(drawCards(count)))

export const drawPerNamed = attack('B4-093', ['names'], ({ names }) =>
  afterDamage(drawCards(countPokemon(where(ownPokemon, { names })))),
)

export const drawToOpponentHandSize = attack('A4-142', [], () => afterDamage(drawUntil(countCards('opponent', 'hand'))))

export const mimicOpponentHandSize = attack('A1a-062', [], () =>
  afterDamage(redrawHand('own', countCards('opponent', 'hand'))),
)

export const discardOwnTopCards = attack('A2-082', ['count'], ({ count }) => afterDamage(discardTopCards('own', count)))

export const discardOpponentTopCard = attack('A4a-007', [], () => afterDamage(discardTopCards('opponent', 1)))

export const discardOpponentTopCards = attack('B1-052', ['count'], ({ count }) =>
  afterDamage(discardTopCards('opponent', count)),
)

export const discardTopCardsOfBothDecks = attack('P-A-081', ['count'], ({ count }) =>
  afterDamage(discardTopCards('own', count), discardTopCards('opponent', count)),
)

export const discardOpponentTopCardPerHeads = attack('B3-094', [], () => [
  flipCoins('untilTails'),
  afterDamage(repeat(headsCount, discardTopCards('opponent', 1))),
])

export const revealHandAfterDamage = attack('A1a-031', [], () => afterDamage(revealOpponentHand))

export const discardRandomCard = attack('A4-118', ['count'], ({ count }) =>
  afterDamage(moveRandomFromOpponentHand('discard', count)),
)

export const discardRandomCardOnHeads = attack('A1-197', ['count'], ({ count }) =>
  onHeads(afterDamage(moveRandomFromOpponentHand('discard', count))),
)

export const discardRandomItem = attack('A3-107', ['count'], ({ count }) =>
  afterDamage(moveRandomFromOpponentHand('discard', count, { kind: 'item' })),
)

export const discardRandomTool = attack('A3a-037', ['count'], ({ count }) =>
  afterDamage(moveRandomFromOpponentHand('discard', count, { kind: 'tool' })),
)

export const discardChosenSupporterOnHeads = attack('B1-150', [], () =>
  onHeads(afterDamage(revealOpponentHand, moveChosenFromOpponentHand('discard', { kind: 'supporter' }))),
)

export const shuffleAwayRandomCard = attack(['A3b-005', 'C1-012'], [], () =>
  afterDamage(moveRandomFromOpponentHand('deck', 1)),
)

export const shuffleAwayRandomCardPerHeads = attack('A3a-041', ['count'], ({ count }) => [
  flipCoins(count),
  afterDamage(moveRandomFromOpponentHand('deck', headsCount)),
])

export const shuffleAwayRandomCardAndSelf = attack('B1a-048', [], () =>
  afterDamage(moveRandomFromOpponentHand('deck', 1), removeFromPlay(self, 'deck')),
)

export const shuffleAwayChosenCard = attack('A2-140', [], () =>
  afterDamage(revealOpponentHand, moveChosenFromOpponentHand('deck')),
)

const discardOrFail = (count: number) =>
  when(compare(countCards('own', 'hand'), 'atLeast', count), moveFromOwnHand('discard', count), cancelAttack)

export const discardCardOrFail = attack('B1-101', [], () => discardOrFail(1))

export const discardCardsOrFail = attack('B1-111', ['count', 'count'], ({ count }) => discardOrFail(count))

export const damagePerDiscardedTool = attack('A4a-018', ['count', 'damage'], ({ count, damage }) => [
  repeatUpTo(count, moveFromOwnHand('discard', 1, { kind: 'tool' })),
  damagePer(previousResult, damage),
])

export const boostIfTopCardIsTyped = attack('A4a-041', ['type', 'bonus'], ({ type, bonus }) => [
  boostWhen(isPositive(countTopCards(1, { types: [type] })), bonus),
  discardTopCards('own', 1),
])

export const boostIfTopCardIsItem = attack('B4-054', ['bonus'], ({ bonus }) => [
  boostWhen(isPositive(countTopCards(1, { kind: 'item' })), bonus),
  discardTopCards('own', 1),
])

export const damagePerHeavyPokemonOnTop = attack(
  'B1-136',
  ['count', 'damage', 'retreatCount'],
  ({ count, damage, retreatCount }) => [
    damagePer(countTopCards(count, { retreatCostAtLeast: retreatCount }), damage),
    shuffleDeck,
  ],
)

export const damagePerTeamRocketOnTop = attack('P-B-091', ['count', 'damage'], ({ count, damage }) => [
  damagePer(countTopCards(count, { kind: 'pokemon', tag: 'team-rocket' }), damage),
  shuffleDeck,
])
