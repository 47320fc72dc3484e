import {
  ability,
  allPokemon,
  countEnergy,
  exists,
  FROM_OPPONENT,
  grant,
  modify,
  multiply,
  ofType,
  opponentActive,
  ownPokemon,
  self,
  selfIsActive,
  selfIsBenched,
  where,
  withEnergy,
} from '../../language/index.ts'

export const reduceDamageFromType = ability('P-A-047', ['reduction', 'type'], ({ reduction, type }) =>
  modify(self, 'damageTaken', -reduction, { against: ofType(allPokemon, type) }),
)

export const reduceDamageFromTypes = ability('A2-032', ['reduction', 'types'], ({ reduction, types }) =>
  modify(self, 'damageTaken', -reduction, { against: where(allPokemon, { types }) }),
)

export const reduceDamageWithNamed = ability('A2a-026', ['names', 'reduction'], ({ names, reduction }) =>
  modify(self, 'damageTaken', -reduction, { when: exists(ownPokemon, { names }) }),
)

export const reduceDamageAtFullHp = ability('B1-080', ['reduction'], ({ reduction }) =>
  modify(self, 'damageTaken', -reduction, { ...FROM_OPPONENT, when: exists(self, { isDamaged: false }) }),
)

export const flipToReduceDamage = ability('A2-114', ['reduction'], ({ reduction }) =>
  modify(self, 'damageTakenOnHeads', -reduction),
)

export const flipToPreventDamage = ability('A4-080', [], () => grant(self, 'damagePreventedOnHeads'))

export const flipToSurvive = ability('A3-096', [10], () => grant(self, 'survivesOnHeads'))

export const flipToDenyPoints = ability('B1-105', [], () => grant(self, 'noPointsOnHeads'))

export const preventDamageOnBench = ability('B1a-018', [], () =>
  grant(self, 'damagePrevented', { when: selfIsBenched }),
)

export const preventAttackEffects = ability('A2-034', [], () => grant(self, 'attackEffectsPrevented'))

export const guardOwnType = ability('C1-097', ['type', 'reduction'], ({ type, reduction }) =>
  modify(ofType(ownPokemon, type), 'damageTaken', -reduction, { ...FROM_OPPONENT, doesNotStack: true }),
)

export const weakenFromActiveSpot = ability('A3a-015', ['reduction'], ({ reduction }) =>
  modify(opponentActive, 'damageDealt', -reduction, { when: selfIsActive }),
)

export const immunizeSelf = ability('A2a-071', [], () => grant(self, 'conditionImmunity'))

export const immunizeSelfAgainstSleep = ability('A4-140', [], () =>
  grant(self, 'conditionImmunity', { condition: 'asleep' }),
)

export const immunizePokemonWithTypedEnergy = ability('A3-080', ['energyType'], ({ energyType }) =>
  grant(withEnergy(ownPokemon, energyType), 'conditionImmunity'),
)

export const raiseOwnTypeHp = ability('B1-018', ['type', 'bonus'], ({ type, bonus }) =>
  modify(ofType(ownPokemon, type), 'hp', bonus),
)

export const raiseHpPerTypedEnergy = ability('B1a-034', ['bonus', 'energyType'], ({ bonus, energyType }) =>
  modify(self, 'hp', multiply(bonus, countEnergy(self, energyType))),
)
