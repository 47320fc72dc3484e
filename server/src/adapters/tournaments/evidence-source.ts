import type { Evidence } from '@deck/analysis/evidence'
import { bundledEvidence } from '../../bundled/evidence.ts'
import { bundledMeta } from '../../bundled/meta.ts'
import type { EvidenceSource } from '../../features/tournaments/tournament-store.ts'
import { createContentCache } from '../content/content-cache.ts'
import type { Database } from '../database/schema.ts'

async function readEvidence(db: Database): Promise<Evidence> {
  const live = await db
    .selectFrom('liveEvidence')
    .selectAll()
    .where('lastResultDate', '>', bundledMeta.lastResultDate)
    .executeTakeFirst()
  if (!live) return bundledEvidence

  // Live results of the bundled format contain the bundled matches, which must not count twice.
  const isLaterFormat = live.firstResultDate > bundledMeta.lastResultDate
  return {
    version: `${live.evidence.version}+${bundledEvidence.version}`,
    current: live.evidence.current,
    earlier: [
      ...live.evidence.earlier,
      ...(isLaterFormat ? [bundledEvidence.current] : []),
      ...bundledEvidence.earlier,
    ],
  }
}

export function createEvidenceSource(db: Database): EvidenceSource {
  return { getEvidence: createContentCache(db, 'evidence', readEvidence) }
}
