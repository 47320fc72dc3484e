import { memoizeByCard, type Card, type EnergyType } from '@deck/domain/cards'
import { listPayableAttacks } from '@deck/domain/hints'
import { resolveCardEffects } from '@deck/sim'
import type { Step } from '@deck/sim/language'
import { sumBy } from 'es-toolkit'
import { listSteps } from './effect-nodes.ts'

/** A damage bonus depends on a coin or a condition, so it applies about this often. */
const BONUS_FREQUENCY = 0.5
/** The assumed mean factor of an attack that is printed as, for example, 50x. */
const MEAN_MULTIPLIER = 1.5
const ABILITY_RATING = 8
/** For each point beyond the first that its knock-out gives. */
const EXTRA_POINT_PENALTY = 10

function getExtraDamage(step: Step): number {
  if (!('amount' in step) || typeof step.amount !== 'number') return 0
  if (step.verb === 'addDamage') return BONUS_FREQUENCY * step.amount
  return step.verb === 'dealDamage' && step.target.group === 'opponent' ? step.amount : 0
}

/** Returns the fraction of turns on which an attack with `step` can deal its damage. */
function getAvailability(step: Step): number {
  if (step.verb === 'cancelAttack') return 0.5
  const isSelfDiscard =
    step.verb === 'moveEnergy' && step.to === 'discard' && step.from !== 'discard' && step.from.group === 'self'
  return isSelfDiscard ? 0.75 : 1
}

/** The result is parallel to `card.attacks`. */
const estimateDamages = memoizeByCard((card) => {
  const effects = resolveCardEffects(card).attacks
  return card.attacks.map(({ damage, modifier }, attackIndex) => {
    const steps = listSteps(effects[attackIndex])
    const fullDamage = damage * (modifier === 'x' ? MEAN_MULTIPLIER : 1) + sumBy(steps, getExtraDamage)
    return fullDamage * Math.min(1, ...steps.map(getAvailability))
  })
})

/** Rates HP and damage for its cost: about 30 for a weak Basic, 120 for the best. 0 when `energyTypes` pays no attack. */
export function ratePokemon(card: Card, energyTypes: readonly EnergyType[]): number {
  const attacks = listPayableAttacks(card, energyTypes)
  if (attacks.length === 0) return 0
  const efficiencies = attacks.map(
    (attack) => (estimateDamages(card)[card.attacks.indexOf(attack)] ?? 0) / (attack.cost.length + 1),
  )
  const penalty = EXTRA_POINT_PENALTY * (Number(card.isEx) + Number(card.isMega))
  return (card.hp ?? 0) / 4 - penalty + 2 * Math.max(...efficiencies) + (card.ability ? ABILITY_RATING : 0)
}
