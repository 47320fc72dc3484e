// A template is an SVG path of absolute commands whose points are written "x,y", with the y axis pointing up.
import { memoizeByArguments } from '../../memoize-by-arguments.ts'

export type Point = readonly [x: number, y: number]

/** One SVG path of a drawing. */
export interface Layer {
  path: string
  color: string
  opacity?: number
  fillRule?: 'evenodd'
  /** Strokes the path instead of filling it. */
  strokeWidth?: number
}

/** Joins the paths of layers that are painted alike, which must not overlap. */
export function mergeLayers(layers: Layer[]): Layer[] {
  const layersByPaint = new Map<string, Layer>()
  for (const layer of layers) {
    const paint = [layer.color, layer.opacity, layer.fillRule, layer.strokeWidth].join()
    layersByPaint.set(paint, { ...layer, path: (layersByPaint.get(paint)?.path ?? '') + layer.path })
  }
  return [...layersByPaint.values()]
}

export interface Transform {
  x?: number
  y?: number
  degrees?: number
  scaleX?: number
  scaleY?: number
}

/** The signs that give a shape and its mirror image. */
export const MIRROR_SIGNS = [1, -1]

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index)
}

export function rotatePoint([x, y]: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180
  const cosine = Math.cos(radians)
  const sine = Math.sin(radians)
  return [x * cosine - y * sine, x * sine + y * cosine]
}

/** Returns each point of `template` with the text before it, and the text after the last point. */
const parseTemplate = memoizeByArguments((template: string) => ({
  steps: Array.from(template.matchAll(/([A-Z ]*)(-?[\d.]+),(-?[\d.]+)/g), ([, prefix, x, y]) => ({
    prefix,
    point: [Number(x), Number(y)] as const,
  })),
  suffix: template.endsWith('Z') ? 'Z' : '',
}))

const roundCoordinate = (value: number) => Math.round(value * 10) / 10

export function mapTemplatePoints(template: string, mapPoint: (point: Point) => Point): string {
  const { steps, suffix } = parseTemplate(template)
  const segments = steps.map(({ prefix, point }) => {
    const mappedPoint = mapPoint(point)
    return `${prefix}${roundCoordinate(mappedPoint[0])} ${roundCoordinate(mappedPoint[1])}`
  })
  return segments.join('') + suffix
}

/** Scales, rotates and translates `template`, in that order, into a path in SVG coordinates. */
export function transformTemplate(
  template: string,
  { x = 0, y = 0, degrees = 0, scaleX = 1, scaleY = 1 }: Transform,
): string {
  return mapTemplatePoints(template, ([pointX, pointY]) => {
    const [rotatedX, rotatedY] = rotatePoint([pointX * scaleX, -pointY * scaleY], degrees)
    return [x + rotatedX, y + rotatedY]
  })
}

/** Returns `count` equally spaced angles in degrees. `phase` offsets them by a fraction of one step. */
function listAngles(count: number, phase: number): number[] {
  return listIndexes(count).map((index) => ((index + phase) * 360) / count)
}

interface RadialRepeat extends Pick<Transform, 'scaleX' | 'scaleY'> {
  count: number
  phase?: number
}

export function repeatRadially(template: string, { count, phase = 0, ...scale }: RadialRepeat): string {
  return listAngles(count, phase)
    .map((degrees) => transformTemplate(template, { degrees, ...scale }))
    .join('')
}

interface RegularPolygon {
  sideCount: number
  radius: number
  phase?: number
  centerY?: number
}

/** Lists the vertices clockwise, starting at the top when `phase` is 0. */
export function listVertices({ sideCount, radius, phase = 0, centerY = 0 }: RegularPolygon): Point[] {
  return listAngles(sideCount, phase).map((degrees) => {
    const [x, y] = rotatePoint([0, -radius], degrees)
    return [roundCoordinate(x), roundCoordinate(y + centerY)]
  })
}

export function drawPolygon(vertices: readonly Point[]): string {
  return `M${vertices.join('L')}Z`
}

/** With the even-odd fill rule, consecutive `radii` bound alternating bands. */
export function drawConcentricPolygons(sideCount: number, radii: number[]): string {
  return radii.map((radius) => drawPolygon(listVertices({ sideCount, radius }))).join('')
}

/** Splits the ring between `polygon` and its copy of `innerRadius` into quadrilaterals, outer edge first. */
export function listRingFacets(polygon: RegularPolygon, innerRadius: number): [Point, Point, Point, Point][] {
  const outer = listVertices(polygon)
  const inner = listVertices({ ...polygon, radius: innerRadius })
  return outer.map((vertex, index) => {
    const nextIndex = (index + 1) % polygon.sideCount
    return [vertex, outer[nextIndex]!, inner[nextIndex]!, inner[index]!]
  })
}
