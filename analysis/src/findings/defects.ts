import type { Finding } from '@deck/domain/analyses'
import { listCardsNamed, listMissingEnergyTypes, listMissingStageNames } from '../deck-structure.ts'
import type { CardProfile, DeckProfile } from '../records/deck-profile.ts'
import { toPercentage } from '../statistics.ts'
import { createFinding, referToCards } from './create-finding.ts'

export function describeDeadCard({ card, playRate }: CardProfile): Finding {
  return createFinding('dead_card', { card: referToCards(card.id), deadRate: toPercentage(1 - playRate) })
}

/** Returns null when the card has no defect. */
export function describeDefect({ deck, cards, catalogue }: DeckProfile, cardProfile: CardProfile): Finding | null {
  const { card, defect } = cardProfile
  switch (defect) {
    case 'missing_stage': {
      const deckCards = cards.map((entry) => entry.card)
      const missingIds = listMissingStageNames(card, deckCards, catalogue).flatMap(
        (name) => listCardsNamed(name, catalogue)[0]?.id ?? [],
      )
      return createFinding('missing_stage', { card: referToCards(card.id), missing: referToCards(...missingIds) })
    }
    case 'missing_energy': {
      const missingTypes = card.attacks.flatMap((attack) => listMissingEnergyTypes(attack, deck.energyTypes))
      return createFinding('missing_energy', {
        card: referToCards(card.id),
        missingTypes: { types: [...new Set(missingTypes)] },
        deckTypes: { types: deck.energyTypes },
      })
    }
    case 'missing_evolution':
      return createFinding('missing_evolution', { card: referToCards(card.id) })
    case 'never_played':
      return describeDeadCard(cardProfile)
    case null:
      return null
  }
}
