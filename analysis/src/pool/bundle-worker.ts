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
    // esbuild emits top-level constants as `var`, which V8 folds in a function's scope but not in a module's.
    format: 'iife',
    globalName: 'bundle',
    // Inlines constants.
    minifySyntax: true,
    // This format loads Node's own modules with `require`.
    banner: {
      js: `import { createRequire } from 'node:module'\nconst require = createRequire(${JSON.stringify(import.meta.url)});`,
    },
    // `sourceURL` replaces the data URL in stack traces.
    footer: { js: 'export default bundle.default\n//# sourceURL=play-task.bundle.js' },
    write: false,
  })
  const source = outputFiles.map(({ text }) => text).join('')
  return `data:text/javascript;base64,${Buffer.from(source).toString('base64')}`
}
