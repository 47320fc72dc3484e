import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import { createCatalogue } from '../src/cards/index.ts'
import { findTitleCards, getResultAgeDays, getTier, rankArchetypes, summarizeRecord, TIERS } from '../src/meta/index.ts'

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

describe('getTier', () => {
  test.each([
    { wins: 280, losses: 220, expected: 'S' },
    { wins: 279, losses: 221, expected: 'A' },
    { wins: 20, losses: 0, expected: 'A' },
    { wins: 250, losses: 250, expected: 'A' },
    { wins: 249, losses: 251, expected: 'B' },
  ])('$wins wins and $losses losses is tier $expected', ({ expected, ...record }) => {
    expect(getTier(record)).toBe(expected)
  })

  test('an additional win never lowers the tier', () => {
    const getTierIndex = (record) => TIERS.indexOf(getTier(record))
    const property = fc.property(
      recordArbitrary,
      (record) => getTierIndex({ ...record, wins: record.wins + 1 }) <= getTierIndex(record),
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
    { name: 'Hoopa ex Mega Absol ex', expected: cards },
    { name: 'Hoopa ex', expected: [cards[0]] },
    { name: 'Dark toolbox', expected: [] },
  ])('splits "$name"', ({ name, expected }) => {
    expect(findTitleCards({ name, keyCardIds: ['B4-103', 'B1-151', 'Z9-001'] }, catalogue)).toEqual(expected)
  })
})

test('getResultAgeDays counts whole days since the last event', () => {
  expect(getResultAgeDays({ lastResultDate: '2026-11-26' }, new Date('2027-01-08T19:00:00Z'))).toBe(43)
})
