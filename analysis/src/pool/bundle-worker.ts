import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'
import type * as esbuild from 'esbuild'

/** The options with which play-task.ts is bundled, here and in a release. */
export const THREAD_BUILD_OPTIONS = {
  bundle: true,
  platform: 'node',
  // esbuild emits top-level constants as `var`, which V8 folds in a function's scope but not in a module's.
  format: 'iife',
  globalName: 'bundle',
  // Inlines constants.
  minifySyntax: true,
  // A class field that is first defined as `undefined` makes V8 check its type on every read.
  tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  // This format loads Node's own modules with `require`.
  banner: { js: 'const require = process.getBuiltinModule;' },
  // `sourceURL` replaces the data URL in stack traces.
  footer: { js: 'export default bundle.default\n//# sourceURL=play-task.bundle.js' },
} satisfies esbuild.BuildOptions

/**
 * Returns play-task.ts and its imports as the URL of one JavaScript module. A thread loads that in milliseconds,
 * whereas a TypeScript loader takes about a second of CPU time in every thread.
 */
function bundleWorker(): string {
  // Loaded on demand, because a production build does not include esbuild.
  const { buildSync } = createRequire(import.meta.url)('esbuild') as typeof esbuild
  const { outputFiles } = buildSync({
    ...THREAD_BUILD_OPTIONS,
    entryPoints: [fileURLToPath(new URL('./play-task.ts', import.meta.url))],
    write: false,
  })
  const source = outputFiles.map(({ text }) => text).join('')
  return `data:text/javascript;base64,${Buffer.from(source).toString('base64')}`
}

/** Returns the piscina options that load play-task.ts, which `npm run build` compiles ahead of time. */
export function getThreadEntry() {
  const isRunningFromSource = fileURLToPath(import.meta.url).endsWith('.ts')
  return isRunningFromSource
    ? { filename: new URL('./worker.mjs', import.meta.url).href, workerData: { moduleUrl: bundleWorker() } }
    : { filename: new URL('./threads/play-task.js', import.meta.url).href }
}
