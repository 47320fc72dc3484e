import { getButton, pickFile, receiveSharedFile } from './controls.ts'

export function shareScoreCard(page) {
  return receiveSharedFile(getButton(page, 'Share score card'))
}

/** Opens the Import screen and picks the image in `buffer`. */
export async function importPicture(page, buffer, mimeType = 'image/png') {
  await page.goto('/import')
  await pickFile(getButton(page, 'Choose picture'), { name: 'picture', mimeType, buffer })
}
