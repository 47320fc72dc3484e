import { StyleSheet } from 'react-native'
import { fonts, THEMES } from '../../../ui/index.ts'

/** The size of the exported image in pixels. Every length of the score card is given at this size. */
export const SCORE_CARD_SIZE = { width: 1080, height: 1350 }

const MARGIN = 60
const { colors } = THEMES.dark

/** Returns the styles of a score card that is `width` points wide. */
export function createScoreCardLayout(width: number) {
  const scaleLength = (pixels: number) => (pixels * width) / SCORE_CARD_SIZE.width

  function createTextStyle(fontFamily: string, fontSize: number, color: string) {
    return { fontFamily, fontSize: scaleLength(fontSize), lineHeight: scaleLength(fontSize * 1.2), color }
  }

  function createBoxStyle(left: number, top: number, boxWidth: number, height: number) {
    return {
      position: 'absolute',
      left: scaleLength(left),
      top: scaleLength(top),
      width: scaleLength(boxWidth),
      height: scaleLength(height),
    } as const
  }

  const styles = StyleSheet.create({
    card: { width, height: scaleLength(SCORE_CARD_SIZE.height), overflow: 'hidden' },
    appName: {
      ...createBoxStyle(MARGIN, 50, 640, 32),
      ...createTextStyle(fonts.semiBold, 24, colors.text),
      letterSpacing: scaleLength(1.5),
      textTransform: 'uppercase',
    },
    title: {
      ...createBoxStyle(MARGIN, 84, 660, 112),
      flexDirection: 'row',
      alignItems: 'center',
      gap: scaleLength(22),
    },
    deckName: { ...createTextStyle(fonts.displayBold, 84, colors.text), flexShrink: 1 },
    longDeckName: { fontSize: scaleLength(52), lineHeight: scaleLength(56) },

    figures: {
      ...createBoxStyle(MARGIN, 176, 660, 244),
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: scaleLength(56),
    },
    score: { ...createTextStyle(fonts.displayBold, 200, colors.text), marginBottom: scaleLength(-24) },
    winRate: createTextStyle(fonts.displayBold, 90, colors.good),
    losingWinRate: { color: colors.warn },
    figureCaption: createTextStyle(fonts.regular, 26, colors.text),

    grade: { ...createBoxStyle(712, 96, 320, 330), alignItems: 'center' },
    gradeName: {
      ...createTextStyle(fonts.displayBold, 54, colors.text),
      letterSpacing: scaleLength(3),
      textTransform: 'uppercase',
    },

    faces: {
      ...createBoxStyle(0, 466, 1080, 460),
      flexDirection: 'row',
      justifyContent: 'center',
      gap: scaleLength(30),
    },
    leftFace: { transform: [{ translateY: scaleLength(28) }, { rotate: '-3deg' }] },
    rightFace: { transform: [{ translateY: scaleLength(28) }, { rotate: '3deg' }] },

    player: {
      ...createBoxStyle(MARGIN, 1020, 590, 230),
      flexDirection: 'row',
      alignItems: 'center',
      gap: scaleLength(28),
    },
    playerText: { flex: 1 },
    playerName: createTextStyle(fonts.displayBold, 54, colors.text),
    scanHint: createTextStyle(fonts.regular, 30, colors.text2),
    disclaimer: { ...createBoxStyle(MARGIN, 1270, 590, 64), ...createTextStyle(fonts.regular, 24, colors.text3) },
    code: { position: 'absolute', left: scaleLength(672), top: scaleLength(948) },
  })

  return { styles, scaleLength }
}

export type ScoreCardLayout = ReturnType<typeof createScoreCardLayout>
