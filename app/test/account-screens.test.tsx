import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { renderApp } from './support/render-app.tsx'
import { createSignedInStorage, TEST_PROFILE } from './support/test-account.ts'

const PURCHASE = { store: 'test', purchaseToken: 'token' }

async function pressButton(name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

async function subscribe({ purchasePro = async () => PURCHASE, replies }) {
  const billing = {
    getMonthlyPrice: async () => '4,99 €',
    purchasePro,
    watchPurchases: () => () => {},
    finishPurchase: jest.fn(async () => {}),
  }
  await renderApp({ initialUrl: '/paywall', services: { ...createSignedInStorage(), billing }, replies })
  await pressButton('Subscribe · 4,99 € a month')
  return billing
}

test('a mail outage is shown and the typed address is kept', async () => {
  const refusal = JSON.stringify({ code: 'mail_unavailable', message: '' })
  await renderApp({ replies: { 'POST /auth/email': () => new Response(refusal, { status: 503 }) } })
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'robin@example.com')
  await pressButton('Send me a code')
  expect(await screen.findByText(/We can’t send mail right now/)).toBeOnTheScreen()
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('robin@example.com')
})

test('a new user who restarts the app is asked for a profile again', async () => {
  await renderApp({ services: createSignedInStorage({ displayName: null }) })
  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen()
})

test('the Profile tab shows the last known Pro status offline', async () => {
  const services = createSignedInStorage({ isPro: true, proExpiresAt: '2027-02-07T12:00:00Z' })
  await renderApp({ initialUrl: '/profile', services })
  expect(await screen.findByText('Pro is active')).toBeOnTheScreen()
})

test('a purchase that the store refuses shows an error', async () => {
  await subscribe({ purchasePro: () => Promise.reject(new Error('Payment declined')) })
  expect(await screen.findByText(/The purchase didn’t go through/)).toBeOnTheScreen()
})

test('a purchase is finished after the server has verified it', async () => {
  const billing = await subscribe({ replies: { 'POST /subscriptions/verify': { ...TEST_PROFILE, isPro: true } } })
  await screen.findByText('Welcome to Pro')
  expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE)
})

test('a purchase stays unfinished while the server is unreachable', async () => {
  const billing = await subscribe({})
  await screen.findByText(/We couldn’t confirm your purchase yet/)
  expect(billing.finishPurchase).not.toHaveBeenCalled()
})

test('a purchase that awaits approval says so', async () => {
  await subscribe({ purchasePro: async () => 'pending' })
  expect(await screen.findByText(/Your payment is waiting for approval/)).toBeOnTheScreen()
})

test('an interrupted purchase is verified at the next start', async () => {
  const billing = { watchPurchases: (listener) => void listener(PURCHASE), finishPurchase: async () => {} }
  const proProfile = { ...TEST_PROFILE, isPro: true, proExpiresAt: '2027-02-07T12:00:00Z' }
  const replies = { 'POST /subscriptions/verify': proProfile }
  await renderApp({ initialUrl: '/profile', services: { ...createSignedInStorage(), billing }, replies })
  expect(await screen.findByText('Pro is active')).toBeOnTheScreen()
})

test('a free player can reopen the ad consent form where the law requires it', async () => {
  const privacyOptions = { isFormRequired: async () => true, showForm: jest.fn(async () => {}) }
  await renderApp({ initialUrl: '/profile', services: { ...createSignedInStorage(), ads: { privacyOptions } } })
  await pressButton('Ad privacy choices')
  expect(privacyOptions.showForm).toHaveBeenCalled()
})
