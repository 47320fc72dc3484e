import {
  ability,
  affectGame,
  AGAINST_ACTIVE,
  anyNumberOfTimes,
  attachFromZone,
  discardEnergy,
  endTurn,
  exists,
  grant,
  hurt,
  ifDone,
  modify,
  moveEnergy,
  ofType,
  oncePerTurn,
  opponentActive,
  ownActive,
  ownBench,
  ownPokemon,
  pickOne,
  requireThat,
  self,
  selfIsActive,
  selfIsBenched,
  where,
} from '../../language/index.ts'

export const moveEnergyToActiveFreely = ability(
  'A1a-019',
  [1, 'energyType', 'benchType', 'activeType'],
  ({ energyType, benchType, activeType }) =>
    anyNumberOfTimes(
      moveEnergy({
        from: pickOne(ofType(ownBench, benchType)),
        to: ofType(ownActive, activeType),
        count: 1,
        types: [energyType],
      }),
    ),
)

export const recycleEnergyFromBench = ability('B4-117', ['count', 'type'], ({ count, type }) =>
  oncePerTurn(requireThat(selfIsBenched), moveEnergy({ from: 'discard', to: ofType(ownActive, type), count })),
)

export const chargeSelfWithRecoil = ability(
  'B1-157',
  ['count', 'energyType', 'recoil'],
  ({ count, energyType, recoil }) => oncePerTurn(attachFromZone(self, energyType, count), hurt(self, recoil)),
)

export const chargeSelfEachTurn = ability('A1-098', ['count', 'energyType'], ({ count, energyType }) =>
  oncePerTurn(attachFromZone(self, energyType, count)),
)

export const chargeTypedActiveEachTurn = ability(
  'B2a-036',
  ['count', 'energyType', 'type'],
  ({ count, energyType, type }) => oncePerTurn(attachFromZone(ofType(ownActive, type), energyType, count)),
)

export const chargeTypeFromActiveSpot = ability(
  'A2a-010',
  ['count', 'energyType', 'type'],
  ({ count, energyType, type }) =>
    oncePerTurn(requireThat(selfIsActive), attachFromZone(pickOne(ofType(ownPokemon, type)), energyType, count)),
)

export const chargeSelfAndEndTurn = ability('A2b-035', ['count', 'energyType'], ({ count, energyType }) =>
  oncePerTurn(attachFromZone(self, energyType, count), endTurn),
)

export const recycleEnergyWithRecoil = ability(
  'A3b-009',
  ['count', 'energyType', 'recoil'],
  ({ count, energyType, recoil }) =>
    oncePerTurn(moveEnergy({ from: 'discard', to: self, count, types: [energyType] }), ifDone(hurt(self, recoil))),
)

export const moveAllTypedEnergyToActive = ability('A3-087', ['energyType', 'type'], ({ energyType, type }) =>
  oncePerTurn(moveEnergy({ from: pickOne(ofType(ownBench, type)), to: ownActive, count: 'all', types: [energyType] })),
)

export const gatherTypedEnergy = ability('A4-119', ['energyType'], ({ energyType }) =>
  oncePerTurn(
    moveEnergy({ from: where(ownPokemon, { exceptSelf: true }), to: self, count: 'all', types: [energyType] }),
  ),
)

export const discardEnergyToBoostType = ability(
  'B2a-018',
  [1, 'energyType', 'type', 'bonus'],
  ({ energyType, type, bonus }) =>
    oncePerTurn(
      discardEnergy(self, 1, [energyType]),
      ifDone(affectGame('thisTurn', modify(ofType(ownPokemon, type), 'damageDealt', bonus, AGAINST_ACTIVE))),
    ),
)

export const doubleTypedEnergy = ability('A1a-006', ['energyType', 'type', 2, 'energyType'], ({ energyType, type }) =>
  grant(ofType(ownPokemon, type), 'doubleEnergy', { type: energyType, doesNotStack: true }),
)

export const reduceCostWithNamed = ability(
  'A2a-021',
  ['names', 'count', 'energyType'],
  ({ names, count, energyType }) =>
    modify(self, 'attackCost', -count, { type: energyType, when: exists(ownPokemon, { names }) }),
)

export const reduceCostWithTool = ability('A4-023', ['count', 'energyType'], ({ count, energyType }) =>
  modify(self, 'attackCost', -count, { type: energyType, when: exists(self, { tool: {} }) }),
)

export const reduceFutureCosts = ability('B3a-027', ['count', 'energyType'], ({ count, energyType }) =>
  modify(where(ownPokemon, { tag: 'future' }), 'attackCost', -count, { type: energyType }),
)

export const raiseCostFromActiveSpot = ability('A3a-056', ['count', 'energyType'], ({ count, energyType }) =>
  modify(opponentActive, 'attackCost', count, { type: energyType, when: selfIsActive }),
)
