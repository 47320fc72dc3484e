import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import { Icon } from '../Icon.tsx'
import { playHaptic } from '../motion/haptics.ts'
import { Text } from '../Text.tsx'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens.ts'
import { FieldError } from './Fields.tsx'
import { PressableScale } from './PressableScale.tsx'

const INDICATOR_SIZE = 22

export function CheckIndicator({ checked, round }: { checked: boolean; round?: boolean }) {
  const styles = useStyles()
  return (
    <View style={[styles.indicator, round && styles.round, checked && styles.checked]}>
      {checked && <Icon icon={Check} color="onAccent" size={16} />}
    </View>
  )
}

interface CheckboxProps {
  label: string
  checked: boolean
  onChange: (checked: boolean) => void
  error?: string
}

export function Checkbox({ label, checked, onChange, error }: CheckboxProps) {
  const styles = useStyles()

  function toggleChecked() {
    playHaptic('selection')
    onChange(!checked)
  }

  return (
    <View>
      <PressableScale
        role="checkbox"
        aria-checked={checked}
        aria-label={label}
        style={styles.row}
        onPress={toggleChecked}
      >
        <CheckIndicator checked={checked} />
        <Text variant="paragraph" style={styles.label}>
          {label}
        </Text>
      </PressableScale>
      {error ? <FieldError message={error} /> : null}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.text3,
  },
  round: { borderRadius: INDICATOR_SIZE / 2 },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}))
