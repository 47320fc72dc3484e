import { fileURLToPath } from 'node:url'
import { buildSync } from 'esbuild'

/**
 * Returns play-task.ts and its imports as the URL of one JavaScript module. A thread loads that in milliseconds,
 * whereas a TypeScript loader takes about a second of CPU time in every thread.
 */
export function bundleWorker(): string {
  const { outputFiles } = buildSync({
    entryPoints: [fileURLToPath(new URL('./play-task.ts', import.meta.url))],
    bundle: true,
    platform: 'node',
    format: 'esm',
    // Inlines constants.
    minifySyntax: true,
    // Replaces the data URL in stack traces.
    footer: { js: '//# sourceURL=play-task.bundle.js' },
    write: false,
  })
  const source = outputFiles.map(({ text }) => text).join('')
  return `data:text/javascript;base64,${Buffer.from(source).toString('base64')}`
}
