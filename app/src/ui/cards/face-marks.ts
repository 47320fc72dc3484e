import type { Rarity } from '@deck/domain/cards'
import { memoizeByArguments } from '../../memoize-by-arguments.ts'
import { drawPips, getPipsWidth } from '../art/pips.ts'
import { drawRarity, getRarityWidth } from '../art/rarity-symbols.ts'
import { TYPE_COLORS, type CardType } from '../theme/card-colors.ts'
import type { CardFaceSize } from './card-metrics.ts'

/** An upper bound for the mean character width of a printing id, as a fraction of the font size. */
const ID_CHARACTER_WIDTH = 0.5

interface FaceMetrics {
  tabRadius: number
  typeTabPadding: number
  typePipSize: number
  costPipSize: number
  raritySize: number
  /** The plate's width without its padding. */
  contentWidth: number
  attackHeight: number
  footerHeight: number
  footerFontSize: number
  rowGap: number
  columnGap: number
}

/** Returns the functions that draw a face's pips and rarity. Equal marks are one object, so their Drawing is skipped. */
export function createFaceMarks(size: CardFaceSize, metrics: FaceMetrics) {
  const { tabRadius, typeTabPadding, typePipSize, costPipSize, raritySize } = metrics
  const { contentWidth, attackHeight, footerHeight, footerFontSize, rowGap, columnGap } = metrics

  function drawTypeTab(types: CardType[]) {
    const width = getPipsWidth(types.length, typePipSize) + 2 * typeTabPadding
    const height = typePipSize + 2 * typeTabPadding
    const tab = {
      path: `M0 0H${width}V${height - tabRadius}A${tabRadius} ${tabRadius} 0 0 1 ${width - tabRadius} ${height}H0Z`,
      color: TYPE_COLORS[types[0]!].plate,
    }
    return {
      width,
      height,
      layers: [tab, ...drawPips(types, { size: typePipSize, x: typeTabPadding, y: typeTabPadding })],
    }
  }

  /** The rarity starts a small footer. In a medium one it precedes the id. */
  function drawPlateMarks(cost: readonly CardType[], rarity: Rarity | undefined, idLength: number) {
    const footerTop = cost.length > 0 ? attackHeight + rowGap : 0
    const rarityWidth = rarity ? getRarityWidth(rarity, raritySize) : 0
    const idLeft = contentWidth - idLength * ID_CHARACTER_WIDTH * footerFontSize
    const rarityLeft = size === 'small' ? 0 : idLeft - columnGap - rarityWidth
    const rarityTop = footerTop + (footerHeight - raritySize) / 2
    const layers = [
      ...(rarity ? drawRarity(rarity, { size: raritySize, scheme: 'dark', x: rarityLeft, y: rarityTop }) : []),
      ...drawPips(cost, { size: costPipSize, y: (attackHeight - costPipSize) / 2 }),
    ]
    return {
      drawing: { width: contentWidth, height: footerTop + footerHeight, layers },
      categoryStyle: { maxWidth: size === 'small' ? contentWidth - rarityWidth : rarityLeft },
    }
  }

  return { getTypeTab: memoizeByArguments(drawTypeTab), getPlateMarks: memoizeByArguments(drawPlateMarks) }
}
