import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { ShareSheet } from '../services/share-sheet.ts'

export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, content }) {
    // The receiving app may read a file after the sheet has closed, so it is deleted only by the next call.
    const directory = new Directory(Paths.cache, 'shared-files')
    if (directory.exists) directory.delete()
    const file = new File(directory, fileName)
    file.create({ intermediates: true })
    file.write(content)
    await shareAsync(file.uri, { mimeType })
  },
}
