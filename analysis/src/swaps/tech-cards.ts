import type { DeckEdit } from '@deck/domain/analyses'
import type { Card } from '@deck/domain/cards'
import { getDeckKey, type DeckList } from '@deck/domain/decks'
import { getArchetypeDeck } from '@deck/domain/meta'
import { listRoles, type CardRole } from '../cards/card-roles.ts'
import { getSpecificity } from '../cards/card-targets.ts'
import { getCard } from '../deck-cards.ts'
import type { DeckStudy } from '../study-deck.ts'
import { editInPlace, invertEdit, isValidEdit } from './edit-deck.ts'

const MIN_ADOPTION = 0.03

const hasRole = (card: Card, ...roles: CardRole[]) => listRoles(card).some((role) => roles.includes(role))

/** For each role of a tech card, the opposing cards that it answers. */
const IS_ANSWERED_BY_ROLE: Partial<Record<CardRole, (opposingCard: Card) => boolean>> = {
  toolRemoval: ({ trainerKind }) => trainerKind === 'tool' || trainerKind === 'stadium',
  cure: (card) => hasRole(card, 'condition'),
  damagePrevention: (card) => hasRole(card, 'benchDamage'),
  healing: (card) => hasRole(card, 'chipDamage', 'benchDamage'),
  handDisruption: (card) => card.stage === 'stage2' || hasRole(card, 'evolution'),
  gust: ({ retreat, ability }) => ability !== null && (retreat ?? 0) >= 2,
  damageBonus: ({ isEx }) => isEx,
  durability: ({ isEx, attacks }) => isEx && attacks.some(({ damage }) => damage < 100),
}

/** A tech card is a tournament-played Trainer that answers opposing cards, and is no part of its deck's set-up. */
export function isTechCard({ usage }: DeckStudy, card: Card): boolean {
  const roles = card.type === 'trainer' && usage.getAdoption(card, 1) >= MIN_ADOPTION ? listRoles(card) : []
  return roles.length > 0 && roles.every((role) => role in IS_ANSWERED_BY_ROLE)
}

/** Whether `card` may make room for a tech card. */
export function isFlexibleCard(study: DeckStudy, card: Card): boolean {
  return isTechCard(study, card) || (card.trainerKind === 'tool' && getSpecificity(card) === 'general')
}

export function countAnsweredCopies(techCard: Card, opposingCopies: readonly Card[]): number {
  return opposingCopies.filter((card) => listRoles(techCard).some((role) => IS_ANSWERED_BY_ROLE[role]?.(card))).length
}

export function isTierList({ field, catalogue }: DeckStudy, deck: DeckList): boolean {
  const key = getDeckKey(deck, catalogue)
  return field.some(({ archetype }) => getDeckKey(getArchetypeDeck(archetype), catalogue) === key)
}

/**
 * Whether `edit` only turns a tier list with one exchanged tech card back into that list. Such a deck may follow an
 * earlier trade-off, so it is taken as a deliberate choice.
 */
export function revertsTechSwap(study: DeckStudy, edit: DeckEdit): boolean {
  const { deck, catalogue } = study.profile
  const [change, ...otherChanges] = edit.changes
  if (!change || otherChanges.length > 0) return false
  const [removed, added] = [getCard(change.remove, catalogue), getCard(change.add, catalogue)]
  if (!isTechCard(study, removed) || !isFlexibleCard(study, added)) return false
  const edited = editInPlace(deck, edit, catalogue)
  return isTierList(study, edited) && isValidEdit(edited, invertEdit(deck, edit), catalogue)
}
