import { afterDamage, attack, flip, inflict, opponentActive } from '../../language/index.ts'

export const inflictSleep = attack('A4a-059', [], () => afterDamage(inflict(opponentActive, 'asleep')))

export const inflictConfusion = attack('B2-063', [], () => afterDamage(inflict(opponentActive, 'confused')))

export const paralyzeOnHeads = attack('B1a-028', [], () =>
  flip({ heads: afterDamage(inflict(opponentActive, 'paralyzed')) }),
)
