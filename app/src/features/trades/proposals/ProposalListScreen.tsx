import type { Proposal, ProposalFilter } from '@deck/contract/trades'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import {
  BackHeader,
  CardToken,
  Column,
  EmptyState,
  ListPanel,
  ListRow,
  Screen,
  SegmentedTabs,
  spacing,
  Text,
} from '../../../ui/index.ts'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { QueryList } from '../QueryList.tsx'
import { openProposal } from '../routes.ts'
import { useProposals } from '../trade-queries.ts'
import { ProposalStateTag } from './ProposalStateTag.tsx'

const STATUSES = ['open', 'past'] as const

function ProposalRow({ id, state, role, partner, give, get, isUnread, updatedAt }: Proposal) {
  const { t } = useTranslation('trades')
  const { formatRelativeTime } = useFormat()
  const getPrintingName = usePrintingName()
  return (
    <ListPanel>
      <ListRow
        leading={<CardToken card={useCatalogue().findCard(get.cardId)} />}
        title={partner ? t(`proposals.${role}Title`, { name: partner.displayName }) : t('player.unavailable')}
        subtitle={t('proposals.cards', { give: getPrintingName(give.cardId), get: getPrintingName(get.cardId) })}
        trailing={
          <Column align="flex-end" gap={spacing.xs}>
            <ProposalStateTag state={state} />
            <Text variant={isUnread ? 'captionStrong' : 'caption'} color={isUnread ? 'accent' : 'text3'}>
              {isUnread ? t('proposals.unread') : formatRelativeTime(updatedAt)}
            </Text>
          </Column>
        }
        onPress={() => openProposal(id)}
      />
    </ListPanel>
  )
}

export function ProposalListScreen() {
  const { t } = useTranslation('trades')
  const [status, setStatus] = useState<ProposalFilter['status']>('open')
  const queries = { open: useProposals('open'), past: useProposals('past') }
  const tabs = STATUSES.map((value) => {
    const label = t(`proposals.${value}.tab`)
    const count = queries[value].data?.filter((proposal) => proposal.isUnread).length
    return { value, label: count ? t('proposals.tabWithUnread', { label, count }) : label }
  })

  return (
    <Screen scroll={false} gap={spacing.sm} header={<BackHeader title={t('proposals.title')} />}>
      <SegmentedTabs options={tabs} value={status} onChange={setStatus} />
      <QueryList
        key={status}
        query={queries[status]}
        getKey={(proposal) => proposal.id}
        renderItem={(proposal) => <ProposalRow {...proposal} />}
        estimatedItemHeight={72}
        emptyState={
          <EmptyState title={t(`proposals.${status}.emptyTitle`)} message={t(`proposals.${status}.emptyMessage`)} />
        }
      />
    </Screen>
  )
}
