import {
  afterDamage,
  attack,
  boostPer,
  boostWhen,
  countAttackUses,
  damagePer,
  discardRandomEnergy,
  exists,
  measurePlayer,
  opponentActive,
  self,
  supporterWasPlayed,
  THIS_ATTACK,
  wasKnockedOutLastTurn,
  wasUsedLastTurn,
  when,
} from '../../language/index.ts'

export const boostAfterKnockOut = attack('A1a-047', ['bonus'], ({ bonus }) => boostWhen(wasKnockedOutLastTurn(), bonus))

export const boostAfterTypedKnockOut = attack('B3-114', ['type', 'bonus'], ({ type, bonus }) =>
  boostWhen(wasKnockedOutLastTurn(type), bonus),
)

export const boostIfJustSwitchedIn = attack('A3-022', ['bonus'], ({ bonus }) =>
  boostWhen(exists(self, { history: 'becameActiveThisTurn' }), bonus),
)

export const boostIfJustEvolved = attack('A3b-025', ['bonus'], ({ bonus }) =>
  boostWhen(exists(self, { history: 'evolvedThisTurn' }), bonus),
)

const hasJustEvolvedFrom = (names: string[]) => exists(self, { history: 'evolvedThisTurn', evolvedFrom: names })

export const boostIfJustEvolvedFromNamed = attack('B3-035', ['names', 'bonus'], ({ names, bonus }) =>
  boostWhen(hasJustEvolvedFrom(names), bonus),
)

export const discardEnergyIfJustEvolvedFromNamed = attack('B3a-060', ['names', 'count'], ({ names, count }) =>
  when(hasJustEvolvedFrom(names), afterDamage(discardRandomEnergy(opponentActive, count))),
)

export const boostIfDamagedLastTurn = attack('A4-086', ['bonus'], ({ bonus }) =>
  boostWhen(exists(self, { history: 'damagedWhileActiveLastTurn' }), bonus),
)

export const boostAfterSupporter = attack('A3a-061', ['bonus'], ({ bonus }) => boostWhen(supporterWasPlayed, bonus))

export const boostIfUsedLastTurn = attack('A3b-007', ['bonus'], ({ bonus }) =>
  boostWhen(wasUsedLastTurn(THIS_ATTACK), bonus),
)

export const damagePerSweetsRelay = attack('A3b-037', ['damage'], ({ damage }) =>
  damagePer(countAttackUses('Sweets Relay'), damage),
)

export const boostPerKnockOutSuffered = attack('B3a-043', ['bonus'], ({ bonus }) =>
  boostPer(measurePlayer('own', 'knockOutsSuffered'), bonus),
)

export const boostPerOpponentPointLastTurn = attack('B4a-018', ['bonus'], ({ bonus }) =>
  boostPer(measurePlayer('opponent', 'pointsLastTurn'), bonus),
)
