import type { Recommendation } from '@deck/domain/analyses'
import { countCopies, type DeckEntry } from '@deck/domain/decks'
import { Trans, useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import { Column, spacing, Text } from '../../../ui/index.ts'
import { useCardListText } from '../../cards/use-card-list-text.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { CardAvailability } from '../../trades/radar/CardAvailability.tsx'

function CardNames({ text }: { text: string }) {
  return <Text variant="bodyStrong">{text}</Text>
}

/** One line for each card that `swap` adds, with the cards that it replaces and whether the player owns it. */
export function SwapSummary({ swap, analysedCards }: { swap: Recommendation; analysedCards: DeckEntry[] }) {
  const { t } = useTranslation(['analyses', 'cards'])
  const { formatList } = useFormat()
  const catalogue = useCatalogue()
  const formatCards = useCardListText(swap.changes)
  const addedCardIds = [...new Set(swap.changes.map(({ add }) => add))]

  function renderAddition(cardId: string) {
    const changes = swap.changes.filter(({ add }) => add === cardId)
    const components = {
      removed: <CardNames text={formatCards(changes.map(({ remove }) => remove))} />,
      added: <CardNames text={formatCards(changes.map(({ add }) => add))} />,
    }
    return (
      <Column key={cardId} gap={2}>
        <Text color="text3">
          <Trans t={t} i18nKey="swaps.change" count={changes.length} components={components} />
        </Text>
        <CardAvailability cardId={cardId} count={countCopies(analysedCards, cardId, catalogue) + changes.length} />
      </Column>
    )
  }

  return (
    <Column gap={spacing.xs}>
      {addedCardIds.map(renderAddition)}
      {swap.energyTypes && (
        <Text variant="bodyStrong">
          {t('swaps.energy', { types: formatList(swap.energyTypes.map((type) => t(`cards:types.${type}`))) })}
        </Text>
      )}
    </Column>
  )
}
