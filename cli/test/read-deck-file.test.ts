import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from '@jest/globals'
import { readDeckFile } from '../src/deck/read-deck-file.ts'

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
  ['20 cards required, found 2', '2 Bulbasaur A1 1'],
  ['"Eevee" is ambiguous', '2 Eevee'],
  ['update expansion Z9', '2 Pikachu Z9 1'],
  ['"dragon" is not an energy type', `${CARD_LINES}\nEnergy: Dragon`],
  ['exceeds 64 KB', 'a'.repeat(70_000)],
  ['not UTF-8', Buffer.from(CARD_LINES, 'utf16le')],
])('an unusable file fails with: %s', (expectedMessage, text) => {
  expect(() => readDeckFile(writeDeckFile(text))).toThrow(expectedMessage)
})

test('a missing file is named', () => {
  expect(() => readDeckFile(join(directory, 'missing.txt'))).toThrow('missing.txt: no such file')
})
