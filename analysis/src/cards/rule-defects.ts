import type { Card, Catalogue, EnergyType } from '@deck/domain/cards'
import { listEvolutions, listMissingStageNames, listPayableAttacks } from '@deck/domain/hints'
import { findUnmetFilter } from './card-targets.ts'
import { listCardSteps } from './effect-nodes.ts'

export type RuleDefect =
  'missing_stage' | 'missing_evolution' | 'missing_energy' | 'missing_target' | 'information_only'

const INFORMATION_VERBS = ['lookAtDeck', 'revealOpponentHand', 'revealOpponentDeck']

/** A list with its cards resolved. */
export interface ResolvedDeck {
  copies: readonly Card[]
  energyTypes: readonly EnergyType[]
}

function isInformationOnly(trainer: Card): boolean {
  const steps = listCardSteps(trainer)
  return steps.length > 0 && steps.every(({ verb }) => INFORMATION_VERBS.includes(verb))
}

/** Returns the reason why, by the rules alone, `card` can do nothing in `deck`. */
export function findRuleDefect(card: Card, deck: ResolvedDeck, catalogue: Catalogue): RuleDefect | null {
  const { copies, energyTypes } = deck
  if (card.trainerKind === 'fossil') {
    return listEvolutions(card, copies, catalogue).length === 0 ? 'missing_evolution' : null
  }
  if (card.type === 'trainer') {
    if (isInformationOnly(card)) return 'information_only'
    return findUnmetFilter(card, copies, energyTypes) ? 'missing_target' : null
  }
  if (listMissingStageNames(card, copies, catalogue).length > 0) return 'missing_stage'

  const isUsable = (pokemon: Card) => pokemon.ability !== null || listPayableAttacks(pokemon, energyTypes).length > 0
  return isUsable(card) || listEvolutions(card, copies, catalogue).some(isUsable) ? null : 'missing_energy'
}

/** Returns the copies that have a `RuleDefect`. */
export function listDeadCopies(deck: ResolvedDeck, catalogue: Catalogue): Card[] {
  return deck.copies.filter((card) => findRuleDefect(card, deck, catalogue) !== null)
}
