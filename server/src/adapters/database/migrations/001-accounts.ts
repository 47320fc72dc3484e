export const accountsMigration = `
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 24),
  friend_id text CHECK (friend_id ~ '^[0-9]{16}$'),
  languages text[] NOT NULL DEFAULT '{en}',
  avatar_id text NOT NULL DEFAULT 'novice',
  pro_expires_at timestamptz,
  terms_accepted_at timestamptz,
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

CREATE TABLE sign_in_nonces (
  nonce text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- No foreign key: a link must keep working after a reviewer has tried account deletion.
CREATE TABLE review_links (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- Apple's, kept in order to revoke it on deletion. It is unusable without the operator's private key.
  refresh_token text,
  signed_in_at timestamptz NOT NULL,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_user_id ON identities (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- NULL for an e-mail sign-in.
  provider text,
  generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE subscriptions (
  store text NOT NULL,
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  checked_at timestamptz NOT NULL,
  is_replaced boolean NOT NULL DEFAULT false,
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
