export function isProActive(proExpiresAt: Date | null, now: Date): boolean {
  return proExpiresAt !== null && proExpiresAt > now
}
