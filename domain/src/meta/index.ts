export * from './meta.ts'
export * from './ranking.ts'
