import { RECOMMENDATION_LIMIT, type Matchup } from '@deck/domain/analyses'
import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Panel, Section, spacing, Text } from '../../../ui/index.ts'
import { MessagePanel } from '../MessagePanel.tsx'
import { MatchupAxis, MatchupRow } from './MatchupRow.tsx'
import { createWinRateScale } from './win-rate-scale.ts'

const MIN_COLLAPSED_ROW_COUNT = 5
const MIN_SCALE_RADIUS = 15

function MatchupChart({ matchups }: { matchups: Matchup[] }) {
  const { t } = useTranslation('analyses')
  const [isExpanded, setIsExpanded] = useState(false)
  const collapsedRowCount = Math.max(MIN_COLLAPSED_ROW_COUNT, matchups.filter(({ tier }) => tier === 'S').length)
  const shownMatchups = isExpanded ? matchups : matchups.slice(0, collapsedRowCount)
  const scale = createWinRateScale(
    shownMatchups.map(({ range }) => range),
    MIN_SCALE_RADIUS,
  )

  return (
    <Panel>
      {shownMatchups.map((matchup, index) => (
        <Fragment key={matchup.archetypeId}>
          {matchup.tier !== matchups[index - 1]?.tier && <MatchupAxis tier={matchup.tier} />}
          <MatchupRow matchup={matchup} scale={scale} index={index} />
        </Fragment>
      ))}
      <Text variant="caption" color="text3" align="center" style={{ marginTop: spacing.sm }}>
        {t('matchups.hint')}
      </Text>
      {matchups.length > collapsedRowCount && (
        <Button
          variant="text"
          label={isExpanded ? t('matchups.showFewer') : t('matchups.showAll', { count: matchups.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Panel>
  )
}

/** `matchups` is empty in a free player's result. */
export function MatchupSection({ matchups }: { matchups: Matchup[] }) {
  const { t } = useTranslation('analyses')
  if (matchups.length > 0) {
    return (
      <Section title={t('matchups.title')} caption={t('matchups.caption')}>
        <MatchupChart matchups={matchups} />
      </Section>
    )
  }
  return (
    <Section title={t('matchups.title')}>
      <MessagePanel
        icon={Lock}
        title={t('pro.matchupsTitle')}
        message={t('pro.matchupsMessage', { count: RECOMMENDATION_LIMIT.pro })}
      >
        <Button variant="tonal" label={t('pro.unlock')} onPress={() => router.push('/paywall')} />
      </MessagePanel>
    </Section>
  )
}
