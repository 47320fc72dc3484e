export * from './deck-list.ts'
export * from './deck-rules.ts'
