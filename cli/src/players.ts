import { Command } from 'commander'
import { fitCommand } from './players/fit-command.ts'
import { strengthCommand } from './players/strength-command.ts'
import { runProgram } from './run-program.ts'

const program = new Command('players').description("Fit and measure the simulator's players")
program.addCommand(fitCommand)
program.addCommand(strengthCommand)

await runProgram(program)
