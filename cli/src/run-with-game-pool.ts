import { createGamePool, type GamePool } from '@deck/analysis/pool'

/** Runs `command` with a pool whose threads start only if it plays a game. */
export async function runWithGamePool<Result>(
  command: (gamePool: Pick<GamePool, 'playSeries'>) => Promise<Result>,
  threadCount?: number,
): Promise<Result> {
  let pool: GamePool | undefined
  try {
    return await command({ playSeries: (request) => (pool ??= createGamePool({ threadCount })).playSeries(request) })
  } finally {
    await pool?.close()
  }
}
