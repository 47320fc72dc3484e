import type { Card } from '@deck/domain/cards'
import { countCopiesOf } from '@deck/domain/hints'
import { countRole, listRoles, type CardRole } from '../cards/card-roles.ts'
import { getSpecificity, isTargetOf } from '../cards/card-targets.ts'
import type { CardProfile } from '../records/deck-profile.ts'
import type { DeckStudy } from '../study-deck.ts'

// A value is the win probability that one copy is expected to add over a blank card. Values only order the shortlist.

const VALUE_BY_ROLE: Partial<Record<CardRole, number>> = {
  energy: 0.008,
  evolution: 0.008,
  draw: 0.005,
  durability: 0.005,
  chipDamage: 0.005,
  search: 0.004,
  damageBonus: 0.004,
  healing: 0.004,
  gust: 0.004,
  retreat: 0.003,
}
/** Applies when the deck already has as many cards of a role as tournament lists do. */
const FILLED_ROLE_FACTOR = 0.5
const VALUE_BY_SPECIFICITY = { named: 0.012, typed: 0.005, general: 0 }
/** Applies when a Trainer helps other Pokémon than the main attacker. */
const SECONDARY_TARGET_FACTOR = 0.4
const ADOPTION_VALUE = 0.02
const SIMILAR_LIST_VALUE = 0.03

export const POKEMON_VALUE = 0.006
const ABILITY_VALUE = 0.005
const POINT_SHARE_VALUE = 0.08
const CONCEDED_SHARE_VALUE = 0.03
/** Negative, so that a dead card goes before any live one. */
const DEAD_CARD_VALUE = -0.01

export function getSimilarListValue({ similarLists }: DeckStudy, card: Card, copyNumber: number): number {
  return SIMILAR_LIST_VALUE * similarLists.closeness * similarLists.getShare(card, copyNumber)
}

/** Values a Trainer by its role, by how many tournament lists play it, and by how well it fits the main attacker. */
export function getTrainerValue({ profile, usage }: DeckStudy, card: Card, copyNumber: number): number {
  const otherCopies = profile.copies.filter((copy) => copy !== card)
  const roleValues = listRoles(card).map((role) => {
    const isLacking = countRole(role, otherCopies) + copyNumber - 1 < usage.getMeanRoleCount(role)
    return (VALUE_BY_ROLE[role] ?? 0) * (isLacking ? 1 : FILLED_ROLE_FACTOR)
  })
  const specificity = getSpecificity(card)
  const attacker = profile.mainAttack?.card
  const fit = specificity === 'general' || (attacker && isTargetOf(card, attacker)) ? 1 : SECONDARY_TARGET_FACTOR
  const effectValue = roleValues.length === 0 ? 0 : Math.max(...roleValues) + VALUE_BY_SPECIFICITY[specificity]
  return fit * (effectValue + ADOPTION_VALUE * usage.getAdoption(card, copyNumber))
}

/** Values a copy that is in the deck, also by what it did in the games. */
export function getDeckCopyValue(study: DeckStudy, cardProfile: CardProfile, copyNumber: number): number {
  const { card, defect, playRate, pointShare, concededPointShare } = cardProfile
  const similarListValue = getSimilarListValue(study, card, copyNumber)
  if (defect) return DEAD_CARD_VALUE + similarListValue
  if (card.type === 'trainer') return (getTrainerValue(study, card, copyNumber) * (1 + playRate)) / 2 + similarListValue

  const pointValue = POINT_SHARE_VALUE * pointShare - CONCEDED_SHARE_VALUE * concededPointShare
  const copyCount = countCopiesOf(card, study.profile.copies)
  return POKEMON_VALUE + (card.ability ? ABILITY_VALUE : 0) + pointValue / copyCount + similarListValue
}
