import { randomInt } from 'node:crypto'
import { SIGN_IN_LINK_PATH, type SignInReply } from '@deck/contract/accounts'
import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LIFETIME_MINUTES,
  SIGN_IN_RESEND_DELAY_SECONDS,
} from '@deck/domain/accounts'
import { MINUTE_MS } from '@deck/domain/time'
import type { RateLimit } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import { createRandomToken } from './random-token.ts'
import type { ReviewLinkStore } from './review-links.ts'
import { startSession, type SessionDependencies } from './sessions.ts'
import { composeChallengeMail, type ChallengeMailRequest, type Mailer } from './sign-in-mail.ts'

const MAILS_PER_ADDRESS: RateLimit = { name: 'sign-in-address', maxCount: 10, windowSeconds: 3600 }
/** High, because a mobile carrier puts many players behind one IP address. */
const MAILS_PER_IP_ADDRESS: RateLimit = { name: 'sign-in-ip', maxCount: 300, windowSeconds: 3600 }
/** Bounds the guesses at one account across mails. A player who reaches it can still use the link. */
const CODE_ATTEMPTS_PER_ADDRESS: RateLimit = { name: 'sign-in-code', maxCount: 30, windowSeconds: 24 * 3600 }

/** The secrets of the newest sign-in mail to `email`. */
export interface SignInChallenge {
  email: string
  code: string
  linkToken: string
  createdAt: Date
  expiresAt: Date
}

/** Stores only hashes of the codes and link tokens that it is given. */
export interface SignInChallengeStore {
  /** Replaces the address's challenge, unless that was created after `replaceableUntil`. Resolves to whether it did. */
  saveChallenge(challenge: SignInChallenge, replaceableUntil: Date): Promise<boolean>
  /** Resolves to the number of attempts including this one, or undefined when `email` has no unexpired challenge. */
  recordCodeAttempt(email: string, now: Date): Promise<number | undefined>
  /** Deletes the challenge that has this `email` and `code`, and resolves to whether one existed. */
  consumeCode(email: string, code: string): Promise<boolean>
  /** Deletes the unexpired challenge of `linkToken`, and resolves to its e-mail address. */
  consumeLinkToken(linkToken: string, now: Date): Promise<string | undefined>
  deleteExpiredChallenges(now: Date): Promise<void>
}

export interface EmailSignInDependencies extends SessionDependencies {
  signInChallenges: SignInChallengeStore
  reviewLinks: ReviewLinkStore
  mailer: Mailer
  /** The base URL of magic links, without a trailing slash. */
  publicUrl: string
}

function createChallenge(email: string, now: Date): SignInChallenge {
  return {
    email,
    code: String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0'),
    linkToken: createRandomToken(),
    createdAt: now,
    expiresAt: new Date(now.getTime() + SIGN_IN_LIFETIME_MINUTES * MINUTE_MS),
  }
}

export function formatMagicLink(publicUrl: string, linkToken: string): string {
  return `${publicUrl}/${SIGN_IN_LINK_PATH}?token=${linkToken}`
}

export async function sendChallengeMail(
  { signInChallenges, rateLimiter, mailer, publicUrl, clock }: EmailSignInDependencies,
  mailRequest: ChallengeMailRequest,
  ipAddress: string,
): Promise<void> {
  const { email } = mailRequest
  await rateLimiter.consume(MAILS_PER_IP_ADDRESS, ipAddress)
  await rateLimiter.consume(MAILS_PER_ADDRESS, email)

  const now = clock.now()
  const challenge = createChallenge(email, now)
  const replaceableUntil = new Date(now.getTime() - SIGN_IN_RESEND_DELAY_SECONDS * 1000)
  const isSaved = await signInChallenges.saveChallenge(challenge, replaceableUntil)
  if (!isSaved) return rateLimiter.refund(MAILS_PER_ADDRESS, email)

  const link = formatMagicLink(publicUrl, challenge.linkToken)
  try {
    await mailer.sendMail(composeChallengeMail(mailRequest, { code: challenge.code, link }))
  } catch (error) {
    // An immediate retry must send a mail, and an outage must not use up the address's limit.
    await signInChallenges.consumeCode(email, challenge.code)
    await rateLimiter.refund(MAILS_PER_ADDRESS, email)
    throw error
  }
}

interface CodeAttempt {
  email: string
  code: string
}

/** Consumes the challenge of `email`, or throws a Refusal when `code` does not match it. */
export async function verifyCode(deps: EmailSignInDependencies, { email, code }: CodeAttempt): Promise<void> {
  const now = deps.clock.now()
  // Counted before the comparison, so that simultaneous guesses cannot exceed the limit.
  const attemptCount = await deps.signInChallenges.recordCodeAttempt(email, now)
  if (attemptCount === undefined || attemptCount > MAX_SIGN_IN_CODE_ATTEMPTS) throw new Refusal('sign_in_expired')
  await deps.rateLimiter.consume(CODE_ATTEMPTS_PER_ADDRESS, email)

  const isCorrect = await deps.signInChallenges.consumeCode(email, code)
  if (!isCorrect)
    throw new Refusal(attemptCount < MAX_SIGN_IN_CODE_ATTEMPTS ? 'sign_in_code_incorrect' : 'sign_in_expired')
}

export async function redeemCode(deps: EmailSignInDependencies, attempt: CodeAttempt): Promise<SignInReply> {
  await verifyCode(deps, attempt)
  return startSession(deps, await deps.users.findOrCreateUser(attempt.email, deps.clock.now()))
}

export async function redeemLinkToken(deps: EmailSignInDependencies, linkToken: string): Promise<SignInReply> {
  const now = deps.clock.now()
  const email =
    (await deps.signInChallenges.consumeLinkToken(linkToken, now)) ?? (await deps.reviewLinks.findEmail(linkToken, now))
  if (!email) throw new Refusal('sign_in_expired')
  return startSession(deps, await deps.users.findOrCreateUser(email, now))
}
