import { Command } from 'commander'
import { runProgram } from './run-program.ts'

const program = new Command('deck').description('Read, simulate and analyse decks on the bundled data')

await runProgram(program)
