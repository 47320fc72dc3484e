import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { Animated, StyleSheet, View } from 'react-native'
import { PressableScale } from '../controls/PressableScale.tsx'
import { playHaptic } from '../motion/haptics.ts'
import { useFade } from '../motion/hooks.ts'
import { Text } from '../Text.tsx'
import { createStyles, useTheme } from '../theme/ThemeProvider.tsx'
import { spacing } from '../theme/tokens.ts'

interface TabProps {
  options: BottomTabBarProps['descriptors'][string]['options']
  isSelected: boolean
  onPress: () => void
}

function Tab({ options: { title, tabBarIcon, tabBarBadge }, isSelected, onPress }: TabProps) {
  const { t } = useTranslation('common')
  const { colors } = useTheme()
  const styles = useStyles()
  const indicatorOpacity = useFade(isSelected)
  const color = isSelected ? 'accent' : 'text3'
  const label = tabBarBadge ? t('tabs.labelWithBadge', { label: title, badge: tabBarBadge }) : title
  return (
    <PressableScale role="tab" aria-label={label} aria-selected={isSelected} style={styles.tab} onPress={onPress}>
      <View style={styles.iconFrame}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.indicator, { opacity: indicatorOpacity }]} />
        <View aria-hidden>{tabBarIcon?.({ focused: isSelected, color: colors[color], size: 22 })}</View>
        {tabBarBadge ? (
          <Text variant="tab" color="bg" align="center" allowFontScaling={false} style={styles.badge}>
            {tabBarBadge}
          </Text>
        ) : null}
      </View>
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </PressableScale>
  )
}

/** Draws each tab from its `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index
        const selectTab = () => {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
          if (isSelected || event.defaultPrevented) return
          playHaptic('selection')
          navigation.navigate(route.name, route.params)
        }
        return (
          <Tab
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={isSelected}
            onPress={selectTab}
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
