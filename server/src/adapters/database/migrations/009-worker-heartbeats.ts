export const workerHeartbeatsMigration = `
CREATE TABLE worker_heartbeats (
  -- The value of locked_by in graphile_worker.jobs.
  worker_id text PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);
`
