import { createCollectionStore } from '@deck/app/features/collection/collection-store.ts'
import { beforeEach, expect, test } from '@jest/globals'
import { bundledCatalogue } from '../../src/bundled/catalogue.ts'
import { createDeviceApi, createMapStorage } from '../decks/test-device.ts'
import { useTestServer } from '../support/test-server.ts'

// These tests run the app's collection store against the real server.
const server = useTestServer()

let player
beforeEach(async () => {
  player = await server.createPlayer()
})

/** Starts offline, for `owner` or for the guest if null. `items` is the device's storage. */
async function startDevice(owner, items = new Map()) {
  const device = { items, network: 'offline', remainingStepCount: Infinity }
  const api = createDeviceApi(owner, device)
  const store = createCollectionStore({ userId: owner?.id ?? null, api, deviceStorage: createMapStorage(items) })
  await store.loadData()
  return Object.assign(device, { store, getCopies: () => store.state.getState().copies })
}

async function syncDevices(...devices) {
  for (const device of devices) {
    device.network = 'online'
    await device.store.syncData()
    device.network = 'offline'
  }
}

const uploadCopies = (copies) => player.sendRequest('PATCH', '/collection', { copies })
const getServerCopies = async () => (await player.sendRequest('GET', '/collection')).body.copies

test('ten quick taps add ten copies', async () => {
  const phone = await startDevice(player)
  phone.network = 'online'
  await Promise.all(Array.from({ length: 10 }, () => phone.store.addCopies('A1-001', 1)))
  await syncDevices(phone)
  expect(await getServerCopies()).toEqual({ 'A1-001': 10 })
})

test('an offline edit survives a restart and syncs later', async () => {
  const phone = await startDevice(player)
  await phone.store.addCopies('A1-001', 2)
  await syncDevices(await startDevice(player, phone.items))
  expect(await getServerCopies()).toEqual({ 'A1-001': 2 })
})

test('offline edits of different cards on two devices both survive', async () => {
  await uploadCopies({ 'A1-001': 1 })
  const [phone, tablet] = [await startDevice(player), await startDevice(player)]
  await syncDevices(phone, tablet)
  await phone.store.addCopies('A1-001', -1)
  await tablet.store.addCopies('A1-002', 2)
  await syncDevices(phone, tablet, phone)
  expect([phone.getCopies(), tablet.getCopies()]).toEqual([{ 'A1-002': 2 }, { 'A1-002': 2 }])
})

test('a failed first download is reported, and a retry restores everything', async () => {
  await uploadCopies({ 'A1-001': 5 })
  const phone = await startDevice(player)
  await phone.store.syncData()
  expect(phone.store.state.getState().syncError).toMatchObject({ code: 'unreachable' })
  await syncDevices(phone)
  expect(phone.getCopies()).toEqual({ 'A1-001': 5 })
})

test("a tap before the first download does not lower the server's count", async () => {
  await uploadCopies({ 'A1-001': 5 })
  const phone = await startDevice(player)
  await phone.store.addCopies('A1-001', 1)
  await syncDevices(phone)
  expect(await getServerCopies()).toEqual({ 'A1-001': 5 })
})

test("the guest's collection joins the account at sign-in", async () => {
  const guestPhone = await startDevice(null)
  await guestPhone.store.addCopies('A1-001', 2)
  await syncDevices(await startDevice(player, guestPhone.items))
  expect(await getServerCopies()).toEqual({ 'A1-001': 2 })
})

test("another account on the device does not see the player's collection", async () => {
  const phone = await startDevice(player)
  await phone.store.addCopies('A1-001', 2)
  expect((await startDevice(await server.createPlayer(), phone.items)).getCopies()).toEqual({})
})

test('every printing of the catalogue fits in one request', async () => {
  const copies = Object.fromEntries(bundledCatalogue.printings.map(({ id }) => [id, 9999]))
  await uploadCopies(copies)
  expect(await getServerCopies()).toEqual(copies)
})
