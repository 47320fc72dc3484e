import {
  attachFromZone,
  flip,
  moveEnergy,
  ofType,
  ownActive,
  ownBench,
  ownPokemon,
  pickOne,
  trainer,
  where,
} from '../../language/index.ts'

export const recycleDistinctEnergyToAncient = trainer('B3a-072', ['count'], ({ count }) =>
  moveEnergy({
    from: 'discard',
    to: pickOne(where(ownPokemon, { tag: 'ancient' })),
    count,
    isDistributed: true,
    hasDistinctTypes: true,
  }),
)

export const recycleEnergyToTypedActive = trainer(
  'B1-217',
  ['count', 'energyType', 'type'],
  ({ count, energyType, type }) =>
    moveEnergy({ from: 'discard', to: ofType(ownActive, type), count, types: [energyType] }),
)

export const chargeTypedBenchedOnHeads = trainer(
  'B2a-086',
  ['count', 'energyType', 'type'],
  ({ count, energyType, type }) => flip({ heads: attachFromZone(pickOne(ofType(ownBench, type)), energyType, count) }),
)

export const chargeStage2 = trainer('B4-153', ['count', 'energyType'], ({ count, energyType }) =>
  attachFromZone(pickOne(where(ownPokemon, { stage: 'stage2' })), energyType, count),
)
