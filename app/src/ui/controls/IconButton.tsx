import { StyleSheet, View } from 'react-native'
import { Icon, type IconComponent } from '../Icon.tsx'
import { MIN_TARGET_SIZE, type ColorName } from '../theme/tokens.ts'
import { PressableScale } from './PressableScale.tsx'

interface IconButtonProps {
  icon: IconComponent
  /** The accessible name. */
  label: string
  onPress: () => void
  color?: ColorName
  disabled?: boolean
}

export function IconButton({ icon, label, onPress, color = 'text', disabled }: IconButtonProps) {
  return (
    <PressableScale aria-label={label} disabled={disabled} style={styles.button} onPress={() => onPress()}>
      <View style={disabled && styles.disabled}>
        <Icon icon={icon} color={color} />
      </View>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
})
