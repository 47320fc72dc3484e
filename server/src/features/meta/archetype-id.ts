import { createHash } from 'node:crypto'

/** Derives a version 8 UUID from `sourceKey`, so that an archetype has the same id in every import. */
export function createArchetypeId(sourceKey: string): string {
  const digest = createHash('sha256').update(sourceKey).digest('hex')
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5')
}
