import { createHash } from 'node:crypto'
import { appendFileSync, existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import type { Simulation } from '@deck/analysis/backtest'
import { countOutcomes, type GamePool, type Series } from '@deck/analysis/pool'
import type { Catalogue } from '@deck/domain/cards'
import type { Outcome } from '@deck/sim'
import { chunk, sortBy, sumBy } from 'es-toolkit'

const CACHE_DIRECTORY = fileURLToPath(new URL('../../../.cache/games/', import.meta.url))
const SIMULATOR_DIRECTORY = fileURLToPath(new URL('../../../sim/src/', import.meta.url))
/** An interrupted run loses at most this many series. */
const SERIES_PER_WRITE = 500

function computeHash(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 20)
}

function readSimulatorSources(): string[] {
  return readdirSync(SIMULATOR_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(ts|json)$/.test(name))
    .sort()
    .map((name) => readFileSync(path.join(SIMULATOR_DIRECTORY, name), 'utf8'))
}

/**
 * Keeps outcomes on disk, so that a change to the estimator replays no game. A change to the simulator or the
 * catalogue starts a new file. Supports only unrecorded series that start at game 0.
 */
export function createCachedSimulation(pool: Pick<GamePool, 'playSeries'>, catalogue: Catalogue): Simulation {
  mkdirSync(CACHE_DIRECTORY, { recursive: true })
  const filePath = path.join(CACHE_DIRECTORY, `${computeHash([catalogue.version, readSimulatorSources()])}.txt`)
  // Each line has a key and one digit for each game. The longest line for a key counts.
  const lines = existsSync(filePath) ? readFileSync(filePath, 'utf8').trimEnd().split('\n') : []
  const digitsByKey = new Map(
    sortBy(
      lines.map((line) => line.split(' ') as [string, string]),
      [([, digits]) => digits.length],
    ),
  )
  const getDigits = (key: string) => digitsByKey.get(key) ?? ''

  async function play(requestedSeries: Series[]) {
    const keyedSeries = requestedSeries.map((series) => ({ ...series, key: computeHash([series.decks, series.seed]) }))
    const missingSeries = keyedSeries
      .map((series) => {
        const firstGameIndex = getDigits(series.key).length
        return { ...series, firstGameIndex, gameCount: series.gameCount - firstGameIndex }
      })
      .filter(({ gameCount }) => gameCount > 0)
    if (missingSeries.length > 0) console.error(`Playing ${sumBy(missingSeries, ({ gameCount }) => gameCount)} games`)

    for (const series of chunk(missingSeries, SERIES_PER_WRITE)) {
      const results = await pool.playSeries({ catalogue, series })
      series.forEach(({ key }, index) => digitsByKey.set(key, getDigits(key) + results[index]!.outcomes.join('')))
      appendFileSync(filePath, series.map(({ key }) => `${key} ${getDigits(key)}\n`).join(''))
    }
    return keyedSeries.map(({ key, gameCount }) => {
      const outcomes = [...getDigits(key).slice(0, gameCount)].map((digit) => Number(digit) as Outcome)
      return { ...countOutcomes(outcomes), outcomes, records: [], decisionCount: 0 }
    })
  }

  return { catalogue, play }
}
