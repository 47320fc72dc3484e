import {
  choosePokemon,
  chosen,
  cure,
  discardEnergy,
  discardRandomEnergy,
  flip,
  heal,
  isPositive,
  ofType,
  ownActive,
  ownPokemon,
  pickOne,
  previousResult,
  returnThisCard,
  trainer,
  when,
  where,
} from '../../language/index.ts'

export const healOne = trainer('P-A-001', ['amount'], ({ amount }) => heal(pickOne(ownPokemon), amount))

export const healOneTyped = trainer('A1-219', ['amount', 'type'], ({ amount, type }) =>
  heal(pickOne(ofType(ownPokemon, type)), amount),
)

export const healOneStage2 = trainer('A3-155', ['amount'], ({ amount }) =>
  heal(pickOne(where(ownPokemon, { stage: 'stage2' })), amount),
)

export const healActiveAndReturnOnHeads = trainer('B2-145', ['amount', 'names'], ({ amount }) => [
  heal(ownActive, amount),
  when(isPositive(previousResult), flip({ heads: returnThisCard })),
])

export const healAndCureOne = trainer('A2b-070', ['amount'], ({ amount }) => [
  choosePokemon(pickOne(where(ownPokemon, { anyOf: [{ isDamaged: true }, { condition: 'any' }] }))),
  heal(chosen, amount),
  cure(chosen),
])

export const healForRandomEnergy = trainer('C1-120', ['amount', 'count'], ({ amount, count }) => [
  heal(pickOne(where(ownPokemon, { energy: { atLeast: 1 } })), amount),
  when(isPositive(previousResult), discardRandomEnergy(chosen, count)),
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
    when(isPositive(previousResult), discardEnergy(chosen, count, [energyType])),
  ],
)
