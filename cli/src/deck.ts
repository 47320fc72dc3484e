import { Command } from 'commander'
import { runProgram } from './run-program.ts'

const COMMAND_LOADERS = new Map<string | undefined, () => Promise<Command>>([
  ['read', async () => (await import('./deck/read-command.ts')).readCommand],
  ['analyse', async () => (await import('./deck/analyse-command.ts')).analyseCommand],
  ['simulate', async () => (await import('./deck/simulate-command.ts')).simulateCommand],
  ['predict', async () => (await import('./deck/predict-command.ts')).predictCommand],
  ['replay', async () => (await import('./deck/replay-command.ts')).replayCommand],
  ['coverage', async () => (await import('./deck/coverage-command.ts')).coverageCommand],
  ['collection', async () => (await import('./deck/collection-command.ts')).collectionCommand],
  ['tiers', async () => (await import('./deck/tiers-command.ts')).tiersCommand],
  ['measure-tiers', async () => (await import('./deck/measure-tiers-command.ts')).measureTiersCommand],
])

// Loading the simulator and the estimator takes longer than most commands run. Only help needs every command.
const requestedLoader = COMMAND_LOADERS.get(process.argv[2])
const loaders = requestedLoader ? [requestedLoader] : COMMAND_LOADERS.values()

const program = new Command('deck').description('Read, simulate and analyse decks on the bundled data')
for (const loadCommand of loaders) program.addCommand(await loadCommand())

await runProgram(program)
