import { expect, test } from '@jest/globals'
import { sql } from 'kysely'
import { useTestServer } from '../support/test-server.ts'

const server = useTestServer()
const executeSql = (statement) => sql.raw(statement).execute(server.db)

test.each([
  ['hp = 75', 'cards_hp_check'],
  ['hp = NULL', 'pokemon_has_battle_columns'],
  ["name = ' '", 'content_name'],
  ["weakness = 'ice'", 'pokemon_type'],
  ["stage = 'stage1'", 'evolves_from_matches_stage'],
  ['is_mega = true', 'mega_is_ex'],
  ["trainer_kind = 'fossil'", 'pokemon_has_no_trainer_columns'],
  ["tags = '{NULL}'", 'cards_tags_check'],
  [`names = '{"xx": "Name"}'`, 'cards_names_check'],
  [`attacks = '[{"name": "Tackle"}]'`, 'cards_attacks_check'],
  [`attacks = jsonb_set(attacks, '{0,damage}', '"40"')`, 'cards_attacks_check'],
  [`attacks = jsonb_set(attacks, '{0,cost}', '["dragon"]')`, 'cards_attacks_check'],
  [`ability = '{"name": "Overgrow"}'`, 'cards_ability_check'],
])('a card rejects %s', async (assignment, expected) => {
  await expect(executeSql(`UPDATE cards SET ${assignment} WHERE id = 'A1-001'`)).rejects.toThrow(expected)
})

test.each([
  ["tier = 'C'", 'archetypes_tier_check'],
  ['wins = -1', 'archetypes_wins_check'],
  ["share = 'NaN'", 'archetypes_share_check'],
  ["energy_types = '{}'", 'archetypes_energy_types_check'],
  ["energy_types = '{fire,fire}'", 'archetypes_energy_types_check'],
  ["key_card_ids = '{A1-001}'", 'must be in its decklist'],
  [`trend = '{"recentShare": 5}'`, 'archetypes_trend_check'],
  [`flexible_cards = '[{"cardId": "A1-001", "share": 101}]'`, 'archetypes_flexible_cards_check'],
  [`flexible_cards = '[{"cardId": "Pikachu", "share": 10}]'`, 'card_id'],
  ["decklist = '{}'", 'expected an array'],
  ["decklist = '[]'", 'at least one Basic'],
  ['decklist = decklist - 0', '20 cards required'],
  ['decklist = decklist || decklist', 'at most 2 copies'],
  [`decklist = jsonb_set(decklist, '{0,cardId}', '"Z9-001"')`, 'unknown card Z9-001'],
])('an archetype rejects %s', async (assignment, expected) => {
  await expect(executeSql(`UPDATE archetypes SET ${assignment}`)).rejects.toThrow(expected)
})

test.each([
  ["UPDATE cards SET id = 'A1-999' WHERE id = 'A1-001'", 'cards.id cannot be changed'],
  ["UPDATE printings SET number = 999 WHERE id = 'A1-001'", 'id_matches_set_code_and_number'],
  ["UPDATE printings SET rarity = 'rare' WHERE id = 'A1-001'", 'printings_rarity_check'],
  ["UPDATE expansions SET released_at = 'infinity'", 'content_date'],
  ["DELETE FROM expansions WHERE code = 'A1'", 'foreign key'],
  ["DELETE FROM cards WHERE name = 'Poké Ball'", 'invalidates the decklist'],
  ["UPDATE cards SET name = 'Poké Ball' WHERE id = 'P-A-007'", 'invalidates the decklist'],
  ["UPDATE meta_results SET source_url = 'not a link'", 'source_url_check'],
  ["UPDATE catalogue_settings SET image_url_template = 'http://example.com/{id}'", 'image_url_template_check'],
  ["UPDATE catalogue_settings SET image_url_template = 'https://example.com/{id}/{size}'", 'image_url_template_check'],
  ['DELETE FROM catalogue_settings', 'DELETE is not allowed'],
  ['DELETE FROM meta_results', 'DELETE is not allowed'],
])('rejects %s', async (statement, expected) => {
  await expect(executeSql(statement)).rejects.toThrow(expected)
})
