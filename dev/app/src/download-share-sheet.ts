import type { ShareSheet } from '@deck/app/services/share-sheet.ts'

/** A desktop browser has no share sheet, so the file is downloaded. */
export const downloadShareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }))
    link.download = fileName
    link.click()
    URL.revokeObjectURL(link.href)
  },
}
