import { readdirSync } from 'node:fs'
import path from 'node:path'
import meta from '@deck/data/meta.json'
import { expect, jest, test } from '@jest/globals'
import { screen } from 'expo-router/testing-library'
import { setFontScale } from './support/font-scale.ts'
import { layOutLists, renderApp, ROUTES_DIRECTORY } from './support/render-app.tsx'
import { createSignedInStorage, TEST_PROFILE } from './support/test-account.ts'
import { ANALYSIS_ID, createOverview, DECK_ID, DECKS_REPLY, doneAnalysis } from './support/test-analyses.ts'
import { LISTING, MATCH, PROPOSAL, TRADER } from './support/test-trades.ts'

const NEW_USER_PROFILE = { ...TEST_PROFILE, displayName: null }

/** For each route file: a URL, a text of its loaded screen, and the profile where it is not TEST_PROFILE. */
const ROUTES = {
  '(tabs)/index': { url: '/', text: 'Top of the meta' },
  '(tabs)/decks': { url: '/decks', text: 'Test deck' },
  '(tabs)/meta': { url: '/meta', text: 'win rate' },
  '(tabs)/trade': { url: '/trade', text: 'Propose' },
  '(tabs)/profile': { url: '/profile', text: TEST_PROFILE.email },
  '+not-found': { url: '/no-such-screen', text: 'Go to Home' },
  about: { url: '/about', text: 'Limitless' },
  'analyses/[id]': { url: `/analyses/${ANALYSIS_ID}`, text: 'Estimated win rate' },
  'analyses/index': { url: `/analyses?deckId=${DECK_ID}`, text: /^Platinum · 84/ },
  'analyses/new': { url: `/analyses/new?deckId=${DECK_ID}`, text: 'Go Pro' },
  'archetypes/[id]': { url: `/archetypes/${meta.archetypes[0].id}`, text: meta.archetypes[0].strategy },
  'collection/import': { url: '/collection/import', text: 'Import collection' },
  'collection/index': { url: '/collection', text: 'Bulbasaur' },
  'decks/[id]': { url: `/decks/${DECK_ID}`, text: '20 / 20' },
  'edit-profile': { url: '/edit-profile', text: 'English' },
  import: { url: '/import?deck=2%20Potion', text: 'Potion' },
  paywall: { url: '/paywall', text: 'Know every matchup' },
  'sign-in/code': { url: '/sign-in/code?email=robin@example.com', text: 'Check your mail', profile: null },
  'sign-in/index': { url: '/sign-in', text: 'Look around first', profile: null },
  'sign-in/link': { url: '/sign-in/link?token=used', text: 'Back to sign-in', profile: null },
  'sign-in/profile': { url: '/sign-in/profile', text: 'Set up your profile', profile: NEW_USER_PROFILE },
  'trades/add-listing': { url: '/trades/add-listing', text: 'Venusaur' },
  'trades/blocked': { url: '/trades/blocked', text: 'Unblock' },
  'trades/offers': { url: '/trades/offers?cardId=Z9-001', text: 'Propose' },
  'trades/proposals/[id]': { url: `/trades/proposals/${PROPOSAL.id}`, text: 'Mark done' },
  'trades/proposals/index': { url: '/trades/proposals', text: 'Accepted' },
  'trades/propose': { url: '/trades/propose?offerId=get', text: 'Send proposal' },
  'trades/radar': { url: `/trades/radar?deckId=${DECK_ID}`, text: 'Missing cards' },
}

const REPLIES = {
  'GET /decks': DECKS_REPLY,
  'GET /collection': { copies: { 'A1-001': 2 }, revision: 1 },
  'GET /analyses': { analyses: [{ ...doneAnalysis, headline: doneAnalysis.result }], nextCursor: null },
  'GET /analyses/overview': createOverview(2),
  [`GET /analyses/${ANALYSIS_ID}`]: doneAnalysis,
  'GET /trade-rules': { shinedustCosts: { '◊3': 1200 }, lockedSetCodes: [] },
  'GET /trade-summary': { newMatchCount: 1, topMatches: [MATCH], openProposalCount: 1, proposalAlertCount: 1 },
  'GET /listings': { listings: [LISTING] },
  'GET /matches': { matches: [MATCH], nextCursor: null },
  'GET /radar': { cards: [] },
  'GET /radar/Z9-001': { matches: [MATCH], nextCursor: null },
  'GET /offers/get': { ...MATCH, availableCount: 1, wantCardIds: ['A1-007'] },
  'GET /proposals': { proposals: [PROPOSAL], nextCursor: null },
  [`GET /proposals/${PROPOSAL.id}`]: PROPOSAL,
  'GET /blocks': { players: [TRADER] },
}

/** A string outside a Text crashes a phone, but neither a browser nor the test renderer. */
function listUnwrappedStrings(node) {
  if (typeof node === 'string') return [node]
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listUnwrappedStrings)
}

setFontScale(1)

test('every route file is listed in ROUTES', () => {
  const routeNames = readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll(path.sep, '/').replace(/\.tsx$/, ''))
  expect(Object.keys(ROUTES).sort()).toEqual(routeNames.sort())
})

test.each(Object.entries(ROUTES))('%s renders', async (_name, { url, text, profile = TEST_PROFILE }) => {
  const logError = jest.spyOn(console, 'error').mockClear()
  const services = profile ? createSignedInStorage(profile) : {}
  await renderApp({ initialUrl: url, services, replies: { ...REPLIES, 'GET /me': profile } })
  await layOutLists()

  expect(screen.getAllByText(text)[0]).toBeOnTheScreen()
  expect(listUnwrappedStrings(screen.toJSON())).toEqual([])
  expect(logError).not.toHaveBeenCalled()
})
