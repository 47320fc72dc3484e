import {
  ability,
  attachFromZone,
  drawCards,
  exists,
  hurt,
  isFirstTurn,
  moveEnergy,
  ofType,
  on,
  opponentActive,
  optionally,
  ownActive,
  ownBench,
  searchDeck,
  self,
  selfIsActive,
  switchIn,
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
