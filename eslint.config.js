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

/** For each directory of a workspace's source, the sibling directories that it must not import. */
const FORBIDDEN_LAYERS = {
  sim: {
    language: ['cards', 'engine', 'fitting', 'players', 'wording'],
    wording: ['cards', 'engine', 'fitting', 'players'],
    cards: ['engine', 'fitting', 'players'],
    engine: ['cards', 'fitting', 'players', 'wording'],
    players: ['cards', 'fitting', 'wording'],
  },
  server: {
    http: ['adapters', 'features', 'jobs'],
    features: ['adapters'],
  },
  app: {
    i18n: ['adapters', 'app', 'features', 'ui'],
    ui: ['adapters', 'app', 'features', 'services'],
    services: ['adapters', 'app', 'features', 'ui'],
    features: ['adapters', 'app'],
    app: ['adapters'],
  },
}

/** The Node modules that a workspace may import, where it runs on a phone or must do no I/O. */
const ALLOWED_NODE_MODULES = { app: [], contract: [], domain: [], sim: ['crypto', 'util'] }

function restrictImports(workspace, directory = '.') {
  const forbiddenWorkspaces = WORKSPACES.filter((name) => !ALLOWED_IMPORTS[workspace].includes(name))
  const nodeModules = ALLOWED_NODE_MODULES[workspace]
  const patterns = [
    { regex: `^@deck/(${forbiddenWorkspaces.join('|')})(/|$)`, message: 'See the layout in docs/architecture.md.' },
    { regex: `^\\..*/(${WORKSPACES.join('|')})/src/`, message: 'Import another workspace by its package name.' },
    { regex: '^\\..*/(bench|dev|e2e|test)/', message: 'Source must not import stand-ins.' },
    ...(FORBIDDEN_LAYERS[workspace]?.[directory] ?? []).map((layer) => ({
      regex: `^\\..*/${layer}/`,
      message: `${directory} must not import ${layer}.`,
    })),
  ]
  if (nodeModules) {
    patterns.push({
      regex: `^node:(?!(${nodeModules.join('|')})$)`,
      message: `${workspace} must not use this Node module.`,
    })
  }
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
  {
    files: ['{analysis,domain,sim}/src/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Results must depend only on the seed.' },
      ],
    },
  },
  Object.keys(ALLOWED_IMPORTS).map((workspace) => restrictImports(workspace)),
  Object.entries(FORBIDDEN_LAYERS).map(([workspace, layers]) =>
    Object.keys(layers).map((directory) => restrictImports(workspace, directory)),
  ),
)
