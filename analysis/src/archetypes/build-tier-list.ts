import { randomUUID } from 'node:crypto'
import type { Catalogue } from '@deck/domain/cards'
import {
  assignTiers,
  countDaysBetween,
  DEFAULT_PRIOR_WIN_RATE,
  getAdjustedWinRate,
  summarizeRecord,
  type Archetype,
  type Meta,
} from '@deck/domain/meta'
import { isCardSimulated } from '@deck/sim'
import { round, uniq } from 'es-toolkit'
import { getCard } from '../deck-cards.ts'
import type { FormatResults } from '../evidence/index.ts'
import { getFraction } from '../statistics.ts'
import { createArchetypeFinder } from './group-lists.ts'
import { keepCurrentGuide, matchKnownArchetypes, type KnownArchetype } from './match-known.ts'
import { isLegalList } from './played-lists.ts'
import { simulateArchetype, type SimulationContext } from './simulate-archetype.ts'
import { summarizeFormat, type ArchetypeSummary } from './summarize-format.ts'

const MIN_ARCHETYPE_COUNT = 6
const MAX_ARCHETYPE_COUNT = 30
const MIN_LISTED_MATCH_COUNT = 20
/** A format is early until its results span this many days and contain this many matches. */
const SETTLED_DAY_COUNT = 7
export const SETTLED_MATCH_COUNT = 3000
/** The fractions of a simulated edge over 50%, and of the edge in the previous format, that move an early prior. */
const SIMULATION_WEIGHT = 0.2
const PREVIOUS_FORMAT_WEIGHT = 0.5

export interface TierListRequest extends SimulationContext {
  results: FormatResults
  /** The archetypes of the format before, with their records. */
  previousArchetypes?: readonly ArchetypeSummary[]
  knownArchetypes?: readonly KnownArchetype[]
}

/** An archetype's `strategy` is empty unless it has a known one that still fits its list. */
export type TierList = Omit<Meta, 'version' | 'formatName' | 'sourceName' | 'sourceUrl'>

/** Returns the archetypes that have enough results to be listed. `summaries` are most played first. */
export function selectListedArchetypes(summaries: readonly ArchetypeSummary[]): ArchetypeSummary[] {
  return summaries
    .filter(({ wins, losses }, index) => wins + losses >= MIN_LISTED_MATCH_COUNT || index < MIN_ARCHETYPE_COUNT)
    .slice(0, MAX_ARCHETYPE_COUNT)
}

/** Fills the list with the previous format's archetypes. They show only results of the current format. */
function selectEarlyArchetypes(
  summaries: readonly ArchetypeSummary[],
  previousArchetypes: readonly ArchetypeSummary[],
  catalogue: Catalogue,
): ArchetypeSummary[] {
  const findSummary = createArchetypeFinder(summaries, catalogue)
  const noResults = { wins: 0, losses: 0, ties: 0, share: 0, trend: null }
  const carriedOver = previousArchetypes
    .filter(({ decklist }) => isLegalList({ cards: decklist }, catalogue))
    .map((previous) => findSummary(previous.decklist) ?? { ...previous, ...noResults })
  const candidates = uniq([...selectListedArchetypes(summaries), ...carriedOver])
  const hasEarlierDuplicate = (candidate: ArchetypeSummary, index: number) =>
    !summaries.includes(candidate) && createArchetypeFinder(candidates.slice(0, index), catalogue)(candidate.decklist)
  return candidates.filter((candidate, index) => !hasEarlierDuplicate(candidate, index)).slice(0, MAX_ARCHETYPE_COUNT)
}

async function estimateEarlyPrior(archetype: Archetype, field: Archetype[], request: TierListRequest): Promise<number> {
  const { catalogue, previousArchetypes = [] } = request
  let priorWinRate = DEFAULT_PRIOR_WIN_RATE

  const previous = createArchetypeFinder(previousArchetypes, catalogue)(archetype.decklist)
  if (previous) priorWinRate += PREVIOUS_FORMAT_WEIGHT * (getAdjustedWinRate(previous) - 50)

  // Games would underrate a list whose new cards have no script.
  if (archetype.decklist.every(({ cardId }) => isCardSimulated(getCard(cardId, catalogue)))) {
    const games = await simulateArchetype(archetype, field, request)
    const getResultFraction = (result: 'win' | 'loss') => getFraction(games, (game) => game.result === result)
    priorWinRate += SIMULATION_WEIGHT * 50 * (getResultFraction('win') - getResultFraction('loss'))
  }
  return round(priorWinRate, 1)
}

export async function buildTierList(request: TierListRequest): Promise<TierList> {
  const { results, catalogue, previousArchetypes = [], knownArchetypes = [] } = request
  const { archetypes: summaries, ...totals } = summarizeFormat(results, catalogue)
  const dayCount = countDaysBetween(totals.firstResultDate, totals.lastResultDate) + 1
  const isEarly = dayCount < SETTLED_DAY_COUNT || results.matches.length < SETTLED_MATCH_COUNT

  const listed = isEarly
    ? selectEarlyArchetypes(summaries, previousArchetypes, catalogue)
    : selectListedArchetypes(summaries)
  const knownBySummary = matchKnownArchetypes(listed, knownArchetypes, catalogue)
  const archetypes = listed
    .filter((summary) => knownBySummary.get(summary)?.state !== 'deleted')
    .map((summary): Archetype => {
      const known = knownBySummary.get(summary)
      return {
        ...summary,
        ...summarizeRecord(summary),
        id: known?.id ?? randomUUID(),
        tier: 'B',
        priorWinRate: DEFAULT_PRIOR_WIN_RATE,
        strategy: '',
        ...(known && keepCurrentGuide(known, summary.decklist, catalogue)),
        updatedAt: new Date(totals.lastResultDate).toISOString(),
      }
    })

  if (isEarly) {
    for (const archetype of archetypes)
      archetype.priorWinRate = await estimateEarlyPrior(archetype, archetypes, request)
  }
  return { ...totals, isEarly, archetypes: assignTiers(archetypes) }
}
