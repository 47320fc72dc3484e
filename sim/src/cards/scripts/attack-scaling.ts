import {
  add,
  addDamage,
  allPokemon,
  attack,
  boostPer,
  countCards,
  countEnergy,
  countEnergyTypes,
  countPokemon,
  damagePer,
  measurePlayer,
  measurePokemon,
  multiply,
  ofType,
  opponentActive,
  opponentBench,
  opponentPokemon,
  ownBench,
  ownPokemon,
  previousResult,
  revealFromHand,
  self,
  setDamage,
  THIS_ATTACK,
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

export const damagePerOwnBenched = attack('A1-213', ['damage'], ({ damage }) =>
  damagePer(countPokemon(ownBench), damage),
)

export const damagePerTypedBenched = attack('A1-096', ['damage', 'type'], ({ damage, type }) =>
  damagePer(countPokemon(ofType(ownBench, type)), damage),
)

export const boostPerNamedBenched = attack(['A1-168', 'A3-051'], ['bonus', 'names'], ({ bonus, names }) =>
  boostPer(countPokemon(where(ownBench, { names })), bonus),
)

export const boostPerBenchedEvolution = attack('A3b-033', ['bonus'], ({ bonus }) =>
  boostPer(countPokemon(where(ownBench, { stage: 'evolution' })), bonus),
)

export const boostPerOpponentBenched = attack('A1a-035', ['bonus'], ({ bonus }) =>
  boostPer(countPokemon(opponentBench), bonus),
)

export const boostPerBenchedOnBothSides = attack('B2b-056', ['bonus'], ({ bonus }) =>
  boostPer(countPokemon(where(allPokemon, { spot: 'bench' })), bonus),
)

export const boostPerOpponentAbility = attack('B1-149', ['bonus'], ({ bonus }) =>
  boostPer(countPokemon(where(opponentPokemon, { hasAbility: true })), bonus),
)

export const boostPerEnergyOnSelf = attack('A4-132', ['bonus'], ({ bonus }) => boostPer(countEnergy(self), bonus))

export const boostPerEnergyTypeOnSelf = attack('B3a-068', ['bonus'], ({ bonus }) =>
  boostPer(countEnergyTypes(self), bonus),
)

export const damagePerEnergyOnDefender = attack('A4-075', ['damage'], ({ damage }) =>
  damagePer(countEnergy(opponentActive), damage),
)

export const damagePerOpponentEnergy = attack('A3b-028', ['damage'], ({ damage }) =>
  damagePer(countEnergy(opponentPokemon), damage),
)

export const boostPerOpponentEnergy = attack('B4-058', ['bonus'], ({ bonus }) =>
  boostPer(countEnergy(opponentPokemon), bonus),
)

export const boostPerDefenderRetreatCost = attack('A4-005', ['bonus'], ({ bonus }) =>
  boostPer(measurePokemon(opponentActive, 'retreatCost'), bonus),
)

export const boostByOwnDamage = attack('A2-143', [], () => addDamage(measurePokemon(self, 'damage')))

export const weakenByOwnDamage = attack('B1a-037', [], () => addDamage(multiply(-1, measurePokemon(self, 'damage'))))

export const damageByOwnDamage = attack('A4a-043', [], () => setDamage(measurePokemon(self, 'damage')))

export const damageByRemainingHp = attack('B4-019', [], () => setDamage(measurePokemon(self, 'remainingHp')))

export const boostPerOpponentPoint = attack('B4-053', ['bonus'], ({ bonus }) =>
  boostPer(measurePlayer('opponent', 'points'), bonus),
)

export const damagePerCardInHand = attack('B4a-026', ['damage'], ({ damage }) =>
  damagePer(countCards('own', 'hand'), damage),
)

export const boostPerTrainerInOpponentDeck = attack('B1a-058', ['bonus'], ({ bonus }) =>
  boostPer(countCards('opponent', 'deck', { kind: 'trainer' }), bonus),
)

export const boostPerDiscardedSupporter = attack('B2-069', ['bonus'], ({ bonus }) =>
  boostPer(countCards('own', 'discard', { kind: 'supporter' }), bonus),
)

export const boostPerDiscardedItem = attack('B4-055', ['bonus'], ({ bonus }) =>
  boostPer(countCards('own', 'discard', { kind: 'item' }), bonus),
)

export const boostPerDiscardedPokemon = attack('B3b-060', ['bonus'], ({ bonus }) =>
  boostPer(countCards('own', 'discard', { kind: 'pokemon' }), bonus),
)

export const boostPerDiscardedTypedPokemon = attack('B2a-053', ['bonus', 'type'], ({ bonus, type }) =>
  boostPer(countCards('own', 'discard', { types: [type] }), bonus),
)

export const boostPerDefenderCondition = attack('B4a-006', ['bonus'], ({ bonus }) =>
  boostPer(measurePokemon(opponentActive, 'conditions'), bonus),
)

export const damagePerNamedInHand = attack('C1-008', ['names', 'damage'], ({ names, damage }) => [
  revealFromHand({ names }),
  damagePer(previousResult, damage),
])

export const damagePerPokemonWithThisAttack = attack('B3-137', ['damage'], ({ damage }) => [
  revealFromHand({ hasAttack: THIS_ATTACK }),
  damagePer(add(previousResult, countPokemon(where(ownPokemon, { hasAttack: THIS_ATTACK }))), damage),
])
