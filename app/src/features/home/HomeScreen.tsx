import { Screen } from '../../ui/index.ts'
import { LastScorePanel } from '../analyses/LastScorePanel.tsx'
import { useAnalysisOverview } from '../analyses/use-analysis-overview.ts'
import { RequestErrorBanner } from '../errors/RequestErrorBanner.tsx'
import { TopArchetypes } from '../meta/TopArchetypes.tsx'
import { HomeMatches } from '../trades/matches/HomeMatches.tsx'
import { ProposalAlert } from '../trades/proposals/ProposalAlert.tsx'
import { useRefreshTradesOnFocus } from '../trades/trade-queries.ts'
import { HomeHeader } from './HomeHeader.tsx'

function HomeBanner() {
  const { error, refetch } = useAnalysisOverview()
  return error && <RequestErrorBanner error={error} onRetry={refetch} />
}

/** A focus effect renders its component again, so this one has a component of its own. */
function TradeRefresh() {
  useRefreshTradesOnFocus()
  return null
}

export function HomeScreen() {
  return (
    <Screen deferBody={false} header={<HomeHeader />} banner={<HomeBanner />}>
      <LastScorePanel />
      <ProposalAlert />
      <TopArchetypes />
      <HomeMatches />
      <TradeRefresh />
    </Screen>
  )
}
