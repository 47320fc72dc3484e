import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { createCardTable } from '../../src/engine/state/card-table.ts'
import { Phase } from '../../src/engine/state/flags.ts'
import { Game } from '../../src/engine/state/game.ts'
import { compileDeck } from '../../src/index.ts'
import { Evaluator } from '../../src/players/evaluation/evaluator.ts'
import { FEATURE_NAMES } from '../../src/players/evaluation/feature-names.ts'
import { compileWeights, computeLogit, setFeature, WEIGHT_SCALE } from '../../src/players/evaluation/network.ts'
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

/** Newly compiled decks share no cached outlook with earlier ones. */
function copyWithNewDecks(game, lists) {
  const copy = new Game(createCardTable(lists.map((list) => compileDeck(list, catalogue))))
  copy.copyFrom(game)
  return copy
}

test('an evaluation does not depend on the positions evaluated before it', () => {
  const weights = compileWeights(fittedWeights)
  const evaluateTurn = (evaluator, game) => evaluator.evaluateWithOwnHand(game, game.turnPlayer ^ 1)
  for (let index = 0; index + 1 < tournamentLists.length; index += 3) {
    const lists = tournamentLists.slice(index, index + 2)
    const decks = lists.map((list) => compileDeck(list, catalogue))
    const positions = []
    const values = []
    let reusedEvaluator
    playRandomGame(decks, index, (game) => {
      if (game.phase !== Phase.Main || game.questionOptions !== 0) return
      reusedEvaluator ??= new Evaluator(game.table, weights)
      values.push(evaluateTurn(reusedEvaluator, game))
      positions.push(copyWithNewDecks(game, lists))
    })
    const freshValues = positions.toReversed().map((game) => evaluateTurn(new Evaluator(game.table, weights), game))
    expect(freshValues.toReversed()).toEqual(values)
  }
})

function computeLogitDirectly({ biases, inputs, outputs }, values) {
  const sums = biases.map((bias, unit) =>
    FEATURE_NAMES.reduce((sum, name, index) => sum + inputs[name][unit] * values[index], bias),
  )
  return (sums.reduce((logit, sum, unit) => logit + Math.max(0, sum) * outputs[unit], 0) / WEIGHT_SCALE) | 0
}

test('the incremental network equals a direct computation', () => {
  const weights = compileWeights(fittedWeights)
  const length = FEATURE_NAMES.length
  const featureValues = fc.array(fc.integer({ min: -20, max: 60 }), { minLength: length, maxLength: length })
  fc.assert(
    fc.property(featureValues, (values) => {
      values.forEach((value, index) => setFeature(index, value))
      expect(computeLogit(weights)).toBe(computeLogitDirectly(fittedWeights, values))
    }),
    { seed: 1 },
  )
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
