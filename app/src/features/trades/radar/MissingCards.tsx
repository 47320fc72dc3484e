import { ensureWants } from '@deck/contract/trades'
import type { DeckEntry } from '@deck/domain/decks'
import { listTradablePrintings, MAX_LISTING_QUANTITY } from '@deck/domain/trades'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import { useProfile } from '../../../services/session.ts'
import { Button, ListPanel, Section } from '../../../ui/index.ts'
import { CardDetailSheet } from '../../cards/CardDetailSheet.tsx'
import { usePush } from '../../notifications/use-push.ts'
import { QueryStatus } from '../QueryStatus.tsx'
import { useTradeMutation } from '../trade-mutations.ts'
import { useListings, useTradeData, type useRadar } from '../trade-queries.ts'
import { useFriendIdPrompt } from '../use-friend-id-prompt.tsx'
import { MissingCardRow, type MissingCard } from './MissingCardRow.tsx'

interface MissingCardsProps {
  missingCards: DeckEntry[]
  radarQuery: ReturnType<typeof useRadar>
}

/** Cards on offer come first, and those that cannot be traded last. */
function getRank({ offers, cheapestPrintingId }: MissingCard): number {
  if (offers?.playerCount) return 0
  return cheapestPrintingId ? 1 : 2
}

export function MissingCards({ missingCards, radarQuery }: MissingCardsProps) {
  const { t } = useTranslation(['trades', 'cards'])
  const { formatList } = useFormat()
  const { offerPush } = usePush()
  const languageNames = useProfile()?.languages.map((language) => t(`cards:languages.${language}`)) ?? []
  const tradeDataQuery = useTradeData()
  const { data: listings = [] } = useListings()
  const addition = useTradeMutation(ensureWants, t('radar.wantsAdded'))
  const { runWithFriendId, friendIdSheet } = useFriendIdPrompt()
  const [detailCardId, setDetailCardId] = useState<string | null>(null)

  const rows = missingCards
    .map((entry): MissingCard => {
      const printings = tradeDataQuery.data ? listTradablePrintings(entry.cardId, tradeDataQuery.data) : []
      return {
        ...entry,
        cheapestPrintingId: printings[0]?.id,
        isUntradable: tradeDataQuery.data !== undefined && printings.length === 0,
        hasWant: listings.some(({ kind, cardId }) => kind === 'want' && printings.some(({ id }) => id === cardId)),
        offers: radarQuery.data?.find(({ cardId }) => cardId === entry.cardId),
      }
    })
    .sort((left, right) => getRank(left) - getRank(right))
  const rowsWithoutWant = rows.filter(({ cheapestPrintingId, hasWant }) => cheapestPrintingId && !hasWant)

  function addWants(cards: MissingCard[]) {
    const wants = cards.flatMap(({ cheapestPrintingId: cardId, count }) =>
      cardId ? [{ cardId, quantity: Math.min(count, MAX_LISTING_QUANTITY) }] : [],
    )
    runWithFriendId(() => addition.mutate({ body: { wants } }, { onSuccess: offerPush }))
  }

  return (
    <Section
      title={t('radar.missingCards')}
      caption={t('radar.languages', { languages: formatList(languageNames, 'disjunction') })}
    >
      <QueryStatus hasOwnContent query={tradeDataQuery.error ? tradeDataQuery : radarQuery} />
      <ListPanel>
        {rows.map((row) => (
          <MissingCardRow key={row.cardId} card={row} onWant={() => addWants([row])} onPressCard={setDetailCardId} />
        ))}
      </ListPanel>
      {friendIdSheet}
      {rowsWithoutWant.length > 0 && (
        <Button
          icon={Plus}
          label={t('radar.wantAll', { count: rowsWithoutWant.length })}
          loading={addition.isPending}
          onPress={() => addWants(rowsWithoutWant)}
        />
      )}
      <CardDetailSheet cardId={detailCardId} onClose={() => setDetailCardId(null)} />
    </Section>
  )
}
