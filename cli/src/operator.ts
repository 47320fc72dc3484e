import { Command } from 'commander'
import { importExpansionCommand } from './operator/import-expansion-command.ts'
import { refreshMetaCommand } from './operator/refresh-meta-command.ts'
import { runProgram } from './run-program.ts'

const program = new Command('operator').description('Maintain the database at DATABASE_URL')
program.addCommand(importExpansionCommand)
program.addCommand(refreshMetaCommand)

await runProgram(program)
