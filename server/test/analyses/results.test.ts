import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { HISTORY_PAGE_SIZE } from '../../src/features/analyses/read-analyses.ts'
import { DAY_MS } from '../support/test-server.ts'
import {
  analyseDeck,
  createProPlayer,
  getAnalysis,
  getOverview,
  postAnalysis,
  useAnalysisServer,
} from './analysis-server.ts'
import { fixedReport, legalDeck } from './fixed-report.ts'

const server = useAnalysisServer()

test("a free player's result has exactly 3 recommendations and no matchups", async () => {
  const { result } = await analyseDeck(server, await server.createPlayer())
  expect(result.recommendations).toHaveLength(3)
  expect(result.matchups).toEqual([])
})

test("a Pro player's result has every recommendation and matchup", async () => {
  const { result } = await analyseDeck(server, await createProPlayer(server))
  expect(result.recommendations).toMatchObject(fixedReport.recommendations)
  expect(result.matchups).toEqual(fixedReport.matchups)
})

test('a result gives findings as English text and as codes', async () => {
  const { result } = await analyseDeck(server, await server.createPlayer())
  expect(result.weaknesses).toEqual([expect.stringContaining('Charizard ex')])
  expect(result.weaknessFindings).toEqual(fixedReport.weaknesses)
  expect(result.recommendations[0]).toMatchObject({
    text: expect.stringContaining('for Bulbasaur'),
    removeCardId: legalDeck.cards[0].cardId,
    addCardId: 'A1-001',
  })
})

test('an analysis stores the deck, the seed and the versions', async () => {
  expect(await analyseDeck(server, await server.createPlayer())).toMatchObject({
    deck: legalDeck,
    result: { seed: 1, engineVersion: 'fixed', dataVersion: 'fixed' },
  })
})

test('a Pro analysis is unchanged after the subscription has lapsed', async () => {
  const player = await createProPlayer(server)
  const analysis = await analyseDeck(server, player)
  server.clock.advanceBy(2 * DAY_MS)
  expect(await getAnalysis(player, analysis.id)).toEqual(analysis)
})

test('an upgrade adds the matchups to an earlier free analysis', async () => {
  const player = await server.createPlayer()
  const { id } = await analyseDeck(server, player)
  await server.db
    .updateTable('users')
    .set({ proExpiresAt: new Date('2099-01-01') })
    .where('id', '=', player.id)
    .execute()
  expect((await getAnalysis(player, id)).result.matchups).toEqual(fixedReport.matchups)
})

test.each([
  ['20 cards required', { ...legalDeck, cards: legalDeck.cards.slice(1) }],
  ['At most 2 copies of Bulbasaur', { ...legalDeck, cards: [{ cardId: 'A1-001', count: 20 }] }],
  ['At least one Basic Pokémon', { ...legalDeck, cards: [{ cardId: 'A1-036', count: 2 }] }],
  ['1 to 3 energy types', { ...legalDeck, energyTypes: [] }],
  ['update expansion Z9', { ...legalDeck, cards: [{ cardId: 'Z9-001', count: 2 }] }],
])('an illegal deck is refused with "%s"', async (rule, deck) => {
  expect(await postAnalysis(await server.createPlayer(), { deck })).toMatchObject({
    status: 422,
    body: { code: 'illegal_deck', message: expect.stringContaining(rule) },
  })
})

test.each([{ id: 'not-a-uuid' }, { deckName: 'a\u0000b' }, { deck: null }])(
  'a request with %j gets 400',
  async (fields) => {
    expect((await postAnalysis(await server.createPlayer(), fields)).status).toBe(400)
  },
)

test("no route returns another player's analysis", async () => {
  const { id, deckId } = await analyseDeck(server, await server.createPlayer())
  const otherPlayer = await server.createPlayer()
  expect(await getAnalysis(otherPlayer, id)).toMatchObject({ code: 'analysis_not_found' })
  expect((await otherPlayer.sendRequest('GET', `/analyses?deckId=${deckId}`)).body.analyses).toEqual([])
  expect((await getOverview(otherPlayer)).latest).toEqual([])
})

test("a request with another player's id creates a separate analysis", async () => {
  const owner = await server.createPlayer()
  const analysis = await analyseDeck(server, owner)
  const { body } = await postAnalysis(await server.createPlayer(), { id: analysis.id, deckName: 'Other deck' })
  expect(body.deckName).toBe('Other deck')
  expect(await getAnalysis(owner, analysis.id)).toEqual(analysis)
})

test("the overview lists each deck's newest result, newest first", async () => {
  const player = await createProPlayer(server)
  const { deckId } = await analyseDeck(server, player)
  const otherDeckAnalysis = await analyseDeck(server, player)
  const repeatedAnalysis = await analyseDeck(server, player, { deckId })
  expect((await getOverview(player)).latest).toMatchObject([
    { id: repeatedAnalysis.id, headline: { score: 84, grade: 'Platinum' } },
    { id: otherDeckAnalysis.id },
  ])
})

test("the pages of a deck's history hold each analysis once, newest first", async () => {
  const player = await server.createPlayer()
  const deckId = randomUUID()
  const expectedIds = []
  for (let index = 0; index <= HISTORY_PAGE_SIZE; index++) {
    expectedIds.unshift((await analyseDeck(server, player, { deckId })).id)
    server.clock.advanceBy(DAY_MS)
  }

  const { body: firstPage } = await player.sendRequest('GET', `/analyses?deckId=${deckId}`)
  const { body: lastPage } = await player.sendRequest(
    'GET',
    `/analyses?deckId=${deckId}&cursor=${firstPage.nextCursor}`,
  )
  expect([...firstPage.analyses, ...lastPage.analyses].map(({ id }) => id)).toEqual(expectedIds)
  expect(lastPage.nextCursor).toBeNull()
})
