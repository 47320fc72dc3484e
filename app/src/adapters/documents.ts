import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import type { Documents } from '../services/documents.ts'

export const documents: Documents = {
  async pickDocument() {
    // No type filter: Android's providers report CSV files under many different MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    const asset = assets?.[0]
    if (!asset) return null
    const file = new File(asset.uri)
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: async () => legacyHookDecode(await file.bytes()),
    }
  },
}
