import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, test } from '@jest/globals'
import { createPrinting } from '../../server/test/content/expansion-fixtures.ts'
import { readSetFiles } from '../src/read-expansion-files.ts'

const printing = createPrinting(1, { name: 'Flabébé' })

async function readSetFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'set-file-'))
  try {
    await writeFile(path.join(directory, 'Z1.json'), content)
    return await readSetFiles([path.join(directory, 'Z1.json')])
  } finally {
    await rm(directory, { recursive: true })
  }
}

test('reads a file with a byte order mark', async () => {
  expect(await readSetFile(`\ufeff${JSON.stringify([printing])}`)).toEqual([printing])
})

test.each([
  ['Z1-001 rarity', JSON.stringify([{ ...printing, rarity: 'rare' }])],
  ['Unrecognized key: "abilty"', JSON.stringify([{ ...printing, abilty: null }])],
  ['Z1-001 id', JSON.stringify([{ ...printing, number: 2 }])],
  ['Expected a JSON array', JSON.stringify(printing)],
  ['not valid for encoding utf-8', Buffer.from(JSON.stringify([printing]), 'latin1')],
])('refuses a file with the message "%s"', async (expected, content) => {
  await expect(readSetFile(content)).rejects.toThrow(expected)
})
