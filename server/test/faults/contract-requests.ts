import { randomUUID } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { isPlainObject, mapValues } from 'es-toolkit'
import { legalDeck } from '../analyses/fixed-report.ts'

const contractFiles = readdirSync(new URL('../../../contract/src', import.meta.url))
const contractModules = []
for (const fileName of contractFiles) contractModules.push(await import(`../../../contract/src/${fileName}`))

/** Every endpoint that the contract exports, with a `route` for test titles. */
export const ENDPOINTS = contractModules
  .flatMap((module) => Object.values(module))
  .filter((value) => value.method && value.path)
  .map((endpoint) => ({ ...endpoint, route: `${endpoint.method} ${endpoint.path}` }))

/** A valid value for each field that is neither an id nor an enumeration. */
const EXAMPLE_VALUES = {
  ...legalDeck,
  acceptsTerms: true,
  afterRevision: 0,
  allowedCopies: { 'A1-001': 1 },
  baseRevision: 1,
  cardId: 'A1-003',
  cardIds: 'A1-003',
  code: '123456',
  copies: { 'A1-001': 1 },
  deck: legalDeck,
  email: 'someone@example.com',
  friendId: '1111222233334444',
  knownRevision: 0,
  languages: ['en'],
  locale: 'en',
  quantity: 1,
  token: 'ExpoPushToken[example]',
  wants: [{ cardId: 'A1-003', quantity: 1 }],
}

const MALFORMED_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e300,
  '',
  'a\u0000b',
  '\ud800',
  '\'"\\%',
  'constructor',
  'x'.repeat(5000),
  randomUUID(),
  [],
  [null],
  {},
]

/** Returns the `params`, `query` and `body` of a request that passes validation, with `id` in every id field. */
export function createValidRequest(endpoint, id) {
  function findValidValue(schema, name) {
    const candidates = [EXAMPLE_VALUES[name], ...(schema.options ?? []), 'example', id]
    const index = candidates.findIndex((candidate) => schema.safeParse(candidate).success)
    if (index < 0) throw new Error(`EXAMPLE_VALUES has no valid ${name} for ${endpoint.route}`)
    return candidates[index]
  }
  const { params, query, body } = endpoint
  return mapValues({ params, query, body }, (schema) => schema && mapValues(schema.shape, findValidValue))
}

/** Returns copies of `value` in which the value itself, or one value nested in it, is malformed. */
function listMutations(value) {
  if (Array.isArray(value)) {
    return [...MALFORMED_VALUES, ...listMutations(value[0]).map((item) => value.with(0, item))]
  }
  const entries = isPlainObject(value) ? Object.entries(value) : []
  return [
    ...MALFORMED_VALUES,
    ...entries.flatMap(([key, field]) => listMutations(field).map((mutation) => ({ ...value, [key]: mutation }))),
  ]
}

export function listMalformedRequests(validRequest) {
  const parts = Object.entries(validRequest).filter(([, value]) => value)
  return parts.flatMap(([part, value]) =>
    listMutations(value).map((mutation) => ({ ...validRequest, [part]: mutation })),
  )
}

export function formatUrl({ path }, { params, query }) {
  const encodeParameter = (_, name) => encodeURIComponent(String(params?.[name]).toWellFormed())
  const queryEntries = isPlainObject(query) ? Object.entries(query).filter(([, value]) => value !== undefined) : []
  return `${path.replace(/:(\w+)/g, encodeParameter)}?${new URLSearchParams(queryEntries)}`
}
