import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { gzipSync } from 'node:zlib'
import { afterEach, beforeEach, expect, test } from '@jest/globals'
import { readResults } from '../src/evidence/index.ts'

const LIST_ROWS = [
  { id: 7, archetype: 'first', cards: [['A1-001', 2]], energy: ['grass'], entries: 99 },
  { id: 3, archetype: 'second', cards: [['A1-033', 2]], energy: null },
]
const MATCH_ROW = { event: 0, date: '2026-01-29', round: 1, a: 3, b: 7, winner: 'a', bestOf: 3 }

let directory
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'results-'))
  await writeRows('lists', LIST_ROWS)
})
afterEach(() => rm(directory, { recursive: true }))

function writeRows(name, rows) {
  return writeFile(
    path.join(directory, `${name}.jsonl.gz`),
    gzipSync(rows.map((row) => JSON.stringify(row)).join('\n')),
  )
}

test('list ids become indices', async () => {
  await writeRows('matches', [MATCH_ROW])
  expect((await readResults(directory)).matches).toEqual([{ ...MATCH_ROW, a: 1, b: 0 }])
})

test('entry counts are dropped, because they span the whole format', async () => {
  await writeRows('matches', [MATCH_ROW])
  const { lists } = await readResults(directory)
  expect(lists[0]).toEqual({ archetype: 'first', cards: [{ cardId: 'A1-001', count: 2 }], energyTypes: ['grass'] })
})

test('an uncompressed file may have a byte order mark and Windows line endings', async () => {
  await writeFile(path.join(directory, 'matches.jsonl'), `\uFEFF${JSON.stringify(MATCH_ROW)}\r\n\r\n`)
  expect((await readResults(directory)).matches).toHaveLength(1)
})

test('totals omit archetypes that were played only under house rules', async () => {
  const record = { share: 0.5, wins: 6, losses: 4, ties: 0 }
  await writeRows('archetypes', [
    { id: 'first', list: 7, ...record },
    { id: 'second', list: 3, standard: false, ...record },
  ])
  await writeRows('matchups', [{ a: 'first', b: 'second', aWins: 6, bWins: 4 }])
  expect(await readResults(directory)).toMatchObject({ records: [{ list: 0, ...record }], matchups: [] })
})

test('a malformed row is reported with its file and line', async () => {
  await writeRows('matches', [MATCH_ROW, { ...MATCH_ROW, winner: 'nobody' }])
  await expect(readResults(directory)).rejects.toThrow(/matches\.jsonl\.gz: Line 2: .*winner/s)
})

test('a match of an unknown list is refused', async () => {
  await writeRows('matches', [{ ...MATCH_ROW, a: 5 }])
  await expect(readResults(directory)).rejects.toThrow('has results of list 5, which is not among its lists')
})

test('a directory without results is refused', async () => {
  await expect(readResults(directory)).rejects.toThrow('has no matches.jsonl.gz')
})
