import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import { getDeckKey, isSameDeckContent } from '../../src/decks/index.ts'
import {
  createImportLink,
  encodeAppCode,
  encodeGameCode,
  formatTextList,
  readDeck,
  suggestCards,
} from '../../src/exchange/index.ts'
import { catalogue } from '../support/catalogue.ts'
import { arbitraryDeck } from './deck-arbitraries.ts'

const getReading = (text) => readDeck(text, catalogue).reading
const assertProperty = (arbitrary, predicate, numRuns = 200) =>
  fc.assert(fc.property(arbitrary, predicate), { seed: 1, numRuns })

describe('round trips', () => {
  test('a v1 payload keeps the name, printings and energy', () => {
    assertProperty(arbitraryDeck, (deck) => expect(getReading(encodeAppCode(deck))).toMatchObject(deck))
  })

  test('a link keeps the name, printings and energy', () => {
    assertProperty(arbitraryDeck, (deck) =>
      expect(getReading(createImportLink(encodeAppCode(deck)))).toMatchObject(deck),
    )
  })

  test('a text list keeps the printings and energy', () => {
    assertProperty(arbitraryDeck, (deck) =>
      isSameDeckContent({ ...getReading(formatTextList(deck, catalogue)), name: deck.name }, deck),
    )
  })

  test('a game code keeps the playable cards and energy', () => {
    assertProperty(arbitraryDeck, (deck) =>
      expect(getDeckKey(getReading(encodeGameCode(deck, catalogue)), catalogue)).toBe(getDeckKey(deck, catalogue)),
    )
  })

  test('a game code of 20 cards has 88 characters', () => {
    assertProperty(arbitraryDeck, (deck) => expect(encodeGameCode(deck, catalogue)).toHaveLength(88))
  })
})

describe('fuzzing', () => {
  const byteEdits = fc.array(fc.tuple(fc.nat(), fc.nat(2), fc.uint8Array({ maxLength: 2 })), { maxLength: 4 })

  /** Splices random bytes into the content that `encodeDeck` returns in `encoding`. */
  function createCorruptedText(encodeDeck, encoding, prefix = '') {
    return fc.tuple(arbitraryDeck, byteEdits).map(([deck, edits]) => {
      const bytes = [...Buffer.from(encodeDeck(deck, catalogue).slice(prefix.length), encoding)]
      for (const [offset, deleteCount, newBytes] of edits) bytes.splice(offset % bytes.length, deleteCount, ...newBytes)
      return prefix + Buffer.from(bytes).toString(encoding)
    })
  }

  function expectConsistentResult(text) {
    const { reading, failure } = readDeck(text, catalogue)
    if (failure) return
    expect(reading.cards.filter(({ cardId, count }) => !catalogue.findPrinting(cardId) || !(count > 0))).toEqual([])
    const suggestedIds = reading.unresolved.flatMap((entry) => suggestCards(entry, catalogue).flat())
    expect(suggestedIds.filter((cardId) => !catalogue.findCard(cardId))).toEqual([])
  }

  test.each([
    ['corrupted game codes', createCorruptedText(encodeGameCode, 'base64')],
    ['corrupted v1 payloads', createCorruptedText(encodeAppCode, 'base64', 'v1:')],
    ['corrupted text lists', createCorruptedText(formatTextList, 'utf8')],
    ['v1 payloads of arbitrary JSON', fc.json().map((json) => `v1:${Buffer.from(json).toString('base64')}`)],
    ['arbitrary Base64 strings', fc.base64String({ maxLength: 120 })],
    ['arbitrary strings', fc.string({ unit: 'binary-ascii', maxLength: 120 })],
  ])('%s yield a failure or catalogue cards', (_description, arbitraryText) => {
    assertProperty(arbitraryText, expectConsistentResult, 500)
  })
})
