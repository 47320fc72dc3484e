/** Draws `image` centred on a white canvas of `size`, and returns the canvas's RGBA bytes. */
export async function readPixels(page, image, size) {
  const base64 = await page.evaluate(
    async ({ imageBase64, width, height }) => {
      const bitmap = await createImageBitmap(await (await fetch(`data:;base64,${imageBase64}`)).blob())
      const context = new OffscreenCanvas(width, height).getContext('2d')
      context.fillStyle = 'white'
      context.fillRect(0, 0, width, height)
      context.drawImage(bitmap, Math.round((width - bitmap.width) / 2), Math.round((height - bitmap.height) / 2))
      const { data } = context.getImageData(0, 0, width, height)
      return btoa(Array.from(data, (byte) => String.fromCharCode(byte)).join(''))
    },
    { imageBase64: image.toString('base64'), ...size },
  )
  return Buffer.from(base64, 'base64')
}

/** Rescales `image` and encodes it as a JPEG, as a chat app does. */
export async function recompressImage(page, image, { scale, quality }) {
  const dataUrl = await page.evaluate(
    async ({ imageBase64, scale, quality }) => {
      const bitmap = await createImageBitmap(await (await fetch(`data:;base64,${imageBase64}`)).blob())
      const canvas = document.createElement('canvas')
      canvas.width = bitmap.width * scale
      canvas.height = bitmap.height * scale
      canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height)
      return canvas.toDataURL('image/jpeg', quality)
    },
    { imageBase64: image.toString('base64'), scale, quality },
  )
  return Buffer.from(dataUrl.split(',')[1], 'base64')
}

/** Reads the IHDR chunk. */
export function getPngSize(png) {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) }
}
