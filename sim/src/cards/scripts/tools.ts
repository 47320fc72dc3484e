import {
  AGAINST_ACTIVE,
  compare,
  counterpart,
  cure,
  discardThisTool,
  drawCards,
  drawUntil,
  exists,
  FROM_OPPONENT,
  grant,
  halve,
  heal,
  hurt,
  ifDone,
  inflict,
  measurePlayer,
  measurePokemon,
  modify,
  moveEnergy,
  moveRandomFromOpponentHand,
  multiply,
  ofType,
  on,
  opponentActive,
  ownBench,
  pickOne,
  self,
  selfIsActive,
  selfIsBenched,
  tool,
  where,
} from '../../language/index.ts'

export const protectBenchedHolder = tool('B2-147', [], () => [
  grant(self, 'damagePrevented', { ...FROM_OPPONENT, when: selfIsBenched }),
  grant(self, 'abilityDamagePrevented', { ...FROM_OPPONENT, when: selfIsBenched }),
])

export const hurtOpponentAtTurnEnd = tool('B4-148', ['type', 'damage'], ({ type, damage }) =>
  on('ownTurnEnd', hurt(opponentActive, damage), { scope: ofType(self, type), when: selfIsActive }),
)

export const boostNamedHolder = tool('C1-124', ['names', 'bonus'], ({ names, bonus }) =>
  modify(where(self, { names }), 'damageDealt', bonus, { against: opponentActive }),
)

export const refillHandOnKnockOut = tool('B3-148', ['count'], ({ count }) => on('knockedOutByAttack', drawUntil(count)))

export const hurtHolderAttacker = tool('A2-148', ['damage'], ({ damage }) =>
  on('damagedByAttack', hurt(counterpart, damage), { when: selfIsActive }),
)

export const guardTypedHolderForOneTurn = tool('B2-148', ['type', 'reduction'], ({ type, reduction }) => [
  modify(ofType(self, type), 'damageTaken', -reduction, FROM_OPPONENT),
  on('opponentTurnEnd', discardThisTool),
])

export const preventEffectsOnHolder = tool('B4-149', [], () => grant(self, 'attackEffectsPrevented'))

export const guardBasicHolder = tool('C1-123', ['reduction'], ({ reduction }) =>
  modify(where(self, { stage: 'basic' }), 'damageTaken', -reduction, FROM_OPPONENT),
)

export const guardAndImmunizeTypedHolder = tool('A4-153', ['type', 'reduction'], ({ type, reduction }) => [
  modify(ofType(self, type), 'damageTaken', -reduction, FROM_OPPONENT),
  grant(ofType(self, type), 'conditionImmunity'),
])

export const raiseHolderHp = tool('A2-147', ['bonus'], ({ bonus }) => modify(self, 'hp', bonus))

export const raiseAncientHolderHp = tool('B3a-069', ['bonus'], ({ bonus }) =>
  modify(where(self, { tag: 'ancient' }), 'hp', bonus),
)

export const raiseStage1HolderHp = tool('B3b-065', ['bonus'], ({ bonus }) =>
  modify(where(self, { stage: 'stage1' }), 'hp', bonus),
)

export const raiseTypedHolderHp = tool('A3-147', ['type', 'bonus'], ({ type, bonus }) =>
  modify(ofType(self, type), 'hp', bonus),
)

export const reduceBasicHolderRetreat = tool('B3b-064', ['reduction'], ({ reduction }) =>
  modify(where(self, { stage: 'basic' }), 'retreatCost', -reduction),
)

export const reduceTypedHolderRetreat = tool('A4a-067', ['type', 'reduction'], ({ type, reduction }) =>
  modify(ofType(self, type), 'retreatCost', -reduction),
)

export const cureHolderOnce = tool('A2-149', [], () =>
  on('anyTurnEnd', [cure(self), discardThisTool], { when: exists(self, { condition: 'any' }) }),
)

export const healHolderOnceAtHalfHp = tool('B1-218', ['amount'], ({ amount }) =>
  on('anyTurnEnd', [heal(self, amount), ifDone(discardThisTool)], {
    when: compare(measurePokemon(self, 'remainingHp'), 'atMost', halve(measurePokemon(self, 'maxHp'))),
  }),
)

export const healActiveHolderAtTurnEnd = tool('A3b-067', ['amount'], ({ amount }) =>
  on('ownTurnEnd', heal(self, amount), { when: selfIsActive }),
)

export const poisonHolderAttacker = tool('A3-146', [], () =>
  on('damagedByAttack', inflict(counterpart, 'poisoned'), { when: selfIsActive }),
)

export const shuffleAwayCardWhenDamaged = tool('A4-154', ['type'], ({ type }) =>
  on('damagedByAttack', moveRandomFromOpponentHand('deck', 1), { scope: ofType(self, type), when: selfIsActive }),
)

export const spreadEnergyOnKnockOut = tool(
  'A3a-065',
  ['type', 'count', 'energyType', 1, 'count'],
  ({ type, count, energyType }) =>
    on(
      'knockedOutByAttack',
      moveEnergy({
        from: self,
        to: pickOne(ownBench),
        count,
        types: [energyType],
        isDistributed: true,
        hasDistinctReceivers: true,
      }),
      { scope: ofType(self, type), when: selfIsActive },
    ),
)

export const returnHolderOnKnockOut = tool('A4-155', [], () => grant(self, 'returnsToHandWhenKnockedOut'))

export const drawAfterScoring = tool('B1-220', ['count'], ({ count }) => on('scoredKnockOut', drawCards(count)))

export const boostUltraBeastHolderPerPoint = tool('A3a-066', ['bonus'], ({ bonus }) =>
  modify(
    where(self, { tag: 'ultra-beast' }),
    'damageDealt',
    multiply(bonus, measurePlayer('own', 'points')),
    AGAINST_ACTIVE,
  ),
)

export const boostFutureHolder = tool('B3a-070', ['bonus'], ({ bonus }) =>
  modify(where(self, { tag: 'future' }), 'damageDealt', bonus, AGAINST_ACTIVE),
)

export const guardHeavyHolder = tool('B1-219', ['count', 'reduction'], ({ count, reduction }) =>
  modify(where(self, { retreatCostAtLeast: count }), 'damageTaken', -reduction, FROM_OPPONENT),
)

export const grantHolderEarlierAttacks = tool('A4a-068', [], () => grant(self, 'earlierAttacks'))

export const removeStage2HolderRetreatCost = tool('B2a-087', [], () =>
  grant(where(self, { stage: 'stage2' }), 'noRetreatCost'),
)
