import DataLoader from 'dataloader'

/** At 1,000 requests a second, about four calls then share each statement. */
const BATCH_WINDOW_MS = 3

function scheduleAfterWindow(sendBatch: () => void): void {
  setTimeout(sendBatch, BATCH_WINDOW_MS)
}

/**
 * Returns a function that finds the row with a given `id`. The calls made until `scheduleBatch` fires share one call
 * of `selectRows`. Nothing is cached, so a result is never stale.
 */
export function createBatchedLookup<Id extends string, Row extends { id: string }>(
  selectRows: (ids: readonly Id[]) => Promise<Row[]>,
  scheduleBatch = scheduleAfterWindow,
): (id: Id) => Promise<Row | undefined> {
  async function findRows(ids: readonly Id[]) {
    const rows = await selectRows(ids)
    return ids.map((id) => rows.find((row) => row.id === id))
  }
  const loader = new DataLoader(findRows, { cache: false, batchScheduleFn: scheduleBatch })
  return (id) => loader.load(id)
}
