import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'
import { ENERGY_TYPES } from '@deck/domain/cards'
import { z } from 'zod'
import type { FormatResults } from './evidence.ts'
import { parseJsonLines } from './json-lines.ts'

const countSchema = z.int().nonnegative()
/** Null for an archetype that appears only in matchups. */
const totalSchema = z
  .number()
  .nonnegative()
  .nullable()
  .transform((total) => total ?? 0)
const idSchema = z.union([z.int(), z.string()])

/** A list as files and `deck predict` give it. */
export const listRowSchema = z.object({
  cards: z.array(z.tuple([z.string(), countSchema]).transform(([cardId, count]) => ({ cardId, count }))),
  energy: z
    .array(z.enum(ENERGY_TYPES))
    .nullish()
    .transform((types) => (types?.length ? types : null)),
})
const labelledListSchema = listRowSchema.extend({ id: idSchema, archetype: z.string().nullish() })
const matchSchema = z.object({
  event: idSchema,
  date: z.iso.date(),
  round: z.int(),
  a: idSchema,
  b: idSchema,
  winner: z.enum(['a', 'b', 'tie']),
  bestOf: z.int().positive().nullish(),
})
const archetypeSchema = z.object({
  id: z.string(),
  share: totalSchema,
  wins: totalSchema,
  losses: totalSchema,
  ties: totalSchema,
  list: idSchema.nullable(),
  standard: z.boolean().default(true),
})
const matchupSchema = z.object({ a: z.string(), b: z.string(), aWins: countSchema, bWins: countSchema })

/** Reads `name`.jsonl.gz or `name`.jsonl. Returns undefined if neither exists. */
async function readRows<Row>(directory: string, name: string, schema: z.ZodType<Row>): Promise<Row[] | undefined> {
  const filePath = ['.jsonl.gz', '.jsonl'].map((extension) => path.join(directory, name + extension)).find(existsSync)
  if (!filePath) return undefined
  try {
    const bytes = await readFile(filePath)
    return parseJsonLines(new TextDecoder().decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes), schema)
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error })
  }
}

/** Reads a format's `lists`, with its `matches`, or else its `archetypes` and `matchups`. */
export async function readResults(directory: string): Promise<FormatResults> {
  const listRows = await readRows(directory, 'lists', labelledListSchema)
  if (!listRows) throw new Error(`${directory} has no lists.jsonl.gz`)
  const lists = listRows.map(({ archetype, cards, energy }) => ({
    archetype: archetype ?? 'other',
    cards,
    energyTypes: energy,
  }))
  const indicesById = new Map(listRows.map(({ id }, index) => [id, index]))
  const getListIndex = (id: number | string) => {
    const index = indicesById.get(id)
    if (index === undefined) throw new Error(`${directory} has results of list ${id}, which is not among its lists`)
    return index
  }

  const matchRows = await readRows(directory, 'matches', matchSchema)
  if (matchRows) {
    const matches = matchRows.map((row) => ({
      ...row,
      a: getListIndex(row.a),
      b: getListIndex(row.b),
      bestOf: row.bestOf ?? 1,
    }))
    return { lists, matches, records: [], matchups: [] }
  }

  const archetypeRows = await readRows(directory, 'archetypes', archetypeSchema)
  const matchupRows = await readRows(directory, 'matchups', matchupSchema)
  if (!archetypeRows && !matchupRows) throw new Error(`${directory} has no matches.jsonl.gz`)

  // Without archetype rows, each label has one list.
  const usualLists = new Map(archetypeRows ? [] : lists.map(({ archetype }, index) => [archetype, index]))
  const records = (archetypeRows ?? []).flatMap(({ id, list, standard, ...record }) => {
    if (list === null || !standard) return []
    usualLists.set(id, getListIndex(list))
    return [{ list: getListIndex(list), ...record }]
  })
  const matchups = (matchupRows ?? []).flatMap((row) => {
    const [a, b] = [usualLists.get(row.a), usualLists.get(row.b)]
    return a === undefined || b === undefined ? [] : [{ ...row, a, b }]
  })
  return { lists, matches: [], records, matchups }
}
