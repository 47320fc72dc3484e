export const DISPLAY_NAME_LENGTH = { min: 2, max: 24 }
export const FRIEND_ID_LENGTH = 16
export const MIN_PLAYER_AGE = 13

/** Control characters, unpaired surrogates, and the marks that reverse the direction of adjacent text. */
const FORBIDDEN_CHARACTER = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u

export type DisplayNameProblem = 'display_name_length' | 'display_name_characters'

export function normalizeDisplayName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim()
}

/** Returns the rule that a normalized `displayName` breaks, or null. */
export function findDisplayNameProblem(displayName: string): DisplayNameProblem | null {
  // PostgreSQL's char_length also counts code points.
  const codePointCount = [...displayName].length
  if (codePointCount < DISPLAY_NAME_LENGTH.min || codePointCount > DISPLAY_NAME_LENGTH.max) return 'display_name_length'
  if (FORBIDDEN_CHARACTER.test(displayName) || !VISIBLE_CHARACTER.test(displayName)) return 'display_name_characters'
  return null
}

/** Converts full-width digits to ASCII, and removes the spaces, dashes and invisible marks of typed or pasted text. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}\u2212\u30FC]/gu, '')
}

export function isValidFriendId(friendId: string): boolean {
  return friendId.length === FRIEND_ID_LENGTH && /^\d+$/.test(friendId)
}

/** Groups the digits in fours, as the game displays them. */
export function formatFriendId(friendId: string): string {
  return friendId.replace(/(\d{4})(?=\d)/g, '$1-')
}
