const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
// The browser's QR decoder is served with the app, not from a CDN.
config.resolver.assetExts.push('wasm')
// These two halve the time of an export. The second skips Metro's renaming of identifiers, which esbuild repeats.
config.transformer.minifierPath = require.resolve('./esbuild-minifier.cjs')
config.transformer.optimizationSizeLimit = 0

module.exports = config
