import { describe, expect, test } from '@jest/globals'
import { encodeAppCode, encodeGameCode, hasInvalidEnergy, readDeck } from '../../src/exchange/index.ts'
import { catalogue, createEntries } from '../support/catalogue.ts'

const readText = (text) => readDeck(text, catalogue)
const encodeHex = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex').toString('base64')
const encodePayload = (payload) => `v1:${Buffer.from(JSON.stringify(payload)).toString('base64')}`

describe('game code', () => {
  test('Trainers, Pokémon and ascending energy are written as counted groups', () => {
    const deck = { cards: createEntries({ 'A1-001': 2, 'P-A-007': 1 }), energyTypes: ['lightning', 'fire'] }
    expect(encodeGameCode(deck, catalogue)).toBe(encodeHex('01 9896a8 02 00000a 00000a 02 02 04'))
  })

  test('a deck with an unknown card has no code', () => {
    expect(encodeGameCode({ cards: createEntries({ 'Z9-001': 2 }), energyTypes: ['fire'] }, catalogue)).toBeNull()
  })

  test('an unknown card number is unresolved', () => {
    const { reading } = readText(encodeHex('00 02 0f4236 0f4236 01 02'))
    expect(reading.unresolved).toEqual([{ text: '999990', count: 2, reason: 'unknown_card' }])
  })

  test.each(['00', '01 0a', '02 06 06', '04 01 02 03 04'])('the energy group %s is invalid', (energyGroup) => {
    expect(hasInvalidEnergy(readText(encodeHex(`00 01 00000a ${energyGroup}`)).reading)).toBe(true)
  })

  test.each([
    ['a missing byte', '00 01 00000a 01'],
    ['an extra byte', '00 01 00000a 01 02 00'],
    ['a Pokémon in the Trainer group', '01 00000a 00 01 02'],
  ])('a code with %s is not read', (_description, hex) => {
    expect(readText(encodeHex(hex)).reading).toBeUndefined()
  })
})

describe('v1 payload', () => {
  test('it is Base64 of JSON with the name, cards and energy', () => {
    const deck = { name: '炎', cards: createEntries({ 'A1-036': 2 }), energyTypes: ['fire'] }
    expect(encodeAppCode(deck)).toBe(encodePayload({ name: '炎', cards: [['A1-036', 2]], energy: ['fire'] }))
  })

  test('energy is optional', () => {
    const { reading } = readText(encodePayload({ name: 'Old', cards: [['A1-036', 2]] }))
    expect(reading).toMatchObject({ name: 'Old', cards: createEntries({ 'A1-036': 2 }), energyTypes: null })
  })

  test('an unknown card id names its expansion', () => {
    const { reading } = readText(encodePayload({ name: 'New', cards: [['F7-043', 2]] }))
    expect(reading.unresolved).toEqual([{ text: 'F7-043', count: 2, reason: 'unknown_set', setCode: 'F7' }])
  })

  test.each([0, -1, 1.5, '2'])('a count of %j is malformed', (count) => {
    expect(readText(encodePayload({ name: 'Bad', cards: [['A1-036', count]] })).failure).toBe('malformed_code')
  })
})

describe('format detection', () => {
  const cards = createEntries({ 'B1a-024': 10, 'B1a-026': 10 })
  // This code contains both `+` and `/`.
  const code = encodeGameCode({ cards, energyTypes: ['lightning'] }, catalogue)

  test.each([
    ['surrounded by invisible characters', `\ufeff ${code}\u200b\r\n`],
    ['wrapped over two lines', `${code.slice(0, 76)}\n${code.slice(76)}`],
    ['with spaces for plus signs', code.replaceAll('+', ' ')],
    ['in a chat message', `try this: \`${code}\``],
    ['percent-encoded in a link', `carddeckanalysis://import?deck=${encodeURIComponent(code)}`],
  ])('a code is read %s', (_description, text) => {
    expect(readText(text).reading).toMatchObject({ format: 'game_code', cards })
  })

  test('the text around a code is listed as ignored', () => {
    expect(readText(`2 Sabrina\n${code}`).reading.ignoredLines).toEqual(['2 Sabrina'])
  })

  test.each([
    ['no_cards', 'https://example.com/deck'],
    ['malformed_code', code.slice(0, 60)],
    ['unsupported_version', 'v2:e30='],
    ['multiple_codes', `${code}\n${encodeGameCode({ cards, energyTypes: ['fire'] }, catalogue)}`],
    ['too_large', '2 Sabrina\n'.repeat(7000)],
  ])('%s is reported', (expectedFailure, text) => {
    expect(readText(text)).toEqual({ failure: expectedFailure })
  })
})
