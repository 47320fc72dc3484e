import { pushTargetSchema } from '@deck/contract/notifications'
import { useEffect } from 'react'
import { useServices } from '../../services/services.ts'
import { useSession } from '../../services/session.ts'
import { openProposal, openTradeTab } from '../trades/routes.ts'
import { useRefreshTrades } from '../trades/trade-queries.ts'
import { usePush } from './use-push.ts'

/** Keeps the device registered, and opens the screen of a tapped notification. */
export function PushListener() {
  const { push } = useServices()
  const { userId } = useSession()
  const refreshTrades = useRefreshTrades()
  usePush()

  useEffect(() => {
    if (!userId) return
    return push?.subscribeToTaps((data) => {
      const target = pushTargetSchema.safeParse(data).data
      void refreshTrades()
      if (target?.screen === 'proposal') openProposal(target.proposalId)
      if (target?.screen === 'matches') openTradeTab('matches')
    })
  }, [push, userId, refreshTrades])

  return null
}
