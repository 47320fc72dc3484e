import { setMaxListeners } from 'node:events'
import { availableParallelism } from 'node:os'
import type { Catalogue } from '@deck/domain/cards'
import { groupBy, range, sumBy, zip } from 'es-toolkit'
import { Piscina } from 'piscina'
import type { PoolTask } from './play-task.ts'
import { countOutcomes, type PlayedGames, type Series, type SeriesResult } from './series.ts'
import { shareCatalogue } from './shared-catalogue.ts'

/** Large enough to amortise a message between threads, small enough to balance the load. */
const GAMES_PER_TASK = 128

export interface SeriesRequest {
  catalogue: Catalogue
  series: readonly Series[]
  signal?: AbortSignal
  /** Called after each task with the number of games that it played. */
  onGamesPlayed?(gameCount: number): void
}

export interface GamePool {
  /** Returns one result for each series, in order. The results do not depend on the thread count. */
  playSeries(request: SeriesRequest): Promise<SeriesResult[]>
  close(): Promise<void>
}

interface SeriesPart extends Series {
  seriesIndex: number
}

function splitSeries(series: Series, seriesIndex: number): SeriesPart[] {
  return range(0, series.gameCount, GAMES_PER_TASK).map((offset) => ({
    ...series,
    seriesIndex,
    firstGameIndex: (series.firstGameIndex ?? 0) + offset,
    gameCount: Math.min(GAMES_PER_TASK, series.gameCount - offset),
  }))
}

function countGames(parts: readonly Series[]): number {
  return sumBy(parts, (part) => part.gameCount)
}

function groupIntoBatches(parts: SeriesPart[]): SeriesPart[][] {
  const batches: SeriesPart[][] = []
  for (const part of parts) {
    const lastBatch = batches.at(-1)
    if (lastBatch && countGames(lastBatch) + part.gameCount <= GAMES_PER_TASK) lastBatch.push(part)
    else batches.push([part])
  }
  return batches
}

function mergeGames(parts: PlayedGames[]): SeriesResult {
  const outcomes = parts.flatMap((part) => part.outcomes)
  return {
    ...countOutcomes(outcomes),
    outcomes,
    records: parts.flatMap((part) => part.records),
    decisionCount: sumBy(parts, (part) => part.decisionCount),
  }
}

export function createGamePool({ threadCount = availableParallelism() }: { threadCount?: number } = {}): GamePool {
  const piscina = new Piscina<PoolTask, PlayedGames[]>({
    filename: new URL('./worker.mjs', import.meta.url).href,
    // The worker registers its own loader. An inherited `--import tsx` would register a second one.
    execArgv: [],
    minThreads: threadCount,
    maxThreads: threadCount,
  })

  async function playSeries({ catalogue, series, signal, onGamesPlayed }: SeriesRequest): Promise<SeriesResult[]> {
    signal?.throwIfAborted()
    // piscina adds one abort listener for each queued task.
    if (signal) setMaxListeners(0, signal)

    const parts = series.flatMap(splitSeries)
    const batchResults = await Promise.all(
      groupIntoBatches(parts).map(async (batch) => {
        const games = await piscina.run({ catalogue: shareCatalogue(catalogue), series: batch }, { signal })
        onGamesPlayed?.(countGames(batch))
        return games
      }),
    )
    const partsBySeries = groupBy(zip(parts, batchResults.flat()), ([part]) => part.seriesIndex)
    return series.map((_, seriesIndex) => mergeGames((partsBySeries[seriesIndex] ?? []).map(([, games]) => games)))
  }

  return { playSeries, close: () => piscina.destroy() }
}
