import {
  afterDamage,
  allPokemon,
  attack,
  chosen,
  compare,
  countEnergy,
  countExtraEnergy,
  dealDamage,
  exists,
  flipCoins,
  headsCount,
  hitAtRandom,
  hurt,
  multiply,
  onHeads,
  opponentBench,
  opponentPokemon,
  ownBench,
  ownPokemon,
  pickOne,
  pickSome,
  self,
  when,
  where,
  withEnergy,
} from '../../language/index.ts'

export const takeRecoil = attack('P-B-043', ['recoil'], ({ recoil }) => afterDamage(hurt(self, recoil)))

export const hitEachOpponentBenched = attack('B4-061', ['damage'], ({ damage }) => dealDamage(opponentBench, damage))

export const hitOneOpponentBenched = attack(['A3a-007', 'A1-154'], ['damage'], ({ damage }) =>
  dealDamage(pickOne(opponentBench), damage),
)

export const hitEachOwnBenched = attack('B3a-034', ['damage'], ({ damage }) => dealDamage(ownBench, damage))

export const hitAnyOpponent = attack('A1-071', ['damage'], ({ damage }) => dealDamage(pickOne(opponentPokemon), damage))

export const hitEachOpponent = attack('A2-104', ['damage'], ({ damage }) => dealDamage(opponentPokemon, damage))

export const hitDamagedOpponent = attack('A3-012', ['damage'], ({ damage }) =>
  dealDamage(pickOne(where(opponentPokemon, { isDamaged: true })), damage),
)

export const hitAnyOpponentPerItsEnergy = attack('A3-084', ['damage'], ({ damage }) =>
  dealDamage(pickOne(opponentPokemon), multiply(damage, countEnergy(chosen))),
)

export const hitOneOwnBenched = attack('A1-103', ['damage'], ({ damage }) => dealDamage(pickOne(ownBench), damage))

export const hitOneOwnPokemon = attack('A3-083', ['damage'], ({ damage }) => dealDamage(pickOne(ownPokemon), damage))

export const hitEachBenchedWithEnergy = attack('A2b-031', ['damage'], ({ damage }) =>
  dealDamage(withEnergy(opponentBench), damage),
)

export const hitEachDamagedBenched = attack('B2-055', ['damage'], ({ damage }) =>
  dealDamage(where(opponentBench, { isDamaged: true }), damage),
)

export const hitOneDamagedBenched = attack('B4a-021', ['damage'], ({ damage }) =>
  dealDamage(pickOne(where(opponentBench, { isDamaged: true })), damage),
)

export const hitOneBenchedOnHeads = attack('B2-048', ['damage'], ({ damage }) =>
  onHeads(dealDamage(pickOne(opponentBench), damage)),
)

export const hitEachBenchedPerHeads = attack('B2b-016', ['count', 'damage'], ({ count, damage }) => [
  flipCoins(count),
  dealDamage(opponentBench, multiply(damage, headsCount)),
])

export const hitEachBenchedWithNamedOnBench = attack('B2-053', ['names', 'damage'], ({ names, damage }) =>
  when(exists(ownBench, { names }), dealDamage(opponentBench, damage)),
)

export const hitOneBenchedWithExtraEnergy = attack(
  'B1a-019',
  ['count', 'energyType', 'damage'],
  ({ count, energyType, damage }) =>
    when(compare(countExtraEnergy(energyType), 'atLeast', count), dealDamage(pickOne(opponentBench), damage)),
)

export const hitSeveralBenchedWithExtraEnergy = attack(
  'B1a-020',
  ['count', 'energyType', 'damage', 'targetCount'],
  ({ count, energyType, damage, targetCount }) =>
    when(
      compare(countExtraEnergy(energyType), 'atLeast', count),
      dealDamage(pickSome(targetCount, opponentBench), damage),
    ),
)

export const hitRandomOpponent = attack('A2b-018', ['damage'], ({ damage }) =>
  dealDamage(pickOne(opponentPokemon, 'random'), damage),
)

export const hitRandomOpponents = attack('A1-185', ['count', 'damage'], ({ count, damage }) =>
  hitAtRandom(opponentPokemon, count, damage),
)

export const hitRandomOpponentsPerTypedEnergy = attack('B2a-078', ['energyType', 'damage'], ({ energyType, damage }) =>
  hitAtRandom(opponentPokemon, countEnergy(self, energyType), damage),
)

export const hitRandomBenched = attack('B1-084', ['damage'], ({ damage }) =>
  dealDamage(pickOne(opponentBench, 'random'), damage),
)

export const hitRandomBenchedRepeatedly = attack('B1-085', ['count', 'damage'], ({ count, damage }) =>
  hitAtRandom(opponentBench, count, damage),
)

export const hitRandomPokemonOnBothSides = attack(['A4-031', 'B2-051'], [1, 'count', 'damage'], ({ count, damage }) =>
  hitAtRandom(where(allPokemon, { exceptSelf: true }), count, damage),
)

export const takeRecoilAndHitBothBenches = attack('B2b-046', ['recoil', 'damage'], ({ recoil, damage }) => [
  dealDamage(where(allPokemon, { spot: 'bench' }), damage),
  afterDamage(hurt(self, recoil)),
])

export const takeRecoilOnKnockOut = attack('A2-089', ['recoil'], ({ recoil }) =>
  afterDamage(when(exists(opponentPokemon, { history: 'tookLethalAttackDamage' }), hurt(self, recoil))),
)
