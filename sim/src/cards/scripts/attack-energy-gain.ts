import {
  afterDamage,
  attachFromZone,
  attachRandomEnergy,
  attack,
  countEnergy,
  exists,
  flipCoins,
  headsCount,
  moveEnergy,
  ofType,
  onHeads,
  ownBench,
  ownPokemon,
  pickOne,
  pickSome,
  repeat,
  repeatUpTo,
  self,
  when,
  where,
} from '../../language/index.ts'

export const chargeSeveralBenched = attack(
  'B3b-031',
  ['targetCount', 'count', 'energyType'],
  ({ targetCount, count, energyType }) =>
    afterDamage(attachFromZone(pickSome(targetCount, ownBench), energyType, count)),
)

export const distributeEnergyPerHeads = attack(
  'C1-057',
  ['count', 'energyType', 'type'],
  ({ count, energyType, type }) => [
    flipCoins(count),
    afterDamage(repeat(headsCount, attachFromZone(pickOne(ofType(ownBench, type)), energyType))),
  ],
)

export const distributeEnergyToType = attack('B2-066', ['count', 'energyType', 'type'], ({ count, energyType, type }) =>
  afterDamage(repeat(count, attachFromZone(pickOne(ofType(ownPokemon, type)), energyType))),
)

export const chargeBenchedBasic = attack('A4-032', ['count', 'energyType'], ({ count, energyType }) =>
  afterDamage(attachFromZone(pickOne(where(ownBench, { stage: 'basic' })), energyType, count)),
)

export const chargeSelf = attack('A1-181', ['count', 'energyType'], ({ count, energyType }) =>
  afterDamage(attachFromZone(self, energyType, count)),
)

export const chargeSelfOnHeads = attack('B3-026', ['count', 'energyType'], ({ count, energyType }) =>
  onHeads(afterDamage(attachFromZone(self, energyType, count))),
)

export const chargeSelfPerHeads = attack('B4a-007', ['count', 'energyType'], ({ count, energyType }) => [
  flipCoins(count),
  afterDamage(attachFromZone(self, energyType, headsCount)),
])

export const chargeSelfWithEachType = attack('B2b-052', ['energyTypes'], ({ energyTypes }) =>
  afterDamage(...energyTypes.map((type) => attachFromZone(self, type))),
)

export const chargeOneBenched = attack('A2-119', ['count', 'energyType'], ({ count, energyType }) =>
  afterDamage(attachFromZone(pickOne(ownBench), energyType, count)),
)

export const chargeOneBenchedOnHeads = attack('B2-027', ['count', 'energyType'], ({ count, energyType }) =>
  onHeads(afterDamage(attachFromZone(pickOne(ownBench), energyType, count))),
)

export const chargeOneBenchedAtRandom = attack('B3a-040', [1, 'energyTypes'], ({ energyTypes }) =>
  afterDamage(attachRandomEnergy(pickOne(ownBench), energyTypes)),
)

export const chargeTypedBenched = attack('A1-030', ['count', 'energyType', 'type'], ({ count, energyType, type }) =>
  afterDamage(attachFromZone(pickOne(ofType(ownBench, type)), energyType, count)),
)

export const chargeNamedAfterDamage = attack(
  'A2-075',
  ['count', 'energyType', 'names'],
  ({ count, energyType, names }) =>
    afterDamage(attachFromZone(pickOne(where(ownPokemon, { names })), energyType, count)),
)

export const distributeEachTypeToBenchedBasics = attack('A4-034', ['energyTypes'], ({ energyTypes }) =>
  afterDamage(...energyTypes.map((type) => attachFromZone(pickOne(where(ownBench, { stage: 'basic' })), type))),
)

export const passAllEnergyToBenched = attack('A4-063', [], () =>
  afterDamage(moveEnergy({ from: self, to: pickOne(ownBench), count: 'all' })),
)

export const passAllTypedEnergyToBenched = attack('B1a-031', ['energyType'], ({ energyType }) =>
  afterDamage(moveEnergy({ from: self, to: pickOne(ownBench), count: 'all', types: [energyType] })),
)

export const passTypedEnergyToBenched = attack('B2b-045', ['count', 'energyType'], ({ count, energyType }) =>
  afterDamage(moveEnergy({ from: self, to: pickOne(ownBench), count, types: [energyType] })),
)

export const passRandomEnergyToBenched = attack('B3-045', ['count'], ({ count }) =>
  afterDamage(moveEnergy({ from: self, to: pickOne(ownBench), count, isRandom: true })),
)

export const distributeOwnEnergyToBench = attack('C1-066', [], () =>
  afterDamage(moveEnergy({ from: self, to: pickOne(ownBench), count: 'all', isDistributed: true })),
)

export const rearrangeEnergy = attack('B4-135', [], () =>
  afterDamage(
    when(
      exists(ownBench),
      repeatUpTo(countEnergy(ownPokemon), moveEnergy({ from: pickOne(ownPokemon), to: pickOne(ownPokemon), count: 1 })),
    ),
  ),
)
