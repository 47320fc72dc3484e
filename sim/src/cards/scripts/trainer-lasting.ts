import {
  affectGame,
  forceNextHeads,
  modify,
  ofType,
  opponentActive,
  opponentPokemon,
  ownActive,
  ownPokemon,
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
