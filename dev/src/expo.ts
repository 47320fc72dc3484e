import { execFile, spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { availableParallelism } from 'node:os'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import getPort from 'get-port'

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')
const DEV_APP_DIRECTORY = fileURLToPath(new URL('../app', import.meta.url))
const POLL_INTERVAL_MS = 200

/** Keeps the Expo CLI off the network. */
const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
}

export async function runExpoCommand(projectDirectory: string, args: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], { cwd: projectDirectory, env: EXPO_ENV })
}

/** Writes an optimised web build of the development app to `outputDirectory`. */
export function exportWebApp(outputDirectory: string): Promise<void> {
  // Metro's default leaves one of two cores idle.
  const workerArgs = ['--max-workers', String(availableParallelism())]
  return runExpoCommand(DEV_APP_DIRECTORY, [
    'export',
    '--platform',
    'web',
    ...workerArgs,
    '--output-dir',
    outputDirectory,
  ])
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  )
}

/** Starts Metro for the development app and resolves when it accepts requests. */
export async function startBundler(): Promise<{ url: string; stop(): void }> {
  const port = await getPort()
  const bundler = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', String(port)], {
    cwd: DEV_APP_DIRECTORY,
    env: EXPO_ENV,
    // Metro's standard output announces its own port, which serves no /api.
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const stop = () => void bundler.kill()
  process.once('exit', stop)

  const url = `http://localhost:${port}`
  while (!(await isResponding(`${url}/status`))) {
    if (bundler.exitCode !== null) throw new Error(`Expo exited with status ${bundler.exitCode}`)
    await sleep(POLL_INTERVAL_MS)
  }
  return { url, stop }
}
