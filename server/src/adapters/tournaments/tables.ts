import type { Evidence } from '@deck/analysis/evidence'
import type { Tournament } from '../../features/tournaments/tournament-store.ts'

export interface TournamentTables {
  tournaments: Tournament
  tournamentFeed: { requestTimes: Date[]; pausedUntil: Date; publishedKey: string | null }
  liveEvidence: { firstResultDate: string; lastResultDate: string; evidence: Evidence }
}
