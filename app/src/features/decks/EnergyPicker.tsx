import { ENERGY_TYPES, type EnergyType } from '@deck/domain/cards'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  EnergyPip,
  MIN_TARGET_SIZE,
  playHaptic,
  PressableScale,
  radii,
  Row,
  spacing,
  TYPE_COLORS,
  useTheme,
} from '../../ui/index.ts'

const PIP_SIZE = 32

interface EnergyPickerProps {
  selectedTypes: EnergyType[]
  onToggle(type: EnergyType): void
}

export const EnergyPicker = memo(function EnergyPicker({ selectedTypes, onToggle }: EnergyPickerProps) {
  const { t } = useTranslation('cards')
  const { scheme, colors } = useTheme()
  // The bright type colours lack contrast on a light surface.
  const getRingColor = (type: EnergyType) => (scheme === 'dark' ? TYPE_COLORS[type].bright : colors.text)

  function toggleType(type: EnergyType) {
    playHaptic('selection')
    onToggle(type)
  }

  return (
    <Row gap={0} justify="space-evenly" style={styles.picker}>
      {ENERGY_TYPES.map((type) => {
        const isSelected = selectedTypes.includes(type)
        return (
          <PressableScale
            key={type}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t(`types.${type}`)}
            onPress={() => toggleType(type)}
            style={[styles.option, isSelected && { borderColor: getRingColor(type) }]}
          >
            <EnergyPip type={type} size={PIP_SIZE} muted={!isSelected} decorative />
          </PressableScale>
        )
      })}
    </Row>
  )
})

const styles = StyleSheet.create({
  // Extends into the gutters, so that eight full-size targets fit a 360-point screen.
  picker: { marginHorizontal: -spacing.md },
  option: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
})
