import { expect, test } from '@jest/globals'
import { getDayPeriod } from '../src/features/home/day-period.ts'

test.each([
  [2, 'evening'],
  [5, 'morning'],
  [12, 'afternoon'],
  [18, 'evening'],
])('hour %d is in the %s', (hour, expected) => {
  expect(getDayPeriod(hour)).toBe(expected)
})
