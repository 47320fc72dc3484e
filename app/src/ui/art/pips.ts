import parsePath from 'svgpath'
import { memoizeByArguments } from '../../memoize-by-arguments.ts'
import { INK, TYPE_COLORS, type CardType } from '../theme/card-colors.ts'
import { TILE_RADIUS_RATIO } from '../theme/tokens.ts'
import { mergeLayers, type Layer } from './geometry.ts'
import { GLYPH_SIZE, TYPE_GLYPHS } from './glyphs.ts'

// In the units of a glyph.
const PIP_SIZE = 34
const PIP_GAP = 3
const GLYPH_INSET = (PIP_SIZE - GLYPH_SIZE) / 2

const PATH_FRACTION_DIGITS = 2

export interface PipOptions {
  size: number
  /** The top left corner of the first pip. */
  x?: number
  y?: number
  /** Defaults to each type's bright colour. */
  groundColor?: string
  glyphColor?: string
}

function drawRoundedSquare(size: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`
  const end = size - radius
  return `M${radius} 0H${end}${arc} ${size} ${radius}V${end}${arc} ${end} ${size}H${radius}${arc} 0 ${end}V${radius}${arc} ${radius} 0Z`
}

const GROUND_PATH = drawRoundedSquare(PIP_SIZE, PIP_SIZE * TILE_RADIUS_RATIO)

const placePath = memoizeByArguments((path: string, scale: number, x: number, y: number) =>
  parsePath(path).scale(scale).translate(x, y).round(PATH_FRACTION_DIGITS).toString(),
)

export function getPipsWidth(pipCount: number, size: number): number {
  return Math.max(0, ((pipCount * (PIP_SIZE + PIP_GAP) - PIP_GAP) * size) / PIP_SIZE)
}

/** Draws a row with one pip for each entry of `types`. */
export function drawPips(types: readonly CardType[], options: PipOptions): Layer[] {
  const { size, x = 0, y = 0, groundColor, glyphColor = INK } = options
  const scale = size / PIP_SIZE
  const inset = GLYPH_INSET * scale
  const getLeft = (index: number) => x + index * (PIP_SIZE + PIP_GAP) * scale

  const grounds = types.map((type, index): Layer => ({
    path: placePath(GROUND_PATH, scale, getLeft(index), y),
    color: groundColor ?? TYPE_COLORS[type].bright,
  }))
  const glyphs = types.map((type, index): Layer => {
    const { path, strokeWidth = 0 } = TYPE_GLYPHS[type]
    return {
      path: placePath(path, scale, getLeft(index) + inset, y + inset),
      color: glyphColor,
      fillRule: 'evenodd',
      strokeWidth: strokeWidth * scale,
    }
  })
  return mergeLayers([...grounds, ...glyphs])
}
