import {
  affectDefenderNextTurn,
  afterDamage,
  attack,
  chosen,
  damageDone,
  dealDamage,
  devolve,
  discardStadium,
  evolveFromDeck,
  exists,
  flipCoins,
  grant,
  halve,
  hasHeads,
  heal,
  ifDone,
  lowerHpTo,
  measurePokemon,
  ofType,
  onHeads,
  opponentActive,
  opponentBench,
  opponentHasStadium,
  opponentPokemon,
  optionally,
  ownBench,
  ownPokemon,
  pickOne,
  removeFromPlay,
  removeTools,
  self,
  stadiumIsInPlay,
  switchIn,
  switchOut,
  when,
  where,
} from '../../language/index.ts'

export const healSelf = attack('A1-004', ['amount'], ({ amount }) => afterDamage(heal(self, amount)))

export const switchSelfOut = attack('A4a-021', [], () => afterDamage(switchOut(self)))

export const healSelfOnHeads = attack('P-A-098', ['amount'], ({ amount }) => onHeads(afterDamage(heal(self, amount))))

export const healSelfByDamageDone = attack('A1-159', [], () => afterDamage(heal(self, damageDone)))

export const healSelfWithStadium = attack('B3-040', ['amount'], ({ amount }) =>
  when(stadiumIsInPlay, afterDamage(heal(self, amount))),
)

export const healSelfAgainstPoisoned = attack('B4a-041', ['amount'], ({ amount }) =>
  when(exists(opponentActive, { condition: 'poisoned' }), afterDamage(heal(self, amount))),
)

export const healSelfAndBlockRetreat = attack('B4-007', ['amount'], ({ amount }) => [
  afterDamage(heal(self, amount)),
  affectDefenderNextTurn(grant(self, 'cannotRetreat')),
])

export const healEachOwn = attack('A1a-038', ['amount'], ({ amount }) => afterDamage(heal(ownPokemon, amount)))

export const healEachOwnTyped = attack('B3-067', ['amount', 'type'], ({ amount, type }) =>
  afterDamage(heal(ofType(ownPokemon, type), amount)),
)

export const healEachBenched = attack('B4-045', ['amount'], ({ amount }) => afterDamage(heal(ownBench, amount)))

export const healEachBenchedBasic = attack('B1-032', ['amount'], ({ amount }) =>
  afterDamage(heal(where(ownBench, { stage: 'basic' }), amount)),
)

export const healOneOwn = attack('P-B-034', ['amount'], ({ amount }) => afterDamage(heal(pickOne(ownPokemon), amount)))

export const healOneBenched = attack('A4a-063', ['amount'], ({ amount }) =>
  afterDamage(heal(pickOne(ownBench), amount)),
)

export const halveDefenderHp = attack('A2-135', [], () =>
  afterDamage(lowerHpTo(opponentActive, halve(measurePokemon(opponentActive, 'remainingHp')))),
)

export const lowerDefenderHpOnHeads = attack('A4-082', ['hp'], ({ hp }) =>
  onHeads(afterDamage(lowerHpTo(opponentActive, hp))),
)

export const switchSelfOutOptionally = attack('A4a-003', [], () => afterDamage(optionally(switchOut(self))))

export const switchWithTypedBenched = attack('A3-068', ['type'], ({ type }) =>
  afterDamage(switchIn(pickOne(ofType(ownBench, type)))),
)

export const switchDefenderOut = attack('A1-163', [], () => afterDamage(switchOut(opponentActive)))

export const switchInOpponentOnHeads = attack('P-A-095', [], () =>
  onHeads(afterDamage(switchIn(pickOne(opponentBench)))),
)

export const switchInOpponentAndHit = attack('B3a-035', ['damage'], ({ damage }) => [
  switchIn(pickOne(opponentBench)),
  ifDone(dealDamage(chosen, damage)),
])

export const shuffleAwayDefenderOnHeads = attack('A1-210', [], () =>
  onHeads(afterDamage(removeFromPlay(opponentActive, 'deck'))),
)

export const returnDefenderToHandOnHeads = attack('A2-142', [], () =>
  onHeads(afterDamage(removeFromPlay(opponentActive, 'hand'))),
)

export const discardDefenderOnHeads = attack('B2-109', [], () =>
  onHeads(afterDamage(removeFromPlay(opponentActive, 'discard'))),
)

export const discardDefenderOnTwoHeads = attack('B3a-025', [2], () => [
  flipCoins(2),
  when(hasHeads(2), afterDamage(removeFromPlay(opponentActive, 'discard'))),
])

export const shuffleSelfAwayOptionally = attack('B2-016', [], () =>
  afterDamage(optionally(removeFromPlay(self, 'deck'))),
)

export const discardDefenderToolsBeforeDamage = attack('A2-132', [], () => removeTools(opponentActive, 'discard'))

export const discardDefenderTools = attack('A3b-045', [], () => afterDamage(removeTools(opponentActive, 'discard')))

export const shuffleAwayToolsBeforeDamage = attack('B4-077', [], () => removeTools(opponentPokemon, 'deck'))

export const discardAnyStadium = attack('B2-079', [], () => afterDamage(discardStadium))

export const discardOpponentStadium = attack('C1-038', [], () => when(opponentHasStadium, afterDamage(discardStadium)))

export const evolveSelfFromDeck = attack('B1-050', [1], () => afterDamage(evolveFromDeck(self)))

export const devolveDefender = attack('A4a-006', [], () => afterDamage(devolve(opponentActive)))
