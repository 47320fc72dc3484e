import { randomUUID } from 'node:crypto'
import { createDeckStore } from '@deck/app/features/decks/store/deck-store.ts'
import { ApiError } from '@deck/app/services/api-error.ts'
import { createDraft } from './deck-fixtures.ts'

/** A step is a storage write, a request or a reply. All of them fail once `remainingStepCount` reaches 0. */
function consumeStep(device) {
  if (device.remainingStepCount-- <= 0) throw new Error('The app was terminated')
}

export function createDeviceApi(player, device) {
  const unreachableError = new ApiError(0, { code: 'unreachable', message: 'No reply' })
  return {
    async call({ method, path }, { params, query, body }) {
      if (device.network === 'offline') throw unreachableError
      consumeStep(device)
      const url = `${path.replace(':id', params?.id)}?${new URLSearchParams(query)}`
      const reply = await player.sendRequest(method, url, body)
      consumeStep(device)
      if (device.network === 'dropsReplies') throw unreachableError
      if (reply.status >= 400) throw new ApiError(reply.status, reply.body)
      return reply.body
    },
  }
}

export function createMapStorage(items, beforeWrite = () => {}) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    removeItem: async (key) => items.delete(key),
    async setItem(key, value) {
      beforeWrite()
      items.set(key, value)
    },
  }
}

export async function loadDeckStore({ userId, api, deviceStorage }) {
  const store = createDeckStore({
    userId,
    api,
    deviceStorage,
    createId: randomUUID,
    formatCopyName: (name) => `${name} (copy)`,
    onConflictCopy: () => {},
  })
  await store.loadData()
  return store
}

/** Starts the app for `player`, or for the guest if null. `items` is the device's storage. */
export async function startDevice(player, items = new Map()) {
  const device = { items, network: 'offline', isStorageFull: false, remainingStepCount: Infinity }
  const store = await loadDeckStore({
    userId: player?.id ?? null,
    api: createDeviceApi(player, device),
    deviceStorage: createMapStorage(items, () => {
      if (device.isStorageFull) throw new Error('Storage is full')
      consumeStep(device)
    }),
  })
  const getRecords = () => store.state.getState().records
  const listDecks = () => [...getRecords().values()].filter(({ content }) => content)

  return Object.assign(device, {
    store,
    listDecks,
    listNames: () =>
      listDecks()
        .map(({ content }) => content.name)
        .sort(),
    renameDeck: (id, name) =>
      store.saveDeck(id, { content: createDraft(name), baseContent: getRecords().get(id).content }),
    /** The device is offline except during this call. */
    async syncOnce(network = 'online') {
      // Waits for the failure of the sync that the last save started.
      await store.syncData()
      device.network = network
      await store.syncData()
      device.network = 'offline'
    },
  })
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncOnce()
}
