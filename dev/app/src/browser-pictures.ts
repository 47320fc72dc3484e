import { pictures } from '@deck/app/adapters/pictures.ts'
import type { Pictures } from '@deck/app/services/pictures.ts'
import { prepareZXingModule } from 'barcode-detector'
import { Asset } from 'expo-asset'
import { scanFromURLAsync } from 'expo-camera'
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm'

// expo-camera decodes with ZXing in a browser, and would otherwise download it from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } })

/** ML Kit has no browser build. */
export const browserPictures: Pictures = {
  ...pictures,
  scanQrCodes: async (uri) => (await scanFromURLAsync(uri, ['qr'])).map(({ data }) => data),

  capturePng(view, size) {
    // html2canvas blurs an element that an animation has moved to a fractional offset.
    const element = view as unknown as HTMLElement
    element.style.top = '0'
    element.style.top = `${-(element.getBoundingClientRect().top % 1)}px`
    return pictures.capturePng(view, size)
  },
}
