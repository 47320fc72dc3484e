import { Command } from 'commander'
import { importExpansionCommand } from './operator/import-expansion-command.ts'
import { moderationCommands } from './operator/moderation-commands.ts'
import { refreshMetaCommand } from './operator/refresh-meta-command.ts'
import { reviewLinkCommands } from './operator/review-link-commands.ts'
import { runProgram } from './run-program.ts'

const program = new Command('operator').description('Maintain the database at DATABASE_URL')
program.addCommand(importExpansionCommand)
program.addCommand(refreshMetaCommand)
for (const command of [...moderationCommands, ...reviewLinkCommands]) program.addCommand(command)

await runProgram(program)
