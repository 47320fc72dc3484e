import {
  counterpart,
  discardThisTool,
  drawUntil,
  grant,
  hurt,
  modify,
  ofType,
  on,
  opponentActive,
  opponentPokemon,
  self,
  selfIsActive,
  selfIsBenched,
  tool,
  where,
} from '../../language/index.ts'

const FROM_OPPONENT = { against: opponentPokemon }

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
