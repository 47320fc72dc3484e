/** Background work that a worker process runs. */
export interface Job {
  name: string
  /** A crontab time pattern in UTC, for a recurring job. */
  schedule?: string
  run(payload: unknown): Promise<void>
}
