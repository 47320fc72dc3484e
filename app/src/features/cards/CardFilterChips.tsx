import { POKEMON_TYPES, RARITIES, TRAINER_KINDS, type CardFilters } from '@deck/domain/cards'
import { memo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip, ChipRow, EnergyPip, OptionSheet, RarityMark } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

interface FilterChipProps<Value extends string> {
  label: string
  options: { value: Value; label: string; description?: string; leading?: ReactNode }[]
  value: Value | null
  onChange(value: Value | null): void
}

function FilterChip<Value extends string>({ label, options, value, onChange }: FilterChipProps<Value>) {
  const { t } = useTranslation('cards')
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === value)
  return (
    <>
      {selectedOption ? (
        <Chip
          selected
          label={selectedOption.label}
          leading={selectedOption.leading}
          trailing="clear"
          accessibilityLabel={t('browser.clearFilter', { filter: selectedOption.label })}
          onPress={() => onChange(null)}
        />
      ) : (
        <Chip label={label} trailing="dropdown" onPress={() => setIsOpen(true)} />
      )}
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}

export interface BrowserFilters extends CardFilters {
  isOwnedOnly: boolean
}

interface CardFilterChipsProps {
  filters: BrowserFilters
  onChange(filters: BrowserFilters): void
}

export const CardFilterChips = memo(function CardFilterChips({ filters, onChange }: CardFilterChipsProps) {
  const { t } = useTranslation(['cards', 'collection'])
  const { expansions } = useCatalogue()
  const typeOptions = [...POKEMON_TYPES, ...TRAINER_KINDS].map((type) => ({
    value: type,
    label: t(`types.${type}`),
    leading: <EnergyPip type={type} decorative />,
  }))
  const expansionOptions = expansions
    .map(({ code, name }) => ({ value: code, label: name, description: code }))
    .reverse()
  const rarityOptions = RARITIES.map((rarity) => ({
    value: rarity,
    label: t(`rarities.${rarity}`),
    leading: (
      <View aria-hidden style={styles.rarityMark}>
        <RarityMark rarity={rarity} />
      </View>
    ),
  }))

  return (
    <ChipRow>
      <FilterChip
        label={t('browser.type')}
        options={typeOptions}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      <FilterChip
        label={t('browser.expansion')}
        options={expansionOptions}
        value={filters.setCode}
        onChange={(setCode) => onChange({ ...filters, setCode })}
      />
      <FilterChip
        label={t('browser.rarity')}
        options={rarityOptions}
        value={filters.rarity}
        onChange={(rarity) => onChange({ ...filters, rarity })}
      />
      <Chip
        label={t('collection:owned')}
        selected={filters.isOwnedOnly}
        onPress={() => onChange({ ...filters, isOwnedOnly: !filters.isOwnedOnly })}
      />
    </ChipRow>
  )
})

const styles = StyleSheet.create({ rarityMark: { minWidth: 48, alignItems: 'center' } })
