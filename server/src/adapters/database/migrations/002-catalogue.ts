/** Change detection and protection of an operator's edits, shared by the catalogue and meta tables. */
const contentTracking = `
CREATE TABLE content_revisions (
  name text PRIMARY KEY,
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  bundled_version text
);

CREATE TABLE content_tombstones (
  table_name text,
  row_key text,
  deleted_row jsonb NOT NULL,
  PRIMARY KEY (table_name, row_key)
);

-- The rows that an operator's import added or changed. The bundled catalogue does not overwrite them.
CREATE TABLE operator_imported_rows (
  table_name text,
  row_key text,
  PRIMARY KEY (table_name, row_key)
);

CREATE FUNCTION reject_statement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = format('%s is not allowed on %s', TG_OP, TG_TABLE_NAME);
END $$;

CREATE FUNCTION is_import() RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT current_setting('deck.is_import', true) IS NOT DISTINCT FROM 'on'
$$;

-- Argument: the name of the row in content_revisions.
CREATE FUNCTION bump_content_revision() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  UPDATE content_revisions SET revision = DEFAULT WHERE name = TG_ARGV[0];
  RETURN NULL;
END $$;

-- Records what an operator writes, and prevents an import from overwriting it. Argument: the primary key column.
CREATE FUNCTION protect_operator_edits() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
  old_row jsonb := to_jsonb(OLD);
  new_row jsonb := to_jsonb(NEW);
  old_key text := old_row ->> TG_ARGV[0];
  new_key text := new_row ->> TG_ARGV[0];
BEGIN
  IF is_import() THEN
    IF TG_OP = 'INSERT' THEN
      PERFORM FROM content_tombstones WHERE table_name = TG_TABLE_NAME AND row_key = new_key;
      IF FOUND THEN RETURN NULL; END IF;
    ELSIF OLD.edited_columns <> '{}' THEN
      IF TG_OP = 'DELETE' THEN RETURN NULL; END IF;
      NEW := jsonb_populate_record(NEW, (
        SELECT jsonb_object_agg(key, value) FROM jsonb_each(old_row) WHERE key = ANY (OLD.edited_columns)
      ));
    END IF;
  ELSIF TG_OP = 'DELETE' THEN
    INSERT INTO content_tombstones VALUES (TG_TABLE_NAME, old_key, old_row) ON CONFLICT DO NOTHING;
  ELSIF old_key <> new_key THEN
    RAISE check_violation USING MESSAGE = format('%s.%s cannot be changed', TG_TABLE_NAME, TG_ARGV[0]);
  ELSE
    DELETE FROM content_tombstones WHERE table_name = TG_TABLE_NAME AND row_key = new_key;
    NEW.edited_columns := ARRAY(
      SELECT key FROM jsonb_each(new_row - 'edited_columns' - 'updated_at')
      WHERE value IS DISTINCT FROM old_row -> key OR key = ANY (NEW.edited_columns)
      ORDER BY key
    );
  END IF;
  IF TG_OP = 'DELETE' THEN RETURN OLD; END IF;
  RETURN NEW;
END $$;
`

/** A CHECK constraint accepts NULL, so every validator returns false, never NULL, for a missing key. */
const validators = `
CREATE DOMAIN content_name AS text CHECK (VALUE ~ '^\\S(.{0,78}\\S)?$');
CREATE DOMAIN content_date AS date CHECK (VALUE BETWEEN '2024-01-01' AND '2099-12-31');
CREATE DOMAIN card_id AS text CHECK (VALUE ~ '^[A-Za-z0-9-]{1,12}-[0-9]{3,4}$');
CREATE DOMAIN pokemon_type AS text CHECK (
  VALUE IN ('grass', 'fire', 'water', 'lightning', 'psychic', 'fighting', 'darkness', 'metal', 'dragon', 'colorless')
);

CREATE FUNCTION is_nonblank_string(candidate jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT (jsonb_typeof(candidate) = 'string' AND candidate #>> '{}' ~ '\\S') IS TRUE
$$;

CREATE FUNCTION is_string_array(candidate jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT (jsonb_typeof(candidate) = 'array' AND NOT candidate @? 'strict $[*] ? (@.type() != "string")') IS TRUE
$$;

CREATE FUNCTION is_valid_name_map(names jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE SET search_path FROM CURRENT AS $$
  SELECT jsonb_typeof(names) = 'object' AND NOT EXISTS (
    SELECT FROM jsonb_each(names)
    WHERE key NOT IN ('en', 'es', 'fr', 'de', 'it', 'pt', 'ja', 'ko', 'zh') OR NOT is_nonblank_string(value)
  )
$$;

CREATE FUNCTION is_valid_effect(effect jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE SET search_path FROM CURRENT AS $$
  SELECT (
    jsonb_typeof(effect -> 'script') IN ('string', 'null')
    AND jsonb_typeof(effect -> 'description') IN ('string', 'null')
    AND jsonb_typeof(effect -> 'parameters') = 'object'
    AND NOT EXISTS (
      SELECT FROM jsonb_each(effect -> 'parameters')
      WHERE jsonb_typeof(value) NOT IN ('number', 'string') AND NOT is_string_array(value)
    )
  ) IS TRUE
$$;

CREATE FUNCTION is_valid_attack_list(attacks jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE SET search_path FROM CURRENT AS $$
  SELECT jsonb_typeof(attacks) = 'array' AND NOT EXISTS (
    SELECT FROM jsonb_array_elements(attacks) AS attack
    WHERE (
      is_nonblank_string(attack -> 'name')
      AND attack -> 'cost' <@ '["grass", "fire", "water", "lightning", "psychic", "fighting", "darkness", "metal", "colorless"]'
      AND jsonb_array_length(attack -> 'cost') <= 8
      AND (attack -> 'damage')::text ~ '^[0-9]{0,2}0$'
      AND attack -> 'modifier' IN ('null', '"+"', '"x"')
      AND (attack -> 'effect' = 'null' OR is_valid_effect(attack -> 'effect'))
    ) IS NOT TRUE
  )
$$;
`

const tables = `
INSERT INTO content_revisions (name) VALUES ('catalogue');

CREATE TABLE expansions (
  code text PRIMARY KEY CHECK (code ~ '^[A-Za-z0-9-]{1,12}$'),
  name content_name NOT NULL,
  released_at content_date NOT NULL,
  is_promo boolean NOT NULL DEFAULT false,
  packs text[] NOT NULL DEFAULT '{}' CHECK (is_string_array(to_jsonb(packs))),
  edited_columns text[] NOT NULL DEFAULT '{}'
);

CREATE TABLE cards (
  id card_id PRIMARY KEY,
  name content_name NOT NULL,
  names jsonb NOT NULL DEFAULT '{}' CHECK (is_valid_name_map(names)),
  type text NOT NULL CHECK (type IN ('pokemon', 'trainer')),
  trainer_kind text CHECK (trainer_kind IN ('item', 'supporter', 'tool', 'stadium', 'fossil')),
  energy_type pokemon_type,
  second_energy_type pokemon_type,
  stage text CHECK (stage IN ('basic', 'stage1', 'stage2')),
  evolves_from content_name,
  hp integer CHECK (hp BETWEEN 10 AND 990 AND hp % 10 = 0),
  weakness pokemon_type,
  retreat integer CHECK (retreat BETWEEN 0 AND 8),
  is_ex boolean NOT NULL DEFAULT false,
  is_mega boolean NOT NULL DEFAULT false,
  tags text[] NOT NULL DEFAULT '{}' CHECK (is_string_array(to_jsonb(tags))),
  attacks jsonb NOT NULL DEFAULT '[]' CHECK (is_valid_attack_list(attacks)),
  ability jsonb CHECK (ability IS NULL OR (is_nonblank_string(ability -> 'name') AND is_valid_effect(ability -> 'effect'))),
  effect jsonb CHECK (effect IS NULL OR is_valid_effect(effect)),
  deck_builder_nr integer NOT NULL CHECK (deck_builder_nr > 0),
  edited_columns text[] NOT NULL DEFAULT '{}',
  CONSTRAINT pokemon_has_battle_columns CHECK (
    type <> 'pokemon' OR (num_nulls(energy_type, stage, hp, retreat) = 0 AND jsonb_array_length(attacks) BETWEEN 1 AND 2)
  ),
  CONSTRAINT pokemon_has_no_trainer_columns CHECK (type <> 'pokemon' OR num_nonnulls(trainer_kind, effect) = 0),
  CONSTRAINT trainer_has_kind_and_effect CHECK (type <> 'trainer' OR num_nulls(trainer_kind, effect) = 0),
  CONSTRAINT trainer_has_no_pokemon_columns CHECK (
    type <> 'trainer' OR (
      num_nonnulls(energy_type, second_energy_type, stage, evolves_from, weakness, retreat, ability) = 0
      AND attacks = '[]' AND NOT is_ex
    )
  ),
  CONSTRAINT trainer_hp_matches_kind CHECK ((trainer_kind = 'fossil') = (hp IS NOT NULL)),
  CONSTRAINT evolves_from_matches_stage CHECK ((stage = 'basic') = (evolves_from IS NULL)),
  CONSTRAINT energy_types_differ CHECK (second_energy_type <> energy_type),
  CONSTRAINT mega_is_ex CHECK (is_ex OR NOT is_mega)
);

CREATE TABLE printings (
  id card_id PRIMARY KEY,
  base_id card_id NOT NULL REFERENCES cards ON DELETE CASCADE,
  set_code text NOT NULL REFERENCES expansions,
  number integer NOT NULL CHECK (number BETWEEN 1 AND 9999),
  rarity text NOT NULL CHECK (rarity IN ('◊1', '◊2', '◊3', '◊4', '☆1', '☆2', '☆3', '✦1', '✦2', 'crown', 'promo', 'anomaly')),
  packs text[] NOT NULL DEFAULT '{}' CHECK (is_string_array(to_jsonb(packs))),
  edited_columns text[] NOT NULL DEFAULT '{}',
  CONSTRAINT id_matches_set_code_and_number CHECK (id = set_code || '-' || to_char(number, 'FM9000'))
);
CREATE INDEX ON printings (base_id);

CREATE TABLE catalogue_settings (
  id integer PRIMARY KEY DEFAULT 1 CONSTRAINT single_row CHECK (id = 1),
  image_url_template text CHECK (
    image_url_template ~ '^https://([^\\s{}]|\\{(id|set|lowerCaseSet|number|paddedNumber)\\})+$'
    AND image_url_template ~ '\\{(id|number|paddedNumber)\\}'
  )
);
INSERT INTO catalogue_settings DEFAULT VALUES;

-- Setting the base_id of a card's own printing links that card to another. These two functions move its reprints too.
CREATE FUNCTION resolve_base_id() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  NEW.base_id := coalesce((SELECT base_id FROM printings WHERE id = NEW.base_id), NEW.base_id);
  RETURN NEW;
END $$;

CREATE FUNCTION move_reprints() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  UPDATE printings SET base_id = NEW.base_id WHERE base_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER resolve_base_id BEFORE INSERT OR UPDATE ON printings
  FOR EACH ROW WHEN (NEW.base_id <> NEW.id) EXECUTE FUNCTION resolve_base_id();
CREATE TRIGGER move_reprints AFTER UPDATE ON printings
  FOR EACH ROW WHEN (OLD.base_id = OLD.id AND NEW.base_id <> NEW.id) EXECUTE FUNCTION move_reprints();

CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON catalogue_settings
  EXECUTE FUNCTION reject_statement();

CREATE TRIGGER protect_edits BEFORE INSERT OR UPDATE OR DELETE ON expansions
  FOR EACH ROW EXECUTE FUNCTION protect_operator_edits('code');
CREATE TRIGGER protect_edits BEFORE INSERT OR UPDATE OR DELETE ON cards
  FOR EACH ROW EXECUTE FUNCTION protect_operator_edits('id');
CREATE TRIGGER protect_edits BEFORE INSERT OR UPDATE OR DELETE ON printings
  FOR EACH ROW EXECUTE FUNCTION protect_operator_edits('id');

-- BEFORE, so that every writer locks the revision row first and writers cannot deadlock.
CREATE TRIGGER bump_revision BEFORE UPDATE ON catalogue_settings
  EXECUTE FUNCTION bump_content_revision('catalogue');
CREATE TRIGGER bump_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON expansions
  EXECUTE FUNCTION bump_content_revision('catalogue');
CREATE TRIGGER bump_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON cards
  EXECUTE FUNCTION bump_content_revision('catalogue');
CREATE TRIGGER bump_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON printings
  EXECUTE FUNCTION bump_content_revision('catalogue');
`

export const catalogueMigration = contentTracking + validators + tables
