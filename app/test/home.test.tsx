import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { getDayPeriod } from '../src/features/home/day-period.ts'
import { renderApp } from './support/render-app.tsx'
import { createSignedInStorage, TEST_PROFILE } from './support/test-account.ts'

test.each([
  [2, 'evening'],
  [5, 'morning'],
  [12, 'afternoon'],
  [18, 'evening'],
])('hour %d is in the %s', (hour, expected) => {
  expect(getDayPeriod(hour)).toBe(expected)
})

test('the header shows the display name from the server', async () => {
  await renderApp({
    services: createSignedInStorage(),
    replies: { 'GET /me': { ...TEST_PROFILE, displayName: 'Mika' } },
  })
  expect(await screen.findByRole('heading', { name: 'Mika' })).toBeTruthy()
})
