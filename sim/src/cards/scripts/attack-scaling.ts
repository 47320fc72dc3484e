import {
  addDamage,
  allPokemon,
  attack,
  countEnergy,
  countPokemon,
  measurePlayer,
  measurePokemon,
  multiply,
  opponentActive,
  ownBench,
  ownPokemon,
  self,
  setDamage,
  where,
} from '../../language/index.ts'

export const damagePerBenchedOnBothSides = attack('A4a-020', ['damage'], ({ damage }) =>
  setDamage(multiply(damage, countPokemon(where(allPokemon, { spot: 'bench' })))),
)

export const damagePerOwnTool = attack('B3b-024', ['damage'], ({ damage }) =>
  setDamage(multiply(damage, measurePokemon(ownPokemon, 'tools'))),
)

export const boostPerTypedEnergyOnSelf = attack('B3a-019', ['bonus', 'energyType'], ({ bonus, energyType }) =>
  addDamage(multiply(bonus, countEnergy(self, energyType))),
)

export const boostPerTypedEnergyInPlay = attack('B3b-032', ['bonus', 'energyType'], ({ bonus, energyType }) =>
  addDamage(multiply(bonus, countEnergy(ownPokemon, energyType))),
)

export const boostPerEnergyOnDefender = attack('B1-121', ['bonus'], ({ bonus }) =>
  addDamage(multiply(bonus, countEnergy(opponentActive))),
)

export const boostPerOwnBenched = attack('B1-102', ['bonus'], ({ bonus }) =>
  addDamage(multiply(bonus, countPokemon(ownBench))),
)

export const boostPerOwnPoint = attack('B2b-027', ['bonus'], ({ bonus }) =>
  addDamage(multiply(bonus, measurePlayer('own', 'points'))),
)
