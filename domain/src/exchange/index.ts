export * from './deck-reading.ts'
export * from './read-text-list.ts'
