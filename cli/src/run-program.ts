import type { Command } from 'commander'

/** Runs `program` and reports a failure as one line on standard error with exit status 1. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync()
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error)
    console.error(`error: ${message.replace(/\s*\n\s*/g, ' ')}`)
    process.exitCode = 1
  }
}
