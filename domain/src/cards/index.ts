export * from './card.ts'
export * from './catalogue.ts'
export * from './printing-id.ts'
