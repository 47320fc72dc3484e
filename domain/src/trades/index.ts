export * from './proposal-states.ts'
export * from './trade-rules.ts'
