import type { TradedCard } from '@deck/contract/trades'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  CARD_WIDTHS,
  Column,
  createStyles,
  getCardHeight,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  radii,
  Row,
  spacing,
  Text,
} from '../../ui/index.ts'
import { CardDetailSheet } from '../cards/CardDetailSheet.tsx'
import { PrintingFace } from '../cards/PrintingFace.tsx'

type SwapSize = 'small' | 'medium'

function SwapSide({ side, card, size }: { side: 'give' | 'get'; card: TradedCard | null; size: SwapSize }) {
  const { t } = useTranslation(['trades', 'cards'])
  const styles = useStyles()
  const [detailCardId, setDetailCardId] = useState<string | null>(null)
  const width = CARD_WIDTHS[size]
  return (
    <Column gap={spacing.xs}>
      <Text
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="overline"
        color={side === 'get' ? 'good' : 'text2'}
        style={size === 'small' && styles.smallLabel}
      >
        {t(`swap.${side}`)}
      </Text>
      {card ? (
        <PrintingFace cardId={card.cardId} size={size} onPress={setDetailCardId} />
      ) : (
        <View style={[styles.emptySlot, { width, minHeight: getCardHeight(width) }]}>
          <Text variant="caption" color="text3" align="center">
            {t('swap.yourChoice')}
          </Text>
        </View>
      )}
      {card && size === 'medium' && (
        <Text variant="caption" color="text2">
          {t(`cards:languages.${card.language}`)}
        </Text>
      )}
      <CardDetailSheet cardId={detailCardId} onClose={() => setDetailCardId(null)} />
    </Column>
  )
}

/** `give` is null until the player has chosen a card. */
export function CardSwap({ give, get, size }: { give: TradedCard | null; get: TradedCard; size: SwapSize }) {
  const styles = useStyles()
  return (
    <Row gap={size === 'small' ? 6 : spacing.md} align="flex-start" justify="center">
      <SwapSide side="give" card={give} size={size} />
      <View style={styles.arrow}>
        <Icon icon={ArrowLeftRight} color="text2" size={20} />
      </View>
      <SwapSide side="get" card={get} size={size} />
    </Row>
  )
}

const useStyles = createStyles(({ colors }) => ({
  arrow: { alignSelf: 'center', marginTop: spacing.md },
  smallLabel: { fontSize: 10, letterSpacing: 0 },
  emptySlot: {
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tag,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.text3,
  },
}))
