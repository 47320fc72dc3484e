import type { Catalogue } from '../cards/index.ts'
import { readAppCode } from './app-code.ts'
import { removeInvisibleCharacters, splitIntoCleanLines } from './clean-lines.ts'
import { countStatedCards, exceedsImportLimit, type DeckReading } from './deck-reading.ts'
import { readGameCode } from './game-code.ts'
import { readTextList } from './read-text-list.ts'

export type ReadFailure = 'too_large' | 'malformed_code' | 'unsupported_version' | 'multiple_codes' | 'no_cards'

export type ReadResult = { reading: DeckReading; failure?: undefined } | { reading?: undefined; failure: ReadFailure }

/** A run of Base64 that is longer than any word, with an optional version prefix. */
const EMBEDDED_CODE = /(?:v\d+:)?[\w+/-]{40,}={0,2}/gi
const CODE_LIKE_TEXT = /^(?:v(?<version>\d+):|[\w+/-]{40,}={0,2}$)/i
const PERCENT_ENCODED_CODE_CHARACTER = /%(?:2B|2F|3A|3D)/gi

function readCode(code: string, catalogue: Catalogue): DeckReading | null {
  return readAppCode(code, catalogue) ?? readGameCode(code, catalogue)
}

/** Mail wraps a code over several lines, and a query string turns its plus signs into spaces. */
function readWholeTextAsCode(text: string, catalogue: Catalogue): DeckReading | null {
  const removeWhitespace = (code: string) => code.replace(/\s/g, '')
  return readCode(removeWhitespace(text), catalogue) ?? readCode(removeWhitespace(text.replaceAll(' ', '+')), catalogue)
}

/** Reads the codes inside a message or a link. */
function findEmbeddedCodes(text: string, catalogue: Catalogue) {
  return [...new Set(text.match(EMBEDDED_CODE))].flatMap((code) => {
    const reading = readCode(code, catalogue)
    return reading ? [{ code, reading }] : []
  })
}

function listLinesAroundCode(text: string, code: string): string[] {
  return splitIntoCleanLines(text.replace(/\S+/g, (word) => (word.includes(code) ? '' : word)))
}

function classifyUnreadableText(text: string): ReadFailure {
  const match = CODE_LIKE_TEXT.exec(text)
  if (!match) return 'no_cards'
  return Number(match.groups?.version) > 1 ? 'unsupported_version' : 'malformed_code'
}

/** Reads a `v1:` payload, a game code, a link or message that contains one of them, or a text list. */
export function readDeck(input: string, catalogue: Catalogue): ReadResult {
  if (exceedsImportLimit(input)) return { failure: 'too_large' }
  const text = removeInvisibleCharacters(input).replace(PERCENT_ENCODED_CODE_CHARACTER, decodeURIComponent).trim()

  const codeReading = readWholeTextAsCode(text, catalogue)
  if (codeReading) return { reading: codeReading }

  const [embedded, ...otherCodes] = findEmbeddedCodes(text, catalogue)
  if (otherCodes.length > 0) return { failure: 'multiple_codes' }
  if (embedded) return { reading: { ...embedded.reading, ignoredLines: listLinesAroundCode(text, embedded.code) } }

  const reading = readTextList(text, catalogue)
  return countStatedCards(reading) > 0 ? { reading } : { failure: classifyUnreadableText(text) }
}
