import {
  attack,
  boostWhen,
  compare,
  countCards,
  countEnergy,
  countPokemon,
  countSharedEnergyTypes,
  exists,
  isPositive,
  measurePokemon,
  opponentActive,
  opponentPokemon,
  ownPokemon,
  self,
  type Comparison,
} from '../../language/index.ts'

export const boostAgainstDamaged = attack('A1-091', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { isDamaged: true }), bonus),
)

export const boostAgainstPoisoned = attack('A1-175', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { condition: 'poisoned' }), bonus),
)

export const boostAgainstBurned = attack('A4-037', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { condition: 'burned' }), bonus),
)

export const boostAgainstConfused = attack('B2b-004', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { condition: 'confused' }), bonus),
)

export const boostAgainstAsleep = attack('B3-012', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { condition: 'asleep' }), bonus),
)

export const boostAgainstType = attack('A2-044', ['type', 'bonus'], ({ type, bonus }) =>
  boostWhen(exists(opponentActive, { types: [type] }), bonus),
)

export const boostAgainstTypes = attack('B2a-013', ['types', 'bonus'], ({ types, bonus }) =>
  boostWhen(exists(opponentActive, { types }), bonus),
)

export const boostAgainstTool = attack('A2-062', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { tool: {} }), bonus),
)

export const boostAgainstEvolution = attack('A4-133', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { stage: 'evolution' }), bonus),
)

export const boostAgainstNamed = attack('A4a-048', ['names', 'bonus'], ({ names, bonus }) =>
  boostWhen(exists(opponentActive, { names }), bonus),
)

export const boostAgainstTeamRocket = attack('B4a-036', ['bonus'], ({ bonus }) =>
  boostWhen(exists(opponentActive, { tag: 'team-rocket' }), bonus),
)

export const boostAgainstTypeInPlay = attack('B3-118', ['type', 'bonus'], ({ type, bonus }) =>
  boostWhen(exists(opponentPokemon, { types: [type] }), bonus),
)

const compareDefenderHp = (comparison: Comparison) =>
  compare(measurePokemon(opponentActive, 'remainingHp'), comparison, measurePokemon(self, 'remainingHp'))

export const boostAgainstMoreHp = attack('A3-101', ['bonus'], ({ bonus }) =>
  boostWhen(compareDefenderHp('greater'), bonus),
)

export const boostAgainstLessHp = attack('B4-099', ['bonus'], ({ bonus }) =>
  boostWhen(compareDefenderHp('less'), bonus),
)

export const boostWithMoreEnergy = attack('B2-107', ['bonus'], ({ bonus }) =>
  boostWhen(compare(countEnergy(self), 'greater', countEnergy(opponentActive)), bonus),
)

export const boostWithEqualEnergy = attack('B4-069', ['bonus'], ({ bonus }) =>
  boostWhen(compare(countEnergy(self), 'equal', countEnergy(opponentActive)), bonus),
)

export const boostWithSharedEnergyType = attack('B3b-033', [1, 'bonus'], ({ bonus }) =>
  boostWhen(isPositive(countSharedEnergyTypes(self, opponentActive)), bonus),
)

export const boostWithFewerPokemon = attack('B2-090', ['bonus'], ({ bonus }) =>
  boostWhen(compare(countPokemon(ownPokemon), 'less', countPokemon(opponentPokemon)), bonus),
)

export const boostWithEqualHands = attack('B4-073', ['bonus'], ({ bonus }) =>
  boostWhen(compare(countCards('own', 'hand'), 'equal', countCards('opponent', 'hand')), bonus),
)
