import {
  affectDefenderNextTurn,
  affectGame,
  affectPokemon,
  affectSelfInOwnNextTurn,
  affectSpot,
  afterDamage,
  AGAINST_ACTIVE,
  attack,
  cancelAttack,
  counterpart,
  dealDamage,
  disableRandomAttack,
  discardEnergy,
  exists,
  flip,
  FROM_OPPONENT_EX,
  grant,
  guardSelfNextTurn,
  hurt,
  inflict,
  knockOut,
  lockOpponentNextTurn,
  modify,
  not,
  ofType,
  on,
  onHeads,
  opponentActive,
  opponentPokemon,
  ownPokemon,
  pickOne,
  preventDamageAndEffects,
  self,
  selfIsActive,
  THIS_ATTACK,
  when,
  where,
  type ModifierOptions,
  type Step,
} from '../../language/index.ts'

export const weakenDefender = attack('B3-078', ['reduction'], ({ reduction }) =>
  affectDefenderNextTurn(modify(self, 'damageDealt', -reduction)),
)

export const makeDefenderFlipToAttack = attack('B1a-026', [], () =>
  affectDefenderNextTurn(grant(self, 'attackNeedsHeads')),
)

export const blockRetreat = attack('A1-165', [], () => affectDefenderNextTurn(grant(self, 'cannotRetreat')))

export const prepareCounterattack = attack('B3b-041', ['damage'], ({ damage }) =>
  guardSelfNextTurn(on('damagedByAttack', hurt(counterpart, damage, { modifiedBy: 'weakness' }))),
)

export const reduceDamageNextTurn = attack('P-B-037', ['reduction'], ({ reduction }) =>
  guardSelfNextTurn(modify(self, 'damageTaken', -reduction)),
)

export const lockItems = attack('B1-109', [], () => lockOpponentNextTurn('cannotPlayItems'))

export const lockTrainers = attack('B2b-039', [], () => lockOpponentNextTurn('cannotPlayTrainers'))

export const lockSupporters = attack('A1-057', [], () => lockOpponentNextTurn('cannotPlaySupporters'))

export const lockEvolution = attack('B3-112', [], () => lockOpponentNextTurn('cannotEvolve'))

export const lockTrainersOnFirstAttack = attack('B3a-026', [], () =>
  when(not(exists(self, { history: 'attackedBefore' })), lockOpponentNextTurn('cannotPlayTrainers')),
)

export const lockEnergyForActive = attack('A3-075', [], () =>
  afterDamage(affectGame('opponentNextTurn', grant(opponentActive, 'cannotAttachFromZone'))),
)

export const blockAttack = attack('A1-082', [], () => affectDefenderNextTurn(grant(self, 'cannotAttack')))

export const blockAttackOnHeads = attack('A1-037', [], () =>
  onHeads(affectDefenderNextTurn(grant(self, 'cannotAttack'))),
)

export const blockBasicAttack = attack('A3b-043', [], () =>
  afterDamage(
    affectPokemon(where(opponentActive, { stage: 'basic' }), 'opponentNextTurn', grant(self, 'cannotAttack')),
  ),
)

export const blockRandomAttack = attack('B3b-037', [], () =>
  afterDamage(disableRandomAttack(opponentActive, 'opponentNextTurn')),
)

export const raiseDefenderAttackCost = attack('A4-137', ['count', 'energyType'], ({ count, energyType }) =>
  affectDefenderNextTurn(modify(self, 'attackCost', count, { type: energyType })),
)

export const raiseDefenderCosts = attack(
  'A3-140',
  ['count', 'energyType', 'retreatCount', 'energyType'],
  ({ count, energyType, retreatCount }) =>
    affectDefenderNextTurn(
      modify(self, 'attackCost', count, { type: energyType }),
      modify(self, 'retreatCost', retreatCount),
    ),
)

export const makeDefenderFlipWhileActive = attack('A4-056', [], () =>
  afterDamage(affectPokemon(opponentActive, 'whileActive', grant(self, 'attackNeedsHeads', { doesNotStack: true }))),
)

export const removeDefenderAbilities = attack('B3-013', [], () =>
  afterDamage(affectPokemon(opponentActive, 'whileActive', grant(self, 'noAbilities'))),
)

export const inflictSleepOnAttaching = attack('B1-114', [], () =>
  affectDefenderNextTurn(on('energyAttachedFromZone', inflict(self, 'asleep'))),
)

export const exposeDefender = attack('B3a-022', ['bonus'], ({ bonus }) =>
  afterDamage(affectPokemon(opponentActive, 'ownNextTurn', modify(self, 'damageTaken', bonus))),
)

export const delayDamage = attack('A4a-033', ['damage'], ({ damage }) =>
  affectDefenderNextTurn(on('ownTurnEnd', hurt(self, damage))),
)

const delayOnChosenSpot = (step: Step) =>
  affectSpot(pickOne(opponentPokemon), 'opponentNextTurn', on('ownTurnEnd', step))

export const delayDamageOnSpot = attack('B2a-003', ['damage'], ({ damage }) =>
  afterDamage(delayOnChosenSpot(hurt(self, damage))),
)

export const delayKnockOutOnSpot = attack('B4-082', [], () =>
  afterDamage(discardEnergy(self, 'all'), delayOnChosenSpot(knockOut(self))),
)

export const punishRetreat = attack('B2-117', ['damage'], ({ damage }) =>
  guardSelfNextTurn(
    on('retreated', hurt(opponentActive, damage, { modifiedBy: 'attackModifiers' }), {
      scope: opponentPokemon,
      when: selfIsActive,
    }),
  ),
)

export const preventAllOnHeads = attack('A1-140', [], () =>
  onHeads(afterDamage(...preventDamageAndEffects('opponentNextTurn'))),
)

export const preventAllOrFail = attack('A4-141', [], () =>
  flip({ heads: afterDamage(...preventDamageAndEffects('opponentNextTurn')), tails: cancelAttack }),
)

export const preventDamageOnHeads = attack('P-A-045', [], () =>
  onHeads(guardSelfNextTurn(grant(self, 'damagePrevented'))),
)

export const preventSmallDamage = attack('B1-004', ['limit'], ({ limit }) =>
  guardSelfNextTurn(modify(self, 'damagePreventedUpTo', limit)),
)

export const preventDamageFromBasics = attack('B1-067', [], () =>
  guardSelfNextTurn(grant(self, 'damagePrevented', { against: where(opponentPokemon, { stage: 'basic' }) })),
)

export const reduceDamageNextTurnOnHeads = attack('B2-093', ['reduction'], ({ reduction }) =>
  onHeads(guardSelfNextTurn(modify(self, 'damageTaken', -reduction))),
)

export const reduceDamageFromExNextTurn = attack('B2-120', ['reduction'], ({ reduction }) =>
  guardSelfNextTurn(modify(self, 'damageTaken', -reduction, FROM_OPPONENT_EX)),
)

export const removeOwnWeakness = attack('B1a-051', [], () => guardSelfNextTurn(grant(self, 'noWeakness')))

export const reduceDamageAndRemoveWeakness = attack('B1a-052', ['reduction'], ({ reduction }) =>
  guardSelfNextTurn(modify(self, 'damageTaken', -reduction), grant(self, 'noWeakness')),
)

export const exposeSelf = attack('A3-127', ['increase'], ({ increase }) =>
  guardSelfNextTurn(modify(self, 'damageTaken', increase)),
)

export const blockOwnAttacks = attack('A2-020', [], () => affectSelfInOwnNextTurn(grant(self, 'cannotAttack')))

export const blockOwnAttacksOnTails = attack('A2a-060', [], () =>
  flip({ tails: affectSelfInOwnNextTurn(grant(self, 'cannotAttack')) }),
)

export const snipeAndBlockOwnAttacks = attack('B2-087', ['damage'], ({ damage }) => [
  dealDamage(pickOne(opponentPokemon), damage),
  affectSelfInOwnNextTurn(grant(self, 'cannotAttack')),
])

export const blockThisAttack = attack('A2-012', [], () =>
  affectSelfInOwnNextTurn(grant(self, 'cannotAttack', { attackName: THIS_ATTACK })),
)

const changeThisAttackNextTurn = (change: number, options?: ModifierOptions) =>
  affectSelfInOwnNextTurn(modify(self, 'damageDealt', change, { attackName: THIS_ATTACK, ...options }))

export const boostThisAttackNextTurn = attack('A2-065', ['bonus'], ({ bonus }) => changeThisAttackNextTurn(bonus))

export const weakenThisAttackNextTurn = attack('C1-062', ['reduction'], ({ reduction }) =>
  changeThisAttackNextTurn(-reduction),
)

export const hitEachOpponentAndBoostNextTurn = attack('B1-134', ['damage', 'bonus'], ({ damage, bonus }) => [
  dealDamage(opponentPokemon, damage),
  changeThisAttackNextTurn(bonus, { against: opponentPokemon }),
])

export const boostThisAttackWhileActive = attack('A4a-062', ['bonus'], ({ bonus }) =>
  afterDamage(affectPokemon(self, 'whileActive', modify(self, 'damageDealt', bonus, { attackName: THIS_ATTACK }))),
)

export const boostAllNextTurn = attack('B2-022', ['bonus'], ({ bonus }) =>
  afterDamage(affectGame('ownNextTurn', modify(ownPokemon, 'damageDealt', bonus, AGAINST_ACTIVE))),
)

export const boostTypeNextTurn = attack('B3-089', ['type', 'bonus'], ({ type, bonus }) =>
  afterDamage(affectGame('ownNextTurn', modify(ofType(ownPokemon, type), 'damageDealt', bonus, AGAINST_ACTIVE))),
)
