import { create, type BitMatrix, type QRCodeOptions } from 'qrcode'

const QUIET_ZONE_MODULES = 4

export type CodeFormat = 'game_code' | 'app_code'

const OPTIONS_BY_FORMAT: Record<CodeFormat, QRCodeOptions> = {
  // The game's scanner is known to accept only this symbol.
  game_code: { version: 9, errorCorrectionLevel: 'H' },
  app_code: { errorCorrectionLevel: 'M' },
}

export interface QrSymbol {
  /** The side length in modules, including the quiet zone. */
  moduleCount: number
  /** SVG path of the dark modules, one unit each. */
  path: string
}

function traceDarkModules(modules: BitMatrix): string {
  let path = ''
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`
    }
  }
  return path
}

export function createQrSymbol(text: string, format: CodeFormat): QrSymbol {
  const { modules } = create([{ mode: 'byte', data: new TextEncoder().encode(text) }], OPTIONS_BY_FORMAT[format])
  return { moduleCount: modules.size + 2 * QUIET_ZONE_MODULES, path: traceDarkModules(modules) }
}
