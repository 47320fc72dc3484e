import { randomUUID } from 'node:crypto'
import { describe, expect, test } from '@jest/globals'
import { importBundledCatalogue } from '../../src/adapters/catalogue/catalogue-store.ts'
import { importBundledMeta } from '../../src/adapters/meta/meta-store.ts'
import { bundledCatalogue } from '../../src/bundled/catalogue.ts'
import { bundledMeta } from '../../src/bundled/meta.ts'
import { prepareDatabase } from '../../src/prepare-database.ts'
import { useTestServer } from '../support/test-server.ts'

const server = useTestServer()

const updateRow = (table, id, values) => server.db.updateTable(table).set(values).where('id', '=', id).execute()
const deleteRow = (table, id) => server.db.deleteFrom(table).where('id', '=', id).execute()
const findRow = (table, id) => server.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst()

test('a restart with unchanged bundled data writes nothing', async () => {
  const listRevisions = () => server.db.selectFrom('contentRevisions').selectAll().orderBy('name').execute()
  const expected = await listRevisions()
  await prepareDatabase(server.databaseUrl)
  expect(await listRevisions()).toEqual(expected)
})

describe('a new bundled catalogue', () => {
  function importCard(id, changes = {}, printings = bundledCatalogue.listPrintings(id)) {
    const cards = [{ ...bundledCatalogue.findCard(id), ...changes }]
    return importBundledCatalogue(server.db, { version: randomUUID(), expansions: [], cards, printings })
  }

  test('updates every column except those that an operator edited', async () => {
    await updateRow('cards', 'A1-001', { hp: 200 })
    await updateRow('cards', 'A1-001', { weakness: null })
    await importCard('A1-001', { hp: 10, weakness: 'water', retreat: 4 })
    expect(await findRow('cards', 'A1-001')).toMatchObject({ hp: 200, weakness: null, retreat: 4 })
  })

  test('updates a column that the operator removed from edited_columns', async () => {
    await updateRow('cards', 'A1-002', { hp: 200 })
    await updateRow('cards', 'A1-002', { editedColumns: [] })
    await importCard('A1-002', { hp: 10 })
    expect(await findRow('cards', 'A1-002')).toMatchObject({ hp: 10 })
  })

  test('skips and reports a row whose edited and imported columns conflict', async () => {
    await updateRow('cards', 'A1-004', { isMega: true })
    const skippedRows = await importCard('A1-004', { isEx: false })
    expect(skippedRows).toMatchObject([{ key: 'A1-004', reason: expect.stringContaining('mega_is_ex') }])
    expect(await findRow('cards', 'A1-004')).toMatchObject({ isEx: true, isMega: true })
  })

  test('does not restore a deleted card, even if it has a new printing', async () => {
    await deleteRow('cards', 'A1-005')
    await importCard('A1-005', {}, [{ ...bundledCatalogue.findPrinting('A1-005'), id: 'A1-900', number: 900 }])
    expect(await findRow('cards', 'A1-005')).toBeUndefined()
  })

  test('keeps a card that an operator added', async () => {
    const card = { ...bundledCatalogue.findCard('A1-001'), id: 'A1-901', name: 'Added card' }
    const printing = { id: card.id, baseId: card.id, setCode: 'A1', number: 901, rarity: '◊1' }
    await server.db
      .insertInto('cards')
      .values({ ...card, attacks: JSON.stringify(card.attacks) })
      .execute()
    await server.db.insertInto('printings').values(printing).execute()
    await importCard('A1-001', { id: card.id, name: 'Imported card' })
    expect((await server.deps.getCatalogue()).findCard(card.id)).toEqual(card)
  })
})

describe('a new bundled tier list', () => {
  const importMeta = (changes = {}) =>
    importBundledMeta(server.db, { ...bundledMeta, version: randomUUID(), ...changes })
  const findArchetype = async (id) => (await server.deps.getMeta()).archetypes.find((archetype) => archetype.id === id)

  test('updates the record of an archetype and keeps its edited tier', async () => {
    const archetype = bundledMeta.archetypes[0]
    await updateRow('archetypes', archetype.id, { tier: 'B' })
    await importMeta({ archetypes: bundledMeta.archetypes.with(0, { ...archetype, wins: 90, losses: 10 }) })
    expect(await findArchetype(archetype.id)).toMatchObject({ tier: 'B', winRate: 90 })
  })

  test('does not restore a deleted archetype', async () => {
    const { id } = bundledMeta.archetypes[1]
    await deleteRow('archetypes', id)
    await importMeta()
    expect(await findArchetype(id)).toBeUndefined()
  })

  test('deletes an omitted archetype', async () => {
    await importMeta({ archetypes: bundledMeta.archetypes.slice(4) })
    expect(await findRow('archetypes', bundledMeta.archetypes[3].id)).toBeUndefined()
  })

  test('hides an edited archetype while it is omitted, and restores it with its edit', async () => {
    const { id } = bundledMeta.archetypes[2]
    await importMeta()
    await updateRow('archetypes', id, { strategy: 'Edited.' })
    await importMeta({ archetypes: bundledMeta.archetypes.slice(4) })
    expect(await findArchetype(id)).toBeUndefined()
    await importMeta()
    expect(await findArchetype(id)).toMatchObject({ strategy: 'Edited.' })
  })

  test('keeps listing an archetype that an operator added', async () => {
    const { decklist, energyTypes, keyCardIds } = bundledMeta.archetypes[0]
    const row = { id: randomUUID(), name: 'Added', tier: 'A', strategy: 'Attack.', energyTypes, keyCardIds }
    await server.db
      .insertInto('archetypes')
      .values({ ...row, decklist: JSON.stringify(decklist) })
      .execute()
    await importMeta()
    expect(await findArchetype(row.id)).toMatchObject(row)
  })

  test('skips and reports an archetype with a card that is not in the database', async () => {
    const archetype = { ...bundledMeta.archetypes[4], decklist: [{ cardId: 'Z9-001', count: 2 }] }
    const skippedRows = await importMeta({ archetypes: [archetype] })
    expect(skippedRows).toMatchObject([{ key: archetype.id, reason: expect.stringContaining('illegal') }])
    expect(await findArchetype(archetype.id)).toBeUndefined()
  })

  test('does not replace newer results', async () => {
    await importMeta({ lastResultDate: bundledMeta.firstResultDate, eventCount: 1 })
    expect((await server.deps.getMeta()).eventCount).toBe(bundledMeta.eventCount)
  })
})
