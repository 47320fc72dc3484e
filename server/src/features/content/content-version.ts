import { createHash } from 'node:crypto'
import { stringify } from 'safe-stable-stringify'

/**
 * Hashes `content` regardless of key order. Unedited tables therefore have the version of the bundled file, and an app
 * with that file downloads nothing.
 */
export function computeContentVersion(content: object): string {
  return createHash('sha256').update(stringify(content)).digest('hex').slice(0, 16)
}
