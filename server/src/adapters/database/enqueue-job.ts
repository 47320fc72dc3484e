import { sql } from 'kysely'
import type { Database } from './schema.ts'

interface JobRequest {
  name: string
  payload: object
  maxAttempts?: number
  /** A waiting job with the same key is replaced, and keeps its position in the queue. */
  key?: string
}

/** Adds a job to the queue. When `db` is a transaction, the job exists only if that transaction commits. */
export async function enqueueJob(db: Database, { name, payload, maxAttempts = 5, key }: JobRequest): Promise<void> {
  await sql`SELECT graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json,
    max_attempts := ${maxAttempts}, job_key := ${key ?? null}, job_key_mode := 'preserve_run_at'
  )`.execute(db)
}
