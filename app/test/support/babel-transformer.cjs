const { hash } = require('node:crypto')
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const path = require('node:path')
const babelJest = require('babel-jest')

/** Library code that is published as plain CommonJS, although jest-expo transforms its package. */
const COMPILED_PATH_PATTERN =
  /node_modules\/(expo-router\/build|[^/]+\/lib\/commonjs|react-native\/Libraries\/Renderer\/implementations|expo\/virtual\/streams)/
/** Expressions that Babel must inline or hoist even in such code. */
const BABEL_EXPRESSION_PATTERN = /process\.env\.EXPO_|jest\.mock/

const LOCKFILE_PATH = path.join(__dirname, '../../../node_modules/.package-lock.json')
/** Changes with the Babel options below and with the version of any plugin. */
const TOOLCHAIN_DIGEST = hash('sha1', Buffer.concat([readFileSync(__filename), readFileSync(LOCKFILE_PATH)]))

function createBabelTransformer(platform) {
  // Without `engine`, the preset compiles to ES5, which Metro does not do for Hermes.
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform }
  return babelJest.createTransformer({ caller, presets: ['babel-preset-expo'], babelrc: false, configFile: false })
}

function getOrCreateJsonFile(filePath, createValue) {
  if (!existsSync(filePath)) {
    // The rename keeps another worker from reading a partial file.
    const temporaryPath = `${filePath}.${process.pid}`
    mkdirSync(path.dirname(filePath), { recursive: true })
    writeFileSync(temporaryPath, JSON.stringify(createValue()))
    renameSync(temporaryPath, filePath)
  }
  return JSON.parse(readFileSync(filePath, 'utf8'))
}

/** Wraps babel-jest in a cache that the iOS and Android projects share, because Jest's own cache is per project. */
exports.createTransformer = ({ platform }) => {
  const babelTransformer = createBabelTransformer(platform)

  function getCacheKey(source, filename, { instrument }) {
    // Outside production, `platform` affects only the value that replaces `process.env.EXPO_OS`.
    const platformKey = source.includes('EXPO_OS') ? platform : 'any'
    return hash('sha1', [TOOLCHAIN_DIGEST, process.env.NODE_ENV, platformKey, instrument, filename, source].join('\n'))
  }

  function transformSource(source, filename, options) {
    if (COMPILED_PATH_PATTERN.test(filename) && !BABEL_EXPRESSION_PATTERN.test(source)) return { code: source }
    const cachePath = path.join(options.config.cacheDirectory, 'babel', getCacheKey(source, filename, options))
    return getOrCreateJsonFile(cachePath, () => babelTransformer.process(source, filename, options))
  }

  return { canInstrument: true, getCacheKey, process: transformSource }
}
