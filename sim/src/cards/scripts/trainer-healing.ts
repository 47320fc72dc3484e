import {
  choosePokemon,
  chosen,
  cure,
  cureRandom,
  discardEnergy,
  discardRandomEnergy,
  flip,
  flipCoins,
  headsCount,
  heal,
  ifDone,
  independently,
  multiply,
  ofType,
  ownActive,
  ownPokemon,
  pickOne,
  returnThisCard,
  trainer,
  where,
  type PokemonFilter,
} from '../../language/index.ts'

const HEALABLE: PokemonFilter = { isDamaged: true, canBeHealed: true }

export const healOne = trainer('P-A-001', ['amount'], ({ amount }) => heal(pickOne(ownPokemon), amount))

export const healOneTyped = trainer('A1-219', ['amount', 'type'], ({ amount, type }) =>
  heal(pickOne(ofType(ownPokemon, type)), amount),
)

export const healOneStage2 = trainer('A3-155', ['amount'], ({ amount }) =>
  heal(pickOne(where(ownPokemon, { stage: 'stage2' })), amount),
)

export const healActiveAndReturnOnHeads = trainer('B2-145', ['amount', 'names'], ({ amount }) => [
  heal(ownActive, amount),
  ifDone(flip({ heads: returnThisCard })),
])

export const healAndCureOne = trainer('A2b-070', ['amount'], ({ amount }) => [
  choosePokemon(pickOne(where(ownPokemon, { anyOf: [HEALABLE, { condition: 'any' }] }))),
  heal(chosen, amount),
  cure(chosen),
])

export const healForRandomEnergy = trainer('C1-120', ['amount', 'count'], ({ amount, count }) => [
  heal(pickOne(where(ownPokemon, { energy: { atLeast: 1 } })), amount),
  ifDone(discardRandomEnergy(chosen, count)),
])

export const healEachWithTypedEnergy = trainer('A2a-072', ['amount', 'energyType'], ({ amount, energyType }) =>
  heal(where(ownPokemon, { energy: { type: energyType, atLeast: 1 } }), amount),
)

export const healForTypedEnergy = trainer(
  'B2-149',
  ['amount', 'type', 'requiredCount', 'requiredEnergyType', 'count', 'energyType'],
  ({ amount, type, requiredCount, requiredEnergyType, count, energyType }) => [
    heal(
      pickOne(where(ownPokemon, { types: [type], energy: { type: requiredEnergyType, atLeast: requiredCount } })),
      amount,
    ),
    ifDone(discardEnergy(chosen, count, [energyType])),
  ],
)

export const healNamed = trainer('B1-221', ['amount', 'names'], ({ amount, names }) =>
  heal(pickOne(where(ownPokemon, { names })), amount),
)

export const healNamedForAllEnergy = trainer('A3-154', ['names'], ({ names }) => [
  heal(pickOne(where(ownPokemon, { names })), 'all'),
  ifDone(discardEnergy(chosen, 'all')),
])

export const healOnePerHeads = trainer('C1-119', ['amount'], ({ amount }) => [
  choosePokemon(pickOne(where(ownPokemon, HEALABLE))),
  flipCoins('untilTails'),
  heal(chosen, multiply(amount, headsCount)),
])

export const healAndCureActiveAtRandom = trainer('A3-142', ['amount'], ({ amount }) =>
  independently(heal(ownActive, amount), cureRandom(ownActive)),
)

const EXCLUSIVE_CONDITIONS = ['asleep', 'paralyzed', 'confused'] as const

export const healAndCureNamed = trainer('A4a-069', ['amount', 'names'], ({ amount, names }) => [
  choosePokemon(
    pickOne(
      where(ownPokemon, {
        names,
        anyOf: [HEALABLE, ...EXCLUSIVE_CONDITIONS.map((condition) => ({ condition }))],
      }),
    ),
  ),
  heal(chosen, amount),
  cure(chosen, EXCLUSIVE_CONDITIONS),
])

export const cureActive = trainer('C1-122', [], () => cure(ownActive))
