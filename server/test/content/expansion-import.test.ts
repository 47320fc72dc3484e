import { randomUUID } from 'node:crypto'
import { getArtworkUrl } from '@deck/domain/cards'
import { describe, expect, test } from '@jest/globals'
import { importBundledCatalogue } from '../../src/adapters/catalogue/catalogue-store.ts'
import { importExpansions } from '../../src/adapters/catalogue/expansion-import.ts'
import { bundledCatalogue } from '../../src/bundled/catalogue.ts'
import { useTestServer } from '../support/test-server.ts'
import { createExpansionSource, createPrinting } from './expansion-fixtures.ts'

const UNKNOWN_TEXT = 'Swap seats with your opponent.'

const server = useTestServer()
const importPrintings = (...printings) => importExpansions(server.db, createExpansionSource(printings))
const findCard = async (id) => (await server.deps.getCatalogue()).findCard(id)
const updateRow = (table, id, values) => server.db.updateTable(table).set(values).where('id', '=', id).execute()
const withAttackText = (text) => ({ attacks: [{ name: 'Test Bolt', cost: [], damage: 10, text }] })

test('a text that differs from a known one in its number gets that script', async () => {
  const { cards, unsimulatedCards } = await importPrintings(
    createPrinting(1, withAttackText('Heal 170 damage from this Pokémon.')),
  )
  expect(unsimulatedCards).toEqual([])
  expect(Object.values(cards[0].attacks[0].effect.parameters)).toEqual([170])
})

test('a card with an unknown text is listed and keeps its printed text', async () => {
  const { unsimulatedCards } = await importPrintings(createPrinting(2, withAttackText(UNKNOWN_TEXT)))
  expect(unsimulatedCards).toMatchObject([
    { id: 'Z1-002', attacks: [{ effect: { script: null, description: UNKNOWN_TEXT } }] },
  ])
})

test('a dry run reports the difference and changes nothing', async () => {
  const { changes } = await importExpansions(server.db, createExpansionSource([createPrinting(3)]), { isDryRun: true })
  expect(changes).toContainEqual({ table: 'cards', key: 'Z1-003', isAdded: true, fields: [] })
  expect(await findCard('Z1-003')).toBeUndefined()
})

test('a second import reports only the changed field', async () => {
  await importPrintings(createPrinting(4))
  const { changes } = await importPrintings(createPrinting(4, { hp: 130 }))
  expect(changes).toMatchObject([{ key: 'Z1-004', fields: [{ field: 'hp', before: 120, after: 130 }] }])
})

test('a corrected name stays after another import, and is reported', async () => {
  await importPrintings(createPrinting(5))
  await updateRow('cards', 'Z1-005', { name: 'Corrected' })
  const { preservedEdits } = await importPrintings(createPrinting(5))
  expect((await findCard('Z1-005')).name).toBe('Corrected')
  expect(preservedEdits).toMatchObject([{ key: 'Z1-005', fields: [{ field: 'name' }] }])
})

test('a printing with the name and deck code number of a stored card becomes its reprint', async () => {
  const { name, deckBuilderNr } = bundledCatalogue.findCard('A1-001')
  await importPrintings(createPrinting(6, { name, deckBuilderNr }))
  expect((await findCard('Z1-006')).id).toBe('A1-001')
})

test.each([
  ['Farfetch’d', "Farfetch'd"],
  ['Mr.\u00a0Mime', 'Mr. Mime'],
  ['Flabe\u0301be\u0301', 'Flabébé'],
])('the name %j is imported as %j', (name, expected) => {
  expect(createPrinting(7, { name }).name).toBe(expected)
})

test('a translation that repeats its region is corrected', () => {
  expect(createPrinting(7, { names: { ja: 'ガラル ガラル ニャース' } }).names).toEqual({ ja: 'ガラル ニャース' })
})

test('a new card takes its missing translations from a stored card with the same name', async () => {
  await importPrintings(createPrinting(7, { name: 'Bulbasaur', names: { de: 'Testsam' } }))
  expect((await findCard('Z1-007')).names).toMatchObject({ de: 'Testsam', fr: 'Bulbizarre', ja: 'フシギダネ' })
})

test('a misspelled key of an expansion is refused', () => {
  expect(() => createExpansionSource([], { ispromo: true })).toThrow('ispromo')
})

describe('nothing is imported when', () => {
  test.each([
    [{ hp: null }, 'Z1-011 violates pokemon_has_battle_columns'],
    [{ baseId: 'Z1-999' }, 'baseId Z1-999 is neither imported nor stored'],
    [{ baseId: 'A1-001' }, 'deckBuilderNr differs from that of A1-001'],
    [{ deckBuilderNr: 1 }, 'deckBuilderNr 1 belongs to A1-001'],
    [{ stage: 'stage1', evolvesFrom: 'Pikachoo' }, 'no card is named "Pikachoo"'],
    [{ id: 'Z1-010', baseId: 'Z1-010', number: 10 }, 'duplicate id'],
  ])('one printing has %j', async (overrides, expected) => {
    await expect(importPrintings(createPrinting(10), createPrinting(11, overrides))).rejects.toThrow(expected)
    expect(await findCard('Z1-010')).toBeUndefined()
  })

  test('the file has fewer printings than cardCount', async () => {
    const source = createExpansionSource([createPrinting(10)], { cardCount: 2 })
    await expect(importExpansions(server.db, source)).rejects.toThrow('cardCount is 2')
  })

  test('a card conflicts with an edit', async () => {
    await importPrintings(createPrinting(12, { name: 'Testmon ex', isEx: true }))
    await updateRow('cards', 'Z1-012', { isMega: true })
    await expect(importPrintings(createPrinting(10), createPrinting(12))).rejects.toThrow('mega_is_ex')
    expect(await findCard('Z1-010')).toBeUndefined()
  })
})

test.each(['Toxapex', 'Rotom Dex', 'Pokédex'])('%s is not an ex, in the catalogue or in an import', (name) => {
  expect(bundledCatalogue.cards.find((card) => card.name === name).isEx).toBe(false)
  expect(() => createPrinting(20, { name, isEx: true })).toThrow('isEx')
})

describe('a later bundled catalogue', () => {
  const importBundledCard = (card) =>
    importBundledCatalogue(server.db, { version: randomUUID(), expansions: [], cards: [card], printings: [] })

  test('does not overwrite an imported card', async () => {
    const { cards } = await importPrintings(createPrinting(30))
    await importBundledCard({ ...cards[0], hp: 10 })
    expect(await findCard('Z1-030')).toEqual(cards[0])
  })

  test('adds the script that an imported card lacks', async () => {
    const { effect } = bundledCatalogue.findCard('C1-001').attacks[0]
    const { cards } = await importPrintings(createPrinting(31, withAttackText(UNKNOWN_TEXT)))
    await importBundledCard({ ...cards[0], attacks: [{ ...cards[0].attacks[0], effect }] })
    expect((await findCard('Z1-031')).attacks[0].effect).toEqual(effect)
  })
})

test('linking two cards keeps every printing of both', async () => {
  const expected = ['A1-094', 'A1a-025'].flatMap((id) => bundledCatalogue.listPrintings(id)).map(({ id }) => id)
  await updateRow('printings', 'A1-094', { baseId: 'A1a-025' })
  const printings = (await server.deps.getCatalogue()).listPrintings('A1-094')
  expect(printings.map(({ id }) => id).sort()).toEqual(expected.sort())
})

test('the image URL template reaches the catalogue', async () => {
  const imageUrlTemplate = 'https://images.example.com/{lowerCaseSet}/{paddedNumber}.webp'
  await server.db.updateTable('catalogueSettings').set({ imageUrlTemplate }).execute()
  expect(getArtworkUrl('A1-036', await server.deps.getCatalogue())).toBe('https://images.example.com/a1/036.webp')
})
