import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { Command } from 'commander'
import { importMeta } from './import-meta.ts'
import { ARCHETYPE_GUIDES, BUNDLED_RESULTS } from './meta-guides.ts'
import { writeDataFile } from './write-data-file.ts'

export const metaCommand = new Command('meta')
  .description('Write data/meta.json')
  .argument('<directory>', 'directory that contains archetypes.jsonl and lists.jsonl')
  .action(async (directory: string) => {
    const context = { catalogue: bundledCatalogue, guides: ARCHETYPE_GUIDES, results: BUNDLED_RESULTS }
    await writeDataFile('meta.json', await importMeta(directory, context))
  })
