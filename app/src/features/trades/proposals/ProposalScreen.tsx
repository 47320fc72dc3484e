import type { Proposal } from '@deck/contract/trades'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import {
  BackHeader,
  Column,
  HeroPanel,
  ListPanel,
  ListRow,
  Notice,
  Panel,
  Row,
  Screen,
  Section,
  spacing,
  Text,
} from '../../../ui/index.ts'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { OwnedStepper } from '../../collection/OwnedStepper.tsx'
import { CardSwap } from '../CardSwap.tsx'
import { TraderRow } from '../players/TraderRow.tsx'
import { QueryStatus } from '../QueryStatus.tsx'
import { ShinedustCost } from '../ShinedustCost.tsx'
import { useMarkProposalSeen } from '../trade-mutations.ts'
import { useProposal } from '../trade-queries.ts'
import { FinishSteps, PartnerFriendId } from './FinishSteps.tsx'
import { ProposalActions } from './ProposalActions.tsx'
import { ProposalStateTag } from './ProposalStateTag.tsx'

function CollectionUpdate({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation('trades')
  const getPrintingName = usePrintingName()
  return (
    <Section title={t('proposal.updateCollection')}>
      <ListPanel>
        {(['get', 'give'] as const).map((side) => (
          <ListRow
            key={side}
            title={getPrintingName(proposal[side].cardId)}
            subtitle={t(`proposal.traded.${side}`)}
            trailing={<OwnedStepper printingId={proposal[side].cardId} />}
          />
        ))}
      </ListPanel>
    </Section>
  )
}

function ProposalDetail({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation('trades')
  const { formatDateTime } = useFormat()
  const { state, role, partner, partnerFriendId, give, get, problem, expiresAt } = proposal
  const summaryKey = state === 'pending' ? role : state
  return (
    <>
      {problem && <Notice tone="warn" message={t('proposal.noLongerValid', { reason: t(`refusals.${problem}`) })} />}
      <HeroPanel>
        <Column gap={spacing.md}>
          <Row justify="space-between" wrap>
            <ProposalStateTag state={state} />
            <ShinedustCost printingId={get.cardId} />
          </Row>
          <CardSwap give={give} get={get} size="medium" />
          <Text color="text2">{t(`proposal.summaries.${summaryKey}`, { time: formatDateTime(expiresAt) })}</Text>
        </Column>
      </HeroPanel>
      <Panel>
        <Column gap={spacing.md}>
          {partner ? <TraderRow trader={partner} /> : <Text color="text2">{t('player.unavailable')}</Text>}
          {partnerFriendId && <PartnerFriendId friendId={partnerFriendId} />}
          {state === 'pending' && <Text color="text3">{t('proposal.friendIdHidden')}</Text>}
        </Column>
      </Panel>
      {state === 'accepted' && <FinishSteps proposal={proposal} />}
      {state === 'completed' && <CollectionUpdate proposal={proposal} />}
    </>
  )
}

export function ProposalScreen({ id }: { id: string }) {
  const { t } = useTranslation('trades')
  const query = useProposal(id)
  const proposal = query.data
  useMarkProposalSeen(proposal)
  return (
    <Screen
      header={<BackHeader title={t('proposal.title')} />}
      footer={proposal && proposal.actions.length > 0 && <ProposalActions proposal={proposal} />}
    >
      <QueryStatus query={query} />
      {proposal && <ProposalDetail proposal={proposal} />}
    </Screen>
  )
}
