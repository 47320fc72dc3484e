import type { Printing } from '@deck/domain/cards'
import { isTradable, type ListingKind } from '@deck/domain/trades'
import { createContext, use, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHeader, CardFace, Screen, useGoBack } from '../../../ui/index.ts'
import type { CatalogueCellProps } from '../../cards/GridCell.tsx'
import { CatalogueBrowser } from '../../cards/CatalogueBrowser.tsx'
import { useOwnedCopies } from '../../collection/use-collection.ts'
import { QueryStatus } from '../QueryStatus.tsx'
import { useTradeData } from '../trade-queries.ts'
import { ListingSheet } from './ListingSheet.tsx'

const SelectPrintingContext = createContext<((printingId: string) => void) | undefined>(undefined)

function ListingCell({ card, printing, width }: CatalogueCellProps) {
  const copies = useOwnedCopies(printing.id)
  return (
    <CardFace
      size="medium"
      card={card}
      printing={printing}
      width={width}
      copies={copies}
      onPress={use(SelectPrintingContext)}
    />
  )
}

interface AddListingScreenProps {
  kind: ListingKind
  /** Set when a proposal needs one card of this rarity. The screen then closes after the first listing. */
  rarity?: string
}

export function AddListingScreen({ kind, rarity }: AddListingScreenProps) {
  const { t } = useTranslation('trades')
  const goBack = useGoBack()
  const tradeData = useTradeData()
  const { data } = tradeData
  const [cardId, setCardId] = useState<string | null>(null)
  const includesPrinting = useCallback(
    (printing: Printing) =>
      data !== undefined && isTradable(printing.id, data) && (!rarity || printing.rarity === rarity),
    [data, rarity],
  )

  return (
    <Screen
      scroll={false}
      header={
        <BackHeader title={t('listings.add')} subtitle={t(rarity ? 'listings.pickSameRarity' : 'listings.pickCard')} />
      }
    >
      <QueryStatus query={tradeData} />
      {data && (
        <SelectPrintingContext value={setCardId}>
          <CatalogueBrowser Cell={ListingCell} groupBy="printing" includesPrinting={includesPrinting} />
        </SelectPrintingContext>
      )}
      {cardId && (
        <ListingSheet
          cardId={cardId}
          kind={kind}
          onClose={() => setCardId(null)}
          onAdded={rarity ? goBack : undefined}
        />
      )}
    </Screen>
  )
}
