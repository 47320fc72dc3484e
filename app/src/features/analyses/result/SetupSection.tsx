import type { SetupCurve } from '@deck/domain/analyses'
import { useTranslation } from 'react-i18next'
import { Column, EnergyPip, Panel, Row, Section, Text } from '../../../ui/index.ts'
import { useFindingLocale } from '../use-finding-locale.ts'
import { SetupChart } from './SetupChart.tsx'

export function SetupSection({ setup }: { setup: SetupCurve }) {
  const { t } = useTranslation('analyses')
  const { getCardName } = useFindingLocale()
  return (
    <Section title={t('setup.title')}>
      <Panel>
        <Row gap={2}>
          <Column grow>
            <Text variant="caption" color="text2">
              {t('setup.caption', { card: getCardName(setup.cardId) })}
            </Text>
          </Column>
          {setup.cost.map((type, index) => (
            <EnergyPip key={index} type={type} size={16} />
          ))}
        </Row>
        <SetupChart readyByTurn={setup.readyByTurn} />
      </Panel>
    </Section>
  )
}
