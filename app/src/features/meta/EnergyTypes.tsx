import type { EnergyType } from '@deck/domain/cards'
import { useTranslation } from 'react-i18next'
import { EnergyPip, Row, spacing, Text } from '../../ui/index.ts'

/** Names a single type. Several types appear as pips only, to fit on one line. */
export function EnergyTypes({ types }: { types: EnergyType[] }) {
  const { t } = useTranslation('cards')
  const singleType = types.length === 1 ? types[0] : undefined
  return (
    <Row gap={singleType ? 6 : spacing.xs}>
      {types.map((type) => (
        <EnergyPip key={type} type={type} decorative={singleType !== undefined} />
      ))}
      {singleType && <Text variant="caption">{t(`types.${singleType}`)}</Text>}
    </Row>
  )
}
