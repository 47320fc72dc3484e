import { memoizeByCard, type Card } from '@deck/domain/cards'
import { resolveCardEffects } from '@deck/sim'
import type { Modifier, Step } from '@deck/sim/language'
import { compact, uniq } from 'es-toolkit'
import { listModifiers, listSteps } from './effect-nodes.ts'

/** What a card does for its deck. `gust` forces the opponent to switch, and `chipDamage` is dealt outside attacks. */
export type CardRole =
  | 'draw'
  | 'search'
  | 'evolution'
  | 'energy'
  | 'damageBonus'
  | 'chipDamage'
  | 'benchDamage'
  | 'condition'
  | 'gust'
  | 'retreat'
  | 'healing'
  | 'durability'
  | 'damagePrevention'
  | 'cure'
  | 'handDisruption'
  | 'toolRemoval'

const ROLE_BY_STAT: Partial<Record<Modifier['stat'], CardRole>> = {
  hp: 'durability',
  damageTaken: 'durability',
  survives: 'durability',
  extraPoints: 'damageBonus',
  damageDealt: 'damageBonus',
  retreatCost: 'retreat',
  noRetreatCost: 'retreat',
  attackCost: 'energy',
  doubleEnergy: 'energy',
  damagePrevented: 'damagePrevention',
  conditionImmunity: 'cure',
  attackEffectsPrevented: 'cure',
}

function getStepRole(step: Step): CardRole | undefined {
  switch (step.verb) {
    case 'draw':
    case 'redrawHand':
      return step.side === 'own' ? 'draw' : 'handDisruption'
    case 'moveCards':
      if (step.side === 'opponent') return step.from === 'hand' ? 'handDisruption' : undefined
      return step.from === 'deck' && (step.to === 'hand' || step.to === 'bench') ? 'search' : undefined
    case 'exchangeWithDeck':
      return 'search'
    case 'evolveFromDeck':
    case 'evolveSkippingStage':
      return 'evolution'
    case 'attachFromZone':
    case 'attachRandomEnergy':
      return 'energy'
    case 'moveEnergy':
      return step.to !== 'discard' && step.to.group !== 'opponent' ? 'energy' : undefined
    case 'hurt':
    case 'dealDamage':
      if (step.target.group === 'counterpart') return 'chipDamage'
      if (step.target.group !== 'opponent') return undefined
      return step.target.spot === 'active' ? 'chipDamage' : 'benchDamage'
    case 'inflict':
    case 'inflictRandom':
      return step.target.group === 'self' ? undefined : 'condition'
    case 'switchIn':
    case 'switchOut':
      return step.target.group === 'opponent' ? 'gust' : 'retreat'
    case 'heal':
    case 'moveDamage':
      return 'healing'
    case 'cure':
      return 'cure'
    case 'removeFromPlay':
      return step.target.group === 'own' ? 'healing' : undefined
    case 'removeTools':
      return 'toolRemoval'
    default:
      return undefined
  }
}

export const listRoles = memoizeByCard((card): CardRole[] => {
  const effects = resolveCardEffects(card)
  const ownModifiers = listModifiers(effects).filter(({ scope }) => scope.group !== 'opponent')
  return uniq(compact([...listSteps(effects).map(getStepRole), ...ownModifiers.map(({ stat }) => ROLE_BY_STAT[stat])]))
})

export function countRole(role: CardRole, copies: readonly Card[]): number {
  return copies.filter((card) => listRoles(card).includes(role)).length
}
