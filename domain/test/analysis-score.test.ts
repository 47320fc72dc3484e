import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { getGrade, getScore } from '../src/analyses/index.ts'

test.each([
  [25, 'Bronze'],
  [35, 'Silver'],
  [45, 'Gold'],
  [51, 'Platinum'],
  [55, 'Diamond'],
])('a win rate of %d%% is graded %s', (winRate, expectedGrade) => {
  expect(getGrade(getScore(winRate))).toBe(expectedGrade)
})

test('the score spans 0 to 100', () => {
  expect([getScore(0), getScore(100)]).toEqual([0, 100])
})

test('a higher win rate never has a lower score', () => {
  const winRate = fc.double({ min: 0, max: 100, noNaN: true })
  const isMonotonic = (left, right) => getScore(Math.min(left, right)) <= getScore(Math.max(left, right))
  fc.assert(fc.property(winRate, winRate, isMonotonic), { seed: 1 })
})
