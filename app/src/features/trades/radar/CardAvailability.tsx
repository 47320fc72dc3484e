import type { DeckEntry } from '@deck/domain/decks'
import { listTradablePrintings } from '@deck/domain/trades'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MIN_TARGET_SIZE, PressableScale, spacing } from '../../../ui/index.ts'
import { useMissingCards } from '../../collection/use-collection.ts'
import { IconLabel } from '../IconLabel.tsx'
import { openCardOffers } from '../routes.ts'
import { useRadar, useTradeData } from '../trade-queries.ts'
import { useOfferCountText } from './use-offer-count-text.ts'

function MissingLabel({ cardId }: { cardId: string }) {
  const { t } = useTranslation('trades')
  const getOfferCountText = useOfferCountText()
  const playerCount = useRadar([cardId]).data?.[0]?.playerCount
  const { data: tradeData } = useTradeData()

  function describeAvailability(): string {
    if (!tradeData || playerCount === undefined) return t('availability.missing')
    const isTradable = listTradablePrintings(cardId, tradeData).length > 0
    return t('availability.missingWithOffers', {
      offers: isTradable ? getOfferCountText(playerCount) : t('radar.untradable'),
    })
  }

  const label = <IconLabel icon={CircleDashed} color="warn" label={describeAvailability()} />
  if (!playerCount) return label
  return (
    <PressableScale style={styles.link} onPress={() => openCardOffers(cardId)}>
      {label}
    </PressableScale>
  )
}

/** Says whether the player owns `count` copies of a card. Renders nothing while the collection is empty. */
export function CardAvailability({ cardId, count }: DeckEntry) {
  const { t } = useTranslation('collection')
  const listMissingCards = useMissingCards()
  if (!listMissingCards) return null
  const isMissing = listMissingCards([{ cardId, count }]).length > 0
  return isMissing ? <MissingLabel cardId={cardId} /> : <IconLabel icon={CircleCheck} color="good" label={t('owned')} />
}

// The negative margin gives the link a full touch target at the height of one line.
const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', marginVertical: -spacing.md },
})
