import { findCardsByName, getTextKey, listNameKeys, type Catalogue } from '../cards/index.ts'
import { DECK_SIZE } from '../decks/index.ts'
import { parseCardReference, type CardReference } from './card-reference.ts'
import { isSectionHeader, splitIntoCleanLines } from './clean-lines.ts'
import { addCardsToReading, createEmptyReading, type DeckReading } from './deck-reading.ts'
import { parseEnergyClause, type EnergyClause } from './energy-clause.ts'
import { parseTableRow } from './table-row.ts'

/** No card reference is longer. The limit also bounds the cost of the patterns that parse one. */
const MAX_ITEM_LENGTH = 120
const MAX_TABLE_COLUMNS = 20
/** The second alternative separates `A2 150 2 Sabrina` in a list that has lost its line breaks. */
const ITEM_SEPARATORS = /[,;\t、]+|(?<=\d) (?=[12]x? \p{L}|Energy:)/u
const DECK_NAME_LINE = /^(?:deck ?name|name|deck|title) ?: ?(.*\p{L}.*)$/iu

type ListItem =
  | { kind: 'card'; reference: CardReference }
  | { kind: 'energy'; clause: EnergyClause }
  | { kind: 'name' | 'remark'; text: string }

function isNameOfPrinting(name: string, printingId: string, catalogue: Catalogue): boolean {
  const card = catalogue.findCard(printingId)
  if (!card) return false
  // A card may lack a translation that another card with the same English name has.
  const isTranslation = findCardsByName(name, catalogue).some((candidate) => candidate.name === card.name)
  return isTranslation || listNameKeys(card).includes(getTextKey(name))
}

function parseItem(text: string, catalogue: Catalogue): ListItem[] {
  if (text.length > MAX_ITEM_LENGTH) return [{ kind: 'remark', text }]
  if (text === '' || isSectionHeader(text)) return []
  const clause = parseEnergyClause(text)
  if (clause) return [{ kind: 'energy', clause }]
  const reference = parseCardReference(text, catalogue)
  const { id, count, name } = reference
  const isCard = id !== null || (count !== null && name !== '') || findCardsByName(name, catalogue).length > 0
  return [isCard && count !== 0 ? { kind: 'card', reference } : { kind: 'remark', text }]
}

/** Returns whether one card accounts for all of the item's text, as in a spreadsheet row with several cells. */
function isSingleCard(item: ListItem, catalogue: Catalogue): boolean {
  if (item.kind !== 'card') return false
  return item.reference.name === '' || findCardsByName(item.reference.name, catalogue).length > 0
}

function parseCells(cells: string[], catalogue: Catalogue): ListItem[] {
  const wholeLineItems = parseItem(cells.join(' '), catalogue)
  const [wholeLineItem] = wholeLineItems
  if (!wholeLineItem || cells.length === 1 || isSingleCard(wholeLineItem, catalogue)) return wholeLineItems

  const row = cells.length <= MAX_TABLE_COLUMNS ? parseTableRow(cells, catalogue) : null
  const items = (row ? [row.text, ...row.otherCells] : cells).flatMap((cell) => parseItem(cell, catalogue))
  // A table's type column states the type of a Pokémon, which need not be the deck's energy.
  if (row) return items.filter((item) => item.kind !== 'energy')
  const isEnergyLine = wholeLineItem.kind === 'energy' && !items.some((item) => item.kind === 'card')
  return isEnergyLine ? wholeLineItems : items
}

/** Removes the `Trainers:` of `Trainers: 2 Sabrina, 1 Cyrus`. */
function removeSectionLabel(line: string): string {
  const colonIndex = line.indexOf(':')
  if (colonIndex < 0 || !isSectionHeader(line.slice(0, colonIndex))) return line
  return isSectionHeader(line) ? '' : line.slice(colonIndex + 1)
}

function parseLine(line: string, catalogue: Catalogue): ListItem[] {
  const deckName = DECK_NAME_LINE.exec(line)?.[1]
  if (deckName && !/^\d/.test(deckName)) return [{ kind: 'name', text: deckName }]

  const cells = removeSectionLabel(line).replaceAll('"', '').split(ITEM_SEPARATORS)
  const items = parseCells(
    cells.map((cell) => cell.trim()),
    catalogue,
  )
  const isRemark = items.length > 0 && items.every((item) => item.kind === 'remark')
  return isRemark ? [{ kind: 'remark', text: line }] : items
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

function addReference(reading: DeckReading, reference: CardReference, catalogue: Catalogue): void {
  const { id, name } = reference
  const count = reference.count ?? 1
  const text = `${name} ${id?.text ?? ''}`.trim()
  const candidates = findCardsByName(name, catalogue)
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
  const items = splitIntoCleanLines(text).flatMap((line) => parseLine(line, catalogue))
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
