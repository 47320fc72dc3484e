import { findCardsByName, type Catalogue } from '../cards/index.ts'
import { parseCardReference, type CardReference } from './card-reference.ts'
import { isSectionHeader } from './clean-lines.ts'
import { parseEnergyClause, type EnergyClause } from './energy-clause.ts'
import { parseTableRow } from './table-row.ts'

/** No card reference is longer. The limit also bounds the cost of the patterns that parse one. */
const MAX_ITEM_LENGTH = 120
const MAX_TABLE_COLUMNS = 20
/** The last alternative separates `A2 150 2 Sabrina` in a list that has lost its line breaks. */
const ITEM_SEPARATORS = /[,;\t、]+| (?:[/+&|]|and) (?=[12]x? \p{L})|(?<=\d) (?=[12]x? \p{L}|Energy:)/u
/** Inside a line, `# 96` is a card number. */
const COMMENT = /(?:^#+ | # (?!\d)|(?:^| )\/\/).*/
const DECK_NAME_LINE = /^(?:deck ?name|name|deck|title) ?: ?(.*\p{L}.*)$/iu

export type ListItem =
  | { kind: 'card'; reference: CardReference }
  | { kind: 'energy'; clause: EnergyClause }
  | { kind: 'name' | 'remark'; text: string }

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

function parseLineContent(line: string, catalogue: Catalogue): ListItem[] {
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

export function parseLine(line: string, catalogue: Catalogue): ListItem[] {
  const items = parseLineContent(line.replace(COMMENT, ''), catalogue)
  const comment = COMMENT.exec(line)?.[0].trim()
  if (!comment || isSectionHeader(comment)) return items
  // A Markdown heading such as `## Energy: Fire` has the form of a comment.
  const clause = comment === line ? parseEnergyClause(comment) : null
  return [...items, clause ? { kind: 'energy', clause } : { kind: 'remark', text: comment }]
}
