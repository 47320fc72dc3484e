import type { RadarCard } from '@deck/contract/trades'
import type { DeckEntry } from '@deck/domain/decks'
import Check from 'lucide-react-native/icons/check'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Gift from 'lucide-react-native/icons/gift'
import PackageOpen from 'lucide-react-native/icons/package-open'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useFormat } from '../../../i18n/index.ts'
import {
  Avatar,
  Button,
  Column,
  Icon,
  MIN_TARGET_SIZE,
  Row,
  spacing,
  SplitRow,
  Tag,
  Text,
  useIsCompact,
} from '../../../ui/index.ts'
import { PrintingFace } from '../../cards/PrintingFace.tsx'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { IconLabel } from '../IconLabel.tsx'
import { PlayerMenu } from '../players/PlayerMenu.tsx'
import { getIdleTimeMs } from '../players/TraderRow.tsx'
import { openCardOffers } from '../routes.ts'
import { ShinedustCost } from '../ShinedustCost.tsx'
import { useOfferCountText } from './use-offer-count-text.ts'

export interface MissingCard extends DeckEntry {
  cheapestPrintingId: string | undefined
  /** False until the trade rules have been downloaded. */
  isUntradable: boolean
  hasWant: boolean
  offers: RadarCard | undefined
}

function PackHint({ cardId }: { cardId: string }) {
  const { t } = useTranslation('trades')
  const catalogue = useCatalogue()
  const printings = catalogue.listPrintings(cardId)
  const printing = printings.find(({ setCode }) => !catalogue.findExpansion(setCode)?.isPromo)
  const expansion = printing && catalogue.findExpansion(printing.setCode)?.name
  const pack = printing?.packs.length === 1 && printing.packs[0] !== expansion ? printing.packs[0] : undefined
  return (
    <>
      <Text color="text3">{t('radar.untradable')}</Text>
      {printings.some(({ rarity }) => rarity === 'promo') && <IconLabel icon={Gift} label={t('radar.promoSource')} />}
      {expansion && (
        <IconLabel icon={PackageOpen} label={t(pack ? 'radar.openPack' : 'radar.openExpansion', { pack, expansion })} />
      )}
    </>
  )
}

function OfferingTraders({ playerCount, traders }: RadarCard) {
  const { t } = useTranslation('trades')
  const { formatDuration } = useFormat()
  const getOfferCountText = useOfferCountText()
  const [firstTrader] = traders
  if (!firstTrader) return <Text color="text3">{getOfferCountText(playerCount)}</Text>
  return (
    <PlayerMenu player={firstTrader}>
      <Column gap={2} style={styles.traders}>
        <Text variant="bodyMedium" color="good">
          {getOfferCountText(playerCount)}
        </Text>
        <Row gap={2}>
          {traders.map(({ id, avatarId }) => (
            <Avatar key={id} avatarId={avatarId} size={24} />
          ))}
          <Text variant="caption" color="text3" numberOfLines={1} style={styles.traderName}>
            {t('radar.firstTrader', {
              name: firstTrader.displayName,
              time: formatDuration(getIdleTimeMs(firstTrader)),
            })}
          </Text>
          <Icon icon={EllipsisVertical} color="text3" size={14} />
        </Row>
      </Column>
    </PlayerMenu>
  )
}

function MissingCardAction({
  card: { cardId, offers, hasWant, cheapestPrintingId },
  onWant,
}: {
  card: MissingCard
  onWant(): void
}) {
  const { t } = useTranslation('trades')
  const isCompact = useIsCompact()
  if (offers?.playerCount)
    return (
      <Button style={styles.action} variant="tonal" label={t('radar.offers')} onPress={() => openCardOffers(cardId)} />
    )
  if (hasWant) return <Tag icon={Check} label={t('radar.inWants')} />
  return cheapestPrintingId ? (
    <Button
      style={styles.action}
      variant="neutral"
      icon={isCompact ? undefined : Plus}
      label={t('radar.want')}
      onPress={onWant}
    />
  ) : null
}

interface MissingCardRowProps {
  card: MissingCard
  onWant(): void
  onPressCard(cardId: string): void
}

export function MissingCardRow({ card, onWant, onPressCard }: MissingCardRowProps) {
  const { t } = useTranslation('trades')
  const getPrintingName = usePrintingName()
  const { cardId, count, cheapestPrintingId, isUntradable, offers } = card
  return (
    <Row gap={10} style={styles.row} testID="missing-card">
      <PrintingFace cardId={cheapestPrintingId ?? cardId} size="small" onPress={onPressCard} />
      <Column grow>
        <SplitRow trailing={<MissingCardAction card={card} onWant={onWant} />}>
          <Column gap={2}>
            <Text variant="row">
              {getPrintingName(cardId)} <Text color="text3">{t('radar.need', { copies: count })}</Text>
            </Text>
            {isUntradable ? <PackHint cardId={cardId} /> : offers && <OfferingTraders {...offers} />}
            {cheapestPrintingId && <ShinedustCost printingId={cheapestPrintingId} />}
          </Column>
        </SplitRow>
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  action: { paddingHorizontal: spacing.md },
  traders: { minHeight: MIN_TARGET_SIZE },
  traderName: { flexShrink: 1, marginLeft: spacing.xs },
})
