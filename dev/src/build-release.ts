import { writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { THREAD_BUILD_OPTIONS } from '@deck/analysis/pool'
import { build } from 'esbuild'

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))

/** The globals that CommonJS libraries expect. piscina starts each thread from `worker.js` in `__dirname`. */
const COMMONJS_GLOBALS = `
const require = process.getBuiltinModule('module').createRequire(import.meta.url);
const __dirname = process.getBuiltinModule('url').fileURLToPath(new URL('threads', import.meta.url));`

/** Writes programs that need only Node to `outputDirectory`. Libraries and bundled data are compiled in. */
export async function bundlePrograms(
  entryPoints: Record<string, string>,
  outputDirectory: string,
  { splitting = false } = {},
): Promise<void> {
  const piscinaDirectory = dirname(createRequire(import.meta.url).resolve('piscina'))
  await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: { ...entryPoints, 'threads/worker': join(piscinaDirectory, 'worker.js') },
    splitting,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    banner: { js: COMMONJS_GLOBALS },
    // Inlines constants, and keeps the names that stack traces show.
    minifySyntax: true,
    // Optional: for a graphile-worker configuration file in TypeScript, and for piscina's `niceIncrement`.
    external: ['typescript', '@napi-rs/nice'],
  })
  await build({
    ...THREAD_BUILD_OPTIONS,
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: { 'threads/play-task': 'analysis/src/pool/play-task.ts' },
    outdir: outputDirectory,
  })
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify({ private: true, type: 'module' }))
}

export async function buildRelease(outputDirectory: string): Promise<void> {
  const entryPoints = {
    server: 'server/src/main.ts',
    worker: 'server/src/worker-main.ts',
    operator: 'cli/src/operator.ts',
  }
  await bundlePrograms(entryPoints, outputDirectory)
}
