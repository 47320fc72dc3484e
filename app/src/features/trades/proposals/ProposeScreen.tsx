import { createProposal } from '@deck/contract/trades'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { hasRefusalCode } from '../../../services/api-error.ts'
import { useIsOnline } from '../../../services/connectivity.ts'
import { useProfile } from '../../../services/session.ts'
import { BackHeader, Button, Column, HeroPanel, Row, Screen, spacing } from '../../../ui/index.ts'
import { usePush } from '../../notifications/use-push.ts'
import { CardSwap } from '../CardSwap.tsx'
import { TraderRow } from '../players/TraderRow.tsx'
import { QueryStatus } from '../QueryStatus.tsx'
import { getProposalPath } from '../routes.ts'
import { ShinedustCost } from '../ShinedustCost.tsx'
import { useTradeMutation } from '../trade-mutations.ts'
import { useListings, useOffer, useTradeData } from '../trade-queries.ts'
import { useFriendIdPrompt } from '../use-friend-id-prompt.tsx'
import { listGiveOptions } from './give-options.ts'
import { GiveChooser } from './GiveChooser.tsx'

export function ProposeScreen({ offerId }: { offerId: string }) {
  const { t } = useTranslation('trades')
  const isOnline = useIsOnline()
  const { offerPush } = usePush()
  const languages = useProfile()?.languages ?? []
  const offerQuery = useOffer(offerId)
  const listingsQuery = useListings()
  const tradeDataQuery = useTradeData()
  const creation = useTradeMutation(createProposal)
  const { runWithFriendId, friendIdSheet } = useFriendIdPrompt()
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const header = <BackHeader title={t('propose.title')} />

  // The cached offer is obsolete once it has been removed or its owner has been blocked.
  const offer = hasRefusalCode(offerQuery.error, 'listing_not_found') ? undefined : offerQuery.data
  if (!offer || !listingsQuery.data || !tradeDataQuery.data) {
    return (
      <Screen header={header}>
        <QueryStatus query={[listingsQuery, tradeDataQuery].find((query) => !query.data) ?? offerQuery} />
      </Screen>
    )
  }

  const options = listGiveOptions(offer, { listings: listingsQuery.data, languages }, tradeDataQuery.data)
  const selectedOption =
    options.find(({ listingId }) => listingId === selectedId) ?? options.find(({ problem }) => !problem)

  function sendProposal() {
    if (!selectedOption) return
    creation.mutate(
      { body: { giveListingId: selectedOption.listingId, getListingId: offerId } },
      {
        onSuccess({ id }) {
          router.replace(getProposalPath(id))
          void offerPush()
        },
      },
    )
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('propose.send')}
          disabled={!selectedOption || !isOnline}
          loading={creation.isPending}
          onPress={() => runWithFriendId(sendProposal)}
        />
      }
    >
      <QueryStatus query={offerQuery} />
      {friendIdSheet}
      <HeroPanel>
        <Column gap={spacing.md}>
          <TraderRow trader={offer.trader} />
          <CardSwap give={selectedOption ?? null} get={offer.get} size="medium" />
          <Row justify="center">
            <ShinedustCost printingId={offer.get.cardId} />
          </Row>
        </Column>
      </HeroPanel>
      <GiveChooser offer={offer} options={options} selectedOption={selectedOption} onSelect={setSelectedId} />
    </Screen>
  )
}
