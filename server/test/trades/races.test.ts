import { afterEach, expect, test } from '@jest/globals'
import { sql } from 'kysely'
import { bundledCatalogue } from '../../src/bundled/catalogue.ts'
import {
  addListing,
  CHARIZARD,
  createMany,
  getBody,
  getListings,
  getProposal,
  sendAction,
  sendProposal,
  useTradeServer,
  VENUSAUR,
} from './trade-fixtures.ts'

const ROUND_COUNT = 5

const { server, createTrader, createPendingTrade } = useTradeServer()

function countOutcomes(replies) {
  const counts = {}
  for (const { body } of replies) counts[body.code ?? 'ok'] = (counts[body.code ?? 'ok'] ?? 0) + 1
  return counts
}

async function repeatRace(runRace) {
  for (let round = 0; round < ROUND_COUNT; round++) await runRace()
}

afterEach(async () => {
  const { rows: staleRows } = await sql`
    (TABLE match_index EXCEPT ALL TABLE match_index_source)
    UNION ALL
    (TABLE match_index_source EXCEPT ALL TABLE match_index)`.execute(server.db)
  expect(staleRows).toEqual([])
})

test("of two recipients who accept the sender's last copy at once, one succeeds", () =>
  repeatRace(async () => {
    const sender = await createTrader({ offers: [CHARIZARD] })
    const recipients = await createMany(2, () => createTrader({ offers: [VENUSAUR] }))
    const proposals = await createMany(2, (index) => sendProposal(sender, recipients[index]))
    const replies = await createMany(2, (index) => sendAction(recipients[index], proposals[index].body, 'accept'))
    expect(countOutcomes(replies)).toEqual({ ok: 1, card_unavailable: 1 })
  }))

test('a recipient who accepts five proposals for two copies at once succeeds twice', async () => {
  const recipient = await createTrader({ offers: [VENUSAUR], quantity: 2 })
  const proposals = await createMany(5, async () =>
    sendProposal(await createTrader({ offers: [CHARIZARD] }), recipient),
  )
  const replies = await Promise.all(proposals.map(({ body }) => sendAction(recipient, body, 'accept')))
  expect(countOutcomes(replies)).toEqual({ ok: 2, card_unavailable: 3 })
})

test('of a simultaneous accept and cancel, only one takes effect', () =>
  repeatRace(async () => {
    const { sender, recipient, proposal } = await createPendingTrade()
    const replies = await Promise.all([
      sendAction(recipient, proposal, 'accept'),
      sendAction(sender, proposal, 'cancel'),
    ])
    expect(countOutcomes(replies)).toEqual({ ok: 1, action_not_allowed: 1 })
    expect((await getProposal(sender, proposal)).state).toBe(replies.find(({ status }) => status === 200).body.state)
  }))

test('when both parties mark a trade done at once, one copy is used up', async () => {
  const { sender, recipient, proposal } = await createPendingTrade()
  await addListing(recipient, { quantity: 2 })
  await sendAction(recipient, proposal, 'accept')
  await Promise.all([sender, recipient].map((party) => sendAction(party, proposal, 'complete')))
  expect(await getListings(recipient)).toMatchObject([{ quantity: 2, reservedCount: 0 }])
})

test('simultaneous identical proposals create one', async () => {
  const [sender, recipient] = [await createTrader({ offers: [CHARIZARD] }), await createTrader({ offers: [VENUSAUR] })]
  const replies = await createMany(6, (index) =>
    index % 2 ? sendProposal(sender, recipient) : sendProposal(recipient, sender),
  )
  expect(countOutcomes(replies)).toEqual({ ok: 6 })
  expect((await getBody(sender, '/proposals')).proposals).toHaveLength(1)
})

test('a proposal sent during a block is never left open', () =>
  repeatRace(async () => {
    const [sender, recipient] = [
      await createTrader({ offers: [CHARIZARD] }),
      await createTrader({ offers: [VENUSAUR] }),
    ]
    await Promise.all([sendProposal(sender, recipient), recipient.sendRequest('PUT', `/blocks/${sender.id}`)])
    expect((await getBody(sender, '/proposals')).proposals).toEqual([])
  }))

test('14 simultaneous proposals stop at 10', async () => {
  const sender = await createTrader({ offers: [CHARIZARD] })
  const recipients = await createMany(14, () => createTrader({ offers: [VENUSAUR] }))
  const replies = await Promise.all(recipients.map((recipient) => sendProposal(sender, recipient)))
  expect(countOutcomes(replies)).toEqual({ ok: 10, proposal_limit_reached: 4 })
})

test('55 simultaneous listings stop at 50', async () => {
  const player = await createTrader()
  const commons = bundledCatalogue.printings.filter(({ rarity }) => rarity === '◊1')
  const replies = await createMany(55, (index) => addListing(player, { cardId: commons[index].id }))
  expect(countOutcomes(replies)).toEqual({ ok: 50, listing_limit_reached: 5 })
})

test('12 simultaneous duplicates merge into one listing of 9', async () => {
  const player = await createTrader()
  await createMany(12, () => addListing(player))
  expect(await getListings(player)).toMatchObject([{ quantity: 9 }])
})
