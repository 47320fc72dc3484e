export * from './analysis-engine.ts'
export * from './english-locale.ts'
