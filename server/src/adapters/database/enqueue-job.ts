import { sql } from 'kysely'
import type { Database } from './schema.ts'

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

interface JobRequest {
  name: string
  payload: object
  maxAttempts?: number
  /** A waiting job with the same key is replaced, and keeps its position in the queue. */
  key?: string
}

/** Adds a job to the queue. When `db` is a transaction, the job exists only if that transaction commits. */
export async function enqueueJob(db: Database, { name, payload, maxAttempts = 5, key }: JobRequest): Promise<void> {
  // The queue's public view has a job's flags but not its payload.
  const referencedIds = JSON.stringify(payload).match(UUID)
  await sql`SELECT graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json, flags := ${referencedIds},
    max_attempts := ${maxAttempts}, job_key := ${key ?? null}, job_key_mode := 'preserve_run_at'
  )`.execute(db)
}

/** Deletes the waiting and failed jobs whose payload contains `uuid`. */
export async function deleteJobsReferencing(db: Database, uuid: string): Promise<void> {
  await sql`SELECT graphile_worker.complete_jobs(
    ARRAY(SELECT id FROM graphile_worker.jobs WHERE flags ? ${uuid})
  )`.execute(db)
}
