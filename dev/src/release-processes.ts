import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, open, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import getPort from 'get-port'
import { buildRelease } from './build-release.ts'

const LOG_POLL_INTERVAL_MS = 50

export const LOOPBACK_SETTINGS = {
  SIGNING_KEY: randomUUID(),
  PUBLIC_URL: 'https://api.example.com',
  // A caller that sends mail replaces this with the address of a mail catcher.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'sign-in@example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  SUPPORT_EMAIL: 'support@example.com',
  // Tests share the cores, so an analysis may take much longer than in production.
  ANALYSIS_TIMEOUT_MS: '300000',
}

type ProcessSettings = { DATABASE_URL: string } & Record<string, string>

export interface ReleaseProcess {
  pid: number
  /** Resolves to everything written to standard output and standard error. */
  readLog(): Promise<string>
  /** Rejects when the process exits without logging `message`. */
  waitForLog(message: string): Promise<void>
  /** Resolves to the exit status, or to null when the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

export type TemporaryRelease = Awaited<ReturnType<typeof createTemporaryRelease>>

async function spawnProgram(directory: string, fileName: string, settings: ProcessSettings): Promise<ReleaseProcess> {
  const logPath = join(directory, `${randomUUID()}.log`)
  const logFile = await open(logPath, 'a')
  const child = spawn(process.execPath, [fileName], {
    cwd: directory,
    env: { ...LOOPBACK_SETTINGS, ...settings },
    stdio: ['ignore', logFile.fd, logFile.fd],
  })
  const exit = once(child, 'exit').finally(() => logFile.close())
  if (child.pid === undefined) throw new Error(`Cannot start ${fileName}`)
  const readLog = () => readFile(logPath, 'utf8')

  return {
    pid: child.pid,
    readLog,
    async waitForLog(message) {
      for (;;) {
        const hasExited = child.exitCode !== null || child.signalCode !== null
        const log = await readLog()
        if (log.includes(`"msg":"${message}"`)) return
        if (hasExited) throw new Error(`${fileName} exited before logging "${message}":\n${log}`)
        await sleep(LOG_POLL_INTERVAL_MS)
      }
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      await exit
      return child.exitCode
    },
  }
}

/** Builds the release outside the checkout, for tests and benchmarks that run its programs on loopback. */
export async function createTemporaryRelease() {
  const directory = await mkdtemp(join(tmpdir(), 'deck-release-'))
  await buildRelease(directory)
  const processes: ReleaseProcess[] = []

  async function startProgram(fileName: string, settings: ProcessSettings): Promise<ReleaseProcess> {
    const program = await spawnProgram(directory, fileName, settings)
    processes.push(program)
    await program.waitForLog('Started')
    return program
  }

  return {
    directory,
    startWorker: (settings: ProcessSettings) => startProgram('worker.js', settings),
    async startServer(settings: ProcessSettings) {
      const port = await getPort({ host: '127.0.0.1' })
      const program = await startProgram('server.js', { ...settings, PORT: String(port) })
      return { ...program, url: `http://127.0.0.1:${port}` }
    },
    async remove() {
      await Promise.all(processes.map((program) => program.stop('SIGKILL')))
      await rm(directory, { recursive: true })
    },
  }
}
