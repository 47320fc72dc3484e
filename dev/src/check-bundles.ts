// Exports the production iOS and Android bundles, and fails if either contains a file from dev/, e2e/ or a test/.
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { runExpoCommand } from './expo.ts'

const APP_DIRECTORY = fileURLToPath(new URL('../../app', import.meta.url))
const PLATFORMS = ['ios', 'android']
/** Metro lists sources relative to the root of the workspaces. */
const ENTRY_POINT = '/app/src/main.tsx'
const STAND_IN_DIRECTORY = /\/(dev|e2e|test)\//

async function readSources(outputDirectory: string, platform: string): Promise<string[]> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform)
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'))
  const mapTexts = await Promise.all(mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')))
  return mapTexts.flatMap((text) => JSON.parse(text).sources)
}

function checkSources(platform: string, sources: string[]): void {
  // Without this, a change in Metro's path format would make the check below pass for any bundle.
  if (!sources.includes(ENTRY_POINT)) throw new Error(`The ${platform} source map does not list ${ENTRY_POINT}`)
  const standIns = sources.filter((source) => !source.includes('/node_modules/') && STAND_IN_DIRECTORY.test(source))
  if (standIns.length > 0) throw new Error(`The ${platform} bundle contains ${standIns.join(', ')}`)
  console.log(`${platform}: ${sources.length} files, none from dev/, e2e/ or test/`)
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'deck-bundles-'))
try {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform])
  await runExpoCommand(APP_DIRECTORY, [
    'export',
    ...platformArgs,
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ])
  for (const platform of PLATFORMS) checkSources(platform, await readSources(outputDirectory, platform))
} finally {
  await rm(outputDirectory, { recursive: true, force: true })
}
