import { beforeEach } from '@jest/globals'
import { sql } from 'kysely'
import { createBackgroundJobs } from '../../src/features/jobs.ts'
import { useTestServer } from '../support/test-server.ts'

/** ◊3 printings. */
export const VENUSAUR = 'A1-003'
export const CHARIZARD = 'A1-035'
export const BLASTOISE = 'A1-055'
/** ◊2 */
export const IVYSAUR = 'A1-002'

/** A test server that starts each test without players, with functions that call the trade endpoints. */
export function useTradeServer(createOverrides) {
  const server = useTestServer(createOverrides)
  beforeEach(() => sql`DELETE FROM users; DELETE FROM graphile_worker._private_jobs`.execute(server.db))

  /** Resolves to a player whose `offers` are the created listings. */
  async function createTrader({ offers = [], wants = [], quantity = 1, language = 'en', ...columns } = {}) {
    const player = await server.createPlayer(columns)
    const offerListings = []
    for (const cardId of offers) offerListings.push((await addListing(player, { cardId, quantity, language })).body)
    for (const cardId of wants) await addListing(player, { cardId, kind: 'want', language: player.languages[0] })
    return { ...player, offers: offerListings }
  }

  /** The sender gives Charizard for the recipient's Venusaur. */
  async function createPendingTrade() {
    const sender = await createTrader({ displayName: 'Bo', offers: [CHARIZARD], wants: [VENUSAUR] })
    const recipient = await createTrader({ displayName: 'Ana', offers: [VENUSAUR], friendId: '9999999999999999' })
    const { body: proposal } = await sendProposal(sender, recipient)
    return { sender, recipient, proposal }
  }

  async function createAcceptedTrade() {
    const trade = await createPendingTrade()
    await sendAction(trade.recipient, trade.proposal, 'accept')
    return trade
  }

  const runJob = (name, payload) =>
    createBackgroundJobs(server.deps)
      .find((job) => job.name === name)
      .run(payload)

  async function runProposalJobs() {
    const { rows } = await sql`DELETE FROM graphile_worker._private_jobs RETURNING payload`.execute(server.db)
    for (const { payload } of rows) await runJob('announce_proposal_change', payload)
  }

  const updateUser = ({ id }, columns) => server.db.updateTable('users').set(columns).where('id', '=', id).execute()

  return { server, createTrader, createPendingTrade, createAcceptedTrade, runJob, runProposalJobs, updateUser }
}

export function addListing(player, fields) {
  return player.sendRequest('POST', '/listings', {
    cardId: VENUSAUR,
    kind: 'offer',
    language: 'en',
    quantity: 1,
    ...fields,
  })
}

/** Proposes the first offer of `sender` for the first offer of `recipient`. */
export function sendProposal(sender, recipient) {
  return sender.sendRequest('POST', '/proposals', {
    giveListingId: sender.offers[0].id,
    getListingId: recipient.offers[0].id,
  })
}

export function sendAction(player, proposal, action) {
  return player.sendRequest('PATCH', `/proposals/${proposal.id}`, { action })
}

export const getBody = async (player, url) => (await player.sendRequest('GET', url)).body
export const getListings = async (player) => (await getBody(player, '/listings')).listings
export const getProposal = (player, proposal) => getBody(player, `/proposals/${proposal.id}`)

export async function getMatchNames(player) {
  return (await getBody(player, '/matches')).matches.map(({ trader }) => trader.displayName)
}

/** Follows `nextCursor` from `url`, which must end in `?` or `&`, and resolves to the items under `key`. */
export async function getAllPages(player, url, key) {
  const items = []
  let cursor = null
  do {
    const page = await getBody(player, cursor ? `${url}cursor=${cursor}` : url)
    items.push(...page[key])
    cursor = page.nextCursor
  } while (cursor)
  return items
}

export const createMany = (count, create) => Promise.all(Array.from({ length: count }, (_, index) => create(index)))
