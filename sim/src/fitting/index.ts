export type { NetworkWeights } from '../players/evaluation/network.ts'
export { createEmptyWeights, fitWeights } from './fit-weights.ts'
