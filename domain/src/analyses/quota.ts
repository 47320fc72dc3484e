export const PLANS = ['free', 'pro'] as const
export type Plan = (typeof PLANS)[number]

export const DAILY_ANALYSIS_LIMIT: Record<Plan, number> = { free: 2, pro: 4 }
export const RECOMMENDATION_LIMIT: Record<Plan, number> = { free: 3, pro: 6 }

/** Returns the UTC date, as YYYY-MM-DD, whose quota applies at `now`. */
export function getUsageDate(now: Date): string {
  return now.toISOString().slice(0, 10)
}

export function getQuotaResetTime(now: Date): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate() + 1))
}
