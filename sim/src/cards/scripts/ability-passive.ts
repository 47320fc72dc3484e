import {
  ability,
  grant,
  modify,
  ofType,
  opponentActive,
  opponentPokemon,
  ownActive,
  ownPokemon,
  self,
  selfIsActive,
  selfIsBenched,
  where,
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
