import meta from '@deck/data/meta.json' with { type: 'json' }
import { encodeAppCode } from '@deck/domain/exchange'
import { insertAnalysis } from './analyses.ts'
import { LEGAL_DECK, uploadDeck } from './decks.ts'
import { createPlayer, signInPlayer } from './players.ts'
import { createUniqueName, uploadListing } from './trades.ts'

/** ◊3 printings that no other test lists. */
const [ARCANINE, GYARADOS] = ['A1-040', 'A1-078']

const STABILITY_INTERVAL_MS = 250

export const SIGNED_OUT_SCREENS = {
  'sign-in': '/sign-in',
  'sign-in code': '/sign-in/code?email=robin@example.com',
  'sign-in link': '/sign-in/link?token=used',
  'not found': '/no-such-screen',
}

async function createTrade(player) {
  const partner = await createPlayer({ displayName: createUniqueName('Mika'), avatarId: 'moss' })
  const offer = await uploadListing(partner, 'offer', ARCANINE)
  const ownOffer = await uploadListing(player, 'offer', GYARADOS)
  await uploadListing(partner, 'want', GYARADOS)
  await uploadListing(player, 'want', ARCANINE)
  const proposal = await partner.callApi('POST', '/proposals', { giveListingId: offer.id, getListingId: ownOffer.id })
  return { offerId: offer.id, proposalId: proposal.id }
}

/** Signs in a player who has content on every screen, and returns the URL of each screen by name. */
export async function createPlayerScreens(page, playerOptions) {
  const player = await signInPlayer(page, playerOptions)
  const deckId = await uploadDeck(player)
  const analysisId = await insertAnalysis(player, { deckId })
  const { offerId, proposalId } = await createTrade(player)
  await player.callApi('PATCH', '/collection', { copies: { 'A1-094': 2, 'A1-095': 1 } })
  return {
    home: '/',
    decks: '/decks',
    builder: `/decks/${deckId}`,
    import: '/import',
    'import preview': `/import?deck=${encodeURIComponent(encodeAppCode(LEGAL_DECK))}`,
    result: `/analyses/${analysisId}`,
    'past analyses': `/analyses?deckId=${deckId}`,
    meta: '/meta',
    archetype: `/archetypes/${meta.archetypes[0].id}`,
    matches: '/trade',
    listings: '/trade?tab=offers',
    radar: `/trades/radar?deckId=${deckId}`,
    'add listing': '/trades/add-listing',
    'card offers': `/trades/offers?cardId=${ARCANINE}`,
    propose: `/trades/propose?offerId=${offerId}`,
    proposals: '/trades/proposals',
    proposal: `/trades/proposals/${proposalId}`,
    'blocked players': '/trades/blocked',
    collection: '/collection',
    'collection import': '/collection/import',
    profile: '/profile',
    'edit profile': '/edit-profile',
    paywall: '/paywall',
    about: '/about',
  }
}

/** Runs in the page. */
async function waitUntilTextIsStable(intervalMs) {
  let text
  while (text !== document.body.textContent) {
    text = document.body.textContent
    await new Promise((resolve) => setTimeout(() => requestIdleCallback(resolve), intervalMs))
  }
}

export async function openScreen(page, url) {
  await page.goto(url)
  await page.locator('button').first().waitFor()
  await page.evaluate(waitUntilTextIsStable, STABILITY_INTERVAL_MS)
}
