import type { EnergyType } from '@deck/domain/cards'
import type { DeckEntry } from '@deck/domain/decks'
import type { MatchRecord } from '@deck/domain/meta'

/** A list that was entered in a tournament. */
export interface EvidenceList {
  /** The source's label. One deck can carry several labels. */
  archetype: string
  cards: DeckEntry[]
  /** Null when no player declared them. */
  energyTypes: EnergyType[] | null
}

/** One match. `a` and `b` are indices into `lists`. */
export interface EvidenceMatch {
  event: number | string
  /** ISO date of the event. */
  date: string
  round: number
  a: number
  b: number
  winner: 'a' | 'b' | 'tie'
  bestOf: number
}

/** An archetype's overall record, where single matches are unknown. */
export interface ArchetypeRecord extends MatchRecord {
  /** The index of the archetype's usual list. */
  list: number
  /** The archetype's fraction of all entries. */
  share: number
}

/** The matches between two archetypes, where single matches are unknown. `a` and `b` index their usual lists. */
export interface MatchupTotal {
  a: number
  b: number
  aWins: number
  bWins: number
}

/** The results of one format: either `matches`, or the totals in `records` and `matchups`. */
export interface FormatResults {
  lists: EvidenceList[]
  matches: EvidenceMatch[]
  records: ArchetypeRecord[]
  matchups: MatchupTotal[]
}

/** A much-played list of the current format, with the real record of its archetype. */
export interface CalibratedList {
  /** The index of the list. */
  list: number
  wins: number
  losses: number
  /** 4 × (simulated win rate − 0.5) against the other calibrated lists. */
  simulatedEdge: number
}

export interface Evidence {
  /** Changes whenever the content changes. */
  version: string
  current: FormatResults
  /** The formats before `current`, newest first. */
  earlier: FormatResults[]
  /** When omitted, the estimator plays these games before its first estimate. */
  calibration?: CalibratedList[]
}

export const NO_RESULTS: FormatResults = { lists: [], matches: [], records: [], matchups: [] }
export const NO_EVIDENCE: Evidence = { version: 'none', current: NO_RESULTS, earlier: [] }

export function getList({ lists }: FormatResults, listIndex: number): EvidenceList {
  const list = lists[listIndex]
  if (!list) throw new Error(`listIndex ${listIndex} is out of range for ${lists.length} lists`)
  return list
}
