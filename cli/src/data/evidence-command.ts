import { readResults, summarizeResults } from '@deck/analysis/evidence'
import { Command } from 'commander'
import { writeDataFile } from './write-data-file.ts'

export const evidenceCommand = new Command('evidence')
  .description('Write data/evidence.json')
  .argument('<current>', "directory with the current format's archetype totals")
  .argument('[earlier...]', 'directories with the totals of earlier formats, newest first')
  .action(async (currentDirectory: string, earlierDirectories: string[]) => {
    const formats = await Promise.all([currentDirectory, ...earlierDirectories].map(readResults))
    const [current, ...earlier] = formats.map(summarizeResults)
    await writeDataFile('evidence.json', { current, earlier })
  })
