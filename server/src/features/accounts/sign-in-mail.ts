import { SIGN_IN_LIFETIME_MINUTES } from '@deck/domain/accounts'
import { getTranslator } from '../../i18n/i18n.ts'

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** Throws a `mail_recipient_rejected` or `mail_unavailable` Refusal when the mail server does not accept `mail`. */
  sendMail(mail: Mail): Promise<void>
}

export interface ChallengeMailRequest {
  email: string
  language: string
  /** Selects the wording only. Either code proves ownership of `email`. */
  purpose: 'signIn' | 'deletion'
}

export function composeChallengeMail(
  { email, language, purpose }: ChallengeMailRequest,
  secrets: { code: string; link: string },
): Mail {
  const t = getTranslator(language, 'mail')
  const values = { ...secrets, minutes: SIGN_IN_LIFETIME_MINUTES }
  return { to: email, subject: t(`${purpose}.subject`, values), text: t(`${purpose}.text`, values) }
}
