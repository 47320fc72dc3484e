import { setTimeout as sleep } from 'node:timers/promises'
import type { NewListing } from '@deck/contract/trades'
import { CARD_LANGUAGES } from '@deck/domain/cards'
import { isTradable } from '@deck/domain/trades'
import type { Database } from '@deck/server/adapters/database/schema'
import type { Dependencies } from '@deck/server/create-dependencies'
import { actOnProposal } from '@deck/server/features/trades/change-proposals'
import { addListing, readListings } from '@deck/server/features/trades/listings'
import { readProposals } from '@deck/server/features/trades/read-proposals'
import { Refusal } from '@deck/server/http/refusal'

const DEMO_PROFILES = [
  { displayName: 'Demo trader 1', avatarId: 'moss', friendId: '0000000000000001' },
  { displayName: 'Demo trader 2', avatarId: 'tide', friendId: '0000000000000002' },
  { displayName: 'Demo trader 3', avatarId: 'clay', friendId: '0000000000000003' },
] as const
const META_OFFERS_PER_TRADER = 15
const MIRRORED_LISTING_COUNT = 20
const POLL_INTERVAL_MS = 3000

/** A demo trader can reach a limit or be blocked like any player. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) throw error
}

async function ensureListings(deps: Dependencies, userId: string, listings: Omit<NewListing, 'quantity'>[]) {
  const existing = await readListings(deps, userId)
  for (const listing of listings) {
    if (existing.some(({ cardId, kind }) => cardId === listing.cardId && kind === listing.kind)) continue
    await addListing(deps, userId, { ...listing, quantity: 2 }).catch(ignoreRefusal)
  }
}

/** Resolves to their ids. They share out the cards of the best tier decks, so that Trade Radar finds offers. */
async function createDemoAccounts(deps: Dependencies): Promise<string[]> {
  const [data, { archetypes }] = await Promise.all([deps.getTradeData(), deps.getMeta()])
  const metaCardIds = new Set(archetypes.flatMap(({ decklist }) => decklist.map(({ cardId }) => cardId)))
  const tradableIds = [...metaCardIds].filter((cardId) => isTradable(cardId, data))

  return Promise.all(
    DEMO_PROFILES.map(async (profile, traderIndex) => {
      const { id } = await deps.users.findOrCreateUser(`demo-trader-${traderIndex + 1}@example.com`, deps.clock.now())
      await deps.users.updateProfile(id, { ...profile, languages: [...CARD_LANGUAGES] })
      const offers = tradableIds
        .filter((_cardId, index) => index % DEMO_PROFILES.length === traderIndex)
        .slice(0, META_OFFERS_PER_TRADER)
        .map((cardId) => ({ cardId, kind: 'offer', language: 'en' }) as const)
      await ensureListings(deps, id, offers).catch(ignoreRefusal)
      return id
    }),
  )
}

/** Returns the counterpart of each recent listing of a real player: an offer for a want, and a want for an offer. */
async function listMirroredListings(db: Database, demoIds: string[]): Promise<Omit<NewListing, 'quantity'>[]> {
  const listings = await db
    .selectFrom('tradeListings')
    .select(['cardId', 'kind', 'language'])
    .where('userId', 'not in', demoIds)
    .orderBy('createdAt', 'desc')
    .limit(MIRRORED_LISTING_COUNT)
    .execute()
  return listings.map((listing) => ({ ...listing, kind: listing.kind === 'want' ? 'offer' : 'want' }))
}

async function answerProposals(deps: Dependencies, userId: string): Promise<void> {
  const { proposals } = await readProposals(deps, userId, { status: 'open' })
  for (const { id } of proposals.filter(({ actions }) => actions.includes('accept'))) {
    await actOnProposal(deps, userId, { id, action: 'accept' }).catch(() =>
      actOnProposal(deps, userId, { id, action: 'decline' }),
    )
  }
}

interface Backend {
  db: Database
  deps: Dependencies
}

/** Resolves to the function that lets the demo traders match recent listings and accept proposals. */
export async function createDemoTraders({ db, deps }: Backend): Promise<() => Promise<void>> {
  const demoIds = await createDemoAccounts(deps)

  async function updateTrader(userId: string, isTwoWay: boolean): Promise<void> {
    const listings = await listMirroredListings(db, demoIds)
    await deps.users.recordActivity(userId, deps.clock.now())
    await answerProposals(deps, userId)
    await ensureListings(deps, userId, isTwoWay ? listings : listings.filter(({ kind }) => kind === 'offer'))
  }

  return async () => {
    for (const [index, userId] of demoIds.entries()) await updateTrader(userId, index === 0).catch(ignoreRefusal)
  }
}

/** Runs demo traders in the background, so that one person can finish a trade. */
export async function startDemoTraders(backend: Backend) {
  const updateDemoTraders = await createDemoTraders(backend)
  let isStopped = false

  async function pollUntilStopped(): Promise<void> {
    while (!isStopped) {
      await updateDemoTraders().catch((error) => backend.deps.logger.warn({ err: error }, 'A demo trader failed'))
      await sleep(POLL_INTERVAL_MS)
    }
  }
  void pollUntilStopped()

  return {
    stop() {
      isStopped = true
    },
  }
}
