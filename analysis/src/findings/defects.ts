import { createFinding, referToCards, type Finding } from '@deck/domain/analyses'
import type { Card } from '@deck/domain/cards'
import { describeMissingEnergy, describeMissingStages, listCardsNamed } from '@deck/domain/hints'
import { findUnmetFilter } from '../cards/card-targets.ts'
import type { CardProfile, DeckProfile } from '../records/deck-profile.ts'
import { toPercentage } from '../statistics.ts'

export function describeDeadCard({ card, playRate, referencePlayRate }: CardProfile): Finding {
  const parameters = { card: referToCards(card.id), deadRate: toPercentage(1 - playRate) }
  return referencePlayRate !== null && referencePlayRate >= 1.5 * playRate
    ? createFinding('dead_card_here', { ...parameters, otherDeadRate: toPercentage(1 - referencePlayRate) })
    : createFinding('dead_card', parameters)
}

function describeMissingTarget({ deck, copies, catalogue }: DeckProfile, trainer: Card): Finding {
  const card = referToCards(trainer.id)
  const { names = [], types = [], stage } = findUnmetFilter(trainer, copies, deck.energyTypes) ?? {}
  const namedIds = names.flatMap((name) => listCardsNamed(name, catalogue)[0]?.id ?? [])
  if (namedIds.length > 0) return createFinding('missing_named_target', { card, missing: referToCards(...namedIds) })
  if (types.length > 0 && !copies.some(({ energyType }) => energyType && types.includes(energyType))) {
    return createFinding('missing_typed_target', { card, types: { types: [...types] } })
  }
  return createFinding(stage === 'stage2' ? 'missing_stage_2' : 'missing_target', { card })
}

/** Returns null when the card has no defect. */
export function describeDefect(profile: DeckProfile, cardProfile: CardProfile): Finding | null {
  const { card, defect } = cardProfile
  switch (defect) {
    case 'missing_stage':
      return describeMissingStages(card, profile.copies, profile.catalogue)
    case 'missing_energy':
      return describeMissingEnergy(card, profile.deck.energyTypes)
    case 'missing_evolution':
    case 'information_only':
      return createFinding(defect, { card: referToCards(card.id) })
    case 'missing_target':
      return describeMissingTarget(profile, card)
    case 'never_played':
      return describeDeadCard(cardProfile)
    case null:
      return null
  }
}
