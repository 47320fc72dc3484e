import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import { createCatalogue } from '../src/cards/index.ts'
import {
  assignTiers,
  findTitleCards,
  getResultAgeDays,
  rankArchetypes,
  summarizeRecord,
  TIERS,
} from '../src/meta/index.ts'

const PROPERTY_OPTIONS = { seed: 1 }
const recordArbitrary = fc.record({ wins: fc.nat(3000), losses: fc.nat(3000) })

describe('summarizeRecord', () => {
  test('excludes ties', () => {
    expect(summarizeRecord({ wins: 60, losses: 40, ties: 900 })).toMatchObject({ winRate: 60, matchCount: 100 })
  })

  test('returns the Wilson score interval', () => {
    expect(summarizeRecord({ wins: 8, losses: 2 }).range).toEqual([49, 94.3])
  })

  test('returns the full range for an empty record', () => {
    expect(summarizeRecord({ wins: 0, losses: 0 })).toEqual({ winRate: 50, range: [0, 100], matchCount: 0 })
  })

  test('the range contains the win rate and stays within 0 to 100', () => {
    const property = fc.property(recordArbitrary, (record) => {
      const { winRate, range } = summarizeRecord(record)
      return 0 <= range[0] && range[0] <= winRate && winRate <= range[1] && range[1] <= 100
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('assignTiers', () => {
  const createArchetypes = (records) => records.map((record, index) => ({ id: String(index), name: 'Deck', ...record }))

  test('puts the top eighth in S and the bottom third in B', () => {
    const records = Array.from({ length: 12 }, (_, index) => ({ wins: 500 + index, losses: 500 }))
    expect(
      assignTiers(createArchetypes(records))
        .map(({ tier }) => tier)
        .join(''),
    ).toBe('SSAAAAAABBBB')
  })

  test('ranks 53% over 1,000 matches above 20 wins in a row', () => {
    const [first] = assignTiers(
      createArchetypes([
        { wins: 20, losses: 0 },
        { wins: 530, losses: 470 },
      ]),
    )
    expect(first.wins).toBe(530)
  })

  test('leaves no tier empty with three or more archetypes', () => {
    const property = fc.property(
      fc.array(recordArbitrary, { minLength: 3, maxLength: 30 }),
      (records) => new Set(assignTiers(createArchetypes(records)).map(({ tier }) => tier)).size === TIERS.length,
    )
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('rankArchetypes', () => {
  const largeSample = { id: 'large', tier: 'A', wins: 530, losses: 470 }

  test('ranks a large sample above a small sample with a higher win rate', () => {
    const smallSample = { id: 'small', tier: 'A', wins: 8, losses: 2 }
    expect(rankArchetypes([smallSample, largeSample])).toEqual([largeSample, smallSample])
  })

  test('ranks by the stored tier before the record', () => {
    const pinned = { id: 'pinned', tier: 'S', wins: 1, losses: 9 }
    expect(rankArchetypes([largeSample, pinned])).toEqual([pinned, largeSample])
  })
})

describe('findTitleCards', () => {
  const cards = [
    { id: 'B4-103', name: 'Hoopa ex' },
    { id: 'B1-151', name: 'Mega Absol ex' },
  ]
  const catalogue = createCatalogue({ version: '', expansions: [], printings: [], cards })

  test.each([
    { name: 'Hoopa ex / Mega Absol ex', expected: cards },
    { name: 'Hoopa ex', expected: [cards[0]] },
    { name: 'Dark toolbox', expected: [] },
  ])('splits "$name"', ({ name, expected }) => {
    expect(findTitleCards({ name, keyCardIds: ['B4-103', 'B1-151', 'Z9-001'] }, catalogue)).toEqual(expected)
  })
})

test('getResultAgeDays counts whole days since the last event', () => {
  expect(getResultAgeDays({ lastResultDate: '2026-11-26' }, new Date('2027-01-08T19:00:00Z'))).toBe(43)
})
