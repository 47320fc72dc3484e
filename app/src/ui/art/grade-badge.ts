import type { Grade } from '@deck/domain/analyses'
import { GRADE_COLORS, INK, WHITE } from '../theme/card-colors.ts'
import { mixColors } from '../theme/mix-colors.ts'
import { drawPolygon, listRingFacets, listVertices, type Layer } from './geometry.ts'

export const GRADE_BADGE_VIEW_BOX = '-50 -50 100 100'

const MEDALS = {
  Bronze: { outline: { sideCount: 3, radius: 54, phase: 0.5, centerY: -11 }, innerRatio: 0.62, chevronYs: [-13] },
  Silver: { outline: { sideCount: 4, radius: 49 }, innerRatio: 0.7, chevronYs: [-4, 6] },
  Gold: { outline: { sideCount: 5, radius: 49, phase: 0.5, centerY: -3 }, innerRatio: 0.72, chevronYs: [-12, -2, 8] },
  Platinum: { outline: { sideCount: 6, radius: 48 }, innerRatio: 0.74, chevronYs: [-14, -4, 6, 16] },
}

function drawMedal(grade: keyof typeof MEDALS): Layer[] {
  const { light, shade } = GRADE_COLORS[grade]
  const { outline, innerRatio, chevronYs } = MEDALS[grade]
  const innerRadius = outline.radius * innerRatio
  const bevels = listRingFacets(outline, innerRadius).map((facet) => {
    const [[startX, startY], [endX, endY]] = facet
    // The light comes from the top left.
    const shadeFraction = 0.45 + (startX + endX) / 230 + (startY + endY) / 190
    return { path: drawPolygon(facet), color: mixColors(light, shade, Math.max(0, Math.min(1, shadeFraction))) }
  })
  return [
    { path: drawPolygon(listVertices(outline)), color: mixColors(light, shade, 0.5) },
    ...bevels,
    { path: drawPolygon(listVertices({ ...outline, radius: innerRadius })), color: mixColors(shade, INK, 0.72) },
    { path: chevronYs.map((y) => `M-13 ${y}l13-8 13 8v6l-13-8-13 8Z`).join(''), color: light },
  ]
}

function drawDiamond(): Layer[] {
  const { light, shade } = GRADE_COLORS.Diamond
  return [
    { path: 'M-26-34H26L47-9 0 46-47-9Z', color: mixColors(light, shade, 0.5) },
    { path: 'M-26-34-47-9H-19Z', color: mixColors(light, shade, 0.15) },
    { path: 'M-26-34H0L-19-9Z', color: WHITE },
    { path: 'M0-34-19-9H19Z', color: light },
    { path: 'M0-34H26L19-9Z', color: mixColors(light, shade, 0.3) },
    { path: 'M26-34 47-9H19Z', color: '#C9A8FF' },
    { path: 'M-47-9H-19L0 46Z', color: mixColors(light, shade, 0.62) },
    { path: 'M-19-9H19L0 46Z', color: mixColors(light, shade, 0.28) },
    { path: 'M19-9H47L0 46Z', color: shade },
    { path: 'M39-49q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9ZM-36 18q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7Z', color: light },
  ]
}

export function drawGradeBadge(grade: Grade): Layer[] {
  return grade === 'Diamond' ? drawDiamond() : drawMedal(grade)
}
