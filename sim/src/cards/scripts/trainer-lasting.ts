import {
  affectGame,
  AGAINST_ACTIVE,
  chooseBranch,
  compare,
  flip,
  forceNextHeads,
  FROM_OPPONENT,
  FROM_OPPONENT_EX,
  grant,
  heal,
  inflict,
  measurePlayer,
  modify,
  ofType,
  opponentActive,
  opponentPokemon,
  ownActive,
  ownPokemon,
  requireThat,
  trainer,
  where,
  type Selector,
} from '../../language/index.ts'

const boostThisTurn = (attackers: Selector, bonus: number, against: Selector) =>
  affectGame('thisTurn', modify(attackers, 'damageDealt', bonus, { against }))

export const boostAllThisTurn = trainer('A1-223', ['bonus'], ({ bonus }) =>
  boostThisTurn(ownPokemon, bonus, opponentActive),
)

export const boostNamedAgainstAnyThisTurn = trainer('B1a-066', ['names', 'bonus'], ({ names, bonus }) =>
  boostThisTurn(where(ownPokemon, { names }), bonus, opponentPokemon),
)

export const boostTypeAgainstExThisTurn = trainer('B3-149', ['type', 'bonus'], ({ type, bonus }) =>
  boostThisTurn(ofType(ownPokemon, type), bonus, where(opponentActive, { isEx: true })),
)

export const reduceRetreatThisTurn = trainer('P-A-002', ['reduction'], ({ reduction }) =>
  affectGame('thisTurn', modify(ownActive, 'retreatCost', -reduction)),
)

export const guaranteeNextHeads = trainer('A4-156', [], () => forceNextHeads)

export const boostNamedThisTurn = trainer('A1-221', ['names', 'bonus'], ({ names, bonus }) =>
  boostThisTurn(where(ownPokemon, { names }), bonus, opponentActive),
)

export const boostAgainstExThisTurn = trainer('A2b-071', ['bonus'], ({ bonus }) =>
  boostThisTurn(ownPokemon, bonus, where(opponentActive, { isEx: true })),
)

export const boostNamedAgainstExThisTurn = trainer('B2a-090', ['names', 'bonus'], ({ names, bonus }) =>
  boostThisTurn(where(ownPokemon, { names }), bonus, where(opponentActive, { isEx: true })),
)

export const boostOrHealEvolutions = trainer(
  'A3b-066',
  [1, 'names', 'bonus', 'amount', 'names'],
  ({ names, bonus, amount }) =>
    chooseBranch(
      boostThisTurn(where(ownPokemon, { evolvesFrom: names }), bonus, opponentActive),
      heal(where(ownPokemon, { evolvesFrom: names }), amount),
    ),
)

export const reduceNamedCostsThisTurn = trainer(
  'A2a-074',
  ['names', 'count', 'energyType'],
  ({ names, count, energyType }) =>
    affectGame('thisTurn', modify(where(ownPokemon, { names }), 'attackCost', -count, { type: energyType })),
)

export const scoreExtraWithNamedThisTurn = trainer('B2b-067', ['names', 'count'], ({ names, count }) =>
  affectGame('thisTurn', modify(where(ownPokemon, { names }), 'extraPoints', count, AGAINST_ACTIVE)),
)

export const addDracoMeteorHits = trainer('B4-151', ['count'], ({ count }) =>
  affectGame('thisTurn', modify(ownPokemon, 'extraRepeats', count, { attackName: 'Draco Meteor' })),
)

const guardNextTurn = (defenders: Selector, reduction: number, options = FROM_OPPONENT) =>
  affectGame('opponentNextTurn', modify(defenders, 'damageTaken', -reduction, options))

export const guardAllNextTurn = trainer('A1a-067', ['reduction'], ({ reduction }) =>
  guardNextTurn(ownPokemon, reduction),
)

export const guardTypeNextTurn = trainer('A2a-075', ['type', 'reduction'], ({ type, reduction }) =>
  guardNextTurn(ofType(ownPokemon, type), reduction),
)

export const guardNamedNextTurn = trainer('A4-160', ['names', 'reduction'], ({ names, reduction }) =>
  guardNextTurn(where(ownPokemon, { names }), reduction),
)

export const guardNamedFromExNextTurn = trainer('B3-151', ['names', 'reduction'], ({ names, reduction }) =>
  guardNextTurn(where(ownPokemon, { names }), reduction, FROM_OPPONENT_EX),
)

export const guardUltraBeastsNextTurn = trainer('A3a-063', ['reduction'], ({ reduction }) => [
  requireThat(compare(measurePlayer('opponent', 'points'), 'equal', 0)),
  guardNextTurn(where(ownPokemon, { tag: 'ultra-beast' }), reduction),
])

export const letNamedSurviveNextTurn = trainer('B1-222', ['names', 10], ({ names }) =>
  affectGame('opponentNextTurn', grant(where(ownPokemon, { names }), 'survives')),
)

export const raiseRetreatCostThroughNextTurn = trainer('B4a-068', ['count'], ({ count }) =>
  affectGame('throughOpponentNextTurn', modify(opponentActive, 'retreatCost', count)),
)

export const confuseOpponentAndSelfOnTails = trainer('B4a-070', [], () => [
  inflict(opponentActive, 'confused'),
  flip({ tails: inflict(ownActive, 'confused') }),
])
