import { expect, test } from '@jest/globals'
import { createLogger } from '../src/logger.ts'

function logError(error) {
  const lines = []
  createLogger('error', { write: (line) => lines.push(line) }).error({ err: error }, 'Request failed')
  return lines.join()
}

test('a logged database error omits the values of its row', () => {
  const error = Object.assign(new Error('duplicate key'), { code: '23505', detail: 'Key (email)=(ana@example.com)' })
  expect(JSON.parse(logError(error)).err).toEqual({
    type: 'Error',
    code: '23505',
    message: 'duplicate key',
    stack: error.stack,
  })
})

test("a logged error keeps only the origin of its cause's URL", () => {
  const cause = new Error('request to https://store.example.com/tokens/purchase-token failed')
  const line = logError(new Error('The store could not be reached', { cause }))
  expect(line).toContain('request to https://store.example.com failed')
  expect(line).not.toContain('purchase-token')
})
