import { beforeEach, expect, jest, test } from '@jest/globals'
import mobileAds, { AdsConsent, InterstitialAd } from 'react-native-google-mobile-ads'
import { AD_START_TIMEOUT_MS, createGoogleAds } from '../../src/adapters/google-ads.ts'

jest.mock('react-native-google-mobile-ads', () => ({
  __esModule: true,
  default: jest.fn(),
  AdsConsent: { gatherConsent: jest.fn(), getConsentInfo: jest.fn() },
  InterstitialAd: { createForAdRequest: jest.fn() },
  AdEventType: { LOADED: 'loaded', ERROR: 'error', CLOSED: 'closed' },
  MaxAdContentRating: { PG: 'PG' },
}))
jest.useFakeTimers()

const ad = { addAdEventListener: jest.fn(), load: jest.fn(), show: jest.fn(), destroy: jest.fn() }
const onResolved = jest.fn()

beforeEach(() => {
  jest.resetAllMocks()
  mobileAds.mockReturnValue({ setRequestConfiguration: async () => {}, initialize: async () => {} })
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: true })
  InterstitialAd.createForAdRequest.mockReturnValue(ad)
  ad.show.mockResolvedValue()
})

async function startAd() {
  createGoogleAds('unit-id').showPreAnalysisAd().then(onResolved)
  await jest.advanceTimersByTimeAsync(0)
}

async function emitAdEvent(type) {
  for (const [eventType, listener] of ad.addAdEventListener.mock.calls) if (eventType === type) listener()
  await jest.advanceTimersByTimeAsync(0)
}

test('the SDK does not start while the consent form is open', async () => {
  AdsConsent.gatherConsent.mockReturnValue(new Promise(() => {}))
  await startAd()
  expect(mobileAds).not.toHaveBeenCalled()
  expect(ad.load).not.toHaveBeenCalled()
})

test('no ad loads when consent is unknown', async () => {
  AdsConsent.gatherConsent.mockRejectedValue(new Error('Offline'))
  AdsConsent.getConsentInfo.mockResolvedValue({ canRequestAds: false })
  await startAd()
  expect(ad.load).not.toHaveBeenCalled()
  expect(onResolved).toHaveBeenCalled()
})

test('the ad request is non-personalised', async () => {
  await startAd()
  expect(InterstitialAd.createForAdRequest).toHaveBeenCalledWith('unit-id', { requestNonPersonalizedAdsOnly: true })
})

test('the promise resolves when the ad closes', async () => {
  await startAd()
  await emitAdEvent('loaded')
  expect(onResolved).not.toHaveBeenCalled()
  await emitAdEvent('closed')
  expect(onResolved).toHaveBeenCalled()
})

test('the promise resolves when the ad fails to load', async () => {
  await startAd()
  await emitAdEvent('error')
  expect(onResolved).toHaveBeenCalled()
})

test('the promise resolves when the ad fails to show', async () => {
  ad.show.mockRejectedValue(new Error('No activity'))
  await startAd()
  await emitAdEvent('loaded')
  expect(onResolved).toHaveBeenCalled()
})

test('an ad that loads after the timeout is not shown', async () => {
  await startAd()
  await jest.advanceTimersByTimeAsync(AD_START_TIMEOUT_MS)
  await emitAdEvent('loaded')
  expect(onResolved).toHaveBeenCalled()
  expect(ad.show).not.toHaveBeenCalled()
})
