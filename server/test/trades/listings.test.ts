import { expect, test } from '@jest/globals'
import { bundledCatalogue } from '../../src/bundled/catalogue.ts'
import {
  addListing,
  CHARIZARD,
  getListings,
  getMatchNames,
  getProposal,
  useTradeServer,
  VENUSAUR,
} from './trade-fixtures.ts'

const { server, createTrader, createPendingTrade, createAcceptedTrade } = useTradeServer()

const findPrintingId = (rarity) => bundledCatalogue.printings.find((printing) => printing.rarity === rarity).id
const setTradable = (rarity, isTradable) =>
  server.db.updateTable('tradeRarities').set({ isTradable }).where('rarity', '=', rarity).execute()

test('a duplicate listing merges its quantity', async () => {
  const player = await createTrader({ offers: [VENUSAUR], quantity: 2 })
  await addListing(player, { quantity: 3 })
  expect(await getListings(player)).toMatchObject([{ cardId: VENUSAUR, quantity: 5 }])
})

test('a merge above 9 copies is refused', async () => {
  const player = await createTrader({ offers: [VENUSAUR], quantity: 8 })
  expect((await addListing(player, { quantity: 2 })).body.code).toBe('quantity_limit_reached')
})

test.each([0, 10, 1.5])('quantity %p is refused', async (quantity) => {
  expect((await addListing(await createTrader(), { quantity })).status).toBe(400)
})

test.each(['☆2', '☆3', '✦1', 'crown', 'promo'])('a %s card cannot be listed by default', async (rarity) => {
  const { body } = await addListing(await createTrader(), { cardId: findPrintingId(rarity) })
  expect(body.code).toBe('card_not_tradable')
})

test('a player without a friend ID cannot list', async () => {
  expect((await addListing(await createTrader({ friendId: null }))).body.code).toBe('friend_id_required')
})

test("a want must be in one of the profile's languages", async () => {
  const { body } = await addListing(await createTrader(), { kind: 'want', language: 'fr' })
  expect(body.code).toBe('language_not_accepted')
})

test("a player cannot change another player's listing", async () => {
  const owner = await createTrader({ offers: [VENUSAUR] })
  const { status } = await (await createTrader()).sendRequest('DELETE', `/listings/${owner.offers[0].id}`)
  expect(status).toBe(404)
})

test('wanting the same missing cards twice adds nothing', async () => {
  const player = await createTrader()
  const body = { wants: [VENUSAUR, CHARIZARD].map((cardId) => ({ cardId, quantity: 2 })) }
  await player.sendRequest('PUT', '/listings/wants', body)
  await player.sendRequest('PUT', '/listings/wants', body)
  expect(await getListings(player)).toMatchObject([{ quantity: 2 }, { quantity: 2 }])
})

test('deleting an offer cancels its pending proposals', async () => {
  const { sender, recipient, proposal } = await createPendingTrade()
  await recipient.sendRequest('DELETE', `/listings/${recipient.offers[0].id}`)
  expect(await getProposal(sender, proposal)).toMatchObject({ state: 'cancelled', isUnread: true })
})

test('an offer with a reserved copy cannot be deleted', async () => {
  const { recipient } = await createAcceptedTrade()
  const { body } = await recipient.sendRequest('DELETE', `/listings/${recipient.offers[0].id}`)
  expect(body.code).toBe('copies_reserved')
})

test("listings follow the operator's rarity switch", async () => {
  const owner = await createTrader({ displayName: 'Ana', offers: [VENUSAUR] })
  const viewer = await createTrader({ wants: [VENUSAUR] })

  await setTradable('◊3', false)
  expect(await getListings(owner)).toMatchObject([{ active: false }])
  expect(await getMatchNames(viewer)).toEqual([])

  await setTradable('◊3', true)
  expect(await getMatchNames(viewer)).toEqual(['Ana'])
})

test("listings follow the operator's lock on an expansion", async () => {
  await createTrader({ displayName: 'Ana', offers: [VENUSAUR] })
  const viewer = await createTrader({ wants: [VENUSAUR] })

  await server.db.insertInto('tradeLockedSets').values({ setCode: 'A1' }).execute()
  expect(await getMatchNames(viewer)).toEqual([])

  await server.db.deleteFrom('tradeLockedSets').execute()
  expect(await getMatchNames(viewer)).toEqual(['Ana'])
})
