import {
  allPokemon,
  anyNumberOfTimes,
  BENCH_SIZE,
  chooseBranch,
  compare,
  countPokemonTypes,
  discardStadium,
  evolveFromDeck,
  evolveSkippingStage,
  exists,
  fossil,
  grant,
  isFirstTurn,
  moveCards,
  moveChosenFromOpponentHand,
  moveDamage,
  not,
  opponentActive,
  opponentBench,
  opponentPokemon,
  ownActive,
  ownPokemon,
  pickOne,
  removeFromPlay,
  removeTools,
  repeatUpTo,
  requireThat,
  revealOpponentHand,
  self,
  switchIn,
  switchOut,
  trainer,
  where,
  type PokemonFilter,
} from '../../language/index.ts'

export const playAsPokemon = fossil('A1-216', ['hp', 'type'], () => [
  grant(self, 'cannotRetreat'),
  anyNumberOfTimes(removeFromPlay(self, 'discard')),
])

export const evolveBasicToStage2 = trainer('A3-144', [], () => [
  requireThat(not(isFirstTurn)),
  evolveSkippingStage(pickOne(where(ownPokemon, { stage: 'basic', not: { history: 'enteredPlayThisTurn' } }))),
])

export const evolveLowHpFromDeck = trainer(
  'B3b-068',
  ['type', 'hp', 1, 'evolutionType'],
  ({ type, hp, evolutionType }) =>
    evolveFromDeck(pickOne(where(ownPokemon, { types: [type], hpAtMost: hp })), { types: [evolutionType] }),
)

export const discardToolOrStadium = trainer('B3-147', [], () =>
  chooseBranch(removeTools(pickOne(allPokemon), 'discard', 1), discardStadium),
)

export const returnNamedActiveToHand = trainer('A1-222', ['names'], ({ names }) =>
  removeFromPlay(where(ownActive, { names }), 'hand'),
)

export const shuffleFutureIntoDeck = trainer('B3a-073', [], () =>
  removeFromPlay(pickOne(where(ownPokemon, { tag: 'future' })), 'deck'),
)

export const switchInDamagedOpponent = trainer('A2-150', [], () =>
  switchIn(pickOne(where(opponentBench, { isDamaged: true }))),
)

export const switchOutOpponentBasic = trainer('A3a-064', [], () => switchOut(where(opponentActive, { stage: 'basic' })))

export const switchOutOpponent = trainer('A1-225', [], () => switchOut(opponentActive))

export const switchInOpponentWithNamed = trainer('C1-126', ['names'], ({ names }) => [
  requireThat(exists(ownPokemon, { names })),
  switchIn(pickOne(opponentBench)),
])

/** Evolving puts the Evolution card into play. */
const PUT_INTO_PLAY_THIS_TURN: PokemonFilter = {
  anyOf: [{ history: 'enteredPlayThisTurn' }, { history: 'evolvedThisTurn' }],
}

export const evolveTypeFromDeck = trainer('B1a-067', ['type', 1, 'evolutionType'], ({ type, evolutionType }) => [
  requireThat(not(isFirstTurn)),
  evolveFromDeck(pickOne(where(ownPokemon, { types: [type], not: PUT_INTO_PLAY_THIS_TURN })), {
    types: [evolutionType],
  }),
])

export const returnDamagedTypeToHand = trainer('A3-149', ['type'], ({ type }) =>
  removeFromPlay(pickOne(where(ownPokemon, { types: [type], isDamaged: true })), 'hand'),
)

export const returnNonExTypeToHand = trainer('B3-152', ['type'], ({ type }) =>
  removeFromPlay(pickOne(where(ownPokemon, { types: [type], isEx: false })), 'hand'),
)

export const discardOpponentTools = trainer('A3-151', [], () => removeTools(opponentPokemon, 'discard'))

export const returnAllTools = trainer('B3b-066', [], () => removeTools(allPokemon, 'hand'))

export const moveNamedDamageToOpponent = trainer('A3-148', ['names', 'amount'], ({ names, amount }) =>
  moveDamage(pickOne(where(ownPokemon, { names })), opponentActive, amount),
)

export const switchOutDamagedActive = trainer('A4-157', [], () => switchOut(where(ownActive, { isDamaged: true })))

export const switchOutStage1Active = trainer('B4-152', [], () => switchOut(where(ownActive, { stage: 'stage1' })))

export const switchOutWithPokemonTypes = trainer('C1-130', ['count'], ({ count }) => [
  requireThat(compare(countPokemonTypes(ownPokemon), 'atLeast', count)),
  switchOut(ownActive),
])

export const switchOutOpponentStage2 = trainer('C1-121', [], () =>
  switchOut(where(opponentActive, { stage: 'stage2' })),
)

export const benchFromOpponentDiscard = trainer('A1a-064', [], () =>
  moveCards({ side: 'opponent', from: 'discard', to: 'bench', cards: { stage: 'basic' }, count: 1, by: 'controller' }),
)

export const benchFromOpponentHand = trainer('B4a-071', [], () => [
  revealOpponentHand,
  repeatUpTo(BENCH_SIZE, moveChosenFromOpponentHand('bench', { stage: 'basic' })),
])
