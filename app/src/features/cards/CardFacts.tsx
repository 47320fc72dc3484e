import type { Card, CardTypeFilter } from '@deck/domain/cards'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { useCardName } from '../../i18n/index.ts'
import { Column, EnergyPip, Row, spacing, Text } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

function Fact({ label, value, children }: PropsWithChildren<{ label: string; value?: string | number }>) {
  return (
    <Row justify="space-between" wrap>
      <Text color="text3">{label}</Text>
      {children ?? <Text variant="bodyStrong">{value}</Text>}
    </Row>
  )
}

function TypeLabel({ type }: { type: CardTypeFilter }) {
  const { t } = useTranslation('cards')
  return (
    <Row gap={spacing.xs}>
      <EnergyPip type={type} decorative />
      <Text variant="bodyStrong">{t(`types.${type}`)}</Text>
    </Row>
  )
}

export function CardFacts({ card }: { card: Card }) {
  const { t } = useTranslation('cards')
  const getCardName = useCardName()
  const previousStage = useCatalogue().cards.find((candidate) => candidate.name === card.evolvesFrom)
  const types = [card.trainerKind ?? card.energyType, card.secondEnergyType].filter((type) => type !== null)
  return (
    <Column gap={spacing.sm}>
      <Fact label={t('detail.type')}>
        <Row>
          {types.map((type) => (
            <TypeLabel key={type} type={type} />
          ))}
        </Row>
      </Fact>
      {card.stage && <Fact label={t('detail.stage')} value={t(`stages.${card.stage}`)} />}
      {card.evolvesFrom && (
        <Fact label={t('detail.evolvesFrom')} value={previousStage ? getCardName(previousStage) : card.evolvesFrom} />
      )}
      {card.hp !== null && <Fact label={t('detail.hp')} value={card.hp} />}
      {card.weakness && (
        <Fact label={t('detail.weakness')}>
          <TypeLabel type={card.weakness} />
        </Fact>
      )}
      {card.retreat !== null && <Fact label={t('detail.retreat')} value={card.retreat} />}
    </Column>
  )
}
