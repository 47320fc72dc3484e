import type { Grade } from '@deck/domain/analyses'
import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { INK, TIER_GRADIENTS } from '../theme/card-colors.ts'
import { createGradientStyle } from '../theme/gradient-style.ts'
import { createStyleTable } from '../theme/style-table.ts'
import { fonts } from '../theme/typography.ts'
import { Drawing } from './Drawing.tsx'
import { drawGradeBadge, GRADE_BADGE_VIEW_BOX } from './grade-badge.ts'
import { getTileStyle } from './tile-style.ts'
import { drawWizard, WIZARD_VIEW_BOX } from './wizard.ts'

/** Decorative: show the grade's name beside it. */
export const GradeBadge = memo(function GradeBadge({ grade, size = 48 }: { grade: Grade; size?: number }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Drawing viewBox={GRADE_BADGE_VIEW_BOX} layers={drawGradeBadge(grade)} />
    </View>
  )
})

/** Decorative: show the player's name beside it. */
export const Avatar = memo(function Avatar({ avatarId, size = 44 }: { avatarId: string; size?: number }) {
  return (
    <View aria-hidden style={getTileStyle(size)}>
      <Drawing viewBox={WIZARD_VIEW_BOX} layers={drawWizard(avatarId)} />
    </View>
  )
})

interface TierBadgeProps {
  tier: keyof typeof TIER_GRADIENTS
  /** The position within the tier, starting at 1. */
  rank?: number
  size?: number
}

export function TierBadge({ tier, rank, size = 24 }: TierBadgeProps) {
  return (
    <View style={[styles.tierBadge, TIER_STYLES[tier], getTileStyle(size)]}>
      <Text allowFontScaling={false} style={[styles.tierLabel, { fontSize: Math.max(14, size * 0.47) }]}>
        {tier}
        {rank}
      </Text>
    </View>
  )
}

const TIER_STYLES = createStyleTable(TIER_GRADIENTS, (colors) => createGradientStyle(colors, 'bottom right'))

const styles = StyleSheet.create({
  tierBadge: { alignItems: 'center', justifyContent: 'center' },
  tierLabel: { color: INK, fontFamily: fonts.displayBold },
})
