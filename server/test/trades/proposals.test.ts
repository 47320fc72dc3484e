import { expect, test } from '@jest/globals'
import { sql } from 'kysely'
import { DAY_MS, HOUR_MS } from '../support/test-server.ts'
import {
  CHARIZARD,
  createMany,
  getAllPages,
  getBody,
  getListings,
  getMatchNames,
  getProposal,
  IVYSAUR,
  sendAction,
  sendProposal,
  useTradeServer,
  VENUSAUR,
} from './trade-fixtures.ts'

const { server, createTrader, createPendingTrade, createAcceptedTrade, updateUser, runJob, runProposalJobs } =
  useTradeServer()

test.each([
  ['rarity_mismatch', { offers: [IVYSAUR] }],
  ['language_not_accepted', { offers: [CHARIZARD], language: 'fr' }],
  ['language_not_accepted', { offers: [CHARIZARD], languages: ['fr'] }],
])('%s refuses a proposal from %j', async (code, senderOptions) => {
  const { body } = await sendProposal(await createTrader(senderOptions), await createTrader({ offers: [VENUSAUR] }))
  expect(body.code).toBe(code)
})

test('a player who has removed their friend ID cannot propose', async () => {
  const sender = await createTrader({ offers: [CHARIZARD] })
  await updateUser(sender, { friendId: null })
  expect((await sendProposal(sender, await createTrader({ offers: [VENUSAUR] }))).body.code).toBe('friend_id_required')
})

test("a player cannot give another player's offer", async () => {
  const { sender, recipient } = await createPendingTrade()
  const { body } = await sendProposal({ ...(await createTrader()), offers: sender.offers }, recipient)
  expect(body.code).toBe('listing_not_found')
})

test('the reverse of an open proposal returns that proposal', async () => {
  const { sender, recipient, proposal } = await createPendingTrade()
  expect((await sendProposal(recipient, sender)).body).toMatchObject({ id: proposal.id, role: 'recipient' })
})

test.each([
  ['recipient', 'accept', 'accepted'],
  ['recipient', 'decline', 'declined'],
  ['sender', 'cancel', 'cancelled'],
  ['sender', 'accept', 'pending'],
  ['sender', 'decline', 'pending'],
  ['sender', 'complete', 'pending'],
  ['recipient', 'cancel', 'pending'],
])('after the %s sends %s, a pending proposal is %s', async (role, action, expectedState) => {
  const trade = await createPendingTrade()
  await sendAction(trade[role], trade.proposal, action)
  expect((await getProposal(trade.sender, trade.proposal)).state).toBe(expectedState)
})

test('a pending proposal is expired after 7 days, before any job has run', async () => {
  const { recipient, proposal } = await createPendingTrade()
  server.clock.advanceBy(7 * DAY_MS)
  expect((await sendAction(recipient, proposal, 'accept')).body.code).toBe('action_not_allowed')
  expect(await getProposal(recipient, proposal)).toMatchObject({ state: 'expired', actions: [] })
})

test('accepting reserves one copy on each side', async () => {
  const { sender, recipient } = await createAcceptedTrade()
  for (const party of [sender, recipient]) {
    expect(await getListings(party)).toContainEqual({ ...party.offers[0], reservedCount: 1 })
  }
})

test('completing uses up both offers and the fulfilled want', async () => {
  const { sender, recipient, proposal } = await createAcceptedTrade()
  const { body } = await sendAction(sender, proposal, 'complete')
  expect(body).toMatchObject({ state: 'completed', partner: { completedCount: 1 } })
  expect([...(await getListings(sender)), ...(await getListings(recipient))]).toEqual([])
})

test('trading the last copy cancels the other proposals for it', async () => {
  const { sender, recipient, proposal } = await createPendingTrade()
  const otherSender = await createTrader({ offers: [CHARIZARD] })
  const { body: otherProposal } = await sendProposal(otherSender, recipient)
  await sendAction(recipient, proposal, 'accept')
  await sendAction(sender, proposal, 'complete')
  expect((await getProposal(otherSender, otherProposal)).state).toBe('cancelled')
})

test.each(['sender', 'recipient'])('the %s can call off an accepted trade only after 48 hours', async (role) => {
  const trade = await createAcceptedTrade()
  server.clock.advanceBy(47 * HOUR_MS)
  expect((await sendAction(trade[role], trade.proposal, 'cancel')).status).toBe(409)
  server.clock.advanceBy(HOUR_MS)
  expect((await sendAction(trade[role], trade.proposal, 'cancel')).body.state).toBe('cancelled')
  expect(await getMatchNames(trade.sender)).toEqual(['Ana'])
})

test('an accepted trade expires after 14 days and frees its copies', async () => {
  const { sender, recipient } = await createAcceptedTrade()
  server.clock.advanceBy(14 * DAY_MS)
  expect(await getListings(recipient)).toMatchObject([{ reservedCount: 0 }])
  await runJob('expire_proposals')
  await runProposalJobs()
  expect(await getMatchNames(sender)).toEqual(['Ana'])
})

test('a rarity correction flags an open trade and prevents its acceptance', async () => {
  const { recipient, proposal } = await createPendingTrade()
  const setRarity = (rarity) => sql`UPDATE printings SET rarity = ${rarity} WHERE id = ${CHARIZARD}`.execute(server.db)
  await setRarity('◊4')
  const { problem } = await getProposal(recipient, proposal)
  const { body } = await sendAction(recipient, proposal, 'accept')
  await setRarity('◊3')
  expect([problem, body.code]).toEqual(['rarity_mismatch', 'rarity_mismatch'])
})

test('with 200 finished and 26 open proposals, paging reaches every one', async () => {
  const { recipient, proposal } = await createPendingTrade()
  const { id, ...record } = await server.deps.proposals.findProposal(proposal.id)
  await createMany(225, (index) =>
    server.deps.proposals.insertProposal({ ...record, unreadRoles: [], state: index < 200 ? 'completed' : 'pending' }),
  )
  const countDistinct = async (status) =>
    new Set((await getAllPages(recipient, `/proposals?status=${status}&`, 'proposals')).map(({ id }) => id)).size
  expect([await countDistinct('open'), await countDistinct('past')]).toEqual([26, 200])
})

test("a change counts towards the partner's badge until they have seen it", async () => {
  const { sender, proposal } = await createAcceptedTrade()
  expect((await getBody(sender, '/trade-summary')).proposalAlertCount).toBe(1)
  await sender.sendRequest('POST', `/proposals/${proposal.id}/seen`)
  expect((await getBody(sender, '/trade-summary')).proposalAlertCount).toBe(0)
})
