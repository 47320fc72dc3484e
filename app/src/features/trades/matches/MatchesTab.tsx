import { useTranslation } from 'react-i18next'
import { Button, EmptyState } from '../../../ui/index.ts'
import { openAddListing, openTradeTab } from '../routes.ts'
import { useMarkMatchesSeen } from '../trade-mutations.ts'
import { useMatches } from '../trade-queries.ts'
import { MatchList } from './MatchList.tsx'

export function MatchesTab() {
  const { t } = useTranslation('trades')
  const query = useMatches()
  const hasNewMatches = !query.isFetching && (query.data ?? []).some((match) => match.isNew)
  useMarkMatchesSeen(hasNewMatches)
  return (
    <MatchList
      query={query}
      emptyState={
        <EmptyState title={t('matches.emptyTitle')} message={t('matches.emptyMessage')}>
          <Button label={t('listings.want.add')} onPress={() => openAddListing('want')} />
          <Button variant="tonal" label={t('matches.openRadar')} onPress={() => openTradeTab('radar')} />
        </EmptyState>
      }
    />
  )
}
