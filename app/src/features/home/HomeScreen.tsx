import { Screen } from '../../ui/index.ts'
import { LastScorePanel } from '../analyses/LastScorePanel.tsx'
import { TopArchetypes } from '../meta/TopArchetypes.tsx'
import { HomeHeader } from './HomeHeader.tsx'

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <LastScorePanel />
      <TopArchetypes />
    </Screen>
  )
}
