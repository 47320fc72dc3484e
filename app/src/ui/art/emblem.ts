import { POKEMON_TYPES, type PokemonType } from '@deck/domain/cards'
import { EMBLEM_PALETTES, TYPE_COLORS, WHITE } from '../theme/card-colors.ts'
import { createGradientStyle } from '../theme/gradient-style.ts'
import { mixColors } from '../theme/mix-colors.ts'
import { createStyleTable } from '../theme/style-table.ts'
import type { Artwork } from './artwork.ts'
import { drawConcentricPolygons, repeatRadially } from './geometry.ts'
import { createPicker } from './picker.ts'
import { SILHOUETTE_GENERATORS } from './silhouettes.ts'

/** Changing the salt redraws every Pokémon. */
const SEED_SALT = '#308'

const BACKDROPS = {
  rays: repeatRadially('M0,0L-18,140L18,140Z', { count: 12, phase: 0.5 }),
  hexagons: drawConcentricPolygons(6, [56, 70, 84, 98]),
  stripes: [-3, -2, -1, 0, 1, 2, 3].map((index) => `M${index * 44 - 90} 90l180-180h20l-180 180Z`).join(''),
  chevrons: [-3, -2, -1, 0, 1, 2]
    .map((index) => `M-100 ${index * 36 - 20}l100 60 100-60v17L0 ${index * 36 + 57}l-100-60Z`)
    .join(''),
}

const GROUND_GRADIENTS = POKEMON_TYPES.flatMap((type) =>
  EMBLEM_PALETTES[type].grounds.map((color) => [color, mixColors(color, TYPE_COLORS[type].plate, 0.6)] as const),
)
/** Keyed by the colour at the top. */
const GROUND_STYLES = createStyleTable(
  Object.fromEntries(GROUND_GRADIENTS.map((gradient) => [gradient[0], gradient])),
  createGradientStyle,
)

/** Draws a Pokémon's emblem from its English name, so that reprints and translations match. */
export function drawEmblem(englishName: string, type: PokemonType): Artwork {
  const { bright } = TYPE_COLORS[type]
  const pickOption = createPicker(englishName + SEED_SALT)
  const drawSilhouette = pickOption(SILHOUETTE_GENERATORS)
  const groundColor = pickOption(EMBLEM_PALETTES[type].grounds)
  const paletteAccent = pickOption(EMBLEM_PALETTES[type].accents)
  const hasBrightFacets = pickOption([true, false, false])
  const backdrop = pickOption(Object.values(BACKDROPS))
  const { lit, shaded, accent } = drawSilhouette(pickOption)
  const facetColor = hasBrightFacets ? bright : paletteAccent

  return {
    groundStyle: GROUND_STYLES[groundColor]!,
    layers: [
      { path: backdrop, color: WHITE, opacity: 0.07, fillRule: 'evenodd' },
      { path: accent, color: hasBrightFacets ? paletteAccent : bright },
      { path: lit, color: mixColors(facetColor, WHITE, 0.25) },
      { path: shaded, color: mixColors(facetColor, groundColor, 0.36) },
    ],
  }
}
