import { INK, WHITE } from '../theme/card-colors.ts'
import { mixColors } from '../theme/mix-colors.ts'
import type { Layer } from './geometry.ts'

export const WIZARD_VIEW_BOX = '0 0 100 100'

const HATS = {
  cone: { outline: 'M29 49 50 7 71 49Z', shadow: 'M50 7 71 49H54Z' },
  bentRight: { outline: 'M29 49 45 13 63 8 80 23 62 20 71 49Z', shadow: 'M63 8 80 23 62 20 71 49H55Z' },
  bentLeft: { outline: 'M29 49 39 23 22 20 48 8 59 17 71 49Z', shadow: 'M48 8 59 17 71 49H54Z' },
  crown: { outline: 'M29 49 23 18 39 30 50 6 61 30 77 18 71 49Z', shadow: 'M50 6 61 30 77 18 71 49H50Z' },
}
const EYES: Layer = { path: 'M42.5 59.5a2.2 2.6 0 1 0 .01 0ZM57.5 59.5a2.2 2.6 0 1 0 .01 0Z', color: INK }
const SPARKLES = 'M13 26q1 5 5 6-4 1-5 6-1-5-5-6 4-1 5-6ZM87 62q1 5 5 6-4 1-5 6-1-5-5-6 4-1 5-6Z'

interface Wizard {
  colors: { ground: string; hat: string; trim: string; skin: string; hair: string }
  hatShape: keyof typeof HATS
  face: 'beard' | 'longHair' | 'moustache' | 'shadow'
  hasSparkles?: boolean
}

const NOVICE: Wizard = {
  colors: { ground: '#3B3F9E', hat: '#A9B1FF', trim: '#FFE07A', skin: '#F4C9A4', hair: '#FFFFFF' },
  hatShape: 'cone',
  face: 'beard',
}

const WIZARDS: Record<string, Wizard> = {
  novice: NOVICE,
  moss: {
    colors: { ground: '#17603F', hat: '#86E377', trim: '#FFF1DC', skin: '#A86B45', hair: '#2A1A14' },
    hatShape: 'bentRight',
    face: 'longHair',
  },
  tide: {
    colors: { ground: '#14508F', hat: '#6CC8FF', trim: '#FFFFFF', skin: '#E2A87C', hair: '#C9542B' },
    hatShape: 'bentLeft',
    face: 'moustache',
  },
  clay: {
    colors: { ground: '#7A3F22', hat: '#EDB27E', trim: '#7A1F1F', skin: '#7C4A2E', hair: '#E6E6EE' },
    hatShape: 'bentRight',
    face: 'beard',
  },
  ember: {
    colors: { ground: '#8E1F1F', hat: '#FF9A62', trim: '#FFE07A', skin: '#F4C9A4', hair: '#FFD66B' },
    hatShape: 'bentLeft',
    face: 'longHair',
    hasSparkles: true,
  },
  void: {
    colors: { ground: '#3A1873', hat: '#B98CFF', trim: '#8FF3FF', skin: '#120C26', hair: '#8FF3FF' },
    hatShape: 'bentRight',
    face: 'shadow',
    hasSparkles: true,
  },
  storm: {
    colors: { ground: '#26304D', hat: '#FFE04D', trim: '#26304D', skin: '#C58A5E', hair: '#DDE8FF' },
    hatShape: 'crown',
    face: 'beard',
    hasSparkles: true,
  },
  prism: {
    colors: { ground: '#93286F', hat: '#FFC2E4', trim: '#8FF3FF', skin: '#8A5636', hair: '#FFFFFF' },
    hatShape: 'crown',
    face: 'longHair',
    hasSparkles: true,
  },
}

function drawFacialFeatures({ face, colors }: Wizard): Layer[] {
  switch (face) {
    case 'beard':
      return [
        { path: 'M32 64 42 70 50 67 58 70 68 64 64 82 50 98 36 82Z', color: colors.hair },
        { path: 'M50 67 58 70 68 64 64 82 50 98Z', color: INK, opacity: 0.14 },
        EYES,
      ]
    case 'longHair':
      return [{ path: 'M45 71H55a5 4 0 0 1-10 0Z', color: INK, opacity: 0.7 }, EYES]
    case 'moustache':
      return [{ path: 'M50 68 36 75 50 73 64 75ZM45 77H55L50 88Z', color: colors.hair }, EYES]
    case 'shadow':
      return [{ path: 'M38 61 47 64 42 68ZM62 61 53 64 58 68Z', color: colors.hair }]
  }
}

/** An `avatarId` that this release does not know is drawn as the novice. */
export function drawWizard(avatarId: string): Layer[] {
  const wizard = WIZARDS[avatarId] ?? NOVICE
  const { colors, hatShape, face, hasSparkles } = wizard
  const shadowColor = mixColors(colors.hat, colors.ground, 0.42)

  const background = [
    { path: 'M0 0H100V100H0Z', color: colors.ground },
    { path: 'M50-8 108 50 50 108-8 50Z', color: WHITE, opacity: 0.08 },
  ]
  const backHair = face === 'longHair' ? [{ path: 'M30 50H70L77 86H23Z', color: colors.hair }] : []
  const robe = [
    { path: 'M12 100 28 80 50 75 72 80 88 100Z', color: shadowColor },
    { path: 'M38 78H62L50 96Z', color: colors.trim },
  ]
  const head = [{ path: 'M33 50H67V64a17 17 0 0 1-34 0Z', color: colors.skin }, ...drawFacialFeatures(wizard)]
  const hat = [
    { path: HATS[hatShape].outline, color: colors.hat },
    { path: HATS[hatShape].shadow, color: shadowColor },
    { path: 'M31 42H69L71 49H29Z', color: colors.trim },
    { path: 'M12 55 28 47H72L88 55 50 57Z', color: colors.hat },
    { path: 'M49 24q1 6 6 7-5 1-6 7-1-6-6-7 5-1 6-7Z', color: colors.ground },
  ]
  const sparkles = hasSparkles ? [{ path: SPARKLES, color: colors.hat }] : []
  return [...background, ...backHair, ...robe, ...head, ...hat, ...sparkles]
}
