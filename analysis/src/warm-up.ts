import { getArchetypeDeck } from '@deck/domain/meta'
import { range } from 'es-toolkit'
import type { AnalysisData } from './analysis-engine.ts'
import type { GamePool } from './pool/index.ts'
import type { Series } from './pool/series.ts'

const GAMES_PER_THREAD = 600
/** Short series give every thread every list. Code compiled for a few lists is deoptimised by the next one. */
const GAMES_PER_SERIES = 2

/** Plays tier lists against each other, so that each thread has JIT-compiled the simulator before its first analysis. */
export async function warmUpThreads(pool: GamePool, { catalogue, meta }: AnalysisData): Promise<void> {
  const decks = meta.archetypes.map(getArchetypeDeck)
  const getDeck = (index: number) => decks[index % decks.length]!
  const series = range((pool.threadCount * GAMES_PER_THREAD) / GAMES_PER_SERIES).map((index): Series => ({
    decks: [getDeck(index), getDeck(index + 1)],
    seed: index,
    gameCount: GAMES_PER_SERIES,
    isRecorded: true,
  }))
  await pool.playSeries({ catalogue, series })
}
