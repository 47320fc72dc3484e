import type { Documents } from '@deck/app/services/documents.ts'
import { getDocumentAsync } from 'expo-document-picker'

/** expo-file-system has no browser build. */
export const browserDocuments: Documents = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false })
    const file = assets?.[0]?.file
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null
  },
}
