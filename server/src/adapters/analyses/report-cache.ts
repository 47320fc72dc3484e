import type { ReportCache } from '../../features/analyses/stores.ts'
import type { Database } from '../database/schema.ts'

export function createReportCache(db: Database): ReportCache {
  return {
    async findReport(key) {
      const row = await db.selectFrom('cachedReports').select('report').where('key', '=', key).executeTakeFirst()
      return row?.report
    },

    async saveReport(key, report, now) {
      await db
        .insertInto('cachedReports')
        .values({ key, report, createdAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    },

    async deleteReportsBefore(cutoff) {
      await db.deleteFrom('cachedReports').where('createdAt', '<', cutoff).execute()
    },
  }
}
