import { analysisReportSchema } from '@deck/contract/analysis-report'
import { applyDeckEdit, describeFinding } from '@deck/domain/analyses'
import { ENERGY_TYPES } from '@deck/domain/cards'
import { countCopies, findDeckProblems } from '@deck/domain/decks'
import { afterAll, beforeAll, expect, test } from '@jest/globals'
import fc from 'fast-check'
import { createEnglishLocale, createSimulationEngine } from '../src/index.ts'
import { createGamePool } from '../src/pool/index.ts'
import { combineEdits } from '../src/swaps/edit-deck.ts'
import { catalogue, meta } from './support/fixtures.ts'
import { smallData, TINY_BUDGET } from './support/small-analysis.ts'

const DECK_COUNT = Number(process.env.RANDOM_DECK_COUNT ?? 10)

const cardIdArbitrary = fc.oneof(
  ...['pokemon', 'trainer'].map((type) =>
    fc.constantFrom(...catalogue.cards.filter((card) => card.type === type).map(({ id }) => id)),
  ),
)

/** A tier list with 0 to 20 random cards, with its own or random energy, and any or a few cards allowed. */
const requestArbitrary = fc
  .record({
    archetype: fc.constantFrom(...meta.archetypes),
    randomIds: fc.array(cardIdArbitrary, { maxLength: 20, size: 'max' }),
    energyTypes: fc.option(fc.subarray([...ENERGY_TYPES], { minLength: 1, maxLength: 3 }), { freq: 2 }),
    allowedCopies: fc.option(fc.dictionary(cardIdArbitrary, fc.integer({ min: 1, max: 2 })), {
      freq: 2,
      nil: undefined,
    }),
  })
  .map(({ archetype, randomIds, energyTypes, allowedCopies }) => {
    const slots = archetype.decklist.flatMap(({ cardId, count }) => Array(count).fill(cardId))
    const cards = slots.map((cardId, slot) => ({ cardId: randomIds[slot] ?? cardId, count: 1 }))
    return { deck: { cards, energyTypes: energyTypes ?? archetype.energyTypes }, allowedCopies }
  })
  .filter(({ deck }) => findDeckProblems(deck, catalogue).length === 0)

const pool = createGamePool({ threadCount: 1 })
const analyses = []

beforeAll(async () => {
  const engine = createSimulationEngine(pool, TINY_BUDGET)
  for (const request of fc.sample(requestArbitrary, { seed: 1, numRuns: DECK_COUNT, unbiased: true })) {
    analyses.push({ ...request, report: await engine.analyse({ ...smallData, ...request }) })
  }
}, 10_000 * DECK_COUNT)
afterAll(() => pool.close())

test('every report satisfies the schema', () => {
  for (const { report } of analyses) expect(analysisReportSchema.parse(report)).toEqual(report)
})

test('the edits of a report leave a legal deck, alone and together', () => {
  for (const { deck, report } of analyses) {
    for (const edit of [...report.recommendations, combineEdits(report.recommendations)]) {
      expect(findDeckProblems(applyDeckEdit(deck, edit, catalogue), catalogue)).toEqual([])
    }
  }
})

test('the edits of a report need only allowed copies', () => {
  for (const { deck, report, allowedCopies } of analyses.filter((analysis) => analysis.allowedCopies)) {
    const edit = combineEdits(report.recommendations)
    const { cards } = applyDeckEdit(deck, edit, catalogue)
    expect(edit.changes.filter(({ add }) => countCopies(cards, add, catalogue) > (allowedCopies[add] ?? 0))).toEqual([])
  }
})

test('every placeholder of a finding has a value', () => {
  const findings = analyses.flatMap(({ report }) => [
    report.basis.summary,
    ...report.synergies,
    ...report.weaknesses,
    ...report.recommendations.flatMap(({ reasons }) => reasons),
    ...report.matchups.map(({ summary }) => summary),
  ])
  const sentences = findings.map((finding) => describeFinding(finding, createEnglishLocale(catalogue)))
  expect(sentences.filter((sentence) => /{{|NaN|undefined|codes\./.test(sentence))).toEqual([])
})
