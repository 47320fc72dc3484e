import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { getArchetypeDeck, splitTitleName } from '@deck/domain/meta'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { bundledMeta } from '@deck/server/bundled/meta'
import { createArchetypeId } from '@deck/server/features/meta/archetype-id'
import { expect, test } from '@jest/globals'
import { importMeta } from '../src/data/import-meta.ts'
import { ARCHETYPE_GUIDES, BUNDLED_RESULTS } from '../src/data/meta-guides.ts'

const deck = getArchetypeDeck(bundledMeta.archetypes[0])
const keyCard = bundledCatalogue.findCard(deck.cards[0].cardId)

async function importArchetype({ archetype = {}, list = {}, guide = {} } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'import-meta-'))
  const writeRow = (fileName, row) => writeFile(path.join(directory, fileName), `${JSON.stringify(row)}\n`)
  const record = { wins: 600, losses: 400, ties: 50 }
  const cards = deck.cards.map(({ cardId, count }) => [cardId, count])
  const guides = { example: { keyCards: [keyCard.name], strategy: 'Attack.', ...guide } }
  try {
    await writeRow('archetypes.jsonl', {
      id: 'example',
      name: 'Example',
      share: 0.0411,
      list: 7,
      ...record,
      ...archetype,
    })
    await writeRow('lists.jsonl', { id: 7, cards, energy: deck.energyTypes, ...list })
    const meta = await importMeta(directory, { catalogue: bundledCatalogue, guides, results: BUNDLED_RESULTS })
    return meta.archetypes[0]
  } finally {
    await rm(directory, { recursive: true })
  }
}

test('merges an archetype with its list and guide', async () => {
  expect(await importArchetype()).toMatchObject({
    name: 'Example',
    tier: 'S',
    winRate: 60,
    share: 4.11,
    decklist: deck.cards,
    keyCardIds: [keyCard.id],
    strategy: 'Attack.',
  })
})

test.each([
  { overrides: { archetype: { id: 'other' } }, expected: 'other has no entry in meta-guides.ts' },
  { overrides: { archetype: { list: 8 } }, expected: 'missing list 8' },
  { overrides: { archetype: { wins: -1 } }, expected: 'archetypes.jsonl: Line 1' },
  { overrides: { list: { cards: [['A1-001', 2]] } }, expected: '20 cards required' },
  { overrides: { guide: { keyCards: ['Missing card'] } }, expected: 'Missing card is not in the list' },
])('rejects with "$expected"', async ({ overrides, expected }) => {
  await expect(importArchetype(overrides)).rejects.toThrow(expected)
})

test('data/meta.json contains the current strategy texts', () => {
  const expected = Object.entries(ARCHETYPE_GUIDES).map(([key, { strategy }]) => [createArchetypeId(key), strategy])
  expect(new Map(bundledMeta.archetypes.map(({ id, strategy }) => [id, strategy]))).toEqual(new Map(expected))
})

test('no two bundled archetypes are named after the same Pokémon', () => {
  const titleKeys = bundledMeta.archetypes.map(({ name }) => splitTitleName(name).sort().join())
  expect(new Set(titleKeys).size).toBe(titleKeys.length)
})
