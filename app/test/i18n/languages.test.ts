import { expect, test } from '@jest/globals'
import { activateLanguage, findDeviceLanguage, i18n, LANGUAGES } from '../../src/i18n/index.ts'

test.each([
  [['de', 'en'], 'de'],
  [['nl', 'fr', 'en'], 'fr'],
  [['ko', null], 'en'],
])('a device that prefers %j gets %s', (languageCodes, expectedLanguage) => {
  expect(findDeviceLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expectedLanguage)
})

test('activating a language loads no other', () => {
  activateLanguage('it')
  expect(LANGUAGES.filter((language) => i18n.hasResourceBundle(language, 'common'))).toEqual(['en', 'it'])
})

test.each([
  [1, '1 partita giocata'],
  [12_000, '12.000 partite giocate'],
])('a count of %d gets the plural form and number format of the active language', (count, expectedText) => {
  activateLanguage('it')
  expect(i18n.t('analyses:run.gamesPlayed', { count })).toBe(expectedText)
})
