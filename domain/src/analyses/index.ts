export * from './grade.ts'
export * from './quota.ts'
