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
`
