import { Command } from 'commander'
import { runProgram } from './run-program.ts'

const program = new Command('operator').description('Maintain the database at DATABASE_URL')

await runProgram(program)
