export const tournamentsMigration = `
-- An event's results are one value of one row, so they cannot be stored twice or in part.
CREATE TABLE tournaments (
  id text PRIMARY KEY,
  starts_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'counted', 'house_rules', 'no_decklists', 'unfinished', 'excluded')),
  next_attempt_at timestamptz NOT NULL,
  results jsonb,
  CONSTRAINT counted_event_has_results CHECK (status <> 'counted' OR results IS NOT NULL)
);
CREATE INDEX ON tournaments (status, starts_at);

CREATE TABLE tournament_feed (
  id integer PRIMARY KEY DEFAULT 1 CONSTRAINT single_row CHECK (id = 1),
  request_times timestamptz[] NOT NULL DEFAULT '{}',
  paused_until timestamptz NOT NULL DEFAULT 'epoch',
  published_key text
);
INSERT INTO tournament_feed DEFAULT VALUES;

CREATE TABLE live_evidence (
  id integer PRIMARY KEY DEFAULT 1 CONSTRAINT single_row CHECK (id = 1),
  first_result_date date NOT NULL,
  last_result_date date NOT NULL,
  evidence jsonb NOT NULL
);
INSERT INTO content_revisions (name) VALUES ('evidence');
CREATE TRIGGER bump_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON live_evidence
  EXECUTE FUNCTION bump_content_revision('evidence');
`
