import { countCopies, findAddCardRefusal } from '@deck/domain/decks'
import { useTranslation } from 'react-i18next'
import { Row, Stepper, Text } from '../../../ui/index.ts'
import { CardDetailSheet } from '../../cards/CardDetailSheet.tsx'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useBuilder, useBuilderState } from './builder-store.ts'
import { useCardEdits } from './use-card-edits.ts'

function CopiesStepper({ cardId }: { cardId: string }) {
  const { t } = useTranslation('decks')
  const catalogue = useCatalogue()
  const { addCard, removeCard } = useCardEdits()
  const entries = useBuilderState((state) => state.content.cards)
  const copies = countCopies(entries, cardId, catalogue)
  return (
    <Row justify="space-between">
      <Text variant="row">{t('builder.copiesInDeck')}</Text>
      <Stepper
        label={t('builder.copiesInDeck')}
        value={copies}
        min={0}
        max={findAddCardRefusal(entries, cardId, catalogue) ? copies : copies + 1}
        onChange={(value) => (value > copies ? addCard(cardId) : removeCard(cardId))}
      />
    </Row>
  )
}

export function BuilderCardDetail() {
  const { closeCardDetail } = useBuilder()
  const cardId = useBuilderState((state) => state.detailCardId)
  return (
    <CardDetailSheet cardId={cardId} onClose={closeCardDetail} footer={cardId && <CopiesStepper cardId={cardId} />} />
  )
}
