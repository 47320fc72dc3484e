import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { bundledMeta } from '@deck/server/bundled/meta'
import { expect, test } from '@jest/globals'
import { formatPrediction, parsePairs } from '../src/deck/prediction-lines.ts'

const { decklist } = bundledMeta.archetypes[0]
const cards = decklist.map(({ cardId, count }) => [cardId, count])
const createLine = (b) => JSON.stringify({ a: { cards, energy: ['psychic'] }, b })
const VALID_LINE = createLine({ cards, energy: null })

test('a line becomes a pair of lists, and blank lines are skipped', () => {
  expect(parsePairs(`${VALID_LINE}\n\n`, bundledCatalogue)).toEqual([
    { a: { cards: decklist, energyTypes: ['psychic'] }, b: { cards: decklist, energyTypes: null } },
  ])
})

test.each([
  ['invalid JSON', '{"a":', /^Line 2: /],
  ['a short list', createLine({ cards: cards.slice(1) }), /^Line 2: .*20 cards required/],
  ['an unknown card', createLine({ cards: [['Z9-001', 20]] }), /^Line 2: .*Unknown card Z9-001/],
  ['an unknown energy type', createLine({ cards, energy: ['dragon'] }), /^Line 2: .*b\.energy/s],
])('%s is reported with its line number', (_title, line, expectedMessage) => {
  expect(() => parsePairs(`${VALID_LINE}\n${line}`, bundledCatalogue)).toThrow(expectedMessage)
})

test('a prediction is printed in percent', () => {
  expect(formatPrediction({ value: 0.5432149, range: [0.5, 0.6] })).toBe('{"winRate":54.321,"range":[50,60]}')
})
