import { describe, expect, test } from '@jest/globals'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/test-server.ts'
import {
  addListing,
  BLASTOISE,
  CHARIZARD,
  createMany,
  getAllPages,
  getBody,
  getMatchNames,
  IVYSAUR,
  sendAction,
  sendProposal,
  useTradeServer,
  VENUSAUR,
} from './trade-fixtures.ts'

const { server, createTrader, createAcceptedTrade, updateUser, runJob, runProposalJobs } = useTradeServer()

const getPastTime = (dayCount) => new Date(server.clock.now().getTime() - dayCount * DAY_MS)
const createOwner = (displayName, options) => createTrader({ displayName, offers: [VENUSAUR], ...options })
const createViewer = (options) => createTrader({ wants: [VENUSAUR], ...options })

describe('order', () => {
  test('recently active players come first, and those away for over 14 days are omitted', async () => {
    await updateUser(await createOwner('Cy'), { lastActiveAt: getPastTime(30) })
    await updateUser(await createOwner('Bo'), { lastActiveAt: getPastTime(3) })
    await createOwner('Ana')
    expect(await getMatchNames(await createViewer())).toEqual(['Ana', 'Bo'])
  })

  test('a two-way match precedes a more recently active one-way match', async () => {
    await createOwner('Ana')
    await updateUser(await createOwner('Bo', { wants: [CHARIZARD] }), { lastActiveAt: getPastTime(10) })
    const { matches } = await getBody(await createViewer({ offers: [CHARIZARD] }), '/matches')
    expect(matches).toMatchObject([
      { trader: { displayName: 'Bo' }, give: { cardId: CHARIZARD } },
      { trader: { displayName: 'Ana' }, give: null },
    ])
  })

  test('among players active on the same day, more completed trades come first', async () => {
    for (const completedCount of [1, 3, 0, 2]) {
      const { id } = await createOwner(`Completed ${completedCount}`)
      await server.deps.runTradeTransaction([id], ({ traders }) =>
        createMany(completedCount, () => traders.incrementCompletedCount(id)),
      )
    }
    expect(await getMatchNames(await createViewer())).toEqual([3, 2, 1, 0].map((count) => `Completed ${count}`))
  })

  test('paging returns every offer once, two-way matches first', async () => {
    await createMany(23, () => createOwner('Two-way', { wants: [CHARIZARD, BLASTOISE] }))
    await createMany(22, () => createOwner('One-way'))
    const matches = await getAllPages(await createViewer({ offers: [CHARIZARD, BLASTOISE] }), '/matches?', 'matches')
    expect(matches.map(({ trader }) => trader.displayName)).toEqual([
      ...Array(23).fill('Two-way'),
      ...Array(22).fill('One-way'),
    ])
    expect(new Set(matches.map(({ get }) => get.listingId)).size).toBe(45)
  })

  test('a malformed cursor is refused', async () => {
    expect((await getBody(await createViewer(), '/matches?cursor=1_2')).code).toBe('invalid_request')
  })
})

describe('compatibility', () => {
  test('a want of another rarity makes no two-way match', async () => {
    await createOwner('Ana', { wants: [IVYSAUR] })
    const { matches } = await getBody(await createViewer({ offers: [IVYSAUR] }), '/matches')
    expect(matches).toMatchObject([{ give: null }])
  })

  test("an offer outside the viewer's languages is omitted", async () => {
    await createOwner('English')
    await createOwner('French', { language: 'fr' })
    expect(await getMatchNames(await createViewer({ languages: ['fr'] }))).toEqual(['French'])
  })

  test("a match is two-way only while the viewer's card suits the partner's languages", async () => {
    const owner = await createOwner('Ana', { wants: [CHARIZARD] })
    const viewer = await createViewer({ offers: [CHARIZARD], language: 'fr' })
    expect((await getBody(viewer, '/matches')).matches).toMatchObject([{ give: null }])
    await owner.sendRequest('PATCH', '/me', { languages: ['en', 'fr'] })
    expect((await getBody(viewer, '/matches')).matches).toMatchObject([{ give: { language: 'fr' } }])
  })

  test('an offer whose last copy is reserved is omitted', async () => {
    await createAcceptedTrade()
    expect(await getMatchNames(await createViewer())).toEqual([])
  })

  test("the viewer's own offer is omitted", async () => {
    expect(await getMatchNames(await createViewer({ offers: [VENUSAUR] }))).toEqual([])
  })
})

describe('unanswered proposals', () => {
  async function createOwnerWithThreeProposals() {
    const owner = await createOwner('Ana', { quantity: 3 })
    const senders = await createMany(3, () => createTrader({ offers: [CHARIZARD] }))
    const replies = await Promise.all(senders.map((sender) => sendProposal(sender, owner)))
    return { owner, senders, proposal: replies[0].body, viewer: await createViewer() }
  }

  test('hide a player after 48 hours', async () => {
    const { owner, viewer } = await createOwnerWithThreeProposals()
    server.clock.advanceBy(47 * HOUR_MS)
    expect(await getMatchNames(viewer)).toEqual(['Ana'])
    server.clock.advanceBy(2 * HOUR_MS)
    expect(await getMatchNames(viewer)).toEqual([])
    expect((await getBody(owner, '/trade-summary')).isHiddenFromMatches).toBe(true)
  })

  test('stop hiding a player who answers one', async () => {
    const { owner, viewer, proposal } = await createOwnerWithThreeProposals()
    server.clock.advanceBy(49 * HOUR_MS)
    await sendAction(owner, proposal, 'decline')
    expect(await getMatchNames(viewer)).toEqual(['Ana'])
  })

  test('that have expired hide a player until their next proposal', async () => {
    const { owner, viewer, senders } = await createOwnerWithThreeProposals()
    server.clock.advanceBy(8 * DAY_MS)
    await runJob('expire_proposals')
    await runProposalJobs()
    expect(await getMatchNames(viewer)).toEqual([])
    await sendProposal(owner, senders[0])
    expect(await getMatchNames(viewer)).toEqual(['Ana'])
  })

  test('from one sender count once', async () => {
    const owner = await createOwner('Ana')
    const sender = await createTrader({ offers: [CHARIZARD, BLASTOISE, 'A1-007'] })
    for (const offer of sender.offers)
      expect((await sendProposal({ ...sender, offers: [offer] }, owner)).status).toBe(200)
    server.clock.advanceBy(49 * HOUR_MS)
    expect(await getMatchNames(await createViewer())).toEqual(['Ana'])
  })
})

test('the summary counts the matches listed since they were last seen', async () => {
  await createOwner('Ana')
  const viewer = await createViewer()
  await viewer.sendRequest('POST', '/matches/seen')
  server.clock.advanceBy(MINUTE_MS)
  await createOwner('Bo')
  expect(await getBody(viewer, '/trade-summary')).toMatchObject({
    newMatchCount: 1,
    topMatches: [{ trader: { displayName: 'Bo' }, isNew: true }, { isNew: false }],
  })
})

describe('Radar', () => {
  /** Bulbasaur as ◊1 and as ☆1. */
  const [COMMON_PRINTING, RARE_PRINTING] = ['A1-001', 'A1-227']

  test('counts each player once across the printings of a card', async () => {
    await createTrader({ offers: [COMMON_PRINTING, RARE_PRINTING] })
    await createTrader({ offers: [RARE_PRINTING] })
    const { cards } = await getBody(await createTrader(), `/radar?cardIds=${COMMON_PRINTING},${IVYSAUR},Z9-001`)
    expect(cards.map(({ playerCount, traders }) => [playerCount, traders.length])).toEqual([
      [2, 2],
      [0, 0],
      [0, 0],
    ])
  })

  test('lists the cheapest printing first', async () => {
    await updateUser(await createTrader({ offers: [COMMON_PRINTING] }), { lastActiveAt: getPastTime(5) })
    await addListing(await createTrader(), { cardId: RARE_PRINTING })
    const { matches } = await getBody(await createTrader(), `/radar/${RARE_PRINTING}`)
    expect(matches.map(({ get }) => get.cardId)).toEqual([COMMON_PRINTING, RARE_PRINTING])
  })
})
