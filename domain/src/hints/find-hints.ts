import { createFinding, referToCards, type Finding } from '../analyses/index.ts'
import { isBasicPokemon, type Card, type Catalogue, type EnergyType } from '../cards/index.ts'
import { getEnergySupply, type DeckList } from '../decks/index.ts'
import type { Archetype } from '../meta/index.ts'
import { countCopiesOf, listCopies } from './deck-copies.ts'
import {
  isRareCandy,
  listCardsNamed,
  listEvolutions,
  listFinalStages,
  listMissingEnergyTypes,
  listMissingStageNames,
  listPayableAttacks,
} from './deck-structure.ts'
import { findNearestList, type ListDifference } from './nearest-list.ts'
import { getLoneBasicProbability, getOpeningProbability } from './opening-hand.ts'

export interface DeckHints {
  /** Cards that cannot work as the deck stands. */
  warnings: Finding[]
  notes: Finding[]
}

const convertToPercentage = (probability: number) => Math.round(100 * probability)
const referToCopies = (copies: Card[]) => referToCards(...copies.map(({ id }) => id))

/** Returns null when `deckCards` has every earlier stage that `card` needs. */
export function describeMissingStages(card: Card, deckCards: readonly Card[], catalogue: Catalogue): Finding | null {
  const missingCards = listMissingStageNames(card, deckCards, catalogue).flatMap(
    (name) => listCardsNamed(name, catalogue)[0] ?? [],
  )
  if (missingCards.length === 0) return null
  const isStage1Missing = missingCards[0]?.stage === 'stage1'
  return createFinding(isStage1Missing ? 'missing_stage_1' : 'missing_stage', {
    card: referToCards(card.id),
    missing: referToCopies(missingCards),
  })
}

/** Returns null when `energyTypes` pays for every attack of `card`. */
export function describeMissingEnergy(card: Card, energyTypes: EnergyType[]): Finding | null {
  const payableAttacks = listPayableAttacks(card, energyTypes)
  const attack = card.attacks.find((candidate) => !payableAttacks.includes(candidate))
  if (!attack || energyTypes.length === 0) return null
  const parameters = {
    card: referToCards(card.id),
    missingTypes: { types: listMissingEnergyTypes(card.attacks, energyTypes) },
    deckTypes: { types: energyTypes },
  }
  if (payableAttacks.length > 0) return createFinding('unpayable_attack', { ...parameters, attack: attack.name })
  return createFinding(card.ability ? 'ability_only' : 'missing_energy', parameters)
}

function findEnergyHints(cards: Card[], energyTypes: EnergyType[], catalogue: Catalogue): DeckHints {
  const finalStages = listFinalStages(cards, catalogue)
  const hasAttacker = finalStages.some((card) => listPayableAttacks(card, energyTypes).length > 0)
  const hints: DeckHints = { warnings: [], notes: [] }
  for (const card of finalStages) {
    const hint = describeMissingEnergy(card, energyTypes)
    if (!hint) continue
    const missingTypes = listMissingEnergyTypes(card.attacks, energyTypes)
    const sources = missingTypes.flatMap(
      (type) => cards.find((source) => getEnergySupply(card, type, [source], catalogue) > 0) ?? [],
    )
    if (hasAttacker && sources.length === missingTypes.length) {
      const source = referToCopies([...new Set(sources)])
      hints.notes.push(createFinding('energy_from_effects', { ...hint.parameters, source }))
    } else {
      // Many decks play a Pokémon for its Ability alone.
      hints[hasAttacker && card.ability ? 'notes' : 'warnings'].push(hint)
    }
  }
  return hints
}

function describeOpeningHand(copies: Card[], catalogue: Catalogue): Finding | null {
  const basics = copies.filter(isBasicPokemon)
  const getFinalHp = (basic: Card) =>
    Math.max(...[basic, ...listEvolutions(basic, copies, catalogue)].map(({ hp }) => hp ?? 0))
  const [mainBasic] = [...basics].sort((left, right) => getFinalHp(right) - getFinalHp(left))
  if (!mainBasic) return null
  return createFinding('opening_odds', {
    basicCount: basics.length,
    loneRate: convertToPercentage(getLoneBasicProbability(basics.length)),
    card: referToCards(mainBasic.id),
    openingRate: convertToPercentage(getOpeningProbability(countCopiesOf(mainBasic, basics), basics.length)),
  })
}

function describeDifference({ archetype, sharedCardCount, missingCopies, extraCopies }: ListDifference): Finding {
  const parameters = { archetype: archetype.name, tier: archetype.tier, sharedCardCount }
  if (missingCopies.length === 0) return createFinding('nearest_list_same', parameters)
  const cards = { missing: referToCopies(missingCopies), extra: referToCopies(extraCopies) }
  return createFinding(extraCopies.length > 0 ? 'nearest_list' : 'nearest_list_subset', { ...parameters, ...cards })
}

/** Checks a list of any size against the rules of play. It simulates no game. */
export function findDeckHints(deck: DeckList, archetypes: readonly Archetype[], catalogue: Catalogue): DeckHints {
  const copies = listCopies(deck, catalogue)
  const cards = [...new Set(copies)]
  const energyHints = findEnergyHints(cards, deck.energyTypes, catalogue)
  const unusedFossils = listFinalStages(cards, catalogue).filter((card) => card.trainerKind === 'fossil')
  const unusedCandies = cards.some((card) => card.stage === 'stage2') ? [] : cards.filter(isRareCandy)
  const nearestList = findNearestList(deck, archetypes, catalogue)

  const warnings = [
    ...cards.map((card) => describeMissingStages(card, cards, catalogue)),
    ...energyHints.warnings,
    ...unusedFossils.map((card) => createFinding('missing_evolution', { card: referToCards(card.id) })),
    ...unusedCandies.map((card) => createFinding('missing_stage_2', { card: referToCards(card.id) })),
  ]
  const notes = [
    nearestList && describeDifference(nearestList),
    describeOpeningHand(copies, catalogue),
    ...energyHints.notes,
  ]
  return { warnings: warnings.flatMap((hint) => hint ?? []), notes: notes.flatMap((hint) => hint ?? []) }
}
