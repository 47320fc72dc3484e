import {
  afterDamage,
  allPokemon,
  attack,
  boostPer,
  cancelAttack,
  changeEnergyType,
  changeNextEnergy,
  dealDamage,
  discardEnergy,
  discardRandomEnergy,
  flip,
  flipCoins,
  guardSelfNextTurn,
  hasAllOnBench,
  hasHeads,
  headsCount,
  inflict,
  knockOut,
  modify,
  multiply,
  onHeads,
  opponentActive,
  opponentBench,
  opponentPokemon,
  ownPokemon,
  pickOne,
  pickSome,
  previousResult,
  requireThat,
  self,
  setDamage,
  when,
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

export const discardAllOwnTypedEnergy = attack('A2-029', ['energyType'], ({ energyType }) =>
  afterDamage(discardEnergy(self, 'all', [energyType])),
)

export const discardOneEnergyOfEachType = attack('A4-149', ['energyTypes'], ({ energyTypes }) =>
  afterDamage(...energyTypes.map((type) => discardEnergy(self, 1, [type]))),
)

export const discardOwnRandomEnergyOnTails = attack('A4-033', ['count'], ({ count }) =>
  flip({ tails: afterDamage(discardRandomEnergy(self, count)) }),
)

export const discardRandomEnergyOnOwnSide = attack('B2b-035', ['count'], ({ count }) =>
  afterDamage(discardRandomEnergy(ownPokemon, count)),
)

export const discardRandomEnergyInPlay = attack('A1a-018', ['count'], ({ count }) =>
  afterDamage(discardRandomEnergy(allPokemon, count)),
)

export const discardRandomEnergyOfBothActive = attack('A3-034', ['count'], ({ count }) =>
  afterDamage(discardRandomEnergy(self, count), discardRandomEnergy(opponentActive, count)),
)

export const discardEnergyToSnipe = attack(
  'A1a-014',
  ['count', 'energyType', 'damage'],
  ({ count, energyType, damage }) => [
    dealDamage(pickOne(opponentPokemon), damage),
    afterDamage(discardEnergy(self, count, [energyType])),
  ],
)

export const discardEnergyToSnipeSeveral = attack(
  'C1-033',
  ['count', 'energyType', 'damage', 'targetCount'],
  ({ count, energyType, damage, targetCount }) => [
    dealDamage(pickSome(targetCount, opponentPokemon), damage),
    afterDamage(discardEnergy(self, count, [energyType])),
  ],
)

export const discardEnergyToHitOneBenched = attack(
  'B3-051',
  ['count', 'energyType', 'damage'],
  ({ count, energyType, damage }) => [
    dealDamage(pickOne(opponentBench), damage),
    afterDamage(discardEnergy(self, count, [energyType])),
  ],
)

export const discardEnergyToHitBench = attack(
  'A2-049',
  ['count', 'energyType', 'damage'],
  ({ count, energyType, damage }) => [
    dealDamage(opponentBench, damage),
    afterDamage(discardEnergy(self, count, [energyType])),
  ],
)

export const discardAnyEnergyToHitBench = attack('B3a-053', ['count', 'damage'], ({ count, damage }) => [
  dealDamage(opponentBench, damage),
  afterDamage(discardEnergy(self, count)),
])

export const discardEnergyToHitEachOpponent = attack(
  'B4-041',
  ['count', 'energyType', 'damage'],
  ({ count, energyType, damage }) => [
    dealDamage(opponentPokemon, damage),
    afterDamage(discardEnergy(self, count, [energyType])),
  ],
)

export const discardEnergyAndParalyze = attack('B2-042', ['count', 'energyType'], ({ count, energyType }) =>
  afterDamage(discardEnergy(self, count, [energyType]), inflict(opponentActive, 'paralyzed')),
)

export const discardAllEnergyAndParalyze = attack('A3b-027', [], () =>
  afterDamage(discardEnergy(self, 'all'), inflict(opponentActive, 'paralyzed')),
)

export const discardAllEnergyAndKnockOut = attack('B3a-055', [], () =>
  afterDamage(discardEnergy(self, 'all'), knockOut(opponentActive)),
)

export const discardEnergyAndGuard = attack(
  'B1-175',
  ['count', 'energyType', 'reduction'],
  ({ count, energyType, reduction }) => [
    afterDamage(discardEnergy(self, count, [energyType])),
    guardSelfNextTurn(modify(self, 'damageTaken', -reduction)),
  ],
)

export const discardAnyEnergyAndGuard = attack('B3a-054', ['count', 'reduction'], ({ count, reduction }) => [
  afterDamage(discardEnergy(self, count)),
  guardSelfNextTurn(modify(self, 'damageTaken', -reduction)),
])

export const boostPerEnergyDiscardedOnHeads = attack(
  'B3-022',
  ['count', 1, 'energyType', 'bonus', 'energyType'],
  ({ count, energyType, bonus }) => [
    flipCoins(count),
    discardEnergy(self, headsCount, [energyType]),
    boostPer(previousResult, bonus),
  ],
)

export const discardDefenderEnergy = attack('A1-078', ['count'], ({ count }) =>
  afterDamage(discardRandomEnergy(opponentActive, count)),
)

export const discardDefenderTypedEnergy = attack('B1-094', ['count', 'energyType'], ({ count, energyType }) =>
  afterDamage(discardEnergy(opponentActive, count, [energyType])),
)

export const discardDefenderEnergyOnHeads = attack('A1-178', ['count'], ({ count }) =>
  onHeads(afterDamage(discardRandomEnergy(opponentActive, count))),
)

const discardEnergyPerHeads = afterDamage(discardRandomEnergy(opponentActive, headsCount))

export const discardDefenderEnergyPerHeads = attack('B2a-082', ['count', 1], ({ count }) => [
  flipCoins(count),
  discardEnergyPerHeads,
])

export const discardDefenderEnergyUntilTails = attack('A3a-043', [1], () => [
  flipCoins('untilTails'),
  discardEnergyPerHeads,
])

export const discardDefenderEnergyPerHeadsOrFail = attack(['B1-182', 'P-B-006'], ['count', 1], ({ count }) => [
  flipCoins(count),
  when(hasHeads(0), cancelAttack, discardEnergyPerHeads),
])

export const changeDefenderEnergyType = attack('A4-148', ['energyTypes'], ({ energyTypes }) =>
  afterDamage(changeEnergyType(opponentActive, energyTypes)),
)

export const changeOpponentNextEnergy = attack('A2-129', ['energyTypes'], ({ energyTypes }) =>
  afterDamage(changeNextEnergy(energyTypes)),
)

export const requireAllNamedAndDiscardEnergy = attack('A2-076', ['names'], ({ names }) => [
  requireThat(hasAllOnBench(names)),
  afterDamage(discardEnergy(self, 'all')),
])
