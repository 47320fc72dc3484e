import { createHash } from 'node:crypto'
import { types } from 'node:util'
import { getArchetypeDeck } from '@deck/domain/meta'
import { afterAll, expect, test } from '@jest/globals'
import { createSimulationEngine, DEFAULT_BUDGET, ENGINE_VERSION } from '../src/index.ts'
import { createGamePool } from '../src/pool/index.ts'
import { catalogue, charizardDeck, meta, starterDeck, strandedDeck } from './support/fixtures.ts'
import { smallData, TINY_BUDGET } from './support/small-analysis.ts'

const pool = createGamePool({ threadCount: 1 })
afterAll(() => pool.close())

const replaceMap = (_key, value) => (types.isMap(value) ? Object.fromEntries(value) : value)

test('ENGINE_VERSION is the digest of the reference results (if not, set it to the expected value)', async () => {
  const engine = createSimulationEngine(pool, TINY_BUDGET)
  const reports = []
  for (const deck of [charizardDeck, starterDeck, strandedDeck]) {
    const { engineVersion, dataVersion, ...results } = await engine.analyse({ ...smallData, deck })
    reports.push(results)
  }
  const series = meta.archetypes.map((archetype) => ({
    decks: [getArchetypeDeck(archetype), charizardDeck],
    seed: 1,
    gameCount: 10,
    isRecorded: true,
  }))
  const games = await pool.playSeries({ catalogue, series })

  const digest = createHash('sha256')
    .update(JSON.stringify([DEFAULT_BUDGET, reports, games], replaceMap))
    .digest('hex')
  expect(ENGINE_VERSION).toBe(digest.slice(0, 8))
})
