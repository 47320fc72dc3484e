import { fork } from 'node:child_process'
import { once } from 'node:events'

/** Starts the app, server and worker in a child process, and returns the function that stops them. */
export default async function startStack() {
  const stack = fork(new URL('stack.ts', import.meta.url), { execArgv: ['--import', 'tsx'] })
  const exited = once(stack, 'exit')
  const [message] = await Promise.race([once(stack, 'message'), exited])
  if (stack.exitCode !== null) throw new Error(`The test stack exited with status ${stack.exitCode}`)

  process.env.E2E_APP_URL = message.appUrl
  process.env.E2E_DATABASE_URL = message.databaseUrl
  return async () => {
    stack.kill()
    await exited
  }
}
