import type { Documents } from '@deck/app/services/documents.ts'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { getDocumentAsync } from 'expo-document-picker'

/** expo-file-system has no browser build. */
export const browserDocuments: Documents = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false })
    const file = assets?.[0]?.file
    if (!file) return null
    return { name: file.name, sizeBytes: file.size, readText: async () => legacyHookDecode(await file.arrayBuffer()) }
  },
}
