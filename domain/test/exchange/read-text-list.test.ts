import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { exceedsImportLimit, MAX_IMPORT_BYTES, readTextList } from '../../src/exchange/index.ts'
import { catalogue, createEntries } from '../support/catalogue.ts'

const readList = (text) => readTextList(text, catalogue)

test.each([
  '2 Poké Ball P-A 5',
  '2 P-A 005',
  '2:pa-005',
  '2 Poké Ball | PROMO-A-005',
  '2 Pokebal | P-A-005',
  '2x POKE BALL',
  'x2 pokeball',
  '- Poke Ball ×2',
  '1. **Poké Ball** (x2)',
  'Poké Ball (P-A-5) 2',
  '2\tPoké Ball\tP-A\t5',
  '"Poké Ball","P-A-005","2"',
  '\ufeff2\u00a0Poke\u0301 Ball\r\n',
  '5,P-A,Poké Ball,2',
  '2.0;Poké Ball;P-A;5.0;Item',
  '▪️ Poké Ball ✖️2 🔥',
  '２ 精靈球',
  '(2) Poké Ball',
  'P-A 5 (2)',
  '2 copies of Poké Ball',
  '2 Poké Ball (Promo-A)',
  '| 2 | Poké Ball | P-A | 5 |',
  '[["P-A-005", 2]]',
  'Poké Ball\nPoké Ball',
  '2 https://example.com/cards/promo-a/5/poke-ball/',
  'Pokemon TCG Pocket- P-A 005 Card\nPoke Ball ×2',
])('%j is two Poké Balls', (text) => {
  expect(readList(text)).toMatchObject({ cards: createEntries({ 'P-A-005': 2 }), unresolved: [], ignoredLines: [] })
})

test.each([
  ['2 x speed', { 'P-A-002': 2 }],
  ['2x X Speed', { 'P-A-002': 2 }],
  ['X Speed x2', { 'P-A-002': 2 }],
  ['Porygon2 A2 128', { 'A2-128': 1 }],
  ['2 Type: Null A3A 60', { 'A3a-060': 2 }],
  ['red, 2 red card', { 'A2b-071': 1, 'P-A-006': 2 }],
  ['Nidoran♀\n2 Nidoran ♂', { 'A1-166': 1, 'A1-169': 2 }],
  ['Nidoran F\n2 Nidoran (male)', { 'A1-166': 1, 'A1-169': 2 }],
  ['2 Cyrus A2 150 1 Sabrina A1 225', { 'A2-150': 2, 'A1-225': 1 }],
  ['Trainers: 2 Sabrina, 1 Cyrus', { 'A1-225': 2, 'A2-150': 1 }],
  ['2 Sabrina and 1 Cyrus', { 'A1-225': 2, 'A2-150': 1 }],
  ['2 Sabrina / 1 Cyrus', { 'A1-225': 2, 'A2-150': 1 }],
  ['2 Sabrina | 1 Cyrus', { 'A1-225': 2, 'A2-150': 1 }],
  ['2\nSabrina\n1\nCyrus', { 'A1-225': 2, 'A2-150': 1 }],
  ['Sabrina\nx2\nCyrus\nx1', { 'A1-225': 2, 'A2-150': 1 }],
  ['2. Sabrina\n2. Cyrus', { 'A1-225': 2, 'A2-150': 2 }],
  ['1. Sabrina\n2. Cyrus', { 'A1-225': 1, 'A2-150': 1 }],
])('%j separates counts from names', (text, expectedCounts) => {
  expect(readList(text).cards).toEqual(createEntries(expectedCounts))
})

test.each([
  '2 Pikachu ex (A1)',
  '2 Pikachu ex [A1] 096',
  'Pikachu ex (Genetic Apex) x2',
  '2 Pikachu ex - Genetic Apex #96',
])('%j selects the card of that expansion', (text) => {
  expect(readList(text).cards).toEqual(createEntries({ 'A1-096': 2 }))
})

test('a count between two cards is a remark', () => {
  expect(readList('Sabrina\n2\nCyrus').ignoredLines).toEqual(['2'])
})

test('comments are remarks', () => {
  expect(readList('# 1 Cyrus A2 150\n2 Sabrina // flexible')).toMatchObject({
    cards: createEntries({ 'A1-225': 2 }),
    ignoredLines: ['# 1 Cyrus A2 150', '// flexible'],
  })
})

test.each([
  ['Energy: Water, Fire', ['water', 'fire']],
  ['Énergie : Obscurité', ['darkness']],
  ['Electric and Steel energy', ['lightning', 'metal']],
  ['2 Sabrina, Energy: Fire, Grass', ['fire', 'grass']],
  ['Deck energy type(s): Fire', ['fire']],
  ['Energy: ⚡️💧', ['lightning', 'water']],
  ['**Energy:** [R] {F}', ['fire', 'fighting']],
  ['⚡ Energy: 💧', ['water']],
  ['Energy: Water 🔥🔥', ['water']],
  ['Verdict: 🔥', null],
  ['Energy: 10', null],
])('%j states the energy %j', (text, expectedTypes) => {
  expect(readList(text)).toMatchObject({ energyTypes: expectedTypes, invalidEnergyNames: [] })
})

test('a card after the energy on the same line is read', () => {
  expect(readList('Energy: Fire, 2 Sabrina').cards).toEqual(createEntries({ 'A1-225': 2 }))
})

test('Dragon is reported as invalid energy', () => {
  expect(readList('Energy: Fire, Dragon')).toMatchObject({ energyTypes: ['fire'], invalidEnergyNames: ['dragon'] })
})

test('section headers are neither cards nor remarks', () => {
  expect(readList('Pokémon: 10\nTrainers (10)\n[items]')).toMatchObject({ cards: [], unresolved: [], ignoredLines: [] })
})

test("a table's type column is not the deck's energy", () => {
  expect(readList('2,Greninja,A1,89,Water')).toMatchObject({ cards: createEntries({ 'A1-089': 2 }), energyTypes: null })
})

test('a count inside a remark is not replaced by 1', () => {
  expect(readList('maybe 2 of Sabrina A1 225').cards).toEqual([])
})

test('remarks are listed', () => {
  expect(readList('Went 5-1, what now?\n2 Sabrina').ignoredLines).toEqual(['Went 5-1, what now?'])
})

test('a name line sets the deck name', () => {
  expect(readList('Name: Sparks').name).toBe('Sparks')
})

test('a bare card name above 20 counted cards is the deck name', () => {
  const reading = readList(`Pikachu ex\n${'2 Sabrina\n'.repeat(10)}`)
  expect(reading).toMatchObject({ name: 'Pikachu ex', cards: createEntries({ 'A1-225': 20 }), ambiguous: [] })
})

test('a name that fits several cards is ambiguous', () => {
  expect(readList('2 eevee')).toMatchObject({
    cards: [],
    ambiguous: [{ text: 'Eevee', count: 2, candidates: expect.arrayContaining(['A1-206', 'A4-134']) }],
  })
})

test.each([
  ['2 Sabrina Z9 12', { reason: 'unknown_set', setCode: 'Z9' }],
  ['2 Sabrina GYM 20', { reason: 'unknown_set', setCode: 'GYM' }],
  ['2 Sabrina A1 999', { reason: 'unknown_number', setCode: 'A1' }],
  ['2 Sabrina A1 1', { reason: 'name_id_conflict', cardId: 'A1-001' }],
  ['2 A1 225 or A2 150', { reason: 'unknown_name' }],
  ['2,1,Sabrina,A1,225', { reason: 'unknown_name' }],
  ['2 Cyrus (Genetic Apex)', { reason: 'unknown_name' }],
  ['2 Sabrinna', { reason: 'unknown_name' }],
])('%j is unresolved, not guessed', (text, expectedCause) => {
  expect(readList(text)).toMatchObject({ cards: [], unresolved: [{ count: 2, ...expectedCause }] })
})

test('any printing is read by its id beside its name in any language', () => {
  const property = fc.property(fc.constantFrom(...catalogue.printings), ({ id, setCode, number }) => {
    const card = catalogue.findCard(id)
    for (const name of [card.name, ...Object.values(card.names)]) {
      expect(readList(`2 ${name} ${setCode} ${number}`).cards).toEqual([{ cardId: id, count: 2 }])
    }
  })
  fc.assert(property, { seed: 1, numRuns: 200 })
})

test('every English name is read as its card or offers it as a candidate', () => {
  const missedCards = catalogue.cards.filter((card) => {
    const { cards, ambiguous } = readList(`${card.name} x2`)
    return cards[0]?.cardId !== card.id && !ambiguous[0]?.candidates.includes(card.id)
  })
  expect(missedCards.map((card) => card.name)).toEqual([])
})

test('arbitrary text yields only catalogue cards with positive counts', () => {
  const token = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('0', '2', 'x', ' ', '\n', ',', 'A1 ', 'Red'))
  const property = fc.property(fc.array(token, { maxLength: 40 }), (tokens) =>
    readList(tokens.join('')).cards.every(({ cardId, count }) => catalogue.findPrinting(cardId) && count > 0),
  )
  fc.assert(property, { seed: 1, numRuns: 500 })
})

test('the size limit counts UTF-8 bytes', () => {
  expect(exceedsImportLimit('e'.repeat(MAX_IMPORT_BYTES))).toBe(false)
  expect(exceedsImportLimit('é'.repeat(MAX_IMPORT_BYTES / 2 + 1))).toBe(true)
})
