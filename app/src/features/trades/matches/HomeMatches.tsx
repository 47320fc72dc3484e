import type { Match } from '@deck/contract/trades'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Avatar,
  Column,
  Panel,
  PressableScale,
  Row,
  Section,
  spacing,
  Text,
  useIsLargeText,
} from '../../../ui/index.ts'
import { PrintingFace } from '../../cards/PrintingFace.tsx'
import { PlayerMenu } from '../players/PlayerMenu.tsx'
import { TraderActivity } from '../players/TraderRow.tsx'
import { openPropose, openTradeTab } from '../routes.ts'
import { useTradeSummary } from '../trade-queries.ts'

function MatchTile({ match }: { match: Match }) {
  const { trader, get } = match
  const isLargeText = useIsLargeText()
  return (
    <Panel padded={false} style={[styles.tile, isLargeText && styles.fullWidthTile]}>
      <PressableScale style={styles.content} onPress={() => openPropose(match)}>
        <PrintingFace cardId={get.cardId} size="small" width={60} />
        <Column grow gap={2}>
          <Avatar avatarId={trader.avatarId} size={32} />
          <Text variant="row" numberOfLines={1}>
            {trader.displayName}
          </Text>
          <TraderActivity trader={trader} isShort />
        </Column>
      </PressableScale>
      <View style={styles.menu}>
        <PlayerMenu player={trader} />
      </View>
    </Panel>
  )
}

export function HomeMatches() {
  const { t } = useTranslation('trades')
  const { data: summary } = useTradeSummary()
  if (!summary || summary.topMatches.length === 0) return null
  const { newMatchCount, topMatches } = summary
  return (
    <Section
      title={t(newMatchCount > 0 ? 'home.newMatches' : 'home.matches')}
      action={{
        label: newMatchCount > topMatches.length ? t('home.seeAllCount', { newMatchCount }) : t('home.seeAll'),
        onPress: () => openTradeTab('matches'),
      }}
    >
      <Row wrap align="stretch">
        {topMatches.map((match) => (
          <MatchTile key={match.get.listingId} match={match} />
        ))}
      </Row>
    </Section>
  )
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  fullWidthTile: { minWidth: '100%' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 10 },
  menu: { position: 'absolute', top: 0, right: 0 },
})
