export * from './collection.ts'
export * from './read-collection-csv.ts'
export * from './write-collection-csv.ts'
