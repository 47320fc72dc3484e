import { deleteBlock } from '@deck/contract/player-safety'
import type { Trader } from '@deck/contract/trades'
import { useTranslation } from 'react-i18next'
import { Avatar, BackHeader, Button, EmptyState, ListPanel, ListRow, Screen } from '../../../ui/index.ts'
import { QueryList } from '../QueryList.tsx'
import { useTradeMutation } from '../trade-mutations.ts'
import { useBlockedPlayers } from '../trade-queries.ts'

function BlockedPlayerRow({ id, displayName, avatarId }: Pick<Trader, 'id' | 'displayName' | 'avatarId'>) {
  const { t } = useTranslation('trades')
  const unblock = useTradeMutation(deleteBlock)
  return (
    <ListPanel>
      <ListRow
        leading={<Avatar avatarId={avatarId} size={40} />}
        title={displayName}
        trailing={
          <Button
            variant="neutral"
            label={t('blocked.unblock')}
            accessibilityLabel={t('blocked.unblockLabel', { name: displayName })}
            loading={unblock.isPending}
            onPress={() => unblock.mutate({ params: { id } })}
          />
        }
      />
    </ListPanel>
  )
}

export function BlockedPlayersScreen() {
  const { t } = useTranslation('trades')
  return (
    <Screen scroll={false} header={<BackHeader title={t('blocked.title')} />}>
      <QueryList
        query={useBlockedPlayers()}
        getKey={(player) => player.id}
        renderItem={(player) => <BlockedPlayerRow {...player} />}
        estimatedItemHeight={70}
        emptyState={<EmptyState title={t('blocked.emptyTitle')} message={t('blocked.emptyMessage')} />}
      />
    </Screen>
  )
}
