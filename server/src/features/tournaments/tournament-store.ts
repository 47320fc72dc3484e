import type { KnownArchetype } from '@deck/analysis/archetypes'
import type { Evidence, EvidenceList, EvidenceMatch } from '@deck/analysis/evidence'
import type { Meta } from '@deck/domain/meta'
import type { SkippedRow } from '../content/skipped-row.ts'

/** Only an operator sets `excluded`. */
export type TournamentStatus = 'pending' | 'counted' | 'house_rules' | 'no_decklists' | 'unfinished' | 'excluded'

/** Card ids are stored unresolved, so that an event counts once its expansion is imported. */
export interface EventResults {
  lists: Omit<EvidenceList, 'archetype'>[]
  matches: Omit<EvidenceMatch, 'event' | 'date'>[]
}

export interface Tournament {
  id: string
  startsAt: Date
  status: TournamentStatus
  nextAttemptAt: Date
  results: EventResults | null
}

export type CountedTournament = Pick<Tournament, 'id' | 'startsAt'> & { results: EventResults }

export interface Publication {
  /** Identifies the events and the catalogue that `meta` was built from. */
  key: string
  meta: Omit<Meta, 'version'>
  evidence: Evidence
}

export interface TournamentStore {
  /** Ignores a known id, except that a pending tournament takes a changed start time. */
  addTournaments(tournaments: Tournament[]): Promise<void>
  /** Returns the pending tournaments that started at or after `since` and are due at `now`, newest first. */
  listDueTournaments(since: Date, now: Date): Promise<Tournament[]>
  /** Changes nothing unless the tournament is pending. */
  updatePendingTournament(id: string, changes: Partial<Tournament>): Promise<void>
  listCountedIds(since: Date): Promise<string[]>
  /** Oldest first. */
  listCountedTournaments(since: Date): Promise<CountedTournament[]>
  listKnownArchetypes(): Promise<KnownArchetype[]>
  getPublishedKey(): Promise<string | null>
  /** Replaces the tier list and the evidence in one transaction. */
  publishResults(publication: Publication): Promise<SkippedRow[]>
}

export interface EvidenceSource {
  /** Resolves to the results behind the current tier list. The object is the same until `version` changes. */
  getEvidence(): Promise<Evidence>
}
