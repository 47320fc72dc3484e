import {
  addDamage,
  allowCost,
  allPokemon,
  anyOf,
  attack,
  BENCH_SIZE,
  boostWhen,
  cancelAttack,
  compare,
  countCards,
  countEnergy,
  countEnergyTypes,
  countExtraEnergy,
  exists,
  ignoreDefenderEffects,
  ignoreWeakness,
  isPositive,
  measurePlayer,
  measurePokemon,
  not,
  ofType,
  opponentActive,
  optionally,
  ownBench,
  ownPokemon,
  pickOne,
  removeFromPlay,
  repeatUpTo,
  self,
  stadiumIsInPlay,
  when,
  where,
  withEnergy,
  type Side,
} from '../../language/index.ts'

export const boostWithStadium = attack('C1-056', ['bonus'], ({ bonus }) => boostWhen(stadiumIsInPlay, bonus))

export const boostWithEnergyOnBothActive = attack('B2-017', ['count', 'bonus'], ({ count, bonus }) =>
  boostWhen(compare(countEnergy(where(allPokemon, { spot: 'active' })), 'atLeast', count), bonus),
)

export const boostWithExtraEnergy = attack(
  'A4a-010',
  ['count', 'energyType', 'bonus'],
  ({ count, energyType, bonus }) => boostWhen(compare(countExtraEnergy(energyType), 'atLeast', count), bonus),
)

export const boostAgainstAbility = attack('B4-090', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { hasAbility: true }), bonus),
)

export const boostAgainstBasic = attack('C1-084', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { stage: 'basic' }), bonus),
)

export const boostAgainstEx = attack('B3-079', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { isEx: true }), bonus),
)

export const boostAgainstAnyCondition = attack('A3-112', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { condition: 'any' }), bonus),
)

export const failUnlessJustSwitchedIn = attack('B3b-035', [], () =>
  when(not(exists(self, { history: 'becameActiveThisTurn' })), cancelAttack),
)

export const boostByDiscardingBenchedBasic = attack('B4-011', ['type', 'bonus'], ({ type, bonus }) =>
  optionally(removeFromPlay(pickOne(where(ownBench, { stage: 'basic', types: [type] })), 'discard'), addDamage(bonus)),
)

export const boostIfDamaged = attack('A1-142', ['bonus'], ({ bonus }) =>
  boostWhen(exists(self, { isDamaged: true }), bonus),
)

export const boostIfUndamaged = attack('A4-022', ['bonus'], ({ bonus }) =>
  boostWhen(exists(self, { isDamaged: false }), bonus),
)

export const weakenIfDamaged = attack('B4a-057', ['reduction'], ({ reduction }) =>
  boostWhen(exists(self, { isDamaged: true }), -reduction),
)

export const boostAtLowHp = attack('B1-140', ['hp', 'bonus'], ({ hp, bonus }) =>
  boostWhen(compare(measurePokemon(self, 'remainingHp'), 'atMost', hp), bonus),
)

export const failAtLowHp = attack('B2a-062', ['hp'], ({ hp }) =>
  when(compare(measurePokemon(self, 'remainingHp'), 'atMost', hp), cancelAttack),
)

export const boostWithTool = attack('A2-061', ['bonus'], ({ bonus }) => boostWhen(exists(self, { tool: {} }), bonus))

export const boostWithTypedEnergy = attack('A4a-042', ['energyType', 'bonus'], ({ energyType, bonus }) =>
  boostWhen(exists(withEnergy(self, energyType)), bonus),
)

export const boostWithTypedEnergyIgnoringEffects = attack(
  'P-B-029',
  ['energyType', 'bonus'],
  ({ energyType, bonus }) => [boostWhen(exists(withEnergy(self, energyType)), bonus), ignoreDefenderEffects],
)

export const boostWithEnergyTypes = attack('A4a-055', ['count', 'bonus'], ({ count, bonus }) =>
  boostWhen(compare(countEnergyTypes(self), 'atLeast', count), bonus),
)

export const boostWithEnergyTypesInPlay = attack('B2a-070', ['count', 'bonus'], ({ count, bonus }) =>
  boostWhen(compare(countEnergyTypes(ownPokemon), 'atLeast', count), bonus),
)

export const boostWithTypedEnergyInPlay = attack(
  'B2-059',
  ['count', 'energyType', 'bonus'],
  ({ count, energyType, bonus }) => boostWhen(compare(countEnergy(ownPokemon, energyType), 'atLeast', count), bonus),
)

export const boostWithNamedOnBench = attack('A3a-034', ['names', 'bonus'], ({ names, bonus }) =>
  boostWhen(exists(ownBench, { names }), bonus),
)

export const boostWithStage2OnBench = attack('B3-003', ['bonus'], ({ bonus }) =>
  boostWhen(exists(ownBench, { stage: 'stage2' }), bonus),
)

export const boostWithDamagedBench = attack('A3-124', ['bonus'], ({ bonus }) =>
  boostWhen(exists(ownBench, { isDamaged: true }), bonus),
)

export const boostWithNamedInDiscard = attack('B1a-008', ['names', 'bonus'], ({ names, bonus }) =>
  boostWhen(isPositive(countCards('own', 'discard', { names })), bonus),
)

export const boostWithoutPoints = attack('B4-016', ['bonus'], ({ bonus }) =>
  boostWhen(compare(measurePlayer('own', 'points'), 'equal', 0), bonus),
)

export const boostAtOpponentPoints = attack('B2-014', ['count', 'bonus'], ({ count, bonus }) =>
  boostWhen(compare(measurePlayer('opponent', 'points'), 'equal', count), bonus),
)

const hasHandSize = (side: Side, ...sizes: number[]) =>
  anyOf(...sizes.map((size) => compare(countCards(side, 'hand'), 'equal', size)))

export const boostAtOwnHandSizes = attack(
  'B1-055',
  ['firstCount', 'secondCount', 'thirdCount', 'bonus'],
  ({ firstCount, secondCount, thirdCount, bonus }) =>
    boostWhen(hasHandSize('own', firstCount, secondCount, thirdCount), bonus),
)

export const boostAtOpponentHandSizes = attack(
  'B2b-032',
  ['firstCount', 'secondCount', 'thirdCount', 'bonus'],
  ({ firstCount, secondCount, thirdCount, bonus }) =>
    boostWhen(hasHandSize('opponent', firstCount, secondCount, thirdCount), bonus),
)

export const boostPerDiscardedBenched = attack('A4-045', ['type', 'bonus'], ({ type, bonus }) =>
  repeatUpTo(BENCH_SIZE, removeFromPlay(pickOne(ofType(ownBench, type)), 'discard'), addDamage(bonus)),
)

export const bypassWeakness = attack('B1-124', [], () => ignoreWeakness)

export const bypassDefenderEffects = attack('B1-164', [], () => ignoreDefenderEffects)

export const bypassWeaknessAndDefenderEffects = attack('B2-002', [], () => [ignoreWeakness, ignoreDefenderEffects])

export const reduceCostIfDamaged = attack('A4a-031', ['count', 'energyType'], ({ count, energyType }) =>
  allowCost(exists(self, { isDamaged: true }), energyType, count),
)

export const reduceCostWithEmptyDeck = attack('B2a-031', ['count', 'energyType'], ({ count, energyType }) =>
  allowCost(compare(countCards('own', 'deck'), 'equal', 0), energyType, count),
)
