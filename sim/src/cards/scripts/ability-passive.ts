import {
  ability,
  AGAINST_ACTIVE,
  allPokemon,
  compare,
  exists,
  FROM_OPPONENT,
  grant,
  hasAllOnBench,
  isFirstTurn,
  measurePokemon,
  modify,
  not,
  ofType,
  opponentActive,
  opponentPokemon,
  ownActive,
  ownPokemon,
  self,
  selfIsActive,
  selfIsBenched,
  stadiumIsInPlay,
  where,
  withEnergy,
} from '../../language/index.ts'

export const addRabbitJumpingCoins = ability('C1-023', ['count'], ({ count }) =>
  modify(ownPokemon, 'extraCoins', count, { attackName: 'Rabbit Jumping' }),
)

export const evolveEarlyWhileActive = ability('B1-184', [], () => grant(self, 'earlyEvolution', { when: selfIsActive }))

export const evolveAsAnotherPokemon = ability('A3b-056', ['names'], ({ names }) =>
  names.map((pokemonName) => grant(self, 'evolvesAs', { pokemonName })),
)

export const reduceTypedRetreatFromBench = ability('B3-115', ['type', 'reduction'], ({ type, reduction }) =>
  modify(ofType(ownActive, type), 'retreatCost', -reduction, { when: selfIsBenched }),
)

export const boostOwnType = ability('A2-092', ['type', 'bonus'], ({ type, bonus }) =>
  modify(ofType(ownPokemon, type), 'damageDealt', bonus, { against: opponentActive }),
)

export const immunizePokemonWithEnergy = ability('B2-017', [], () =>
  grant(where(ownPokemon, { energy: { atLeast: 1 } }), 'conditionImmunity'),
)

export const preventDamageFromEx = ability('A3-066', [], () =>
  grant(self, 'damagePrevented', { against: where(opponentPokemon, { isEx: true }) }),
)

export const reduceDamageTaken = ability('A4-021', ['reduction'], ({ reduction }) =>
  modify(self, 'damageTaken', -reduction),
)

export const preventFirstDamage = ability('B2-073', [], () => grant(self, 'firstDamagePrevented'))

export const boostSelfWithNamed = ability('A2a-009', ['names', 'bonus'], ({ names, bonus }) =>
  modify(self, 'damageDealt', bonus, { ...AGAINST_ACTIVE, when: exists(ownPokemon, { names }) }),
)

export const boostSelfAtLowHp = ability('B2a-024', ['hp', 'bonus'], ({ hp, bonus }) =>
  modify(self, 'damageDealt', bonus, {
    ...AGAINST_ACTIVE,
    when: compare(measurePokemon(self, 'remainingHp'), 'atMost', hp),
  }),
)

export const boostEvolutionsFromBench = ability('A4-040', ['names', 'bonus'], ({ names, bonus }) =>
  modify(where(ownPokemon, { evolvesFrom: names }), 'damageDealt', bonus, { ...AGAINST_ACTIVE, when: selfIsBenched }),
)

const hasAnother = (names: string[]) => exists(ownPokemon, { names, exceptSelf: true })

export const boostAndGuardWithAnother = ability(
  'B2-092',
  ['names', 'bonus', 'reduction'],
  ({ names, bonus, reduction }) => [
    modify(self, 'damageDealt', bonus, { ...AGAINST_ACTIVE, when: hasAnother(names) }),
    modify(self, 'damageTaken', -reduction, { ...FROM_OPPONENT, when: hasAnother(names) }),
  ],
)

const hasOtherAbility = (names: string[], exceptAbility: string) =>
  exists(ownPokemon, { names, hasAbility: true, exceptAbility })

export const guardAllWithOtherAbility = ability('A4-084', ['names', 'reduction'], ({ names, reduction }) =>
  modify(ownPokemon, 'damageTaken', -reduction, { ...FROM_OPPONENT, when: hasOtherAbility(names, 'GUARD') }),
)

export const boostAllWithOtherAbility = ability('A4-085', ['names', 'bonus'], ({ names, bonus }) =>
  modify(ownPokemon, 'damageDealt', bonus, { ...AGAINST_ACTIVE, when: hasOtherAbility(names, 'POWER') }),
)

export const boostPoison = ability('A3a-042', ['bonus'], ({ bonus }) => modify(opponentActive, 'poisonDamage', bonus))

export const retreatFreelyWithEnergy = ability('A2-078', [], () =>
  grant(self, 'noRetreatCost', { when: exists(withEnergy(self)) }),
)

export const retreatFreelyWithNamed = ability('A2a-013', ['names'], ({ names }) =>
  grant(self, 'noRetreatCost', { when: exists(ownPokemon, { names }) }),
)

export const retreatFreelyInFirstTurn = ability('A3-021', [], () => grant(self, 'noRetreatCost', { when: isFirstTurn }))

export const retreatFreelyWithStadium = ability('B2-050', [], () =>
  grant(self, 'noRetreatCost', { when: stadiumIsInPlay }),
)

export const removeActiveRetreatCost = ability('A4-015', [], () => grant(ownActive, 'noRetreatCost'))

export const removeNamedRetreatCost = ability('A2b-021', ['names'], ({ names }) =>
  grant(where(ownActive, { names }), 'noRetreatCost'),
)

export const reduceBasicRetreatFromBench = ability('A2a-069', ['reduction'], ({ reduction }) =>
  modify(where(ownActive, { stage: 'basic' }), 'retreatCost', -reduction, { when: selfIsBenched }),
)

export const reduceRetreatWithAnother = ability('B4-106', ['names', 'reduction'], ({ names, reduction }) =>
  modify(self, 'retreatCost', -reduction, { when: hasAnother(names) }),
)

export const raiseOpponentRetreatCost = ability('B1a-006', ['count'], ({ count }) =>
  modify(opponentActive, 'retreatCost', count),
)

export const lockSupportersFromActiveSpot = ability('A1-123', [], () =>
  grant(opponentPokemon, 'cannotPlaySupporters', { when: selfIsActive }),
)

export const lockStadiumsFromActiveSpot = ability('B3b-055', [], () =>
  grant(opponentPokemon, 'cannotPlayStadiums', { when: selfIsActive }),
)

export const lockActiveEvolution = ability('A1a-046', [], () => grant(opponentActive, 'cannotEvolve'))

export const lockHealing = ability('A3a-031', [], () => grant(allPokemon, 'cannotBeHealed'))

export const attackOnlyWithAllNamed = ability('B3-134', ['names'], ({ names }) =>
  grant(self, 'cannotAttack', { when: not(hasAllOnBench(names)) }),
)

export const grantEarlierAttacks = ability('B3-004', [], () =>
  grant(where(ownPokemon, { stage: 'evolution' }), 'earlierAttacks'),
)

export const countAsSeveralTypes = ability('B3-051', ['energyTypes'], ({ energyTypes }) =>
  energyTypes.map((type) => grant(self, 'extraType', { type })),
)

export const holdSeveralTools = ability('B4-115', ['count'], ({ count }) => modify(self, 'extraTools', count - 1))

export const reflipTypedAttackCoins = ability('B3-025', ['type', 1], ({ type }) =>
  grant(ofType(ownPokemon, type), 'mayReflipAttackCoins'),
)

export const reflipTrainerCoins = ability('B4a-051', [1], () => grant(ownPokemon, 'mayReflipTrainerCoins'))

export const boostTwoOwnTypes = ability(
  'B1-172',
  ['firstType', 'secondType', 'bonus'],
  ({ firstType, secondType, bonus }) =>
    modify(where(ownPokemon, { types: [firstType, secondType] }), 'damageDealt', bonus, AGAINST_ACTIVE),
)

export const removeBasicAbilities = ability('B2-097', [], () =>
  grant(where(allPokemon, { stage: 'basic' }), 'noAbilities'),
)
