import { readFileSync, statSync } from 'node:fs'
import type { Catalogue } from '@deck/domain/cards'
import { describeDeckProblem, findDeckProblems, suggestEnergyTypes, type DeckList } from '@deck/domain/decks'
import { MAX_IMPORT_BYTES, readTextList, type DeckReading, type UnresolvedEntry } from '@deck/domain/exchange'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'

function readListText(path: string): string {
  const stats = statSync(path, { throwIfNoEntry: false })
  if (!stats || stats.isDirectory()) throw new Error(`${path}: no such file`)
  if (stats.size > MAX_IMPORT_BYTES) throw new Error(`${path}: the file exceeds ${MAX_IMPORT_BYTES / 1024} KB`)
  const text = readFileSync(path, 'utf8')
  if (text.includes('\0')) throw new Error(`${path}: the file is not UTF-8 text`)
  return text
}

function describeUnresolvedEntry(entry: UnresolvedEntry, catalogue: Catalogue): string {
  switch (entry.reason) {
    case 'unknown_name':
      return `No card is named "${entry.text}"`
    case 'unknown_set':
    case 'unknown_number':
      return `Unknown card "${entry.text}": update expansion ${entry.setCode}`
    case 'name_id_conflict':
      return `"${entry.text}" names two cards: ${entry.cardId} is ${catalogue.findCard(entry.cardId)?.name}`
  }
}

function listReadingErrors(reading: DeckReading, catalogue: Catalogue): string[] {
  return [
    ...reading.unresolved.map((entry) => describeUnresolvedEntry(entry, catalogue)),
    ...reading.ambiguous.map(({ text, candidates }) => `"${text}" is ambiguous: add one of ${candidates.join(', ')}`),
    ...reading.invalidEnergyNames.map((name) => `"${name}" is not an energy type that a deck can use`),
  ]
}

/**
 * Reads the legal deck in the file at `path`, or throws an Error whose one-line message names the first cause.
 * Energy that the file does not state is inferred from attack costs and reported on standard error.
 */
export function readDeckFile(path: string, catalogue: Catalogue = bundledCatalogue): DeckList {
  const reading = readTextList(readListText(path), catalogue)
  const energyTypes = reading.energyTypes ?? suggestEnergyTypes(reading.cards, catalogue)
  const deck = { cards: reading.cards, energyTypes }
  const [error] = [
    ...listReadingErrors(reading, catalogue),
    ...findDeckProblems(deck, catalogue).map(describeDeckProblem),
  ]
  if (error) throw new Error(`${path}: ${error}`)
  if (!reading.energyTypes) console.error(`${path}: no energy stated, using ${energyTypes.join(', ')}`)
  return deck
}
