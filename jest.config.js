import { availableParallelism } from 'node:os'

const createProject = (name, overrides = {}) => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: [`<rootDir>/${name}/test/**/*.test.ts`],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: [['@babel/preset-typescript', { allowDeclareFields: true }]] }] },
  ...overrides,
})

export default {
  testTimeout: 120_000,
  // Each server suite opens up to 20 of PostgreSQL's default 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  // Node never frees the ES modules of a finished suite.
  workerIdleMemoryLimit: '800MB',
  projects: [
    ...['domain', 'sim', 'analysis', 'cli'].map((name) => createProject(name)),
    createProject('server', {
      globalSetup: '<rootDir>/server/test/support/global-setup.mjs',
      globalTeardown: '<rootDir>/server/test/support/global-teardown.mjs',
    }),
  ],
}
