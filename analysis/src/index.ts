export * from './analysis-engine.ts'
export * from './budget.ts'
export * from './english-locale.ts'
export * from './simulation-engine.ts'
