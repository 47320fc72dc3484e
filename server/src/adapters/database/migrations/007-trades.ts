const operatorTables = `
CREATE TABLE trade_rarities (
  rarity text PRIMARY KEY CHECK (rarity IN ('◊1', '◊2', '◊3', '◊4', '☆1', '☆2', '☆3', '✦1', '✦2', 'crown', 'promo', 'anomaly')),
  is_tradable boolean NOT NULL,
  shinedust_cost integer NOT NULL CHECK (shinedust_cost >= 0)
);
INSERT INTO trade_rarities VALUES
  ('◊1', true, 0), ('◊2', true, 0), ('◊3', true, 1200), ('◊4', true, 5000), ('☆1', true, 4000),
  ('☆2', false, 25000), ('✦1', false, 10000), ('✦2', false, 30000);

CREATE TABLE trade_locked_sets (
  set_code text PRIMARY KEY REFERENCES expansions ON DELETE CASCADE
);

-- Servers cache these rules together with the catalogue.
CREATE TRIGGER bump_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON trade_rarities
  EXECUTE FUNCTION bump_content_revision('catalogue');
CREATE TRIGGER bump_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON trade_locked_sets
  EXECUTE FUNCTION bump_content_revision('catalogue');
`

const playerTables = `
-- A row exists from a player's first listing on.
CREATE TABLE traders (
  user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  completed_count integer NOT NULL DEFAULT 0,
  last_proposal_action_at timestamptz NOT NULL DEFAULT 'epoch',
  matches_seen_at timestamptz NOT NULL DEFAULT 'epoch',
  matches_checked_at timestamptz NOT NULL DEFAULT 'epoch',
  matches_notified_at timestamptz NOT NULL DEFAULT 'epoch'
);

CREATE TABLE trade_listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES traders ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('offer', 'want')),
  -- No foreign key: the listing of a deleted printing becomes inactive instead of disappearing.
  card_id text NOT NULL,
  language text NOT NULL,
  quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 9),
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, kind, card_id, language)
);

-- "give" and "get" are from the sender's side. A proposal outlives its listings and the account of one party.
CREATE TABLE trade_proposals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  from_user_id uuid REFERENCES users (id) ON DELETE SET NULL,
  to_user_id uuid REFERENCES users (id) ON DELETE SET NULL CHECK (to_user_id <> from_user_id),
  give_listing_id uuid NOT NULL,
  give_card_id text NOT NULL,
  give_language text NOT NULL,
  get_listing_id uuid NOT NULL,
  get_card_id text NOT NULL,
  get_language text NOT NULL,
  state text NOT NULL CHECK (state IN ('pending', 'accepted', 'declined', 'cancelled', 'completed', 'expired')),
  -- The parties who have not seen the current state.
  unread_roles text[] NOT NULL DEFAULT '{}' CHECK (unread_roles <@ '{sender,recipient}'),
  -- Set while the proposal is pending and after it has expired in that state.
  is_unanswered boolean NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON trade_proposals (from_user_id, state);
CREATE INDEX ON trade_proposals (to_user_id, state);
CREATE INDEX ON trade_proposals (expires_at) WHERE state IN ('pending', 'accepted');

CREATE TABLE player_blocks (
  blocker_id uuid REFERENCES users (id) ON DELETE CASCADE,
  blocked_id uuid REFERENCES users (id) ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON player_blocks (blocked_id);

CREATE TABLE player_reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  reporter_id uuid REFERENCES users (id) ON DELETE SET NULL,
  reported_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- The display name at the time of the report.
  reported_name text NOT NULL,
  reason text NOT NULL CHECK (reason IN ('offensive_name', 'no_show', 'scam', 'other')),
  comment text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX ON player_reports (reporter_id);
CREATE INDEX ON player_reports (reported_id);

CREATE TABLE push_devices (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  locale text NOT NULL,
  -- The last notification whose delivery has not been checked.
  receipt_id text,
  registered_at timestamptz NOT NULL
);
CREATE INDEX ON push_devices (user_id);
`

const views = `
-- Reservations are derived from proposals, so that no way of ending a trade can leave one behind.
CREATE VIEW trade_reservations AS
  SELECT from_user_id AS user_id, give_listing_id AS listing_id, expires_at FROM trade_proposals WHERE state = 'accepted'
  UNION ALL
  SELECT to_user_id, get_listing_id, expires_at FROM trade_proposals WHERE state = 'accepted';

-- A player is hidden 48 hours after the third different sender's unanswered proposal. One that has expired can no
-- longer be answered, so it counts only until the player next acts on any proposal.
CREATE VIEW trader_visibility AS
  SELECT user_id, (
    SELECT min(created_at) + interval '48 hours' AS overdue_at
    FROM trade_proposals
    WHERE to_user_id = traders.user_id AND is_unanswered AND expires_at > traders.last_proposal_action_at
    GROUP BY from_user_id
    ORDER BY overdue_at OFFSET 2 LIMIT 1
  ) AS hidden_from
  FROM traders;
`

/**
 * `match_index` is `match_index_source`, materialised one player at a time. Its rows carry their rank and every filter,
 * so a page of matches is a few short index-only scans however many players offer a card.
 */
const matchIndex = `
CREATE VIEW match_index_source AS
  SELECT
    offer.id AS listing_id,
    users.id AS user_id,
    offer.created_at AS listed_at,
    visibility.hidden_from,
    (users.last_active_at AT TIME ZONE 'UTC')::date AS active_date,
    traders.completed_count,
    offer.card_id COLLATE "C",
    offer.language COLLATE "C",
    want.card_id COLLATE "C" AS want_card_id,
    users.languages AS accepted_languages
  FROM users
  JOIN traders ON traders.user_id = users.id
  -- LIMIT makes PostgreSQL evaluate hidden_from once for each player instead of once for each row.
  CROSS JOIN LATERAL (SELECT hidden_from FROM trader_visibility WHERE user_id = users.id LIMIT 1) AS visibility
  -- One row for each rarity that the player lists.
  CROSS JOIN LATERAL (
    SELECT (SELECT rarity FROM printings WHERE id = card_id) AS rarity,
      array_agg(listing) FILTER (WHERE kind = 'offer') AS offers,
      array_agg(DISTINCT card_id) FILTER (WHERE kind = 'want') AS want_card_ids
    FROM trade_listings AS listing
    WHERE user_id = users.id AND quantity > cardinality(array_positions(
      ARRAY(SELECT listing_id FROM trade_reservations WHERE user_id = users.id), listing.id
    ))
    GROUP BY rarity
  ) AS available
  CROSS JOIN unnest(available.offers) AS offer
  -- One row for each want of the same rarity, and one for the offer alone.
  CROSS JOIN unnest(array_append(available.want_card_ids, NULL)) AS want (card_id)
  WHERE users.friend_id IS NOT NULL AND users.banned_at IS NULL AND available.rarity IS NOT NULL;

CREATE TABLE match_index AS TABLE match_index_source;
CREATE INDEX match_index_user ON match_index (user_id);
CREATE INDEX match_index_one_way ON match_index (card_id, language, active_date, completed_count, listing_id)
  INCLUDE (user_id, listed_at, hidden_from) WHERE want_card_id IS NULL;
CREATE INDEX match_index_two_way ON match_index (card_id, language, want_card_id, active_date, completed_count, listing_id)
  INCLUDE (user_id, listed_at, hidden_from, accepted_languages) WHERE want_card_id IS NOT NULL;

-- The caller must hold the lock on the player's row in users.
CREATE FUNCTION refresh_match_index(player_id uuid) RETURNS void LANGUAGE plpgsql SET search_path FROM CURRENT SET jit = off AS $$
BEGIN
  WITH expected AS MATERIALIZED (
    SELECT * FROM match_index_source WHERE user_id = player_id
  ), deleted AS (
    DELETE FROM match_index WHERE user_id = player_id AND NOT EXISTS (
      SELECT FROM expected
      WHERE expected.listing_id = match_index.listing_id AND ROW(expected.*) IS NOT DISTINCT FROM ROW(match_index.*)
    )
  )
  INSERT INTO match_index SELECT * FROM expected EXCEPT SELECT * FROM match_index WHERE user_id = player_id;
END $$;
`

/** Triggers, so that an operator's edit in a database tool has the same effect as the API. */
const triggers = `
CREATE FUNCTION reindex_trader() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  PERFORM refresh_match_index(OLD.id);
  RETURN NULL;
END $$;

CREATE TRIGGER reindex_changed_trader AFTER UPDATE ON users FOR EACH ROW WHEN (
  (OLD.friend_id, OLD.languages, OLD.banned_at, (OLD.last_active_at AT TIME ZONE 'UTC')::date) IS DISTINCT FROM
  (NEW.friend_id, NEW.languages, NEW.banned_at, (NEW.last_active_at AT TIME ZONE 'UTC')::date)
) EXECUTE FUNCTION reindex_trader();
CREATE TRIGGER reindex_deleted_trader AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION reindex_trader();

CREATE FUNCTION cancel_open_proposals() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  UPDATE trade_proposals
  SET state = 'cancelled', is_unanswered = false, updated_at = now(),
    unread_roles = ARRAY[CASE from_user_id WHEN OLD.id THEN 'recipient' ELSE 'sender' END]
  WHERE OLD.id IN (from_user_id, to_user_id) AND state IN ('pending', 'accepted');
  RETURN OLD;
END $$;

CREATE TRIGGER cancel_proposals_of_banned AFTER UPDATE OF banned_at ON users FOR EACH ROW
  WHEN (NEW.banned_at IS NOT NULL) EXECUTE FUNCTION cancel_open_proposals();
CREATE TRIGGER cancel_proposals_of_deleted BEFORE DELETE ON users FOR EACH ROW EXECUTE FUNCTION cancel_open_proposals();

CREATE FUNCTION enqueue_proposal_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'announce_proposal_change', json_build_object('proposalId', NEW.id, 'role', role),
    max_attempts := 5, job_key := concat_ws(':', 'proposal', NEW.id, role)
  ) FROM unnest(NEW.unread_roles) AS role;
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_change AFTER INSERT OR UPDATE OF state ON trade_proposals
  FOR EACH ROW EXECUTE FUNCTION enqueue_proposal_change();
`

export const tradesMigration = operatorTables + playerTables + views + matchIndex + triggers
