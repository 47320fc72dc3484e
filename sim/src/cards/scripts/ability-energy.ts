import {
  ability,
  anyNumberOfTimes,
  attachFromZone,
  hurt,
  moveEnergy,
  ofType,
  oncePerTurn,
  ownActive,
  ownBench,
  pickOne,
  requireThat,
  self,
  selfIsBenched,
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
