import type { Amount, AttackStep, CopyStep } from '../language/index.ts'
import { describeHpAmount, splitAmount } from './amounts.ts'
import { describeIf } from './conditions.ts'
import type { VerbWordings, WordingContext } from './context.ts'
import { describeCards } from './filters.ts'
import { capitalize, formatList, formatSigned, joinWords } from './grammar.ts'
import { describeTarget, describeZone, ZONE_NOUNS } from './targets.ts'

export function describeDamage(amount: Amount, context: WordingContext): string {
  const hpAmount = describeHpAmount(amount, context)
  const { factor, scale } = splitAmount(amount, context)
  return hpAmount ? `damage equal to ${hpAmount}` : joinWords(`${factor} damage`, scale)
}

export const ATTACK_WORDINGS: VerbWordings<AttackStep | CopyStep> = {
  addDamage({ amount }, context) {
    const hpAmount = describeHpAmount(amount, context)
    const { factor, scale } = splitAmount(amount, context)
    return hpAmount
      ? `the attack's damage ${factor < 0 ? 'falls' : 'rises'} by ${hpAmount}`
      : joinWords(`${formatSigned(factor)} damage`, scale)
  },
  setDamage: ({ amount }, context) => describeDamage(amount, context),
  dealDamage({ target, amount }, context) {
    const { factor, scale } = splitAmount(amount, context)
    return joinWords(`hit ${describeTarget(target, context)} for ${factor} damage`, scale)
  },
  ignore: ({ what }) => ({
    lead: 'the damage ignores',
    item: what === 'weakness' ? 'Weakness' : 'effects on the defender',
  }),
  cancelAttack: () => 'the attack fails',
  afterDamage: ({ steps }, context) => context.describeSteps(steps, { ...context, isAfterDamage: true }),
  allowCost: ({ condition, type, count }, context) =>
    `costs just ${count} ${capitalize(type)} Energy ${describeIf(condition, context)}`,
  attackAgain: ({ damage }) =>
    `attack a second time for ${damage} damage, against the new Active Pokémon if the first was Knocked Out`,

  copyAttack: ({ target, needsEnergy }, context) =>
    `copy an attack of ${describeTarget(target, context)}${needsEnergy ? `, if ${context.selfName} can pay its cost` : ''}`,
  copyRandomAttack: ({ zones }) =>
    `copy a random attack from your opponent's ${formatList(zones.map((zone) => ZONE_NOUNS[zone]))}`,
  copySupporter: ({ zone, cards }) => `copy a random ${describeCards(cards)} from ${describeZone('opponent', zone)}`,
}
