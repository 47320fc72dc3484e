import { describe, expect, test } from '@jest/globals'
import { createTournamentAdapters } from '../../src/adapters/tournaments/create-tournament-adapters.ts'
import { downloadTournaments } from '../../src/features/tournaments/download-tournaments.ts'
import { feedSettingsSchema } from '../../src/features/tournaments/feed-settings.ts'
import { createFeedJobs } from '../../src/features/tournaments/jobs.ts'
import { RateLimitError } from '../../src/features/tournaments/tournament-api.ts'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/test-server.ts'
import { createEvent } from './events.ts'
import { useFeed } from './use-feed.ts'

const SINCE = new Date('2026-12-01')

const feed = useFeed()
const runDownload = () => downloadTournaments(feed.deps, SINCE)
const countEvents = async () => (await feed.deps.tournaments.listCountedIds(SINCE)).length
const createEvents = (count) => Array.from({ length: count }, () => createEvent())

test('there is no job until the address is set', () => {
  const adapters = createTournamentAdapters(feed.db, feed.clock, feedSettingsSchema.parse({}))
  expect(createFeedJobs({ ...feed.deps, ...adapters })).toEqual([])
})

test('reads pages until one is empty', async () => {
  Object.assign(feed.limitless, { events: createEvents(5), maxPageSize: 2 })
  await runDownload()
  expect(await countEvents()).toBe(5)
})

test('sends the access key as a header', async () => {
  await runDownload()
  expect(feed.limitless.requests).toMatchObject([{ headers: { 'x-access-key': 'test-key' } }])
})

test('simultaneous and repeated runs count an event once', async () => {
  feed.limitless.events = createEvents(2)
  await Promise.all([runDownload(), runDownload()])
  await runDownload()
  expect(await countEvents()).toBe(2)
})

test('stores no name or handle', async () => {
  feed.limitless.events = createEvents(1)
  await runDownload()
  const rows = await feed.db.selectFrom('tournaments').selectAll().where('status', '=', 'counted').execute()
  expect(rows).toHaveLength(1)
  expect(JSON.stringify(rows)).not.toMatch(/handle|Real Name/)
})

test('skips events with house rules or without lists', async () => {
  feed.limitless.events = [
    { format: 'NOEX' },
    { specialRules: ['SINGLETON'] },
    { bannedCards: [{ name: 'Misty', set: 'A1', number: '220' }] },
    { decklists: false },
  ].map((details) => createEvent({ details }))
  await runDownload()
  const rows = await feed.db.selectFrom('tournaments').select('status').orderBy('status').execute()
  expect(rows.map(({ status }) => status)).toEqual(['house_rules', 'house_rules', 'house_rules', 'no_decklists'])
})

test.each([
  ['started an hour ago', () => createEvent({ date: '2027-01-08T11:00:00.000Z' }), (pairings) => pairings],
  ['has a match in progress', createEvent, (pairings) => pairings.with(-1, { ...pairings.at(-1), winner: undefined })],
  ['is between two rounds', createEvent, (pairings) => pairings.filter(({ round }) => round < 3)],
])('an event that %s counts only once it is finished', async (_, createFinishedEvent, getEarlierPairings) => {
  const event = createFinishedEvent()
  feed.limitless.events = [{ ...event, pairings: getEarlierPairings(event.pairings) }]
  await runDownload()
  expect(await countEvents()).toBe(0)

  feed.limitless.events = [event]
  feed.clock.advanceBy(DAY_MS)
  await runDownload()
  expect(await countEvents()).toBe(1)
})

describe('the rate limit', () => {
  test('a backlog stops at the quota without a 429', async () => {
    feed.limitless.events = createEvents(20)
    await expect(runDownload()).rejects.toThrow(RateLimitError)
    expect(feed.limitless.requests.map(({ status }) => status)).toEqual(Array(50).fill(200))
  })

  test('a backlog resumes in the next window', async () => {
    feed.limitless.events = createEvents(20)
    await expect(runDownload()).rejects.toThrow(RateLimitError)
    feed.clock.advanceBy(5 * MINUTE_MS)
    await runDownload()
    expect(await countEvents()).toBe(20)
  })

  test('holds when the header overstates the remaining requests', async () => {
    Object.assign(feed.limitless, { events: createEvents(20), remainingCount: 999 })
    await expect(runDownload()).rejects.toThrow(RateLimitError)
    expect(feed.limitless.requests).toHaveLength(50)
  })

  test('after a 429, no request is sent until the window resets', async () => {
    Object.assign(feed.limitless, { events: createEvents(1), remainingCount: 0 })
    await expect(runDownload()).rejects.toThrow(RateLimitError)
    feed.clock.advanceBy(4 * MINUTE_MS)
    await expect(runDownload()).rejects.toThrow(RateLimitError)
    expect(feed.limitless.requests).toHaveLength(1)
  })

  test('after a 429, the download resumes once the window has reset', async () => {
    Object.assign(feed.limitless, { events: createEvents(1), remainingCount: 0 })
    await expect(runDownload()).rejects.toThrow(RateLimitError)
    feed.clock.advanceBy(5 * MINUTE_MS)
    await runDownload()
    expect(await countEvents()).toBe(1)
  })
})

describe('failures', () => {
  test('a run resumes after a server error, without waiting for the failed event', async () => {
    const failingEvent = createEvent({ date: '2027-01-06T18:00:00.000Z' })
    feed.limitless.events = [failingEvent, createEvent()]
    feed.limitless.getFailureStatus = (url) => (url.endsWith(`${failingEvent.details.id}/pairings`) ? 500 : undefined)
    await expect(runDownload()).rejects.toThrow('returned status 500')
    await runDownload()
    expect(await countEvents()).toBe(1)

    feed.limitless.getFailureStatus = () => undefined
    feed.clock.advanceBy(HOUR_MS)
    await runDownload()
    expect(await countEvents()).toBe(2)
  })

  test('a malformed row of the tournament list does not stop the others', async () => {
    feed.limitless.events = [createEvent({ date: 'to be announced' }), createEvent()]
    await runDownload()
    expect(await countEvents()).toBe(1)
  })

  test('a malformed event does not stop the others', async () => {
    feed.limitless.events = [{ ...createEvent({ date: '2027-01-06T18:00:00.000Z' }), standings: {} }, createEvent()]
    await runDownload()
    expect(await countEvents()).toBe(1)
  })
})
