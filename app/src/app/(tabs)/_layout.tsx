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

function createTabIcon(TabIcon: IconComponent) {
  return ({ color, size }: { color: ColorValue; size: number }) => <TabIcon color={color} size={size} />
}

/** Created once, so that a change of badge renders only its own tab. */
const TAB_ICONS = {
  home: createTabIcon(House),
  decks: createTabIcon(Layers),
  meta: createTabIcon(ChartNoAxesColumn),
  trade: createTabIcon(ArrowLeftRight),
  profile: createTabIcon(UserRound),
}

export default function TabLayout() {
  const { t } = useTranslation('common')
  const tabBarBadge = useTradeBadge()
  const getTabOptions = (tab: keyof typeof TAB_ICONS) => ({ title: t(`tabs.${tab}`), tabBarIcon: TAB_ICONS[tab] })
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={getTabOptions('home')} />
      <Tabs.Screen name="decks" options={getTabOptions('decks')} />
      <Tabs.Screen name="meta" options={getTabOptions('meta')} />
      <Tabs.Screen name="trade" options={{ ...getTabOptions('trade'), tabBarBadge }} />
      <Tabs.Screen name="profile" options={getTabOptions('profile')} />
    </Tabs>
  )
}
