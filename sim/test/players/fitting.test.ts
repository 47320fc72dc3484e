import { expect, test } from '@jest/globals'
import { RandomSource } from '../../src/engine/random.ts'
import { createEmptyWeights, fitWeights } from '../../src/fitting/index.ts'
import { PositionBuffer } from '../../src/fitting/position-buffer.ts'
import { Trainer } from '../../src/fitting/trainer.ts'
import { compileDeck } from '../../src/index.ts'
import { FEATURE_NAMES } from '../../src/players/evaluation/feature-names.ts'
import { compileWeights, computeLogit, setFeature, WEIGHT_SCALE } from '../../src/players/evaluation/network.ts'
import { catalogue, tournamentLists } from '../support/catalogue.ts'

function predictScore(weights, featureName, value) {
  FEATURE_NAMES.forEach((name, index) => setFeature(index, name === featureName ? value : 0))
  return 1 / (1 + Math.exp(-computeLogit(compileWeights(weights)) / WEIGHT_SCALE))
}

function createPosition(activeHp, target) {
  return { features: Int16Array.from(FEATURE_NAMES, (name) => (name === 'own.activeHp' ? activeHp : 0)), target }
}

function fitBriefly(seed) {
  const deckGroups = [tournamentLists.slice(0, 4).map((list) => compileDeck(list, catalogue))]
  return [...fitWeights({ deckGroups, initialWeights: createEmptyWeights(), roundCount: 2, gamesPerRound: 4, seed })]
}

test('the exported network reproduces the targets that the trainer learned', () => {
  const buffer = new PositionBuffer(1)
  buffer.addPair(createPosition(50, 0.2), createPosition(150, 0.9))
  const trainer = new Trainer(createEmptyWeights(), new RandomSource())
  trainer.prepare(buffer)
  trainer.train(buffer, 150_000, 0.01)

  expect(predictScore(trainer.exportWeights(), 'own.activeHp', 50)).toBeCloseTo(0.2, 1)
  expect(predictScore(trainer.exportWeights(), 'own.activeHp', 150)).toBeCloseTo(0.9, 1)
})

test('the trainer follows the order within pairs against the trend across them', () => {
  const buffer = new PositionBuffer(3)
  buffer.addPair(createPosition(50, 0.4), createPosition(150, 0.6))
  buffer.addPair(createPosition(50, 0.6), createPosition(50, 0.6))
  buffer.addPair(createPosition(150, 0.4), createPosition(150, 0.4))
  const trainer = new Trainer(createEmptyWeights(), new RandomSource())
  trainer.prepare(buffer)
  trainer.train(buffer, 150_000, 0.01)
  const weights = trainer.exportWeights()

  expect(predictScore(weights, 'own.activeHp', 150)).toBeGreaterThan(predictScore(weights, 'own.activeHp', 50))
})

test('a fit depends only on its seed', () => {
  const rounds = fitBriefly(1)
  expect(fitBriefly(1)).toEqual(rounds)
  expect(fitBriefly(2)).not.toEqual(rounds)
})
