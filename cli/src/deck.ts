import { Command } from 'commander'
import { analyseCommand } from './deck/analyse-command.ts'
import { collectionCommand } from './deck/collection-command.ts'
import { coverageCommand } from './deck/coverage-command.ts'
import { predictCommand } from './deck/predict-command.ts'
import { replayCommand } from './deck/replay-command.ts'
import { readCommand } from './deck/read-command.ts'
import { simulateCommand } from './deck/simulate-command.ts'
import { measureTiersCommand } from './deck/measure-tiers-command.ts'
import { tiersCommand } from './deck/tiers-command.ts'
import { runProgram } from './run-program.ts'

const program = new Command('deck').description('Read, simulate and analyse decks on the bundled data')
program.addCommand(readCommand)
program.addCommand(analyseCommand)
program.addCommand(simulateCommand)
program.addCommand(predictCommand)
program.addCommand(replayCommand)
program.addCommand(coverageCommand)
program.addCommand(collectionCommand)
program.addCommand(tiersCommand)
program.addCommand(measureTiersCommand)

await runProgram(program)
