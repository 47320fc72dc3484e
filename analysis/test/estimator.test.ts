import evidence from '@deck/data/evidence.json' with { type: 'json' }
import { getArchetypeDeck } from '@deck/domain/meta'
import { expect, jest, test } from '@jest/globals'
import fc from 'fast-check'
import { toWinRate } from '../src/estimator/edge.ts'
import { createEstimator, prepareBlend } from '../src/estimator/index.ts'
import { createField } from '../src/field.ts'
import {
  BLASTOISE,
  catalogue,
  charizardArchetype,
  charizardDeck,
  meta,
  PROFESSORS_RESEARCH,
  REPEL,
  starterDeck,
  swapCards,
  X_SPEED,
} from './support/fixtures.ts'
import { createOutcomes } from './support/synthetic-results.ts'

const play = jest.fn()
const field = createField({ catalogue, meta })
// The earlier formats would only make the tests slower.
const currentEvidence = { ...evidence, earlier: [] }
const estimator = createEstimator(await prepareBlend({ catalogue, evidence: currentEvidence, play }), field, catalogue)
const variantDeck = swapCards(charizardDeck, [REPEL, X_SPEED])
const wrongEnergyDeck = { ...charizardDeck, energyTypes: ['water'] }

/** `deck` wins the fraction `winRate` of its games against every opponent. */
function createGames(deck, winRate) {
  return {
    deck,
    opponents: field.map((opponent) => ({ ...opponent, outcomes: createOutcomes(winRate, 200), records: [] })),
  }
}

const estimateDeck = (deck, winRate) => estimator.estimateDeck(createGames(deck, winRate))
const getWidth = ({ range: [low, high] }) => high - low
const findCalibration = (archetype) =>
  evidence.calibration.find(({ wins, losses }) => wins === archetype.wins && losses === archetype.losses)

function estimateTierList(archetype) {
  return (
    100 * estimateDeck(getArchetypeDeck(archetype), toWinRate(findCalibration(archetype).simulatedEdge)).winRate.value
  )
}

test('the bundled evidence needs no calibration games', () => {
  expect(play).not.toHaveBeenCalled()
})

test('every tier list is rated between 38 and 62%', () => {
  const winRates = meta.archetypes.map(estimateTierList)
  expect(Math.min(...winRates)).toBeGreaterThan(38)
  expect(Math.max(...winRates)).toBeLessThan(62)
})

test('a tier list with 1,500 matches is rated within 3 points of its record', () => {
  const archetypes = meta.archetypes.filter(({ matchCount }) => matchCount >= 1500)
  const errors = archetypes.map((archetype) => Math.abs(estimateTierList(archetype) - archetype.winRate))
  expect(Math.max(...errors)).toBeLessThan(3)
})

test.each([0.3, 0.7])('a record overrules a simulator that rates the list at %d', async (simulatedRate) => {
  const calibration = evidence.calibration.map((entry) =>
    entry === findCalibration(charizardArchetype) ? { ...entry, simulatedEdge: 4 * simulatedRate - 2 } : entry,
  )
  const blend = await prepareBlend({ catalogue, evidence: { ...currentEvidence, calibration }, play })
  const { winRate } = createEstimator(blend, field, catalogue).estimateDeck(createGames(charizardDeck, simulatedRate))
  expect(Math.abs(100 * winRate.value - charizardArchetype.winRate)).toBeLessThan(4)
})

test('a tier list wins half of its matches against itself', () => {
  const mirrorIndex = field.findIndex(({ archetype }) => archetype === charizardArchetype)
  expect(estimateDeck(charizardDeck, 0.7).matchups[mirrorIndex].value).toBe(0.5)
})

test('the simulated edge of an untested list is shrunk', () => {
  expect(estimateDeck(starterDeck, 0.7).winRate.value).toBeLessThan(0.6)
})

test('a list that wins a fifth of its simulated games is rated at 25% or less', () => {
  expect(estimateDeck(starterDeck, 0.2).winRate.value).toBeLessThanOrEqual(0.25)
})

test('a tier list with the wrong energy is rated at 25% or less, even if it wins 30% of its games', () => {
  expect(estimateDeck(wrongEnergyDeck, 0.3).winRate.value).toBeLessThanOrEqual(0.25)
})

test('a tier list with the wrong energy does not cite its record', () => {
  expect(estimateDeck(wrongEnergyDeck, 0.1).evidence).toBeNull()
})

test('a tier list with the energy of only its support Pokémon does not cite its record', () => {
  const archetype = meta.archetypes.find(({ name }) => name === 'Mega Altaria ex / Greninja')
  expect(estimateDeck({ ...getArchetypeDeck(archetype), energyTypes: ['water'] }, 0.2).evidence).toBeNull()
})

test('a variant names the archetype that its estimate rests on', () => {
  expect(estimateDeck(variantDeck, 0.5).evidence).toMatchObject({ archetype: charizardArchetype, sharedCardCount: 19 })
})

test('an untested list has a wider range than a tier list', () => {
  expect(getWidth(estimateDeck(starterDeck, 0.5).winRate)).toBeGreaterThan(
    getWidth(estimateDeck(charizardDeck, 0.5).winRate),
  )
})

test('more simulated wins never lower the estimate', () => {
  const decks = fc.constantFrom(charizardDeck, variantDeck, starterDeck, wrongEnergyDeck)
  const isMonotonic = (deck, percentage) =>
    estimateDeck(deck, percentage / 100).winRate.value <= estimateDeck(deck, (percentage + 1) / 100).winRate.value
  fc.assert(fc.property(decks, fc.nat(99), isMonotonic), { seed: 1, numRuns: 40 })
})

test('a gain is the difference of the two win rates', () => {
  const [before, after] = [createGames(charizardDeck, 0.5), createGames(variantDeck, 0.55)]
  const difference = estimator.estimateDeck(after).winRate.value - estimator.estimateDeck(before).winRate.value
  expect(estimator.estimateGain(before, after).value).toBeCloseTo(difference, 10)
})

test('reversing an edit negates its gain', () => {
  const [before, after] = [createGames(charizardDeck, 0.5), createGames(variantDeck, 0.55)]
  expect(estimator.estimateGain(after, before).value).toBe(-estimator.estimateGain(before, after).value)
})

test('replacing a staple with a dead card is predicted to lose in every tier list', () => {
  const gains = meta.archetypes.map(getArchetypeDeck).flatMap((deck) => {
    const edited = swapCards(deck, [PROFESSORS_RESEARCH, BLASTOISE])
    return edited ? estimator.predictGain(deck, edited) : []
  })
  expect(Math.max(...gains)).toBeLessThan(-0.01)
})
