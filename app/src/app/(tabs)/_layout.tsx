import { Tabs } from 'expo-router/js-tabs'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import House from 'lucide-react-native/icons/house'
import Layers from 'lucide-react-native/icons/layers'
import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'
import type { ColorValue } from 'react-native'
import { useTradeBadge } from '../../features/trades/trade-queries.ts'
import { TabBar, type IconComponent } from '../../ui/index.ts'

function createTabOptions(title: string, TabIcon: IconComponent) {
  return {
    title,
    tabBarIcon: ({ color, size }: { color: ColorValue; size: number }) => <TabIcon color={color} size={size} />,
  }
}

export default function TabLayout() {
  const { t } = useTranslation('common')
  const tabBarBadge = useTradeBadge()
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={createTabOptions(t('tabs.home'), House)} />
      <Tabs.Screen name="decks" options={createTabOptions(t('tabs.decks'), Layers)} />
      <Tabs.Screen name="meta" options={createTabOptions(t('tabs.meta'), ChartNoAxesColumn)} />
      <Tabs.Screen name="trade" options={{ ...createTabOptions(t('tabs.trade'), ArrowLeftRight), tabBarBadge }} />
      <Tabs.Screen name="profile" options={createTabOptions(t('tabs.profile'), UserRound)} />
    </Tabs>
  )
}
