import type { Card, Catalogue, EnergyType } from '@deck/domain/cards'
import { getEnergySupply, suggestEnergyTypes, type DeckList } from '@deck/domain/decks'
import {
  listCopies,
  listFinalStages,
  listMissingEnergyTypes,
  listMissingStageNames,
  listPayableAttacks,
} from '@deck/domain/hints'
import { clamp, partition, sumBy } from 'es-toolkit'
import { ratePokemon } from '../cards/pokemon-rating.ts'
import { getRatio } from '../statistics.ts'

/** A deck works despite two dead cards, and many play a Pokémon that never attacks. */
const STRANDED_COPY_LIMITS = { tolerated: 2, fatal: 4 }
const ENERGY_LOSS_LIMITS = { tolerated: 0.5, fatal: 0.7 }
/** Attacks that any Energy pays for are rarely a deck's plan, so they offset a loss by only this fraction. */
const COLORLESS_WEIGHT = 0.15

function toSeverity(value: number, { tolerated, fatal }: { tolerated: number; fatal: number }): number {
  return clamp((value - tolerated) / (fatal - tolerated), 0, 1)
}

function usesEnergyTypes(card: Card, energyTypes: readonly EnergyType[]): boolean {
  return card.attacks.some(({ cost }) => energyTypes.some((type) => cost.includes(type)))
}

/** Returns the Pokémon that depend on the deck's energy types for their purpose. */
function listAttackers({ energyTypes }: DeckList, playable: readonly Card[], catalogue: Catalogue): Card[] {
  const finalStages = listFinalStages(playable, catalogue)
  // Types that no attack uses are a mistake, whatever else the Pokémon can do.
  if (!finalStages.some((card) => usesEnergyTypes(card, energyTypes))) return finalStages

  const isPayable = (card: Card) => listPayableAttacks(card, energyTypes).length > 0
  const isChargedByEffects = (card: Card) =>
    listMissingEnergyTypes(card.attacks, energyTypes).every(
      (type) => getEnergySupply(card, type, playable, catalogue) > 0,
    )
  return finalStages.filter((card) => isPayable(card) || (card.ability === null && !isChargedByEffects(card)))
}

/** Returns the fraction of its attackers' rating that `deck` loses compared with the suggested energy types. */
function getEnergyLoss(deck: DeckList, playable: readonly Card[], catalogue: Catalogue): number {
  const attackers = listAttackers(deck, playable, catalogue)
  if (attackers.every(({ attacks }) => listMissingEnergyTypes(attacks, deck.energyTypes).length === 0)) return 0
  // Squaring makes the main attackers dominate.
  const rateAttackers = (types: readonly EnergyType[]) => sumBy(attackers, (card) => ratePokemon(card, types) ** 2)
  const playableEntries = playable.map(({ id }) => ({ cardId: id, count: 1 }))
  const rating = rateAttackers(deck.energyTypes)
  const potential = Math.max(rating, rateAttackers(suggestEnergyTypes(playableEntries, catalogue)))
  return getRatio(potential - rating, potential - (1 - COLORLESS_WEIGHT) * rateAttackers([]))
}

/** Returns 0 for a deck that works, and 1 when its main attackers lack an earlier stage or their Energy. */
export function getDefectSeverity(deck: DeckList, catalogue: Catalogue): number {
  const copies = listCopies(deck, catalogue)
  const [stranded, playable] = partition(copies, (card) => listMissingStageNames(card, copies, catalogue).length > 0)
  return Math.max(
    toSeverity(stranded.length, STRANDED_COPY_LIMITS),
    toSeverity(getEnergyLoss(deck, playable, catalogue), ENERGY_LOSS_LIMITS),
  )
}
