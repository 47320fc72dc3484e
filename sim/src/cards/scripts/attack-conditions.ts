import {
  addDamage,
  affectDefenderNextTurn,
  afflictDefender,
  afterDamage,
  allPokemon,
  attack,
  cancelAttack,
  chooseBranch,
  cure,
  exists,
  flip,
  grant,
  heal,
  inflict,
  inflictDeepSleep,
  inflictPoison,
  inflictRandom,
  not,
  onHeads,
  opponentActive,
  removeFromPlay,
  self,
  SPECIAL_CONDITIONS,
  stadiumIsInPlay,
  wasKnockedOutLastTurn,
  when,
  where,
} from '../../language/index.ts'

export const inflictSleep = attack('A4a-059', [], () => afterDamage(inflict(opponentActive, 'asleep')))

export const inflictConfusion = attack('B2-063', [], () => afterDamage(inflict(opponentActive, 'confused')))

export const paralyzeOnHeads = attack('B1a-028', [], () =>
  flip({ heads: afterDamage(inflict(opponentActive, 'paralyzed')) }),
)

export const inflictPoisoning = attack('A1-017', [], () => afflictDefender('poisoned'))

export const inflictBurn = attack('A2-024', [], () => afflictDefender('burned'))

export const inflictPoisonAndBurn = attack('A3-036', [], () => afflictDefender('poisoned', 'burned'))

export const inflictPoisonAndSleep = attack('B1a-004', [], () => afflictDefender('poisoned', 'asleep'))

export const inflictStrongPoison = attack('A2a-052', ['damage'], ({ damage }) =>
  afterDamage(inflictPoison(opponentActive, damage)),
)

export const inflictTwoCoinSleep = attack('C1-051', [2], () => afterDamage(inflictDeepSleep(opponentActive)))

export const inflictRandomCondition = attack('A3-111', [1], () =>
  afterDamage(inflictRandom(opponentActive, SPECIAL_CONDITIONS)),
)

export const inflictPoisonOrConfusion = attack('B1-007', [], () =>
  afterDamage(chooseBranch(inflict(opponentActive, 'poisoned'), inflict(opponentActive, 'confused'))),
)

export const burnOnHeads = attack('P-A-073', [], () => onHeads(afflictDefender('burned')))

export const confuseOnHeads = attack('A2b-049', [], () => onHeads(afflictDefender('confused')))

export const poisonAndParalyzeOnHeads = attack('A4a-016', [], () => onHeads(afflictDefender('poisoned', 'paralyzed')))

export const paralyzeOrFail = attack('A3b-054', [], () =>
  flip({ heads: afflictDefender('paralyzed'), tails: cancelAttack }),
)

export const paralyzeOrConfuse = attack('A4-065', [], () =>
  flip({ heads: afflictDefender('paralyzed'), tails: afflictDefender('confused') }),
)

export const confuseDefenderOrSelf = attack('B4-030', [], () =>
  flip({ heads: afflictDefender('confused'), tails: afterDamage(inflict(self, 'confused')) }),
)

export const putSelfToSleep = attack('A2a-063', [], () => afterDamage(inflict(self, 'asleep')))

export const confuseSelf = attack('A3-139', [], () => afterDamage(inflict(self, 'confused')))

export const sleepAndHealSelf = attack('A4-073', ['amount'], ({ amount }) =>
  afterDamage(inflict(self, 'asleep'), heal(self, amount)),
)

export const putBothActiveToSleep = attack('A4-091', [], () =>
  afterDamage(inflict(where(allPokemon, { spot: 'active' }), 'asleep')),
)

export const confuseBothActive = attack('B1-195', [], () =>
  afterDamage(inflict(where(allPokemon, { spot: 'active' }), 'confused')),
)

export const burnWithStadium = attack('B3-024', [], () => when(stadiumIsInPlay, afflictDefender('burned')))

export const inflictSleepWithStadium = attack('B3-041', [], () => when(stadiumIsInPlay, afflictDefender('asleep')))

export const paralyzeAfterKnockOut = attack('B2b-017', [], () =>
  when(wasKnockedOutLastTurn(), afflictDefender('paralyzed')),
)

export const boostAndParalyzeAfterKnockOut = attack('B3-061', ['bonus'], ({ bonus }) =>
  when(wasKnockedOutLastTurn(), [addDamage(bonus), afflictDefender('paralyzed')]),
)

export const boostAndParalyzeOnFirstAttack = attack('B3a-013', ['bonus'], ({ bonus }) =>
  when(not(exists(self, { history: 'attackedBefore' })), [addDamage(bonus), afflictDefender('paralyzed')]),
)

export const poisonAndBlockRetreat = attack('B2-005', [], () => [
  afflictDefender('poisoned'),
  affectDefenderNextTurn(grant(self, 'cannotRetreat')),
])

export const poisonParalyzeAndLeave = attack('B4-014', [], () =>
  afterDamage(inflict(opponentActive, 'poisoned', 'paralyzed'), removeFromPlay(self, 'deck')),
)

export const cureSelf = attack('B4-037', [], () => afterDamage(cure(self)))
