import { hash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { buildSync } from 'esbuild'

const INSTALLED_PACKAGES = readFileSync(new URL('../../node_modules/.package-lock.json', import.meta.url), 'utf8')

const getFormat = ({ supportsStaticESM }) => (supportsStaticESM ? 'esm' : 'cjs')

/** A Jest transformer that replaces the entry point of a library with one bundle of all its modules. */
export default {
  getCacheKey: (_source, entryPath, options) =>
    hash('sha1', [entryPath, getFormat(options), INSTALLED_PACKAGES].join()),

  process(_source, entryPath, options) {
    const { outputFiles } = buildSync({
      entryPoints: [entryPath],
      bundle: true,
      platform: 'node',
      format: getFormat(options),
      write: false,
    })
    return { code: outputFiles[0].text }
  },
}
