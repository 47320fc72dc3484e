import { z } from 'zod'
import type { KeyValueStorage } from './storage.ts'

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() })

export interface VersionedItemOptions<T> {
  key: string
  version: number
  schema: { parse(value: unknown): T }
  /** `migrations[n]` converts a value of version n to version n + 1. */
  migrations?: Record<number, (value: unknown) => unknown>
}

export interface VersionedItem<T> {
  /**
   * Resolves to null when nothing is stored. Rejects when the stored value is unreadable, so that the caller decides
   * whether it may be overwritten.
   */
  read(): Promise<T | null>
  write(value: T): Promise<void>
  remove(): Promise<void>
}

/** One JSON value in `storage`, saved with its format version. */
export function createVersionedItem<T>(
  storage: KeyValueStorage,
  { key, version, schema, migrations = {} }: VersionedItemOptions<T>,
): VersionedItem<T> {
  return {
    async read() {
      const json = await storage.getItem(key)
      if (json === null) return null
      const stored = envelopeSchema.parse(JSON.parse(json))
      let value = stored.value
      for (let valueVersion = stored.version; valueVersion !== version; valueVersion++) {
        const migrate = migrations[valueVersion]
        if (!migrate) throw new Error(`Cannot migrate "${key}" from version ${stored.version} to ${version}`)
        value = migrate(value)
      }
      return schema.parse(value)
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version, value })),
    remove: () => storage.removeItem(key),
  }
}
