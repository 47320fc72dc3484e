import path from 'node:path'
import { importExpansions } from '@deck/server/adapters/catalogue/expansion-import'
import type { ExpansionSource } from '@deck/server/features/catalogue/expansion-file'
import { ImportError } from '@deck/server/features/catalogue/prepare-import'
import { Command } from 'commander'
import { readExpansionList, readSetFiles } from '../read-expansion-files.ts'
import { formatImportReport } from './format-import-report.ts'
import { runWithDatabase } from './run-with-database.ts'

async function readSource(setPaths: string[], expansionsPath: string): Promise<ExpansionSource> {
  const printings = await readSetFiles(setPaths)
  const expansionList = await readExpansionList(expansionsPath)
  const expansions = [...new Set(printings.map(({ setCode }) => setCode))].map((setCode) => {
    const expansion = expansionList.find(({ code }) => code === setCode)
    if (!expansion) throw new ImportError([`${expansionsPath} has no expansion with code ${setCode}`])
    return expansion
  })
  return { expansions, printings }
}

export const importExpansionCommand = new Command('import-expansion')
  .description('Validate set files, print the difference from the catalogue, and apply all of it or nothing')
  .argument('<files...>', 'JSON arrays of printings, such as sets/C2.json')
  .option(
    '--expansions <file>',
    "JSON array of expansions (default: ../expansions.json from the first file's directory)",
  )
  .option('--dry-run', 'print the difference without applying it')
  .action(
    async (files: [string, ...string[]], { expansions, dryRun = false }: { expansions?: string; dryRun?: boolean }) => {
      const source = await readSource(files, expansions ?? path.join(files[0], '../../expansions.json'))
      const report = await runWithDatabase((db) => importExpansions(db, source, { isDryRun: dryRun }))
      console.log(formatImportReport(report, dryRun))
    },
  )
