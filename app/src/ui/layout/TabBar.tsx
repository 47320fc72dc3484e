import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, StyleSheet, View } from 'react-native'
import { PressableScale } from '../controls/PressableScale.tsx'
import { MAX_COMPACT_FONT_SCALE } from '../font-scale.tsx'
import { playHaptic } from '../motion/haptics.ts'
import { useFade } from '../motion/hooks.ts'
import { Text } from '../Text.tsx'
import { createStyles, useTheme } from '../theme/ThemeProvider.tsx'
import { spacing } from '../theme/tokens.ts'

type TabOptions = BottomTabBarProps['descriptors'][string]['options']

interface TabProps extends Pick<TabOptions, 'title' | 'tabBarIcon' | 'tabBarBadge'> {
  route: BottomTabBarProps['state']['routes'][number]
  navigation: BottomTabBarProps['navigation']
  isSelected: boolean
}

const Tab = memo(function Tab({ title, tabBarIcon, tabBarBadge, route, navigation, isSelected }: TabProps) {
  const { t } = useTranslation('common')
  const { colors } = useTheme()
  const styles = useStyles()
  const indicatorOpacity = useFade(isSelected)
  const color = isSelected ? 'accent' : 'text3'
  const label = tabBarBadge ? t('tabs.labelWithBadge', { label: title, badge: tabBarBadge }) : title

  function selectTab() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    if (isSelected || event.defaultPrevented) return
    playHaptic('selection')
    navigation.navigate(route.name, route.params)
  }

  return (
    <PressableScale role="tab" aria-label={label} aria-selected={isSelected} style={styles.tab} onPress={selectTab}>
      <View style={styles.iconFrame}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.indicator, { opacity: indicatorOpacity }]} />
        <View aria-hidden>{tabBarIcon?.({ focused: isSelected, color: colors[color], size: 22 })}</View>
        {tabBarBadge ? (
          <Text variant="tab" color="bg" align="center" allowFontScaling={false} style={styles.badge}>
            {tabBarBadge}
          </Text>
        ) : null}
      </View>
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </Text>
    </PressableScale>
  )
})

/** Draws each tab from its `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {}
        return (
          <Tab
            key={route.key}
            title={title}
            tabBarIcon={tabBarIcon}
            tabBarBadge={tabBarBadge}
            route={route}
            navigation={navigation}
            isSelected={index === state.index}
          />
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 5, paddingBottom: spacing.xs },
  iconFrame: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center' },
  indicator: { borderRadius: 15, backgroundColor: colors.accentBg },
  badge: {
    position: 'absolute',
    top: -1,
    left: 32,
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.bad,
  },
}))
