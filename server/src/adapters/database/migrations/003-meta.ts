export const metaMigration = `
INSERT INTO content_revisions (name) VALUES ('meta');

CREATE FUNCTION is_percentage(candidate jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT (candidate @? 'strict $ ? (@ >= 0 && @ <= 100)') IS TRUE
$$;

CREATE FUNCTION is_valid_flexible_card_list(entries jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE SET search_path FROM CURRENT AS $$
  SELECT jsonb_typeof(entries) = 'array' AND NOT EXISTS (
    SELECT FROM jsonb_array_elements(entries) AS entry
    WHERE ((entry ->> 'cardId')::card_id IS NOT NULL AND (entry -> 'share' = 'null' OR is_percentage(entry -> 'share'))) IS NOT TRUE
  )
$$;

CREATE TABLE meta_results (
  id integer PRIMARY KEY DEFAULT 1 CONSTRAINT single_row CHECK (id = 1),
  format_name content_name NOT NULL,
  first_result_date content_date NOT NULL,
  last_result_date content_date NOT NULL,
  event_count integer NOT NULL CHECK (event_count >= 0),
  entry_count integer NOT NULL CHECK (entry_count >= 0),
  is_early boolean NOT NULL DEFAULT false,
  source_name content_name NOT NULL,
  source_url text NOT NULL CHECK (source_url ~ '^https://\\S+$'),
  edited_columns text[] NOT NULL DEFAULT '{}',
  CONSTRAINT result_dates_in_order CHECK (first_result_date <= last_result_date)
);

CREATE TABLE archetypes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name content_name NOT NULL,
  tier text NOT NULL CHECK (tier IN ('S', 'A', 'B')),
  share double precision NOT NULL DEFAULT 0 CHECK (share BETWEEN 0 AND 100),
  wins integer NOT NULL DEFAULT 0 CHECK (wins >= 0),
  losses integer NOT NULL DEFAULT 0 CHECK (losses >= 0),
  ties integer NOT NULL DEFAULT 0 CHECK (ties >= 0),
  prior_win_rate double precision NOT NULL DEFAULT 48 CHECK (prior_win_rate BETWEEN 0 AND 100),
  trend jsonb CHECK (trend IS NULL OR (is_percentage(trend -> 'previousShare') AND is_percentage(trend -> 'recentShare'))),
  decklist jsonb NOT NULL,
  energy_types text[] NOT NULL CHECK (
    energy_types <@ '{grass,fire,water,lightning,psychic,fighting,darkness,metal}'
    AND cardinality(energy_types) BETWEEN 1 AND 3
    AND array_ndims(energy_types) = 1
    AND energy_types[1] <> ALL (energy_types[2:]) AND energy_types[2] <> energy_types[3]
  ),
  key_card_ids text[] NOT NULL CHECK (cardinality(key_card_ids) BETWEEN 1 AND 5 AND is_string_array(to_jsonb(key_card_ids))),
  flexible_cards jsonb NOT NULL DEFAULT '[]' CHECK (is_valid_flexible_card_list(flexible_cards)),
  strategy text NOT NULL CHECK (strategy ~ '\\S' AND char_length(strategy) <= 4000),
  is_listed boolean NOT NULL DEFAULT true,
  updated_at timestamptz NOT NULL DEFAULT now(),
  edited_columns text[] NOT NULL DEFAULT '{}'
);

-- Returns the first deck rule that decklist violates, or NULL.
CREATE FUNCTION find_decklist_problem(decklist jsonb) RETURNS text LANGUAGE plpgsql STABLE SET search_path FROM CURRENT AS $$
BEGIN
  IF jsonb_typeof(decklist) <> 'array' OR EXISTS (
    SELECT FROM jsonb_array_elements(decklist) AS entry
    WHERE (is_nonblank_string(entry -> 'cardId') AND (entry -> 'count')::text IN ('1', '2')) IS NOT TRUE
  ) THEN
    RETURN 'expected an array of {"cardId": text, "count": 1 or 2}';
  END IF;

  RETURN (
    WITH entries AS (
      SELECT entry."cardId" AS card_id, entry.count, cards.name, cards.stage
      FROM jsonb_to_recordset(decklist) AS entry ("cardId" text, count integer)
      LEFT JOIN printings ON printings.id = entry."cardId"
      LEFT JOIN cards ON cards.id = printings.base_id
    )
    SELECT coalesce(
      (SELECT 'unknown card ' || min(card_id) FROM entries WHERE name IS NULL),
      (SELECT 'at most 2 copies of ' || name FROM entries GROUP BY name HAVING sum(count) > 2 LIMIT 1),
      (SELECT 'duplicate entry for ' || card_id FROM entries GROUP BY card_id HAVING count(*) > 1 LIMIT 1),
      (SELECT '20 cards required, found ' || sum(count) FROM entries HAVING sum(count) <> 20),
      (SELECT 'at least one Basic Pokémon required' WHERE NOT EXISTS (SELECT FROM entries WHERE stage = 'basic'))
    )
  );
END $$;

CREATE FUNCTION validate_archetype() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
  problem text := find_decklist_problem(NEW.decklist);
BEGIN
  IF is_import() THEN
    -- An operator's card edit can make an imported list illegal. Skipping the row lets the server start.
    IF problem IS NOT NULL AND NEW.is_listed THEN RETURN NULL; END IF;
    RETURN NEW;
  END IF;

  IF problem IS NOT NULL THEN
    RAISE check_violation USING MESSAGE = format('Invalid decklist of archetype "%s": %s', NEW.name, problem);
  END IF;
  IF NEW.key_card_ids IS DISTINCT FROM OLD.key_card_ids
    AND NOT to_jsonb(NEW.key_card_ids) <@ jsonb_path_query_array(NEW.decklist, '$[*].cardId') THEN
    RAISE check_violation USING MESSAGE = format('key_card_ids of archetype "%s" must be in its decklist', NEW.name);
  END IF;
  NEW.updated_at := now();
  RETURN NEW;
END $$;

CREATE FUNCTION revalidate_archetypes() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
  failure text := (
    SELECT format('The change invalidates the decklist of archetype "%s": %s', name, problem)
    FROM archetypes, find_decklist_problem(decklist) AS problem
    WHERE is_listed AND problem IS NOT NULL LIMIT 1
  );
BEGIN
  IF failure IS NOT NULL THEN RAISE check_violation USING MESSAGE = failure; END IF;
  RETURN NULL;
END $$;

-- Row triggers fire in name order, so validate_row sees the columns that protect_edits restored.
CREATE TRIGGER protect_edits BEFORE INSERT OR UPDATE OR DELETE ON archetypes
  FOR EACH ROW EXECUTE FUNCTION protect_operator_edits('id');
CREATE TRIGGER validate_row BEFORE INSERT OR UPDATE ON archetypes
  FOR EACH ROW EXECUTE FUNCTION validate_archetype();
CREATE TRIGGER bump_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON archetypes
  EXECUTE FUNCTION bump_content_revision('meta');

CREATE TRIGGER protect_edits BEFORE INSERT OR UPDATE ON meta_results
  FOR EACH ROW EXECUTE FUNCTION protect_operator_edits('id');
CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON meta_results
  EXECUTE FUNCTION reject_statement();
CREATE TRIGGER bump_revision BEFORE INSERT OR UPDATE ON meta_results
  EXECUTE FUNCTION bump_content_revision('meta');

CREATE TRIGGER revalidate_archetypes AFTER UPDATE OF name, stage ON cards
  FOR EACH STATEMENT WHEN (NOT is_import()) EXECUTE FUNCTION revalidate_archetypes();
CREATE TRIGGER revalidate_archetypes AFTER UPDATE OF base_id OR DELETE OR TRUNCATE ON printings
  FOR EACH STATEMENT WHEN (NOT is_import()) EXECUTE FUNCTION revalidate_archetypes();
`
