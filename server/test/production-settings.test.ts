import { generateKeyPairSync } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createDevPurchase } from '@deck/dev/dev-purchase'
import { afterAll, describe, expect, test } from '@jest/globals'
import { createProductionServices } from '../src/create-production-services.ts'
import { parseSettings } from '../src/settings.ts'
import { createCertificateChain } from './billing/certificate-chain.ts'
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

const keyDirectory = mkdtempSync(path.join(tmpdir(), 'deck-keys-'))
afterAll(() => rmSync(keyDirectory, { recursive: true }))

function writeKeyFile(name, content) {
  const filePath = path.join(keyDirectory, name)
  writeFileSync(filePath, content)
  return filePath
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

test('a partly configured store names its missing settings', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, APP_STORE_KEY_ID: 'KEY' })).toThrow(
    /APP_STORE_KEY_FILE: Required because APP_STORE_KEY_ID is set.*APP_ID/s,
  )
})

test('an unusable key file is refused by name', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, APP_STORE_KEY_FILE: writeKeyFile('empty.p8', '') })).toThrow(
    'APP_STORE_KEY_FILE: Expected the path of a .p8 private key',
  )
})

test('without settings, no store or sign-in provider is offered', () => {
  expect(createProductionServices(parseSettings(ENVIRONMENT))).toMatchObject({
    purchaseVerifiers: [],
    appleSignIn: undefined,
    googleSignIn: undefined,
  })
})

// These adapters have the stores' real addresses, so no test here may name a configured store.
describe('with every store configured', () => {
  const server = useTestServer(() => {
    const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    })
    const serviceAccount = { client_email: 'play@example.com', private_key: privateKey }
    const settings = parseSettings({
      ...ENVIRONMENT,
      APP_ID: 'com.example.decks',
      APPLE_TEAM_ID: 'TEAM123456',
      APP_STORE_APP_APPLE_ID: '1234567890',
      APP_STORE_ISSUER_ID: 'issuer-id',
      APP_STORE_KEY_ID: 'KEY1234567',
      APP_STORE_KEY_FILE: writeKeyFile('key.p8', privateKey),
      APP_STORE_ROOT_CERTIFICATE_FILE: writeKeyFile('root.cer', createCertificateChain().rootCertificate),
      GOOGLE_PLAY_KEY_FILE: writeKeyFile('play.json', JSON.stringify(serviceAccount)),
      GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
      ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
    })
    const { purchaseVerifiers, site } = createProductionServices(settings)
    return { purchaseVerifiers, site }
  })

  test('only the two real stores have a verifier', () => {
    expect(server.purchaseVerifiers.map(({ store }) => store)).toEqual(['app-store', 'google-play'])
  })

  test('the development Pro toggle is refused', async () => {
    const player = await server.createPlayer()
    const { body } = await player.sendRequest('POST', '/subscriptions/verify', createDevPurchase(player.id, 'active'))
    expect(body.code).toBe('store_not_supported')
  })

  test('the universal link file names the iOS app', async () => {
    const { body } = await server.sendRequest('GET', '/.well-known/apple-app-site-association')
    expect(body.applinks.details[0].appIDs).toEqual(['TEAM123456.com.example.decks'])
  })

  test('the app link file lists each Android certificate', async () => {
    const { body } = await server.sendRequest('GET', '/.well-known/assetlinks.json')
    expect(body[0].target.sha256_cert_fingerprints).toEqual(['AA:BB', 'CC:DD'])
  })
})
