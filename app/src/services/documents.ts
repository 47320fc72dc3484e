export interface PickedDocument {
  name: string
  sizeBytes: number
  readText(): Promise<string>
}

export interface Documents {
  /** Opens the system's file picker. Resolves to null when the player cancels. */
  pickDocument(): Promise<PickedDocument | null>
}
