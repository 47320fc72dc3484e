export * from './display.ts'
export * from './meta.ts'
export * from './ranking.ts'
