import {
  addDamage,
  allPokemon,
  attack,
  cancelAttack,
  compare,
  countEnergy,
  countExtraEnergy,
  exists,
  not,
  opponentActive,
  optionally,
  ownBench,
  pickOne,
  removeFromPlay,
  self,
  stadiumIsInPlay,
  when,
  where,
  type Condition,
} from '../../language/index.ts'

const boostWhen = (condition: Condition, bonus: number) => when(condition, addDamage(bonus))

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
