import { setMaxListeners } from 'node:events'
import { availableParallelism } from 'node:os'
import type { Catalogue } from '@deck/domain/cards'
import { clamp, groupBy, range, sumBy, zip } from 'es-toolkit'
import { Piscina } from 'piscina'
import { getThreadEntry } from './bundle-worker.ts'
import type { PoolTask } from './play-task.ts'
import { countOutcomes, type PlayedGames, type Series, type SeriesResult } from './series.ts'
import { shareCatalogue } from './shared-catalogue.ts'

// A task is large enough to amortise a message between threads, and small enough to balance the load.
const MIN_GAMES_PER_TASK = 24
const MAX_GAMES_PER_TASK = 2048
const TASKS_PER_THREAD = 16

/** A thread keeps about 30 MB alive. Without limits, V8 lets garbage grow to several times that before it collects. */
const THREAD_RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 112 }

export interface SeriesRequest {
  catalogue: Catalogue
  series: readonly Series[]
  signal?: AbortSignal
  /** Called after each task with the number of games that it played. */
  onGamesPlayed?(gameCount: number): void
}

export interface GamePool {
  threadCount: number
  /** Returns one result for each series, in order. The results do not depend on the thread count. */
  playSeries(request: SeriesRequest): Promise<SeriesResult[]>
  close(): Promise<void>
}

interface SeriesPart extends Series {
  seriesIndex: number
}

function splitSeries(series: Series, seriesIndex: number, taskSize: number): SeriesPart[] {
  return range(0, series.gameCount, taskSize).map((offset) => ({
    ...series,
    seriesIndex,
    firstGameIndex: (series.firstGameIndex ?? 0) + offset,
    gameCount: Math.min(taskSize, series.gameCount - offset),
  }))
}

function countGames(parts: readonly Series[]): number {
  return sumBy(parts, (part) => part.gameCount)
}

function groupIntoBatches(parts: SeriesPart[], taskSize: number): SeriesPart[][] {
  const batches: SeriesPart[][] = []
  for (const part of parts) {
    const lastBatch = batches.at(-1)
    if (lastBatch && countGames(lastBatch) + part.gameCount <= taskSize) lastBatch.push(part)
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
    ...getThreadEntry(),
    // An inherited `--import tsx` would start a loader that the bundle does not need.
    execArgv: [],
    resourceLimits: THREAD_RESOURCE_LIMITS,
    minThreads: threadCount,
    maxThreads: threadCount,
  })

  async function playSeries({ catalogue, series, signal, onGamesPlayed }: SeriesRequest): Promise<SeriesResult[]> {
    signal?.throwIfAborted()
    // piscina adds one abort listener for each queued task.
    if (signal) setMaxListeners(0, signal)

    const evenShare = Math.ceil(countGames(series) / (threadCount * TASKS_PER_THREAD))
    const taskSize = clamp(evenShare, MIN_GAMES_PER_TASK, MAX_GAMES_PER_TASK)
    const parts = series.flatMap((each, seriesIndex) => splitSeries(each, seriesIndex, taskSize))
    const batchResults = await Promise.all(
      groupIntoBatches(parts, taskSize).map(async (batch) => {
        const games = await piscina.run({ catalogue: shareCatalogue(catalogue), series: batch }, { signal })
        onGamesPlayed?.(countGames(batch))
        return games
      }),
    )
    const partsBySeries = groupBy(zip(parts, batchResults.flat()), ([part]) => part.seriesIndex)
    return series.map((_, seriesIndex) => mergeGames((partsBySeries[seriesIndex] ?? []).map(([, games]) => games)))
  }

  return { threadCount, playSeries, close: () => piscina.destroy() }
}
