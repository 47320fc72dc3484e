import { randomUUID } from 'node:crypto'
import { MAX_DECKS_PER_USER } from '@deck/domain/decks'
import { beforeEach, describe, expect, test } from '@jest/globals'
import { listDeckChanges, removeDeck, saveDeck } from '../../src/features/decks/sync-decks.ts'
import { useTestServer } from '../support/test-server.ts'
import { createDraft } from './deck-fixtures.ts'
import { createMemoryDeckStore } from './memory-deck-store.ts'

const server = useTestServer()

describe.each([
  ['PostgreSQL', () => server.deps.decks],
  ['in-memory', createMemoryDeckStore],
])('decks in the %s store', (_storeName, createStore) => {
  const id = randomUUID()
  let deps, userId

  beforeEach(async () => {
    deps = { decks: createStore(), clock: server.clock }
    userId = (await server.createPlayer()).id
  })

  const saveDraft = (name, overrides) =>
    saveDeck(deps, { userId, id, baseRevision: 0, content: createDraft(name), ...overrides })
  const deleteDraft = (baseRevision, overrides) => removeDeck(deps, { userId, id, baseRevision, ...overrides })
  const listChanges = (afterRevision = 0) => listDeckChanges(deps, userId, afterRevision)
  const listNames = async (afterRevision) => (await listChanges(afterRevision)).decks.map((deck) => deck.name)
  const countFulfilled = async (promises) =>
    (await Promise.allSettled(promises)).filter(({ status }) => status === 'fulfilled').length

  test('a draft is stored as sent', async () => {
    await saveDraft('First')
    const updatedAt = server.clock.now().toISOString()
    expect(await listChanges()).toEqual({
      decks: [{ ...createDraft('First'), id, revision: 1, updatedAt }],
      deletedIds: [],
      revision: 1,
    })
  })

  test('an edit of the current revision replaces the deck', async () => {
    await saveDraft('Second', { baseRevision: await saveDraft('First') })
    expect(await listNames()).toEqual(['Second'])
  })

  test('an edit of a stale revision is refused with the current deck', async () => {
    const baseRevision = await saveDraft('First')
    await saveDraft('Second', { baseRevision })
    await expect(saveDraft('Stale', { baseRevision })).rejects.toMatchObject({
      code: 'deck_conflict',
      details: { deck: { name: 'Second' } },
    })
  })

  test('saving identical content creates no revision', async () => {
    expect([await saveDraft('First'), await saveDraft('First')]).toEqual([1, 1])
  })

  test('a retry does not undo a later edit', async () => {
    const mutationId = randomUUID()
    const baseRevision = await saveDraft('First', { mutationId })
    await saveDraft('Second', { baseRevision })
    expect(await saveDraft('First', { mutationId })).toBe(baseRevision)
    expect(await listNames()).toEqual(['Second'])
  })

  test('only one of several concurrent edits is accepted', async () => {
    const baseRevision = await saveDraft('First')
    expect(await countFulfilled(['A', 'B', 'C', 'D'].map((name) => saveDraft(name, { baseRevision })))).toBe(1)
  })

  test('a cursor lists only later changes', async () => {
    const revision = await saveDraft('First')
    await saveDraft('Other', { id: randomUUID() })
    expect(await listNames(revision)).toEqual(['Other'])
  })

  test('a repeated deletion is recorded once', async () => {
    const revision = await saveDraft('First')
    await deleteDraft(revision)
    await deleteDraft(revision)
    expect(await listChanges()).toEqual({ decks: [], deletedIds: [id], revision: 2 })
  })

  test('a deleted id cannot be saved again', async () => {
    const baseRevision = await deleteDraft(await saveDraft('First'))
    await expect(saveDraft('First', { baseRevision })).rejects.toMatchObject({ details: { deck: null } })
  })

  test('a deletion of a stale revision is refused', async () => {
    const baseRevision = await saveDraft('First')
    await saveDraft('Second', { baseRevision })
    await expect(deleteDraft(baseRevision)).rejects.toMatchObject({ code: 'deck_conflict' })
  })

  test("saving under another player's deck id leaves that deck unchanged", async () => {
    const baseRevision = await saveDraft('Mine')
    await saveDraft('Theirs', { userId: (await server.createPlayer()).id, baseRevision })
    expect(await listNames()).toEqual(['Mine'])
  })

  test("another player's deck cannot be deleted", async () => {
    const deletion = deleteDraft(await saveDraft('Mine'), { userId: (await server.createPlayer()).id })
    await expect(deletion).rejects.toMatchObject({ code: 'deck_not_found' })
  })

  test('concurrent creations stop at the deck limit', async () => {
    await deps.decks.runTransaction(userId, async (transaction) => {
      const deck = { content: createDraft('Existing'), recentMutations: [], updatedAt: server.clock.now() }
      for (let revision = 1; revision < MAX_DECKS_PER_USER; revision++) {
        await transaction.writeDeck({ ...deck, id: randomUUID(), revision })
      }
    })
    expect(await countFulfilled(['A', 'B', 'C'].map((name) => saveDraft(name, { id: randomUUID() })))).toBe(1)
  })
})
