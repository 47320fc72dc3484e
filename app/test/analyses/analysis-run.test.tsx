import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { AD_TIMEOUT_MS } from '../../src/features/analyses/run/play-ad.ts'
import { renderApp } from '../support/render-app.tsx'
import { createSignedInStorage, TEST_PROFILE } from '../support/test-account.ts'
import { ANALYSIS_ID, baseAnalysis, createOverview, DECKS_REPLY, doneAnalysis } from '../support/test-analyses.ts'

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs))

/** Presses Analyse on Home for a signed-in player with one deck. */
async function startAnalysis({
  isPro = false,
  usedCount = 0,
  analysis = doneAnalysis,
  showPreAnalysisAd = async () => {},
  replies,
} = {}) {
  const profile = { ...TEST_PROFILE, isPro, proExpiresAt: isPro ? '2099-01-01T00:00:00.000Z' : null }
  await renderApp({
    services: { ...createSignedInStorage(profile), ads: { showPreAnalysisAd } },
    replies: {
      'GET /me': profile,
      'GET /decks': DECKS_REPLY,
      'GET /analyses/overview': createOverview(usedCount),
      'POST /analyses': analysis,
      [`GET /analyses/${ANALYSIS_ID}`]: analysis,
      ...replies,
    },
  })
  fireEvent.press(await screen.findByRole('button', { name: 'Analyse' }))
  await advanceTime(100)
}

test('the result stays hidden while the ad plays', async () => {
  await startAnalysis({ showPreAnalysisAd: () => new Promise(() => {}) })
  await advanceTime(AD_TIMEOUT_MS / 2)
  expect(screen.getByText('Analysing your deck')).toBeOnTheScreen()
})

test('the result opens when the ad hangs', async () => {
  await startAnalysis({ showPreAnalysisAd: () => new Promise(() => {}) })
  await advanceTime(AD_TIMEOUT_MS)
  expect(await screen.findByText('52.4%')).toBeOnTheScreen()
})

test('the result opens at once when the ad fails', async () => {
  await startAnalysis({ showPreAnalysisAd: () => Promise.reject(new Error('No ad available')) })
  expect(await screen.findByText('52.4%')).toBeOnTheScreen()
})

test("a running analysis shows the server's progress", async () => {
  const progress = { stage: 'swaps', fraction: 0.5, gameCount: 4500 }
  await startAnalysis({ analysis: { ...baseAnalysis, status: 'running', progress } })
  expect(await screen.findByText('4,500 games played')).toBeOnTheScreen()
})

test('a failed analysis says that it was not counted', async () => {
  await startAnalysis({ analysis: { ...baseAnalysis, status: 'failed' } })
  expect(await screen.findByText('Analysis unavailable, not counted')).toBeOnTheScreen()
})

test('a full queue gives the time to retry and plays no ad', async () => {
  const showPreAnalysisAd = jest.fn()
  const refusal = { code: 'analysis_queue_full', message: '', details: { retryAfterSeconds: 30 } }
  const replies = { 'POST /analyses': () => new Response(JSON.stringify(refusal), { status: 503 }) }
  await startAnalysis({ showPreAnalysisAd, replies })
  expect(await screen.findByText(/Try again in 30 s/)).toBeOnTheScreen()
  expect(showPreAnalysisAd).not.toHaveBeenCalled()
})

test("a Pro player's used-up quota shows the reset time without the Pro prompt", async () => {
  await startAnalysis({ isPro: true, usedCount: 4 })
  expect(await screen.findByText(/Resets at/)).toBeOnTheScreen()
  expect(screen.queryByText('Go Pro')).toBeNull()
})

test("a finding with an unknown code is shown as the server's text", async () => {
  await startAnalysis()
  expect(await screen.findByText('English text from the server')).toBeOnTheScreen()
})

test('a result names the cards that were not simulated', async () => {
  await startAnalysis()
  expect(await screen.findByText(/Not simulated: Charizard ex/)).toBeOnTheScreen()
})

test('a swap between two cards of one name shows their ids', async () => {
  const swap = { ...doneAnalysis.result.recommendations[0], changes: [{ remove: 'A1-096', add: 'C1-043' }] }
  const analysis = { ...doneAnalysis, result: { ...doneAnalysis.result, recommendations: [swap] } }
  const url = `/analyses/${analysis.id}`
  await renderApp({ initialUrl: url, services: createSignedInStorage(), replies: { [`GET ${url}`]: analysis } })
  expect(await screen.findByText('Pikachu ex (A1-096) out → Pikachu ex (C1-043) in')).toBeOnTheScreen()
})
