import type { TrainerKind } from '@deck/domain/cards'
import { INK, MOSAIC_ACCENTS, MOSAIC_INKS } from '../theme/card-colors.ts'
import { mixColors } from '../theme/mix-colors.ts'
import { NEUTRAL_GROUND_STYLES, type Artwork } from './artwork.ts'
import { drawConcentricPolygons, mapTemplatePoints, MIRROR_SIGNS, type Layer, type Point } from './geometry.ts'
import { createPicker, type PickOption } from './picker.ts'

const TILES = [
  'M-10,-10L10,-10L-10,10Z',
  'M-10,-10Q10,-10 10,10Q-10,10 -10,-10Z',
  'M0,-10L10,0L0,10L-10,0Z',
  'M-10,-10L10,-10Q-5,-5 -10,10Z',
  'M-10,-10L10,-10L10,-2L-2,-2L-2,10L-10,10Z',
  'M-10,-10L10,-2L10,10L-2,10Z',
]
const CENTER_TILES = TILES.slice(0, 4)
const BACKDROP = drawConcentricPolygons(4, [62, 78, 94, 110])

type MapPoint = (point: Point) => Point

const projectUpright: MapPoint = ([x, y]) => [x * 0.88, y * 0.88]
const projectDiagonally: MapPoint = ([x, y]) => [(x - y) * 0.6, (x + y) * 0.6]

/** Draws `tile` in one quadrant through `positionPoint`, and mirrors it into the other three. */
function mirrorTile(tile: string, positionPoint: MapPoint, projectPoint: MapPoint): string {
  const drawQuadrant = (signX: number, signY: number) =>
    mapTemplatePoints(tile, (point) => {
      const [x, y] = positionPoint(point)
      return projectPoint([x * signX, y * signY])
    })
  return MIRROR_SIGNS.flatMap((signX) => MIRROR_SIGNS.map((signY) => drawQuadrant(signX, signY))).join('')
}

/** Returns the paths of the centre, edge and corner tiles of a 4 × 4 grid. */
function drawTileGroups(pickOption: PickOption): string[] {
  const projectPoint = pickOption([projectUpright, projectDiagonally])

  function drawDiagonalTiles(tiles: string[], offset: number): string {
    const tile = pickOption(tiles)
    const sign = pickOption([-1, 1])
    return mirrorTile(tile, ([x, y]) => [offset + x * sign, offset + y * sign], projectPoint)
  }

  function drawEdgeTiles(): string {
    const tile = pickOption(TILES)
    const signX = pickOption([-1, 1])
    const signY = pickOption([-1, 1])
    return (
      mirrorTile(tile, ([x, y]) => [30 + x * signX, 10 + y * signY], projectPoint) +
      mirrorTile(tile, ([x, y]) => [10 + y * signY, 30 + x * signX], projectPoint)
    )
  }

  return [drawDiagonalTiles(CENTER_TILES, 10), drawEdgeTiles(), drawDiagonalTiles(TILES, 30)]
}

/** Draws a Trainer's mosaic from its English name, so that reprints and translations match. */
export function drawMosaic(englishName: string, kind: TrainerKind): Artwork {
  const pickOption = createPicker(englishName)
  const inkColor = MOSAIC_INKS[kind]
  const colors = [inkColor, pickOption(MOSAIC_ACCENTS), mixColors(inkColor, INK, 0.55)]
  const colorOffset = pickOption([0, 1, 2])
  const tileLayers = drawTileGroups(pickOption).map((path, index): Layer => ({
    path,
    color: colors[(index + colorOffset) % colors.length]!,
    fillRule: 'evenodd',
  }))
  return {
    groundStyle: NEUTRAL_GROUND_STYLES.paper,
    layers: [{ path: BACKDROP, color: inkColor, opacity: 0.09, fillRule: 'evenodd' }, ...tileLayers],
  }
}
