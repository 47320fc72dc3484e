import type { Card } from '@deck/domain/cards'
import { clamp } from 'es-toolkit'
import { splitByOpeningHand, type RatedProfile } from '../findings/compare-games.ts'
import type { CardProfile } from '../records/deck-profile.ts'
import type { CardUsage } from './card-usage.ts'

// Contributions to `priorGain`.
const DEFECT_GAIN = 0.025
const UNPLAYED_GAIN = 0.01
const SURPLUS_COPY_GAIN = 0.01
const NO_TOURNAMENT_USE_GAIN = 0.005
const OPENING_HAND_FACTOR = 0.15
const POINT_BALANCE_FACTOR = 0.03

export interface Removal {
  card: Card
  /** The expected contribution to a swap's gain before any game is played, as a probability. */
  priorGain: number
}

function getPriorGain(profile: RatedProfile, usage: CardUsage, cardProfile: CardProfile): number {
  const { card, defect, playRate, pointShare, concededPointShare } = cardProfile
  return (
    (defect ? DEFECT_GAIN : UNPLAYED_GAIN * (1 - playRate)) +
    SURPLUS_COPY_GAIN * clamp(-usage.getCopyDeficit(card), -1, 1) +
    (usage.listArchetypes(card).length === 0 ? NO_TOURNAMENT_USE_GAIN : 0) -
    OPENING_HAND_FACTOR * splitByOpeningHand(profile, card.id).effect +
    POINT_BALANCE_FACTOR * (concededPointShare - 2 * pointShare)
  )
}

/** Omits a card whose value is unknown, unless the deck cannot use it at all. */
export function listRemovals(profile: RatedProfile, usage: CardUsage): Removal[] {
  return profile.cards
    .filter(({ isMeasured, defect }) => isMeasured || defect)
    .map((cardProfile) => ({ card: cardProfile.card, priorGain: getPriorGain(profile, usage, cardProfile) }))
}
