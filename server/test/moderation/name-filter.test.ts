import catalogue from '@deck/data/catalogue.json' with { type: 'json' }
import { expect, test } from '@jest/globals'
import { isDisplayNameAllowed } from '../../src/features/moderation/name-filter.ts'

test.each([
  'shit deck',
  'Sh1tDeck',
  'ｓｈｉｔ',
  's h i t',
  'sh\u200bit',
  'Maricón',
  'Du Arschloch',
  '死ねよ',
  'Admin',
  'Card Deck Analysis',
  'example.com',
  'chat.gg/abc',
])('%j is refused', (displayName) => {
  expect(isDisplayNameAllowed(displayName)).toBe(false)
})

test('ordinary names that contain a blocked fragment are allowed', () => {
  const names = [
    'Yamashita',
    'Yoshitaka',
    'Yoshito',
    'Fukuda',
    'Fukumoto',
    'Dickson',
    'Cassandra',
    'Scunthorpe',
    'Grass Master',
    'Deck Analyst',
    'Computer',
    'Badminton',
    'Torpedo',
    'Assassin',
    'Hancock',
    'Montenegro',
    'Essex',
    'Titan',
    'Nigel',
    'Mari Conti',
    'Harshit',
    'Mr. Mime',
    'José',
    'さとし',
    'ぱちんこ',
  ]
  expect(names.filter((name) => !isDisplayNameAllowed(name))).toEqual([])
})

test('a name can be followed by any number', () => {
  const names = Array.from({ length: 10_000 }, (_, number) => `Mika ${number}`)
  expect(names.filter((name) => !isDisplayNameAllowed(name))).toEqual([])
})

test('every card name is allowed', () => {
  const names = [...new Set(catalogue.cards.map((card) => card.name))]
  expect(names.filter((name) => !isDisplayNameAllowed(name))).toEqual([])
})
