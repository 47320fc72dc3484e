import Inbox from 'lucide-react-native/icons/inbox'
import { useTranslation } from 'react-i18next'
import { ListPanel, ListRow, Tag, Text } from '../../../ui/index.ts'
import { openProposalList } from '../routes.ts'
import { useTradeSummary } from '../trade-queries.ts'

/** A link to the proposals. Renders nothing while none is open or changed. */
export function ProposalAlert() {
  const { t } = useTranslation('trades')
  const { data: summary } = useTradeSummary()
  if (!summary) return null
  const { openProposalCount, proposalAlertCount, isHiddenFromMatches } = summary
  if (openProposalCount === 0 && proposalAlertCount === 0 && !isHiddenFromMatches) return null
  return (
    <ListPanel>
      <ListRow
        icon={Inbox}
        title={openProposalCount > 0 ? t('proposals.openCount', { count: openProposalCount }) : t('proposals.title')}
        subtitle={isHiddenFromMatches && <Text color="warn">{t('proposals.hiddenFromMatches')}</Text>}
        trailing={
          proposalAlertCount > 0 && (
            <Tag tone="accent" label={t('proposals.alertCount', { count: proposalAlertCount })} />
          )
        }
        chevron
        onPress={openProposalList}
      />
    </ListPanel>
  )
}
