import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const WORKSPACES = ['data', 'domain', 'contract', 'sim', 'analysis', 'server', 'app', 'cli', 'dev', 'e2e']

/** For each workspace, the workspaces that its source may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  contract: ['domain'],
  sim: ['domain'],
  analysis: ['domain', 'sim'],
  server: ['analysis', 'contract', 'data', 'domain', 'sim'],
  app: ['contract', 'data', 'domain'],
  cli: ['analysis', 'contract', 'data', 'domain', 'server', 'sim'],
}

function restrictImports(workspace, { directory = '.', forbiddenLayers = [] } = {}) {
  const forbiddenWorkspaces = WORKSPACES.filter((name) => !ALLOWED_IMPORTS[workspace].includes(name))
  const patterns = [
    { regex: `^@deck/(${forbiddenWorkspaces.join('|')})(/|$)`, message: 'See the layout in docs/architecture.md.' },
    { regex: '^\\..*/(dev|test)/', message: 'Source must not import stand-ins.' },
    ...forbiddenLayers.map((layer) => ({
      regex: `^\\..*/${layer}/`,
      message: `${directory} must not import ${layer}.`,
    })),
  ]
  return {
    basePath: `${workspace}/src/${directory}`,
    files: ['**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

/** APIs that Chromium has and Hermes lacks. The `lib` of app/tsconfig.json excludes those after ES2023. */
const MISSING_IN_HERMES = [
  'MemberExpression[object.name=Intl][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[property.name=/^(toSorted|formatRange|formatToParts)$/]',
  'Property[key.name=/^(signDisplay|compactDisplay|notation)$/]',
]
const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window']

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', '**/expo-env.d.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.cjs', '**/metro.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{app,contract,domain}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'Buffer', ...BROWSER_GLOBALS],
      'no-restricted-syntax': ['error', { selector: MISSING_IN_HERMES.join(), message: 'Hermes lacks this API.' }],
    },
  },
  Object.keys(ALLOWED_IMPORTS).map((workspace) => restrictImports(workspace)),
  restrictImports('sim', { directory: 'language', forbiddenLayers: ['cards', 'engine', 'players'] }),
  restrictImports('sim', { directory: 'wording', forbiddenLayers: ['cards', 'engine', 'players'] }),
  restrictImports('sim', { directory: 'cards', forbiddenLayers: ['engine', 'players'] }),
  restrictImports('sim', { directory: 'engine', forbiddenLayers: ['cards', 'players'] }),
  restrictImports('server', { directory: 'features', forbiddenLayers: ['adapters'] }),
  restrictImports('app', { directory: 'features', forbiddenLayers: ['adapters'] }),
  restrictImports('app', { directory: 'services', forbiddenLayers: ['adapters', 'features'] }),
  restrictImports('app', { directory: 'ui', forbiddenLayers: ['adapters', 'features'] }),
)
