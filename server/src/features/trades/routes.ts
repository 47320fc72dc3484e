import * as endpoints from '@deck/contract/trades'
import type { Router } from '../../http/router.ts'
import { actOnProposal, proposeTrade } from './change-proposals.ts'
import { addListing, addMissingWants, changeQuantity, readListings } from './listings.ts'
import { loadMatchContext, readCardOffers, readMatches, readOffer, readRadar, readTradeSummary } from './matches.ts'
import { getPartyView, loadOwnProposal, readProposal, readProposals } from './read-proposals.ts'
import { addSafetyRoutes } from './safety-routes.ts'
import type { TradeDependencies } from './trade-context.ts'

function addListingRoutes(router: Router, deps: TradeDependencies): void {
  router.addEndpoint(endpoints.getTradeRules, async () => (await deps.getTradeData()).rules)
  router.addEndpoint(endpoints.listListings, async ({ userId }) => ({ listings: await readListings(deps, userId) }))
  router.addEndpoint(endpoints.createListing, ({ userId, body }) => addListing(deps, userId, body))
  router.addEndpoint(endpoints.ensureWants, async ({ userId, body }) => {
    await addMissingWants(deps, userId, body.wants)
    return { listings: await readListings(deps, userId) }
  })
  router.addEndpoint(endpoints.updateListing, ({ userId, params, body }) =>
    changeQuantity(deps, userId, { id: params.id, quantity: body.quantity }),
  )
  router.addEndpoint(endpoints.deleteListing, async ({ userId, params }) => {
    await changeQuantity(deps, userId, { id: params.id, quantity: 0 })
    return {}
  })
}

function addMatchRoutes(router: Router, deps: TradeDependencies): void {
  router.addEndpoint(endpoints.listMatches, async ({ userId, query }) =>
    readMatches(await loadMatchContext(deps, userId), query.cursor),
  )
  router.addEndpoint(endpoints.markMatchesSeen, async ({ userId }) => {
    await deps.traders.updateTrader(userId, { matchesSeenAt: deps.clock.now() })
    return {}
  })
  router.addEndpoint(endpoints.getTradeSummary, ({ userId }) => readTradeSummary(deps, userId))
  router.addEndpoint(endpoints.getRadar, async ({ userId, query }) => ({
    cards: await readRadar(await loadMatchContext(deps, userId), query.cardIds),
  }))
  router.addEndpoint(endpoints.listCardOffers, async ({ userId, params, query }) =>
    readCardOffers(await loadMatchContext(deps, userId), params.cardId, query.cursor),
  )
  router.addEndpoint(endpoints.getOffer, ({ userId, params }) => readOffer(deps, userId, params.id))
}

function addProposalRoutes(router: Router, deps: TradeDependencies): void {
  router.addEndpoint(endpoints.listProposals, ({ userId, query }) => readProposals(deps, userId, query))
  router.addEndpoint(endpoints.createProposal, ({ userId, body }) => proposeTrade(deps, userId, body))
  router.addEndpoint(endpoints.getProposal, ({ userId, params }) => readProposal(deps, userId, params.id))
  router.addEndpoint(endpoints.updateProposal, ({ userId, params, body }) =>
    actOnProposal(deps, userId, { id: params.id, action: body.action }),
  )
  router.addEndpoint(endpoints.markProposalSeen, async ({ userId, params }) => {
    const proposal = await loadOwnProposal(deps, userId, params.id)
    await deps.proposals.markSeen(proposal.id, getPartyView(proposal, userId).role)
    return {}
  })
}

export function addTradeRoutes(router: Router, deps: TradeDependencies): void {
  addListingRoutes(router, deps)
  addMatchRoutes(router, deps)
  addProposalRoutes(router, deps)
  addSafetyRoutes(router, deps)
}
