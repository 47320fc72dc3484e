import {
  affectGame,
  affectPokemon,
  afterDamage,
  attack,
  counterpart,
  grant,
  hurt,
  modify,
  on,
  opponentActive,
  opponentPokemon,
  self,
  type FlagStat,
  type Passive,
} from '../../language/index.ts'

const affectDefenderNextTurn = (passive: Passive) =>
  afterDamage(affectPokemon(opponentActive, 'opponentNextTurn', passive))
const guardSelfNextTurn = (passive: Passive) => afterDamage(affectPokemon(self, 'opponentNextTurn', passive))
const lockOpponentNextTurn = (stat: FlagStat) =>
  afterDamage(affectGame('opponentNextTurn', grant(opponentPokemon, stat)))

export const weakenDefender = attack('B3-078', ['reduction'], ({ reduction }) =>
  affectDefenderNextTurn(modify(self, 'damageDealt', -reduction)),
)

export const makeDefenderFlipToAttack = attack('B1a-026', [], () =>
  affectDefenderNextTurn(grant(self, 'attackNeedsHeads')),
)

export const blockRetreat = attack('A1-165', [], () => affectDefenderNextTurn(grant(self, 'cannotRetreat')))

export const prepareCounterattack = attack('B3b-041', ['damage'], ({ damage }) =>
  guardSelfNextTurn(on('damagedByAttack', hurt(counterpart, damage, { appliesWeakness: true }))),
)

export const reduceDamageNextTurn = attack('P-B-037', ['reduction'], ({ reduction }) =>
  guardSelfNextTurn(modify(self, 'damageTaken', -reduction)),
)

export const lockItems = attack('B1-109', [], () => lockOpponentNextTurn('cannotPlayItems'))

export const lockTrainers = attack('B2b-039', [], () => lockOpponentNextTurn('cannotPlayTrainers'))
