import { createGamePool } from '@deck/analysis/pool'
import { metaSchema } from '@deck/contract/meta'
import { afterAll, expect, test } from '@jest/globals'
import { importExpansions } from '../../src/adapters/catalogue/expansion-import.ts'
import { bundledMeta } from '../../src/bundled/meta.ts'
import { loadAnalysisData } from '../../src/features/analyses/analysis-data.ts'
import { createFeedJobs } from '../../src/features/tournaments/jobs.ts'
import { refreshMeta } from '../../src/features/tournaments/refresh-meta.ts'
import { createExpansionSource, createPrinting } from '../content/expansion-fixtures.ts'
import { ARCHETYPES, createEvent, findBundledArchetype, MATCH_COUNT } from './events.ts'
import { useFeed } from './use-feed.ts'

const [lucario, magnezone, , lopunny] = ARCHETYPES
const unreleasedDeck = {
  energyTypes: ['lightning'],
  decklist: [
    'Z1-001',
    'Z1-002',
    'A1-223',
    'A1-225',
    'A2-147',
    'A2-150',
    'P-A-001',
    'P-A-002',
    'P-A-005',
    'P-A-007',
  ].map((cardId) => ({ cardId, count: 2 })),
}

const feed = useFeed()
const pool = createGamePool({ threadCount: 1 })
afterAll(() => pool.close())

/** Plays two games of each series. */
const gamePool = {
  playSeries: (request) =>
    pool.playSeries({ ...request, series: request.series.map((series) => ({ ...series, gameCount: 2 })) }),
}

function refreshWith(...events) {
  feed.limitless.events.push(...events)
  return refreshMeta({ ...feed.deps, gamePool })
}

const getMeta = async () => metaSchema.parse((await feed.sendRequest('GET', '/meta')).body)
const findArchetype = async ({ id }) => (await getMeta()).archetypes.find((archetype) => archetype.id === id)

test('the scheduled job publishes the results with their dates', async () => {
  feed.limitless.events = [createEvent({ date: '2027-01-02T18:00:00.000Z' }), createEvent()]
  await createFeedJobs(feed.deps, gamePool)[0].run()
  expect(await getMeta()).toMatchObject({ firstResultDate: '2027-01-02', lastResultDate: '2027-01-05', eventCount: 2 })
  expect(await findArchetype(lucario)).toMatchObject({
    tier: 'S',
    share: 25,
    wins: 108,
    losses: 12,
    strategy: lucario.strategy,
  })
})

test('analyses use the new results with no restart', async () => {
  await loadAnalysisData(feed.deps)
  await refreshWith(createEvent())
  const { evidence, meta } = await loadAnalysisData(feed.deps)
  expect(evidence.current.matches).toHaveLength(MATCH_COUNT)
  expect(meta.eventCount).toBe(1)
})

test('a run without a new event publishes nothing', async () => {
  await refreshWith(createEvent())
  expect((await refreshWith()).outcome).toBe('unchanged')
})

test.each([
  ['an empty feed', []],
  ['results that are older than the bundled ones', [createEvent({ date: '2026-11-01T18:00:00.000Z' })]],
])('the tier list stays after %s', async (_, events) => {
  await refreshWith(...events)
  expect((await getMeta()).version).toBe(bundledMeta.version)
})

test('a pinned tier and an edited strategy survive the merging of two archetypes', async () => {
  const similarArchetype = findBundledArchetype('Miraidon ex / Zeraora')
  const edits = { tier: 'B', strategy: 'Edited.' }
  await feed.db.updateTable('archetypes').set(edits).where('id', '=', similarArchetype.id).execute()
  await refreshWith(createEvent({ decks: [magnezone, similarArchetype, lucario, lopunny] }))
  expect(await findArchetype(similarArchetype)).toMatchObject({ ...edits, share: 50 })
  expect(await findArchetype(magnezone)).toBeUndefined()
})

test('a deleted archetype does not return under a new id', async () => {
  await feed.db.deleteFrom('archetypes').where('id', '=', lucario.id).execute()
  await refreshWith(createEvent())
  expect((await getMeta()).archetypes.filter(({ name }) => name.includes('Lucario'))).toEqual([])
})

test('an event with unknown cards is reported and does not make old results look fresh', async () => {
  const { warnings } = await refreshWith(createEvent({ decks: [unreleasedDeck, lucario] }))
  expect(warnings).toEqual([expect.stringContaining('expansion Z1')])
  expect((await getMeta()).lastResultDate).toBe(bundledMeta.lastResultDate)
})

test('importing the expansion starts an early format from the stored events', async () => {
  await refreshWith(createEvent({ decks: [unreleasedDeck, lucario] }))
  await importExpansions(
    feed.db,
    createExpansionSource(Array.from({ length: 40 }, (_, index) => createPrinting(index + 1))),
  )
  await refreshWith()

  const meta = await getMeta()
  expect(meta).toMatchObject({ formatName: 'Test expansion', isEarly: true })
  const newArchetype = meta.archetypes.find(({ keyCardIds }) => keyCardIds.includes('Z1-001'))
  expect(newArchetype.strategy).toMatch(/^Testmon \d is the main attacker/)
})
