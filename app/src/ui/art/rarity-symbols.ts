import type { Rarity } from '@deck/domain/cards'
import { THEMES, type ColorName, type ColorScheme } from '../theme/tokens.ts'
import { listIndexes, transformTemplate, type Layer } from './geometry.ts'

const SYMBOL_HEIGHT = 10

interface RaritySymbol {
  template: string
  width: number
  color: ColorName
}

const DIAMOND: RaritySymbol = { template: 'M0,4.6L3.5,0L0,-4.6L-3.5,0Z', width: 8, color: 'text2' }
const STAR: RaritySymbol = {
  template: 'M0,4.8L1.5,1.6L5,1.2L2.4,-1.2L3.1,-4.7L0,-3L-3.1,-4.7L-2.4,-1.2L-5,1.2L-1.5,1.6Z',
  width: 10.5,
  color: 'warn',
}
const SHINY_STAR: RaritySymbol = {
  template: 'M0,5Q1,1 5,0Q1,-1 0,-5Q-1,-1 -5,0Q-1,1 0,5Z',
  width: 10.5,
  color: 'accent',
}
const CROWN: RaritySymbol = { template: 'M-4.5,-4L-6,3L-2.5,0.5L0,4.5L2.5,0.5L6,3L4.5,-4Z', width: 12, color: 'warn' }

/** Rarities without an entry are written as a word. */
const MARKS: Partial<Record<Rarity, RaritySymbol & { count: number }>> = {
  '◊1': { ...DIAMOND, count: 1 },
  '◊2': { ...DIAMOND, count: 2 },
  '◊3': { ...DIAMOND, count: 3 },
  '◊4': { ...DIAMOND, count: 4 },
  '☆1': { ...STAR, count: 1 },
  '☆2': { ...STAR, count: 2 },
  '☆3': { ...STAR, count: 3 },
  '✦1': { ...SHINY_STAR, count: 1 },
  '✦2': { ...SHINY_STAR, count: 2 },
  crown: { ...CROWN, count: 1 },
}

export function hasRaritySymbol(rarity: Rarity): boolean {
  return rarity in MARKS
}

export function getRarityWidth(rarity: Rarity, size: number): number {
  const { count = 0, width = 0 } = MARKS[rarity] ?? {}
  return (count * width * size) / SYMBOL_HEIGHT
}

interface RarityOptions {
  size: number
  scheme: ColorScheme
  /** The top left corner of the first symbol. */
  x?: number
  y?: number
}

/** Returns no layer for a rarity that is written as a word. */
export function drawRarity(rarity: Rarity, { size, scheme, x = 0, y = 0 }: RarityOptions): Layer[] {
  const mark = MARKS[rarity]
  if (!mark) return []
  const scale = size / SYMBOL_HEIGHT
  const paths = listIndexes(mark.count).map((index) => {
    const centerX = x + (index + 0.5) * mark.width * scale
    return transformTemplate(mark.template, { x: centerX, y: y + size / 2, scaleX: scale, scaleY: scale })
  })
  return [{ path: paths.join(''), color: THEMES[scheme].colors[mark.color] }]
}
