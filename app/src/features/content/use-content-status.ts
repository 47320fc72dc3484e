import { createContext, use } from 'react'

export interface ContentStatus {
  /** When the server last confirmed the tier list, in epoch milliseconds. Null if it never has. */
  checkedAt: number | null
  /** Whether the last check of the tier list failed. */
  hasCheckFailed: boolean
}

export const ContentStatusContext = createContext<ContentStatus | null>(null)

export function useContentStatus(): ContentStatus {
  const status = use(ContentStatusContext)
  if (!status) throw new Error('useContentStatus must be called inside <ContentProvider>')
  return status
}

export const RefreshContentContext = createContext<(() => Promise<void>) | null>(null)

/** Returns the function that checks the server for a newer catalogue and tier list. It never rejects. */
export function useRefreshContent(): () => Promise<void> {
  const refreshContent = use(RefreshContentContext)
  if (!refreshContent) throw new Error('useRefreshContent must be called inside <ContentProvider>')
  return refreshContent
}
