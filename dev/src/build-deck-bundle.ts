import { existsSync, statSync } from 'node:fs'
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { bundlePrograms } from './build-release.ts'

/** Younger bundles are kept, because a running command may still load chunks from one. */
const MAX_BUNDLE_AGE_MS = 24 * 60 * 60 * 1000

const removeDirectory = (directory: string) => rm(directory, { recursive: true, force: true })

async function removeOldBundles(cacheDirectory: string): Promise<void> {
  for (const name of await readdir(cacheDirectory)) {
    const stats = statSync(join(cacheDirectory, name), { throwIfNoEntry: false })
    if (stats && Date.now() - stats.mtimeMs > MAX_BUNDLE_AGE_MS) await removeDirectory(join(cacheDirectory, name))
  }
}

/** `bundleDirectory` appears atomically, so commands that start together may all call this. */
export async function buildDeckBundle(bundleDirectory: string): Promise<void> {
  await mkdir(dirname(bundleDirectory), { recursive: true })
  await removeOldBundles(dirname(bundleDirectory))
  const temporaryDirectory = await mkdtemp(`${bundleDirectory}-`)
  try {
    await bundlePrograms({ deck: 'cli/src/deck.ts' }, temporaryDirectory, { splitting: true })
    await rename(temporaryDirectory, bundleDirectory)
  } catch (error) {
    await removeDirectory(temporaryDirectory)
    if (!existsSync(bundleDirectory)) throw error
  }
}
