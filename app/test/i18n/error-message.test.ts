import { expect, test } from '@jest/globals'
import { renderHook } from '@testing-library/react-native'
import { i18n, useErrorMessage } from '../../src/i18n/index.ts'
import { ApiError } from '../../src/services/api-error.ts'

const GENERIC_MESSAGE = 'Something went wrong. Please try again.'

function translateError(error) {
  return renderHook(useErrorMessage).result.current(error)
}

test('a refusal is translated from a feature namespace, with its details', () => {
  i18n.addResource('en', 'trades', 'refusals.example_limit', 'At most {{maxCount}}.')
  const error = new ApiError(409, { code: 'example_limit', message: 'Limit exceeded', details: { maxCount: 50 } })
  expect(translateError(error)).toBe('At most 50.')
})

test('an unknown refusal code gets the generic message', () => {
  expect(translateError(new ApiError(409, { code: 'from_newer_server', message: 'Conflict' }))).toBe(GENERIC_MESSAGE)
})

test('an error that is not an ApiError gets the generic message', () => {
  expect(translateError(new TypeError('value is undefined'))).toBe(GENERIC_MESSAGE)
})
