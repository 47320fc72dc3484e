import type { Card, Catalogue, EnergyType } from '@deck/domain/cards'
import { listEvolutions, listMissingStageNames, listPayableAttacks } from '@deck/domain/hints'
import { findUnmetFilter } from './card-targets.ts'

export type RuleDefect = 'missing_stage' | 'missing_evolution' | 'missing_energy' | 'missing_target'

/** A list with its cards resolved. */
export interface ResolvedDeck {
  copies: readonly Card[]
  energyTypes: readonly EnergyType[]
}

/** Returns the reason why, by the rules alone, `card` can do nothing in `deck`. */
export function findRuleDefect(card: Card, deck: ResolvedDeck, catalogue: Catalogue): RuleDefect | null {
  const { copies, energyTypes } = deck
  if (card.trainerKind === 'fossil') {
    return listEvolutions(card, copies, catalogue).length === 0 ? 'missing_evolution' : null
  }
  if (card.type === 'trainer') return findUnmetFilter(card, copies, energyTypes) ? 'missing_target' : null
  if (listMissingStageNames(card, copies, catalogue).length > 0) return 'missing_stage'

  const isUsable = (pokemon: Card) => pokemon.ability !== null || listPayableAttacks(pokemon, energyTypes).length > 0
  return isUsable(card) || listEvolutions(card, copies, catalogue).some(isUsable) ? null : 'missing_energy'
}

/** Returns the copies that have a `RuleDefect`. */
export function listDeadCopies(deck: ResolvedDeck, catalogue: Catalogue): Card[] {
  return deck.copies.filter((card) => findRuleDefect(card, deck, catalogue) !== null)
}
