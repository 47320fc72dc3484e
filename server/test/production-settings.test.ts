import { createDevPurchase } from '@deck/dev/dev-purchase'
import { describe, expect, test } from '@jest/globals'
import { createProductionServices } from '../src/create-production-services.ts'
import { parseSettings } from '../src/settings.ts'
import { useTestServer } from './support/test-server.ts'

const ENVIRONMENT = {
  DATABASE_URL: process.env.TEMPLATE_DATABASE_URL,
  SIGNING_KEY: 'test-signing-key-with-at-least-32-characters',
  PUBLIC_URL: 'https://api.example.com/',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Card Deck Analysis <sign-in@example.com>',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  SUPPORT_EMAIL: 'support@example.com',
}

test.each([undefined, '', 'too-short'])('SIGNING_KEY = %j is refused', (signingKey) => {
  expect(() => parseSettings({ ...ENVIRONMENT, SIGNING_KEY: signingKey })).toThrow(
    'SIGNING_KEY: Expected a secret of at least 32 characters',
  )
})

test('one error names every missing setting', () => {
  expect(() => parseSettings({})).toThrow(/DATABASE_URL.*SIGNING_KEY.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/s)
})

test('an empty optional setting takes its default', () => {
  expect(parseSettings({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000)
})

test('PUBLIC_URL loses its trailing slash', () => {
  expect(parseSettings(ENVIRONMENT).PUBLIC_URL).toBe('https://api.example.com')
})

describe('with the production purchase verifiers', () => {
  const server = useTestServer(() => ({
    purchaseVerifiers: createProductionServices(parseSettings(ENVIRONMENT)).purchaseVerifiers,
  }))

  test('the development Pro toggle is refused', async () => {
    const player = await server.createPlayer()
    const { body } = await player.sendRequest('POST', '/subscriptions/verify', createDevPurchase(player.id, 'active'))
    expect(body.code).toBe('store_not_supported')
  })
})
