export * from './effect-matcher.ts'
export * from './registry.ts'
export * from './text-template.ts'
