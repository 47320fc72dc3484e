import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  findDisplayNameProblem,
  formatFriendId,
  isValidFriendId,
  normalizeDigits,
  normalizeDisplayName,
} from '../src/accounts/index.ts'

test.each([
  '0012-3456-7890-1234',
  ' 0012 3456 7890 1234\n',
  '0012–3456–7890–1234',
  '００１２ー３４５６ー７８９０ー１２３４',
  '\u202A0012345678901234\u202C',
])('the friend ID %j keeps its leading zeros', (text) => {
  expect(normalizeDigits(text)).toBe('0012345678901234')
})

test.each(['001234567890123', '00123456789012345', '001234567890123x', ''])('%j is not a friend ID', (text) => {
  expect(isValidFriendId(text)).toBe(false)
})

test('every friend ID survives formatting and normalizing', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{16}$/), (friendId) => {
      expect(normalizeDigits(formatFriendId(friendId))).toBe(friendId)
    }),
    { seed: 1 },
  )
})

test.each([
  ['Jo', null],
  ['サトシ', null],
  ['🔥'.repeat(24), null],
  [' J ', 'display_name_length'],
  ['J'.repeat(25), 'display_name_length'],
  ['\u200B\u200B', 'display_name_characters'],
  ['Jo\u202E', 'display_name_characters'],
])('the display name %j has the problem %s', (text, expectedProblem) => {
  expect(findDisplayNameProblem(normalizeDisplayName(text))).toBe(expectedProblem)
})
