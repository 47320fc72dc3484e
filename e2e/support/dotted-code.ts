import QRCode from 'qrcode'

const FINDER_SIZE = 7
const ICON_RADIUS = 6

/** Returns an SVG of `text` in the style that the game displays: round dots, rounded finders and a centre icon. */
export function drawDottedCode(text, sizeInPixels) {
  const segments = [{ mode: 'byte', data: Buffer.from(text) }]
  const { modules } = QRCode.create(segments, { version: 9, errorCorrectionLevel: 'H' })
  const { size } = modules
  const center = size / 2
  const finderOrigins = [
    [0, 0],
    [size - FINDER_SIZE, 0],
    [0, size - FINDER_SIZE],
  ]
  const isInFinder = (x, y) =>
    finderOrigins.some(([left, top]) => x >= left && x < left + FINDER_SIZE && y >= top && y < top + FINDER_SIZE)

  const shapes = finderOrigins.map(
    ([left, top]) => `
      <rect x="${left + 0.5}" y="${top + 0.5}" width="6" height="6" rx="1.5" fill="none" stroke="currentColor"/>
      <rect x="${left + 2}" y="${top + 2}" width="3" height="3" rx="0.8"/>`,
  )
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      if (modules.get(y, x) && !isInFinder(x, y)) shapes.push(`<circle cx="${x + 0.5}" cy="${y + 0.5}" r="0.4"/>`)
    }
  }
  return `
    <svg width="${sizeInPixels}" viewBox="-3 -3 ${size + 6} ${size + 6}" fill="currentColor"
      style="color: #3d5170; background: #eef4fb">
      ${shapes.join('')}
      <circle cx="${center}" cy="${center}" r="${ICON_RADIUS}" fill="#e8a13a" stroke="#eef4fb" stroke-width="1.5"/>
    </svg>`
}
