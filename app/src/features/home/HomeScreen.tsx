import { Screen } from '../../ui/index.ts'
import { HomeHeader } from './HomeHeader.tsx'

export function HomeScreen() {
  return <Screen header={<HomeHeader />}></Screen>
}
