export { describeEffect } from './describe-effect.ts'
