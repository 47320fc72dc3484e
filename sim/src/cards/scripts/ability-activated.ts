import {
  ability,
  heal,
  hurt,
  inflict,
  ofType,
  oncePerTurn,
  opponentActive,
  opponentPokemon,
  ownActive,
  pickOne,
  requireThat,
  selfIsActive,
  switchOut,
} from '../../language/index.ts'

export const poisonFromActiveSpot = ability('A1-177', [], () =>
  oncePerTurn(requireThat(selfIsActive), inflict(opponentActive, 'poisoned')),
)

export const forceSwitchFromActiveSpot = ability('B3-037', [], () =>
  oncePerTurn(requireThat(selfIsActive), switchOut(opponentActive)),
)

export const hurtAnyOpponent = ability('A1-089', ['damage'], ({ damage }) =>
  oncePerTurn(hurt(pickOne(opponentPokemon), damage)),
)

export const healActiveEachTurn = ability('B1-121', ['amount'], ({ amount }) => oncePerTurn(heal(ownActive, amount)))

export const switchTypedActive = ability('B1-073', ['type'], ({ type }) =>
  oncePerTurn(switchOut(ofType(ownActive, type))),
)
