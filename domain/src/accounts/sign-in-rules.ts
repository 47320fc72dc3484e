export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_LIFETIME_MINUTES = 15
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5
/** A repeated request for the same address within this time sends no second mail. */
export const SIGN_IN_RESEND_DELAY_SECONDS = 30
