import { router } from 'expo-router'
import Inbox from 'lucide-react-native/icons/inbox'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { useSession } from '../../services/session.ts'
import { Button, FontScaleLimit, IconButton, Screen, SegmentedTabs, spacing, TitleHeader } from '../../ui/index.ts'
import { SignInPrompt } from '../accounts/SignInPrompt.tsx'
import { ListingList } from './listings/ListingList.tsx'
import { MatchesTab } from './matches/MatchesTab.tsx'
import { ProposalAlert } from './proposals/ProposalAlert.tsx'
import { Radar } from './radar/Radar.tsx'
import { openAddListing, openProposalList, TRADE_TABS, type TradeTab } from './routes.ts'
import { useRefreshTradesOnFocus } from './trade-queries.ts'

export function TradeScreen({ tab }: { tab: TradeTab }) {
  const { t } = useTranslation('trades')
  const { status } = useSession()
  useRefreshTradesOnFocus()

  if (status !== 'signedIn') {
    return (
      <Screen header={<TitleHeader title={t('title')} />}>
        <SignInPrompt title={t('signInTitle')} message={t('signInMessage')} />
      </Screen>
    )
  }

  const header = (
    <TitleHeader title={t('title')}>
      <IconButton icon={Inbox} label={t('proposals.title')} onPress={openProposalList} />
      <Button
        variant="neutral"
        icon={Plus}
        label={t('listings.add')}
        onPress={() => openAddListing(tab === 'offers' ? 'offer' : 'want')}
      />
    </TitleHeader>
  )
  return (
    <Screen scroll={false} gap={spacing.sm} header={header}>
      <SegmentedTabs
        options={TRADE_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab !== 'radar' && (
        <FontScaleLimit>
          <ProposalAlert />
        </FontScaleLimit>
      )}
      {tab === 'offers' && <ListingList kind="offer" />}
      {tab === 'wants' && <ListingList kind="want" />}
      {tab === 'matches' && <MatchesTab />}
      {tab === 'radar' && <Radar />}
    </Screen>
  )
}
