import { applyDeckEdit, listFindingCardIds } from '@deck/domain/analyses'
import { createCatalogue } from '@deck/domain/cards'
import { getDeckKey } from '@deck/domain/decks'
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals'
import { createSimulationEngine } from '../src/index.ts'
import { createGamePool } from '../src/pool/index.ts'
import {
  BLASTOISE,
  catalogue,
  charizardDeck,
  CHARMELEON,
  meta,
  PROFESSORS_RESEARCH,
  REPEL,
  starterDeck,
  strandedDeck,
} from './support/fixtures.ts'

const SMALL_BUDGET = {
  calibrationGameCount: 900,
  fieldGameCount: 400,
  minGamesPerOpponent: 6,
  raceRounds: [
    { candidateCount: 4, totalGameCount: 20 },
    { candidateCount: 2, totalGameCount: 60 },
  ],
  totalGameCount: 1200,
  directionGameCount: 60,
  minConfirmationGameCount: 200,
  tradeOff: { candidateCount: 2, selectionGameCount: 40, matchupGameCount: 60, fieldGameCount: 100 },
}

const pool = createGamePool({ threadCount: 1 })
const engine = createSimulationEngine(pool, SMALL_BUDGET)
afterAll(() => pool.close())

const analyseDeck = (deck, options = {}) => engine.analyse({ deck, catalogue, meta, ...options })
const listChanges = (report) => report.recommendations.flatMap(({ changes }) => changes)
const decks = {
  tier: charizardDeck,
  stranded: strandedDeck,
  wrongEnergy: { ...charizardDeck, energyTypes: ['water'] },
}
const reports = {}

beforeAll(async () => {
  for (const [name, deck] of Object.entries(decks)) reports[name] = await analyseDeck(deck)
})

describe('a tier list', () => {
  test('has a set-up curve that agrees with its finding of a slow set-up', () => {
    const { setup, weaknesses } = reports.tier
    const { turn, frequency } = weaknesses.find(({ code }) => code === 'slow_setup').parameters
    // Each of the two percentages is rounded.
    expect(Math.abs(setup.readyByTurn[turn - 1] + frequency - 100)).toBeLessThanOrEqual(1)
  })

  test('wins between 38 and 62%', () => {
    expect(Math.abs(reports.tier.winRate - 50)).toBeLessThan(12)
  })

  test('has a matchup for every archetype, in rank order', () => {
    expect(reports.tier.matchups.map(({ archetypeId }) => archetypeId)).toEqual(meta.archetypes.map(({ id }) => id))
  })

  test('has the Energy from an Ability among its synergies', () => {
    const accelerations = reports.tier.synergies.filter(({ code }) => code === 'synergy_energy')
    expect(accelerations.flatMap(listFindingCardIds)).toContain(CHARMELEON)
  })

  test('gets the same report in any card order and printing', async () => {
    const cards = charizardDeck.cards
      .map(({ cardId, count }) => ({ cardId: catalogue.listPrintings(cardId).at(-1).id, count }))
      .reverse()
    expect(await analyseDeck({ ...charizardDeck, cards })).toEqual(reports.tier)
  })
})

describe('a deck with the wrong energy', () => {
  test('is Bronze and wins at most 25%', () => {
    expect(reports.wrongEnergy.grade).toBe('Bronze')
    expect(reports.wrongEnergy.winRate).toBeLessThanOrEqual(25)
  })

  test('is first told to change its energy', () => {
    expect(reports.wrongEnergy.recommendations[0]).toMatchObject({ kind: 'improvement', energyTypes: ['fire'] })
  })
})

describe('a deck with an Evolution that lacks its earlier stages', () => {
  test('has that card as its first weakness', () => {
    expect(reports.stranded.weaknesses[0]).toMatchObject({
      code: 'missing_stage',
      parameters: { card: { cardIds: [BLASTOISE] } },
    })
  })

  test('is first told to remove that card', () => {
    const [{ kind, changes }] = reports.stranded.recommendations
    expect([kind, changes[0].remove]).toEqual(['improvement', BLASTOISE])
  })

  test('is not told to undo the swap after applying it', async () => {
    const repairedDeck = applyDeckEdit(strandedDeck, reports.stranded.recommendations[0], catalogue)
    const { recommendations } = await analyseDeck(repairedDeck)
    const suggestedKeys = recommendations.map((edit) =>
      getDeckKey(applyDeckEdit(repairedDeck, edit, catalogue), catalogue),
    )
    expect(suggestedKeys).not.toContain(getDeckKey(strandedDeck, catalogue))
  })
})

test('only allowed cards are suggested', async () => {
  const report = await analyseDeck(strandedDeck, { allowedCopies: { [PROFESSORS_RESEARCH]: 1 } })
  expect(listChanges(report)).toEqual([{ remove: BLASTOISE, add: PROFESSORS_RESEARCH }])
})

test('progress rises to 1 and ends at the game count of the report', async () => {
  const updates = []
  const { gameCount } = await analyseDeck(starterDeck, { onProgress: (progress) => updates.push(progress) })
  const fractions = updates.map(({ fraction }) => fraction)
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right))
  expect(updates.at(-1)).toEqual({ stage: 'confirming', fraction: 1, gameCount })
})

test('an illegal deck is rejected with the rule that it breaks', async () => {
  await expect(analyseDeck({ ...starterDeck, cards: starterDeck.cards.slice(1) })).rejects.toThrow('20 cards required')
})

test('an aborted analysis rejects', async () => {
  await expect(analyseDeck(starterDeck, { signal: AbortSignal.abort() })).rejects.toMatchObject({ name: 'AbortError' })
})

test('a card without a script is named as not simulated', async () => {
  const effect = { script: null, parameters: {}, description: null }
  const cards = catalogue.cards.map((card) => (card.id === REPEL ? { ...card, effect } : card))
  const report = await analyseDeck(charizardDeck, {
    catalogue: createCatalogue({ ...catalogue, cards, version: 'edited' }),
  })
  expect(report.unsimulatedCardIds).toEqual([REPEL])
})
