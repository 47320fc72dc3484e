import { expect, test } from '@jest/globals'
import { Phase } from '../../src/engine/state/flags.ts'
import { compileDeck } from '../../src/index.ts'
import { Evaluator } from '../../src/players/evaluation/evaluator.ts'
import { FEATURE_NAMES } from '../../src/players/evaluation/feature-names.ts'
import { compileWeights } from '../../src/players/evaluation/network.ts'
import fittedWeights from '../../src/players/evaluation/weights.json' with { type: 'json' }
import { getCardProfile, Role } from '../../src/players/profiles/card-profile.ts'
import { catalogue, findCard, tournamentLists } from '../support/catalogue.ts'
import { playRandomGame } from '../support/random-games.ts'

function getProfile(card) {
  const cards = [
    { cardId: card.id, count: 1 },
    { cardId: 'A1-189', count: 19 },
  ]
  return getCardProfile(compileDeck({ cards, energyTypes: ['water'] }, catalogue).cards[0])
}

test('the fitted weights cover exactly the current features', () => {
  expect(Object.keys(fittedWeights.inputs)).toEqual(FEATURE_NAMES)
})

test('an evaluation does not depend on the positions evaluated before it', () => {
  const weights = compileWeights(fittedWeights)
  const decks = tournamentLists.map((list) => compileDeck(list, catalogue))
  for (let index = 0; index + 1 < decks.length; index += 3) {
    let reusedEvaluator
    playRandomGame([decks[index], decks[index + 1]], index, (game) => {
      if (game.phase !== Phase.Main || game.questionOptions !== 0) return
      reusedEvaluator ??= new Evaluator(game.table, weights)
      const [reused, fresh] = [reusedEvaluator, new Evaluator(game.table, weights)].map((evaluator) =>
        evaluator.evaluateWithOwnHand(game, game.turnPlayer ^ 1),
      )
      expect(reused).toBe(fresh)
    })
  }
})

test('the profile of every card has integer amounts', () => {
  const hasFraction = (fields) =>
    Object.values(fields).some((value) => typeof value === 'number' && !Number.isInteger(value))
  const invalidCards = catalogue.cards.filter((card) => {
    const { attacks, support } = getProfile(card)
    return [...attacks, support ?? {}].some(hasFraction)
  })
  expect(invalidCards.map(({ id }) => id)).toEqual([])
})

test.each([
  ['Rare Candy', 'Evolution'],
  ['Misty', 'Charge'],
  ['Cyrus', 'Gust'],
  ['Sabrina', 'Repel'],
  ['X Speed', 'RetreatAid'],
  ['Giovanni', 'Boost'],
  ['Greninja A1-089', 'Damage'],
  ['Red Card', 'Disruption'],
])('%s has the role %s', (reference, roleName) => {
  expect(getProfile(findCard(reference)).role).toBe(Role[roleName])
})

test('an attack with coins is estimated by its mean and deviation', () => {
  expect(getProfile(findCard('Exeggutor ex A1-023')).attacks).toMatchObject([{ damage: 60, deviation: 20 }])
})

test('a bonus for extra Energy counts as a second, dearer attack', () => {
  expect(getProfile(findCard('Entei ex A4a-010')).attacks).toMatchObject([
    { energyCount: 2, damage: 60 },
    { energyCount: 4, damage: 120 },
  ])
})
