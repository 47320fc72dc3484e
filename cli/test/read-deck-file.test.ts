import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { encodeAppCode, encodeGameCode } from '@deck/domain/exchange'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { afterAll, expect, test } from '@jest/globals'
import { presentReading } from '../src/deck/present-reading.ts'
import { parseDeckFile, readDeckFile } from '../src/deck/read-deck-file.ts'

const CARD_LINES = Array.from({ length: 10 }, (_, index) => `2 A1 ${index + 1}`).join('\n')
const directory = mkdtempSync(join(tmpdir(), 'deck-files-'))
afterAll(() => rmSync(directory, { recursive: true }))

function writeDeckFile(text) {
  const path = join(directory, 'deck.txt')
  writeFileSync(path, text)
  return path
}

test('a legal list is read with its energy', () => {
  const deck = readDeckFile(writeDeckFile(`${CARD_LINES}\nEnergy: Fire`))
  expect(deck).toEqual({ cards: expect.arrayContaining([{ cardId: 'A1-010', count: 2 }]), energyTypes: ['fire'] })
})

test.each([
  ['a game code', (deck) => encodeGameCode(deck, bundledCatalogue)],
  ['a v1 payload', (deck) => encodeAppCode({ ...deck, name: 'Grass' })],
  ['UTF-16 text', () => Buffer.from(`\ufeff${CARD_LINES}\nEnergy: Fire`, 'utf16le')],
])('%s gives the same deck as the list', (_description, encodeDeck) => {
  const expectedDeck = readDeckFile(writeDeckFile(`${CARD_LINES}\nEnergy: Fire`))
  expect(readDeckFile(writeDeckFile(encodeDeck(expectedDeck)))).toEqual(expectedDeck)
})

test.each([
  [CARD_LINES, []],
  ['3 Eevee', ['not-20-cards', 'more-than-2-of-a-name']],
  ['2 Sabrina\nEnergy: Dragon', ['bad-energy', 'not-20-cards', 'no-basic-pokemon']],
])('deck read lists the problems of %j', (text, expectedProblems) => {
  const reading = parseDeckFile(writeDeckFile(text), bundledCatalogue)
  expect(presentReading(reading, bundledCatalogue).problems).toEqual(expectedProblems)
})

test.each([
  ['20 cards required, found 2', '2 Bulbasaur A1 1'],
  ['"Eevee" is ambiguous', '2 Eevee'],
  ['update expansion Z9', '2 Pikachu Z9 1'],
  ['"dragon" is not an energy type', `${CARD_LINES}\nEnergy: Dragon`],
  ['exceeds 64 KB', 'a'.repeat(70_000)],
  ['not UTF-8', Buffer.from('2 Poké Ball', 'latin1')],
  ['the file is empty', '\n'],
  ['contains no deck list', 'Hello'],
  ['20 cards required, found 1000000000', `v1:${btoa('{"cards":[["A1-001",1000000000]]}')}`],
  ['truncated or malformed', 'v1:eyJuYW1l'],
])('an unusable file fails with: %s', (expectedMessage, text) => {
  expect(() => readDeckFile(writeDeckFile(text))).toThrow(expectedMessage)
})

test('a missing file is named', () => {
  expect(() => readDeckFile(join(directory, 'missing.txt'))).toThrow('missing.txt: no such file')
})

test('a directory is refused', () => {
  expect(() => readDeckFile(directory)).toThrow('expected a file, found a directory')
})
