import { createBlock, createReport, deleteBlock, listBlocks } from '@deck/contract/player-safety'
import type { RateLimit } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import type { Router } from '../../http/router.ts'
import type { TraderRecord, TradeStores } from './stores.ts'
import { loadCaller, presentTrader, type TradeDependencies } from './trade-context.ts'

const SAFETY_RATE_LIMIT: RateLimit = { name: 'reports_and_blocks', maxCount: 100, windowSeconds: 24 * 3600 }

export function addSafetyRoutes(router: Router, deps: TradeDependencies): void {
  async function actOnPlayer(
    userId: string,
    playerId: string,
    operation: (stores: TradeStores, player: TraderRecord, now: Date) => Promise<void>,
  ): Promise<void> {
    await deps.rateLimiter.consume(SAFETY_RATE_LIMIT, userId)
    await deps.runTradeTransaction([userId, playerId], async (stores) => {
      const now = deps.clock.now()
      const caller = await loadCaller(stores, userId)
      const player = await stores.traders.findTrader(playerId)
      if (!player || player.id === caller.id) throw new Refusal('player_not_found')
      await operation(stores, player, now)
    })
  }

  router.addEndpoint(createReport, async ({ userId, body }) => {
    await actOnPlayer(userId, body.playerId, ({ playerSafety }, player, now) =>
      playerSafety.insertReport(userId, { ...body, reportedName: player.displayName ?? '', createdAt: now }),
    )
    return {}
  })

  router.addEndpoint(createBlock, async ({ userId, params }) => {
    await actOnPlayer(userId, params.id, async ({ playerSafety, proposals }, player, now) => {
      await playerSafety.insertBlock(userId, player.id)
      await proposals.cancelWithPartner(userId, player.id, now)
    })
    return {}
  })

  router.addEndpoint(deleteBlock, async ({ userId, params }) => {
    await deps.playerSafety.deleteBlock(userId, params.id)
    return {}
  })

  router.addEndpoint(listBlocks, async ({ userId }) => {
    const players = await deps.playerSafety.listBlockedPlayers(userId)
    return { players: players.map((player) => presentTrader(player, deps.clock.now())) }
  })
}
