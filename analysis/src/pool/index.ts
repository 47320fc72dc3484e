export { THREAD_BUILD_OPTIONS } from './bundle-worker.ts'
export * from './game-pool.ts'
export * from './series.ts'
