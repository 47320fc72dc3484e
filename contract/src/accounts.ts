import {
  AVATAR_IDS,
  DISPLAY_NAME_LENGTH,
  findDisplayNameProblem,
  FRIEND_ID_LENGTH,
  isValidFriendId,
  MIN_PLAYER_AGE,
  normalizeDigits,
  normalizeDisplayName,
  SIGN_IN_CODE_LENGTH,
} from '@deck/domain/accounts'
import { CARD_LANGUAGES } from '@deck/domain/cards'
import { z } from 'zod'
import { timestampSchema } from './common.ts'
import { defineEndpoint, type RefusalDefinitions } from './endpoint.ts'

export const accountRefusals = {
  sign_in_code_incorrect: { status: 400, message: 'The sign-in code is incorrect' },
  sign_in_expired: { status: 400, message: 'The sign-in code or link is expired, already used or out of attempts' },
  provider_not_supported: { status: 400, message: 'This server has no settings for the sign-in provider' },
  identity_token_invalid: { status: 400, message: 'The token is forged, expired, already used or for another app' },
  session_ended: { status: 401, message: 'The refresh token is invalid, expired or revoked' },
  account_deleted: { status: 401, message: "The refresh token's account has been deleted" },
  account_banned: { status: 403, message: 'The account is banned' },
  avatar_locked: { status: 403, message: 'The avatar requires Pro' },
  display_name_not_allowed: { status: 422, message: 'displayName is offensive, reserved or contains a web address' },
  terms_not_accepted: { status: 422, message: 'The first displayName requires acceptsTerms' },
  provider_unavailable: { status: 503, message: "The provider's public keys could not be downloaded" },
  mail_recipient_rejected: { status: 422, message: 'The mail server rejected the e-mail address' },
  mail_unavailable: { status: 503, message: 'The sign-in mail could not be sent' },
} satisfies RefusalDefinitions

export const APP_URL_SCHEME = 'carddeckanalysis'
/** The path of a magic link, on the server and in the app. */
export const SIGN_IN_LINK_PATH = 'sign-in/link'

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email())
export const linkTokenSchema = z.string().regex(/^[\w-]{1,128}$/)

const displayNameSchema = z
  .string()
  .overwrite(normalizeDisplayName)
  .refine(
    (displayName) => findDisplayNameProblem(displayName) === null,
    `Expected ${DISPLAY_NAME_LENGTH.min} to ${DISPLAY_NAME_LENGTH.max} printable characters`,
  )
const friendIdSchema = z
  .string()
  .overwrite(normalizeDigits)
  .refine(isValidFriendId, `Expected ${FRIEND_ID_LENGTH} digits`)
const languagesSchema = z.array(z.enum(CARD_LANGUAGES))

export const profileSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  displayName: z.string().nullable().describe('Null until a new user has saved their profile'),
  friendId: z.string().nullable(),
  languages: languagesSchema,
  avatarId: z.enum(AVATAR_IDS),
  isPro: z.boolean(),
  proExpiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
})
export type Profile = z.infer<typeof profileSchema>

const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    friendId: friendIdSchema.nullable(),
    languages: languagesSchema.min(1).overwrite((languages) => [...new Set(languages)]),
    avatarId: z.enum(AVATAR_IDS),
    acceptsTerms: z.literal(true).describe(`The player is ${MIN_PLAYER_AGE} or older and accepts the terms`),
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Expected displayName, friendId, languages or avatarId')
export type ProfileChanges = z.infer<typeof profileChangesSchema>

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() })
export type TokenPair = z.infer<typeof tokenPairSchema>

export const signInReplySchema = tokenPairSchema.extend({ profile: profileSchema })
export type SignInReply = z.infer<typeof signInReplySchema>

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(1024) })

export const requestSignInMail = defineEndpoint({
  method: 'POST',
  path: '/auth/email',
  summary: 'Sends a mail with a magic link and a sign-in code',
  access: 'public',
  body: z.object({ email: emailSchema }),
  reply: z.object({}),
})

export const signInWithCode = defineEndpoint({
  method: 'POST',
  path: '/auth/email/code',
  summary: 'Signs in with the code of a sign-in mail, creating the account if it is new',
  access: 'public',
  body: z.object({ email: emailSchema, code: z.string().overwrite(normalizeDigits).length(SIGN_IN_CODE_LENGTH) }),
  reply: signInReplySchema,
})

export const signInWithLink = defineEndpoint({
  method: 'POST',
  path: '/auth/email/link',
  summary: 'Signs in with the token of a magic link, creating the account if it is new',
  access: 'public',
  body: z.object({ token: linkTokenSchema }),
  reply: signInReplySchema,
})

const providerTokenSchema = z.string().min(1).max(8192)
const appleCredentialSchema = z.object({ idToken: providerTokenSchema, authorizationCode: providerTokenSchema })
export type AppleCredential = z.infer<typeof appleCredentialSchema>

export const createSignInNonce = defineEndpoint({
  method: 'POST',
  path: '/auth/nonce',
  summary: 'Returns a single-use nonce for Sign in with Apple',
  access: 'public',
  reply: z.object({ nonce: z.string() }),
})

export const signInWithApple = defineEndpoint({
  method: 'POST',
  path: '/auth/apple',
  summary: "Signs in with an Apple ID token that contains one of this server's nonces",
  access: 'public',
  body: appleCredentialSchema,
  reply: signInReplySchema,
})

export const receiveAppleNotification = defineEndpoint({
  method: 'POST',
  path: '/auth/apple/notifications',
  summary: 'Receives the server-to-server notifications of Sign in with Apple',
  access: 'public',
  body: z.object({ payload: providerTokenSchema }),
  reply: z.object({}),
})

export const signInWithGoogle = defineEndpoint({
  method: 'POST',
  path: '/auth/google',
  summary: 'Signs in with a Google ID token',
  access: 'public',
  body: z.object({ idToken: providerTokenSchema }),
  reply: signInReplySchema,
})

export const refreshSession = defineEndpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchanges a refresh token for a new token pair',
  access: 'public',
  body: refreshTokenBodySchema,
  reply: tokenPairSchema,
})

export const revokeSession = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Revokes the session of a refresh token',
  access: 'public',
  body: refreshTokenBodySchema,
  reply: z.object({}),
})

export const getProfile = defineEndpoint({
  method: 'GET',
  path: '/me',
  summary: "Returns the caller's profile and Pro status",
  access: 'player',
  reply: profileSchema,
})

export const updateProfile = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  summary: "Changes fields of the caller's profile",
  access: 'player',
  body: profileChangesSchema,
  reply: profileSchema,
})

export const exportAccount = defineEndpoint({
  method: 'GET',
  path: '/me/export',
  summary: "Returns the caller's data",
  access: 'player',
  reply: z.looseObject({ exportedAt: timestampSchema }),
})

export const deleteAccount = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  summary: "Deletes the caller's account and data, and cancels their open proposals",
  access: 'player',
  reply: z.object({}),
})
