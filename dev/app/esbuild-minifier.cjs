const { transform } = require('esbuild')

/** A Metro minifier that emits no source map. */
module.exports = ({ code }) => transform(code, { minify: true, legalComments: 'none' })
