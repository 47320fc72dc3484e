import { beforeEach, expect, test } from '@jest/globals'
import { useTestServer } from '../support/test-server.ts'
import { createDraft } from './deck-fixtures.ts'
import { startDevice, syncInOrder } from './test-device.ts'

// These tests run the app's deck store against the real server.
const server = useTestServer()

let player, phone, tablet, deckId

beforeEach(async () => {
  player = await server.createPlayer()
  phone = await startDevice(player)
  tablet = await startDevice(player)
  deckId = await phone.store.createDeck(createDraft('Original'))
  await syncInOrder(phone, tablet)
})

function expectNamesOnBothDevices(expectedNames) {
  expect([phone.listNames(), tablet.listNames()]).toEqual([expectedNames, expectedNames])
}

test('an offline edit survives a restart and syncs later', async () => {
  await phone.renameDeck(deckId, 'Edited')
  phone = await startDevice(player, phone.items)
  await syncInOrder(phone, tablet)
  expectNamesOnBothDevices(['Edited'])
})

test('a deletion reaches the other device', async () => {
  await phone.store.deleteDeck(deckId)
  await syncInOrder(phone, tablet, phone)
  expectNamesOnBothDevices([])
})

test('two edits of one deck are both kept, one as a copy', async () => {
  await phone.renameDeck(deckId, 'Phone')
  await tablet.renameDeck(deckId, 'Tablet')
  await syncInOrder(phone, tablet, phone)
  expectNamesOnBothDevices(['Phone', 'Tablet (copy)'])
})

test.each(['deletion', 'edit'])('an edit of a deleted deck becomes a copy when the %s syncs first', async (first) => {
  await phone.store.deleteDeck(deckId)
  await tablet.renameDeck(deckId, 'Edited')
  await (first === 'deletion' ? syncInOrder(phone, tablet, phone) : syncInOrder(tablet, phone, tablet))
  expectNamesOnBothDevices(['Edited (copy)'])
})

test('an edit after a lost reply and a restart creates no copy', async () => {
  await phone.renameDeck(deckId, 'First edit')
  await phone.syncOnce('dropsReplies')
  phone = await startDevice(player, phone.items)
  await phone.renameDeck(deckId, 'Second edit')
  await syncInOrder(phone, tablet)
  expectNamesOnBothDevices(['Second edit'])
})

// A conflicting edit takes 10 steps: 3 for the refused save, 4 for its copy and 3 for the download.
const SYNC_STEP_INDEXES = Array.from({ length: 10 }, (_, index) => index)

test.each(SYNC_STEP_INDEXES)('closing the app at step %i of a sync loses and duplicates nothing', async (stepIndex) => {
  await tablet.renameDeck(deckId, 'Tablet')
  await phone.renameDeck(deckId, 'Phone')
  await tablet.store.createDeck(createDraft('Downloaded'))
  await tablet.syncOnce()

  phone.remainingStepCount = stepIndex
  await phone.syncOnce()
  expect(phone.store.state.getState().syncError).toEqual(new Error('The app was terminated'))

  phone = await startDevice(player, phone.items)
  await syncInOrder(phone, tablet)
  expectNamesOnBothDevices(['Downloaded', 'Phone (copy)', 'Tablet'])
})

test('a retry after a lost reply does not restore a deck that was deleted since', async () => {
  await phone.renameDeck(deckId, 'Edited')
  await phone.syncOnce('dropsReplies')
  await tablet.syncOnce()
  await tablet.store.deleteDeck(deckId)
  await syncInOrder(tablet, phone, tablet)
  expectNamesOnBothDevices([])
})

test('a new deck that is deleted after a lost reply is deleted on the server', async () => {
  const newDeckId = await phone.store.createDeck(createDraft('Temporary'))
  await phone.syncOnce('dropsReplies')
  await phone.store.deleteDeck(newDeckId)
  await syncInOrder(phone, tablet)
  expectNamesOnBothDevices(['Original'])
})

test('saving does not overwrite a version that arrived while the builder was open', async () => {
  await tablet.renameDeck(deckId, 'Tablet')
  await syncInOrder(tablet, phone)
  await phone.store.saveDeck(deckId, { content: createDraft('Phone'), baseContent: createDraft('Original') })
  expect(phone.listNames()).toEqual(['Phone (copy)', 'Tablet'])
})

test("a second account on the device receives none of the first account's decks", async () => {
  await phone.renameDeck(deckId, 'Queued')
  const secondAccount = await startDevice(await server.createPlayer(), phone.items)
  await secondAccount.syncOnce()
  expect(secondAccount.listNames()).toEqual([])
})

test("an account's queued edit survives a second account's session on the device", async () => {
  await phone.renameDeck(deckId, 'Queued')
  const secondAccount = await startDevice(await server.createPlayer(), phone.items)
  await secondAccount.store.createDeck(createDraft('Second account'))
  await secondAccount.syncOnce()
  phone = await startDevice(player, phone.items)
  await syncInOrder(phone, tablet)
  expectNamesOnBothDevices(['Queued'])
})

test("the guest's decks move to the account at sign-in", async () => {
  const guest = await startDevice(null, phone.items)
  await guest.store.createDeck(createDraft('Guest'))
  phone = await startDevice(player, phone.items)
  await syncInOrder(phone, tablet)
  expectNamesOnBothDevices(['Guest', 'Original'])
  expect((await startDevice(null, phone.items)).listNames()).toEqual([])
})

test('a save that the device cannot store is rejected', async () => {
  phone.isStorageFull = true
  await expect(phone.renameDeck(deckId, 'Edited')).rejects.toThrow('Storage is full')
  expect(phone.listNames()).toEqual(['Original'])
})

test('storage of a newer format version is not overwritten', async () => {
  const storedItems = [[`decks.${player.id}`, JSON.stringify({ version: 2, value: {} })]]
  phone = await startDevice(player, new Map(storedItems))
  await expect(phone.store.createDeck(createDraft('New'))).rejects.toThrow('unreadable')
  expect([...phone.items]).toEqual(storedItems)
})

test('a malformed record does not hide the other decks', async () => {
  const key = `decks.${player.id}`
  const { version, value } = JSON.parse(phone.items.get(key))
  phone.items.set(key, JSON.stringify({ version, value: [{ id: 7 }, ...value] }))
  expect((await startDevice(player, phone.items)).listNames()).toEqual(['Original'])
})
