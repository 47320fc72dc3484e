export const accountsMigration = `
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 24),
  friend_id text CHECK (friend_id ~ '^[0-9]{16}$'),
  languages text[] NOT NULL DEFAULT '{en}',
  avatar_id text NOT NULL DEFAULT 'novice',
  pro_expires_at timestamptz,
  last_active_at timestamptz NOT NULL,
  banned_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_challenges (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  link_token_hash text NOT NULL UNIQUE,
  attempt_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE subscriptions (
  store text NOT NULL,
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (store, purchase_id)
);
CREATE INDEX subscriptions_user_id ON subscriptions (user_id);

-- The columns that rate-limiter-flexible expects. Unlogged, because losing counters in a crash is harmless.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`
