import { isValid, toUint8Array } from 'js-base64'

/** Accepts the standard and the URL-safe alphabet, with or without padding. Returns null for any other text. */
export function decodeBase64(text: string): Uint8Array | null {
  const unpadded = text.replace(/={1,2}$/, '')
  const isDecodable = isValid(unpadded) && !unpadded.includes('=') && unpadded.length % 4 !== 1
  return isDecodable ? toUint8Array(unpadded) : null
}
