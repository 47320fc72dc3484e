import type { AnalysisProgress } from '@deck/analysis'
import type { AnalysisHeadline, AnalysisStatus } from '@deck/contract/analyses'
import type { AnalysisReport, Plan } from '@deck/domain/analyses'
import type { DeckList } from '@deck/domain/decks'
import type { Generated, GeneratedAlways } from 'kysely'

export interface AnalysisTables {
  usageDays: { userId: string; date: string; count: number }
  analyses: {
    rowId: Generated<string>
    userId: string
    id: string
    deckId: string
    deckName: string
    deck: DeckList
    allowedCopies: Record<string, number> | null
    isOwnedOnly: GeneratedAlways<boolean>
    tierAtRun: Plan
    usageDate: string
    status: Generated<AnalysisStatus>
    attemptCount: Generated<number>
    heartbeatAt: Date
    progress: AnalysisProgress | null
    headline: AnalysisHeadline | null
    report: AnalysisReport | null
    createdAt: Date
  }
  cachedReports: { key: string; report: AnalysisReport; createdAt: Date }
}
