import {
  drawPolygon,
  listIndexes,
  listRingFacets,
  listVertices,
  MIRROR_SIGNS,
  repeatRadially,
  rotatePoint,
  transformTemplate,
  type Transform,
} from './geometry.ts'
import type { PickOption } from './picker.ts'

/** Three paths within about 50 units of the origin. The accent is drawn behind the facets. */
export interface Silhouette {
  lit: string
  shaded: string
  accent: string
}

/** The right halves of symmetrical arms. */
const HALF_ARMS = {
  kite: 'M0,0L14,24L0,50Z',
  petal: 'M0,4Q25,30 0,50Z',
  arrow: 'M0,6L5,10L5,28L17,25L0,50Z',
  fork: 'M0,0L13,22L16,46L0,33Z',
  crystal: 'M0,4L10,18L10,38L0,49Z',
  fan: 'M0,2L18,39Q10,47 0,47Z',
  thorn: 'M0,0L17,29Q3,29 0,52Z',
  bud: 'M0,4L3,25L12,37L0,50Z',
}
const HALF_LEAVES = [HALF_ARMS.kite, HALF_ARMS.petal, HALF_ARMS.crystal]
const GEM = 'M0,-10L7,0L0,10L-7,0Z'
const SPARK = 'M0,10Q2,2 10,0Q2,-2 0,-10Q-2,-2 -10,0Q-2,2 0,10Z'

const scaleUniformly = (scale: number) => ({ scaleX: scale, scaleY: scale })

/** For each transform, draws `halfTemplate` as a shaded facet and its mirror image as a lit one. */
function drawFacetPairs(halfTemplate: string, transforms: Transform[]): Pick<Silhouette, 'lit' | 'shaded'> {
  let lit = ''
  let shaded = ''
  for (const transform of transforms) {
    const { degrees = 0, scaleX = 1 } = transform
    // The light comes from above, so the halves swap on a shape that leans left.
    const shadedScaleX = degrees < 0 ? -scaleX : scaleX
    lit += transformTemplate(halfTemplate, { ...transform, scaleX: -shadedScaleX })
    shaded += transformTemplate(halfTemplate, { ...transform, scaleX: shadedScaleX })
  }
  return { lit, shaded }
}

function drawBloom(pickOption: PickOption): Silhouette {
  const count = pickOption([4, 5, 7, 8])
  const halfArm = pickOption(Object.values(HALF_ARMS))
  const phase = pickOption([0, 0.5])
  const scaleX = Math.min(1.3, 5.2 / count)
  return {
    lit: repeatRadially(halfArm, { count, phase, scaleX: -scaleX }),
    shaded: repeatRadially(halfArm, { count, phase, scaleX }),
    accent: repeatRadially('M0,0L9,26L0,42L-9,26Z', { count, phase: phase + 0.5, scaleX }),
  }
}

function drawWings(pickOption: PickOption): Silhouette {
  const { pairCount, stepDegrees } = pickOption([
    { pairCount: 2, stepDegrees: 48 },
    { pairCount: 3, stepDegrees: 27 },
    { pairCount: 4, stepDegrees: 27 },
  ])
  const halfFeather = pickOption(HALF_LEAVES)
  const startDegrees = pickOption([28, 38, 48])
  const feathers = listIndexes(pairCount).flatMap((index) =>
    MIRROR_SIGNS.map((side) => ({
      x: side * 4,
      y: 20,
      degrees: side * (startDegrees + index * stepDegrees),
      scaleX: 0.62,
      scaleY: 1.22 - index * 0.2,
    })),
  )
  const head = transformTemplate(GEM, { y: -20, scaleX: 1.3, scaleY: 2.3 })
  const tail = transformTemplate(GEM, { y: 35, scaleX: 0.8, scaleY: 1.1 })
  return { ...drawFacetPairs(halfFeather, feathers), accent: head + tail }
}

function drawShards(pickOption: PickOption): Silhouette {
  const pairCount = pickOption([1, 2])
  const degrees = pickOption([-9, 0, 9])
  const halfShard = pickOption(['M0,0L11,14L11,40L0,50Z', 'M0,0L12,36L0,50Z'])
  const sideShards = listIndexes(pairCount).flatMap((index) =>
    MIRROR_SIGNS.map((side) => ({
      x: side * 9,
      y: 45,
      degrees: degrees + side * (29 + index * 33),
      scaleX: 0.8 - index * 0.25,
      scaleY: 1.25 - index * 0.45,
    })),
  )
  const sideFacets = drawFacetPairs(halfShard, sideShards)
  return {
    ...drawFacetPairs(halfShard, [{ y: 46, degrees, scaleX: 1.25, scaleY: 1.85 }]),
    accent: sideFacets.lit + sideFacets.shaded,
  }
}

function drawPeaks(pickOption: PickOption): Silhouette {
  const side = pickOption([-1, 1])
  const octagon = drawPolygon(listVertices({ sideCount: 8, radius: 23, phase: 0.5 }))
  const accent = pickOption([
    transformTemplate(octagon, { x: side * 20, y: -14 }),
    transformTemplate(SPARK, { x: side * 27, y: -22, ...scaleUniformly(2.2) }),
  ])
  const largePeak = { x: -side * 15, y: 42, scaleX: 1.15, scaleY: pickOption([1.3, 1.47, 1.64]) }
  const smallPeak = { x: side * 35, y: 42, scaleX: 0.52, scaleY: pickOption([0.5, 0.6, 0.7]) }
  return { ...drawFacetPairs('M0,0L30,0L0,50Z', [largePeak, smallPeak]), accent }
}

/** Each row gives the centres of its cubes, in multiples of `edgeLength`. */
const CUBE_LAYOUTS = [
  {
    edgeLength: 24,
    rows: [
      { y: -0.9, xs: [0] },
      { y: 0.7, xs: [-0.92, 0.92] },
    ],
  },
  { edgeLength: 43, rows: [{ y: 0, xs: [0] }] },
  {
    edgeLength: 18,
    rows: [
      { y: -1.6, xs: [0] },
      { y: 0, xs: [-0.92, 0.92] },
      { y: 1.6, xs: [0] },
    ],
  },
  {
    edgeLength: 17,
    rows: [
      { y: -1.6, xs: [0] },
      { y: 0, xs: [-0.92, 0.92] },
      { y: 1.6, xs: [-1.84, 0, 1.84] },
    ],
  },
  {
    edgeLength: 24,
    rows: [
      { y: 0.95, xs: [0] },
      { y: -0.65, xs: [-0.92, 0.92] },
    ],
  },
]

function drawCubes(pickOption: PickOption): Silhouette {
  const { edgeLength, rows } = pickOption(CUBE_LAYOUTS)
  const centers = rows.flatMap(({ y, xs }) => xs.map((x) => ({ x: x * edgeLength, y: y * edgeLength })))
  const scale = edgeLength / 10
  const drawFaces = (face: string, side: number) =>
    centers.map((center) => transformTemplate(face, { ...center, scaleX: side * scale, scaleY: scale })).join('')
  const sideFace = 'M0,0L8.7,5L8.7,-5L0,-10Z'
  const topFace = 'M0,0L8.7,5L0,10L-8.7,5Z'
  return { lit: drawFaces(sideFace, -1), shaded: drawFaces(sideFace, 1), accent: drawFaces(topFace, 1) }
}

function drawStack(pickOption: PickOption): Silhouette {
  const { levelYs, scaleY, accentY } = pickOption([
    { levelYs: [6, 30], scaleY: 1.1, accentY: -28 },
    { levelYs: [-4, 15, 34], scaleY: 0.9, accentY: -32 },
  ])
  const halfLevel = pickOption(['M0,0L42,26L34,4L0,-18Z', 'M0,18L44,-6L30,-14L0,2Z', 'M0,2Q30,2 44,24Q42,-14 0,-14Z'])
  const levels = levelYs.map((y, index) => ({ y, scaleX: 1 - index * 0.24, scaleY }))
  const accent = transformTemplate(pickOption([SPARK, GEM]), { y: accentY, ...scaleUniformly(1.7) })
  return { ...drawFacetPairs(halfLevel, levels), accent }
}

function drawVortex(pickOption: PickOption): Silhouette {
  const count = pickOption([3, 5, 6, 8])
  const scaleX = pickOption([-1, 1]) * (count === 3 ? 1.5 : 1.1)
  const blades = { count, scaleX: 0.96 * scaleX, scaleY: 0.96 }
  return {
    lit: repeatRadially('M0,0Q-16,36 20,45Q0,28 0,0Z', blades),
    shaded: repeatRadially('M0,0Q0,28 20,45Q9,26 11,12Z', blades),
    accent: repeatRadially('M12,32L17,38L12,44L7,38Z', { count, phase: 0.5, scaleX }),
  }
}

function drawPortal(pickOption: PickOption): Silhouette {
  const sideCount = pickOption([3, 4, 4, 6])
  const phase = pickOption([0, 0.5])
  const isTriangle = sideCount === 3
  // A triangle is larger and offset so that it appears centred.
  const triangleCenterY = phase === 0 ? 11 : -9
  const polygon = { sideCount, phase, radius: isTriangle ? 56 : 49, centerY: isTriangle ? triangleCenterY : 0 }
  const facets = listRingFacets(polygon, polygon.radius * pickOption([0.56, 0.68])).map(drawPolygon)
  return {
    lit: facets.filter((_, index) => index % 2 === 0).join(''),
    shaded: facets.filter((_, index) => index % 2 === 1).join(''),
    accent: pickOption([
      transformTemplate(SPARK, { y: polygon.centerY, ...scaleUniformly(isTriangle ? 1.3 : 1.9) }),
      drawPolygon(listVertices({ ...polygon, radius: polygon.radius * 0.3 })),
    ]),
  }
}

function drawRibbons(pickOption: PickOption): Silhouette {
  const degrees = pickOption([0, -35, 35, 90])
  const halfRibbon = pickOption(['M-48,-4C-16,36 14,-4 48,4C16,-20 -16,20 -48,-4Z', 'M-50,0L0,11L50,0Z'])
  const drawHalf = (offset: number, extraDegrees: number) => {
    const [x, y] = rotatePoint([0, offset], degrees)
    return transformTemplate(halfRibbon, { x, y, degrees: degrees + extraDegrees, scaleX: offset === 0 ? 1 : 0.74 })
  }
  return {
    lit: drawHalf(-25, 0) + drawHalf(25, 0),
    shaded: drawHalf(-25, 180) + drawHalf(25, 180),
    accent: drawHalf(0, 0) + drawHalf(0, 180),
  }
}

function drawFrond(pickOption: PickOption): Silhouette {
  const degrees = pickOption([-32, 0, 32])
  const { stemOffsets, scaleX } = pickOption([
    { stemOffsets: [44, 12], scaleX: 0.8 },
    { stemOffsets: [44, 21, -2], scaleX: 0.6 },
  ])
  const halfLeaf = pickOption(HALF_LEAVES)
  const leaves = stemOffsets.flatMap((offset, index) => {
    const [x, y] = rotatePoint([0, offset], degrees)
    return MIRROR_SIGNS.map((side) => ({ x, y, degrees: degrees + side * 56, scaleX, scaleY: 1 - index * 0.16 }))
  })
  const [tipX, tipY] = rotatePoint([0, -4], degrees)
  const tip = drawFacetPairs(halfLeaf, [{ x: tipX, y: tipY, degrees, scaleX: 0.8, scaleY: 0.92 }])
  return { ...drawFacetPairs(halfLeaf, leaves), accent: tip.lit + tip.shaded }
}

export const SILHOUETTE_GENERATORS = [
  drawBloom,
  drawWings,
  drawShards,
  drawPeaks,
  drawCubes,
  drawStack,
  drawVortex,
  drawPortal,
  drawRibbons,
  drawFrond,
]
