import DataLoader from 'dataloader'

/** At 1,000 requests a second, about five calls then share each statement. */
const BATCH_WINDOW_MS = 4

/**
 * Returns a function that finds the row with a given `id`. The calls within `BATCH_WINDOW_MS` share one call of
 * `selectRows`. Nothing is cached, so a result is never stale.
 */
export function createBatchedLookup<Id extends string, Row extends { id: string }>(
  selectRows: (ids: readonly Id[]) => Promise<Row[]>,
): (id: Id) => Promise<Row | undefined> {
  async function findRows(ids: readonly Id[]) {
    const rows = await selectRows(ids)
    return ids.map((id) => rows.find((row) => row.id === id))
  }
  const loader = new DataLoader(findRows, {
    cache: false,
    batchScheduleFn: (sendBatch) => setTimeout(sendBatch, BATCH_WINDOW_MS),
  })
  return (id) => loader.load(id)
}
