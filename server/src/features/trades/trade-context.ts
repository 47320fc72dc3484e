import type { TradedCard, Trader } from '@deck/contract/trades'
import { isProActive, resolveAvatarId } from '@deck/domain/accounts'
import type { Clock } from '../../clock.ts'
import type { RateLimiter } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import type { ListingRecord, TradeAdapters, TraderProfile, TraderRecord, TradeStores } from './stores.ts'

export interface TradeDependencies extends TradeAdapters {
  clock: Clock
  rateLimiter: RateLimiter
}

export async function loadCaller({ traders }: TradeStores, userId: string): Promise<TraderRecord> {
  const trader = await traders.findTrader(userId)
  if (!trader) throw new Refusal('unauthorized')
  return trader
}

export function assertCanTrade({ displayName, friendId }: TraderRecord): void {
  if (!displayName || !friendId) throw new Refusal('friend_id_required')
}

export function findOffer(trader: TraderRecord, listingId: string): ListingRecord | undefined {
  return trader.listings.find(({ id, kind }) => id === listingId && kind === 'offer')
}

export function presentTrader(profile: TraderProfile, now: Date): Trader {
  return {
    id: profile.id,
    displayName: profile.displayName ?? '',
    avatarId: resolveAvatarId(profile.avatarId, isProActive(profile.proExpiresAt, now)),
    languages: profile.languages,
    lastActiveAt: profile.lastActiveAt.toISOString(),
    completedCount: profile.completedCount,
  }
}

export function presentTradedCard({ id, cardId, language }: ListingRecord): TradedCard {
  return { listingId: id, cardId, language }
}
