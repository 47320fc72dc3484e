export const collectionMigration = `
CREATE TABLE collections (
  user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  -- Owned copies by printing id.
  copies jsonb NOT NULL CHECK (jsonb_typeof(copies) = 'object'),
  revision integer NOT NULL
);
`
