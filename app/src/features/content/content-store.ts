import ky from 'ky'
import { z } from 'zod'
import type { Services } from '../../services/services.ts'
import { createVersionedItem } from '../../services/versioned-storage.ts'

/** React Native's fetch resolves only after the whole body has arrived. */
const DOWNLOAD_TIMEOUT_MS = 60_000
const NOT_MODIFIED_STATUS = 304

export interface Versioned {
  version: string
}

export interface ContentDefinition<Content extends Versioned> {
  name: string
  endpoint: { path: string; reply: z.ZodType<Content> }
  bundled: Content
}

export interface ContentSnapshot<Content> {
  content: Content
  /** When the server last confirmed `content`, in epoch milliseconds. Null if it never has. */
  checkedAt: number | null
}

export interface ContentStore<Content> {
  name: string
  initialSnapshot: ContentSnapshot<Content>
  /** Downloads the content if the server has another version. On failure, rejects and changes nothing. */
  refreshContent(): Promise<ContentSnapshot<Content>>
}

/** The stored copy is a cache: the bundled copy or the next download replaces it. */
const ignoreStorageFailure = () => null

/** Restores the last download, or else the bundled copy, with no network call. */
export async function loadContentStore<Content extends Versioned>(
  { apiUrl, deviceStorage, fileStorage }: Pick<Services, 'apiUrl' | 'deviceStorage' | 'fileStorage'>,
  { name, endpoint, bundled }: ContentDefinition<Content>,
): Promise<ContentStore<Content>> {
  const downloadItem = createVersionedItem(fileStorage, {
    key: name,
    version: 1,
    // `content` was validated on download. Validating thousands of cards again would delay every start.
    schema: z.object({ bundledVersion: z.string(), content: z.custom<Content>(Boolean) }),
  })
  const lastCheckItem = createVersionedItem(deviceStorage, {
    key: `${name}-last-check`,
    version: 1,
    schema: z.object({ contentVersion: z.string(), checkedAt: z.number() }),
  })

  const [download, lastCheck] = await Promise.all([
    downloadItem.read().catch(ignoreStorageFailure),
    lastCheckItem.read().catch(ignoreStorageFailure),
  ])
  // An app update with other bundled content supersedes the downloads of the previous release.
  let content = download?.bundledVersion === bundled.version ? download.content : bundled

  return {
    name,
    initialSnapshot: { content, checkedAt: lastCheck?.contentVersion === content.version ? lastCheck.checkedAt : null },

    async refreshContent() {
      const response = await ky(apiUrl + endpoint.path, {
        headers: { 'if-none-match': `"${content.version}"` },
        timeout: DOWNLOAD_TIMEOUT_MS,
        retry: 0,
        throwHttpErrors: (status) => status !== NOT_MODIFIED_STATUS,
      })
      const latest = response.status === NOT_MODIFIED_STATUS ? content : endpoint.reply.parse(await response.json())
      if (latest.version !== content.version) {
        content = latest
        await downloadItem.write({ bundledVersion: bundled.version, content }).catch(ignoreStorageFailure)
      }
      const checkedAt = Date.now()
      await lastCheckItem.write({ contentVersion: content.version, checkedAt }).catch(ignoreStorageFailure)
      return { content, checkedAt }
    },
  }
}
