import { Command } from 'commander'
import { catalogueCommand } from './data/catalogue-command.ts'
import { checkCollectionSamplesCommand } from './data/check-collection-samples-command.ts'
import { checkDeckSamplesCommand } from './data/check-deck-samples-command.ts'
import { estimatorCommand } from './data/estimator-command.ts'
import { evidenceCommand } from './data/evidence-command.ts'
import { metaCommand } from './data/meta-command.ts'
import { runProgram } from './run-program.ts'

const program = new Command('data').description('Rebuild the bundled JSON files in data/')
program.addCommand(catalogueCommand)
program.addCommand(checkDeckSamplesCommand)
program.addCommand(estimatorCommand)
program.addCommand(evidenceCommand)
program.addCommand(metaCommand)
program.addCommand(checkCollectionSamplesCommand)

await runProgram(program)
