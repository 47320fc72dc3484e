/** Covers the clock differences between servers, so that none of them still sees an ended subscription as active. */
const CLOCK_SKEW_MS = 60_000

/** Returns the store's expiry, or a time in the past when the store has ended the subscription before it. */
export function getEntitlementEnd(
  { expiryMs, isEntitled }: { expiryMs: number; isEntitled: boolean },
  now: Date,
): Date {
  return new Date(isEntitled ? expiryMs : Math.min(expiryMs, now.getTime() - CLOCK_SKEW_MS))
}
