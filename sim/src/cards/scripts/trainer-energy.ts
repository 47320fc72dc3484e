import {
  anyOf,
  attachFromZone,
  choosePokemon,
  chosen,
  compare,
  countEnergyTypes,
  discardEnergy,
  discardRandomEnergy,
  endTurn,
  exists,
  flip,
  flipCoins,
  hasHeads,
  headsCount,
  measurePlayer,
  moveEnergy,
  ofType,
  opponentActive,
  opponentBench,
  opponentPokemon,
  ownActive,
  ownBench,
  ownPokemon,
  pickOne,
  requireThat,
  trainer,
  when,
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

export const chargeTypePerHeads = trainer('A1-220', ['type', 1, 'energyType'], ({ type, energyType }) => [
  choosePokemon(pickOne(ofType(ownPokemon, type))),
  flipCoins('untilTails'),
  attachFromZone(chosen, energyType, headsCount),
])

export const chargeNamed = trainer(
  ['A1-224', 'C1-128'],
  ['count', 'energyType', 'names'],
  ({ count, energyType, names }) => attachFromZone(pickOne(where(ownPokemon, { names })), energyType, count),
)

export const chargeEachNamed = trainer('B1-224', ['count', 'energyType', 'names'], ({ count, energyType, names }) =>
  attachFromZone(where(ownPokemon, { names }), energyType, count),
)

export const chargeNamedAndEndTurn = trainer(
  'A3-150',
  ['names', 'count', 'energyType'],
  ({ names, count, energyType }) => [attachFromZone(pickOne(where(ownPokemon, { names })), energyType, count), endTurn],
)

export const recycleEnergyToNamed = trainer(
  'A2-153',
  ['names', 'count', 'energyType'],
  ({ names, count, energyType }) =>
    moveEnergy({ from: 'discard', to: pickOne(where(ownPokemon, { names })), count, types: [energyType] }),
)

export const recycleRandomEnergyToUltraBeast = trainer('A3a-069', ['pointCount', 'count'], ({ pointCount, count }) => [
  requireThat(compare(measurePlayer('opponent', 'points'), 'atLeast', pointCount)),
  moveEnergy({ from: 'discard', to: pickOne(where(ownPokemon, { tag: 'ultra-beast' })), count, isRandom: true }),
])

export const moveEnergyToActive = trainer('A2-154', ['count'], ({ count }) =>
  moveEnergy({ from: pickOne(ownBench), to: ownActive, count }),
)

export const moveEnergyOfTypesToActive = trainer('A4-151', ['energyTypes'], ({ energyTypes }) =>
  moveEnergy({ from: pickOne(ownBench), to: ownActive, count: 1, types: energyTypes }),
)

export const gatherTypedEnergyOnNamed = trainer('A1-226', ['energyType', 'names'], ({ energyType, names }) =>
  moveEnergy({ from: ownBench, to: where(ownActive, { names }), count: 'all', types: [energyType] }),
)

export const moveAllTypedEnergyToNamed = trainer(
  'P-C-009',
  ['energyType', 'type', 'names'],
  ({ energyType, type, names }) =>
    moveEnergy({
      from: pickOne(ofType(ownBench, type)),
      to: where(ownActive, { names }),
      count: 'all',
      types: [energyType],
    }),
)

export const gatherEnergyWithEnergyTypes = trainer('B2-151', ['count'], ({ count }) => [
  requireThat(compare(countEnergyTypes(ownPokemon), 'atLeast', count)),
  moveEnergy({ from: ownBench, to: ownActive, count: 'all' }),
])

export const discardOpponentTypedEnergy = trainer('A4-152', ['count', 'energyType'], ({ count, energyType }) =>
  discardEnergy(opponentActive, count, [energyType]),
)

export const discardOpponentEnergyUntilTails = trainer('A2b-072', [1], () => [
  flipCoins('untilTails'),
  discardRandomEnergy(opponentActive, headsCount),
])

export const discardOpponentEnergyOnTwoHeads = trainer('B1-215', [2, 'count'], ({ count }) => [
  flipCoins(2),
  when(hasHeads(2), discardRandomEnergy(opponentActive, count)),
])

export const discardOpponentEnergyWithNamed = trainer('B2-152', ['names', 'count'], ({ names, count }) => [
  requireThat(exists(ownPokemon, { names })),
  discardRandomEnergy(opponentActive, count),
])

export const discardEnergyOfAbilityHolders = trainer('B2a-088', ['count'], ({ count }) =>
  discardRandomEnergy(where(opponentPokemon, { hasAbility: true }), count),
)

export const moveOpponentEnergyWithNamedAttack = trainer(
  'B4-150',
  ['attackNames', 'count'],
  ({ attackNames, count }) => [
    requireThat(anyOf(...attackNames.map((hasAttack) => exists(ownActive, { hasAttack })))),
    moveEnergy({ from: pickOne(opponentBench), to: opponentActive, count, isRandom: true }),
  ],
)
