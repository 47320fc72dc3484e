import { randomBytes } from 'node:crypto'

const TOKEN_BYTES = 32

export function createRandomToken(): string {
  return randomBytes(TOKEN_BYTES).toString('hex')
}
