import {
  attack,
  attackAgain,
  copyAttack,
  copyRandomAttack,
  onHeads,
  opponentActive,
  opponentPokemon,
  ownBench,
  pickOne,
  where,
} from '../../language/index.ts'

export const copyDefenderAttack = attack('A1a-032', [], () => copyAttack(opponentActive))

export const copyDefenderAttackOnHeads = attack('A3b-035', [], () => onHeads(copyAttack(opponentActive)))

export const copyAnyOpponentAttack = attack('A1-205', [], () =>
  copyAttack(pickOne(opponentPokemon), { needsEnergy: true }),
)

export const copyOwnBenchedAttack = attack('B1a-055', [], () =>
  copyAttack(pickOne(where(ownBench, { isEx: false })), { needsEnergy: true }),
)

export const copyHiddenAttack = attack('B2b-030', [1], () => copyRandomAttack('hand', 'deck'))

export const attackTwice = attack('B2-127', ['damage'], ({ damage }) => attackAgain(damage))
