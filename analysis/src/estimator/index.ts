export * from './archetype-estimator.ts'
export * from './calibration.ts'
export * from './estimator.ts'
