import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import { Command } from 'commander'
import { readCollectionAt } from '../deck/collection-command.ts'

interface Expectation {
  owned?: Record<string, number>
  rejectedLines?: Record<string, string>
  /** The name of a file with the same expectation. */
  sameAs?: string
}

async function meetsExpectation(path: string, { owned, rejectedLines = {} }: Expectation): Promise<boolean> {
  if (path.endsWith('.xlsx')) {
    return readCollectionAt(path).then(
      () => false,
      (error: Error) => error.message.includes('workbook'),
    )
  }
  const { counts, rejectedRows } = await readCollectionAt(path)
  const lines = rejectedRows.map(({ line }) => String(line))
  return isDeepStrictEqual(counts, owned) && isDeepStrictEqual(lines, Object.keys(rejectedLines))
}

export const checkCollectionSamplesCommand = new Command('check-collection-samples')
  .description("Compare the collection reader's results with a directory's expected.json")
  .argument('<directory>')
  .action(async (directory: string) => {
    const { files }: { files: Record<string, Expectation> } = JSON.parse(
      readFileSync(join(directory, 'expected.json'), 'utf8'),
    )
    for (const [fileName, entry] of Object.entries(files)) {
      const expectation = files[entry.sameAs ?? fileName] ?? {}
      if (!(await meetsExpectation(join(directory, fileName), expectation)))
        throw new Error(`${fileName} differs from expected.json`)
    }
    console.log(`${Object.keys(files).length} collection samples match`)
  })
