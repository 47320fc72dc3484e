import { afterDamage, attack, dealDamage, hurt, opponentBench, ownBench, pickOne, self } from '../../language/index.ts'

export const takeRecoil = attack('P-B-043', ['recoil'], ({ recoil }) => afterDamage(hurt(self, recoil)))

export const hitEachOpponentBenched = attack('B4-061', ['damage'], ({ damage }) => dealDamage(opponentBench, damage))

export const hitOneOpponentBenched = attack(['A3a-007', 'A1-154'], ['damage'], ({ damage }) =>
  dealDamage(pickOne(opponentBench), damage),
)

export const hitEachOwnBenched = attack('B3a-034', ['damage'], ({ damage }) => dealDamage(ownBench, damage))
