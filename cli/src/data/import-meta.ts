import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { parseJsonLines } from '@deck/analysis/evidence'
import { ENERGY_TYPES, type Catalogue } from '@deck/domain/cards'
import { countCards, describeDeckProblem, findDeckProblems } from '@deck/domain/decks'
import {
  assignTiers,
  DEFAULT_PRIOR_WIN_RATE,
  joinTitleNames,
  MAX_FLEXIBLE_CARDS,
  summarizeRecord,
  type FlexibleCard,
  type Meta,
  type MetaResults,
  type UntieredArchetype,
} from '@deck/domain/meta'
import { createArchetypeId } from '@deck/server/features/meta/archetype-id'
import { z } from 'zod'
import type { ArchetypeGuide } from './meta-guides.ts'

const MIN_RELATED_CARD_COUNT = 15

const countSchema = z.int().nonnegative()
const sourceArchetypeSchema = z.object({
  id: z.string(),
  name: z.string(),
  share: z.number().min(0).max(1),
  wins: countSchema,
  losses: countSchema,
  ties: countSchema,
  list: z.int(),
})
const sourceListSchema = z.object({
  id: z.int(),
  cards: z.array(z.tuple([z.string(), countSchema])),
  energy: z.array(z.enum(ENERGY_TYPES)),
})

interface ImportContext {
  catalogue: Catalogue
  guides: Record<string, ArchetypeGuide>
  results: MetaResults
}

async function readRows<Row>(filePath: string, rowSchema: z.ZodType<Row>): Promise<Row[]> {
  try {
    return parseJsonLines(await readFile(filePath, 'utf8'), rowSchema)
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error })
  }
}

function convertArchetype(
  source: z.infer<typeof sourceArchetypeSchema>,
  lists: z.infer<typeof sourceListSchema>[],
  { catalogue, guides, results }: ImportContext,
): UntieredArchetype {
  const { id, name, share, wins, losses, ties } = source
  const guide = guides[id]
  if (!guide) throw new Error(`Archetype ${id} has no entry in meta-guides.ts`)
  const list = lists.find((candidate) => candidate.id === source.list)
  if (!list) throw new Error(`Archetype ${id} references missing list ${source.list}`)

  const decklist = list.cards.map(([cardId, count]) => ({ cardId, count }))
  const [problem] = findDeckProblems({ cards: decklist, energyTypes: list.energy }, catalogue)
  if (problem) throw new Error(`Archetype ${id} has an illegal list: ${describeDeckProblem(problem)}`)

  const keyCardIds = guide.keyCards.map((cardName) => {
    const entry = decklist.find(({ cardId }) => catalogue.findCard(cardId)?.name === cardName)
    if (!entry) throw new Error(`Key card ${cardName} is not in the list of archetype ${id}`)
    return entry.cardId
  })

  const titleNames = guide.keyCards.slice(0, 2)
  return {
    id: createArchetypeId(id),
    name: guide.name ?? (titleNames.join(' ') === name ? joinTitleNames(titleNames) : name),
    ...summarizeRecord(source),
    priorWinRate: DEFAULT_PRIOR_WIN_RATE,
    share: Math.round(share * 10_000) / 100,
    trend: null,
    wins,
    losses,
    ties,
    decklist,
    energyTypes: list.energy,
    keyCardIds,
    flexibleCards: [],
    strategy: guide.strategy,
    updatedAt: new Date(results.lastResultDate).toISOString(),
  }
}

/** The source has one list for each archetype, so alternatives come from the lists that play its first key card. */
function listRelatedCards(archetype: UntieredArchetype, archetypes: UntieredArchetype[]): FlexibleCard[] {
  const hasCard = ({ decklist }: UntieredArchetype, id?: string) => decklist.some(({ cardId }) => cardId === id)
  const relatedCardIds = archetypes
    .filter((other) => hasCard(other, archetype.keyCardIds[0]))
    .filter(
      ({ decklist }) =>
        countCards(decklist.filter(({ cardId }) => hasCard(archetype, cardId))) >= MIN_RELATED_CARD_COUNT,
    )
    .flatMap(({ decklist }) => decklist.map(({ cardId }) => cardId))
  return [...new Set(relatedCardIds)]
    .filter((cardId) => !hasCard(archetype, cardId))
    .slice(0, MAX_FLEXIBLE_CARDS)
    .map((cardId) => ({ cardId, share: null }))
}

/** Builds a tier list from archetypes.jsonl and lists.jsonl in `directory`. */
export async function importMeta(directory: string, context: ImportContext): Promise<Omit<Meta, 'version'>> {
  const sources = await readRows(path.join(directory, 'archetypes.jsonl'), sourceArchetypeSchema)
  const lists = await readRows(path.join(directory, 'lists.jsonl'), sourceListSchema)
  const archetypes = sources.map((source) => convertArchetype(source, lists, context))
  const completed = archetypes.map((archetype) => ({
    ...archetype,
    flexibleCards: listRelatedCards(archetype, archetypes),
  }))
  return { ...context.results, archetypes: assignTiers(completed) }
}
