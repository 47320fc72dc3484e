export interface Clipboard {
  /** Resolves to an empty string if the clipboard holds no text. */
  readText(): Promise<string>
  writeText(text: string): Promise<void>
}
