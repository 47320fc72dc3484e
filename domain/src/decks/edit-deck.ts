import { ENERGY_TYPES, STAGES, TRAINER_KINDS, type Card, type Catalogue, type EnergyType } from '../cards/index.ts'
import { countCards, type DeckEntry } from './deck-list.ts'
import { DECK_SIZE, MAX_COPIES_PER_NAME } from './deck-rules.ts'

export type AddCardRefusal = 'deck_full' | 'copy_limit'

/** Replaces one copy. Both fields are card ids. */
export interface CardSwap {
  remove: string
  add: string
}

function isSameCard(leftId: string, rightId: string, catalogue: Catalogue): boolean {
  const card = catalogue.findCard(leftId)
  return card ? card === catalogue.findCard(rightId) : leftId === rightId
}

/** Counts the copies of a playable card over all of its printings. */
export function countCopies(entries: readonly DeckEntry[], cardId: string, catalogue: Catalogue): number {
  return countCards(entries.filter((entry) => isSameCard(entry.cardId, cardId, catalogue)))
}

/** Returns the rule that one more copy of `cardId` would break, or null. */
export function findAddCardRefusal(
  entries: readonly DeckEntry[],
  cardId: string,
  catalogue: Catalogue,
): AddCardRefusal | null {
  const name = catalogue.findCard(cardId)?.name
  const sameNameEntries = entries.filter((entry) => catalogue.findCard(entry.cardId)?.name === name)
  if (countCards(sameNameEntries) >= MAX_COPIES_PER_NAME) return 'copy_limit'
  return countCards(entries) >= DECK_SIZE ? 'deck_full' : null
}

/** Prefers the entry of that exact printing to one of another printing of the card. */
function findEntry(entries: readonly DeckEntry[], cardId: string, catalogue: Catalogue): DeckEntry | undefined {
  const sameCardEntries = entries.filter((entry) => isSameCard(entry.cardId, cardId, catalogue))
  return sameCardEntries.find((entry) => entry.cardId === cardId) ?? sameCardEntries[0]
}

export function addCopies(
  entries: readonly DeckEntry[],
  cardId: string,
  count: number,
  catalogue: Catalogue,
): DeckEntry[] {
  const target = findEntry(entries, cardId, catalogue)
  if (!target) return [...entries, { cardId, count }]
  return entries.map((entry) => (entry === target ? { ...entry, count: entry.count + count } : entry))
}

export function addCopy(entries: readonly DeckEntry[], cardId: string, catalogue: Catalogue): DeckEntry[] {
  return addCopies(entries, cardId, 1, catalogue)
}

export function removeCopy(entries: readonly DeckEntry[], cardId: string, catalogue: Catalogue): DeckEntry[] {
  const target = findEntry(entries, cardId, catalogue)
  return entries
    .map((entry) => (entry === target ? { ...entry, count: entry.count - 1 } : entry))
    .filter((entry) => entry.count > 0)
}

/** Applies all of `swaps`, or returns null if a card to remove is absent or a card to add would break a rule. */
export function applyCardSwaps(
  entries: readonly DeckEntry[],
  swaps: readonly CardSwap[],
  catalogue: Catalogue,
): DeckEntry[] | null {
  let result = [...entries]
  for (const { remove } of swaps) {
    if (countCopies(result, remove, catalogue) === 0) return null
    result = removeCopy(result, remove, catalogue)
  }
  for (const { add } of swaps) {
    if (!catalogue.findCard(add) || findAddCardRefusal(result, add, catalogue)) return null
    result = addCopy(result, add, catalogue)
  }
  return result
}

/** Adds or removes `toggledType`. The result is in the game's order. */
export function toggleEnergyType(energyTypes: readonly EnergyType[], toggledType: EnergyType): EnergyType[] {
  if (energyTypes.includes(toggledType)) return energyTypes.filter((type) => type !== toggledType)
  return ENERGY_TYPES.filter((type) => type === toggledType || energyTypes.includes(type))
}

/** Mega ex, ex, other Pokémon from the highest stage down, Trainers by kind, and last unknown cards. */
const DISPLAY_GROUPS = ['mega', 'ex', ...[...STAGES].reverse(), ...TRAINER_KINDS, 'unknown']

function getDisplayGroup(card: Card | undefined): string {
  if (card?.isMega) return 'mega'
  if (card?.isEx) return 'ex'
  return card?.trainerKind ?? card?.stage ?? 'unknown'
}

/** Sorts `entries` so that the cards that characterise the deck come first. */
export function sortEntriesForDisplay(entries: readonly DeckEntry[], catalogue: Catalogue): DeckEntry[] {
  const getGroupIndex = (entry: DeckEntry) => DISPLAY_GROUPS.indexOf(getDisplayGroup(catalogue.findCard(entry.cardId)))
  return [...entries].sort((left, right) => getGroupIndex(left) - getGroupIndex(right))
}
