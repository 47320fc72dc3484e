import { findCardsByName, getTextKey, listNameKeys, type Catalogue } from '../cards/index.ts'
import { DECK_SIZE } from '../decks/index.ts'
import type { CardReference } from './card-reference.ts'
import { splitIntoCleanLines } from './clean-lines.ts'
import { addCardsToReading, createEmptyReading, type DeckReading } from './deck-reading.ts'
import { parseLine, type ListItem } from './parse-line.ts'

const BARE_COUNT = /^x? ?([1-9]) ?x?$/i

function isNameOfPrinting(name: string, printingId: string, catalogue: Catalogue): boolean {
  const card = catalogue.findCard(printingId)
  if (!card) return false
  // A card may lack a translation that another card with the same English name has.
  const isTranslation = findCardsByName(name, catalogue).some((candidate) => candidate.name === card.name)
  return isTranslation || listNameKeys(card).includes(getTextKey(name))
}

/**
 * Joins counts that have their own lines, as in text copied from a web page, with their cards. They stay remarks
 * unless every count has a card on one side, and not on both.
 */
function mergeBareCounts(items: ListItem[]): ListItem[] {
  const counts = items.map((item) => (item.kind === 'remark' ? BARE_COUNT.exec(item.text)?.[1] : undefined))
  const isUncountedCard = (item: ListItem | undefined) => item?.kind === 'card' && item.reference.count === null
  const [cardOffset, otherOffset] = [1, -1].filter((offset) =>
    counts.every((count, index) => !count || isUncountedCard(items[index + offset])),
  )
  if (!cardOffset || otherOffset) return items

  return items.flatMap((item, index): ListItem[] => {
    if (counts[index]) return []
    const count = counts[index - cardOffset]
    return count && item.kind === 'card'
      ? [{ ...item, reference: { ...item.reference, count: Number(count) } }]
      : [item]
  })
}

/** Joins a bare id with the caption after it, which is how a copied table of card images arrives. */
function mergeCaptions(references: CardReference[], catalogue: Catalogue): CardReference[] {
  const merged: CardReference[] = []
  for (const reference of references) {
    const previous = merged.at(-1)
    const bareId = previous?.count === null && previous.name === '' ? previous.id : null
    const isCaption =
      bareId !== null &&
      reference.id === null &&
      (!catalogue.findCard(bareId.printingId) || isNameOfPrinting(reference.name, bareId.printingId, catalogue))
    if (isCaption) merged[merged.length - 1] = { ...reference, id: bareId }
    else merged.push(reference)
  }
  return merged
}

/** Returns whether a name that matches no card contains a number that may be the intended count. */
function hasUnreadCount({ count, name }: CardReference): boolean {
  return (count === null ? /\d/ : /^\d/).test(name)
}

function listCandidates({ name, setCode }: CardReference, catalogue: Catalogue) {
  const cards = findCardsByName(name, catalogue)
  if (!setCode) return cards
  return cards.filter(({ id }) => catalogue.listPrintings(id).some((printing) => printing.setCode === setCode))
}

function addReference(reading: DeckReading, reference: CardReference, catalogue: Catalogue): void {
  const { id, name } = reference
  const count = reference.count ?? 1
  const text = `${name} ${id?.text ?? reference.setCode ?? ''}`.trim()
  const candidates = listCandidates(reference, catalogue)
  const [firstCandidate] = candidates

  if (!id) {
    if (!firstCandidate) reading.unresolved.push({ text, count, reason: 'unknown_name' })
    else if (candidates.length === 1) addCardsToReading(reading, firstCandidate.id, count)
    else reading.ambiguous.push({ text: firstCandidate.name, count, candidates: candidates.map((card) => card.id) })
  } else if (!catalogue.findPrinting(id.printingId)) {
    const reason = catalogue.findExpansion(id.setCode) ? 'unknown_number' : 'unknown_set'
    reading.unresolved.push({ text, count, reason, setCode: id.setCode })
  } else if (firstCandidate && !isNameOfPrinting(name, id.printingId, catalogue)) {
    reading.unresolved.push({ text, count, reason: 'name_id_conflict', cardId: id.printingId, name })
  } else if (!firstCandidate && hasUnreadCount(reference)) {
    reading.unresolved.push({ text, count, reason: 'unknown_name' })
  } else {
    addCardsToReading(reading, id.printingId, count)
  }
}

/** Returns whether the list starts with a title such as `Pikachu ex`: a bare name above 20 counted cards. */
function startsWithTitle([first, ...others]: CardReference[]): boolean {
  if (!first || first.count !== null || first.id !== null || others.some(({ count }) => count === null)) return false
  return others.reduce((total, { count }) => total + (count ?? 0), 0) === DECK_SIZE
}

/** Reads a deck list as sites, tools and people write it. */
export function readTextList(text: string, catalogue: Catalogue): DeckReading {
  const items = mergeBareCounts(splitIntoCleanLines(text).flatMap((line) => parseLine(line, catalogue)))
  const energyClauses = items.flatMap((item) => (item.kind === 'energy' ? item.clause : []))
  const energyTypes = [...new Set(energyClauses.flatMap((clause) => clause.energyTypes))]
  const references = mergeCaptions(
    items.flatMap((item) => (item.kind === 'card' ? item.reference : [])),
    catalogue,
  )
  const title = startsWithTitle(references) ? references.shift() : undefined
  const names = items.flatMap((item) => (item.kind === 'name' ? item.text : []))

  const reading: DeckReading = {
    ...createEmptyReading('text_list'),
    name: names[0] ?? title?.name ?? null,
    energyTypes: energyTypes.length > 0 ? energyTypes : null,
    invalidEnergyNames: energyClauses.flatMap((clause) => clause.invalidNames),
    ignoredLines: items.flatMap((item) => (item.kind === 'remark' ? item.text : [])),
  }
  for (const reference of references) addReference(reading, reference, catalogue)
  return reading
}
