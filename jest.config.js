import { availableParallelism } from 'node:os'

/**
 * Jest loads every module again for each suite, and these libraries have over 1,000. Each is imported through a single
 * entry point, because a second one would get its own copy of the library's classes.
 */
const BUNDLED_LIBRARIES = [
  '@fastify/swagger',
  'es-toolkit',
  'fastify',
  'jose',
  'ky',
  'kysely',
  'obscenity',
  'rate-limiter-flexible',
]
const BUNDLED_LIBRARY_PATTERN = `(${BUNDLED_LIBRARIES.join('|')})/`

const createProject = (name, overrides = {}) => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: [`<rootDir>/${name}/test/**/*.test.ts`],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': '<rootDir>/dev/jest/typescript-transformer.js',
    [`/node_modules/${BUNDLED_LIBRARY_PATTERN}`]: '<rootDir>/dev/jest/library-bundler.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${BUNDLED_LIBRARY_PATTERN})`],
  testEnvironment: '<rootDir>/dev/jest/environment.js',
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
