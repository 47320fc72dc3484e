import { describe, expect, test } from '@jest/globals'
import {
  addListing,
  CHARIZARD,
  getBody,
  getListings,
  getMatchNames,
  getProposal,
  sendAction,
  sendProposal,
  useTradeServer,
  VENUSAUR,
} from './trade-fixtures.ts'

const { server, createTrader, createPendingTrade, createAcceptedTrade, updateUser, runProposalJobs } = useTradeServer()

/** Resolves to the JSON of every reply in which `sender` can see `recipient`. */
async function readReplies({ sender, recipient, proposal }) {
  const urls = [
    '/matches',
    '/trade-summary',
    `/radar?cardIds=${VENUSAUR}`,
    `/radar/${VENUSAUR}`,
    `/offers/${recipient.offers[0].id}`,
    '/proposals',
    `/proposals/${proposal.id}`,
  ]
  return Promise.all(urls.map(async (url) => JSON.stringify(await getBody(sender, url))))
}

describe('privacy', () => {
  test('before acceptance, no reply holds an e-mail address or a friend ID', async () => {
    const trade = await createPendingTrade()
    for (const reply of [JSON.stringify(trade.proposal), ...(await readReplies(trade))]) {
      expect(reply).toContain(trade.recipient.id)
      expect(reply).not.toMatch(/@|\d{16}/)
    }
  })

  test('after acceptance, no reply holds an e-mail address', async () => {
    expect((await readReplies(await createAcceptedTrade())).join()).not.toContain('@')
  })

  test("after acceptance, each party sees the other's friend ID", async () => {
    const { sender, recipient, proposal } = await createAcceptedTrade()
    expect((await getProposal(sender, proposal)).partnerFriendId).toBe('9999999999999999')
    expect((await getProposal(recipient, proposal)).partnerFriendId).toBe('0012345678901234')
  })

  test('declining reveals no friend ID', async () => {
    const { recipient, proposal } = await createPendingTrade()
    expect((await sendAction(recipient, proposal, 'decline')).body.partnerFriendId).toBeNull()
  })

  test('a third player can neither read nor change a proposal', async () => {
    const { proposal } = await createAcceptedTrade()
    const thirdPlayer = await createTrader()
    expect((await getProposal(thirdPlayer, proposal)).code).toBe('proposal_not_found')
    expect((await sendAction(thirdPlayer, proposal, 'complete')).body.code).toBe('proposal_not_found')
  })

  test("a data export holds the player's trades and nothing of the partner", async () => {
    const { sender, recipient } = await createAcceptedTrade()
    const data = await server.deps.exportTradeData(sender.id)
    expect(data.proposals).toMatchObject([{ role: 'sender', get: { cardId: VENUSAUR } }])
    expect(JSON.stringify(data)).not.toContain(recipient.id)
  })
})

describe('blocking', () => {
  test.each([
    ['sender', 'recipient'],
    ['recipient', 'sender'],
  ])('by the %s removes the partner from every reply', async (blocker, blocked) => {
    const trade = await createPendingTrade()
    await trade[blocker].sendRequest('PUT', `/blocks/${trade[blocked].id}`)
    expect((await readReplies(trade)).join()).not.toContain(trade.recipient.id)
  })

  test('cancels an accepted trade and frees its copies', async () => {
    const { sender, recipient, proposal } = await createAcceptedTrade()
    await sender.sendRequest('PUT', `/blocks/${recipient.id}`)
    expect(await getProposal(recipient, proposal)).toMatchObject({ state: 'cancelled', partnerFriendId: null })
    expect(await getListings(recipient)).toMatchObject([{ reservedCount: 0 }])
  })

  test('prevents a new proposal', async () => {
    const { sender, recipient } = await createPendingTrade()
    await recipient.sendRequest('PUT', `/blocks/${sender.id}`)
    expect((await sendProposal(sender, recipient)).body.code).toBe('listing_not_found')
  })

  test('can be undone only by the blocker', async () => {
    const { sender, recipient } = await createPendingTrade()
    await recipient.sendRequest('PUT', `/blocks/${sender.id}`)
    await sender.sendRequest('DELETE', `/blocks/${recipient.id}`)
    expect((await getBody(recipient, '/blocks')).players).toEqual([
      { id: sender.id, displayName: 'Bo', avatarId: 'novice' },
    ])
    await recipient.sendRequest('DELETE', `/blocks/${sender.id}`)
    expect(await getMatchNames(sender)).toEqual(['Ana'])
  })
})

test('a report keeps the name that was reported', async () => {
  const { sender, recipient } = await createPendingTrade()
  await sender.sendRequest('POST', '/reports', { playerId: recipient.id, reason: 'offensive_name' })
  await updateUser(recipient, { displayName: 'Renamed' })
  expect(await server.db.selectFrom('playerReports').selectAll().execute()).toMatchObject([
    { reporterId: sender.id, reportedId: recipient.id, reportedName: 'Ana' },
  ])
})

describe.each([
  ['a ban', (player) => updateUser(player, { bannedAt: server.clock.now() })],
  ['account deletion', (player) => server.db.deleteFrom('users').where('id', '=', player.id).execute()],
])('%s', (_name, removePlayer) => {
  test("cancels the partner's trade and returns their copy to matches", async () => {
    const { sender, recipient, proposal } = await createAcceptedTrade()
    await removePlayer(recipient)
    await runProposalJobs()
    expect(await getProposal(sender, proposal)).toMatchObject({ state: 'cancelled', partner: null, isUnread: true })
    expect(await getMatchNames(await createTrader({ wants: [CHARIZARD] }))).toEqual(['Bo'])
  })

  test("removes the player's offers from Radar", async () => {
    const [player, otherPlayer] = [await createTrader(), await createTrader({ offers: [VENUSAUR] })]
    await addListing(player)
    await removePlayer(player)
    const { cards } = await getBody(await createTrader(), `/radar?cardIds=${VENUSAUR}`)
    expect(cards).toMatchObject([{ playerCount: 1, traders: [{ id: otherPlayer.id }] }])
  })
})
