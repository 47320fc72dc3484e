import {
  allPokemon,
  anyNumberOfTimes,
  chooseBranch,
  discardStadium,
  evolveFromDeck,
  evolveSkippingStage,
  exists,
  fossil,
  grant,
  isFirstTurn,
  not,
  opponentActive,
  opponentBench,
  ownActive,
  ownPokemon,
  pickOne,
  removeFromPlay,
  removeTools,
  requireThat,
  self,
  switchIn,
  switchOut,
  trainer,
  where,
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
