const BABEL_PATTERN = '\\.[jt]sx?$'

/** Packages published only as ES modules, in addition to those that jest-expo transforms. */
const ESM_PACKAGES = ['ky/', 'lucide-react-native', 'intl-pluralrules']

/** Android repeats only the tests whose subject differs between the platforms. */
const TEST_FILES = {
  ios: ['**/test/**/*.test.{ts,tsx}', '!**/*.android.test.*'],
  android: ['**/test/**/{routes,store-billing,expo-push,*.android}.test.{ts,tsx}'],
}

function createProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`)
  const babelTransform = ['<rootDir>/test/support/babel-transformer.cjs', { platform }]
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    setupFiles: ['<rootDir>/test/support/hermes-globals.ts', '<rootDir>/test/support/mock-native-modules.ts'],
    // Otherwise every read of these globals calls into C++.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
    testMatch: TEST_FILES[platform],
    transform: { [BABEL_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`), ...otherPatterns],
  }
}

module.exports = { testTimeout: 120_000, maxWorkers: 2, projects: ['ios', 'android'].map(createProject) }
