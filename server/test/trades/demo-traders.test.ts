import { createDemoTraders } from '@deck/dev/demo-traders'
import { expect, test } from '@jest/globals'
import { CHARIZARD, getBody, getProposal, useTradeServer, VENUSAUR } from './trade-fixtures.ts'

const { server, createTrader } = useTradeServer()

test("a demo trader matches a player's listings and accepts their proposal", async () => {
  const updateDemoTraders = await createDemoTraders(server)
  const player = await createTrader({ offers: [CHARIZARD], wants: [VENUSAUR] })
  await updateDemoTraders()

  const [{ give, get }] = (await getBody(player, '/matches')).matches
  const { body: proposal } = await player.sendRequest('POST', '/proposals', {
    giveListingId: give.listingId,
    getListingId: get.listingId,
  })
  await updateDemoTraders()

  expect(await getProposal(player, proposal)).toMatchObject({
    state: 'accepted',
    partner: { displayName: 'Demo trader 1' },
  })
})
