const darkColors = {
  bg: '#0B0D15',
  surface: '#161926',
  raised: '#212538',
  line: '#2E334A',
  text: '#F5F6FB',
  text2: '#B7BCD2',
  text3: '#959CB8',
  accent: '#A9B1FF',
  onAccent: '#0F1030',
  accentBg: '#25284F',
  good: '#5FE3A9',
  goodBg: '#12332B',
  bad: '#FF9490',
  badBg: '#3A1D25',
  warn: '#FFC968',
  warnBg: '#372B16',
}

export type ColorName = keyof typeof darkColors
export type Colors = Record<ColorName, string>

const lightColors: Colors = {
  bg: '#F3F4F9',
  surface: '#FFFFFF',
  raised: '#E8EAF3',
  line: '#D8DBE8',
  text: '#12142A',
  text2: '#444A66',
  text3: '#5B617D',
  accent: '#4740D4',
  onAccent: '#FFFFFF',
  accentBg: '#E5E4FF',
  good: '#076B47',
  goodBg: '#D9F5E8',
  bad: '#B3261E',
  badBg: '#FDE4E2',
  warn: '#7F4E00',
  warnBg: '#FFEFCE',
}

export type ColorScheme = 'dark' | 'light'

export interface Theme {
  scheme: ColorScheme
  colors: Colors
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
}

export const TONES = {
  neutral: { foreground: 'text2', background: 'raised' },
  accent: { foreground: 'accent', background: 'accentBg' },
  good: { foreground: 'good', background: 'goodBg' },
  bad: { foreground: 'bad', background: 'badBg' },
  warn: { foreground: 'warn', background: 'warnBg' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>

export type Tone = keyof typeof TONES

export const HERO_COLORS = { top: '#24275A', bottom: '#171A30', border: '#383C74' } as const
export const SCRIM_COLOR = 'rgba(4, 5, 10, 0.66)'

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const radii = { tag: 8, control: 14, panel: 18, hero: 24 } as const

/** The corner radius of pips, tokens and avatars, as a fraction of their size. */
export const TILE_RADIUS_RATIO = 0.3
export const MIN_TARGET_SIZE = 44
/** On tablets and unfolded phones the app is a centred column of this width. */
export const MAX_CONTENT_WIDTH = 480
