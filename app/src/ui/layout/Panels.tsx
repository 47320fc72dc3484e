import { Children, Fragment, isValidElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { createGradientStyle } from '../theme/gradient-style.ts'
import { createStyles, ThemeProvider } from '../theme/ThemeProvider.tsx'
import { HERO_COLORS, radii, spacing } from '../theme/tokens.ts'

export function Panel({ padded = true, style, ...viewProps }: ViewProps & { padded?: boolean }) {
  const styles = useStyles()
  return <View style={[styles.panel, padded && styles.padded, style]} {...viewProps} />
}

/** Dark in both themes. Its children receive the dark theme. */
export function HeroPanel({ style, children, ...viewProps }: ViewProps) {
  const styles = useStyles()
  return (
    <View style={[styles.hero, style]} {...viewProps}>
      <ThemeProvider scheme="dark">{children}</ThemeProvider>
    </View>
  )
}

export function Divider({ style }: Pick<ViewProps, 'style'>) {
  const styles = useStyles()
  return <View style={[styles.divider, style]} />
}

/** A panel with a divider between consecutive children. */
export function ListPanel({ style, children, ...viewProps }: ViewProps) {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Panel padded={false} style={[styles.list, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panel: { borderRadius: radii.panel, borderWidth: 1, borderColor: colors.raised, backgroundColor: colors.surface },
  padded: { padding: spacing.md },
  list: { paddingHorizontal: spacing.md },
  hero: {
    padding: spacing.lg,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: HERO_COLORS.border,
    ...createGradientStyle([HERO_COLORS.top, HERO_COLORS.bottom], 'bottom right'),
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.line },
}))
