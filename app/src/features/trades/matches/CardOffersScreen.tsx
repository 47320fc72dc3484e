import { useTranslation } from 'react-i18next'
import { BackHeader, EmptyState, Screen } from '../../../ui/index.ts'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { useMatches } from '../trade-queries.ts'
import { MatchList } from './MatchList.tsx'

export function CardOffersScreen({ cardId }: { cardId: string }) {
  const { t } = useTranslation('trades')
  const getPrintingName = usePrintingName()
  return (
    <Screen scroll={false} header={<BackHeader title={getPrintingName(cardId)} subtitle={t('offers.subtitle')} />}>
      <MatchList
        query={useMatches(cardId)}
        emptyState={<EmptyState title={t('radar.noOffers')} message={t('offers.emptyMessage')} />}
      />
    </Screen>
  )
}
