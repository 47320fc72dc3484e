export * from './display.ts'
export * from './formats.ts'
export * from './meta.ts'
export * from './ranking.ts'
