import { createCatalogue } from '@deck/domain/cards'
import { expect, test } from '@jest/globals'
import fingerprints from '../src/cards/fingerprints.json' with { type: 'json' }
import {
  createEffectMatcher,
  createTemplateParser,
  isValidParameter,
  resolveEffect,
  SCRIPTS,
} from '../src/cards/index.ts'
import { compileCard } from '../src/engine/compile/compile-card.ts'
import { compileDeck, isCardSimulated, playGames } from '../src/index.ts'
import { catalogue, findCard } from './support/catalogue.ts'

const CARD_NAMES = ['Mew', 'Mew ex', 'Mewtwo']
const parseTemplate = createTemplateParser(CARD_NAMES)
const parseAttack = (text) => parseTemplate({ kind: 'attack', text })

function createMatcher(text, scriptName) {
  const matchEffect = createEffectMatcher(CARD_NAMES, { [parseAttack(text).fingerprint]: scriptName })
  return (otherText) => matchEffect({ kind: 'attack', text: otherText })
}

test('a template yields the numbers, types and names of a text in order', () => {
  const { values } = parseAttack('Give 30 to 1 of your Stage 2 [G] cards, [R] or [W] to Mew ex, Mew, or Mewtwo.')
  expect(values).toEqual([30, 'grass', ['fire', 'water'], ['Mew ex', 'Mew', 'Mewtwo']])
})

test('a text that differs only in values and typography gets the same script', () => {
  const match = createMatcher("Discard 2 [R] Energy, that's all.", 'discardOwnTypedEnergy')
  expect(match(' Discard a [M]  Energy, that’s all.')).toMatchObject({
    script: 'discardOwnTypedEnergy',
    parameters: { count: 1, energyType: 'metal' },
  })
})

test.each(['Lose 2 [R] Energy twice.', 'Lose 2 [N] Energy.', 'Lose 500 [R] Energy.'])('"%s" gets no script', (text) => {
  expect(createMatcher('Lose 2 [R] Energy.', 'discardOwnTypedEnergy')(text).script).toBeNull()
})

test('the fingerprints cover every example of every script', () => {
  const expected = [...SCRIPTS].flatMap(([name, { examples }]) => examples.map(() => name))
  expect(Object.values(fingerprints).sort()).toEqual(expected.sort())
})

test('every script compiles with the most unusual parameters that are valid', () => {
  const candidates = ['dragon', 'colorless', ['dragon'], ['colorless'], 990, 10]
  const failures = [...SCRIPTS].flatMap(([script, { kind, parameters: names }]) => {
    const parameters = Object.fromEntries(
      names.map((name) => [name, candidates.find((value) => isValidParameter(String(name), value))]),
    )
    try {
      const effect = resolveEffect({ script, parameters }, kind)
      compileCard(findCard('Snorlax A1-211'), null, { main: effect, attacks: [effect] })
      return effect ? [] : [script]
    } catch (error) {
      return [`${script}: ${error.message}`]
    }
  })
  expect(failures).toEqual([])
})

test.each([
  ['no script', { script: null, parameters: {} }],
  ['an unknown script', { script: 'constructor', parameters: {} }],
  ['a script of another kind', { script: 'healSelf', parameters: { amount: 20 } }],
  ['a missing parameter', { script: 'healOne', parameters: {} }],
  ['a parameter of the wrong type', { script: 'healOne', parameters: { amount: 'lots' } }],
])('a card with %s is not simulated', (_fault, effect) => {
  expect(isCardSimulated({ ...findCard('Potion'), effect })).toBe(false)
})

test('a deck names its unsimulated cards and still plays', () => {
  const potion = { ...findCard('Potion'), effect: { script: null, parameters: {} } }
  const editedCatalogue = createCatalogue({ ...catalogue, cards: [potion, findCard('Squirtle A1-053')] })
  const deck = compileDeck(
    {
      cards: [
        { cardId: potion.id, count: 10 },
        { cardId: 'A1-053', count: 10 },
      ],
      energyTypes: ['water'],
    },
    editedCatalogue,
  )
  expect(deck.unsimulatedCardIds).toEqual([potion.id])
  expect(
    playGames({ decks: [deck, deck], players: ['standard', 'random'], seed: 1, gameCount: 4 }).wins,
  ).toBeGreaterThan(0)
})

test('values that share a parameter name must be equal', () => {
  const match = createMatcher('Lose 2 cards or fail without 2.', 'discardCardsOrFail')
  expect([match('Lose 3 cards or fail without 3.').script, match('Lose 3 cards or fail without 2.').script]).toEqual([
    'discardCardsOrFail',
    null,
  ])
})

test('a matched text is worded with its own values', () => {
  expect(createMatcher('Mend 10.', 'healSelf')('Mend 70.').description).toBe('This Pokémon heals 70 HP.')
})

test('every card of the catalogue is simulated', () => {
  expect(catalogue.cards.filter((card) => !isCardSimulated(card))).toEqual([])
})
