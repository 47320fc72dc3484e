import { writeFile } from 'node:fs/promises'
import { chromium, test } from '@playwright/test'
import { launchOptions } from './chromium.ts'
import { readPixels } from './images.ts'

const FRAME_SIZE = { width: 640, height: 480 }
const NEUTRAL_CHROMA = 128

/** Returns a one-frame greyscale video in the YUV4MPEG2 format. */
function encodeVideo(rgbaPixels) {
  const { width, height } = FRAME_SIZE
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`)
  const lumaPlane = rgbaPixels.filter((_byte, index) => index % 4 === 0)
  return Buffer.concat([header, lumaPlane, Buffer.alloc((width * height) / 2, NEUTRAL_CHROMA)])
}

/** Launches a second Chromium whose camera shows a screenshot of `locator`. */
export async function launchWithFakeCamera(locator) {
  const videoPath = test.info().outputPath('camera.y4m')
  await writeFile(videoPath, encodeVideo(await readPixels(locator.page(), await locator.screenshot(), FRAME_SIZE)))
  const cameraArgs = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`]
  return chromium.launch({ ...launchOptions, args: [...launchOptions.args, ...cameraArgs] })
}
