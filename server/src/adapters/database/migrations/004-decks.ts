export const decksMigration = `
-- Devices generate the ids, so an id is unique only within its owner's decks.
CREATE TABLE decks (
  owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  -- {name, cards, energyTypes}, or NULL once the deck is deleted.
  content jsonb CHECK (content ?& ARRAY['name', 'cards', 'energyTypes']),
  revision integer NOT NULL CHECK (revision > 0),
  recent_mutations jsonb NOT NULL DEFAULT '[]',
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (owner_id, id),
  UNIQUE (owner_id, revision)
);
`
