import type { Catalogue } from '@deck/domain/cards'
import {
  describeDeckProblem,
  findCardProblems,
  MAX_ENERGY_TYPES,
  suggestEnergyTypes,
  type DeckList,
} from '@deck/domain/decks'
import { hasInvalidEnergy, MAX_IMPORT_BYTES, readDeck, type DeckReading, type ReadFailure } from '@deck/domain/exchange'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { openTextFile } from './open-text-file.ts'
import { describeUnresolvedEntry } from './present-reading.ts'

const FAILURE_MESSAGES: Record<ReadFailure, string> = {
  too_large: `the file exceeds ${MAX_IMPORT_BYTES / 1024} KB`,
  malformed_code: 'the deck code is truncated or malformed',
  unsupported_version: 'the deck code has a version newer than v1',
  multiple_codes: 'the file contains more than one deck code',
  no_cards: 'the file contains no deck list, game code or v1: payload',
}

function hasDecodingError(text: string): boolean {
  return text.includes('\ufffd') || text.includes('\0')
}

/** Reads the text list, game code or `v1:` payload at `path`, or throws an Error with a one-line message. */
export function parseDeckFile(path: string, catalogue: Catalogue): DeckReading {
  const file = openTextFile(path)
  if (file.sizeBytes > MAX_IMPORT_BYTES) throw new Error(`${path}: ${FAILURE_MESSAGES.too_large}`)

  const text = file.readText()
  const { reading, failure } = readDeck(text, catalogue)
  const unreadTexts = reading ? [...reading.unresolved.map((entry) => entry.text), ...reading.ignoredLines] : [text]
  if (unreadTexts.some(hasDecodingError)) throw new Error(`${path}: the file is not UTF-8 text; save it as UTF-8`)
  if (!reading) throw new Error(`${path}: ${FAILURE_MESSAGES[failure]}`)
  return reading
}

function listReadingErrors(reading: DeckReading, catalogue: Catalogue): string[] {
  return [
    ...reading.unresolved.map((entry) => describeUnresolvedEntry(entry, catalogue)),
    ...reading.ambiguous.map(({ text, candidates }) => `"${text}" is ambiguous: add one of ${candidates.join(', ')}`),
    ...reading.invalidEnergyNames.map((name) => `"${name}" is not an energy type that a deck can use`),
    ...(hasInvalidEnergy(reading) ? [`1 to ${MAX_ENERGY_TYPES} different energy types required`] : []),
  ]
}

/**
 * Reads the legal deck in the file at `path`, or throws an Error whose one-line message names the first cause.
 * Energy that the file does not state is inferred from attack costs and reported on standard error.
 */
export function readDeckFile(path: string, catalogue: Catalogue = bundledCatalogue): DeckList {
  const reading = parseDeckFile(path, catalogue)
  const [error] = [
    ...listReadingErrors(reading, catalogue),
    ...findCardProblems(reading.cards, catalogue).map(describeDeckProblem),
  ]
  if (error) throw new Error(`${path}: ${error}`)
  const energyTypes = reading.energyTypes ?? suggestEnergyTypes(reading.cards, catalogue)
  if (!reading.energyTypes) console.error(`${path}: no energy stated, using ${energyTypes.join(', ')}`)
  return { cards: reading.cards, energyTypes }
}
