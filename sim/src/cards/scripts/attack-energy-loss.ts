import {
  afterDamage,
  attack,
  dealDamage,
  discardEnergy,
  discardRandomEnergy,
  inflict,
  multiply,
  opponentActive,
  opponentPokemon,
  pickOne,
  previousResult,
  self,
  setDamage,
} from '../../language/index.ts'

export const discardOwnTypedEnergy = attack('A1-129', ['count', 'energyType'], ({ count, energyType }) =>
  afterDamage(discardEnergy(self, count, [energyType])),
)

export const discardEnergyAndPoison = attack('B3-008', ['count', 'energyType'], ({ count, energyType }) =>
  afterDamage(discardEnergy(self, count, [energyType]), inflict(opponentActive, 'poisoned')),
)

export const discardEnergyAndBurn = attack('B1-036', ['count', 'energyType'], ({ count, energyType }) =>
  afterDamage(discardEnergy(self, count, [energyType]), inflict(opponentActive, 'burned')),
)

export const discardOwnRandomEnergy = attack('B4-124', ['count'], ({ count }) =>
  afterDamage(discardRandomEnergy(self, count)),
)

export const discardAllOwnEnergy = attack('B1-157', [], () => afterDamage(discardEnergy(self, 'all')))

export const damagePerDiscardedEnergy = attack('B4-120', ['energyTypes', 'damage'], ({ energyTypes, damage }) => [
  discardEnergy(self, 'all', energyTypes),
  setDamage(multiply(damage, previousResult)),
])

export const discardAllTypedEnergyToSnipe = attack('B2a-037', ['energyType', 'damage'], ({ energyType, damage }) => [
  dealDamage(pickOne(opponentPokemon), damage),
  afterDamage(discardEnergy(self, 'all', [energyType])),
])
