// Draws the app's icons and splash image into app/assets, with Chromium as the SVG renderer.
import { fileURLToPath } from 'node:url'
import { chromium } from '@playwright/test'
import { launchOptions } from '../support/chromium.ts'

const CARD = '<rect x="-20" y="-29" width="40" height="56" rx="5.5"'
const GEM_TRANSFORM = 'translate(0 -2.5) scale(0.31)'
const GEM_OUTLINE = 'M-26-34H26L47-9 0 46-47-9Z'
const GEM_FACETS = {
  [GEM_OUTLINE]: '#8FB8FF',
  'M-26-34-47-9H-19Z': '#BFF0FF',
  'M-26-34H0L-19-9Z': '#FFFFFF',
  'M0-34-19-9H19Z': '#D5FAFF',
  'M26-34 47-9H19Z': '#C9A8FF',
  'M-19-9H19L0 46Z': '#B3DCFF',
  'M19-9H47L0 46Z': '#6C7BFF',
}

const drawCard = (degrees, attributes) => `${CARD} transform="rotate(${degrees} 0 52)" ${attributes}/>`
const drawPath = ([path, color]) => `<path d="${path}" fill="${color}" transform="${GEM_TRANSFORM}"/>`
const drawGradient = (id, top, bottom) =>
  `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`

const BACKGROUND = `${drawGradient('ground', '#3A3F96', '#14162E')}<rect x="-99" y="-60" width="198" height="120" fill="url(#ground)"/>`

/** Three fanned cards, with a diamond on the front one. */
const LOGO = [
  drawGradient('left', '#FFB25C', '#F0503C'),
  drawGradient('right', '#6BE3FF', '#2F74F0'),
  drawGradient('front', '#2B2F70', '#0F1128'),
  drawCard(-17, 'fill="url(#left)"'),
  drawCard(17, 'fill="url(#right)"'),
  drawCard(0, 'fill="url(#front)" stroke="#DDE0FF" stroke-width="2"'),
  ...Object.entries(GEM_FACETS).map(drawPath),
].join('')

/** Android tints these icons, so only their opacity counts. */
const SILHOUETTE = [
  '<mask id="logo">',
  drawCard(-17, 'fill="white"'),
  drawCard(17, 'fill="white"'),
  drawCard(0, 'fill="white" stroke="black" stroke-width="7" paint-order="stroke"'),
  drawPath([GEM_OUTLINE, 'black']),
  '</mask><rect x="-50" y="-50" width="100" height="100" fill="white" mask="url(#logo)"/>',
].join('')

/** A larger `extent` adds margin. Android crops adaptive icons and the splash image to a central circle. */
const IMAGES = [
  { name: 'icon', pixelSize: 1024, extent: 100, content: BACKGROUND + LOGO, isOpaque: true },
  { name: 'adaptive-icon', pixelSize: 1024, extent: 156, content: LOGO },
  { name: 'monochrome-icon', pixelSize: 1024, extent: 156, content: SILHOUETTE },
  { name: 'notification-icon', pixelSize: 96, extent: 88, content: SILHOUETTE },
  { name: 'splash', pixelSize: 768, extent: 100, content: LOGO },
]

const browser = await chromium.launch(launchOptions)
for (const { name, pixelSize, extent, content, isOpaque } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } })
  const viewBox = [-extent / 2, -extent / 2, extent, extent].join(' ')
  await page.setContent(`<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${content}</svg>`)
  const path = fileURLToPath(new URL(`../../app/assets/${name}.png`, import.meta.url))
  await page.screenshot({ path, omitBackground: !isOpaque })
}
await browser.close()
