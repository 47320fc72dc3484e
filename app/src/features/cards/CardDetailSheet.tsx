import type { Attack, Card, CardEffect, Printing } from '@deck/domain/cards'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useCardName } from '../../i18n/index.ts'
import {
  BottomSheet,
  CardFace,
  Column,
  EnergyPip,
  ListPanel,
  ListRow,
  Panel,
  RarityMark,
  Row,
  Section,
  spacing,
  Tag,
  Text,
  useTheme,
} from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { CardFacts } from './CardFacts.tsx'

const DAMAGE_SUFFIXES = { '+': '+', x: '×' }

function EffectText({ effect }: { effect: CardEffect | null }) {
  const { t } = useTranslation('cards')
  if (!effect) return null
  return <Text color="text2">{effect.description ?? t('detail.noDescription')}</Text>
}

function AttackPanel({ attack }: { attack: Attack }) {
  return (
    <Panel>
      <Column gap={spacing.xs}>
        <Row>
          <Row gap={2}>
            {attack.cost.map((type, index) => (
              <EnergyPip key={index} type={type} />
            ))}
          </Row>
          <Column grow>
            <Text variant="row">{attack.name}</Text>
          </Column>
          {attack.damage > 0 && (
            <Text variant="figure18">
              {attack.damage}
              {attack.modifier && DAMAGE_SUFFIXES[attack.modifier]}
            </Text>
          )}
        </Row>
        <EffectText effect={attack.effect} />
      </Column>
    </Panel>
  )
}

function PrintingRow({ printing }: { printing: Printing }) {
  const { colors } = useTheme()
  const expansion = useCatalogue().findExpansion(printing.setCode)
  return (
    <ListRow
      title={expansion?.name ?? printing.setCode}
      subtitle={[printing.id, ...printing.packs].join(' · ')}
      trailing={<RarityMark rarity={printing.rarity} color={colors.text2} />}
    />
  )
}

function CardDetail({ card, printingId }: { card: Card; printingId: string }) {
  const { t } = useTranslation('cards')
  const catalogue = useCatalogue()
  return (
    <Column gap={spacing.md}>
      <Row align="flex-start" gap={spacing.lg}>
        <CardFace card={card} printing={catalogue.findPrinting(printingId)} size="medium" />
        <CardFacts card={card} />
      </Row>
      {card.effect && (
        <Panel>
          <EffectText effect={card.effect} />
        </Panel>
      )}
      {card.ability && (
        <Panel>
          <Column gap={spacing.xs}>
            <Row>
              <Tag tone="accent" label={t('detail.ability')} />
              <Text variant="row">{card.ability.name}</Text>
            </Row>
            <EffectText effect={card.ability.effect} />
          </Column>
        </Panel>
      )}
      {card.attacks.map((attack) => (
        <AttackPanel key={attack.name} attack={attack} />
      ))}
      <Section title={t('detail.printings')}>
        <ListPanel>
          {catalogue.listPrintings(card.id).map((printing) => (
            <PrintingRow key={printing.id} printing={printing} />
          ))}
        </ListPanel>
      </Section>
    </Column>
  )
}

interface CardDetailSheetProps {
  /** The id of any printing. Null hides the sheet. */
  cardId: string | null
  onClose(): void
  footer?: ReactNode
}

export function CardDetailSheet({ cardId, onClose, footer }: CardDetailSheetProps) {
  const { t } = useTranslation('cards')
  const getCardName = useCardName()
  const catalogue = useCatalogue()
  if (cardId === null) return null

  const card = catalogue.findCard(cardId)
  return (
    <BottomSheet visible title={card ? getCardName(card) : cardId} onClose={onClose} footer={footer}>
      {card ? <CardDetail card={card} printingId={cardId} /> : <Text color="text2">{t('detail.unknown')}</Text>}
    </BottomSheet>
  )
}
