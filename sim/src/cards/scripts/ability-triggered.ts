import {
  ability,
  attachFromZone,
  counterpart,
  discardRandomEnergy,
  drawCards,
  evolveFromDeck,
  exists,
  FROM_OPPONENT,
  heal,
  hurt,
  inflict,
  isFirstTurn,
  knockOut,
  measurePlayer,
  moveCards,
  moveEnergy,
  ofType,
  on,
  onHeads,
  opponentActive,
  opponentPokemon,
  optionally,
  ownActive,
  ownBench,
  ownPokemon,
  pickOne,
  preventDamageAndEffects,
  recoverCards,
  redrawHand,
  revealOpponentHand,
  searchDeck,
  self,
  selfIsActive,
  switchIn,
  switchOut,
  takeAllFromTop,
  type Step,
} from '../../language/index.ts'

export const searchTypeAtTurnStart = ability('B2-070', ['count', 'type'], ({ count, type }) =>
  on('ownTurnStart', searchDeck({ types: [type] }, count), { when: selfIsActive }),
)

export const hurtSleepingOpponent = ability('B2b-040', ['damage'], ({ damage }) =>
  on('anyTurnEnd', hurt(opponentActive, damage), { when: exists(opponentActive, { condition: 'asleep' }) }),
)

export const chargeSelfAfterFirstTurn = ability('A3a-021', ['count', 'energyType'], ({ count, energyType }) =>
  on('ownTurnEnd', attachFromZone(self, energyType, count), { when: isFirstTurn }),
)

export const drawAtTurnEnd = ability('A4a-010', ['count'], ({ count }) =>
  on('ownTurnEnd', drawCards(count), { when: selfIsActive }),
)

export const chargeTypedActiveOnEvolving = ability(
  'B2b-008',
  ['count', 'energyType', 'type'],
  ({ count, energyType, type }) =>
    on('evolvedFromHand', optionally(attachFromZone(ofType(ownActive, type), energyType, count))),
)

export const benchNamedOnEvolving = ability('C1-041', ['count', 'names'], ({ count, names }) =>
  on('evolvedFromHand', optionally(searchDeck({ names }, count, 'bench'))),
)

export const switchInAndGatherEnergy = ability('B3a-019', [], () =>
  on('benchedFromHand', optionally(switchIn(self), moveEnergy({ from: ownBench, to: self, count: 'all' }))),
)

export const hurtOpponentOnAttaching = ability('A2-110', [1, 'energyType', 'damage'], ({ energyType, damage }) =>
  on('energyAttachedFromZone', hurt(opponentActive, damage), { type: energyType }),
)

export const healSelfOnAttaching = ability('P-A-037', [1, 'energyType', 'amount'], ({ energyType, amount }) =>
  on('energyAttachedFromZone', heal(self, amount), { type: energyType }),
)

export const sleepOnAttaching = ability('A3-141', [1], () =>
  on('energyAttachedFromZone', inflict(self, 'asleep'), { when: selfIsActive }),
)

export const evolveOnAttaching = ability('A4-136', [1, 1], () => on('energyAttachedFromZone', evolveFromDeck(self)))

export const punishOpponentAttaching = ability('B1-081', ['damage'], ({ damage }) =>
  on('energyAttachedFromZone', hurt(counterpart, damage), { scope: opponentPokemon, when: selfIsActive }),
)

export const hurtActiveAtCheckup = ability('A2a-022', ['damage'], ({ damage }) =>
  on('checkup', hurt(opponentActive, damage), { when: selfIsActive }),
)

export const hurtEachOpponentAtCheckup = ability('B3-126', ['damage'], ({ damage }) =>
  on('checkup', hurt(opponentPokemon, damage), { when: selfIsActive }),
)

export const healAllAtCheckup = ability('B3a-033', ['amount'], ({ amount }) => on('checkup', heal(ownPokemon, amount)))

export const healSelfAtTurnEnd = ability('A3b-057', ['amount'], ({ amount }) =>
  on('ownTurnEnd', heal(self, amount), { when: selfIsActive }),
)

export const evolveAtOpponentTurnEnd = ability('B3b-001', [1], () =>
  on('opponentTurnEnd', evolveFromDeck(self), { when: selfIsActive }),
)

export const hurtAttacker = ability('A1-061', ['damage'], ({ damage }) =>
  on('damagedByAttack', hurt(counterpart, damage), { when: selfIsActive }),
)

export const poisonAttacker = ability('B1-160', [], () =>
  on('damagedByAttack', inflict(counterpart, 'poisoned'), { when: selfIsActive }),
)

export const chargeBenchedWhenDamaged = ability('B1-069', ['count', 'energyType'], ({ count, energyType }) =>
  on('damagedByAttack', attachFromZone(pickOne(ownBench), energyType, count), { when: selfIsActive }),
)

const onKnockOutWhileActive = (step: Step) => on('knockedOutByAttack', step, { when: selfIsActive })

export const hurtAttackerOnKnockOut = ability('A3-054', ['damage'], ({ damage }) =>
  onKnockOutWhileActive(hurt(counterpart, damage)),
)

export const hurtEachOpponentOnKnockOut = ability('B2-103', ['damage'], ({ damage }) =>
  onKnockOutWhileActive(hurt(opponentPokemon, damage)),
)

export const flipToKnockOutAttacker = ability('A4a-035', [], () =>
  onKnockOutWhileActive(onHeads(knockOut(counterpart))),
)

export const passEnergyOnKnockOut = ability('A3-104', ['energyType'], ({ energyType }) =>
  onKnockOutWhileActive(moveEnergy({ from: self, to: pickOne(ownBench), count: 'all', types: [energyType] })),
)

export const preventAllAfterScoring = ability('A4a-050', [], () =>
  on('scoredKnockOut', preventDamageAndEffects('opponentNextTurn')),
)

const offerOnEvolving = (...steps: Step[]) => on('evolvedFromHand', optionally(...steps))

export const drawOnEvolving = ability('A3b-034', ['count'], ({ count }) => offerOnEvolving(drawCards(count)))

export const healTypeOnEvolving = ability('A4a-022', ['amount', 'type'], ({ amount, type }) =>
  offerOnEvolving(heal(pickOne(ofType(ownPokemon, type)), amount)),
)

export const hurtActiveOnEvolving = ability('B3-049', ['damage'], ({ damage }) =>
  offerOnEvolving(hurt(opponentActive, damage)),
)

export const discardEnergyOnEvolving = ability('A4-061', ['count'], ({ count }) =>
  offerOnEvolving(discardRandomEnergy(opponentActive, count)),
)

export const stealEnergyOnEvolving = ability('B4a-059', ['count'], ({ count }) =>
  offerOnEvolving(moveEnergy({ from: opponentActive, to: self, count, isRandom: true })),
)

export const recoverSupporterOnEvolving = ability('B1-194', [], () =>
  offerOnEvolving(moveCards({ from: 'discard', to: 'hand', cards: { kind: 'supporter' }, count: 1, by: 'controller' })),
)

export const recoverToolsOnEvolving = ability('B2-111', ['count'], ({ count }) =>
  offerOnEvolving(recoverCards({ kind: 'tool' }, count)),
)

export const takeItemsFromTopOnEvolving = ability('B4-130', ['count'], ({ count }) =>
  offerOnEvolving(...takeAllFromTop(count, { kind: 'item' })),
)

export const redrawOpponentHandOnEvolving = ability('B2-075', [1], () =>
  offerOnEvolving(redrawHand('opponent', measurePlayer('opponent', 'pointsNeeded'))),
)

export const preventAllOnEvolving = ability('B4-044', [], () =>
  offerOnEvolving(...preventDamageAndEffects('throughOpponentNextTurn', FROM_OPPONENT)),
)

export const flipToParalyzeOnEvolving = ability('B4-050', [], () =>
  offerOnEvolving(onHeads(inflict(opponentActive, 'paralyzed'))),
)

export const poisonAndBurnOnEvolving = ability('B4a-043', [], () =>
  offerOnEvolving(inflict(opponentActive, 'poisoned', 'burned')),
)

export const revealHandOnBenching = ability('A4a-032', [], () => on('benchedFromHand', optionally(revealOpponentHand)))

export const forceSwitchOnBenching = ability('B3a-047', [], () =>
  on('benchedFromHand', optionally(switchOut(opponentActive))),
)

export const healTypedActiveOnBenching = ability('B4-017', ['amount', 'type'], ({ amount, type }) =>
  on('benchedFromHand', optionally(heal(ofType(ownActive, type), amount))),
)
