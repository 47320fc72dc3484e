import { Screen } from '../../ui/index.ts'
import { LastScorePanel } from '../analyses/LastScorePanel.tsx'
import { TopArchetypes } from '../meta/TopArchetypes.tsx'
import { HomeMatches } from '../trades/matches/HomeMatches.tsx'
import { ProposalAlert } from '../trades/proposals/ProposalAlert.tsx'
import { useRefreshTradesOnFocus } from '../trades/trade-queries.ts'
import { HomeHeader } from './HomeHeader.tsx'

export function HomeScreen() {
  useRefreshTradesOnFocus()
  return (
    <Screen header={<HomeHeader />}>
      <LastScorePanel />
      <ProposalAlert />
      <TopArchetypes />
      <HomeMatches />
    </Screen>
  )
}
