import {
  afterDamage,
  attachFromZone,
  attack,
  flipCoins,
  headsCount,
  ofType,
  ownBench,
  ownPokemon,
  pickOne,
  pickSome,
  repeat,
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
