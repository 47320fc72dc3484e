import 'intl-pluralrules'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, expect, test } from '@jest/globals'
import { en } from '../../src/i18n/en/index.ts'
import { LANGUAGES } from '../../src/i18n/languages.ts'
import { TRANSLATION_LOADERS } from '../../src/i18n/translation-loaders.ts'

const NATIVE_DIRECTORY = path.join(__dirname, '../../src/i18n/native')
const SERVER_DIRECTORY = path.join(__dirname, '../../../server/src/i18n')
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/
/** Matches interpolations, with their formats, and the tags of `<Trans>`. */
const PLACEHOLDER = /\{\{.*?\}\}|<.*?>/g

function readJson(...segments) {
  return JSON.parse(readFileSync(path.join(...segments), 'utf8'))
}

function readServerBundle(language) {
  if (language !== 'en') return readJson(SERVER_DIRECTORY, 'translations', `${language}.json`)
  const fileNames = readdirSync(path.join(SERVER_DIRECTORY, 'en')).filter((name) => name.endsWith('.json'))
  return Object.fromEntries(fileNames.map((name) => [path.parse(name).name, readJson(SERVER_DIRECTORY, 'en', name)]))
}

const BUNDLE_READERS = {
  app: (language) => (language === 'en' ? en : TRANSLATION_LOADERS[language]()),
  native: (language) => readJson(NATIVE_DIRECTORY, `${language}.json`),
  server: readServerBundle,
}

function listEntries(bundle, prefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  )
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(PLACEHOLDER))].sort()
}

describe.each(Object.entries(BUNDLE_READERS))('the %s bundle', (_name, readBundle) => {
  const englishTexts = new Map(listEntries(readBundle('en')))

  describe.each(LANGUAGES)('in %s', (language) => {
    const entries = listEntries(readBundle(language))

    test('has exactly the English keys, in the plural forms of the language', () => {
      const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
      const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      )
      expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort())
    })

    test('has the placeholders of the English texts', () => {
      const mismatchedEntries = entries.filter(([key, text]) => {
        const englishText = englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'))
        return listPlaceholders(text).join() !== listPlaceholders(englishText).join()
      })
      expect(mismatchedEntries).toEqual([])
    })

    test('has no empty text', () => {
      expect(entries.filter(([, text]) => text === '')).toEqual([])
    })
  })
})
