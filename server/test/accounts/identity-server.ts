import { generateKeyPairSync } from 'node:crypto'
import formBody from '@fastify/formbody'
import Fastify from 'fastify'
import { SignJWT } from 'jose'

const KEY_ID = 'test-key'
const TOKEN_LIFETIME_SECONDS = 600

export const createRsaKeyPair = () => generateKeyPairSync('rsa', { modulusLength: 2048 })

/** Creates a loopback server that publishes the key set of a new key pair, as Apple and Google do. */
export function createIdentityServer(clock, defaultClaims) {
  const { publicKey, privateKey } = createRsaKeyPair()
  const fastify = Fastify({ forceCloseConnections: true })
  fastify.register(formBody)
  fastify.get('/auth/keys', () => ({ keys: [{ ...publicKey.export({ format: 'jwk' }), kid: KEY_ID, alg: 'RS256' }] }))

  function signToken(claims = {}, signingKey = privateKey) {
    const exp = Math.floor(clock.now().getTime() / 1000) + TOKEN_LIFETIME_SECONDS
    return new SignJWT({ exp, ...defaultClaims, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(signingKey)
  }

  return { fastify, signToken, listen: () => fastify.listen({ host: '127.0.0.1', port: 0 }) }
}

/** Rows of [description, claims, signing key] for tokens that every verifier must refuse. */
export const INVALID_TOKEN_CASES = [
  ['signed by another key', {}, createRsaKeyPair().privateKey],
  ['that has expired', { exp: Date.parse('2027-01-08T11:00:00Z') / 1000 }, undefined],
  ['without an expiry', { exp: undefined }, undefined],
  ['for another app', { aud: 'com.example.other' }, undefined],
  ['from another issuer', { iss: 'https://issuer.example.com' }, undefined],
]
