import { StyleSheet } from 'react-native'
import { INK, PLATE_TEXT_COLOR, WHITE } from '../theme/card-colors.ts'
import { THEMES } from '../theme/tokens.ts'
import { fonts } from '../theme/typography.ts'
import { CARD_WIDTHS, getCardHeight, type CardFaceSize } from './card-metrics.ts'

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
  const rarityMarkSize = scaleLength(8, 7.5, 14)

  const styles = StyleSheet.create({
    // Only the large face grows, to fit long rules text.
    frame: {
      width,
      borderRadius: radius,
      padding: frameWidth,
      ...(size === 'large' ? { minHeight: height } : { height }),
    },
    frameGradient: { position: 'absolute', inset: 0, borderRadius: radius },

    art: {
      flexGrow: 1,
      minHeight: scaleLength(0, 0, 150),
      alignItems: 'center',
      justifyContent: 'center',
      borderTopLeftRadius: innerRadius,
      borderTopRightRadius: innerRadius,
      overflow: 'hidden',
    },
    missingEmblem: { position: 'absolute', inset: 0, opacity: 0.35 },
    typeTab: {
      position: 'absolute',
      top: 0,
      left: 0,
      padding: scaleLength(2, 3, 6),
      borderBottomRightRadius: tabRadius,
    },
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
      gap: scaleLength(0, 1, 6),
      paddingHorizontal: scaleLength(3, 7, 12),
      paddingTop: scaleLength(2, 5, 9),
      paddingBottom: scaleLength(2, 5, 10),
      borderBottomLeftRadius: innerRadius,
      borderBottomRightRadius: innerRadius,
    },
    plateRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: scaleLength(1, 2, 6),
      minHeight: scaleLength(12, 12, 15),
    },
    attackRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: scaleLength(1, 2, 6),
      minHeight: scaleLength(13, 17.5, 24),
    },
    name: createTextStyle(size === 'small' ? fonts.displaySemiBold : fonts.displayBold, scaleLength(11, 14, 22), WHITE),
    longName: { fontSize: scaleLength(9, 12, 19) },
    category: { ...createTextStyle(fonts.displaySemiBold, scaleLength(10, 10, 13), PLATE_TEXT_COLOR), flexShrink: 1 },
    printingId: { ...createTextStyle(fonts.displayMedium, scaleLength(10, 10, 13), PLATE_TEXT_COLOR), flexShrink: 0 },
    moveName: { ...createTextStyle(fonts.displaySemiBold, scaleLength(10, 12, 15), WHITE), flex: 1 },
    damage: { ...createTextStyle(fonts.displayBold, scaleLength(11, 15, 21), WHITE), marginLeft: 'auto' },
    description: { marginTop: 2, fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: PLATE_TEXT_COLOR },
  })

  return { size, styles, rarityMarkSize, typePipSize: scaleLength(13, 18, 28), costPipSize: scaleLength(10, 13, 16) }
}

export type FaceLayout = ReturnType<typeof createFaceLayout>

const layoutCache = new Map<string, FaceLayout>()

/** Returns the styles of a face, shared by every face of the same size and width. */
export function getFaceLayout(size: CardFaceSize, width: number, isEx: boolean): FaceLayout {
  const key = `${size} ${width} ${isEx}`
  const layout = layoutCache.get(key) ?? createFaceLayout(size, width, isEx)
  layoutCache.set(key, layout)
  return layout
}
