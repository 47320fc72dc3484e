import type pg from 'pg'
import type { Logger } from 'pino'

const HEARTBEAT_INTERVAL_MS = 15_000
/** Several intervals, so that a busy event loop or a short outage does not run a job twice. */
const LOCK_TIMEOUT = '60 seconds'

/**
 * Stores a heartbeat for each of `busyWorkerIds`, and unlocks the jobs of workers that have none. graphile-worker
 * itself keeps the job of a killed process locked for four hours.
 */
export async function maintainLocks(pool: pg.Pool, busyWorkerIds: string[]): Promise<void> {
  // The queue's `pool.query` waits out an outage, during which these calls would accumulate.
  const client = await pool.connect()
  try {
    await client.query(
      `INSERT INTO worker_heartbeats SELECT unnest($1::text[]), now()
       ON CONFLICT (worker_id) DO UPDATE SET heartbeat_at = excluded.heartbeat_at`,
      [busyWorkerIds],
    )
    await client.query('DELETE FROM worker_heartbeats WHERE heartbeat_at < now() - $1::interval', [LOCK_TIMEOUT])
    await client.query(
      `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
       WHERE locked_at < now() - $1::interval AND locked_by NOT IN (SELECT worker_id FROM worker_heartbeats)`,
      [LOCK_TIMEOUT],
    )
  } finally {
    client.release()
  }
}

/** Calls `maintainLocks` at once and then periodically. Returns the function that stops it. */
export function startLockMaintenance(pool: pg.Pool, busyWorkerIds: ReadonlySet<string>, logger: Logger): () => void {
  const runMaintenance = () =>
    maintainLocks(pool, [...busyWorkerIds]).catch((error) => logger.warn({ err: error }, 'Job lock maintenance failed'))
  void runMaintenance()
  const timer = setInterval(runMaintenance, HEARTBEAT_INTERVAL_MS)
  return () => clearInterval(timer)
}
