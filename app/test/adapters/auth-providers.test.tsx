import { beforeEach, expect, jest, test } from '@jest/globals'
import { GoogleSignin } from '@react-native-google-signin/google-signin'
import { signInAsync } from 'expo-apple-authentication'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { appleAuthProvider } from '../../src/adapters/apple-auth-provider.tsx'
import { createGoogleAuthProvider } from '../../src/adapters/google-auth-provider.tsx'
import { renderApp } from '../support/render-app.tsx'

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}))
jest.mock('@react-native-google-signin/google-signin', () => {
  const { Pressable } = jest.requireActual('react-native')
  const GoogleSigninButton = (props) => <Pressable testID="google-button" {...props} />
  return {
    GoogleSigninButton: Object.assign(GoogleSigninButton, { Size: {} }),
    GoogleSignin: { configure() {}, hasPlayServices: async () => true, signIn: jest.fn(), signOut: async () => null },
  }
})

const googleAuthProvider = createGoogleAuthProvider({ webClientId: 'web-client-id' })
const api = {
  call: jest.fn(async ({ path }, { body }) => (path === '/auth/nonce' ? { nonce: 'abc' } : { path, body })),
}

beforeEach(() => void jest.clearAllMocks())

test("Apple's credential is requested with the server's nonce and sent to the server", async () => {
  signInAsync.mockImplementation(async ({ nonce }) => ({ identityToken: `token-${nonce}`, authorizationCode: 'code' }))
  expect(await appleAuthProvider.signIn(api)).toEqual({
    path: '/auth/apple',
    body: { idToken: 'token-abc', authorizationCode: 'code' },
  })
})

test("cancelling Apple's sheet resolves to null", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }))
  expect(await appleAuthProvider.signIn(api)).toBeNull()
})

test("Google's ID token is sent to the server", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } })
  expect(await googleAuthProvider.signIn(api)).toEqual({ path: '/auth/google', body: { idToken: 'token' } })
})

test("cancelling Google's sheet resolves to null", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null })
  expect(await googleAuthProvider.signIn(api)).toBeNull()
})

test("a provider's failure is shown on the sign-in screen", async () => {
  GoogleSignin.signIn.mockRejectedValue(new Error('DEVELOPER_ERROR'))
  await renderApp({ services: { authProviders: [googleAuthProvider] } })
  const button = await screen.findByTestId('google-button')
  await act(async () => fireEvent.press(button))
  expect(await screen.findByText(/Signing in with Google didn’t work/)).toBeOnTheScreen()
})
