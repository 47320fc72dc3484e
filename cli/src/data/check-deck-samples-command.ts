import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { normalizeEntries } from '@deck/domain/decks'
import { encodeGameCode, readDeck } from '@deck/domain/exchange'
import { bundledCatalogue as catalogue } from '@deck/server/bundled/catalogue'
import { Command } from 'commander'
import { z } from 'zod'
import { presentReading } from '../deck/present-reading.ts'
import { parseDeckFile } from '../deck/read-deck-file.ts'

const lineSchema = z.object({ text: z.string(), count: z.int() })
const listSampleSchema = z.object({
  cards: z.record(z.string(), z.int()),
  energy: z.array(z.string()).nullable(),
  ambiguous: z.array(lineSchema.extend({ candidates: z.array(z.string()) })).default([]),
  unresolved: z.array(lineSchema.extend({ reason: z.string() })).default([]),
  total: z.int(),
  problems: z.array(z.string()).default([]),
})
const listSamplesSchema = z.object({ samples: z.record(z.string(), listSampleSchema) })

const codeSchema = z.object({ name: z.string(), payload: z.string() })
const vectorSchema = codeSchema.extend({
  energy: z.array(z.string()),
  cards: z.array(z.object({ id: z.string(), count: z.int() })),
})
const constructedCodeSchema = codeSchema.extend({ expect: z.string() })
const codeSamplesSchema = z.object({ vectors: z.array(vectorSchema), constructed: z.array(constructedCodeSchema) })
type Vector = z.infer<typeof vectorSchema>

const readJson = (path: string): unknown => JSON.parse(readFileSync(path, 'utf8'))

/** Any printing of a playable card is equally right. */
function normalizeCounts(counts: [string, number][]) {
  return normalizeEntries(
    counts.map(([cardId, count]) => ({ cardId, count })),
    catalogue,
  )
}

function checkListSample(path: string, expected: z.infer<typeof listSampleSchema>): void {
  const actual = presentReading(parseDeckFile(path, catalogue), catalogue)
  assert.deepEqual(normalizeCounts(actual.cards), normalizeCounts(Object.entries(expected.cards)))
  for (const field of ['energy', 'ambiguous', 'total', 'problems'] as const) {
    assert.deepEqual(actual[field], expected[field])
  }
  assert.deepEqual(
    actual.unresolved.map(({ text, count, reason }) => [text, count, reason]),
    expected.unresolved.map(({ text, count, reason }) => [text, count, reason.split(';')[0]]),
  )
  for (const [index, { reason }] of expected.unresolved.entries()) {
    const suggestedId = /suggest (\S+)/.exec(reason)?.[1]
    if (suggestedId) assert.equal(actual.unresolved[index]?.suggestions[0], suggestedId)
  }
}

function assertDecodesTo(payload: string, expected: Vector) {
  const { reading, failure } = readDeck(payload, catalogue)
  assert.ok(reading?.energyTypes, failure)
  const expectedCards = normalizeCounts(expected.cards.map(({ id, count }) => [id, count]))
  assert.deepEqual(normalizeEntries(reading.cards, catalogue), expectedCards)
  assert.deepEqual(reading.energyTypes.toSorted(), expected.energy.toSorted())
  return { cards: reading.cards, energyTypes: reading.energyTypes }
}

function checkVector(vector: Vector): void {
  const deck = assertDecodesTo(vector.payload, vector)
  assertDecodesTo(encodeGameCode(deck, catalogue) ?? '', vector)
}

function classifyCode(payload: string): string {
  const { reading, failure } = readDeck(payload, catalogue)
  if (!reading) return failure === 'no_cards' ? 'not-a-deck-code' : 'malformed'
  const [problem] = presentReading(reading, catalogue).problems
  if (!problem) return 'legal-deck'
  return problem === 'bad-energy' || problem === 'unknown-card' ? problem : 'illegal-deck'
}

function checkConstructedCode({ payload, expect }: z.infer<typeof constructedCodeSchema>, vectors: Vector[]): void {
  const equalVector = vectors.find(({ name }) => expect === `same-as:${name}`)
  if (equalVector) assertDecodesTo(payload, equalVector)
  else assert.equal(classifyCode(payload), expect)
}

function runChecks<Sample extends { name: string }>(label: string, samples: Sample[], check: (sample: Sample) => void) {
  let passedCount = 0
  for (const sample of samples) {
    try {
      check(sample)
      passedCount++
    } catch (error) {
      console.error(`${sample.name}: ${String(error)}`)
      process.exitCode = 1
    }
  }
  console.log(`${label}: ${passedCount} of ${samples.length} read as expected`)
}

export const checkDeckSamplesCommand = new Command('check-deck-samples')
  .description('Compare the deck readers with the expected readings of sample lists and game codes')
  .argument('<directory>', 'contains decklists/expected.json and game-qr-vectors.json')
  .action((directory: string) => {
    const { samples } = listSamplesSchema.parse(readJson(join(directory, 'decklists', 'expected.json')))
    const { vectors, constructed } = codeSamplesSchema.parse(readJson(join(directory, 'game-qr-vectors.json')))
    const lists = Object.entries(samples).map(([name, expected]) => ({ name, expected }))

    runChecks('Text lists', lists, ({ name, expected }) =>
      checkListSample(join(directory, 'decklists', name), expected),
    )
    runChecks('Game codes', vectors, checkVector)
    runChecks('Constructed codes', constructed, (code) => checkConstructedCode(code, vectors))
  })
