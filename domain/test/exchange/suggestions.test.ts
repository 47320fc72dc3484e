import { expect, test } from '@jest/globals'
import { createCandidateSelector, readTextList, suggestCards } from '../../src/exchange/index.ts'
import { catalogue, createEntries } from '../support/catalogue.ts'

function listSuggestedNames(text) {
  const [entry] = readTextList(text, catalogue).unresolved
  return suggestCards(entry, catalogue).map(([cardId]) => catalogue.findCard(cardId).name)
}

function selectFirstAmbiguousCard(text, referenceLists = []) {
  const reading = readTextList(text, catalogue)
  return createCandidateSelector(reading, referenceLists, catalogue)(reading.ambiguous[0].candidates)
}

test.each([
  ['2 Giovani', 'Giovanni'],
  ['2 Charzard ex', 'Charizard ex'],
  ['2 Blitzel', 'Blitzle'],
  ['2 Super Bonbn', 'Rare Candy'],
  ['2 prof research', "Professor's Research"],
  ['2 Prof. Oak', "Professor's Research"],
  ['2 PCL', 'Pokémon Center Lady'],
])('%j suggests %s first', (text, expectedName) => {
  expect(listSuggestedNames(text)[0]).toBe(expectedName)
})

test('a name that contradicts its number suggests both cards', () => {
  expect(listSuggestedNames('2 Sabrina A1 1')).toEqual(['Sabrina', 'Bulbasaur'])
})

test('a card of an unknown set has no suggestion', () => {
  expect(listSuggestedNames('2 Sabrina Z9 1')).toEqual([])
})

test('the card of the most similar reference list is preselected', () => {
  const referenceLists = [createEntries({ 'B3-079': 2 }), createEntries({ 'A2-091': 2, 'B3-081': 2 })]
  expect(selectFirstAmbiguousCard('2 Riolu\n2 Mega Lucario ex', referenceLists)).toBe('A2-091')
})

test('without a reference list, the card from the expansion of the other Pokémon is preselected', () => {
  expect(selectFirstAmbiguousCard('2 Sandshrew\n2 Sandslash A1 138')).toBe('A1-137')
})
