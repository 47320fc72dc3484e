import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { useTestServer } from '../support/test-server.ts'
import { createDraft } from './deck-fixtures.ts'
import { startDevice, syncInOrder } from './test-device.ts'

const server = useTestServer()

const arbitraryOperation = fc.record({
  deviceIndex: fc.nat(1),
  deckIndex: fc.nat(1),
  action: fc.constantFrom('create', 'edit', 'edit', 'delete', 'sync', 'syncWithLostReply', 'restart'),
})

/** Each edit has a unique one-word name, which a conflict copy keeps as its first word. */
const getEditName = ({ content }) => content.name.split(' ')[0]

async function applyOperation({ player, devices, liveEditNames, deletedIds }, operation, editName) {
  const { deviceIndex, deckIndex, action } = operation
  const device = devices[deviceIndex]
  const deck = device.listDecks()[deckIndex]
  if (action === 'sync') await device.syncOnce()
  if (action === 'syncWithLostReply') await device.syncOnce('dropsReplies')
  if (action === 'restart') {
    device.store.close()
    devices[deviceIndex] = await startDevice(player, device.items)
  }
  if (action === 'create') {
    await device.store.createDeck(createDraft(editName))
    liveEditNames.add(editName)
  }
  if (action === 'edit' && deck) {
    await device.renameDeck(deck.id, editName)
    liveEditNames.delete(getEditName(deck))
    liveEditNames.add(editName)
  }
  if (action === 'delete' && deck) {
    await device.store.deleteDeck(deck.id)
    liveEditNames.delete(getEditName(deck))
    deletedIds.add(deck.id)
  }
}

test('two devices converge after any operations, with every edit kept and no deleted deck restored', async () => {
  const property = fc.asyncProperty(
    fc.array(arbitraryOperation, { minLength: 30, maxLength: 40 }),
    async (operations) => {
      const player = await server.createPlayer()
      const devices = [await startDevice(player), await startDevice(player)]
      const model = { player, devices, liveEditNames: new Set(), deletedIds: new Set() }
      for (const [index, operation] of operations.entries()) await applyOperation(model, operation, `edit${index}`)

      const [phone, tablet] = devices
      await syncInOrder(phone, tablet, phone)
      expect(phone.listNames()).toEqual(tablet.listNames())
      expect(phone.listDecks().map(getEditName)).toEqual(expect.arrayContaining([...model.liveEditNames]))
      expect(phone.listDecks().filter(({ id }) => model.deletedIds.has(id))).toEqual([])
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 25 })
})
