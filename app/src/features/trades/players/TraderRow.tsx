import type { Trader } from '@deck/contract/trades'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import { Avatar, Column, Row, Text, useIsCompact } from '../../../ui/index.ts'
import { PlayerMenu } from './PlayerMenu.tsx'

/** Twice the interval at which the server records activity. */
const ACTIVE_NOW_MS = 10 * 60_000

export function getIdleTimeMs({ lastActiveAt }: Trader): number {
  return Date.now() - Date.parse(lastActiveAt)
}

/** With `isShort`, a past time has no label. */
export function TraderActivity({ trader, isShort }: { trader: Trader; isShort?: boolean }) {
  const { t } = useTranslation('trades')
  const { formatRelativeTime } = useFormat()
  const isActiveNow = getIdleTimeMs(trader) < ACTIVE_NOW_MS
  const time = formatRelativeTime(trader.lastActiveAt)
  const pastText = isShort ? time : t('player.activeAt', { time })
  return (
    <Text variant="caption" color={isActiveNow ? 'good' : 'text3'}>
      {isActiveNow ? t('player.activeNow') : pastText}
    </Text>
  )
}

export function TraderRow({ trader }: { trader: Trader }) {
  const { t } = useTranslation('trades')
  const isCompact = useIsCompact()
  return (
    <Row gap={10}>
      <Avatar avatarId={trader.avatarId} size={40} />
      <Column grow>
        <Text variant="row" numberOfLines={1}>
          {trader.displayName}
        </Text>
        <TraderActivity trader={trader} isShort={isCompact} />
        {trader.completedCount > 0 && (
          <Text variant="caption" color="text3">
            {t('player.completed', { count: trader.completedCount })}
          </Text>
        )}
      </Column>
      <PlayerMenu player={trader} />
    </Row>
  )
}
