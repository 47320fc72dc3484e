import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { compileDeck, playGames } from '@deck/sim'
import { afterAll, expect, test } from '@jest/globals'
import { readDeckFile } from '../src/deck/read-deck-file.ts'
import { parsePlayers } from '../src/deck/simulate-command.ts'

const directory = mkdtempSync(join(tmpdir(), 'deck-simulate-'))
const deckPath = join(directory, 'deck.txt')
const cardLines = Array.from({ length: 10 }, (_, index) => `2 A1 ${index + 1}`)
writeFileSync(deckPath, [...cardLines, 'Energy: Grass'].join('\n'))
afterAll(() => rmSync(directory, { recursive: true }))

test('simulate prints the result of the seeded games, without those of the warm-up', () => {
  const program = fileURLToPath(new URL('../src/deck.ts', import.meta.url))
  const options = '--games 70 --players standard,random --threads 2 --seed 7 --json'.split(' ')
  const { stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', program, 'simulate', deckPath, deckPath, ...options],
    { encoding: 'utf8' },
  )

  const deck = compileDeck(readDeckFile(deckPath), bundledCatalogue)
  const expected = playGames({ decks: [deck, deck], players: ['standard', 'random'], seed: 7, gameCount: 70 })
  expect(JSON.parse(stdout)).toMatchObject({ ...expected, cpuSeconds: expect.any(Number) })
})

test('players are two names, with or without spaces', () => {
  expect(parsePlayers('deep, standard')).toEqual(['deep', 'standard'])
})

test.each(['standard', 'standard,expert', 'random,random,random'])('the players "%s" are refused', (text) => {
  expect(() => parsePlayers(text)).toThrow('Expected two of random, standard, deep')
})
