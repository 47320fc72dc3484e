/** A row that an import could not write. */
export interface SkippedRow {
  table: string
  key: string
  reason: string
  /** True when the cause is an operator's deletion, false when it is a conflict. */
  isDeleted: boolean
}

export function describeSkippedRow({ table, key, reason }: SkippedRow): string {
  return `Skipped ${key} in ${table}: ${reason}`
}
