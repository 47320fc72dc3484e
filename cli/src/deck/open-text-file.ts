import { readFileSync, statSync } from 'node:fs'
import { legacyHookDecode } from '@exodus/bytes/encoding.js'

/** Returns the size apart from the text, so that a caller can refuse a large file without reading it. */
export function openTextFile(path: string): { sizeBytes: number; readText(): string } {
  const stats = statSync(path, { throwIfNoEntry: false })
  if (!stats) throw new Error(`${path}: no such file`)
  if (stats.isDirectory()) throw new Error(`${path}: expected a file, found a directory`)
  return {
    sizeBytes: stats.size,
    readText() {
      const text = legacyHookDecode(readFileSync(path))
      if (text.trim() === '') throw new Error(`${path}: the file is empty`)
      return text
    },
  }
}
