import { updateProposal, type Proposal } from '@deck/contract/trades'
import { getCallOffTime, type ProposalAction } from '@deck/domain/trades'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import { useIsOnline } from '../../../services/connectivity.ts'
import { Button, Column, ConfirmDialog, Row, Text } from '../../../ui/index.ts'
import { useTradeMutation } from '../trade-mutations.ts'
import { useFriendIdPrompt } from '../use-friend-id-prompt.tsx'

/** The actions that end a proposal, and therefore ask for confirmation. */
type FinalAction = Exclude<ProposalAction, 'accept'>

export function ProposalActions({ proposal: { id, state, actions, problem, updatedAt } }: { proposal: Proposal }) {
  const { t } = useTranslation(['trades', 'common'])
  const { formatDateTime } = useFormat()
  const isOnline = useIsOnline()
  const update = useTradeMutation(updateProposal)
  const { runWithFriendId, friendIdSheet } = useFriendIdPrompt()
  const [unconfirmedAction, setUnconfirmedAction] = useState<FinalAction | null>(null)

  function sendAction(action: ProposalAction) {
    setUnconfirmedAction(null)
    update.mutate({ params: { id }, body: { action } })
  }

  function startAction(action: ProposalAction) {
    if (action === 'accept') runWithFriendId(() => sendAction(action))
    else setUnconfirmedAction(action)
  }

  return (
    <>
      <Row>
        {[...actions].reverse().map((action) => (
          <Column key={action} grow>
            <Button
              variant={action === 'accept' || action === 'complete' ? 'primary' : 'neutral'}
              label={t(`proposal.actions.${action}`)}
              disabled={!isOnline || (action === 'accept' && problem !== null)}
              loading={update.isPending && update.variables.body.action === action}
              onPress={() => startAction(action)}
            />
          </Column>
        ))}
      </Row>
      {state === 'accepted' && !actions.includes('cancel') && (
        <Text variant="caption" color="text3" align="center">
          {t('proposal.callOffHint', { time: formatDateTime(getCallOffTime(new Date(updatedAt))) })}
        </Text>
      )}
      {friendIdSheet}
      {unconfirmedAction && (
        <ConfirmDialog
          visible
          title={t(`proposal.confirmations.${unconfirmedAction}.title`)}
          message={t(`proposal.confirmations.${unconfirmedAction}.message`)}
          confirmLabel={t(`proposal.actions.${unconfirmedAction}`)}
          cancelLabel={t('common:actions.back')}
          destructive={unconfirmedAction !== 'complete'}
          onConfirm={() => sendAction(unconfirmedAction)}
          onCancel={() => setUnconfirmedAction(null)}
        />
      )}
    </>
  )
}
