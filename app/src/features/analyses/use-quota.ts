import type { Quota } from '@deck/contract/analyses'
import { DAILY_ANALYSIS_LIMIT, getQuotaResetTime } from '@deck/domain/analyses'
import { useEffect, useState } from 'react'
import { useProfile } from '../../services/session.ts'

const CLOCK_INTERVAL_MS = 30_000

export interface QuotaStatus {
  isPro: boolean
  limit: number
  usedCount: number
  remainingCount: number
  resetsAt: Date
  resetsInMs: number
}

/** Brings the last known `quota` up to date without a request: the day or the plan may have changed since. */
export function getQuotaStatus(quota: Quota, isPro: boolean, now: Date): QuotaStatus {
  const hasReset = now >= new Date(quota.resetsAt)
  const resetsAt = hasReset ? getQuotaResetTime(now) : new Date(quota.resetsAt)
  const limit = DAILY_ANALYSIS_LIMIT[isPro ? 'pro' : 'free']
  const usedCount = hasReset ? 0 : Math.min(quota.usedCount, limit)
  const resetsInMs = resetsAt.getTime() - now.getTime()
  return { isPro, limit, usedCount, remainingCount: limit - usedCount, resetsAt, resetsInMs }
}

export function useIsPro(): boolean {
  return useProfile()?.isPro ?? false
}

export function useQuotaStatus(quota: Quota): QuotaStatus {
  const [now, setNow] = useState(() => new Date())
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])
  return getQuotaStatus(quota, useIsPro(), now)
}
