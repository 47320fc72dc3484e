import type { Card, Printing } from '@deck/domain/cards'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useCardName } from '../../i18n/index.ts'
import {
  BottomSheet,
  CardFace,
  Column,
  ListPanel,
  ListRow,
  Notice,
  Panel,
  RarityMark,
  Row,
  Section,
  Text,
} from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { OwnedStepper } from '../collection/OwnedStepper.tsx'
import { CardFacts } from './CardFacts.tsx'

function hasUndescribedEffect(card: Card): boolean {
  const effects = [card.effect, card.ability?.effect, ...card.attacks.map((attack) => attack.effect)]
  return effects.some((effect) => effect?.description === null)
}

function PrintingRow({ printing }: { printing: Printing }) {
  const title = useCatalogue().findExpansion(printing.setCode)?.name ?? printing.setCode
  return (
    <ListRow
      title={title}
      subtitle={
        <Row wrap gap={6}>
          <RarityMark rarity={printing.rarity} />
          <Text color="text2">{[printing.id, ...printing.packs.filter((pack) => pack !== title)].join(' · ')}</Text>
        </Row>
      }
      trailing={<OwnedStepper printingId={printing.id} />}
    />
  )
}

function CardDetail({ card, printingId }: { card: Card; printingId: string }) {
  const { t } = useTranslation(['cards', 'collection'])
  const catalogue = useCatalogue()
  return (
    <>
      <Column align="center">
        <CardFace card={card} printing={catalogue.findPrinting(printingId)} size="large" />
      </Column>
      {hasUndescribedEffect(card) && <Notice message={t('detail.noDescription')} />}
      <Panel>
        <CardFacts card={card} />
      </Panel>
      <Section title={t('detail.printings')} caption={t('collection:copiesYouOwn')}>
        <ListPanel>
          {catalogue.listPrintings(card.id).map((printing) => (
            <PrintingRow key={printing.id} printing={printing} />
          ))}
        </ListPanel>
      </Section>
    </>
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
