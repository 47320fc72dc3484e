import { StyleSheet } from 'react-native'
import { memoizeByArguments } from '../../memoize-by-arguments.ts'
import { INK, PLATE_TEXT_COLOR, WHITE } from '../theme/card-colors.ts'
import { THEMES } from '../theme/tokens.ts'
import { fonts } from '../theme/typography.ts'
import { CARD_WIDTHS, getCardHeight, type CardFaceSize } from './card-metrics.ts'
import { createFaceMarks } from './face-marks.ts'

function createFaceLayout(size: CardFaceSize, width: number, isEx: boolean) {
  /** Selects the length for `size` and scales it to `width`, rounded to half a point. */
  function scaleLength(small: number, medium: number, large: number): number {
    return Math.round((2 * { small, medium, large }[size] * width) / CARD_WIDTHS[size]) / 2
  }

  function createTextStyle(fontFamily: string, fontSize: number, color: string) {
    return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.15), color }
  }

  const height = getCardHeight(width)
  const radius = scaleLength(8, 12, 18)
  const frameWidth = isEx ? scaleLength(1.5, 2, 3) : 1
  const innerRadius = radius - frameWidth
  const tabRadius = scaleLength(6, 9, 14)
  const tabPadding = scaleLength(3, 6, 12)
  const rowGap = scaleLength(0, 1, 6)
  const columnGap = scaleLength(1, 2, 6)
  const plateInset = scaleLength(3, 7, 12)
  const bottomInset = scaleLength(2, 5, 10)
  const footerHeight = scaleLength(12, 12, 15)
  const attackHeight = scaleLength(13, 17.5, 24)
  const footerTop = bottomInset + footerHeight + rowGap

  const footerFontSize = scaleLength(10, 10, 13)
  const category = createTextStyle(fonts.displaySemiBold, footerFontSize, PLATE_TEXT_COLOR)
  const printingId = createTextStyle(fonts.displayMedium, footerFontSize, PLATE_TEXT_COLOR)
  const damage = createTextStyle(fonts.displayBold, scaleLength(11, 15, 21), WHITE)
  const inFooter = { position: 'absolute', bottom: bottomInset, lineHeight: footerHeight } as const

  const metrics = {
    tabRadius,
    typeTabPadding: scaleLength(2, 3, 6),
    typePipSize: scaleLength(13, 18, 28),
    costPipSize: scaleLength(10, 13, 16),
    raritySize: scaleLength(8, 7.5, 14),
    contentWidth: width - 2 * (frameWidth + plateInset),
    attackHeight,
    footerHeight,
    footerFontSize,
    rowGap,
    columnGap,
  }

  const styles = StyleSheet.create({
    // Only the large face grows, to fit long rules text.
    frame: {
      width,
      borderRadius: radius,
      padding: frameWidth,
      ...(size === 'large' ? { minHeight: height } : { height }),
    },

    art: {
      flexGrow: 1,
      minHeight: scaleLength(0, 0, 150),
      alignItems: 'center',
      justifyContent: 'center',
      borderTopLeftRadius: innerRadius,
      borderTopRightRadius: innerRadius,
      overflow: 'hidden',
    },
    mutedEmblem: { position: 'absolute', inset: 0, opacity: 0.35 },
    typeTab: { position: 'absolute', top: 0, left: 0 },
    hpTab: {
      position: 'absolute',
      top: 0,
      right: 0,
      paddingHorizontal: tabPadding,
      paddingVertical: scaleLength(1, 2.5, 5),
      borderBottomLeftRadius: tabRadius,
      ...createTextStyle(fonts.displayBold, scaleLength(11, 15, 25), WHITE),
    },
    hpUnit: createTextStyle(fonts.displaySemiBold, scaleLength(8, 10, 13), PLATE_TEXT_COLOR),
    exTab: {
      position: 'absolute',
      bottom: 0,
      left: 0,
      paddingHorizontal: tabPadding,
      paddingVertical: scaleLength(0, 1, 2.5),
      borderTopRightRadius: tabRadius * 0.75,
    },
    exLabel: createTextStyle(fonts.displayBold, scaleLength(10, 11, 16), INK),
    copiesTab: {
      position: 'absolute',
      bottom: 0,
      right: 0,
      paddingHorizontal: scaleLength(4, 8, 12),
      paddingVertical: scaleLength(0.5, 2.5, 4),
      borderTopLeftRadius: tabRadius * 0.85,
      backgroundColor: WHITE,
      ...createTextStyle(fonts.displayBold, scaleLength(11, 14, 20), INK),
    },
    copiesTabOnPaper: { backgroundColor: INK, color: WHITE },
    missingTag: {
      paddingHorizontal: scaleLength(4, 8, 14),
      paddingVertical: scaleLength(1.5, 3, 5),
      borderRadius: radius,
      backgroundColor: THEMES.dark.colors.warn,
      ...createTextStyle(fonts.displayBold, scaleLength(11, 14, 20), INK),
    },

    plate: {
      paddingHorizontal: plateInset,
      paddingTop: scaleLength(2, 5, 9),
      borderBottomLeftRadius: innerRadius,
      borderBottomRightRadius: innerRadius,
      ...(size === 'large' ? { gap: rowGap, paddingBottom: bottomInset } : { paddingBottom: footerTop }),
    },
    name: createTextStyle(size === 'small' ? fonts.displaySemiBold : fonts.displayBold, scaleLength(11, 14, 22), WHITE),
    longName: { fontSize: scaleLength(9, 12, 19) },

    // Small and medium plates position everything below the name in their bottom padding, which needs no row views.
    plateWithAttack: { paddingBottom: footerTop + attackHeight + rowGap },
    plateMarks: { position: 'absolute', left: plateInset, bottom: bottomInset },
    footerCategory: { ...category, ...inFooter, [size === 'small' ? 'right' : 'left']: plateInset },
    footerRarity: { ...category, ...inFooter, left: plateInset },
    footerId: { ...printingId, ...inFooter, right: plateInset },
    summaryDamage: { ...damage, position: 'absolute', right: plateInset, bottom: footerTop, lineHeight: attackHeight },

    plateRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: columnGap },
    attackRow: { flexDirection: 'row', alignItems: 'center', gap: columnGap, minHeight: attackHeight },
    category: { ...category, flexShrink: 1 },
    printingId: { ...printingId, flexShrink: 0 },
    moveName: { ...createTextStyle(fonts.displaySemiBold, scaleLength(10, 12, 15), WHITE), flex: 1 },
    damage,
    description: { marginTop: 2, fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: PLATE_TEXT_COLOR },
  })

  return { size, styles, metrics, ...createFaceMarks(size, metrics) }
}

export type FaceLayout = ReturnType<typeof createFaceLayout>

/** Returns the styles and marks of a face, shared by every face of the same size and width. */
export const getFaceLayout = memoizeByArguments(createFaceLayout)
