import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { Row } from '../layout/Flex.tsx'
import { playHaptic } from '../motion/haptics.ts'
import { Text } from '../Text.tsx'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { radii } from '../theme/tokens.ts'
import { IconButton } from './IconButton.tsx'

interface StepperProps {
  /** The accessible name of the quantity. It is not displayed. */
  label: string
  value: number
  min: number
  max: number
  onChange: (value: number) => void
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation('common')
  const styles = useStyles()

  function changeValue(delta: number) {
    playHaptic('selection')
    onChange(value + delta)
  }

  return (
    <Row role="group" aria-label={label} gap={0} justify="space-between" style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('actions.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text aria-live="polite" variant="figure18" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('actions.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </Row>
  )
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { borderRadius: radii.control, backgroundColor: colors.raised },
  value: { minWidth: 24 },
}))
