// Runs cli/src/deck.ts from a cached bundle. A TypeScript loader takes seconds to import it, so this file is JavaScript.
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
const SOURCE_DIRECTORIES = [
  'analysis/src',
  'cli/src',
  'contract/src',
  'data',
  'dev/src',
  'domain/src',
  'server/src',
  'sim/src',
]

function getSourceDigest() {
  const paths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true }).map((path) => join(directory, path)),
  )
  const hash = createHash('sha256')
  for (const path of ['package-lock.json', ...paths]) {
    const stats = statSync(join(ROOT_DIRECTORY, path), { throwIfNoEntry: false })
    hash.update(`${path} ${stats?.size} ${stats?.mtimeMs}\n`)
  }
  return hash.digest('hex').slice(0, 16)
}

const bundleDirectory = join(ROOT_DIRECTORY, '.cache/deck', getSourceDigest())
if (!existsSync(bundleDirectory)) {
  const { tsImport } = await import('tsx/esm/api')
  const { buildDeckBundle } = await tsImport('./build-deck-bundle.ts', import.meta.url)
  await buildDeckBundle(bundleDirectory)
}
await import(pathToFileURL(join(bundleDirectory, 'deck.js')).href)
