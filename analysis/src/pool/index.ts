export * from './game-pool.ts'
export * from './series.ts'
