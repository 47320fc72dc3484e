export interface SharedFile {
  /** With its extension, such as `collection.csv`. */
  fileName: string
  mimeType: 'text/csv' | 'application/json' | 'image/png'
  /** A string is written as UTF-8. */
  content: string | Uint8Array
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the player shared the file. Rejects if it cannot open. */
  shareFile(file: SharedFile): Promise<void>
}
