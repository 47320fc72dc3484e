import { createHash } from 'node:crypto'
import { findDeckProblems, type DeckList } from '@deck/domain/decks'
import { getArchetypeDeck, type Archetype } from '@deck/domain/meta'
import type { Outcome } from '@deck/sim'
import { sumBy, zipWith } from 'es-toolkit'
import type { AnalysisData } from './analysis-engine.ts'
import type { Series, SeriesResult } from './pool/index.ts'
import type { GameRecord } from './records/game-record.ts'

/** In percent. Gives some weight to an archetype that an operator added without results. */
const MIN_SHARE = 0.1

export interface Opponent {
  archetype: Archetype
  /** The archetype's fraction of the field. */
  weight: number
}

/** The games of one deck against one opponent. */
export interface OpponentGames extends Opponent {
  outcomes: Outcome[]
  records: GameRecord[]
}

/** The games of one deck against each opponent of a field, in field order. */
export interface FieldGames {
  deck: DeckList
  opponents: OpponentGames[]
}

/** `GamePool.playSeries`, bound to a catalogue, an abort signal and a progress listener. */
export type SeriesPlayer = (series: Series[]) => Promise<SeriesResult[]>

export interface FieldSchedule {
  field: readonly Opponent[]
  seed: number
  /** Divided among the opponents by weight. */
  gameCount: number
  /** The `gameCount` of an earlier schedule with the same seed. Its games are not played again. */
  skippedGameCount?: number
  minGamesPerOpponent?: number
  isRecorded?: boolean
}

/** Returns the tier archetypes whose lists are legal in the catalogue, in rank order. */
export function createField({ catalogue, meta }: AnalysisData): Opponent[] {
  const archetypes = meta.archetypes.filter(
    (archetype) => findDeckProblems(getArchetypeDeck(archetype), catalogue).length === 0,
  )
  if (archetypes.length === 0) throw new Error(`Meta version ${meta.version} has no archetype with a legal decklist`)
  const getShare = (archetype: Archetype) => Math.max(archetype.share, MIN_SHARE)
  const totalShare = sumBy(archetypes, getShare)
  return archetypes.map((archetype) => ({ archetype, weight: getShare(archetype) / totalShare }))
}

/** Returns a 32-bit seed that is independent of `seed` and of the seeds derived with other labels. */
export function deriveSeed(seed: number, label: string | number): number {
  return createHash('sha256').update(`${seed}/${label}`).digest().readUInt32LE()
}

/** Returns an even number, so that each deck goes first equally often. */
export function allocateGames(weight: number, gameCount: number): number {
  return 2 * Math.ceil((weight * gameCount) / 2)
}

export async function playField(play: SeriesPlayer, deck: DeckList, schedule: FieldSchedule): Promise<FieldGames> {
  const { field, seed, gameCount, skippedGameCount = 0, minGamesPerOpponent = 0, isRecorded } = schedule
  const results = await play(
    field.map(({ archetype, weight }, opponentIndex) => {
      const firstGameIndex = allocateGames(weight, skippedGameCount)
      return {
        decks: [deck, getArchetypeDeck(archetype)],
        seed: deriveSeed(seed, opponentIndex),
        firstGameIndex,
        gameCount: Math.max(allocateGames(weight, gameCount), minGamesPerOpponent) - firstGameIndex,
        isRecorded,
      }
    }),
  )
  return {
    deck,
    opponents: zipWith(field, results, (opponent, { outcomes, records }) => ({ ...opponent, outcomes, records })),
  }
}

/** Returns the part of `games` that a schedule with these counts and the same seed would play. */
export function takeGames({ deck, opponents }: FieldGames, gameCount: number, skippedGameCount = 0): FieldGames {
  return {
    deck,
    opponents: opponents.map(({ outcomes, records, ...opponent }) => {
      const [start, end] = [allocateGames(opponent.weight, skippedGameCount), allocateGames(opponent.weight, gameCount)]
      return { ...opponent, outcomes: outcomes.slice(start, end), records: records.slice(start, end) }
    }),
  }
}

export function concatenateGames(earlier: FieldGames, later: FieldGames): FieldGames {
  return {
    deck: earlier.deck,
    opponents: zipWith(earlier.opponents, later.opponents, (first, second) => ({
      ...first,
      outcomes: [...first.outcomes, ...second.outcomes],
      records: [...first.records, ...second.records],
    })),
  }
}
