import { readdir } from 'node:fs/promises'
import path from 'node:path'
import type { NamedFormat } from '@deck/analysis/backtest'
import { readResults } from '@deck/analysis/evidence'

/** Reads each format in or below `directory`, or those in `names`. A format is named for its directory. */
export async function readFormats(directory: string, names?: readonly string[]): Promise<NamedFormat[]> {
  const listFiles = (await readdir(directory, { recursive: true })).filter((file) =>
    /^lists\.jsonl(\.gz)?$/.test(path.basename(file)),
  )
  const formatDirectories = listFiles.sort().map((file) => path.resolve(directory, file, '..'))
  const directoriesByName = new Map(
    formatDirectories.map((formatDirectory) => [path.basename(formatDirectory), formatDirectory]),
  )
  return Promise.all(
    (names ?? [...directoriesByName.keys()]).map(async (name) => {
      const formatDirectory = directoriesByName.get(name)
      if (!formatDirectory) throw new Error(`${directory} has no format ${name}`)
      return { name, results: await readResults(formatDirectory) }
    }),
  )
}
