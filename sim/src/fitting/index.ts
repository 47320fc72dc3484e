export { UNIT_BLOCK_SIZE, type NetworkWeights } from '../players/evaluation/network.ts'
export { createEmptyWeights, fitWeights } from './fit-weights.ts'
