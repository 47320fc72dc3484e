import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import { createCatalogue } from '../../src/cards/index.ts'
import {
  listImportChanges,
  mergeCollection,
  readCollectionCsv,
  readCollectionFile,
  writeCollectionCsv,
} from '../../src/collection/index.ts'
import { catalogue } from '../support/catalogue.ts'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 }

const readCsv = (text) => readCollectionCsv(text, catalogue)
const collectionArbitrary = fc.dictionary(
  fc.constantFrom(...catalogue.printings.map(({ id }) => id)),
  fc.integer({ min: 1, max: 9999 }),
)

function applyImport(collection, text) {
  const changes = listImportChanges(collection, readCsv(text))
  return mergeCollection(collection, Object.fromEntries(changes.map(({ printingId, copies }) => [printingId, copies])))
}

describe('reading', () => {
  test.each([
    ['a byte-order mark', '\uFEFFId,NumberOwned\nA1-1,3\nP-A-7,2'],
    ['semicolons and CRLF', 'Id;NumberOwned\r\nA1-1;3\r\nP-A-7;2\r\n'],
    ['tabs and reordered columns', 'Number Owned\tID\n3\tA1-1\n2\tP-A-7'],
    ['a title and blank rows', 'sep=;\nMy cards, 2027;\n;\nId;NumberOwned\nA1-1;3\n;\nP-A-7;2'],
    ['a repeated header', 'Id,NumberOwned\nA1-1,3\nId,NumberOwned\nP-A-7,2'],
    ['decimal zeros and padding', 'Id;NumberOwned\n A1-1 ;3,00\nP-A-7;\u00A02.0'],
    ['scientific notation', 'Id,NumberOwned\nA1-1,3.00E+00\nP-A-7,2e0'],
    ['other spellings of ids', 'Id,NumberOwned\na1 001,3\nPROMO-A-007,2'],
    ['a row listed twice', 'Id,NumberOwned\nA1-1,3\nP-A-7,2\nA1-1,3'],
  ])('a file with %s gives the clean result', (_name, text) => {
    const { counts, rejectedRows } = readCsv(text)
    expect([counts, rejectedRows]).toEqual([{ 'A1-001': 3, 'P-A-007': 2 }, []])
  })

  test('the two promo sets stay apart', () => {
    expect(readCsv('Id,NumberOwned\nP-A-1,1\nP-B-1,2').counts).toEqual({ 'P-A-001': 1, 'P-B-001': 2 })
  })

  test('rows that share an InternalId count once, under the earliest printing', () => {
    expect(readCsv('Id,InternalId,NumberOwned\nA4b-1,7,1\nA1-1,7,1').counts).toEqual({ 'A1-001': 1 })
  })

  test('different cards stay apart when a spreadsheet has rounded their InternalIds', () => {
    const text = 'Id,InternalId,NumberOwned\nP-A-5,1.26E+07,1\nP-A-7,1.26E+07,2'
    expect(readCsv(text).counts).toEqual({ 'P-A-005': 1, 'P-A-007': 2 })
  })

  test.each([
    ['A1-2,-1', 'invalid_count'],
    ['A1-2,1.5', 'invalid_count'],
    ['A1-2,1.000', 'invalid_count'],
    ['A1-2,10000', 'invalid_count'],
    ['A1-2,1,5', 'extra_cells'],
    ['A1-2,', 'empty_count'],
    ['Z9-1,1', 'unknown_card'],
  ])('the row %p is rejected as %s', (row, problem) => {
    expect(readCsv(`Id,NumberOwned\n\n${row}`).rejectedRows).toMatchObject([{ line: 3, problem }])
  })

  test('both of two rows that disagree are rejected', () => {
    expect(readCsv('Id,InternalId,NumberOwned\nA1-1,7,5\nA4b-1,7,3').rejectedRows).toEqual([
      { line: 2, problem: 'conflicting_count', value: '3' },
      { line: 3, problem: 'conflicting_count', value: '2' },
    ])
  })

  test('line numbers count the line breaks in quoted cells', () => {
    expect(readCsv('Id,Note,NumberOwned\nA1-1,"a\nb",1\nZ9-1,,1').rejectedRows).toMatchObject([{ line: 4 }])
  })

  test.each([
    ['PK\u0003\u0004\0', 'workbook'],
    ['I\0d\0', 'not_text'],
    ['', 'no_id_column'],
    ['Id,CardName\nA1-1,Bulbasaur', 'no_count_column'],
    ['Id,NumberOwned,Note\nA1-1,1,"open\nA1-2,2,', 'unclosed_quote'],
  ])('the file %j is refused as %s', (text, problem) => {
    expect(() => readCsv(text)).toThrow(problem)
  })

  test('a file over 5 MB is refused without being read', async () => {
    const file = { sizeBytes: 5 * 1024 * 1024 + 1, readText: () => Promise.reject(new Error('readText was called')) }
    await expect(readCollectionFile(file, catalogue)).rejects.toThrow('too_large')
  })
})

describe('importing', () => {
  test('a count of 0 removes the owned copies and keeps unlisted printings', () => {
    expect(applyImport({ 'A1-001': 5, 'A1-002': 1 }, 'Id,NumberOwned\nA1-1,0')).toEqual({ 'A1-002': 1 })
  })

  test('copies marked under a reprint are not counted twice', () => {
    expect(applyImport({ 'A4b-001': 3 }, 'Id,InternalId,NumberOwned\nA1-1,7,3\nA4b-1,7,3')).toEqual({ 'A1-001': 3 })
  })

  test('a file without quantities never lowers a count', () => {
    expect(applyImport({ 'A1-001': 5 }, 'card_id,owned_at\nA1-001,\nA1-002,')).toEqual({ 'A1-001': 5, 'A1-002': 1 })
  })

  test('a second import changes nothing', () => {
    const property = fc.property(collectionArbitrary, collectionArbitrary, (collection, imported) => {
      const text = writeCollectionCsv(imported, catalogue)
      expect(listImportChanges(applyImport(collection, text), readCsv(text))).toEqual([])
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('exporting', () => {
  test('an export reads back as the same collection', () => {
    const property = fc.property(collectionArbitrary, (collection) => {
      expect(readCsv(writeCollectionCsv(collection, catalogue)).counts).toEqual(collection)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  test('a card name cannot run as a spreadsheet formula', () => {
    const cards = [{ ...catalogue.findCard('A1-001'), name: '=1+1' }]
    expect(writeCollectionCsv({ 'A1-001': 1 }, createCatalogue({ ...catalogue, cards }))).toContain(`"'=1+1"`)
  })
})
