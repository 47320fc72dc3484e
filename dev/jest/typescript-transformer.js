import { transform } from 'esbuild'

const OPTIONS = {
  loader: 'ts',
  sourcemap: true,
  sourcesContent: false,
  tsconfigRaw: { compilerOptions: { verbatimModuleSyntax: true } },
}

/** A Jest transformer that compiles TypeScript with esbuild, as `tsx` and `npm run build` do. */
export default {
  processAsync: (source, sourcefile) => transform(source, { ...OPTIONS, sourcefile }),
}
